import type { Day, Period } from "../records";
import { dayCount, dayNumberOf, daysBetween, monthNumberOf, shiftDay, toDay, yearOf } from "./days";
import type { DuePeriod } from "./periods";

const DAYS_IN_A_MONTH = 30.44;
const NEARLY_DAYS = 3;
const LAST_DAY = 31;

/** How many months the period lasts, give or take three days. Zero if it is no whole number of them. */
export function wholeMonthsIn(period: Period): number {
    const months = Math.round(dayCount(period) / DAYS_IN_A_MONTH);
    const exactEnd = shiftDay(period.periodStart, { months, days: -1 });
    return Math.abs(daysBetween(exactEnd, period.periodEnd)) <= NEARLY_DAYS ? months : 0;
}

const dayBefore = ({ periodStart }: Period): Day => shiftDay(periodStart, { days: -1 });
const endsMonth = (day: Day): boolean => dayNumberOf(shiftDay(day, { days: 1 })) === 1;

/**
 * Moves the first date by whole months. A month's last day may stand for a later day that the month lacks, so the
 * dates before it say which. `leastDay` is taken when they are all month ends.
 */
function keepingDay(dates: readonly [Day, ...Day[]], months: number, leastDay = 1): Day {
    const telling = dates.findIndex((date) => !endsMonth(date));
    const days = dates.slice(0, telling < 0 ? undefined : telling + 1).map(dayNumberOf);
    const day = Math.max(...days, telling < 0 ? leastDay : 1);
    // January has every day, and luxon stops at the end of a shorter month.
    return shiftDay(toDay(yearOf(dates[0]), 1, day), { months: monthNumberOf(dates[0]) - 1 + months });
}

/** The adjoining period of the same length. `trail` holds the periods that led to this one, nearest first. */
export function stepPeriod(period: DuePeriod, direction: 1 | -1, trail: readonly DuePeriod[] = []): DuePeriod {
    const { periodStart, periodEnd, dueDate } = period;
    const months = direction * wholeMonthsIn(period);
    if (months === 0) {
        const move = (day: Day): Day => shiftDay(day, { days: direction * dayCount(period) });
        return { periodStart: move(periodStart), periodEnd: move(periodEnd), dueDate: dueDate && move(dueDate) };
    }
    const recent = trail.slice(0, 12);
    const [leading, trailing] = direction === 1 ? [periodEnd, dayBefore(period)] : [dayBefore(period), periodEnd];
    const boundary = keepingDay([leading, trailing, ...recent.map((other) => other.periodEnd)], months, LAST_DAY);
    return {
        periodStart: shiftDay(direction === 1 ? leading : boundary, { days: 1 }),
        periodEnd: direction === 1 ? boundary : leading,
        dueDate: dueDate && keepingDay([dueDate, ...recent.flatMap((other) => other.dueDate ?? [])], months),
    };
}
