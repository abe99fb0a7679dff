import { wholeBills } from "../bills/flatBills";
import { upgradeFirstReleaseChanges } from "../changes/firstRelease";
import type { Instant, Snapshot, StoredFile } from "../records";
import { TABLE_NAMES, type Tables } from "../records/tables";
import { backedUpAt } from "../preferences/settings";
import { checkConsistency } from "./consistency";
import { type BackupFault, faultIn, InvalidBackup } from "./faults";
import { headerRow, REQUIRED_TABLES, settingsRow } from "./format";
import { parseFile } from "./parseFile";
import type { Progress } from "./progress";
import { readRow, readRows } from "./readRows";

export type KeepFile = (file: StoredFile) => Promise<void>;

export interface Backup {
    createdAt: Instant;
    snapshot: Snapshot;
    /** Hands over a zip's attachments, one at a time. */
    eachFile?(keep: KeepFile, onProgress?: Progress): Promise<void>;
}

export type BackupReading = { ok: true; backup: Backup } | { ok: false; fault: BackupFault };

/** With no readings to follow from, a bill's consumption is its stated use. */
function takeLoneConsumption(bill: Record<string, unknown> | null): void {
    if (typeof bill?.["consumption"] === "number" && typeof bill["currReading"] !== "number")
        bill["statedUse"] ??= bill["consumption"];
}

function readTables(file: Record<string, unknown>): Tables {
    const tables = {} as Tables;
    for (const table of TABLE_NAMES) {
        const given = file[table] ?? (REQUIRED_TABLES.includes(table) ? null : []);
        if (!Array.isArray(given)) throw new InvalidBackup({ code: "missingTable", table });
        const rows = table === "changes" ? upgradeFirstReleaseChanges(given, tables.categories) : given;
        if (table === "bills") rows.forEach(takeLoneConsumption);
        tables[table] = readRows(table, rows) as never;
    }
    return tables;
}

export function parseBackup(text: string): Backup {
    const file = parseFile(text);
    const tables = readTables(file);
    if (!file["settings"]) throw new InvalidBackup({ code: "missingTable", table: "settings" });
    const { createdAt } = readRow(headerRow, file, "header", 1);
    // Whatever the file says, it is itself the latest backup of this data.
    const settings = { ...readRow(settingsRow, file["settings"], "settings", 1), ...backedUpAt(createdAt) };

    const { shares: _shares, payments: _payments, ...lists } = tables;
    const snapshot = { ...lists, bills: wholeBills(tables), settings };
    checkConsistency(tables, snapshot);
    return { createdAt, snapshot };
}

export const refusedFor = (error: unknown): BackupReading => ({ ok: false, fault: faultIn(error) });

/** Stored statuses and consumptions are ignored, since both follow from other fields. Shares are never re-split. */
export function readBackup(text: string): BackupReading {
    try {
        return { ok: true, backup: parseBackup(text) };
    } catch (error) {
        return refusedFor(error);
    }
}
