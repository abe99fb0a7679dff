import { sumOf } from "../core/arithmetic";
import type { Bill, Day, PaymentStatus, Share } from "../core/records";

export function paidOnShare(share: Share): number {
    // Not sumOf: this runs once for every share of a history, and the callback costs more than the sum.
    let paid = 0;
    for (const payment of share.payments) paid += payment.amountMinor;
    return paid;
}

export const dueOnShare = (share: Share): number => share.shareMinor - paidOnShare(share);
export const dueOnBill = (bill: Bill): number => sumOf(bill.shares, dueOnShare);

export function statusOf(owedMinor: number, dueMinor: number): PaymentStatus {
    if (dueMinor === 0) return "paid";
    return dueMinor === owedMinor ? "unpaid" : "partial";
}

export const shareStatus = (share: Share): PaymentStatus => statusOf(share.shareMinor, dueOnShare(share));

export function isOverdue(bill: Bill, dueMinor: number, today: Day): boolean {
    return dueMinor > 0 && bill.dueDate !== null && today > bill.dueDate;
}

export function shareOf(bill: Bill, memberId: string): Share | undefined {
    return bill.shares.find((share) => share.memberId === memberId);
}
