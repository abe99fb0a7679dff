import {
    type Change,
    changeSchema,
    type Credit,
    type Directory,
    type MeterReading,
    type Settings,
} from "@splitter/ledger";
import type { ChangeQuery, RecordQuery } from "../repository";
import type { SqlDriver } from "./connection";
import { rowReader } from "./rowReader";
import type { RowOf, Table } from "./tableMap";
import { whereOf } from "./where";

const CONDITIONS = { householdId: "householdId = ?", ids: "id IN (SELECT value FROM json_each(?))" };

async function readTable<Name extends Table>(
    driver: SqlDriver,
    table: Name,
    where = "true",
    parameters?: string[]
): Promise<RowOf<Name>[]> {
    const { sql, decode } = rowReader(table);
    const rows = await driver.query<{ json: string }>(
        `SELECT ${sql} AS json FROM ${table} WHERE ${where} ORDER BY rowid`,
        parameters
    );
    return rows.map(({ json }) => decode(JSON.parse(json)) as RowOf<Name>);
}

export async function readSettings(driver: SqlDriver): Promise<Settings | null> {
    const [row] = await readTable(driver, "settings");
    if (!row) return null;
    const { id: _id, ...settings } = row;
    return settings;
}

export async function readDirectory(driver: SqlDriver): Promise<Directory> {
    return {
        households: await readTable(driver, "households"),
        members: await readTable(driver, "members"),
        categories: await readTable(driver, "categories"),
    };
}

export const readCredits = (driver: SqlDriver, query: RecordQuery): Promise<Credit[]> =>
    readTable(driver, "credits", ...whereOf(CONDITIONS, query));

export const readMeterReadings = (driver: SqlDriver, query: RecordQuery): Promise<MeterReading[]> =>
    readTable(driver, "meterReadings", ...whereOf(CONDITIONS, query));

/**
 * No migration reaches the records inside a change, so parsing gives them the fields that were added since. A change
 * that does not parse could not be taken back, and must not keep the bills from being shown or backed up.
 */
export async function readChanges(driver: SqlDriver, query: ChangeQuery): Promise<Change[]> {
    const rows = await readTable(driver, "changes", ...whereOf(CONDITIONS, query));
    return rows.flatMap((row) => changeSchema.safeParse(row).data ?? []);
}
