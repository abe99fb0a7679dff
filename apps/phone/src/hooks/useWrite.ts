import type { Thunk, UndoableOutcome } from "@splitter/state";
import { useMemo } from "react";
import { useAgreedDispatch } from "./useAgreedDispatch";
import { useLocale } from "./locale";
import { useNames } from "./names";
import { useFailureToast } from "./useFailureToast";
import { useToast } from "@/components/ui/Toast";

interface Writer {
    /** Says what was done, with Undo where it can be taken back. */
    announce(text: string, outcome: UndoableOutcome): void;
    /** For a write that has no form. A refusal goes to the snackbar, with a way on if the storage failed. */
    run(write: Thunk<UndoableOutcome>, doneText?: string): Promise<void>;
}

export function useWrite(): Writer {
    const { t } = useLocale();
    const dispatch = useAgreedDispatch();
    const names = useNames();
    const toast = useToast();
    const showFailure = useFailureToast();
    return useMemo(() => {
        const announce: Writer["announce"] = (text, outcome) => {
            // A second tap writes nothing, and must not replace the first one's Undo.
            if (!outcome.ok || Object.keys(outcome.writes).length === 0) return;
            const { undo } = outcome;
            toast.show({ text, action: undo && { label: t("common.undo"), run: () => run(undo, t("common.undone")) } });
        };
        const run: Writer["run"] = async (write, doneText) => {
            const outcome = await dispatch(write);
            if (!outcome) return;
            if (outcome.ok) {
                if (doneText) announce(doneText, outcome);
            } else if (outcome.refusal.code === "storageFailed") {
                showFailure(t("failure.notSaved"), outcome.refusal, () => run(write, doneText));
            } else toast.show({ text: names.refusal(outcome.refusal) });
        };
        return { announce, run };
    }, [t, dispatch, names, toast, showFailure]);
}
