import { describeConsequence } from "@splitter/locale";
import type { Thunk, UndoableOutcome } from "@splitter/state";
import { useCallback } from "react";
import { useQuestions } from "@/components/ui/Questions";
import { useLocale } from "./locale";
import { useNames } from "./names";
import { useLedgerDispatch } from "./store";

const MOST_LINES = 20;

/** Runs a write, asking first if it would change more than was asked for. Gives nothing if the keeper says no. */
export function useAgreedDispatch(): (write: Thunk<UndoableOutcome>) => Promise<UndoableOutcome | undefined> {
    const locale = useLocale();
    const names = useNames();
    const dispatch = useLedgerDispatch();
    const { ask } = useQuestions();
    return useCallback(
        async (write) => {
            const { t } = locale;
            const outcome = await dispatch(write);
            if (!outcome.pending) return outcome;
            const { consequences, proceed } = outcome.pending;
            const lines = consequences
                .slice(0, MOST_LINES)
                .map((item) => describeConsequence(item, names.bill(item.bill), names.member, locale));
            if (consequences.length > MOST_LINES)
                lines.push(t("common.more", { count: consequences.length - MOST_LINES }));
            const answers = [{ value: true, label: t("consequence.proceed") }];
            return (
                (await ask({ title: t("consequence.title"), text: lines.join("\n\n"), answers })) && dispatch(proceed)
            );
        },
        [locale, names, dispatch, ask]
    );
}
