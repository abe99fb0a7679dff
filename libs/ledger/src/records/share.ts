import * as z from "zod";
import { idField, optional, percentField, shareField } from "./fields";
import { paymentSchema } from "./payment";

export const shareSchema = z.object({
    id: idField,
    memberId: idField,
    shareMinor: shareField,
    percent: optional(percentField),
    fixedMinor: optional(shareField),
    payments: z.array(paymentSchema),
});
export type Share = z.output<typeof shareSchema>;

/** What a split gives one member. */
export const allotmentSchema = shareSchema.omit({ id: true, payments: true });
export type Allotment = z.output<typeof allotmentSchema>;

export type PaymentStatus = "unpaid" | "partial" | "paid";
