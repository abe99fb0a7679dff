import * as z from "zod";
import { attachmentsField } from "./attachment";
import { dayField, idField, instantField, noteField, readingField } from "./fields";

export const meterReadingInputSchema = z.object({ takenOn: dayField, reading: readingField, note: noteField });
export type MeterReadingInput = z.output<typeof meterReadingInputSchema>;

/** Taken between bills. It belongs to the meter's log, and counts in no spending and no bill's use. */
export const meterReadingSchema = z.object({
    id: idField,
    householdId: idField,
    categoryId: idField,
    ...meterReadingInputSchema.shape,
    attachments: attachmentsField,
    createdAt: instantField,
});
export type MeterReading = z.output<typeof meterReadingSchema>;
