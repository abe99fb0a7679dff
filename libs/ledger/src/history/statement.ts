import { shareFinder } from "../bills/standing";
import type { DayRange } from "../calendar/days";
import type { Bill, Books, Day, Share } from "../records";
import { isReceived, type PaymentEntry } from "./entries";
import { mergeByDay } from "./ordering";
import { gatherPayments, joinPayments, noPayments } from "./paymentEntries";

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

/** Newest first, as the bills are. */
function entriesOf({ bills, credits }: Books, memberId: string): StatementLine["entry"][] {
    const charges: Charge[] = [];
    const payments = noPayments();
    const shares = bills.map(shareFinder(memberId));
    for (let at = 0; at < bills.length; at++) {
        const bill = bills[at]!;
        const share = shares[at];
        if (!share) continue;
        const { id: key, shareMinor: amountMinor } = share;
        charges.push({ kind: "charge", key, day: bill.periodEnd, amountMinor, bill, share });
        gatherPayments(payments, bill, share);
    }
    const theirCredits = credits.filter((credit) => credit.memberId === memberId);
    return mergeByDay(joinPayments([payments], theirCredits), charges);
}

function addToSums(statement: Statement, entry: StatementLine["entry"]): void {
    if (entry.kind === "charge") statement.chargedMinor += entry.amountMinor;
    else if (entry.source === "own") statement.ownMinor += entry.amountMinor;
    else if (entry.source === "setOff") statement.setOffMinor += entry.amountMinor;
    else if (entry.source === "paidBack") statement.paidBackMinor += entry.amountMinor;
    else statement.paidMinor += entry.amountMinor;
}

/**
 * A share is charged at its period's end, ahead of that day's payments. Using credit makes no line, as its money was
 * counted when it arrived. The bills are newest first.
 */
export function statementOf(books: Books, memberId: string, { from, to }: DayRange = {}): Statement {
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
    for (const entry of entriesOf(books, memberId).reverse()) {
        const { key, day, amountMinor } = entry;
        if (to && day > to) break;
        if (entry.kind === "payment" && entry.source === "credit") continue;
        const changeMinor = entry.kind === "charge" || entry.source === "paidBack" ? amountMinor : -amountMinor;
        statement.closingMinor += changeMinor;
        if (from && day < from) {
            statement.openingMinor = statement.closingMinor;
            continue;
        }
        addToSums(statement, entry);
        statement.lines.push({ key, day, entry, changeMinor, balanceMinor: statement.closingMinor });
    }
    return statement;
}
