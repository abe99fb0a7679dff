import { type RecordLists, TABLE_NAMES } from "@splitter/ledger";
import type { SqlDriver } from "./connection";
import { type RowOf, type Table, TABLE_MAP } from "./tableMap";

// Each statement is a trip to SQLite's thread, and only a single statement can be given bound values. So a short write is
// one insert into a view, whose trigger takes every step. Each step gets its rows as one JSON list, of any length.

export type List = keyof RecordLists;

/** Parents first. Shares and payments go with their bills. */
export const LISTS = TABLE_NAMES.filter((name): name is List => name !== "shares" && name !== "payments");

type StepName = Table | `${List | "files"}Gone` | `${"shares" | "payments" | "dues"}Cleared` | "lastDays" | "statuses";

/** Ids for the steps that delete, pairs of an id and a value for those that set one column, and else `valuesOf` rows. */
export type StepRows = Partial<Record<StepName, readonly unknown[]>>;

/** SQL, given the table expression that holds its rows. */
type Step = (rows: string) => string;

const columnsOf = (table: Table): string[] => Object.keys(TABLE_MAP[table]);

export function valuesOf<Name extends Table>(table: Name, rows: readonly RowOf<Name>[] = []): unknown[][] {
    const columns = columnsOf(table);
    return rows.map((row) => columns.map((column) => (row as Record<string, unknown>)[column]));
}

function insert(table: Table): Step {
    const values = columnsOf(table).map((_, index) => `value ->> ${index}`);
    // The offset keeps the subquery apart, so that a row is parsed once and not for each column.
    return (rows) => `INSERT INTO ${table} (${columnsOf(table).join()})
        SELECT ${values.join()} FROM (SELECT jsonb(value) AS value FROM ${rows} LIMIT -1 OFFSET 0)`;
}

function upsert(table: Table): Step {
    const updates = columnsOf(table).flatMap((column) => (column === "id" ? [] : `${column} = excluded.${column}`));
    return (rows) => `${insert(table)(rows)} WHERE true ON CONFLICT (id) DO UPDATE SET ${updates.join()}`;
}

function set(table: Table, column: string): Step {
    return (rows) => `UPDATE ${table} SET ${column} = value ->> 1 FROM ${rows}
        WHERE ${table}.id = value ->> 0 AND ${column} <> value ->> 1`;
}

function remove(table: Table | "files", column = "id"): Step {
    return (rows) => `DELETE FROM ${table} WHERE ${column} IN (SELECT value FROM ${rows})`;
}

const STEPS: (readonly [StepName, Step])[] = [
    ...[...LISTS, "files" as const].reverse().map((table) => [`${table}Gone`, remove(table)] as const),
    ...[...LISTS, "settings" as const].map((table) => [table, upsert(table)] as const),
    ["sharesCleared", remove("shares", "billId")],
    ["paymentsCleared", remove("payments", "shareId")],
    ["duesCleared", remove("dues", "shareId")],
    ["shares", insert("shares")],
    ["payments", insert("payments")],
    ["dues", insert("dues")],
    ["statuses", set("shares", "status")],
    ["lastDays", set("bills", "lastDay")],
];

const NAMES = STEPS.map(([name]) => name);

/** Both last only as long as the connection, and are no part of the file. */
export const CREATE_STEPS = `
    CREATE TEMP VIEW IF NOT EXISTS writes AS SELECT ${NAMES.map((name) => `NULL AS ${name}`).join()};
    CREATE TEMP TRIGGER IF NOT EXISTS takeSteps INSTEAD OF INSERT ON writes BEGIN
        ${STEPS.map(([name, step]) => `${step(`json_each(NEW.${name})`)};`).join("\n")}
    END`;

const TAKE_STEPS = `INSERT INTO writes VALUES (${NAMES.map(() => "?").join()})`;

/** Needs `CREATE_STEPS`. As one statement, it is a transaction by itself. */
export async function takeStepsAtOnce(driver: SqlDriver, rows: StepRows): Promise<void> {
    await driver.query(
        TAKE_STEPS,
        NAMES.map((name) => (rows[name]?.length ? JSON.stringify(rows[name]) : null))
    );
}

/** For many rows, which a trigger would copy before inserting them. */
export async function takeEachStep(driver: SqlDriver, rows: StepRows): Promise<void> {
    for (const [name, step] of STEPS) {
        if (rows[name]?.length) await driver.query(step("json_each(?)"), [JSON.stringify(rows[name])]);
    }
}
