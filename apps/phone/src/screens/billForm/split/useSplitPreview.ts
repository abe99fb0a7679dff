import { useIsFocused } from "@react-navigation/native";
import { type Bill, type Period, withWorkedSplit, type Working, workingRefusal } from "@splitter/ledger";
import { selectSplitPreview, splitDrafted, type SplitPreview } from "@splitter/state";
import { useLayoutEffect, useMemo } from "react";
import { useLocale } from "@/hooks/locale";
import { useLedger, useLedgerDispatch } from "@/hooks/store";
import { type BillForm, useValues } from "../useBillForm";
import { type BillValues, meteringOf, periodOf } from "../values";
import { splitSchema } from "./splitSchema";

const WATCHED = [
    "amount",
    "splitMethod",
    "byPercent",
    "payerId",
    "sparesCredit",
    "split",
    "use",
    "periodStart",
    "periodEnd",
] as const;

export interface LiveSplit {
    values: BillValues;
    period: Period | null;
    /** Both are null while a part cannot be read, as it must not count as 0. */
    preview: SplitPreview | null;
    working: Working | null;
}

export function useSplitPreview(billForm: BillForm, edited: Bill | undefined): LiveSplit {
    const { readers } = billForm;
    const locale = useLocale();
    const dispatch = useLedgerDispatch();
    const values = useValues(billForm, WATCHED);
    const schema = useMemo(() => splitSchema({ ...readers, percent: readers.weight }, locale), [readers, locale]);
    const typed = schema.safeParse(values).data;
    const amountMinor = readers.money.read(values.amount).value;
    const split = typed && withWorkedSplit({ ...typed, ...meteringOf(values, readers), amountMinor: amountMinor ?? 0 });
    const draft = JSON.stringify(split ? { amountMinor, splitMethod: split.splitMethod, parts: split.parts } : null);

    // The store holds one preview, and a reminder can lead to a second form on top of this one.
    const isFocused = useIsFocused();
    useLayoutEffect(() => {
        if (isFocused) dispatch(splitDrafted(JSON.parse(draft)));
    }, [dispatch, draft, isFocused]);
    const preview = useLedger((state) => selectSplitPreview(state, edited));
    const [period, working] = [periodOf(values, readers), split?.working ?? null];
    const refusal = period && workingRefusal({ ...period, working });
    return { values, period, working, preview: preview && refusal ? { ...preview, shares: [], refusal } : preview };
}
