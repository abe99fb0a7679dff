import type { Language } from "./translator";

// A count is a whole number of the smallest unit: 1250 with two decimals is 12.50. No float is ever involved.

const MARKS = { en: { decimal: ".", group: "," }, vi: { decimal: ",", group: "." } };
const LONGEST_TEXT = 40;
const MOST_DIGITS = 15;

export interface NumberStyle {
    decimals: number;
    /** Trailing zeros beyond this many decimals are dropped. */
    leastDecimals?: number;
    grouped?: boolean;
}

export function writeNumber(count: number, language: Language, style: NumberStyle): string {
    const { decimals, leastDecimals = decimals, grouped = true } = style;
    const digits = String(Math.abs(count)).padStart(decimals + 1, "0");
    const whole = digits.slice(0, digits.length - decimals);
    const fraction = digits.slice(whole.length).replace(/0+$/, "").padEnd(leastDecimals, "0");
    const { decimal, group } = MARKS[language];
    const wholeText = grouped ? whole.replace(/\B(?=(\d{3})+$)/g, group) : whole;
    return `${count < 0 ? "−" : ""}${wholeText}${fraction && decimal}${fraction}`;
}

export type NumberReading =
    | { count: number }
    | { problem: "notANumber" | "negative" | "grouping" | "noDecimals" | "tooManyDecimals" | "tooLong" }
    | { problem: "ambiguousNumber"; counts: [number, number] };

const GROUPED = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const CURRENCY_SIGN = /^[$\u00a2-\u00a5\u0e3f\u20a0-\u20c0]|[$\u00a2-\u00a5\u0e3f\u20a0-\u20c0]$/;

function withoutAffixes(text: string, affixes: readonly string[]): string {
    let bare = text.toLowerCase().replace(/[\s\u200b-\u200f\u2060'’]/g, "");
    for (const affix of affixes.filter(Boolean).map((given) => given.toLowerCase())) {
        if (bare.startsWith(affix)) bare = bare.slice(affix.length);
        else if (bare.endsWith(affix)) bare = bare.slice(0, -affix.length);
    }
    return bare.replace(CURRENCY_SIGN, "");
}

function toCount(whole: string, fraction: string, decimals: number): NumberReading {
    if (fraction.length > decimals) return { problem: decimals === 0 ? "noDecimals" : "tooManyDecimals" };
    const digits = `${whole.replace(/\D/g, "")}${fraction.padEnd(decimals, "0")}`.replace(/^0+/, "");
    return digits.length > MOST_DIGITS ? { problem: "tooLong" } : { count: Number(digits) };
}

/** Takes either decimal mark, as keypads offer only one. `affixes` are signs or units that may stand at either end. */
export function readNumber(
    text: string,
    language: Language,
    decimals: number,
    affixes: readonly string[] = []
): NumberReading {
    if (text.length > LONGEST_TEXT) return { problem: "tooLong" };
    const bare = withoutAffixes(text, affixes);
    if (/^[-−–].*\d/.test(bare)) return { problem: "negative" };
    if (!/^[\d.,]+$/.test(bare) || !/\d/.test(bare)) return { problem: "notANumber" };

    const at = Math.max(bare.lastIndexOf("."), bare.lastIndexOf(","));
    if (at < 0) return toCount(bare, "", decimals);
    const [whole, mark, fraction] = [bare.slice(0, at), bare.charAt(at), bare.slice(at + 1)];
    const asThousands = toCount(bare, "", decimals);
    const asDecimal = toCount(whole, fraction, decimals);

    if (/[.,]/.test(whole)) {
        if (GROUPED.test(bare)) return asThousands;
        return GROUPED.test(whole) && !whole.includes(mark) ? asDecimal : { problem: "grouping" };
    }
    if (!GROUPED.test(bare)) return asDecimal;
    // One mark before three digits, like 1.250: only the decimals allowed and the language can tell what it is.
    if (decimals === 0) return asThousands;
    if (mark === MARKS[language].decimal) return asDecimal;
    return "count" in asDecimal && "count" in asThousands
        ? { problem: "ambiguousNumber", counts: [asThousands.count, asDecimal.count] }
        : asThousands;
}
