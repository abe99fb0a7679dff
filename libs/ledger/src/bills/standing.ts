import { sumOf } from "../core/arithmetic";
import type { Bill, Day, Payment, PaymentStatus, Share } from "../records";

export function paidOnShare(share: Share): number {
    // A plain loop: this runs for every share of a history, and a callback or an iterator costs more than the sum.
    let paid = 0;
    const { payments } = share;
    for (let at = 0; at < payments.length; at++) paid += payments[at]!.amountMinor;
    return paid;
}

/** An own share, used credit and a set-off pay a share, but are no money received. */
export const isMoney = ({ source }: Pick<Payment, "source">): boolean => source === null || source === "imported";

/** The payments that an edit cannot lower. */
export const isBinding = (payment: Payment): boolean => isMoney(payment) || payment.source === "setOff";

export const totalPaid = (payments: readonly { amountMinor: number }[]): number =>
    sumOf(payments, ({ amountMinor }) => amountMinor);

export function paidFrom(source: Payment["source"], { payments }: Share): number {
    let paid = 0;
    for (const payment of payments) if (payment.source === source) paid += payment.amountMinor;
    return paid;
}

export const dueOnShare = (share: Share): number => share.shareMinor - paidOnShare(share);
export function dueOnBill({ shares }: Bill): number {
    let due = 0;
    for (let at = 0; at < shares.length; at++) due += dueOnShare(shares[at]!);
    return due;
}

export function statusOf(owedMinor: number, dueMinor: number): PaymentStatus {
    if (dueMinor === 0) return "paid";
    return dueMinor === owedMinor ? "unpaid" : "partial";
}

export const shareStatus = (share: Share): PaymentStatus => statusOf(share.shareMinor, dueOnShare(share));

export function isOverdue(bill: Pick<Bill, "dueDate">, dueMinor: number, today: Day): boolean {
    return dueMinor > 0 && bill.dueDate !== null && today > bill.dueDate;
}

export function shareOf({ shares }: Bill, memberId: string): Share | undefined {
    for (let at = 0; at < shares.length; at++) if (shares[at]!.memberId === memberId) return shares[at];
    return undefined;
}

/** `shareOf` for bill after bill. A member's share nearly always stands where it stood in the last one. */
export function shareFinder(memberId: string): (bill: Bill) => Share | undefined {
    let [place, sought] = [0, memberId];
    return (bill) => {
        let share = bill.shares[place];
        if (share?.memberId !== sought) {
            share = shareOf(bill, sought);
            if (!share) return undefined;
            place = bill.shares.indexOf(share);
        }
        // Bills that were read together hold one copy of the id, which need not be compared letter by letter.
        sought = share.memberId;
        return share;
    };
}

/** The last day on which the bill shows in a history: its period's end, or a later payment's day. */
export function lastDayOf({ periodEnd, shares }: Bill): Day {
    let last = periodEnd;
    for (const { payments } of shares) for (const { paidOn } of payments) if (paidOn > last) last = paidOn;
    return last;
}
