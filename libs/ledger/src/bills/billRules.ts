import * as z from "zod";
import { sumOf } from "../core/arithmetic";
import { idField, shareField } from "../records/fields";
import type { Refusal } from "../core/outcome";
import { type Bill, enteredBillSchema, type Period } from "../records";
import { readingsRefusal } from "./readings";
import { paidFrom, paidOnShare } from "./standing";
import { workingRefusal } from "./working";

/** What the keeper decides about a bill. */
export const billInputSchema = enteredBillSchema.extend({
    parts: z.array(z.object({ memberId: idField, weight: shareField })),
    /** Keeps the members' credit for other bills. */
    sparesCredit: z.boolean().optional(),
});
export type BillInput = z.input<typeof billInputSchema>;

export const periodRefusal = ({ periodStart, periodEnd }: Period): Refusal | null =>
    periodEnd < periodStart ? { code: "periodOrder" } : null;

const membersOf = (parts: { memberId: string }[]): string =>
    parts
        .map(({ memberId }) => memberId)
        .sort()
        .join();

function paymentsRefusal({ shares, payerId }: Bill): Refusal | null {
    for (const share of shares) {
        const { memberId, shareMinor } = share;
        const paidMinor = paidOnShare(share);
        if (paidMinor > shareMinor) return { code: "overpaid", members: [{ memberId, paidMinor, shareMinor }] };
        if (paidFrom("own", share) !== (memberId === payerId ? shareMinor : 0)) return { code: "ownShare" };
    }
    return null;
}

/** What must hold for every stored bill, whether it was typed, brought back or read from a backup. */
export function billRefusal(bill: Bill): Refusal | null {
    if (bill.shares.length === 0) return { code: "noMembers" };
    if (new Set(bill.shares.map((share) => share.memberId)).size < bill.shares.length) return { code: "memberTwice" };
    if (sumOf(bill.shares, (share) => share.shareMinor) !== bill.amountMinor) return { code: "sharesMissAmount" };
    if (bill.readings && bill.statedUse !== null) return { code: "malformed" };
    if (bill.working && (bill.splitMethod !== "fixed" || membersOf(bill.working.parts) !== membersOf(bill.shares)))
        return { code: "malformed" };
    return periodRefusal(bill) ?? workingRefusal(bill) ?? readingsRefusal(bill.readings) ?? paymentsRefusal(bill);
}
