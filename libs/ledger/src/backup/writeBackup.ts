import { flattenBills } from "../bills/flatBills";
import { LIMITS, READING_DECIMALS } from "../core/limits";
import { fitsInBytes } from "../core/text";
import type { Instant, Snapshot } from "../records";
import { type FlatRecord, TABLE_NAMES, TABLE_SCHEMAS, type Tables } from "../records/tables";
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

function tablesOf(snapshot: Snapshot): Tables {
    const flat = flattenBills(snapshot.bills);
    flat.bills.forEach(addConsumption);
    return { ...snapshot, ...flat };
}

const textOf = (tables: Tables, { settings }: Snapshot, createdAt: Instant): string =>
    JSON.stringify({
        format: BACKUP_FORMAT,
        createdAt,
        ...Object.fromEntries(TABLE_NAMES.map((name) => [name, tables[name].map(toFileUnits(TABLE_SCHEMAS[name]))])),
        settings: settingsRow.parse({ ...settings, lastBackupAt: createdAt }),
    });

export const writeBackup = (snapshot: Snapshot, createdAt: Instant): string =>
    textOf(tablesOf(snapshot), snapshot, createdAt);

export interface CheckedBackup {
    text: string;
    /** Why Restore would refuse this file. With a fault, it must not count as a backup. */
    fault: BackupFault | null;
}

/** Puts the rows that it writes through Restore's own schemas and rules, which spares reading the text back. */
export function writeCheckedBackup(snapshot: Snapshot, createdAt: Instant): CheckedBackup {
    const tables = tablesOf(snapshot);
    const text = textOf(tables, snapshot, createdAt);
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
