import type { Day, Household, Period } from "../records";
import { dayNumberOf, daysBetween, monthNumberOf, shiftDay, toDay, yearOf } from "./days";

type Cycle = Pick<Household, "cycleStartDay" | "cycleLength" | "cycleStartMonth">;

export interface DuePeriod extends Period {
    dueDate: Day | null;
}

function latestCycleDay(cycleStartDay: number, today: Day): Day {
    const thisMonth = toDay(yearOf(today), monthNumberOf(today), cycleStartDay);
    return dayNumberOf(today) >= cycleStartDay ? thisMonth : shiftDay(thisMonth, { months: -1 });
}

/** The starting month that makes a bi-monthly cycle one that has just begun on the given day. */
export function startMonthOn(cycleStartDay: number, day: Day): 1 | 2 {
    return monthNumberOf(latestCycleDay(cycleStartDay, day)) % 2 === 1 ? 1 : 2;
}

export function cycleOn(cycle: Cycle, today: Day): Period {
    const bimonthly = cycle.cycleLength === "bimonthly";
    const inSecondMonth = bimonthly && startMonthOn(cycle.cycleStartDay, today) !== cycle.cycleStartMonth;
    const periodStart = shiftDay(latestCycleDay(cycle.cycleStartDay, today), { months: inSecondMonth ? -1 : 0 });
    return { periodStart, periodEnd: shiftDay(periodStart, { months: bimonthly ? 2 : 1, days: -1 }) };
}

/** A few days between two bills are usual. More than this, and a whole period is probably missing. */
export const SLIGHT_GAP_DAYS = 14;

/** The days that neither period covers. */
export function gapBetween(earlier: Period, later: Period): number {
    return Math.max(0, daysBetween(earlier.periodEnd, later.periodStart) - 1);
}

/** The days just before the period that none of the others covers. The first bill has no gap before it. */
export function gapBefore(period: Period, others: readonly Period[]): number {
    const earlier = others.filter(({ periodStart }) => periodStart < period.periodStart);
    if (earlier.length === 0) return 0;
    return gapBetween(
        earlier.reduce((last, other) => (other.periodEnd > last.periodEnd ? other : last)),
        period
    );
}

export function gapAfter(period: Period, others: readonly Period[]): number {
    const later = others.filter(({ periodEnd }) => periodEnd > period.periodEnd);
    if (later.length === 0) return 0;
    return gapBetween(
        period,
        later.reduce((first, other) => (other.periodStart < first.periodStart ? other : first))
    );
}
