import {
    type HistoryEntry,
    householdIdOf,
    type PaymentEntry,
    listedKind,
    type MonthHeading as Heading,
    noteOf,
    queryHistory,
    totalsOf,
    withMonthHeadings,
} from "@splitter/ledger";
import { currencySign, joinFacts } from "@splitter/locale";
import {
    selectCategories,
    selectCompleteFrom,
    selectHistoryIndex,
    selectHouseholds,
    selectMembers,
} from "@splitter/state";
import { memo, type ReactElement, useCallback, useEffect, useMemo, useRef } from "react";
import { useEntryOpening } from "@/components/payments/useEntryOpening";
import { EmptyState } from "@/components/ui/EmptyState";
import { List, type ListRef } from "@/components/ui/List";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useLedger } from "@/hooks/store";
import { useToday } from "@/hooks/today";
import { useBillRow } from "@/components/bills/BillRow";
import { MonthHeading } from "@/components/bills/MonthHeading";
import type { Filter } from "./FilterChips";
import { usePaymentEntryRow } from "./usePaymentEntryRow";
import { TotalsBar } from "./TotalsBar";

type Item = HistoryEntry | Heading;

/** Bills and payments are both a `Row`, so a new filter refills the rows in view and builds none. */
const shapeOf = ({ kind }: Item): string => (kind === "month" ? "heading" : "row");

/** Only a note shows what is sought, so a key leaves the other rows as they are. */
function hasNote(item: Item): boolean {
    if (item.kind === "payment") return Boolean(noteOf(item)) || item.parts.some(({ payment }) => payment.note);
    return item.kind === "bill" && Boolean(item.bill.note);
}

const ItemRow = memo(function ItemRow({
    item,
    namesHousehold,
    sought,
    onOpen,
}: {
    item: Item;
    namesHousehold: boolean;
    sought: string;
    onOpen: (entry: PaymentEntry) => void;
}): ReactElement {
    const { t, money } = useLocale();
    const names = useNames();
    const billRow = useBillRow();
    const paymentRow = usePaymentEntryRow();
    if (item.kind === "month") {
        const { billCount, billedMinor, paymentCount, paymentsMinor } = item.totals;
        const totals = joinFacts(
            billCount > 0 && t("history.billedSum", { amount: money(billedMinor) }),
            paymentCount > 0 && t("history.paymentsSum", { amount: money(paymentsMinor) })
        );
        return <MonthHeading month={item.key} totals={totals} />;
    }

    const householdName = namesHousehold
        ? names.household(item.kind === "bill" ? item.bill.householdId : householdIdOf(item))
        : undefined;
    if (item.kind === "payment") return paymentRow({ entry: item, householdName, sought, onOpen });
    return billRow({ bill: item.bill, amountMinor: item.amountMinor, dueMinor: item.dueMinor, householdName, sought });
});

interface Props {
    filter: Filter;
    text: string;
    onClear: () => void;
}

export const EntriesView = memo(function EntriesView({ filter, text, onClear }: Props): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const today = useToday();
    const { householdId, ...conditions } = filter;
    const index = useLedger((state) => selectHistoryIndex(state, householdId));
    const completeFrom = useLedger((state) => selectCompleteFrom(state, householdId));
    const households = useLedger(selectHouseholds);
    const members = useLedger(selectMembers);
    const categories = useLedger(selectCategories);

    const namesHousehold = !householdId && households.length > 1;

    const { items, totals } = useMemo(() => {
        const translated = categories.map((category) => ({ id: category.id, name: locale.categoryName(category) }));
        // A household's name is searched only where the rows show it.
        const subjects = [...translated, ...categories, ...(namesHousehold ? households : [])];
        const { currencyCode, currencyDecimals } = locale;
        const currencySigns = [currencyCode, currencySign(currencyCode)];
        const entries = queryHistory(
            index,
            { ...filter, text, ...(completeFrom && { from: completeFrom }) },
            { members, subjects, today, currencyDecimals, currencySigns }
        );
        const byAmount = filter.order === "largest" || filter.order === "smallest";
        return {
            items: byAmount ? entries : withMonthHeadings(entries),
            totals: completeFrom ? null : totalsOf(entries),
        };
    }, [index, completeFrom, filter, text, namesHousehold, households, members, categories, locale, today]);

    // A new question is answered from the top. A write, or coming back from a bill, keeps the place.
    const list = useRef<ListRef>(null);
    const asked = useRef({ filter, text });
    useEffect(() => {
        if (asked.current.filter !== filter || asked.current.text !== text)
            list.current?.scrollToOffset({ offset: 0, animated: false });
        asked.current = { filter, text };
    }, [filter, text]);

    const { open, sheet } = useEntryOpening();
    const renderRow = useCallback(
        (item: Item) => (
            <ItemRow item={item} namesHousehold={namesHousehold} sought={hasNote(item) ? text : ""} onOpen={open} />
        ),
        [namesHousehold, text, open]
    );
    const narrowed = text !== "" || Object.values(conditions).some(Boolean);
    const empty = narrowed ? (
        <EmptyState icon="magnify" title={t("history.noMatch")} text={t("history.noMatchText")} />
    ) : (
        <EmptyState icon="history" title={t("household.noBills")} text={t("history.emptyText")} />
    );
    return (
        <>
            <TotalsBar totals={totals} kind={listedKind(filter)} onClear={narrowed ? onClear : undefined} />
            <List
                ref={list}
                rows={items}
                shapeOf={shapeOf}
                renderRow={renderRow}
                ListEmptyComponent={totals && empty}
                keyboardDismissMode="on-drag"
            />
            {sheet}
        </>
    );
});
