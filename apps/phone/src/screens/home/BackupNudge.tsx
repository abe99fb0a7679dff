import { useNavigation } from "@react-navigation/native";
import { needsBackupNudge } from "@splitter/ledger";
import { localTime } from "@splitter/locale";
import { changeSettings, selectSettings } from "@splitter/state";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, IconAction } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { GUTTER } from "@/theme";
import { useToday } from "@/hooks/today";
import { useWrite } from "@/hooks/useWrite";

const END_OF_DAY = 24;

export function BackupNudge(): ReactElement | null {
    const { t } = useLocale();
    const navigation = useNavigation();
    const { run } = useWrite();
    const settings = useLedger(selectSettings);
    if (!needsBackupNudge(settings, localTime(useToday(), END_OF_DAY).toISOString())) return null;
    const dismiss = (): unknown => run(changeSettings({ backupNudgeDismissedAt: new Date().toISOString() }));
    return (
        <View style={[layout.line, { paddingLeft: GUTTER, paddingRight: 4, gap: 0 }]}>
            <Text variant="detail" tone="muted" style={layout.fill}>
                {t("home.nudge")}
            </Text>
            <Button label={t("home.backUp")} onPress={() => navigation.navigate("Backup")} />
            <IconAction icon="close" label={t("home.dismiss")} onPress={dismiss} />
        </View>
    );
}
