import * as z from "zod";
import { attachmentsField } from "./attachment";
import { amountField, dayField, idField, instantField, noteField, optional, readingField } from "./fields";
import { readingsSchema } from "./readings";
import { allotmentSchema, shareSchema } from "./share";
import { workingSchema } from "./working";

/** What the keeper enters and is stored as it is. Saves, recorded edits and backups all follow a field added here. */
export const enteredBillSchema = z.object({
    categoryId: idField,
    periodStart: dayField,
    periodEnd: dayField,
    dueDate: optional(dayField),
    amountMinor: amountField,
    readings: optional(readingsSchema),
    /** The use of a bill that shows no readings. */
    statedUse: optional(readingField),
    splitMethod: z.enum(["equal", "percent", "fixed"]),
    /** The member who pays the provider, and whom the others owe. Without one, they owe the household. */
    payerId: optional(idField),
    working: optional(workingSchema),
    note: noteField,
});

/** A bill is always held whole: with its readings, its shares and their payments. */
export const billSchema = z.object({
    id: idField,
    householdId: idField,
    ...enteredBillSchema.shape,
    createdAt: instantField,
    updatedAt: instantField,
    /** When an edit last moved the due date. */
    dueDateMovedAt: optional(instantField),
    attachments: attachmentsField,
    shares: z.array(shareSchema),
});
export type Bill = z.output<typeof billSchema>;
export type SplitMethod = Bill["splitMethod"];

/** Everything about a bill that an edit can change. */
export const editableBillSchema = enteredBillSchema.extend({ split: z.array(allotmentSchema) });
export type EditableBill = z.output<typeof editableBillSchema>;
