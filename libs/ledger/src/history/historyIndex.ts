import { newestFirst } from "../bills/series";
import { dueOnBill } from "../bills/standing";
import { foldText } from "../core/foldText";
import { groupBy } from "../core/lists";
import type { PaymentPart } from "../payments/parts";
import type { Bill, Credit, Day, Share } from "../records";
import { type BillEntry, type PaymentEntry, transferIdOf } from "./entries";
import { groupByMonth } from "./months";

/** The rows of a history, newest first, made once for any number of searches. */
export interface HistoryIndex {
    bills: BillEntry[];
    payments: PaymentEntry[];
}

interface GatheredPayments {
    singlesByDay: Map<Day, PaymentEntry[]>;
    /** These may go on in other bills. */
    transfers: Map<string, PaymentEntry>;
}

/** The entries of some bills, such as a month's. After a write, only the pieces that it touched are made again. */
export interface IndexPiece extends GatheredPayments {
    bills: BillEntry[];
}

const wordsOf = (note: string | null): string => (note ? foldText(note) : "");

const transferKeyOf = (entry: PaymentEntry): string =>
    `${transferIdOf(entry)}${entry.day}${entry.memberId}${entry.source}`;

function entryOfPart(part: PaymentPart): PaymentEntry {
    const { id: key, paidOn: day, amountMinor, note, source } = part.payment;
    return {
        kind: "payment",
        key,
        day,
        amountMinor,
        words: wordsOf(note),
        memberId: part.share.memberId,
        source,
        parts: [part],
        credit: undefined,
    };
}

function entryOfCredit(credit: Credit): PaymentEntry {
    const { id: key, paidOn: day, amountMinor, note, memberId } = credit;
    const source = credit.kind === "kept" ? null : "paidBack";
    return { kind: "payment", key, day, amountMinor, words: wordsOf(note), memberId, source, parts: [], credit };
}

function addToTransfer(transfers: Map<string, PaymentEntry>, entry: PaymentEntry, key = transferKeyOf(entry)): void {
    const transfer = transfers.get(key);
    if (!transfer) return void transfers.set(key, { ...entry, parts: [...entry.parts] });
    transfer.parts.push(...entry.parts);
    transfer.amountMinor += entry.amountMinor;
    if (!transfer.words.includes(entry.words)) transfer.words += `\n${entry.words}`;
}

function gather({ singlesByDay, transfers }: GatheredPayments, bill: Bill, share: Share): void {
    for (const payment of share.payments) {
        const part = { bill, share, payment };
        if (payment.transferId) {
            addToTransfer(transfers, entryOfPart(part));
            continue;
        }
        const sameDay = singlesByDay.get(payment.paidOn);
        if (sameDay) sameDay.push(entryOfPart(part));
        else singlesByDay.set(payment.paidOn, [entryOfPart(part)]);
    }
}

function joinPayments(pieces: readonly GatheredPayments[], credits: readonly Credit[]): PaymentEntry[] {
    const whole = new Map<string, PaymentEntry>();
    for (const credit of [...credits].reverse()) addToTransfer(whole, entryOfCredit(credit));
    for (const piece of pieces) for (const [key, entry] of piece.transfers) addToTransfer(whole, entry, key);
    const transfers = groupBy(whole.values(), (entry) => entry.day);
    // There are far fewer days than payments, so sorting the days is the cheaper way.
    const days = groupBy(
        [transfers, ...pieces.map(({ singlesByDay }) => singlesByDay)].flatMap((byDay) => [...byDay]),
        ([day]) => day
    );
    const entries: PaymentEntry[] = [];
    for (const day of [...days.keys()].sort().reverse()) {
        for (const [, sameDay] of days.get(day)!) for (const entry of sameDay) entries.push(entry);
    }
    return entries;
}

/** Newest first, as the shares are. */
export function paymentEntriesOf(
    shares: readonly Omit<PaymentPart, "payment">[],
    credits: readonly Credit[]
): PaymentEntry[] {
    const gathered: GatheredPayments = { singlesByDay: new Map(), transfers: new Map() };
    for (const { bill, share } of shares) gather(gathered, bill, share);
    return joinPayments([gathered], credits);
}

export const billEntries = (bills: readonly Bill[]): BillEntry[] =>
    bills.map((bill) => ({
        kind: "bill",
        key: bill.id,
        day: bill.periodEnd,
        amountMinor: bill.amountMinor,
        words: wordsOf(bill.note),
        bill,
        dueMinor: dueOnBill(bill),
    }));

export function indexPiece(bills: readonly Bill[]): IndexPiece {
    const piece: IndexPiece = { bills: billEntries(bills), singlesByDay: new Map(), transfers: new Map() };
    for (const bill of bills) for (const share of bill.shares) gather(piece, bill, share);
    return piece;
}

export function joinIndex(pieces: readonly IndexPiece[], credits: readonly Credit[]): HistoryIndex {
    return {
        bills: ([] as BillEntry[])
            .concat(...pieces.map(({ bills }) => bills))
            .sort((left, right) => newestFirst(left.bill, right.bill)),
        payments: joinPayments(pieces, credits),
    };
}

export const indexHistory = (bills: readonly Bill[], credits: readonly Credit[] = []): HistoryIndex =>
    joinIndex(
        groupByMonth(bills).map((month) => indexPiece(month.bills)),
        credits
    );
