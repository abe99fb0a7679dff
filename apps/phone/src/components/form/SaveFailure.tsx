import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../basics/Button";
import { layout } from "../basics/layout";
import { Notice } from "../basics/Notice";
import { useLocale } from "../context/locale";
import { useNames } from "../context/names";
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
