import { type Day, dayField, foldText, type Month, shiftDay, toMonth } from "@splitter/ledger";
import { type DateOrder, readDate } from "@splitter/locale";
import type { Cell } from "../sheets/sheet";
import { MONTH_NAMES } from "../words/vocabulary";

const LONGEST_TEXT = 60;
/** A year of two digits lies in the hundred years from this one. */
const EARLIEST_SHORT_YEAR = 1970;
const TIME = /[t ,]+\d\d?:\d\d.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/;
const RANGE_LINK = / (?:-|to|den|bis|au|al) |[→~]/;
const FILLERS = new Set(["ngay", "thang", "thg", "t", "nam", "of", "de", "st", "nd", "rd", "th", "er"]);

const monthNamed = (word: string): number =>
    word.length < 3 ? 0 : MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
const withCentury = (year: string): string =>
    /^\d\d$/.test(year) ? String(EARLIEST_SHORT_YEAR + ((Number(year) + 30) % 100)) : year;
export const isYear = (word: Cell): boolean => /^(19|20|21)\d\d$/.test(String(word));

/** Data tools write a year, a month or a day as 2025.0. */
export const withoutZeroFraction = (cell: Cell): string => String(cell).replace(/^(\d+)[.,]0$/, "$1");

function dateWords(cell: Cell | undefined): string[] {
    const text = String(cell ?? "");
    if (text.length > LONGEST_TEXT) return [];
    const bare = foldText(text).replace(TIME, "").replace(WEEKDAY, "");
    return /[^a-z\d\s/.,'-]/.test(bare) ? [] : (bare.match(/[a-z]+|\d+/g) ?? []).filter((word) => !FILLERS.has(word));
}

/** As the forms' reader takes it: no time of day, a whole year, and the month's English name. */
function plainDate(cell: Cell | undefined): string {
    // 1,234.56 has three groups of digits too.
    if (/^[\d ]+([.,]\d{3})+([.,]\d+)?$/.test(String(cell))) return "";
    const words = dateWords(cell);
    if (words.length !== 3) return "";
    if (!isYear(words[0]!)) words[2] = withCentury(words[2]!);
    return words.map((word) => MONTH_NAMES[monthNamed(word) - 1]?.[0] ?? word).join(" ");
}

/** The order that a cell proves. "either" is for one like 3/4/2025, which needs to be told. */
export function orderShownBy(cell: Cell | undefined): DateOrder | "either" | null {
    const [, left, right] = (/^(\d\d?) (\d\d?) \d{4}$/.exec(plainDate(cell)) ?? []).map(Number);
    if (!left || !right || left === right || Math.max(left, right) > 31 || Math.min(left, right) > 12) return null;
    return left > 12 ? "dayFirst" : right > 12 ? "monthFirst" : "either";
}

export const looksLikeDay = (cell: Cell): boolean => "day" in readDate(plainDate(cell), { order: "monthFirst" });

export const realDay = (day: Day): Day | null => dayField.safeParse(day).data ?? null;

/** 20250131, or a spreadsheet's count of days, which shows once a cell has lost its format. */
export function dayCodedIn(cell: Cell | undefined): Day | null {
    const text = String(cell);
    if (/^[3-5]\d{4}$/.test(text)) return shiftDay("1899-12-30", { days: Number(text) });
    return /^\d{8}$/.test(text) ? realDay(text.replace(/(....)(..)/, "$1-$2-")) : null;
}

/** Null too for a cell that goes against its column's order. */
export function dayIn(cell: Cell | undefined, order: DateOrder): Day | null {
    if (/^\d{4}-\d\d-\d\d$/.test(String(cell))) return realDay(String(cell));
    if (order === "monthFirst" && orderShownBy(cell) === "dayFirst") return null;
    const reading = readDate(plainDate(cell), { order });
    return "day" in reading ? realDay(reading.day) : dayCodedIn(cell);
}

/** The two dates of a cell such as "1/1/2025 – 31/1/2025". In "Jan 5 – Feb 4, 2025" both take the end's year. */
export function endsOfRange(cell: Cell | undefined): [string, string] | null {
    if (typeof cell !== "string" || cell.length > LONGEST_TEXT) return null;
    const text = foldText(cell).replace(/^(from|tu|von|du|del) /, "");
    const [start = "", end = "", extra] = text.split(RANGE_LINK.test(text) ? RANGE_LINK : "-");
    if (extra !== undefined || !looksLikeDay(end)) return null;
    const whole = [start, `${start} ${plainDate(end).slice(-4)}`].find(looksLikeDay);
    return whole ? [whole.trim(), end.trim()] : null;
}

const monthNumberOf = (word: string): number =>
    monthNamed(word) || (/^(0?[1-9]|1[0-2])$/.test(word) ? Number(word) : 0);

/** "Oct-23", "01/2025" or "2025-01". A month alone takes the year that is given. */
export function monthIn(cell: Cell | undefined, givenYear?: number): Month | null {
    const words = dateWords(String(cell ?? "").replace(/^(\d{4})(\d\d)$/, "$1-$2"));
    const [month = "", year = String(givenYear)] = isYear(words[0] ?? "") ? [words[1], words[0]] : words;
    const number = monthNumberOf(month);
    return words.length <= 2 && number > 0 && isYear(withCentury(year))
        ? toMonth(Number(withCentury(year)), number)
        : null;
}

/** Not 3 or 12.25, which only a heading can make months of. */
export const looksLikeMonth = (cell: Cell): boolean =>
    /[a-z]|\d[/-]\d|^\d\d?\.20\d\d$/i.test(String(cell)) && monthIn(cell, 2000) !== null;
