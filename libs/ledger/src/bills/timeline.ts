import { billIdOf } from "../changes/log";
import type { Bill, Change, Day, Instant, Payment } from "../records";
import { compareText } from "../core/text";

export type TimelineEvent = { key: string; day: Day; at: Instant } & (
    | { kind: "added" }
    | { kind: "paid"; memberId: string; payment: Payment }
    | { kind: "changed"; change: Change }
);

const later = (left: Instant, right: Instant): Instant => (left > right ? left : right);

/**
 * Oldest first. A payment stands on the day it was paid, which may be before the bill was typed in.
 * Within a day, events stand as they were entered. A payment with no time of entry comes before the day's edits.
 */
export function timelineOf(bill: Bill, changes: readonly Change[], dayOf: (at: Instant) => Day): TimelineEvent[] {
    const { createdAt } = bill;
    const events: TimelineEvent[] = [{ kind: "added", key: bill.id, day: dayOf(createdAt), at: createdAt }];
    for (const { memberId, payments } of bill.shares) {
        for (const payment of payments.filter(({ source }) => source !== "own")) {
            const at = later(payment.recordedAt ?? createdAt, createdAt);
            events.push({ kind: "paid", key: payment.id, day: payment.paidOn, at, memberId, payment });
        }
    }
    let changedAt = createdAt;
    for (const change of changes) {
        // An action may have touched other bills too, which are not this timeline's concern.
        const steps = change.steps.filter((step) => billIdOf(step) === bill.id);
        if (steps.length === 0) continue;
        // A clock that was set back must not put a change before an earlier one.
        changedAt = later(changedAt, change.at);
        events.push({
            kind: "changed",
            key: change.id,
            day: dayOf(changedAt),
            at: changedAt,
            change: { ...change, steps },
        });
    }
    return events.sort((left, right) => compareText(left.day, right.day) || compareText(left.at, right.at));
}
