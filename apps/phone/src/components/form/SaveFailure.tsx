import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import type { Saving } from "./useSaving";

export function SaveFailure({ saving: { refusal, submit } }: { saving: Saving }): ReactElement | null {
    const { t } = useLocale();
    const names = useNames();
    if (!refusal) return null;
    const retry = refusal.code === "storageFailed" && <Button label={t("common.retry")} onPress={submit} />;
    return (
        <View style={layout.block}>
            <Notice kind="error" text={names.refusal(refusal)} action={retry} />
        </View>
    );
}
