import * as z from "zod";
import { idField, optional, transferAmountField } from "./fields";
import { paymentInputSchema } from "./payment";

export const transferInputSchema = paymentInputSchema.extend({ amountMinor: transferAmountField });

/** Money that pays no share when it moves: the part of a transfer that was kept as credit, or credit paid back. */
export const creditSchema = z.object({
    /** Also the id of its transfer. */
    id: idField,
    householdId: idField,
    memberId: idField,
    /** The member with whom the credit lies, or null for the household. */
    holderId: optional(idField),
    kind: z.enum(["kept", "paidBack"]),
    ...transferInputSchema.shape,
    amountMinor: transferAmountField.positive(),
});
export type Credit = z.output<typeof creditSchema>;
