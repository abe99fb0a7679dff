import { isMoney, paidOnShare, shareOf, totalPaid } from "../bills/standing";
import type { Bill } from "../records";
import { partsWhere } from "./parts";

/** Something that the keeper did not ask for, and should know before it is saved. */
export type Consequence =
    | { kind: "goesWithImport"; bill: Bill; edited: boolean; payments: number; files: number }
    | ({ bill: Bill; memberId: string; amountMinor: number } & (
          | { kind: "opensAgain" | "becomesOwnShare" }
          | { kind: "changesHands" | "becomesCredit"; fromId: string | null }
      ));

export function opensAgain(before: Bill, bill: Bill): Consequence[] {
    return before.shares.flatMap((old) => {
        const share = shareOf(bill, old.memberId);
        const amountMinor = share ? Math.min(paidOnShare(old), share.shareMinor) - paidOnShare(share) : 0;
        return amountMinor > 0 ? { kind: "opensAgain" as const, bill, memberId: old.memberId, amountMinor } : [];
    });
}

export function ofAnotherPayer(before: Bill, bill: Bill): Consequence[] {
    if (before.payerId === bill.payerId || partsWhere([before], ({ source }) => source !== "own").length === 0)
        return [];
    const moved = before.shares.flatMap(({ memberId, payments }): Consequence[] => {
        const paid = { bill, memberId, amountMinor: totalPaid(payments.filter(isMoney)) };
        if (paid.amountMinor === 0) return [];
        return [
            memberId === bill.payerId && !before.payerId
                ? { ...paid, kind: "becomesOwnShare" }
                : {
                      ...paid,
                      kind: memberId === bill.payerId ? "becomesCredit" : "changesHands",
                      fromId: before.payerId,
                  },
        ];
    });
    return [...moved, ...opensAgain(before, bill)];
}
