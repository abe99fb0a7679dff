import type { Bill, Change, Directory, Settings } from "@splitter/ledger";
import type { BillCount, BillQuery, ChangeQuery } from "../repository";
import { COLUMNS } from "./columns";
import type { SqlDriver } from "./connection";

// SQLite builds each record as JSON. One string crosses to JavaScript far faster than the rows of three tables.

// The parts nest as JSONB: as text, some SQLite versions would quote what a subquery returns.

const FLAGS = new Set(["archived", "builtIn", "estimated", "faceLock", "remindersOn"]);
const JSON_COLUMNS = new Set(["context", "detail"]);

function valueOf(column: string): string {
    if (FLAGS.has(column)) return `jsonb(iif(${column}, 'true', 'false'))`;
    return JSON_COLUMNS.has(column) ? `jsonb(${column})` : column;
}

function objectOf(columns: readonly string[], nested: Record<string, string> = {}): string {
    const entries = [...columns.map((column) => [column, valueOf(column)]), ...Object.entries(nested)];
    return `jsonb_object(${entries.map(([key, value]) => `'${key}', ${value}`).join(", ")})`;
}

const listOf = (item: string, source: string): string =>
    `jsonb((SELECT jsonb_group_array(${item} ORDER BY position) FROM ${source}))`;
const pairOf = (previous: string, current: string, rest: Record<string, string> = {}): string =>
    `iif(${previous} IS NULL, NULL, ${objectOf([], { previous, current, ...rest })})`;

const PAYMENT = objectOf(COLUMNS.payments.filter((column) => column !== "shareId"));
const SHARE = objectOf(["id", "memberId", "shareMinor", "percent", "fixedMinor"], {
    payments: listOf(PAYMENT, "payments WHERE shareId = shares.id"),
});
const BILL = objectOf(COLUMNS.bills.slice(0, COLUMNS.bills.indexOf("prevReading")), {
    readings: pairOf("prevReading", "currReading", {
        estimated: valueOf("estimated"),
        oldMeter: pairOf("oldMeterPrevReading", "oldMeterCurrReading"),
    }),
    shares: listOf(SHARE, "shares WHERE billId = bills.id"),
});

const BILL_CONDITIONS: Record<keyof BillQuery, string> = {
    ids: "id IN (SELECT value FROM json_each(?))",
    householdId: "householdId = ?",
    categoryId: "categoryId = ?",
    from: "periodEnd >= ?",
    to: "periodEnd <= ?",
    memberId: "id IN (SELECT billId FROM shares WHERE memberId = ?)",
    transferId: "id IN (SELECT billId FROM shares JOIN payments ON shareId = shares.id WHERE transferId = ?)",
    notFullyPaid: "id IN (SELECT billId FROM shares WHERE status <> 'paid')",
    lastAdded: "position = (SELECT max(position) FROM bills)",
};
const CHANGE_CONDITIONS: Record<keyof ChangeQuery, string> = {
    householdId: "householdId = ?",
    billIds: "billId IN (SELECT value FROM json_each(?))",
};

function whereOf<Query extends object>(conditions: Record<keyof Query, string>, query: Query): [string, string[]] {
    const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
    const parameters = given
        .filter(([, value]) => value !== true)
        .map(([, value]) => (typeof value === "string" ? value : JSON.stringify(value)));
    return [given.map(([key]) => conditions[key as keyof Query]).join(" AND ") || "true", parameters];
}

async function selectJson<Item>(driver: SqlDriver, item: string, rest = "", parameters?: string[]): Promise<Item[]> {
    const rows = await driver.query<{ item: string }>(`SELECT json(${item}) AS item ${rest}`, parameters);
    return rows.map((row) => JSON.parse(row.item) as Item);
}

export async function readSettings(driver: SqlDriver): Promise<Settings | null> {
    const [settings] = await selectJson<Settings>(driver, objectOf(COLUMNS.settings.slice(1)), "FROM settings");
    return settings ?? null;
}

export async function readDirectory(driver: SqlDriver): Promise<Directory> {
    const lists = (["households", "members", "categories"] as const).map((table) => [
        table,
        listOf(objectOf(COLUMNS[table]), table),
    ]);
    const [directory] = await selectJson<Directory>(driver, objectOf([], Object.fromEntries(lists)));
    return directory!;
}

export function readBills(driver: SqlDriver, query: BillQuery): Promise<Bill[]> {
    const [where, parameters] = whereOf(BILL_CONDITIONS, query);
    return selectJson(driver, BILL, `FROM bills WHERE ${where} ORDER BY position`, parameters);
}

export async function countBills(driver: SqlDriver, query: BillQuery): Promise<BillCount> {
    const [where, parameters] = whereOf(BILL_CONDITIONS, query);
    const [count] = await driver.query<BillCount>(
        `WITH matching AS (SELECT id FROM bills WHERE ${where})
        SELECT (SELECT count(*) FROM matching) AS bills,
            (SELECT count(*) FROM shares JOIN payments ON shareId = shares.id WHERE billId IN matching) AS payments`,
        parameters
    );
    return count!;
}

export function readChanges(driver: SqlDriver, query: ChangeQuery): Promise<Change[]> {
    const [where, parameters] = whereOf(CHANGE_CONDITIONS, query);
    return selectJson(driver, objectOf(COLUMNS.changes), `FROM changes WHERE ${where} ORDER BY position`, parameters);
}
