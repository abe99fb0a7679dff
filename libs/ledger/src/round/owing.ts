import { dueOnShare } from "../bills/standing";
import { inRange, shiftDay } from "../calendar/days";
import { compareText } from "../core/text";
import type { Bill, Day } from "../records";

const WEEK_DAYS = 7;

export interface Debtor {
    memberId: string;
    dueMinor: number;
    /** The earliest due date that they have missed. */
    missedDay: Day | null;
}

/** Those who are late come first, the longest late ahead; then the largest debts. */
export function debtorsOf(unpaid: readonly Bill[], today: Day): Debtor[] {
    const debtors = new Map<string, Debtor>();
    for (const { dueDate, shares } of unpaid) {
        for (const share of shares) {
            const dueMinor = dueOnShare(share);
            if (dueMinor === 0) continue;
            const debtor = debtors.get(share.memberId) ?? { memberId: share.memberId, dueMinor: 0, missedDay: null };
            debtors.set(share.memberId, debtor);
            debtor.dueMinor += dueMinor;
            if (dueDate && dueDate < (debtor.missedDay ?? today)) debtor.missedDay = dueDate;
        }
    }
    return [...debtors.values()].sort(
        (left, right) =>
            compareText(left.missedDay ?? today, right.missedDay ?? today) || right.dueMinor - left.dueMinor
    );
}

/** From today, soonest first. */
export function dueWithinAWeek(unpaid: readonly Bill[], today: Day): Bill[] {
    const week = { from: today, to: shiftDay(today, { days: WEEK_DAYS }) };
    return unpaid
        .filter(({ dueDate }) => dueDate && inRange(dueDate, week))
        .sort((left, right) => compareText(left.dueDate!, right.dueDate!));
}
