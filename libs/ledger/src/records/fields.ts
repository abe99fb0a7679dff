import * as z from "zod";
import { LIMITS, PERCENT_DECIMALS, READING_DECIMALS, WHOLE_PERCENT } from "../core/limits";
import { type Outcome, type Refusal, refuse } from "../core/outcome";
import { cleanText } from "../core/text";

// The schemas of single fields. Forms, saves and the backup reader all check values with these.

/** Turns a rule into a zod check whose issue carries the refusal. */
export function obeys<Value>(rule: (value: Value) => Refusal | null): z.core.CheckFn<Value> {
    return (payload) => {
        const refusal = rule(payload.value);
        if (refusal) payload.issues.push({ code: "custom", input: payload.value, params: refusal });
    };
}

export function refusalOf(issue: { code?: string; params?: unknown } | undefined): Refusal {
    return issue?.code === "custom" && issue.params ? (issue.params as Refusal) : { code: "malformed" };
}

/** Goes on with the cleaned value, or refuses with the first thing wrong with it. */
export function whenValid<Value>(schema: z.ZodType<Value>, input: unknown, next: (value: Value) => Outcome): Outcome {
    const parsed = schema.safeParse(input);
    return parsed.success ? next(parsed.data) : refuse(refusalOf(parsed.error.issues[0]));
}

export function textUpTo(max: number): z.ZodString {
    return z
        .string()
        .overwrite(cleanText)
        .check(obeys((text) => (text.length > max && Array.from(text).length > max ? { code: "tooLong", max } : null)));
}

export function requiredText(max: number): z.ZodString {
    return textUpTo(max).check(obeys((text) => (text ? null : { code: "required" })));
}

export function optionalText(max: number): z.ZodDefault<z.ZodNullable<z.ZodString>> {
    return textUpTo(max)
        .nullable()
        .overwrite((text) => text || null)
        .default(null);
}

export function wholeNumber(min: number, max: number): z.ZodNumber {
    const fits = (value: number): boolean => Number.isInteger(value) && value >= min && value <= max;
    return z.number().check(obeys((value) => (fits(value) ? null : { code: "outOfRange", min, max })));
}

function countUpTo(max: number, tooLarge: Refusal): z.ZodNumber {
    return z.number().check(
        obeys((value) => {
            if (value > max) return tooLarge;
            return Number.isInteger(value) && value >= 0 ? null : { code: "malformed" };
        })
    );
}

/** Null when it is left out, so that a record stored before the field existed still reads. */
export function optional<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
    return schema.nullable().default(null as never);
}

/** The fields that count a fraction of their unit. A backup holds them as plain decimals. */
export const scaledFields = z.registry<{ decimals: number }>();

export const idField = z.guid();
export const noteField = optionalText(LIMITS.note);
export const shareField = countUpTo(LIMITS.amountMinor, { code: "amountTooLarge" });
export const amountField = shareField.check(obeys((value) => (value > 0 ? null : { code: "notPositive" })));
export const readingField = countUpTo(LIMITS.reading, { code: "readingTooLarge" });
export const percentField = countUpTo(WHOLE_PERCENT, { code: "percentTooLarge" });
scaledFields.add(readingField, { decimals: READING_DECIMALS }).add(percentField, { decimals: PERCENT_DECIMALS });
/** A transfer spans bills, so a bill's limit does not apply to it. It can be zero where a set-off pays everything. */
export const transferAmountField = countUpTo(LIMITS.transferMinor, { code: "transferTooLarge" });

const [FIRST_DAY, LAST_DAY] = [`${LIMITS.firstYear}-01-01`, `${LIMITS.lastYear}-12-31`];

export const dayField = z.string().check(
    obeys((day) => {
        if (!z.regexes.date.test(day)) return { code: /^\d{4}-\d\d-\d\d$/.test(day) ? "impossibleDate" : "dateShape" };
        return day < FIRST_DAY || day > LAST_DAY ? { code: "yearOutOfRange" } : null;
    })
);

/** A time that the app wrote needs no tidying. */
const unlessOurs =
    (tidy: (text: string) => string) =>
    (text: string): string =>
        text.length === 24 && text[10] === "T" && text[23] === "Z" ? text : tidy(text);

function inUtc(text: string): string {
    const time = new Date(text);
    return Number.isNaN(time.getTime()) ? text : time.toISOString();
}

/** Gives UTC. ISO 8601 also allows a space for the T and an offset without its colon. */
export const instantField = z
    .string()
    .overwrite(unlessOurs((text) => text.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2")))
    .check(z.iso.datetime({ offset: true }))
    .overwrite(unlessOurs(inUtc))
    .check(z.iso.datetime());
