import { type Bill, type BillMonth, type Period, seriesOf, sumOf } from "@splitter/ledger";

export type BillListItem =
    | { kind: "month"; key: string; totalMinor: number; sharedPeriod: Period | null }
    | { kind: "bill"; key: string; bill: Bill; showsPeriod: boolean };

function itemsOf(month: string, bills: readonly Bill[]): BillListItem[] {
    const [first] = bills;
    if (!first) return [];
    const shared = bills.every((bill) => bill.periodStart === first.periodStart && bill.periodEnd === first.periodEnd);
    const totalMinor = sumOf(bills, (bill) => bill.amountMinor);
    return [
        { kind: "month", key: month, totalMinor, sharedPeriod: shared ? first : null },
        ...bills.map((bill): BillListItem => ({ kind: "bill", key: bill.id, bill, showsPeriod: !shared })),
    ];
}

// A write replaces one month, so every other month keeps its items and its rows are not drawn again.
const unfiltered = new WeakMap<BillMonth, BillListItem[]>();

export function billListItems(months: readonly BillMonth[], categoryId: string | undefined): BillListItem[] {
    return months.flatMap((group) => {
        if (categoryId) return itemsOf(group.month, seriesOf(group.bills, categoryId));
        const items = unfiltered.get(group) ?? itemsOf(group.month, group.bills);
        unfiltered.set(group, items);
        return items;
    });
}
