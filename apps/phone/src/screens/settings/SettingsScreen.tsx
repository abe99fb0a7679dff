import { changeSettings, selectSettings } from "@splitter/state";
import type { ReactElement } from "react";
import { Divider } from "react-native-paper";
import { layout, ScrollPage } from "@/components/ui/layout";
import { Row } from "@/components/ui/Row";
import type { Option } from "@/components/ui/Segments";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { useQuestions } from "@/components/ui/Questions";
import { Screen } from "@/components/ui/Screen";
import { useWrite } from "@/hooks/useWrite";
import type { ScreenProps } from "@/navigation/routes";
import { describeLastBackup } from "@/screens/backup/lastBackup";
import { CurrencyRows } from "./CurrencyRows";
import { LockRow, ReminderRows } from "./DeviceRows";

function ChoiceRow({
    setting,
    title,
    options,
}: {
    setting: "theme" | "language";
    title: string;
    options: Option<string>[];
}): ReactElement {
    const { ask } = useQuestions();
    const { run } = useWrite();
    const chosen: string = useLedger(selectSettings)[setting];
    async function choose(): Promise<void> {
        const answer = await ask({ title, answers: options, form: { chosen } });
        if (answer) await run(changeSettings({ [setting]: answer.value }));
    }
    return <Row title={title} detail={options.find(({ value }) => value === chosen)?.label} onPress={choose} />;
}

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const settings = useLedger(selectSettings);
    const themes = (["system", "light", "dark"] as const).map((value) => ({
        value,
        label: t(`settings.themes.${value}`),
    }));
    const languages = (["system", "en", "vi"] as const).map((value) => ({
        value,
        label: t(`settings.languages.${value}`),
    }));
    return (
        <Screen title={t("settings.title")}>
            <ScrollPage>
                <ChoiceRow setting="theme" title={t("settings.appearance")} options={themes} />
                <Divider />
                <ChoiceRow setting="language" title={t("settings.language")} options={languages} />
                <Divider />
                <CurrencyRows />
                <Divider />
                <LockRow />
                <Divider />
                <ReminderRows />
                <Divider />
                <Row
                    title={t("category.title")}
                    detail={t("category.summary")}
                    onPress={() => navigation.navigate("Categories")}
                />
                <Divider />
                <Row
                    title={t("backup.title")}
                    detail={describeLastBackup(settings, locale)}
                    onPress={() => navigation.navigate("Backup")}
                />
                <Divider />
                <Text variant="detail" tone="muted" style={layout.block}>
                    {t("settings.privacy")}
                </Text>
            </ScrollPage>
        </Screen>
    );
}
