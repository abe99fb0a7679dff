import { memoize } from "es-toolkit/function";
import { DateTime } from "luxon";
import type { Day, Month, Period } from "../records";

export interface DayRange {
    from?: Day | null;
    to?: Day | null;
}

export const yearOf = (day: Day | Month): number => Number(day.slice(0, 4));
export const monthNumberOf = (day: Day | Month): number => Number(day.slice(5, 7));
export const dayNumberOf = (day: Day): number => Number(day.slice(8, 10));
export const monthOf = (day: Day): Month => day.slice(0, 7);

export const toMonth = (year: number, month: number): Month =>
    `${String(year).padStart(4, "0")}-${String(month).padStart(2, "0")}`;
export const toDay = (year: number, month: number, day: number): Day =>
    `${toMonth(year, month)}-${String(day).padStart(2, "0")}`;

// Days are worked out in UTC, where each has 24 hours. Naming a locale saves luxon from asking the system for one.
const dateOf = (day: Day): DateTime =>
    DateTime.utc(yearOf(day), monthNumberOf(day), dayNumberOf(day), { locale: "en-US" });

// Luxon is slow, and a household's bills share their dates.
const shifted = memoize(
    ([day, months, days]: [Day, number, number]): Day => {
        const date = dateOf(day).plus({ months, days });
        return toDay(date.year, date.month, date.day);
    },
    { getCacheKey: String }
);

export const shiftDay = (day: Day, { months = 0, days = 0 }: { months?: number; days?: number }): Day =>
    shifted([day, months, days]);

export const shiftMonth = (month: Month, months: number): Month => monthOf(shiftDay(`${month}-01`, { months }));

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / 86_400_000;

/** Both ends count. */
export const dayCount = (period: Period): number => daysBetween(period.periodStart, period.periodEnd) + 1;

export const inRange = (day: Day, { from, to }: DayRange): boolean => (!from || day >= from) && (!to || day <= to);

export const rangeOfMonths = (first: Month, last: Month): { from: Day; to: Day } => ({
    from: `${first}-01`,
    to: `${last}-${dateOf(`${last}-01`).daysInMonth}`,
});

export const rangeOfYear = (year: number): { from: Day; to: Day } => rangeOfMonths(toMonth(year, 1), toMonth(year, 12));
