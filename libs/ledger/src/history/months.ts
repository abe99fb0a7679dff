import { newestFirst } from "../bills/series";
import { monthOf } from "../calendar/days";
import { groupBy, joinLists } from "../core/lists";
import type { Bill, Month } from "../records";
import { compareText } from "../core/text";

/** A bill belongs to the month in which its period ends. Months and their bills are newest first. */
export interface BillMonth {
    month: Month;
    bills: Bill[];
}

const latestMonthFirst = (left: BillMonth, right: BillMonth): number => compareText(right.month, left.month);

export function groupByMonth(bills: readonly Bill[]): BillMonth[] {
    const groups = groupBy(bills, (bill) => monthOf(bill.periodEnd));
    return Array.from(groups, ([month, group]) => ({ month, bills: group.sort(newestFirst) })).sort(latestMonthFirst);
}

export const billsIn = (months: readonly BillMonth[]): Bill[] => joinLists(months.map(({ bills }) => bills));

/** Rebuilds only the months that a write touches; the others stay the same objects. */
export function applyToMonths(
    months: readonly BillMonth[],
    written: readonly Bill[],
    staleIds: ReadonlySet<string>
): BillMonth[] {
    const targets = new Set(written.map((bill) => monthOf(bill.periodEnd)));
    const isStale = ({ id }: Bill): boolean => staleIds.has(id);
    // Usually each bill stays in its month, and the other months need not be searched for it.
    const allStay = billsIn(months.filter(({ month }) => targets.has(month))).filter(isStale).length === staleIds.size;
    const untouched: BillMonth[] = [];
    const regrouped = [...written];
    for (const month of months) {
        if (targets.has(month.month) || (!allStay && month.bills.some(isStale))) {
            regrouped.push(...month.bills.filter((bill) => !isStale(bill)));
        } else untouched.push(month);
    }
    return [...untouched, ...groupByMonth(regrouped)].sort(latestMonthFirst);
}
