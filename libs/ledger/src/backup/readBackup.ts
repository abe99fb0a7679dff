import type * as z from "zod";
import { readingPair } from "../bills/readings";
import { startMonthOn } from "../calendar/periods";
import { refusalOf } from "../records/fields";
import type { Household, Instant, ReadingPair, Snapshot } from "../records";
import { type FlatBill, fromTables } from "../records/tables";
import { backedUpAt } from "../preferences/settings";
import { checkBills, checkReferences } from "./consistency";
import { type BackupFault, type BackupTable, InvalidBackup, type RowPlace } from "./faults";
import * as rows from "./format";
import { parseFile } from "./parseFile";

export interface Backup {
    createdAt: Instant;
    snapshot: Snapshot;
}

export type BackupReading = { ok: true; backup: Backup } | { ok: false; fault: BackupFault };

function readRow<Row>(schema: z.ZodType<Row>, input: unknown, table: RowPlace["table"], row: number): Row {
    const parsed = schema.safeParse(input);
    if (parsed.success) return parsed.data;
    const [issue] = parsed.error.issues;
    const field = issue?.path.map(String).join(".") ?? "";
    throw new InvalidBackup({ code: "badRow", table, row, field, refusal: refusalOf(issue) });
}

/** Row by row, so that a huge damaged table stops at its first fault. */
function readTable<Row>(schema: z.ZodType<Row>, table: BackupTable, input: unknown): Row[] {
    if (!Array.isArray(input)) throw new InvalidBackup({ code: "missingTable", table });
    return input.map((row, index) => readRow(schema, row, table, index + 1));
}

function toHousehold(row: z.output<typeof rows.householdRow>): Household {
    const cycleStartMonth = row.cycleStartMonth ?? startMonthOn(row.cycleStartDay, row.createdAt.slice(0, 10));
    return { ...row, cycleStartMonth };
}

function toBillRow(row: z.output<typeof rows.billRow>, index: number): FlatBill {
    const { prevReading, currReading, estimated, oldMeterPrevReading, oldMeterCurrReading, ...bill } = row;
    const pairOf = (previous: number | null, current: number | null, needed: boolean): ReadingPair | null => {
        const pair = readingPair(previous, current);
        if (pair || (previous === current && !needed)) return pair;
        const refusal = { code: "bothReadings" } as const;
        throw new InvalidBackup({ code: "badRow", table: "bills", row: index + 1, field: "", refusal });
    };
    const oldMeter = pairOf(oldMeterPrevReading, oldMeterCurrReading, false);
    const pair = pairOf(prevReading, currReading, oldMeter !== null);
    return { ...bill, readings: pair && { ...pair, estimated: estimated ?? false, oldMeter } };
}

function toBackup(file: Record<string, unknown>): Backup {
    const tables = {
        households: readTable(rows.householdRow, "households", file["households"]).map(toHousehold),
        members: readTable(rows.memberRow, "members", file["members"]),
        categories: readTable(rows.categoryRow, "categories", file["categories"]),
        bills: readTable(rows.billRow, "bills", file["bills"]).map(toBillRow),
        shares: readTable(rows.shareRow, "shares", file["shares"]),
        payments: readTable(rows.paymentRow, "payments", file["payments"]),
        changes: readTable(rows.changeRow, "changes", file["changes"] ?? []),
    };
    if (!file["settings"]) throw new InvalidBackup({ code: "missingTable", table: "settings" });
    const { createdAt } = readRow(rows.headerRow, file, "header", 1);
    // Whatever the file says, it is itself the latest backup of this data.
    const settings = { ...readRow(rows.settingsRow, file["settings"], "settings", 1), ...backedUpAt(createdAt) };

    checkReferences(tables);
    const bills = fromTables(tables.bills, tables.shares, tables.payments);
    checkBills(bills, tables);
    const { households, members, categories, changes } = tables;
    return { createdAt, snapshot: { households, members, categories, bills, changes, settings } };
}

/** Stored statuses and consumptions are ignored, since both follow from other fields. Shares are never re-split. */
export function readBackup(text: string): BackupReading {
    try {
        return { ok: true, backup: toBackup(parseFile(text)) };
    } catch (error) {
        if (error instanceof InvalidBackup) return { ok: false, fault: error.fault };
        throw error;
    }
}
