import { flattenBills } from "../bills/flatBills";
import { READING_DECIMALS } from "../core/limits";
import type { Instant, Snapshot } from "../records";
import { type FlatRecord, TABLE_NAMES, TABLE_SCHEMAS, type Tables } from "../records/tables";
import { toFileUnits } from "./fileUnits";
import { BACKUP_FORMAT, settingsRow } from "./format";

function withConsumption(bill: FlatRecord<"bills">): FlatRecord<"bills"> & { consumption: number | null } {
    const { prevReading, currReading } = bill;
    const use = prevReading === null || currReading === null ? bill.statedUse : currReading - prevReading;
    return { ...bill, consumption: use && use / 10 ** READING_DECIMALS };
}

export function writeBackup(snapshot: Snapshot, createdAt: Instant): string {
    const flat = flattenBills(snapshot.bills);
    const tables: Tables = { ...snapshot, ...flat, bills: flat.bills.map(withConsumption) };
    return JSON.stringify({
        format: BACKUP_FORMAT,
        createdAt,
        ...Object.fromEntries(TABLE_NAMES.map((name) => [name, tables[name].map(toFileUnits(TABLE_SCHEMAS[name]))])),
        settings: settingsRow.parse({ ...snapshot.settings, lastBackupAt: createdAt }),
    });
}
