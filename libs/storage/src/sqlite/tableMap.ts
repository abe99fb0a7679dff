import type { Day, Due, FlatRecord, Settings, ShareWithStatus, TableName } from "@splitter/ledger";

/** `status`, `lastDay` and the dues follow from a bill, and are written with it so that they can be searched and summed. */
type Rows = { [Name in Exclude<TableName, "bills" | "shares">]: FlatRecord<Name> } & {
    bills: FlatRecord<"bills"> & { lastDay: Day };
    shares: ShareWithStatus;
    dues: Omit<Due, "householdId"> & { shareId: string };
    settings: Settings & { id: 1 };
};
export type Table = keyof Rows;
export type RowOf<Name extends Table> = Rows[Name];

/** "recurring" is text that many rows share, such as a member's id. A read keeps one copy of it. */
export type ColumnKind = "text" | "recurring" | "integer" | "flag" | "json";

type KindOf<Value> = Value extends string
    ? "text" | "recurring"
    : Value extends number
      ? "integer"
      : Value extends boolean
        ? "flag"
        : "json";

/** How each field of each record is stored, parents first. A field that is missing here is a type error. */
export const TABLE_MAP: {
    [Name in Table]: { [Field in keyof RowOf<Name>]-?: KindOf<NonNullable<RowOf<Name>[Field]>> };
} = {
    households: {
        id: "text",
        name: "text",
        address: "text",
        cycleStartDay: "integer",
        cycleLength: "text",
        cycleStartMonth: "integer",
        howToPay: "text",
        dismissals: "json",
        createdAt: "text",
        updatedAt: "text",
    },
    members: {
        id: "text",
        householdId: "text",
        name: "text",
        note: "text",
        defaultWeight: "integer",
        movedIn: "text",
        movedOut: "text",
        credit: "json",
        archived: "flag",
        createdAt: "text",
    },
    categories: {
        id: "text",
        name: "text",
        unit: "text",
        icon: "text",
        color: "text",
        builtIn: "flag",
        archived: "flag",
    },
    bills: {
        id: "text",
        householdId: "recurring",
        categoryId: "recurring",
        periodStart: "text",
        periodEnd: "recurring",
        lastDay: "text",
        dueDate: "text",
        amountMinor: "integer",
        prevReading: "integer",
        currReading: "integer",
        estimated: "flag",
        oldMeterPrevReading: "integer",
        oldMeterCurrReading: "integer",
        dueDateMovedAt: "text",
        statedUse: "integer",
        splitMethod: "text",
        working: "json",
        payerId: "recurring",
        attachments: "json",
        note: "text",
        createdAt: "text",
        updatedAt: "text",
    },
    shares: {
        id: "text",
        billId: "text",
        memberId: "recurring",
        shareMinor: "integer",
        percent: "integer",
        fixedMinor: "integer",
        status: "text",
    },
    payments: {
        id: "text",
        shareId: "text",
        amountMinor: "integer",
        paidOn: "recurring",
        note: "text",
        transferId: "text",
        source: "text",
        recordedAt: "text",
    },
    dues: { shareId: "text", memberId: "text", creditorId: "text", dueDate: "text", dueMinor: "integer" },
    credits: {
        id: "text",
        householdId: "recurring",
        memberId: "recurring",
        holderId: "recurring",
        kind: "text",
        amountMinor: "integer",
        paidOn: "text",
        note: "text",
    },
    meterReadings: {
        id: "text",
        householdId: "recurring",
        categoryId: "recurring",
        takenOn: "text",
        reading: "integer",
        note: "text",
        attachments: "json",
        createdAt: "text",
    },
    changes: {
        id: "text",
        householdId: "text",
        at: "text",
        undoneAt: "text",
        names: "json",
        units: "json",
        steps: "json",
    },
    settings: {
        id: "integer",
        theme: "text",
        language: "text",
        currencyCode: "text",
        currencyDecimals: "integer",
        faceLock: "flag",
        remindersOn: "flag",
        remindDaysBefore: "integer",
        remindersSetAt: "text",
        lastBackupAt: "text",
        unbackedSince: "text",
        backupNudgeDismissedAt: "text",
    },
};
