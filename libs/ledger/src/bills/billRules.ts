import * as z from "zod";
import { sumOf } from "../core/arithmetic";
import { amountField, dayField, idField, noteField, readingField, shareField } from "../records/fields";
import type { Refusal } from "../core/outcome";
import type { Bill, BillFields, Period } from "../records";
import { readingsRefusal } from "./readings";
import { overpaidRefusal, type SplitPart } from "./split";

/** What the keeper decides about a bill. */
export interface BillInput extends BillFields {
    parts: SplitPart[];
}

const pairSchema = z.object({ previous: readingField, current: readingField });

export const billFieldsSchema = z.object({
    categoryId: idField,
    periodStart: dayField,
    periodEnd: dayField,
    dueDate: dayField.nullable().default(null),
    amountMinor: amountField,
    readings: pairSchema.extend({ estimated: z.boolean(), oldMeter: pairSchema.nullable() }).nullable(),
    splitMethod: z.enum(["equal", "percent", "fixed"]),
    note: noteField,
});

export const billInputSchema = billFieldsSchema.extend({
    parts: z.array(z.object({ memberId: idField, weight: shareField })),
});

export const periodRefusal = ({ periodStart, periodEnd }: Period): Refusal | null =>
    periodEnd < periodStart ? { code: "periodOrder" } : null;

/** What must hold for every stored bill, whether it was typed, brought back or read from a backup. */
export function billRefusal(bill: Bill): Refusal | null {
    if (bill.shares.length === 0) return { code: "noMembers" };
    if (new Set(bill.shares.map((share) => share.memberId)).size < bill.shares.length) return { code: "memberTwice" };
    if (sumOf(bill.shares, (share) => share.shareMinor) !== bill.amountMinor) return { code: "sharesMissAmount" };
    return periodRefusal(bill) ?? readingsRefusal(bill.readings) ?? overpaidRefusal(bill, bill.shares);
}
