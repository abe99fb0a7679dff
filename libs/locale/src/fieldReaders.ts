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
import { currencySpellings } from "./currencies";
import { localDay, readDate } from "./dates";
import type { Locale } from "./locale";
import { type NumberReading, type NumberRules, readNumber, writeNumber } from "./numbers";
import { describeRefusal, withDecimalsHint } from "./refusals";
import { hasOperator, readSum } from "./sums";

/** What a field's text means. A blank field has neither a value nor an error. */
export interface FieldReading<Value> {
    value: Value | null;
    /** The value as it was understood, where the text does not make that obvious. */
    echo?: string;
    error?: string;
    /** For ambiguous text: each meaning, written so that it reads only one way. */
    choices?: string[];
    isSum?: boolean;
}

export interface FieldReader<Value> {
    read(text: string): FieldReading<Value>;
    /** The text to prefill, which `read` gives back unchanged. */
    write(value: Value | null | undefined): string;
    takesSums?: boolean;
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

interface NumberKind extends Omit<NumberRules, "decimalMark"> {
    leastDecimals?: number;
    schema: Schema<number>;
    show?: (count: number) => string;
    explainDecimals?: (message: string) => string;
}

/** Few enough digits to take in at a glance, and no mark that could be taken for thousands. */
const SHORT_FIGURE = /^\d{1,5}(?:([.,])\d{0,2})?$/;

function numberReader(locale: Locale, kind: NumberKind): FieldReader<number> {
    const { decimals, leastDecimals = 0, schema, show, explainDecimals = String } = kind;
    const { marks, agreedMark } = locale;
    const rules = { ...kind, decimalMark: agreedMark };

    function write(count: number | null | undefined): string {
        if (typeof count !== "number") return "";
        const text = writeNumber(count, marks, { decimals, leastDecimals, grouped: false });
        // Where the app and the device have different marks, 12,345 would be a question and 12,3450 is not.
        return "counts" in readNumber(text, rules) ? `${text}0` : text;
    }
    function readCount(text: string): NumberReading {
        const reading = readNumber(text, rules);
        // Copied from the app together with its sign or unit, it means what it meant there.
        const copied =
            "counts" in reading && /[^\d.,]/.test(text) && reading.counts.find((count) => show?.(count) === text);
        return copied ? { count: copied } : reading;
    }
    function isObvious(text: string, count: number): boolean {
        const [short, mark = marks.decimal] = SHORT_FIGURE.exec(text) ?? [];
        if (short) return mark === marks.decimal;
        const ownSpellings = [true, false].map((grouped) =>
            writeNumber(count, marks, { decimals, leastDecimals, grouped })
        );
        return text.includes(marks.decimal) && ownSpellings.includes(text);
    }

    return {
        write,
        read(typed) {
            const text = typed.trim();
            if (!text) return { value: null };
            const reading = readCount(text);
            if ("count" in reading) {
                const { count } = reading;
                return checked(schema, count, locale, isObvious(text, count) ? undefined : show?.(count));
            }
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
    const { currencyCode, currencyDecimals: decimals } = locale;
    const rules = {
        decimals,
        decimalMark: locale.agreedMark,
        affixes: currencySpellings(currencyCode),
        millions: currencyCode === "VND",
    };
    const single = numberReader(locale, {
        ...rules,
        leastDecimals: decimals,
        schema,
        show: locale.money,
        explainDecimals: (message) => withDecimalsHint(message, locale),
    });
    function isSum(text: string): boolean {
        if (!hasOperator(text)) return false;
        // An operator may belong to one number, as in -5 or Peru's S/ 85.
        const reading = readNumber(text, rules);
        return "problem" in reading && ["notANumber", "tooLong"].includes(reading.problem);
    }

    return {
        takesSums: true,
        write: single.write,
        read(typed) {
            const text = typed.trim();
            if (!isSum(text)) return single.read(text);
            const sum = readSum(text, rules, locale.marks);
            if ("count" in sum)
                return { ...checked(schema, sum.count, locale), echo: locale.money(sum.count), isSum: true };
            const error = locale.t(`typing.${sum.problem}`, { count: sum.limit ?? decimals });
            return { value: null, error, choices: sum.choices, isSum: true };
        },
    };
}

export function readingReader(locale: Locale, unit: string): FieldReader<number> {
    // A unit that could be part of a number, like "100 ft³", is not stripped from what is typed.
    const affixes = /^[\d.,]|[\d.,]$/.test(unit) ? [] : [unit];
    const show = (count: number): string => locale.quantity(count, unit);
    return numberReader(locale, { decimals: READING_DECIMALS, affixes, schema: readingField, show });
}

export const percentReader = (locale: Locale, schema: Schema<number> = percentField): FieldReader<number> =>
    numberReader(locale, { decimals: PERCENT_DECIMALS, affixes: ["%"], schema, show: locale.percent });

export const wholeNumberReader = (locale: Locale, schema: Schema<number>): FieldReader<number> =>
    numberReader(locale, { decimals: 0, schema });

/** A date typed without a year is the one nearest to `near`, or else to today. */
export function dayReader(locale: Locale, near?: Day | null): FieldReader<Day> {
    return {
        write: (day) => (day ? locale.day(day) : ""),
        read(text) {
            if (!text.trim()) return { value: null };
            const reading = readDate(text, { order: locale.dateOrder, near: near ?? localDay(new Date()) });
            if ("day" in reading) {
                const inFull = locale.day(reading.day);
                return checked(dayField, reading.day, locale, inFull === text.trim() ? undefined : inFull);
            }
            const error = locale.t(`typing.${reading.problem}`, { example: locale.day("2025-03-31") });
            return { value: null, error, choices: "days" in reading ? reading.days.map(locale.day) : undefined };
        },
    };
}

export const textReader = (locale: Locale, schema: Schema<string | null>): FieldReader<string> => ({
    write: (text) => text ?? "",
    read: (text) => checked(schema, text, locale) as FieldReading<string>,
});
