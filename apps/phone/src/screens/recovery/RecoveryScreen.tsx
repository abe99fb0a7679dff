import type { ReactElement } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { layout, ScrollPage } from "@/components/ui/layout";
import { useLocale } from "@/hooks/locale";
import { OverlayHost } from "@/components/ui/Overlay";
import { type Restore, RestoreSection } from "@/screens/backup/RestoreSection";

export type LaunchProblem = "unreadable" | "newer" | "elsewhere";

interface Props {
    problem: LaunchProblem;
    onRetry: () => void;
    restore: Restore;
}

export function RecoveryScreen({ problem, onRetry, restore }: Props): ReactElement {
    const { t } = useLocale();
    return (
        <OverlayHost>
            <SafeAreaView style={layout.fill}>
                <ScrollPage>
                    <EmptyState
                        icon="database-alert-outline"
                        title={t(`recovery.${problem}.title`)}
                        text={t(`recovery.${problem}.text`)}
                    >
                        <Button look="filled" label={t("common.retry")} onPress={onRetry} />
                    </EmptyState>
                    {problem !== "elsewhere" && <RestoreSection restore={restore} />}
                </ScrollPage>
            </SafeAreaView>
        </OverlayHost>
    );
}
