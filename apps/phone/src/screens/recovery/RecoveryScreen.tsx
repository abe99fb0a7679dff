import type { ReactElement } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { Button } from "../../components/basics/Button";
import { EmptyState } from "../../components/basics/EmptyState";
import { layout, ScrollPage } from "../../components/basics/layout";
import { useLocale } from "../../components/context/locale";
import { OverlayHost } from "../../components/overlay/Overlay";
import { type Restore, RestoreSection } from "../backup/RestoreSection";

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
