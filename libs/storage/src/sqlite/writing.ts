import {
    type Bill,
    duesOf,
    flattenBills,
    lastDayOf,
    type Progress,
    type RecordLists,
    type Snapshot,
    TABLE_NAMES,
    type Writes,
} from "@splitter/ledger";
import type { FileSupply } from "../repository";
import type { SqlDriver } from "./connection";
import { insertFile } from "./fileRows";
import { BULK_CACHE, USUAL_CACHE } from "./pageCache";
import { type RowOf, type Table, TABLE_MAP } from "./tableMap";

const BILLS_PER_BATCH = 250;

/** Parents first. Shares and payments go with their bills. */
const LISTS = TABLE_NAMES.filter((name): name is keyof RecordLists => name !== "shares" && name !== "payments");

/** Rows travel as one JSON parameter: one statement a table, with no limit on the number of values. */
async function insert<Name extends Table>(
    driver: SqlDriver,
    table: Name,
    rows: readonly RowOf<Name>[],
    onConflict = ""
): Promise<void> {
    if (rows.length === 0) return;
    const columns = Object.keys(TABLE_MAP[table]);
    const values = rows.map((row) => columns.map((column) => (row as Record<string, unknown>)[column]));
    await driver.query(
        `INSERT INTO ${table} (${columns.join(", ")})
        SELECT ${columns.map((_, index) => `value ->> ${index}`).join(", ")} FROM json_each(?) WHERE true ${onConflict}`,
        [JSON.stringify(values)]
    );
}

function upsert<Name extends Table>(driver: SqlDriver, table: Name, rows: readonly RowOf<Name>[] = []): Promise<void> {
    const updates = Object.keys(TABLE_MAP[table])
        .filter((column) => column !== "id")
        .map((column) => `${column} = excluded.${column}`);
    return insert(driver, table, rows, `ON CONFLICT (id) DO UPDATE SET ${updates.join(", ")}`);
}

async function deleteWhere(
    driver: SqlDriver,
    table: Table | "files",
    column: string,
    ids: string[] = []
): Promise<void> {
    if (ids.length === 0) return;
    await driver.query(`DELETE FROM ${table} WHERE ${column} IN (SELECT value FROM json_each(?))`, [
        JSON.stringify(ids),
    ]);
}

/** A bill's shares and payments are written anew under their own ids, which also rewrites each stored status. */
async function writeBills(driver: SqlDriver, whole: readonly Bill[]): Promise<void> {
    const { bills, shares, payments } = flattenBills(whole);
    const billIds = bills.map(({ id }) => id);
    await upsert(
        driver,
        "bills",
        bills.map((bill, at) => Object.assign(bill, { lastDay: lastDayOf(whole[at]!) }))
    );
    await deleteWhere(driver, "shares", "billId", billIds);
    await insert(driver, "shares", shares);
    await insert(driver, "payments", payments);
    await insert(driver, "dues", duesOf(whole));
}

async function writeInBatches(driver: SqlDriver, bills: readonly Bill[], onProgress?: Progress): Promise<void> {
    const isBulk = bills.length > BILLS_PER_BATCH;
    if (isBulk) await driver.query(BULK_CACHE);
    for (let done = 0; done < bills.length; done += BILLS_PER_BATCH) {
        await onProgress?.(done / bills.length);
        await writeBills(driver, bills.slice(done, done + BILLS_PER_BATCH));
    }
    if (isBulk) await driver.query(USUAL_CACHE);
}

export async function applyWrites(driver: SqlDriver, writes: Writes, onProgress?: Progress): Promise<void> {
    for (const table of [...LISTS].reverse()) await deleteWhere(driver, table, "id", writes.deleted?.[table]);
    for (const table of LISTS) {
        await (table === "bills"
            ? writeInBatches(driver, writes.bills ?? [], onProgress)
            : upsert(driver, table, writes[table]));
    }
    await deleteWhere(driver, "files", "id", writes.deleted?.files);
    for (const file of writes.files ?? []) await insertFile(driver, file);
    if (writes.settings) await upsert(driver, "settings", [{ id: 1, ...writes.settings }]);
}

export async function replaceAll(
    driver: SqlDriver,
    snapshot: Snapshot,
    onProgress?: Progress,
    eachFile?: FileSupply
): Promise<void> {
    for (const table of Object.keys(TABLE_MAP).reverse()) await driver.query(`DELETE FROM ${table}`);
    await applyWrites(driver, snapshot, onProgress);
    await onProgress?.(1);
    await eachFile?.((file) => insertFile(driver, file));
}
