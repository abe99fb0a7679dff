import * as z from "zod";
import { LIMITS } from "../core/limits";
import { attachmentSchema } from "./attachment";
import { billSchema, editableBillSchema } from "./bill";
import { creditSchema, transferInputSchema } from "./credit";
import { dayField, idField, instantField, optional, textUpTo, transferAmountField } from "./fields";
import { meterReadingInputSchema, meterReadingSchema } from "./meterReading";
import { paymentInputSchema, paymentSchema } from "./payment";

/** In a recorded edit an absent field did not change, so it must not take its default. */
function editOf<Schema extends z.ZodObject>(
    schema: Schema
): Record<"before" | "after", z.ZodType<Partial<z.output<Schema>>>> {
    const fields = Object.entries(schema.shape).map(([name, field]) => [
        name,
        z.optional(field instanceof z.ZodDefault ? field.unwrap() : field),
    ]);
    const changed = z.object(Object.fromEntries(fields)) as z.ZodType as z.ZodType<Partial<z.output<Schema>>>;
    return { before: changed, after: changed };
}

/** Which bill a step is about, as the step left it. The bill may be gone by the time the step is shown. */
const onBill = z.object({ billId: idField, categoryId: idField, periodEnd: dayField });

const onTransfer = z.object({ transferId: idField, memberId: idField });

const onReading = z.object({ readingId: idField, categoryId: idField, takenOn: dayField });

const stepSchema = z.discriminatedUnion("kind", [
    // Recorded only when adding it changed other bills too.
    onBill.extend({ kind: z.literal("billAdded") }),
    onBill.extend({ kind: z.literal("billEdited"), ...editOf(editableBillSchema) }),
    onBill.extend({ kind: z.literal("billDeleted"), bill: billSchema }),
    onBill.extend({
        kind: z.literal("paymentEdited"),
        memberId: idField,
        paymentId: idField,
        ...editOf(paymentInputSchema),
    }),
    onBill.extend({
        kind: z.literal("paymentDeleted"),
        memberId: idField,
        /** Whom it had been paid to. */
        creditorId: optional(idField),
        payment: paymentSchema,
    }),
    onTransfer.extend({
        kind: z.literal("transferEdited"),
        ...editOf(transferInputSchema),
        /** How much of it was credit before the edit. */
        keptMinor: transferAmountField,
    }),
    onTransfer.extend({ kind: z.literal("creditKept"), amountMinor: transferAmountField }),
    // Its payments follow as steps of their own.
    onTransfer.extend({
        kind: z.literal("transferDeleted"),
        ...transferInputSchema.shape,
        credit: optional(creditSchema),
    }),
    z.object({
        kind: z.literal("billsImported"),
        importId: idField,
        fileName: textUpTo(LIMITS.fileName),
        billIds: z.array(idField),
        /** Those that were added for it. */
        categoryIds: z.array(idField),
        totalMinor: z.int(),
    }),
    onBill.extend({ kind: z.literal("attachmentDeleted"), attachment: attachmentSchema }),
    onReading.extend({ kind: z.literal("readingEdited"), ...editOf(meterReadingInputSchema) }),
    onReading.extend({ kind: z.literal("readingDeleted"), meterReading: meterReadingSchema }),
    onReading.extend({ kind: z.literal("readingAttachmentDeleted"), attachment: attachmentSchema }),
]);
/** What an action did to one record. */
export type ChangeStep = z.output<typeof stepSchema>;

/** One action of the keeper's, which is taken back as a whole. */
export const changeSchema = z.object({
    id: idField,
    householdId: idField,
    at: instantField,
    undoneAt: optional(instantField),
    /** The members and categories that the steps mention, by id, as they were then. */
    names: z.record(idField, textUpTo(Math.max(LIMITS.memberName, LIMITS.categoryName))),
    units: z.record(idField, textUpTo(LIMITS.unit)),
    /** The first is what the keeper set out to do. */
    steps: z.array(stepSchema).min(1),
});
export type Change = z.output<typeof changeSchema>;
