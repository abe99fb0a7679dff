import { type DayRange, inRange, monthOf } from "../calendar/days";
import type { Day, Month } from "../records";
import type { HistoryEntry } from "./entries";
import type { HistoryIndex } from "./historyIndex";
import { type Conditions, narrowBills, narrowPayments } from "./narrowing";
import { mergeByDay, sortByAmount } from "./ordering";
import { type SearchContext, searchTest } from "./search";

export type { StatusFilter } from "./narrowing";
export type HistoryOrder = "newest" | "oldest" | "largest" | "smallest";

export interface HistoryFilter extends DayRange, Conditions {
    kind?: HistoryEntry["kind"];
    text?: string;
    order?: HistoryOrder;
}

/** Bills and payments are counted apart. `paidMinor` is what has been paid towards these bills, whenever it was. */
export interface HistoryTotals {
    billCount: number;
    billedMinor: number;
    paidMinor: number;
    dueMinor: number;
    /** Money that was received. */
    paymentCount: number;
    paymentsMinor: number;
    /** The entries that are not. */
    otherMinor: Record<"own" | "credit" | "setOff" | "paidBack", number>;
}

export interface MonthHeading {
    kind: "month";
    key: Month;
    totals: HistoryTotals;
}

/** A status and attachments are a bill's, so they list the payments towards such bills only when payments are asked for. */
export const listedKind = ({ kind, status, attachments }: HistoryFilter): HistoryFilter["kind"] =>
    kind ?? ((status ?? attachments) && "bill");

/** Newest first, unless the filter names another order. */
export function queryHistory(
    index: HistoryIndex,
    filter: HistoryFilter,
    context: SearchContext & { today: Day }
): HistoryEntry[] {
    const kind = listedKind(filter);
    const found = searchTest(filter.text ?? "", context);
    function sought(entries: HistoryEntry[]): HistoryEntry[] {
        const dated = filter.from || filter.to ? entries.filter(({ day }) => inRange(day, filter)) : entries;
        return found ? dated.filter(found) : dated;
    }
    const payments = kind === "bill" ? [] : sought(narrowPayments(index.payments, filter, context.today));
    const bills = kind === "payment" ? [] : sought(narrowBills(index.bills, filter, context.today));

    const { order } = filter;
    if (order === "largest" || order === "smallest") return sortByAmount(payments.concat(bills), order);
    const entries = mergeByDay(payments, bills);
    return order === "oldest" ? entries.reverse() : entries;
}

function addTo(totals: HistoryTotals, entry: HistoryEntry): void {
    if (entry.kind === "payment") {
        if (entry.source === null || entry.source === "imported") {
            totals.paymentCount += 1;
            totals.paymentsMinor += entry.amountMinor;
        } else totals.otherMinor[entry.source] += entry.amountMinor;
        return;
    }
    totals.billCount += 1;
    totals.billedMinor += entry.amountMinor;
    totals.paidMinor += entry.amountMinor - entry.dueMinor;
    totals.dueMinor += entry.dueMinor;
}

export function totalsOf(entries: readonly HistoryEntry[]): HistoryTotals {
    const totals = {
        billCount: 0,
        billedMinor: 0,
        paidMinor: 0,
        dueMinor: 0,
        paymentCount: 0,
        paymentsMinor: 0,
        otherMinor: { own: 0, credit: 0, setOff: 0, paidBack: 0 },
    };
    for (const entry of entries) addTo(totals, entry);
    return totals;
}

/** Puts a heading before each month of entries that are in date order. */
export function withMonthHeadings(entries: readonly HistoryEntry[]): (HistoryEntry | MonthHeading)[] {
    const rows: (HistoryEntry | MonthHeading)[] = [];
    let heading: MonthHeading | undefined;
    let day: Day | undefined;
    for (const entry of entries) {
        if (!heading || (entry.day !== day && !entry.day.startsWith(heading.key))) {
            heading = { kind: "month", key: monthOf(entry.day), totals: totalsOf([]) };
            rows.push(heading);
        }
        day = entry.day;
        addTo(heading.totals, entry);
        rows.push(entry);
    }
    return rows;
}
