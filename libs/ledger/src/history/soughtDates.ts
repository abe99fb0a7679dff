import { Info } from "luxon";
import type { Day } from "../records";

const ENGLISH_MONTHS = Info.months("long", { locale: "en" }).map((name) => name.toLowerCase());
/** Folded, like all the text here. */
const VIETNAMESE_MONTHS = "mot|gieng,hai,ba,tu|bon,nam,sau,bay,tam,chin,muoi,muoi mot,muoi hai|chap"
    .split(",")
    .map((names) => names.split("|"));

const YEAR = "(?:19|2\\d)\\d\\d";
const MONTH_NUMBER = "1[0-2]|0?[1-9]";
// Reversed, so that "muoi hai" is tried before "muoi".
const VIETNAMESE_MONTH = `(?:thang|thg) ?(?:${MONTH_NUMBER}|${VIETNAMESE_MONTHS.flat().reverse().join("|")})`;
const PHRASE = new RegExp(`(?:^| )(${VIETNAMESE_MONTH}(?:(?:[/-]|,? (?:nam )?)${YEAR})?|nam ${YEAR})(?= |$)`, "g");
const YEAR_LAST = new RegExp(`^(?:nam |(${VIETNAMESE_MONTH}|\\w+)(?:[/-]|,? (?:nam )?))?(${YEAR})$`);
const YEAR_FIRST = new RegExp(`^(${YEAR})[/-](${MONTH_NUMBER})$`);

/** Takes out the dates of several words, such as "thang 3 nam 2025", whose figures would be read as amounts. */
export function splitDatePhrases(text: string): { phrases: string[]; rest: string } {
    const spaced = text.replace(/\s+/g, " ");
    return { phrases: Array.from(spaced.matchAll(PHRASE), (match) => match[1]!), rest: spaced.replace(PHRASE, "") };
}

/** Zero for no month. A number alone is none. */
function monthNamed(words: string): number {
    const vietnamese = /^(?:thang|thg) ?(.+)$/.exec(words)?.[1];
    if (vietnamese) return Number(vietnamese) || VIETNAMESE_MONTHS.findIndex((names) => names.includes(vietnamese)) + 1;
    const begun = words.replace(/[.,]$/, "");
    return begun.length < 3 ? 0 : ENGLISH_MONTHS.findIndex((name) => name.startsWith(begun)) + 1;
}

type DayTest = (day: Day) => boolean;

function holding(part: string, at: number): DayTest {
    // This runs for every entry on every key, and the last digit alone rules out most of them.
    const lastAt = at + part.length - 1;
    const lastDigit = part.charCodeAt(part.length - 1);
    return (day) => day.charCodeAt(lastAt) === lastDigit && day.startsWith(part, at);
}

/** Null unless the term is a year, a month, or a month of a year. */
export function dayTest(term: string): DayTest | null {
    const [, beforeYear, year] = YEAR_LAST.exec(term.replace(YEAR_FIRST, "$2/$1")) ?? [];
    if (year && !beforeYear) return holding(year, 0);
    const month = beforeYear ? Number(beforeYear) || monthNamed(beforeYear) : monthNamed(term);
    if (!month) return null;
    const digits = String(month).padStart(2, "0");
    return year ? holding(`${year}-${digits}`, 0) : holding(digits, "YYYY-".length);
}
