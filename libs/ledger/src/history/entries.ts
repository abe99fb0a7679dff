import { isMoney } from "../bills/standing";
import { foldText } from "../core/foldText";
import type { PaymentPart } from "../payments/parts";
import type { Bill, Credit, Day, Payment } from "../records";

interface EntryBase {
    key: string;
    day: Day;
    amountMinor: number;
    /** Its notes, folded for searching. */
    words: string;
}

export const wordsOf = (note: string | null): string => (note ? foldText(note) : "");

/** What a bill is sought by. Its entry holds these too, so that a search need not reach into each bill. */
export type Subject = Pick<Bill, "householdId" | "categoryId">;

export interface BillEntry extends EntryBase, Subject {
    kind: "bill";
    bill: Bill;
    dueMinor: number;
}

/** The figures are the whole bill's, or one share's. */
export function billEntry(bill: Bill, words: string, amountMinor: number, dueMinor: number): BillEntry {
    const { id: key, periodEnd: day, householdId, categoryId } = bill;
    return { kind: "bill", key, day, amountMinor, words, householdId, categoryId, bill, dueMinor };
}

/** One payment, or those of one transfer that share a day and a source, with what was kept of it as credit. */
export interface PaymentEntry extends EntryBase {
    kind: "payment";
    memberId: string;
    source: Payment["source"] | "paidBack";
    /** The bill of a single payment. Null for a transfer. */
    bill: Bill | null;
    /** A getter on a single payment, so a spread copy would lack it. */
    readonly parts: PaymentPart[];
    credit: Credit | undefined;
}

export const isReceived = ({ source }: PaymentEntry): boolean => source !== "paidBack" && isMoney({ source });
export const transferIdOf = ({ credit, parts }: PaymentEntry): string | null =>
    credit?.id ?? parts[0]!.payment.transferId;
export const householdIdOf = ({ credit, parts }: PaymentEntry): string => (credit ?? parts[0]!.bill).householdId;
export const creditorIdOf = ({ credit, parts }: PaymentEntry): string | null =>
    credit ? credit.holderId : parts[0]!.bill.payerId;
export const noteOf = ({ credit, parts }: PaymentEntry): string | null => (credit ?? parts[0]!.payment).note;

export type HistoryEntry = BillEntry | PaymentEntry;
