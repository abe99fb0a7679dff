import { groupBy, joinLists, listAt } from "../core/lists";
import type { PaymentPart } from "../payments/parts";
import type { Bill, Credit, Day, Payment, Share } from "../records";
import { type PaymentEntry, wordsOf } from "./entries";

/** Most of a history's rows are these. Each is its own part, so it takes one object instead of three. */
class SinglePayment implements PaymentEntry, PaymentPart {
    readonly kind = "payment";
    readonly credit = undefined;
    readonly key: string;
    readonly day: Day;
    readonly amountMinor: number;
    readonly words: string;
    readonly memberId: string;
    readonly source: Payment["source"];
    readonly bill: Bill;
    readonly share: Share;
    readonly payment: Payment;

    constructor(bill: Bill, share: Share, payment: Payment) {
        this.key = payment.id;
        this.day = payment.paidOn;
        this.amountMinor = payment.amountMinor;
        this.words = wordsOf(payment.note);
        this.memberId = share.memberId;
        this.source = payment.source;
        this.bill = bill;
        this.share = share;
        this.payment = payment;
    }

    get parts(): PaymentPart[] {
        return [this];
    }
}

function emptyTransfer(
    { id: key, paidOn: day, note }: Payment | Credit,
    memberId: string,
    source: PaymentEntry["source"],
    credit?: Credit
): PaymentEntry {
    const amountMinor = credit?.amountMinor ?? 0;
    const words = wordsOf(note);
    return { kind: "payment", key, day, amountMinor, words, memberId, source, bill: null, parts: [], credit };
}

const withWords = (words: string, more: string): string => (words.includes(more) ? words : `${words}\n${more}`);

/** A transfer has an entry for each day, member and source. Nearly all have just one. */
function placeAmong(entries: PaymentEntry[], day: Day, memberId: string, source: PaymentEntry["source"]): number {
    let at = 0;
    for (; at < entries.length; at++) {
        const entry = entries[at]!;
        if (entry.day === day && entry.memberId === memberId && entry.source === source) break;
    }
    return at;
}

export interface GatheredPayments {
    singlesByDay: Map<Day, PaymentEntry[]>;
    /** By the transfer's id. These may go on in other bills. */
    transfers: Map<string, PaymentEntry[]>;
}

export const noPayments = (): GatheredPayments => ({ singlesByDay: new Map(), transfers: new Map() });

function addPart(entries: PaymentEntry[], part: PaymentPart): void {
    const { share, payment } = part;
    const at = placeAmong(entries, payment.paidOn, share.memberId, payment.source);
    const entry = (entries[at] ??= emptyTransfer(payment, share.memberId, payment.source));
    entry.parts.push(part);
    entry.amountMinor += payment.amountMinor;
    if (payment.note !== entry.parts[0]!.payment.note) entry.words = withWords(entry.words, wordsOf(payment.note));
}

export function gatherPayments({ singlesByDay, transfers }: GatheredPayments, bill: Bill, share: Share): void {
    const { payments } = share;
    for (let at = 0; at < payments.length; at++) {
        const payment = payments[at]!;
        if (payment.transferId) addPart(listAt(transfers, payment.transferId), { bill, share, payment });
        else listAt(singlesByDay, payment.paidOn).push(new SinglePayment(bill, share, payment));
    }
}

/** Makes a new entry, as the two may be joined again after a write. */
const joinTransfer = (first: PaymentEntry, rest: PaymentEntry): PaymentEntry => ({
    ...first,
    amountMinor: first.amountMinor + rest.amountMinor,
    words: withWords(first.words, rest.words),
    parts: first.parts.concat(rest.parts),
});

function transfersByDay(pieces: readonly GatheredPayments[], credits: readonly Credit[]): Map<Day, PaymentEntry[]> {
    const whole = new Map<string, PaymentEntry[]>();
    for (const credit of [...credits].reverse()) {
        const source = credit.kind === "kept" ? null : "paidBack";
        whole.set(credit.id, [emptyTransfer(credit, credit.memberId, source, credit)]);
    }
    function join(entries: PaymentEntry[], transferId: string): void {
        const joined = listAt(whole, transferId);
        for (const entry of entries) {
            const at = placeAmong(joined, entry.day, entry.memberId, entry.source);
            joined[at] = at < joined.length ? joinTransfer(joined[at]!, entry) : entry;
        }
    }
    for (const { transfers } of pieces) transfers.forEach(join);
    return groupBy(joinLists(whole.values()), (entry) => entry.day);
}

/** Newest first, as the pieces and their shares were. On one day, transfers come before single payments. */
export function joinPayments(pieces: readonly GatheredPayments[], credits: readonly Credit[]): PaymentEntry[] {
    const byDay = transfersByDay(pieces, credits);
    const addDay = (singles: PaymentEntry[], day: Day): unknown =>
        byDay.set(day, byDay.get(day)?.concat(singles) ?? singles);
    for (const { singlesByDay } of pieces) singlesByDay.forEach(addDay);
    // There are fewer days than payments, and texts are sorted without a callback.
    const days = [...byDay.keys()].sort().reverse();
    return joinLists(days.map((day) => byDay.get(day)!));
}
