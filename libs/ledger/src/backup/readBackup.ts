import type * as z from "zod";
import { wholeBills } from "../bills/flatBills";
import { upgradeFirstReleaseChanges } from "../changes/firstRelease";
import type { Instant, Snapshot, StoredFile } from "../records";
import { refusalOf } from "../records/fields";
import { TABLE_NAMES, TABLE_SCHEMAS, type Tables } from "../records/tables";
import { backedUpAt } from "../preferences/settings";
import { checkAttachments, checkBills, checkChanges, checkCredit, checkReferences } from "./consistency";
import { type BackupFault, InvalidBackup, type RowPlace } from "./faults";
import { fromFileUnits } from "./fileUnits";
import { FILE_ROWS, headerRow, REQUIRED_TABLES, settingsRow } from "./format";
import { parseFile } from "./parseFile";
import type { Progress } from "./progress";

export type KeepFile = (file: StoredFile) => Promise<void>;

export interface Backup {
    createdAt: Instant;
    snapshot: Snapshot;
    /** Hands over a zip's attachments, one at a time. */
    eachFile?(keep: KeepFile, onProgress?: Progress): Promise<void>;
}

export type BackupReading = { ok: true; backup: Backup } | { ok: false; fault: BackupFault };

function readRow<Row>(schema: z.ZodType<Row>, input: unknown, table: RowPlace["table"], row: number): Row {
    const parsed = schema.safeParse(input);
    if (parsed.success) return parsed.data;
    const [issue] = parsed.error.issues;
    const field = issue?.path.map(String).join(".") ?? "";
    throw new InvalidBackup({ code: "badRow", table, row, field, refusal: refusalOf(issue) });
}

/** With no readings to follow from, a bill's consumption is its stated use. */
function takeLoneConsumption(bill: Record<string, unknown> | null): void {
    if (typeof bill?.["consumption"] === "number" && typeof bill["currReading"] !== "number")
        bill["statedUse"] ??= bill["consumption"];
}

/** Row by row, so that a huge damaged table stops at its first fault. */
function readTables(file: Record<string, unknown>): Tables {
    const tables = {} as Tables;
    for (const table of TABLE_NAMES) {
        const given = file[table] ?? (REQUIRED_TABLES.includes(table) ? null : []);
        if (!Array.isArray(given)) throw new InvalidBackup({ code: "missingTable", table });
        const rows = table === "changes" ? upgradeFirstReleaseChanges(given, tables.categories) : given;
        const rescale = fromFileUnits(TABLE_SCHEMAS[table]);
        if (table === "bills") rows.forEach(takeLoneConsumption);
        tables[table] = rows.map((row, index) =>
            readRow<unknown>(FILE_ROWS[table], rescale(row), table, index + 1)
        ) as never;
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

    checkReferences(tables);
    const { shares: _shares, payments: _payments, ...lists } = tables;
    const snapshot = { ...lists, bills: wholeBills(tables), settings };
    checkBills(snapshot);
    checkCredit(snapshot);
    checkChanges(snapshot);
    checkAttachments(snapshot);
    return { createdAt, snapshot };
}

export function refusedFor(error: unknown): BackupReading {
    if (error instanceof InvalidBackup) return { ok: false, fault: error.fault };
    throw error;
}

/** Stored statuses and consumptions are ignored, since both follow from other fields. Shares are never re-split. */
export function readBackup(text: string): BackupReading {
    try {
        return { ok: true, backup: parseBackup(text) };
    } catch (error) {
        return refusedFor(error);
    }
}
