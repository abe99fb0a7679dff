// Money is in whole minor units, percentages in hundredths and readings in thousandths.

/** `YYYY-MM-DD`, with no time zone. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** An ISO 8601 time in UTC. */
export type Instant = string;

export interface Period {
    periodStart: Day;
    periodEnd: Day;
}

export interface Household {
    id: string;
    name: string;
    address: string | null;
    cycleStartDay: number;
    cycleLength: "monthly" | "bimonthly";
    /** Bi-monthly cycles start in this month (January or February) and every second one after it. */
    cycleStartMonth: 1 | 2;
    createdAt: Instant;
    updatedAt: Instant;
}

export interface Member {
    id: string;
    householdId: string;
    name: string;
    note: string | null;
    defaultWeight: number;
    archived: boolean;
    createdAt: Instant;
}

export interface Category {
    id: string;
    name: string;
    unit: string;
    icon: string;
    color: string;
    builtIn: boolean;
    archived: boolean;
}

/** What bills refer to. Each list is in the order its records were added. */
export interface Directory {
    households: Household[];
    members: Member[];
    categories: Category[];
}

export interface ReadingPair {
    previous: number;
    current: number;
}

export interface Readings extends ReadingPair {
    estimated: boolean;
    /** The last stretch of a meter that was replaced or rolled over during the period. */
    oldMeter: ReadingPair | null;
}

export type SplitMethod = "equal" | "percent" | "fixed";
export type PaymentStatus = "unpaid" | "partial" | "paid";

export interface PaymentInput {
    amountMinor: number;
    paidOn: Day;
    note: string | null;
}

export interface Payment extends PaymentInput {
    id: string;
    /** Shared by the payments that one transfer made. */
    transferId: string | null;
}

export interface Allotment {
    memberId: string;
    shareMinor: number;
    percent: number | null;
    fixedMinor: number | null;
}

export interface Share extends Allotment {
    id: string;
    payments: Payment[];
}

export interface BillFields extends Period {
    categoryId: string;
    dueDate: Day | null;
    amountMinor: number;
    readings: Readings | null;
    splitMethod: SplitMethod;
    note: string | null;
}

/** A bill is always held whole: with its readings, its shares and their payments. */
export interface Bill extends BillFields {
    id: string;
    householdId: string;
    createdAt: Instant;
    updatedAt: Instant;
    shares: Share[];
}

/** Everything about a bill that an edit can change. */
export interface EditableBill extends BillFields {
    split: Allotment[];
}

export type ChangeDetail =
    | { kind: "billEdited"; before: Partial<EditableBill>; after: Partial<EditableBill> }
    | { kind: "billDeleted"; bill: Bill }
    | {
          kind: "paymentEdited";
          memberId: string;
          paymentId: string;
          before: Partial<PaymentInput>;
          after: Partial<PaymentInput>;
      }
    | { kind: "paymentDeleted"; memberId: string; payment: Payment };

export interface Change {
    id: string;
    householdId: string;
    billId: string;
    at: Instant;
    undoneAt: Instant | null;
    /** The bill and the names it used, as they were then: any of them may be renamed or deleted later. */
    context: { categoryId: string; periodEnd: Day; unit: string; names: Record<string, string> };
    detail: ChangeDetail;
}

export interface Settings {
    theme: "system" | "light" | "dark";
    language: "system" | "en" | "vi";
    currencyCode: string;
    currencyDecimals: number;
    faceLock: boolean;
    remindersOn: boolean;
    remindDaysBefore: number;
    lastBackupAt: Instant | null;
    /** When the first change that no backup holds was made. */
    unbackedSince: Instant | null;
    backupNudgeDismissedAt: Instant | null;
}

/** All that the app stores. Changes are oldest first. */
export interface Snapshot extends Directory {
    bills: Bill[];
    changes: Change[];
    settings: Settings;
}
