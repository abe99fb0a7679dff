import { flattenBills } from "../bills/flatBills";
import { LIMITS, READING_DECIMALS } from "../core/limits";
import { joinLists } from "../core/lists";
import { fitsInBytes } from "../core/text";
import type { Bill, Instant, Settings, Snapshot } from "../records";
import { type FlatRecord, TABLE_NAMES, TABLE_SCHEMAS, type TableName, type Tables } from "../records/tables";
import { checkConsistency } from "./consistency";
import { type BackupFault, faultIn, InvalidBackup } from "./faults";
import { toFileUnits } from "./fileUnits";
import { BACKUP_FORMAT, headerRow, settingsRow } from "./format";
import { checkEncoding } from "./parseFile";
import { checkRows, readRow } from "./readRows";

function addConsumption(bill: FlatRecord<"bills"> & { consumption?: number | null }): void {
    const { prevReading, currReading } = bill;
    const use = prevReading === null || currReading === null ? bill.statedUse : currReading - prevReading;
    bill.consumption = use && use / 10 ** READING_DECIMALS;
}

/** Some of a backup's rows, and each table's as JSON without the brackets around them. */
interface WrittenRows {
    tables: Partial<Tables>;
    texts: Record<TableName, string>;
}

const byTable = <Value>(valueOf: (table: TableName) => Value): Record<TableName, Value> =>
    Object.fromEntries(TABLE_NAMES.map((table) => [table, valueOf(table)])) as Record<TableName, Value>;

function writeRows(tables: Partial<Tables>): WrittenRows {
    const texts = byTable((table) => {
        const rows = tables[table];
        return rows?.length ? JSON.stringify(rows.map(toFileUnits(TABLE_SCHEMAS[table]))).slice(1, -1) : "";
    });
    return { tables, texts };
}

export interface WrittenBills extends WrittenRows {
    bills: readonly Bill[];
}

/** Nearly all of a backup is its bills, so they can be written a page at a time while the next is being read. */
export function writeBackupPage(bills: readonly Bill[]): WrittenBills {
    const tables = flattenBills(bills);
    tables.bills.forEach(addConsumption);
    return { bills, ...writeRows(tables) };
}

function textOf(parts: readonly WrittenRows[], settings: Settings, createdAt: Instant): string {
    const pieces = [`{"format":${BACKUP_FORMAT},"createdAt":${JSON.stringify(createdAt)}`];
    for (const table of TABLE_NAMES) {
        const texts = parts.map((part) => part.texts[table]).filter(Boolean);
        pieces.push(`,"${table}":[`, ...texts.flatMap((text, at) => (at > 0 ? [",", text] : text)), "]");
    }
    pieces.push(`,"settings":${JSON.stringify(settingsRow.parse({ ...settings, lastBackupAt: createdAt }))}}`);
    return pieces.join("");
}

export const writeBackup = ({ bills, settings, ...lists }: Snapshot, createdAt: Instant): string =>
    textOf([writeRows(lists), writeBackupPage(bills)], settings, createdAt);

export interface CheckedBackup {
    text: string;
    /** Why Restore would refuse this file. With a fault, it must not count as a backup. */
    fault: BackupFault | null;
}

/**
 * Puts the rows that it writes through Restore's own schemas and rules, which spares reading the text back.
 * The pages hold the snapshot's bills.
 */
export function writeCheckedBackup(
    snapshot: Snapshot,
    createdAt: Instant,
    pages: readonly WrittenBills[]
): CheckedBackup {
    const { bills: _bills, settings, ...lists } = snapshot;
    const parts = [writeRows(lists), ...pages];
    const tables = byTable((table) => joinLists<unknown>(parts.map((part) => part.tables[table] ?? []))) as Tables;
    const text = textOf(parts, settings, createdAt);
    try {
        if (!fitsInBytes(text, LIMITS.backupBytes)) throw new InvalidBackup({ code: "tooLarge" });
        checkEncoding(text);
        for (const table of TABLE_NAMES) checkRows(table, tables[table]);
        readRow(headerRow, { createdAt }, "header", 1);
        checkConsistency(tables, snapshot);
        return { text, fault: null };
    } catch (error) {
        return { text, fault: faultIn(error) };
    }
}
