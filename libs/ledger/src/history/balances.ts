import { isOverdue, paidOnShare } from "../bills/standing";
import type { Due } from "../payments/dues";
import type { Bill, Day, Share } from "../records";

export interface Balance {
    chargedMinor: number;
    paidMinor: number;
    dueMinor: number;
}

export function balancesByMember(bills: readonly Bill[]): Map<string, Balance> {
    const balances = new Map<string, Balance>();
    // Bills nearly always list their members in the same order, which saves looking each one up.
    const byPlace: Balance[] = [];
    let before: Share[] = [];
    for (const { shares } of bills) {
        for (let at = 0; at < shares.length; at++) {
            const share = shares[at]!;
            if (at >= before.length || before[at]!.memberId !== share.memberId) {
                byPlace[at] = balances.get(share.memberId) ?? { chargedMinor: 0, paidMinor: 0, dueMinor: 0 };
                balances.set(share.memberId, byPlace[at]!);
            }
            const balance = byPlace[at]!;
            const paidMinor = paidOnShare(share);
            balance.chargedMinor += share.shareMinor;
            balance.paidMinor += paidMinor;
            balance.dueMinor += share.shareMinor - paidMinor;
        }
        before = shares;
    }
    return balances;
}

export interface Arrears {
    unpaidMinor: number;
    overdueMinor: number;
}

export function arrearsOf(dues: readonly Due[], today: Day): Arrears {
    const arrears = { unpaidMinor: 0, overdueMinor: 0 };
    for (const due of dues) {
        arrears.unpaidMinor += due.dueMinor;
        if (isOverdue(due, due.dueMinor, today)) arrears.overdueMinor += due.dueMinor;
    }
    return arrears;
}
