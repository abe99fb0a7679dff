import { shareOf } from "../bills/standing";
import type { DayRange } from "../calendar/days";
import type { Bill, Books, Day, Share } from "../records";
import { isReceived, type PaymentEntry } from "./entries";
import { paymentEntriesOf } from "./historyIndex";

export interface Charge {
    kind: "charge";
    key: string;
    day: Day;
    amountMinor: number;
    bill: Bill;
    share: Share;
}

export interface StatementLine {
    key: string;
    day: Day;
    entry: Charge | PaymentEntry;
    /** What the line adds to the balance. */
    changeMinor: number;
    /** After this line. Below zero, the member has paid ahead. */
    balanceMinor: number;
}

export interface Statement {
    /** Oldest first. */
    lines: StatementLine[];
    openingMinor: number;
    chargedMinor: number;
    /** Money received from the member. */
    paidMinor: number;
    ownMinor: number;
    setOffMinor: number;
    paidBackMinor: number;
    closingMinor: number;
}

/** All of it came before the shares that it pays were charged. */
export const isPaidAhead = (entry: PaymentEntry): boolean =>
    isReceived(entry) && entry.parts.every(({ bill }) => entry.day < bill.periodEnd);

const SUMS = {
    own: "ownMinor",
    setOff: "setOffMinor",
    paidBack: "paidBackMinor",
    imported: "paidMinor",
    money: "paidMinor",
} as const;

/** Both lists are newest first. */
function takeOldest(charges: Charge[], payments: PaymentEntry[]): StatementLine["entry"] | undefined {
    const [charge, payment] = [charges[charges.length - 1], payments[payments.length - 1]];
    return charge && (!payment || charge.day <= payment.day) ? charges.pop() : payments.pop();
}

/**
 * A share is charged at its period's end, ahead of that day's payments. Using credit makes no line, as its money was
 * counted when it arrived. The bills are newest first.
 */
export function statementOf(books: Books, memberId: string, { from, to }: DayRange = {}): Statement {
    const charges: Charge[] = [];
    for (const bill of books.bills) {
        const share = shareOf(bill, memberId);
        if (share)
            charges.push({
                kind: "charge",
                key: share.id,
                day: bill.periodEnd,
                amountMinor: share.shareMinor,
                bill,
                share,
            });
    }

    const payments = paymentEntriesOf(
        charges,
        books.credits.filter((credit) => credit.memberId === memberId)
    );

    const statement: Statement = {
        lines: [],
        openingMinor: 0,
        chargedMinor: 0,
        paidMinor: 0,
        ownMinor: 0,
        setOffMinor: 0,
        paidBackMinor: 0,
        closingMinor: 0,
    };
    for (let entry = takeOldest(charges, payments); entry; entry = takeOldest(charges, payments)) {
        const { key, day, amountMinor } = entry;
        if (to && day > to) break;
        const source = entry.kind === "payment" && (entry.source ?? "money");
        if (source === "credit") continue;
        const changeMinor = source && source !== "paidBack" ? -amountMinor : amountMinor;
        statement.closingMinor += changeMinor;
        if (from && day < from) {
            statement.openingMinor = statement.closingMinor;
            continue;
        }
        statement[source ? SUMS[source] : "chargedMinor"] += amountMinor;
        statement.lines.push({ key, day, entry, changeMinor, balanceMinor: statement.closingMinor });
    }
    return statement;
}
