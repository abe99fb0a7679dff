import { escapeRegExp } from "es-toolkit/string";

/** In minor units: from the first up to, but not including, the second. */
export type AmountSpan = [number, number];

/** A word, or the several words of one amount such as "kr. 1 250", with every amount that it may be the start of. */
export interface SoughtTerm {
    text: string;
    spans: AmountSpan[];
}

/** Folded, so "d" is đồng's "đ" and "zl" is "zł". */
const LETTER_SIGNS = ["d", "dong", "fr", "ft", "kc", "kr", "lei", "rm", "rp", "rs", "zl"];
const SYMBOL = "[a-z]{0,2}[$£¥฿\\u20a0-\\u20c0]";
const FIGURES = "\\d{1,3}(?: \\d{1,3})+(?:[.,٫]\\d*)?|\\d[\\d.,'٫٬]*";
const LONE_SYMBOL = new RegExp(`^${SYMBOL}$`);
const MOST_DIGITS = 12;

function termPattern(currencySigns: readonly string[]): RegExp {
    const signs = [...LETTER_SIGNS, ...currencySigns];
    const sign = `(?:${SYMBOL}|${signs.map(escapeRegExp).join("|")})\\.?`;
    const begun = signs.flatMap((whole) => Array.from(whole, (_, at) => escapeRegExp(whole.slice(0, at + 1))));
    const amount = `(?:${sign} ?)?(${FIGURES})(?:( ?(?:k|tr?))(\\d*))?(?: ?${sign}| (?:${begun.join("|")})$)?`;
    return new RegExp(`${amount}(?= |$)|\\S+`, "g");
}

/** What the figures begin, if their marks group digits: in threes, or in twos before the last three as in India. */
function wholeSpans(groups: string[], unit: number): AmountSpan[] {
    const leading = Number(groups.join(""));
    if (leading === 0) return groups.length === 1 ? [[0, unit]] : [];
    const longest = Math.max(...groups.map((group) => group.length));
    const fits = (missing: number): boolean => {
        const afterMark = groups.at(-1)!.length + missing;
        return afterMark >= 3 && ((longest <= 3 && afterMark % 3 === 0) || (longest <= 2 && afterMark % 2 === 1));
    };
    return Array.from({ length: MOST_DIGITS - String(leading).length }, (_, missing) => missing)
        .filter((missing) => groups.length === 1 || fits(missing))
        .map((missing) => [leading * unit * 10 ** missing, (leading + 1) * unit * 10 ** missing]);
}

function fractionSpans(whole: string[], fraction: string, decimals: number): AmountSpan[] {
    if (fraction.length > decimals) return [];
    const step = 10 ** (decimals - fraction.length);
    const lowest = Number(whole.join("") + fraction) * step;
    return [[lowest, lowest + step]];
}

/** A field must settle on one reading. A search takes them all, so that no match vanishes halfway through typing. */
function spansOf([, figures, scale, tail = ""]: RegExpMatchArray, decimals: number): AmountSpan[] {
    if (!figures) return [];
    const groups = figures.split(/\D/);
    const withDecimalMark = (places: number): AmountSpan[] =>
        /[.,٫]\d*$/.test(figures) ? fractionSpans(groups.slice(0, -1), groups.at(-1)!, places) : [];
    const plain = [...withDecimalMark(decimals), ...wholeSpans(groups, 10 ** decimals)];
    if (!scale) return plain;
    const places = decimals + (scale.endsWith("k") ? 3 : 6);
    const mayBeginSign = scale === " k";
    return [...fractionSpans(groups, tail, places), ...withDecimalMark(places), ...(mayBeginSign ? plain : [])];
}

/** The text and the signs are folded. A currency symbol standing alone means nothing, and is no term. */
export function termsOf(text: string, decimals: number, currencySigns: readonly string[]): SoughtTerm[] {
    const pattern = /\d/.test(text) ? termPattern(currencySigns) : /\S+/g;
    const matches = text.trim().replace(/\s+/g, " ").matchAll(pattern);
    return Array.from(matches, (match) => ({ text: match[0], spans: spansOf(match, decimals) })).filter(
        (term) => !LONE_SYMBOL.test(term.text)
    );
}
