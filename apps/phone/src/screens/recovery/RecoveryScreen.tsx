import type { StorageFailure } from "@splitter/ledger";
import type { ReactElement } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { FailureDetail } from "@/components/form/FailureNotice";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { layout, ScrollPage } from "@/components/ui/layout";
import { useLocale } from "@/hooks/locale";
import { OverlayHost } from "@/components/ui/Overlay";
import { type Restore, RestoreSection } from "@/screens/backup/RestoreSection";

export type LaunchProblem = "unreadable" | "newer" | "elsewhere";

export interface FailedLaunch {
    problem: LaunchProblem;
    failure: StorageFailure;
    restore: Restore;
}

interface Props extends FailedLaunch {
    onRetry: () => void;
}

export function RecoveryScreen({ problem, failure, onRetry, restore }: Props): ReactElement {
    const { t } = useLocale();
    const advice = t(`recovery.${problem}.text`);
    return (
        <OverlayHost>
            <SafeAreaView style={layout.fill}>
                <ScrollPage>
                    <EmptyState
                        icon="database-alert-outline"
                        title={t(`recovery.${problem}.title`)}
                        text={failure.cause === "unexpected" ? advice : t(`recovery.${failure.cause}`)}
                    >
                        <Button look="filled" label={t("common.retry")} onPress={onRetry} />
                        {problem === "unreadable" && <FailureDetail failure={failure} />}
                    </EmptyState>
                    {problem !== "elsewhere" && <RestoreSection restore={restore} />}
                </ScrollPage>
            </SafeAreaView>
        </OverlayHost>
    );
}
