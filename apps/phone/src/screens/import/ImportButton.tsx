import { useNavigation } from "@react-navigation/native";
import type { Import, Refusal } from "@splitter/ledger";
import { importBills, undoChange } from "@splitter/state";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { SaveFailure } from "@/components/form/SaveFailure";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { layout } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { nextPaint } from "@/device/nextPaint";
import { useLocale } from "@/hooks/locale";
import { useLedgerDispatch } from "@/hooks/store";
import { useWrite } from "@/hooks/useWrite";
import type { ScreenProps } from "@/navigation/routes";

interface Props {
    wanted: Import;
    /** Null unless the import is under way or done. */
    progress: number | null;
    onProgress: (progress: number | null) => void;
}

export function ImportButton({ wanted, progress, onProgress }: Props): ReactElement {
    const { t } = useLocale();
    const navigation = useNavigation<ScreenProps<"Import">["navigation"]>();
    const dispatch = useLedgerDispatch();
    const { announce } = useWrite();
    const [refusal, setRefusal] = useState<Refusal | null>(null);
    const count = wanted.bills.length;

    async function submit(): Promise<void> {
        onProgress(0);
        await nextPaint();
        const outcome = await dispatch(importBills(wanted, onProgress));
        setRefusal(outcome.ok ? null : outcome.refusal);
        const change = outcome.ok && outcome.writes.changes?.[0];
        if (!change) return onProgress(null);
        navigation.popTo("Household", { householdId: wanted.householdId, screen: "Bills" });
        announce(t("import.done", { count }), { ...outcome, undo: undoChange(change) });
    }

    return (
        <>
            <SaveFailure saving={{ refusal, submit }} />
            <View style={layout.block}>
                <Button
                    look="filled"
                    label={t("import.run", { count })}
                    disabled={progress !== null}
                    onPress={submit}
                />
            </View>
            {progress !== null && (
                <Dialog title={t("import.running")} onDismiss={() => undefined} actions={null}>
                    <ProgressBar label={t("import.running")} fraction={progress} />
                </Dialog>
            )}
        </>
    );
}
