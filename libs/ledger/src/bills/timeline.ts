import type { Bill, Change, Day, Instant, Payment } from "../records";
import { compareText } from "../core/text";

export type TimelineEvent = { key: string; day: Day } & (
    | { kind: "added" }
    | { kind: "paid"; memberId: string; payment: Payment }
    | { kind: "changed"; change: Change }
);

/** Oldest first. A payment stands on the day it was paid, which may be before the bill was typed in. */
export function timelineOf(bill: Bill, changes: readonly Change[], dayOf: (at: Instant) => Day): TimelineEvent[] {
    const events: TimelineEvent[] = [{ kind: "added", key: bill.id, day: dayOf(bill.createdAt) }];
    for (const { memberId, payments } of bill.shares) {
        for (const payment of payments) {
            events.push({ kind: "paid", key: payment.id, day: payment.paidOn, memberId, payment });
        }
    }
    let day = dayOf(bill.createdAt);
    for (const change of changes) {
        // An action may have touched other bills too, which are not this timeline's concern.
        const steps = change.steps.filter(({ billId }) => billId === bill.id);
        if (steps.length === 0) continue;
        // A clock that was set back must not put a change before an earlier one.
        if (dayOf(change.at) > day) day = dayOf(change.at);
        events.push({ kind: "changed", key: change.id, day, change: { ...change, steps } });
    }
    return events.sort((left, right) => compareText(left.day, right.day));
}
