import { shareOf } from "../bills/standing";
import type { DayRange } from "../calendar/days";
import type { Bill, Day, Payment } from "../records";
import { compareText } from "../core/text";

export interface StatementLine {
    key: string;
    day: Day;
    memberId: string;
    bill: Bill;
    /** Null on the line that charges the share. */
    payment: Payment | null;
    amountMinor: number;
    /** After this line. Below zero, the member has paid ahead. */
    balanceMinor: number;
}

export interface Statement {
    /** Oldest first. */
    lines: StatementLine[];
    openingMinor: number;
    chargedMinor: number;
    paidMinor: number;
    closingMinor: number;
}

export const isPaidAhead = ({ payment, bill }: StatementLine): boolean =>
    payment !== null && payment.paidOn < bill.periodEnd;

/** A share is charged at its period's end, ahead of that day's payments. `bills` is newest first. */
export function statementOf(bills: readonly Bill[], memberId: string, { from, to }: DayRange = {}): Statement {
    const charges: StatementLine[] = [];
    const payments: StatementLine[] = [];
    for (const bill of [...bills].reverse()) {
        const share = shareOf(bill, memberId);
        if (!share) continue;
        const { id: key, shareMinor } = share;
        charges.push({
            key,
            day: bill.periodEnd,
            memberId,
            bill,
            payment: null,
            amountMinor: shareMinor,
            balanceMinor: 0,
        });
        for (const payment of share.payments) {
            const { id, paidOn, amountMinor } = payment;
            payments.push({ key: id, day: paidOn, memberId, bill, payment, amountMinor, balanceMinor: 0 });
        }
    }

    const statement: Statement = { lines: [], openingMinor: 0, chargedMinor: 0, paidMinor: 0, closingMinor: 0 };
    for (const line of charges.concat(payments).sort((left, right) => compareText(left.day, right.day))) {
        if (to && line.day > to) break;
        statement.closingMinor += line.payment ? -line.amountMinor : line.amountMinor;
        line.balanceMinor = statement.closingMinor;
        if (from && line.day < from) {
            statement.openingMinor = statement.closingMinor;
            continue;
        }
        if (line.payment) statement.paidMinor += line.amountMinor;
        else statement.chargedMinor += line.amountMinor;
        statement.lines.push(line);
    }
    return statement;
}
