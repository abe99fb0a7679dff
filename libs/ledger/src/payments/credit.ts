import { isBinding, isMoney, paidFrom, shareOf, totalPaid } from "../bills/standing";
import { findById } from "../core/lists";
import type { Stamp } from "../core/outcome";
import type { Allotment, Bill, Books, Member } from "../records";
import { newPayment, withPayment } from "./parts";

/** A member, and whom they owe or have credit with: another member, or null for the household. */
export interface Parties {
    memberId: string;
    creditorId: string | null;
}

export const keyOfParties = (memberId: string, creditorId: string | null): string => `${memberId}>${creditorId ?? ""}`;

export const creditWith = (member: Member | undefined, holderId: string | null): number =>
    member?.credit.find((credit) => credit.holderId === holderId)?.amountMinor ?? 0;

export type CreditCount = Map<string, Parties & { amountMinor: number }>;

/** Adds to the count what these books keep as credit, less what they use or pay back. */
export function countCredit({ bills, credits }: Books, sign: 1 | -1 = 1, count: CreditCount = new Map()): CreditCount {
    function add(memberId: string, creditorId: string | null, minor: number): void {
        if (minor === 0) return;
        const key = keyOfParties(memberId, creditorId);
        count.set(key, { memberId, creditorId, amountMinor: (count.get(key)?.amountMinor ?? 0) + sign * minor });
    }
    for (const { memberId, holderId, kind, amountMinor } of credits)
        add(memberId, holderId, kind === "kept" ? amountMinor : -amountMinor);
    for (const { shares, payerId } of bills)
        for (const share of shares) add(share.memberId, payerId, -paidFrom("credit", share));
    return count;
}

/** The credit that a saved share will have used. Credit pays what is newly owed: a new share, or what an edit adds. */
export function creditFor(
    { memberId, shareMinor }: Allotment,
    payerId: string | null,
    before: Bill | undefined,
    members: readonly Member[]
): number {
    if (memberId === payerId) return 0;
    const old = before && shareOf(before, memberId);
    const kept = before?.payerId === payerId ? old : undefined;
    const room = shareMinor - totalPaid(old?.payments.filter(kept ? isBinding : isMoney) ?? []);
    const added = Math.min(
        creditWith(findById(members, memberId), payerId),
        Math.max(0, shareMinor - (kept?.shareMinor ?? 0))
    );
    return Math.max(0, Math.min(room, (kept ? paidFrom("credit", kept) : 0) + added));
}

export function withCreditUsed(bill: Bill, before: Bill | undefined, members: readonly Member[], stamp: Stamp): Bill {
    return bill.shares.reduce((paid, share) => {
        const amountMinor = creditFor(share, bill.payerId, before, members) - paidFrom("credit", share);
        return amountMinor > 0
            ? withPayment(paid, share, newPayment({ source: "credit", amountMinor, paidOn: bill.periodEnd }, stamp))
            : paid;
    }, bill);
}
