import { withPlainDigits } from "./digits";

// A count is a whole number of the smallest unit: 1250 with two decimals is 12.50. No float is ever involved.

const LONGEST_TEXT = 40;
const MOST_DIGITS = 15;

export type DecimalMark = "." | ",";

export interface Marks {
    decimal: DecimalMark;
    group: string;
}

export interface NumberStyle {
    decimals: number;
    /** Trailing zeros beyond this many decimals are dropped. */
    leastDecimals?: number;
    grouped?: boolean;
}

export function writeNumber(count: number, { decimal, group }: Marks, style: NumberStyle): string {
    const { decimals, leastDecimals = decimals, grouped = true } = style;
    const digits = String(Math.abs(count)).padStart(decimals + 1, "0");
    const whole = digits.slice(0, digits.length - decimals);
    const fraction = digits.slice(whole.length).replace(/0+$/, "").padEnd(leastDecimals, "0");
    const wholeText = grouped ? whole.replace(/\B(?=(\d{3})+$)/g, group) : whole;
    return `${count < 0 ? "−" : ""}${wholeText}${fraction && decimal}${fraction}`;
}

export type NumberReading =
    | { count: number }
    | { problem: "notANumber" | "negative" | "grouping" | "noDecimals" | "tooManyDecimals" | "tooLong" }
    | { problem: "ambiguousNumber"; counts: [number, number] };

export interface NumberRules {
    decimals: number;
    /** The mark known to stand before decimals, which settles `1.250`. Either mark is taken where it is clear. */
    decimalMark: DecimalMark | null;
    /** Signs or units that may stand at either end. */
    affixes?: readonly string[];
    /** Whether `tr`, Vietnamese for a million, is understood. */
    millions?: boolean;
}

/** In threes, or as in India: 1,25,000. */
const GROUPED = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d\d)+,\d{3}$/;
/** Not the cent sign, which changes what the figure means. */
const CURRENCY_SIGN = /^[$\u00a3-\u00a5\u0e3f\u20a0-\u20c0]|[$\u00a3-\u00a5\u0e3f\u20a0-\u20c0]$/;
const ARABIC_DECIMAL_MARK = "\u066b";

/** Marks that can only group become a space. */
const withPlainMarks = (text: string): string =>
    withPlainDigits(text)
        .toLowerCase()
        .replace(/[\s'’\u066c]+/g, " ")
        .replace(/[\u066b\uff0e]/g, ".")
        .replace(/[\u060c\uff0c]/g, ",")
        .trim();

function withoutAffixes(text: string, affixes: readonly string[]): string {
    // A sign made of letters may end in a dot, as in "kr. 85". That dot is never a decimal mark.
    const spellings = affixes
        .map(withPlainMarks)
        .flatMap((affix) => (/[a-z\u00c0-\u024f]$/.test(affix) ? [`${affix}.`, affix] : [affix]))
        .sort((left, right) => right.length - left.length);
    const before = spellings.find((affix) => text.startsWith(affix)) ?? "";
    // 150k is thousands even where K is the currency's sign.
    const after = /\dk$/.test(text) ? "" : (spellings.find((affix) => text.endsWith(affix)) ?? "");
    return text
        .slice(before.length, text.length - after.length)
        .trim()
        .replace(CURRENCY_SIGN, "")
        .trim();
}

function toCount(whole: string, fraction: string, decimals: number): NumberReading {
    // A zero after three decimals shows that they are not thousands: 12.3450.
    const places = /^\d{3}0$/.test(fraction) ? fraction.slice(0, 3) : fraction;
    if (places.length > decimals) return { problem: "tooManyDecimals" };
    const digits = `${whole.replace(/\D/g, "")}${places.padEnd(decimals, "0")}`.replace(/^0+/, "");
    return digits.length > MOST_DIGITS ? { problem: "tooLong" } : { count: Number(digits) };
}

function readFigure(figure: string, decimals: number, decimalMark: DecimalMark | null): NumberReading {
    if (!/^[\d., ]+$/.test(figure) || !/\d/.test(figure)) return { problem: "notANumber" };
    const asWhole = /^\d+$/.test(figure) || GROUPED.test(figure) ? toCount(figure, "", decimals) : null;

    const [, whole = "", mark, fraction = ""] = /^(.*)([.,])(\d*)$/.exec(figure) ?? [];
    if (!mark || whole.includes(mark) || !(/^\d*$/.test(whole) || GROUPED.test(whole))) {
        return asWhole ?? { problem: "grouping" };
    }
    const asDecimal = toCount(whole, fraction, decimals);
    if (!asWhole) return asDecimal;

    // One mark before three digits, like 1.250: only the decimals allowed and the known mark can tell what it is.
    if (decimals === 0) return asWhole;
    if (mark === decimalMark) return asDecimal;
    return "count" in asDecimal && "count" in asWhole
        ? { problem: "ambiguousNumber", counts: [asWhole.count, asDecimal.count] }
        : asWhole;
}

/** 150k is 150 and three zeros. 1tr2 is 1.2 and six. */
function readShorthand(bare: string, { decimals, decimalMark, millions }: NumberRules): NumberReading | null {
    const [, figure, word, tail] = /^(.*\d) ?(k|tr)(\d*)$/.exec(bare) ?? [];
    if (!figure || (word === "tr" && !millions)) return null;
    const places = decimals + (word === "k" ? 3 : 6);
    if (!tail) return readFigure(figure, places, decimalMark);
    return /^\d+$/.test(figure) ? toCount(figure, tail, places) : null;
}

/** Takes either decimal mark, as keypads offer only one. Nothing is rounded or guessed. */
export function readNumber(text: string, rules: NumberRules): NumberReading {
    if (text.length > LONGEST_TEXT) return { problem: "tooLong" };
    const { decimals, affixes = [] } = rules;
    const bare = withoutAffixes(withPlainMarks(text), affixes);
    if (/^[-−–].*\d/.test(bare)) return { problem: "negative" };

    const decimalMark = text.includes(ARABIC_DECIMAL_MARK) ? "." : rules.decimalMark;
    const reading = readShorthand(bare, { ...rules, decimalMark }) ?? readFigure(bare, decimals, decimalMark);
    const mustBeWhole = decimals === 0 && "problem" in reading && reading.problem === "tooManyDecimals";
    return mustBeWhole ? { problem: "noDecimals" } : reading;
}
