import { daysBetween, monthOf, shiftDay } from "../calendar/days";
import type { Bill, Day } from "../records";
import { compareText } from "../core/text";
import { billUse } from "./readings";

// A series is one household's bills of one category, newest first.

export function newestFirst(left: Bill, right: Bill): number {
    return (
        compareText(right.periodEnd, left.periodEnd) ||
        compareText(right.createdAt, left.createdAt) ||
        compareText(right.id, left.id)
    );
}

export function seriesOf(bills: readonly Bill[], categoryId: string): Bill[] {
    return bills.filter((bill) => bill.categoryId === categoryId);
}

export function neighboursOf(series: readonly Bill[], bill: Bill): { previous?: Bill; next?: Bill } {
    const index = series.findIndex(({ id }) => id === bill.id);
    return index < 0 ? {} : { previous: series[index + 1], next: series[index - 1] };
}

/** Of several bills in that month, the one that ends nearest to a year earlier. */
export function yearEarlierBill(series: readonly Bill[], bill: Bill): Bill | undefined {
    const target = shiftDay(bill.periodEnd, { months: -12 });
    const distance = (other: Bill): number => Math.abs(daysBetween(target, other.periodEnd));
    return series
        .filter((other) => other.periodEnd.startsWith(monthOf(target)))
        .sort((left, right) => distance(left) - distance(right))[0];
}

/**
 * Where the meter stood after the last bill with readings that ends no later than the given day. That is unknown once
 * a later bill has counted use without readings.
 */
export function lastReadingBy(series: readonly Bill[], periodEnd: Day): number | null {
    return series.find((bill) => bill.periodEnd <= periodEnd && billUse(bill) !== null)?.readings?.current ?? null;
}
