import { inRange, shiftDay } from "../calendar/days";
import { compareText } from "../core/text";
import type { Bill, Day } from "../records";

const WEEK_DAYS = 7;

/** From today, soonest first. */
export function dueWithinAWeek(unpaid: readonly Bill[], today: Day): Bill[] {
    const week = { from: today, to: shiftDay(today, { days: WEEK_DAYS }) };
    return unpaid
        .filter(({ dueDate }) => dueDate && inRange(dueDate, week))
        .sort((left, right) => compareText(left.dueDate!, right.dueDate!));
}
