import {
    type Change,
    changeSchema,
    type Credit,
    type Directory,
    type MeterReading,
    type Settings,
} from "@splitter/ledger";
import type { ChangeQuery, RecordQuery } from "../repository";
import { rowReader } from "./rowReader";
import type { Select } from "./selecting";
import type { RowOf, Table } from "./tableMap";
import { whereOf } from "./where";

const CONDITIONS = { householdId: "householdId = ?", ids: "id IN (SELECT value FROM json_each(?))" };

function readTable<Name extends Table>(
    select: Select,
    table: Name,
    where = "true",
    parameters: string[] = []
): Promise<RowOf<Name>[]> {
    const { selected, blank, fillIn } = rowReader(table);
    return select(
        `SELECT json_array(${selected.join()}) AS json FROM ${table} WHERE ${where} ORDER BY rowid`,
        parameters,
        (values: unknown[]) => fillIn({ ...blank }, values) as RowOf<Name>
    );
}

export async function readSettings(select: Select): Promise<Settings | null> {
    const [row] = await readTable(select, "settings");
    if (!row) return null;
    const { id: _id, ...settings } = row;
    return settings;
}

export async function readDirectory(select: Select): Promise<Directory> {
    const [households, members, categories] = await Promise.all([
        readTable(select, "households"),
        readTable(select, "members"),
        readTable(select, "categories"),
    ]);
    return { households, members, categories };
}

export const readCredits = (select: Select, query: RecordQuery): Promise<Credit[]> =>
    readTable(select, "credits", ...whereOf(CONDITIONS, query));

export const readMeterReadings = (select: Select, query: RecordQuery): Promise<MeterReading[]> =>
    readTable(select, "meterReadings", ...whereOf(CONDITIONS, query));

/**
 * No migration reaches the records inside a change, so parsing gives them the fields that were added since. A change
 * that does not parse could not be taken back, and must not keep the bills from being shown or backed up.
 */
export async function readChanges(select: Select, query: ChangeQuery): Promise<Change[]> {
    const rows = await readTable(select, "changes", ...whereOf(CONDITIONS, query));
    return rows.flatMap((row) => changeSchema.safeParse(row).data ?? []);
}
