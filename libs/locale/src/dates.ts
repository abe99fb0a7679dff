import {
    type Day,
    dayField,
    dayNumberOf,
    daysBetween,
    foldText,
    type Instant,
    type Month,
    monthNumberOf,
    type Period,
    toDay,
    yearOf,
} from "@splitter/ledger";
import type { TFunction } from "i18next";
import { withPlainDigits } from "./digits";
import { type Language, translator } from "./translator";

const LONGEST_TEXT = 40;
const ENGLISH_MONTHS = translator.t("calendar.months", { lng: "en" }).split(" ");
const twoDigits = (number: number): string => String(number).padStart(2, "0");

/** The date that the device's clock shows at that time. */
export const localDay = (time: Date): Day => toDay(time.getFullYear(), time.getMonth() + 1, time.getDate());

export const localTime = (day: Day, hour: number): Date =>
    new Date(yearOf(day), monthNumberOf(day) - 1, dayNumberOf(day), hour);

export interface DateWriter {
    day(day: Day): string;
    period(period: Period): string;
    month(month: Month): string;
    /** For the middle of a sentence, where Vietnamese has no capital. */
    monthInText(month: Month): string;
    /** Without its year, for a table or chart that states the year. */
    shortMonth(month: Month): string;
    instant(instant: Instant): string;
}

export function createDateWriter(language: Language, t: TFunction): DateWriter {
    const names = t("calendar.months").split(" ");
    const nameOf = (month: Month): string => names[monthNumberOf(month) - 1] ?? "";
    const dayAndMonth = (day: Day): string =>
        language === "vi"
            ? `${twoDigits(dayNumberOf(day))}/${twoDigits(monthNumberOf(day))}`
            : `${dayNumberOf(day)} ${nameOf(day).slice(0, 3)}`;
    const writeDay = (day: Day): string => `${dayAndMonth(day)}${language === "vi" ? "/" : " "}${day.slice(0, 4)}`;
    return {
        day: writeDay,
        period: ({ periodStart, periodEnd }) => {
            const start = yearOf(periodStart) === yearOf(periodEnd) ? dayAndMonth(periodStart) : writeDay(periodStart);
            return `${start} – ${writeDay(periodEnd)}`;
        },
        month: (month) => t("calendar.month", { month: nameOf(month), year: yearOf(month) }),
        monthInText: (month) => t("calendar.monthInText", { month: nameOf(month), year: yearOf(month) }),
        shortMonth: (month) => t("calendar.shortMonth", { month: nameOf(month).slice(0, 3) }),
        instant: (instant) => {
            const time = new Date(instant);
            return `${writeDay(localDay(time))}, ${twoDigits(time.getHours())}:${twoDigits(time.getMinutes())}`;
        },
    };
}

/** The day has the right shape, but may not exist: the ledger's date field decides that. */
export type DateReading = { day: Day } | { problem: "notADate" } | { problem: "ambiguousDate"; days: [Day, Day] };

const isYear = (word: string): boolean => /^\d{4}$/.test(word);
const smallNumber = (word: string): number => (/^\d{1,2}$/.test(word) ? Number(word) : 0);
const namedMonth = (word: string): number =>
    word.length < 3 ? 0 : ENGLISH_MONTHS.findIndex((name) => name.toLowerCase().startsWith(word)) + 1;

export type DateOrder = "dayFirst" | "monthFirst";

export interface DateRules {
    /** Without it, 2/5/2025 is a question. */
    order: DateOrder | null;
    /** A date with no year is the one nearest to this day. Without it, the year is required. */
    near?: Day;
}

/** Far enough to reach a 29 February. Of two days equally near, the later comes first. */
const YEARS_AROUND = [4, 3, 2, 1, 0, -1, -2, -3, -4];

function nearestDay(month: number, dayNumber: number, near: Day): Day {
    const distance = (day: Day): number => Math.abs(daysBetween(near, day));
    const [nearest] = YEARS_AROUND.map((years) => toDay(yearOf(near) + years, month, dayNumber))
        .filter((day) => dayField.safeParse(day).success)
        .sort((left, right) => distance(left) - distance(right));
    return nearest ?? toDay(yearOf(near), month, dayNumber);
}

export function readDate(text: string, { order, near }: DateRules): DateReading {
    const words = foldText(withPlainDigits(text.length > LONGEST_TEXT ? "" : text))
        .replace(/\b(ngay|thang|thg|nam|of)\b/g, " ")
        .replace(/(\d)(st|nd|rd|th)\b/g, "$1")
        .split(/[\s/.,\-–]+/)
        .filter(Boolean);
    const [first = "", second = "", third = ""] = words;
    function dated(year: string, month: number, day: number): DateReading {
        if (words.length > 3 || !month || !day) return { problem: "notADate" };
        if (isYear(year)) return { day: toDay(Number(year), month, day) };
        return !year && near ? { day: nearestDay(month, day, near) } : { problem: "notADate" };
    }

    if (isYear(first)) return dated(first, smallNumber(second) || namedMonth(second), smallNumber(third));
    if (namedMonth(first)) return dated(third, namedMonth(first), smallNumber(second));
    if (namedMonth(second)) return dated(third, namedMonth(second), smallNumber(first));

    const [left, right] = [smallNumber(first), smallNumber(second)];
    const [dayFirst, monthFirst] = [dated(third, right, left), dated(third, left, right)];
    if (order === "dayFirst" || left > 12 || left === right) return dayFirst;
    return !order && right <= 12 && "day" in dayFirst && "day" in monthFirst
        ? { problem: "ambiguousDate", days: [monthFirst.day, dayFirst.day] }
        : monthFirst;
}
