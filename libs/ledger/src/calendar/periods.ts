import type { Day, Household, Period } from "../records";
import { dayCount, dayNumberOf, daysBetween, monthNumberOf, shiftDay, toDay, yearOf } from "./days";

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

function lengthOf(period: Period): { months: number; days: number } {
    const days = dayCount(period);
    const months = Math.round(days / 30.44);
    const whole = months > 0 && shiftDay(period.periodStart, { months, days: -1 }) === period.periodEnd;
    return whole ? { months, days: 0 } : { months: 0, days };
}

/** The adjoining period of the same length. The due date keeps its distance from the period's end. */
export function stepPeriod(period: DuePeriod, direction: 1 | -1): DuePeriod {
    const { months, days } = lengthOf(period);
    const periodStart =
        direction === 1
            ? shiftDay(period.periodEnd, { days: 1 })
            : shiftDay(period.periodStart, { months: -months, days: -days });
    const periodEnd =
        direction === 1
            ? shiftDay(periodStart, { months, days: days - 1 })
            : shiftDay(period.periodStart, { days: -1 });
    const dueDate = period.dueDate && shiftDay(periodEnd, { days: daysBetween(period.periodEnd, period.dueDate) });
    return { periodStart, periodEnd, dueDate };
}

/** A few days between two bills are usual. More than this, and a whole period is probably missing. */
export const SLIGHT_GAP_DAYS = 14;

/** The days that neither period covers. */
export function gapBetween(earlier: Period, later: Period): number {
    return Math.max(0, daysBetween(earlier.periodEnd, later.periodStart) - 1);
}
