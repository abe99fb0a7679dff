import {
    amountField,
    type Day,
    dayField,
    PERCENT_DECIMALS,
    percentField,
    READING_DECIMALS,
    readingField,
    refusalOf,
} from "@splitter/ledger";
import { readDate } from "./dates";
import type { Locale } from "./locale";
import { readNumber, writeNumber } from "./numbers";
import { describeRefusal, withDecimalsHint } from "./refusals";

/** What a field's text means. A blank field has neither a value nor an error. */
export interface FieldReading<Value> {
    value: Value | null;
    /** The value as it was understood, to show under the field. */
    echo?: string;
    error?: string;
    /** For ambiguous text: each meaning, written so that it reads only one way. */
    choices?: string[];
}

export interface FieldReader<Value> {
    read(text: string): FieldReading<Value>;
    /** The text to prefill, which `read` gives back unchanged. */
    write(value: Value | null | undefined): string;
}

/** One of the ledger's field schemas. */
interface Schema<Value> {
    safeParse(input: unknown): { data?: Value; error?: { issues: Parameters<typeof refusalOf>[0][] } };
}

function checked<Value>(schema: Schema<Value>, input: unknown, locale: Locale, echo?: string): FieldReading<Value> {
    const { data, error } = schema.safeParse(input);
    return error
        ? { value: null, error: describeRefusal(refusalOf(error.issues[0]), locale) }
        : { value: data ?? null, echo };
}

interface NumberKind {
    decimals: number;
    leastDecimals?: number;
    affixes?: string[];
    schema: Schema<number>;
    show?: (count: number) => string;
    explainDecimals?: (message: string) => string;
}

function numberReader(locale: Locale, kind: NumberKind): FieldReader<number> {
    const { decimals, leastDecimals = 0, affixes, schema, show, explainDecimals = String } = kind;
    const write: FieldReader<number>["write"] = (count) =>
        typeof count === "number"
            ? writeNumber(count, locale.language, { decimals, leastDecimals, grouped: false })
            : "";
    return {
        write,
        read(text) {
            if (!text.trim()) return { value: null };
            const reading = readNumber(text, locale.language, decimals, affixes);
            if ("count" in reading) return checked(schema, reading.count, locale, show?.(reading.count));
            const message = locale.t(`typing.${reading.problem}`, { count: decimals });
            return {
                value: null,
                error: reading.problem.endsWith("Decimals") ? explainDecimals(message) : message,
                choices: "counts" in reading ? reading.counts.map(write) : undefined,
            };
        },
    };
}

export function moneyReader(locale: Locale, schema: Schema<number> = amountField): FieldReader<number> {
    const { currencyCode, currencyDecimals: decimals, sign } = locale;
    return numberReader(locale, {
        decimals,
        leastDecimals: decimals,
        affixes:
            currencyCode === "VND" ? ["VND", "VNĐ", "đồng", "đ"] : [currencyCode, `${currencyCode.slice(0, 2)}$`, sign],
        schema,
        show: locale.money,
        explainDecimals: (message) => withDecimalsHint(message, locale),
    });
}

export function readingReader(locale: Locale, unit: string): FieldReader<number> {
    // A unit that could be part of a number, like "100 ft³", is not stripped from what is typed.
    const affixes = /^[\d.,]|[\d.,]$/.test(unit) ? [] : [unit];
    const show = (count: number): string => locale.quantity(count, unit);
    return numberReader(locale, { decimals: READING_DECIMALS, affixes, schema: readingField, show });
}

export const percentReader = (locale: Locale): FieldReader<number> =>
    numberReader(locale, { decimals: PERCENT_DECIMALS, affixes: ["%"], schema: percentField, show: locale.percent });

export const wholeNumberReader = (locale: Locale, schema: Schema<number>): FieldReader<number> =>
    numberReader(locale, { decimals: 0, schema });

export function dayReader(locale: Locale): FieldReader<Day> {
    return {
        write: (day) => (day ? locale.day(day) : ""),
        read(text) {
            if (!text.trim()) return { value: null };
            const reading = readDate(text, locale.language);
            if ("day" in reading) return checked(dayField, reading.day, locale, locale.day(reading.day));
            const error = locale.t(`typing.${reading.problem}`, { example: locale.day("2025-03-31") });
            return { value: null, error, choices: "days" in reading ? reading.days.map(locale.day) : undefined };
        },
    };
}

export const textReader = (locale: Locale, schema: Schema<string | null>): FieldReader<string> => ({
    write: (text) => text ?? "",
    read: (text) => checked(schema, text, locale) as FieldReading<string>,
});
