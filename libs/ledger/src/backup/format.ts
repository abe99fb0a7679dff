import * as z from "zod";
import { billFieldsSchema } from "../bills/billRules";
import { dayField, idField, percentField, readingField, shareField, textUpTo } from "../records/fields";
import { LIMITS, PERCENT_DECIMALS, READING_DECIMALS } from "../core/limits";
import { categoryInputSchema } from "../directory/categories";
import { householdInputSchema } from "../directory/households";
import { memberInputSchema } from "../directory/members";
import { paymentInputSchema } from "../payments/paymentPlans";
import { preferencesSchema } from "../preferences/settings";

// The rows of backup format 1. Each schema reads a row, and encodes one where the file's units differ from ours.

export const BACKUP_FORMAT = 1;

/** The file holds plain decimals. One with more decimals than we keep stays fractional, and the field refuses it. */
function decimal(field: z.ZodNumber, decimals: number): z.ZodCodec<z.ZodNumber, z.ZodNumber> {
    const unit = 10 ** decimals;
    return z.codec(z.number(), field, {
        decode: (value) => (Math.abs(value * unit - Math.round(value * unit)) < 0.001 ? Math.round(value * unit) : 0.5),
        encode: (count) => count / unit,
    });
}

function optional<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
    return schema.nullable().default(null as never);
}

const percent = decimal(percentField, PERCENT_DECIMALS);
const reading = decimal(readingField, READING_DECIMALS);
// ISO 8601 also allows a space for the T and an offset without its colon.
const instant = z
    .string()
    .overwrite((text) => text.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
    .check(z.iso.datetime({ offset: true }))
    .overwrite((text) => {
        const time = new Date(text);
        return Number.isNaN(time.getTime()) ? text : time.toISOString();
    })
    .check(z.iso.datetime());
const timestamps = { createdAt: instant, updatedAt: instant };

export const headerRow = z.object({ createdAt: instant });
export const settingsRow = preferencesSchema.extend({ lastBackupAt: optional(instant) });

export const householdRow = z.object({
    id: idField,
    ...householdInputSchema.shape,
    cycleStartMonth: optional(householdInputSchema.shape.cycleStartMonth),
    ...timestamps,
});

export const memberRow = z.object({
    id: idField,
    householdId: idField,
    ...memberInputSchema.shape,
    defaultWeight: percent,
    archived: z.boolean(),
    createdAt: instant,
});

export const categoryRow = z.object({
    id: idField,
    ...categoryInputSchema.shape,
    builtIn: z.boolean(),
    archived: z.boolean(),
});

export const billRow = z.object({
    id: idField,
    householdId: idField,
    ...billFieldsSchema.omit({ readings: true }).shape,
    prevReading: optional(reading),
    currReading: optional(reading),
    estimated: optional(z.boolean()),
    oldMeterPrevReading: optional(reading),
    oldMeterCurrReading: optional(reading),
    ...timestamps,
});

const allotment = z.object({
    memberId: idField,
    shareMinor: shareField,
    percent: optional(percent),
    fixedMinor: optional(shareField),
});
const payment = z.object({ id: idField, ...paymentInputSchema.shape, transferId: optional(idField) });

export const shareRow = z.object({ id: idField, billId: idField, ...allotment.shape });
export const paymentRow = payment.extend({ shareId: idField });

const pair = z.object({ previous: reading, current: reading });
const readings = pair.extend({ estimated: z.boolean(), oldMeter: optional(pair) });

// In a recorded edit an absent field did not change, so it must not default to null.
const changedNote = textUpTo(LIMITS.note).nullable();
const changedFacts = billFieldsSchema
    .extend({
        dueDate: dayField.nullable(),
        note: changedNote,
        readings: readings.nullable(),
        split: z.array(allotment),
    })
    .partial();
const changedTerms = paymentInputSchema.extend({ note: changedNote }).partial();

const wholeBill = billFieldsSchema.extend({
    id: idField,
    householdId: idField,
    readings: optional(readings),
    ...timestamps,
    shares: z.array(allotment.extend({ id: idField, payments: z.array(payment) })),
});

export const changeRow = z.object({
    id: idField,
    householdId: idField,
    billId: idField,
    at: instant,
    undoneAt: optional(instant),
    context: z.object({
        categoryId: idField,
        periodEnd: dayField,
        unit: textUpTo(LIMITS.unit),
        names: z.record(idField, textUpTo(Math.max(LIMITS.memberName, LIMITS.categoryName))),
    }),
    detail: z.discriminatedUnion("kind", [
        z.object({ kind: z.literal("billEdited"), before: changedFacts, after: changedFacts }),
        z.object({ kind: z.literal("billDeleted"), bill: wholeBill }),
        z.object({
            kind: z.literal("paymentEdited"),
            memberId: idField,
            paymentId: idField,
            before: changedTerms,
            after: changedTerms,
        }),
        z.object({ kind: z.literal("paymentDeleted"), memberId: idField, payment }),
    ]),
});
