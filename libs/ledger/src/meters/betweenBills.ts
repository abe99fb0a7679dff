import { billUse, openingReading } from "../bills/readings";
import { dayCount, daysBetween, shiftDay } from "../calendar/days";
import { scaleDown, scaleRounded } from "../core/arithmetic";
import { LIMITS } from "../core/limits";
import { compareText } from "../core/text";
import type { Bill, Day, MeterReading, Period } from "../records";
import { periodAfter } from "../round/billsToEnter";

// Each function takes one meter's bills, newest first, and its readings between them, in any order.

const OFFERED_WITHIN_DAYS = 3;

/** Where the meter stood at the end of a day. */
export type MeterPoint = Pick<MeterReading, "takenOn" | "reading">;

export interface Stretch {
    from: MeterPoint;
    days: number;
    /** Below zero if the reading is lower than the one before it. */
    use: number;
    dailyUse: number | null;
}

const oldestFirst = (left: MeterReading, right: MeterReading): number =>
    compareText(left.takenOn, right.takenOn) || compareText(left.createdAt, right.createdAt);

export function stretchBetween(from: MeterPoint, to: MeterPoint): Stretch {
    const [days, use] = [daysBetween(from.takenOn, to.takenOn), to.reading - from.reading];
    return { from, days, use, dailyUse: days > 0 && use >= 0 ? scaleDown(use, 1, days) : null };
}

/** A bill that took its reading from the log stands on the day of that reading. */
function datedPoint(reading: number, billedOn: Day, readings: readonly MeterReading[]): MeterPoint {
    const source = readingNear(
        readings.filter((taken) => taken.reading === reading),
        billedOn
    );
    return { takenOn: source?.takenOn ?? billedOn, reading };
}

function billedPointBefore(
    series: readonly Bill[],
    readings: readonly MeterReading[],
    { takenOn, reading }: MeterPoint
): MeterPoint | undefined {
    const bill = series.find((each) => each.readings && each.periodStart <= takenOn);
    if (!bill?.readings) return undefined;
    const { previous, current, oldMeter } = bill.readings;
    const isOnNewMeter = oldMeter && reading >= previous && reading <= current;
    const point =
        bill.periodEnd <= takenOn
            ? datedPoint(current, bill.periodEnd, readings)
            : datedPoint(
                  isOnNewMeter ? previous : openingReading(bill.readings),
                  shiftDay(bill.periodStart, { days: -1 }),
                  readings
              );
    return point.takenOn <= takenOn ? point : undefined;
}

function laterOf(billed: MeterPoint | undefined, taken: MeterPoint | undefined): MeterPoint | undefined {
    return !taken || (billed && billed.takenOn > taken.takenOn) ? billed : taken;
}

/** What a reading follows. `edited` is that reading, if it is already stored. */
export function pointBefore(
    series: readonly Bill[],
    readings: readonly MeterReading[],
    point: MeterPoint,
    edited?: MeterReading
): MeterPoint | undefined {
    const { takenOn } = point;
    const isEarlier = (other: MeterReading): boolean =>
        edited ? other.id !== edited.id && oldestFirst(other, { ...edited, takenOn }) < 0 : other.takenOn <= takenOn;
    return laterOf(billedPointBefore(series, readings, point), readings.filter(isEarlier).sort(oldestFirst).at(-1));
}

export interface ReadingLine {
    meterReading: MeterReading;
    since: Stretch | null;
}

/** Newest first. */
export function readingLinesOf(series: readonly Bill[], readings: readonly MeterReading[]): ReadingLine[] {
    return [...readings]
        .sort(oldestFirst)
        .map((meterReading, index, all) => {
            const from = laterOf(billedPointBefore(series, readings, meterReading), all[index - 1]);
            return { meterReading, since: from ? stretchBetween(from, meterReading) : null };
        })
        .reverse();
}

export interface Outlook extends Period {
    use: number;
    amountMinor: number;
}

/** What the period of the latest reading is heading for, at the pace since the last bill and at that bill's price. */
export function outlookOf(series: readonly Bill[], readings: readonly MeterReading[]): Outlook | null {
    const [last] = series;
    const billedUse = last && billUse(last);
    if (!last || !billedUse) return null;
    const taken = readings.filter(({ takenOn }) => takenOn >= last.periodEnd).sort(oldestFirst);
    const [from, latest] = [
        last.readings ? datedPoint(last.readings.current, last.periodEnd, readings) : taken[0],
        taken.at(-1),
    ];
    if (!from || !latest) return null;
    const pace = stretchBetween(from, latest);
    const period = periodAfter([last, ...series.slice(1)], shiftDay(latest.takenOn, { days: -1 }));
    if (pace.dailyUse === null) return null;
    const { periodStart, periodEnd } = period;
    const use = scaleRounded(pace.use, dayCount(period), pace.days);
    const amountMinor = scaleRounded(last.amountMinor, use, billedUse);
    return amountMinor <= LIMITS.amountMinor ? { periodStart, periodEnd, use, amountMinor } : null;
}

/** The reading that a bill can take for its start or end. Of two as near, the later. */
export function readingNear(readings: readonly MeterReading[], day: Day): MeterReading | undefined {
    const distance = ({ takenOn }: MeterReading): number => Math.abs(daysBetween(day, takenOn));
    return readings
        .filter((reading) => distance(reading) <= OFFERED_WITHIN_DAYS)
        .sort((left, right) => distance(left) - distance(right) || oldestFirst(right, left))[0];
}
