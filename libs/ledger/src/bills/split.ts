import { scaleDown, sumOf } from "../core/arithmetic";
import { WHOLE_PERCENT } from "../core/limits";
import type { Overpayment, Refusal } from "../core/outcome";
import type { Allotment, Bill, SplitMethod } from "../records";
import { isBinding, isMoney, totalPaid } from "./standing";

export interface SplitPart {
    memberId: string;
    /** 1 in an equal split, otherwise the member's percentage or fixed amount. */
    weight: number;
}

export interface SplitInput {
    amountMinor: number;
    splitMethod: SplitMethod;
    parts: SplitPart[];
}

/** Rounds each part down, then hands the remainder out one unit each, in order, to those with any weight. */
export function spread(amount: number, weights: readonly number[]): number[] {
    const total = sumOf(weights, (weight) => weight);
    if (total === 0) return weights.map(() => 0);
    const floors = weights.map((weight) => scaleDown(amount, weight, total));
    let remainder = amount - sumOf(floors, (floor) => floor);
    return floors.map((floor, index) => (weights[index] && remainder-- > 0 ? floor + 1 : floor));
}

/** Keeps the proportions. With nothing to go by, everyone gets the same. */
export function scaleToWhole(percents: readonly number[]): number[] {
    return spread(WHOLE_PERCENT, percents.some(Boolean) ? percents : percents.map(() => 1));
}

export const totalWeight = (parts: readonly SplitPart[]): number => sumOf(parts, (part) => part.weight);

export function splitRefusal({ amountMinor, splitMethod, parts }: SplitInput): Refusal | null {
    if (parts.length === 0) return { code: "noMembers" };
    const total = totalWeight(parts);
    if (splitMethod === "percent" && total !== WHOLE_PERCENT) return { code: "percentTotal", total };
    if (splitMethod === "fixed" && total !== amountMinor) return { code: "fixedTotal", leftMinor: amountMinor - total };
    return null;
}

export function partsOf(bill: Bill): SplitPart[] {
    return bill.shares.map(({ memberId, shareMinor, percent, fixedMinor }) => ({
        memberId,
        weight: { equal: 1, percent: percent ?? 0, fixed: fixedMinor ?? shareMinor }[bill.splitMethod],
    }));
}

export function allotmentsOf(bill: Bill): Allotment[] {
    return bill.shares.map(({ id: _id, payments: _payments, ...allotment }) => allotment);
}

function isSplitOf(bill: Bill, { amountMinor, splitMethod, parts }: SplitInput): boolean {
    if (bill.amountMinor !== amountMinor || bill.splitMethod !== splitMethod) return false;
    const weights = new Map(partsOf(bill).map((part) => [part.memberId, part.weight]));
    return weights.size === parts.length && parts.every((part) => weights.get(part.memberId) === part.weight);
}

/** An edit that leaves the split alone keeps the stored shares, so the odd cent never moves. */
export function allot(terms: SplitInput, edited?: Bill): Allotment[] {
    if (edited && isSplitOf(edited, terms)) return allotmentsOf(edited);
    const amounts = spread(
        terms.amountMinor,
        terms.parts.map((part) => part.weight)
    );
    return terms.parts.map(({ memberId, weight }, index) => ({
        memberId,
        shareMinor: amounts[index] ?? 0,
        percent: terms.splitMethod === "percent" ? weight : null,
        fixedMinor: terms.splitMethod === "fixed" ? weight : null,
    }));
}

/** Those whose payments would exceed their share. Someone left out of the split has a share of zero. */
export function overpaidRefusal(bill: Bill, split: readonly Allotment[], payerId: string | null): Refusal | null {
    const members: Overpayment[] = [];
    for (const share of bill.shares) {
        // With another payer, set-offs fall away, and so does whatever that payer had paid.
        const paidMinor =
            share.memberId === payerId
                ? 0
                : totalPaid(share.payments.filter(payerId === bill.payerId ? isBinding : isMoney));
        const shareMinor = split.find(({ memberId }) => memberId === share.memberId)?.shareMinor ?? 0;
        if (paidMinor > shareMinor) members.push({ memberId: share.memberId, paidMinor, shareMinor });
    }
    return members.length > 0 ? { code: "overpaid", members } : null;
}
