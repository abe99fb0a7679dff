import type { ReactElement } from "react";
import { View } from "react-native";
import { layout } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useOpenRestore } from "@/hooks/useOpenRestore";
import { FailureNotice } from "./FailureNotice";
import type { Saving } from "./useSaving";

export function SaveFailure({ saving: { refusal, submit } }: { saving: Saving }): ReactElement | null {
    const { t } = useLocale();
    const names = useNames();
    const openRestore = useOpenRestore();
    if (!refusal) return null;
    return (
        <View style={layout.block}>
            {refusal.code === "storageFailed" ? (
                <FailureNotice
                    text={t("failure.notSaved")}
                    failure={refusal}
                    onRetry={submit}
                    onRestore={openRestore}
                />
            ) : (
                <Notice kind="error" text={names.refusal(refusal)} />
            )}
        </View>
    );
}
