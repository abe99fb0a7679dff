import { dueOnBill } from "../bills/standing";
import { shiftDay } from "../calendar/days";
import type { Bill, Day, Instant, Settings } from "../records";
import { compareText } from "../core/text";

export const REMINDER_HOUR = 9;
/** iOS keeps 64 pending notifications. The rest are added as these pass. */
const MOST_REMINDERS = 60;

export interface Reminder {
    bill: Bill;
    dueDate: Day;
    remindOn: Day;
}

export interface Reminders {
    /** Those that the device should hold, soonest first. */
    coming: Reminder[];
    /** Their time has passed, but not their due day. The device may not have delivered them yet. */
    passed: Reminder[];
}

export interface LocalClock {
    now: Instant;
    localOf(at: Instant): { day: Day; hour: number };
}

/** A bill whose time had already passed when it could first be reminded of gets the next 09:00, up to its due day. */
export function wantedReminders(
    bills: readonly Bill[],
    {
        remindersOn,
        remindDaysBefore,
        remindersSetAt,
    }: Pick<Settings, "remindersOn" | "remindDaysBefore" | "remindersSetAt">,
    { now, localOf }: LocalClock
): Reminders {
    function firstChanceAfter(at: Instant): Day {
        // A time in the future comes from a clock that was wrong.
        const { day, hour } = localOf(at < now ? at : now);
        return shiftDay(day, { days: hour < REMINDER_HOUR ? 0 : 1 });
    }
    const [today, nextChance] = [localOf(now).day, firstChanceAfter(now)];
    const reminders: Reminder[] = [];
    for (const bill of remindersOn ? bills : []) {
        const { dueDate } = bill;
        if (!dueDate || dueDate < today || dueOnBill(bill) === 0) continue;
        const days = [
            shiftDay(dueDate, { days: -remindDaysBefore }),
            firstChanceAfter(bill.dueDateMovedAt ?? bill.createdAt),
            remindersSetAt ? firstChanceAfter(remindersSetAt) : "",
        ];
        const remindOn = days.sort().at(-1)!;
        if (remindOn <= dueDate) reminders.push({ bill, dueDate, remindOn });
    }
    reminders.sort((left, right) => compareText(left.remindOn, right.remindOn));
    return {
        coming: reminders.filter(({ remindOn }) => remindOn >= nextChance).slice(0, MOST_REMINDERS),
        passed: reminders.filter(({ remindOn }) => remindOn < nextChance),
    };
}
