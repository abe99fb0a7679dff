import { currencySign, currencySpellings, type DecimalMark, type NumberReading, readNumber } from "@splitter/locale";
import type { Cell } from "../sheets/sheet";
import { wordsOf } from "../words/meaning";
import { CURRENCY_CODES } from "../words/vocabulary";

/** Cells are read this finely and then rounded, as formulas leave long tails. */
const FINE_DECIMALS = 5;
const LONGEST_TEXT = 60;
/** Words or signs, the digits with their marks, and words or signs again. */
const PARTS =
    /^([^\p{Nd}]*?(?:\p{L}\.)?) *([.,]?\p{Nd}(?:[\p{Nd}.,'’\s\u066b\u066c]*\p{Nd})?(?: ?(?:k|tr)\d*(?![\p{L}]))?)([^\p{Nd}]*|\s*m3)$/u;
const LONGEST_AFFIX = 8;
/** How a spreadsheet saves a number that was too wide for its column. */
const SCIENTIFIC = /^-?\d([.,]\d+)?e[-+]\d\d?$/i;

interface Parts {
    digits: string;
    /** A currency or a unit, without any minus. */
    affix: string;
    negative: boolean;
}

/** An East Asian keyboard types marks and signs in full width. */
const inPlainWidth = (text: string): string => text.replace(/[\uff01-\uff5e]/g, (sign) => sign.normalize("NFKC"));

function partsOf(text: string): Parts | null {
    const [, before = "", digits, after = ""] =
        (text.length <= LONGEST_TEXT && PARTS.exec(inPlainWidth(text).replace(/,-$/, ""))) || [];
    const affix = `${before}${after}`.replace(/[-−–+()\s\ufffd?*]|\bcr\b/gi, "");
    if (!digits || affix.length > LONGEST_AFFIX || /[%¢#]/.test(affix) || /\p{L}{4}/u.test(before)) return null;
    return {
        digits: digits.replace(/([.,]\d{5})\d+$/, "$1"),
        affix,
        negative: /[-−–(]/.test(before) || /^\s*([-−–]|cr$)/i.test(after),
    };
}

const readDigits = (digits: string, decimalMark: DecimalMark | null): NumberReading =>
    readNumber(digits, { decimals: FINE_DECIMALS, decimalMark, millions: true });

/** In the smallest unit, rounded. Null if the cell is no number. With no mark known, 1.250 is a whole number. */
export function figureIn(cell: Cell | undefined, decimals: number, decimalMark: DecimalMark | null): number | null {
    const rounded = (fine: number): number =>
        Math.sign(fine) * Math.round(Math.abs(fine) / 10 ** (FINE_DECIMALS - decimals));
    if (typeof cell === "number") return rounded(Math.round(cell * 10 ** FINE_DECIMALS));
    if (cell && SCIENTIFIC.test(cell)) return figureIn(Number(cell.replace(",", ".")), decimals, null);
    const parts = partsOf(cell ?? "");
    if (!parts) return null;
    const reading = readDigits(parts.digits, decimalMark);
    const fine = "count" in reading ? reading.count : "counts" in reading ? reading.counts[0] : null;
    return fine && rounded(parts.negative ? -fine : fine);
}

export const isFigure = (cell: Cell): boolean => figureIn(cell, 0, null) !== null;

/** The decimal mark that a cell proves. "either" is for one like 1.250, which needs to be told. */
export function markShownBy(cell: Cell): DecimalMark | "either" | null {
    const digits = typeof cell === "string" && /[.,．，]/.test(cell) ? partsOf(cell)?.digits : null;
    const marks = digits?.match(/[.,]/g);
    if (!digits || !marks) return null;
    const reading = readDigits(digits, null);
    if (!("count" in reading)) return "counts" in reading ? "either" : null;
    const last = marks.at(-1) as DecimalMark;
    const groups = marks.length > 1 && marks[0] === last;
    return groups ? (last === "." ? "," : ".") : last;
}

export const affixOf = (cell: Cell | undefined): string => (typeof cell === "string" && partsOf(cell)?.affix) || "";

/** The currency's sign or code that a text shows, if any. */
export function currencyIn(text: string): string | undefined {
    if (text === "") return undefined;
    const code = wordsOf(text).find((word) => CURRENCY_CODES.includes(word));
    return code?.toUpperCase() ?? /\p{Sc}|^đ$|^đồng$/u.exec(text)?.[0];
}

export function isOtherCurrency(shown: string | undefined, currencyCode: string): boolean {
    if (!shown || currencySign(currencyCode).endsWith(shown)) return false;
    return !currencySpellings(currencyCode).some((spelling) => spelling.toUpperCase() === shown.toUpperCase());
}
