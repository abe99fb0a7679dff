import { groupBy } from "../core/lists";
import type { Bill } from "../records";
import { keyOfParties } from "./credit";
import { earliestDueFirst } from "./debts";
import { lowered, partsWhere, type PaymentPart, totalOfParts } from "./parts";

export const setOffsIn = (bills: Iterable<Bill>): PaymentPart[] =>
    partsWhere(bills, ({ source }) => source === "setOff");

/** Lowers the larger side of each set-off to the smaller. Gives nothing where all sides are equal. */
export function evenedSetOffs(bills: Iterable<Bill>): PaymentPart[] {
    const sides = groupBy(
        setOffsIn(bills),
        ({ bill, share, payment }) => payment.transferId + keyOfParties(share.memberId, bill.payerId)
    );
    return [...sides.values()].flatMap((side) => {
        const { bill, share, payment } = side[0]!;
        const opposite = sides.get(payment.transferId + keyOfParties(bill.payerId ?? "", share.memberId)) ?? [];
        return lowered(side.sort(earliestDueFirst).reverse(), totalOfParts(side) - totalOfParts(opposite));
    });
}
