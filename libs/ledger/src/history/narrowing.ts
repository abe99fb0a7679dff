import { dueOnBill, dueOnShare, isOverdue, shareFinder, statusOf } from "../bills/standing";
import { type PaymentPart, totalOfParts } from "../payments/parts";
import type { Bill, Day, PaymentStatus } from "../records";
import { type BillEntry, billEntry, type PaymentEntry } from "./entries";

/** "open" is anything with money still due: unpaid or partial. */
export type StatusFilter = PaymentStatus | "open" | "overdue";

export interface Conditions {
    categoryId?: string;
    memberId?: string;
    status?: StatusFilter;
    attachments?: "with" | "without";
}

function hasStatus(status: StatusFilter, bill: Bill, owedMinor: number, dueMinor: number, today: Day): boolean {
    if (status === "overdue") return isOverdue(bill, dueMinor, today);
    return status === "open" ? dueMinor > 0 : statusOf(owedMinor, dueMinor) === status;
}

function isWanted(bill: Bill, { categoryId, attachments }: Conditions): boolean {
    if (categoryId && bill.categoryId !== categoryId) return false;
    return !attachments || attachments === (bill.attachments.length > 0 ? "with" : "without");
}

const asksOfBills = ({ categoryId, status, attachments }: Conditions): boolean =>
    Boolean(categoryId || status || attachments);

/** With a member chosen, a bill's figures become those of their share. */
export function narrowBills(entries: BillEntry[], conditions: Conditions, today: Day): BillEntry[] {
    const { memberId, status } = conditions;
    if (!memberId && !asksOfBills(conditions)) return entries;
    const shareIn = memberId ? shareFinder(memberId) : null;
    const kept: BillEntry[] = [];
    for (const whole of entries) {
        const { bill } = whole;
        if (!isWanted(bill, conditions)) continue;
        const share = shareIn && shareIn(bill);
        if (share === undefined) continue;
        const entry = share ? billEntry(bill, whole.words, share.shareMinor, dueOnShare(share)) : whole;
        if (!status || hasStatus(status, bill, entry.amountMinor, entry.dueMinor, today)) kept.push(entry);
    }
    return kept;
}

/** A transfer keeps only the parts whose bills match. */
export function narrowPayments(entries: PaymentEntry[], conditions: Conditions, today: Day): PaymentEntry[] {
    const { memberId, status } = conditions;
    const theirs = memberId ? entries.filter((entry) => entry.memberId === memberId) : entries;
    if (!asksOfBills(conditions)) return theirs;
    function matches({ bill, share }: PaymentPart): boolean {
        if (!isWanted(bill, conditions)) return false;
        if (!status) return true;
        return memberId
            ? hasStatus(status, bill, share.shareMinor, dueOnShare(share), today)
            : hasStatus(status, bill, bill.amountMinor, dueOnBill(bill), today);
    }
    const kept: PaymentEntry[] = [];
    for (const entry of theirs) {
        const all = entry.parts;
        if (!all.some(matches)) continue;
        const parts = all.length === 1 ? all : all.filter(matches);
        const isWhole = parts.length === all.length && !entry.credit;
        kept.push(isWhole ? entry : { ...entry, parts, credit: undefined, amountMinor: totalOfParts(parts) });
    }
    return kept;
}
