import type { Change, Directory, Settings } from "@splitter/ledger";
import type { ChangeQuery } from "../repository";
import { COLUMNS, type Table } from "./columns";
import type { SqlDriver } from "./connection";
import { whereOf } from "./where";

const FLAGS = ["archived", "builtIn", "faceLock", "remindersOn"];
const JSON_COLUMNS = ["context", "detail"];

const CHANGE_CONDITIONS: Record<keyof ChangeQuery, string> = {
    householdId: "householdId = ?",
    billIds: "billId IN (SELECT value FROM json_each(?))",
};

async function readTable<Item>(
    driver: SqlDriver,
    table: Table,
    where = "true",
    parameters?: string[]
): Promise<Item[]> {
    const rows = await driver.query<Record<string, unknown>>(
        `SELECT ${COLUMNS[table].join(", ")} FROM ${table} WHERE ${where} ORDER BY rowid`,
        parameters
    );
    for (const row of rows) {
        for (const flag of FLAGS) if (flag in row) row[flag] = Boolean(row[flag]);
        for (const column of JSON_COLUMNS) if (column in row) row[column] = JSON.parse(String(row[column]));
    }
    return rows as Item[];
}

export async function readSettings(driver: SqlDriver): Promise<Settings | null> {
    const [row] = await readTable<Settings & { id: 1 }>(driver, "settings");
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

export const readChanges = (driver: SqlDriver, query: ChangeQuery): Promise<Change[]> =>
    readTable(driver, "changes", ...whereOf(CHANGE_CONDITIONS, query));
