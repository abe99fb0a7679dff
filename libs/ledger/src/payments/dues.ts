import { dueOnShare } from "../bills/standing";
import type { Bill, Day } from "../records";
import type { Parties } from "./credit";

/** What a member still owes one creditor by one day. Debts and arrears need no more than this, however many the bills. */
export interface Due extends Parties {
    householdId: string;
    dueDate: Day | null;
    dueMinor: number;
}

/** One for each share that is not fully paid. */
export function duesOf(bills: readonly Bill[]): (Due & { shareId: string })[] {
    const dues: (Due & { shareId: string })[] = [];
    for (const { householdId, payerId: creditorId, dueDate, shares } of bills) {
        for (const share of shares) {
            const dueMinor = dueOnShare(share);
            if (dueMinor > 0)
                dues.push({ shareId: share.id, householdId, memberId: share.memberId, creditorId, dueDate, dueMinor });
        }
    }
    return dues;
}

/**
 * Adds up those of the same parties and day, less any that no longer stand. All days before `today` are one sum under the
 * earliest of them, which stays even if that day's share is among the gone.
 */
export function sumDues(dues: readonly Due[], today: Day, gone: readonly Due[] = []): Due[] {
    const sums = new Map<string, Due>();
    function add({ householdId, memberId, creditorId, dueDate, dueMinor }: Due, sign: number): void {
        const key = `${memberId}${creditorId}${dueDate && dueDate < today ? "" : dueDate}`;
        const sum = sums.get(key) ?? { householdId, memberId, creditorId, dueDate, dueMinor: 0 };
        sums.set(key, sum);
        sum.dueMinor += sign * dueMinor;
        if (dueDate && dueDate < sum.dueDate!) sum.dueDate = dueDate;
    }
    for (const due of dues) add(due, 1);
    for (const due of gone) add(due, -1);
    return [...sums.values()].filter(({ dueMinor }) => dueMinor !== 0);
}
