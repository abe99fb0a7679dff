import * as z from "zod";
import { amountField, dayField, idField, instantField, noteField, optional } from "./fields";

export const paymentInputSchema = z.object({ amountMinor: amountField, paidOn: dayField, note: noteField });
export type PaymentInput = z.output<typeof paymentInputSchema>;

export const paymentSchema = z.object({
    id: idField,
    ...paymentInputSchema.shape,
    /** Shared by the payments that one transfer made. */
    transferId: optional(idField),
    /** Null for money that was received. An imported payment stands for money that the app never saw arrive. */
    source: optional(z.enum(["own", "credit", "setOff", "imported"])),
    /** When it was entered, which orders it among the edits of its day. */
    recordedAt: optional(instantField),
});
export type Payment = z.output<typeof paymentSchema>;
