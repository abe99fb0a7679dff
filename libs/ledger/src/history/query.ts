import { dueOnBill, dueOnShare, isOverdue, shareOf, statusOf } from "../bills/standing";
import { type DayRange, inRange, monthOf } from "../calendar/days";
import { sumOf } from "../core/arithmetic";
import type { Bill, Day, Month, PaymentStatus } from "../records";
import { compareText } from "../core/text";
import type { PaymentPart } from "../payments/parts";
import { type BillEntry, type HistoryEntry, type PaymentEntry } from "./entries";
import type { HistoryIndex } from "./historyIndex";
import { type SearchContext, searchTest } from "./search";

/** "open" is anything with money still due: unpaid or partial. */
export type StatusFilter = PaymentStatus | "open" | "overdue";
export type HistoryOrder = "newest" | "oldest" | "largest" | "smallest";

export interface HistoryFilter extends DayRange {
    kind?: HistoryEntry["kind"];
    categoryId?: string;
    memberId?: string;
    status?: StatusFilter;
    attachments?: "with" | "without";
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

function hasStatus(status: StatusFilter, bill: Bill, owedMinor: number, dueMinor: number, today: Day): boolean {
    if (status === "overdue") return isOverdue(bill, dueMinor, today);
    return status === "open" ? dueMinor > 0 : statusOf(owedMinor, dueMinor) === status;
}

function isWanted(bill: Bill, { categoryId, attachments }: HistoryFilter): boolean {
    if (categoryId && bill.categoryId !== categoryId) return false;
    return !attachments || attachments === (bill.attachments.length > 0 ? "with" : "without");
}

/** With a member chosen, a bill's figures become those of their share. */
function narrowBill(entry: BillEntry, filter: HistoryFilter, today: Day): BillEntry | null {
    const { memberId, status } = filter;
    if (!isWanted(entry.bill, filter)) return null;
    const share = memberId ? shareOf(entry.bill, memberId) : null;
    if (share === undefined) return null;
    const narrowed = share ? { ...entry, amountMinor: share.shareMinor, dueMinor: dueOnShare(share) } : entry;
    return !status || hasStatus(status, entry.bill, narrowed.amountMinor, narrowed.dueMinor, today) ? narrowed : null;
}

/** A transfer keeps only the parts whose bills match. */
function narrowPayment(entry: PaymentEntry, filter: HistoryFilter, today: Day): PaymentEntry | null {
    const { categoryId, memberId, status, attachments } = filter;
    if (memberId && entry.memberId !== memberId) return null;
    if (!categoryId && !status && !attachments) return entry;
    const parts = entry.parts.filter(({ bill, share }: PaymentPart): boolean => {
        if (!isWanted(bill, filter)) return false;
        if (!status) return true;
        return memberId
            ? hasStatus(status, bill, share.shareMinor, dueOnShare(share), today)
            : hasStatus(status, bill, bill.amountMinor, dueOnBill(bill), today);
    });
    if (parts.length === entry.parts.length && !entry.credit) return entry;
    return parts.length > 0
        ? { ...entry, parts, credit: undefined, amountMinor: sumOf(parts, (part) => part.payment.amountMinor) }
        : null;
}

/** A status and attachments are a bill's, so they list the payments towards such bills only when payments are asked for. */
export const listedKind = ({ kind, status, attachments }: HistoryFilter): HistoryFilter["kind"] =>
    kind ?? ((status ?? attachments) && "bill");

/** Newest first. On one day the payments come before the bills, as they usually follow them in time. */
export function queryHistory(
    index: HistoryIndex,
    filter: HistoryFilter,
    context: SearchContext & { today: Day }
): HistoryEntry[] {
    const kind = listedKind(filter);
    const found = searchTest(filter.text ?? "", context);
    const entries: HistoryEntry[] = [];
    const keep = (entry: HistoryEntry | null): void => {
        if (entry && inRange(entry.day, filter) && (!found || found(entry))) entries.push(entry);
    };
    if (kind !== "bill") for (const entry of index.payments) keep(narrowPayment(entry, filter, context.today));
    if (kind !== "payment") for (const entry of index.bills) keep(narrowBill(entry, filter, context.today));

    if (filter.order === "largest") return entries.sort((left, right) => right.amountMinor - left.amountMinor);
    if (filter.order === "smallest") return entries.sort((left, right) => left.amountMinor - right.amountMinor);
    if (!kind) entries.sort((left, right) => compareText(right.day, left.day));
    return filter.order === "oldest" ? entries.reverse() : entries;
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
    for (const entry of entries) {
        if (!heading || !entry.day.startsWith(heading.key)) {
            heading = { kind: "month", key: monthOf(entry.day), totals: totalsOf([]) };
            rows.push(heading);
        }
        addTo(heading.totals, entry);
        rows.push(entry);
    }
    return rows;
}
