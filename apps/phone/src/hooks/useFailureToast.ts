import type { StorageFailure } from "@splitter/ledger";
import { useCallback } from "react";
import { useQuestions } from "@/components/ui/Questions";
import { useToast } from "@/components/ui/Toast";
import { useLocale } from "./locale";
import { useOpenRestore } from "./useOpenRestore";

/** Says in the snackbar what could not be done and why, with the one action that suits the cause. */
export function useFailureToast(): (text: string, failure: StorageFailure, retry: () => void) => void {
    const { t } = useLocale();
    const toast = useToast();
    const { ask } = useQuestions();
    const openRestore = useOpenRestore();
    return useCallback(
        (text, { cause, detail }, retry) => {
            async function showDetail(): Promise<void> {
                if (await ask({ title: text, text: detail, answers: [{ value: true, label: t("common.retry") }] }))
                    retry();
            }
            const actions = {
                full: { label: t("common.retry"), run: retry },
                damaged: { label: t("backup.restore"), run: openRestore },
                unexpected: { label: t("failure.showDetail"), run: showDetail },
            };
            toast.show({ text: `${text} ${t(`failure.${cause}`)}`, action: actions[cause] });
        },
        [t, toast, ask, openRestore]
    );
}
