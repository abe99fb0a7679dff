import { type Bill, type Day, type Due, wholeBill } from "@splitter/ledger";
import type { BillCount, BillQuery } from "../repository";
import type { SqlDriver } from "./connection";
import { rowReader } from "./rowReader";
import { whereOf } from "./where";

const CONDITIONS: Record<keyof BillQuery, string> = {
    ids: "id IN (SELECT value FROM json_each(?))",
    holdingIds: `id IN (
        WITH sought AS (SELECT value FROM json_each(?))
        SELECT value FROM sought
        UNION SELECT billId FROM shares WHERE id IN sought OR id IN (SELECT shareId FROM payments WHERE id IN sought)
    )`,
    householdId: "householdId = ?",
    categoryId: "categoryId = ?",
    from: "periodEnd >= ?",
    to: "periodEnd <= ?",
    memberId: `id IN (
        WITH sought AS (SELECT ?)
        SELECT billId FROM shares WHERE memberId IN sought UNION SELECT id FROM bills WHERE payerId IN sought
    )`,
    paidFromCreditOf:
        "id IN (SELECT billId FROM shares JOIN payments ON shareId = shares.id WHERE memberId = ? AND source = 'credit')",
    transferId: "id IN (SELECT billId FROM shares JOIN payments ON shareId = shares.id WHERE transferId = ?)",
    dueFrom: "id IN (SELECT billId FROM dues JOIN shares ON shares.id = shareId WHERE dueDate >= ?)",
    lastDayFrom: "lastDay >= ?",
    lastDayBefore: "lastDay < ?",
    owedBy: `id IN (
        SELECT billId FROM dues JOIN shares ON shares.id = shareId WHERE dues.memberId IN (SELECT value FROM json_each(?))
    )`,
    latestOfEachSeries: `position IN (
        SELECT latest.position FROM households CROSS JOIN categories CROSS JOIN bills AS latest ON latest.position IN (
            SELECT position FROM bills WHERE householdId = households.id AND categoryId = categories.id
            ORDER BY periodEnd DESC, position DESC LIMIT ?
        )
    )`,
    lastAdded: "position = (SELECT max(position) FROM bills)",
};

type Values = unknown[];
type BillValues = [bill: Values, shares: [share: Values, payments: Values[]][]];

/** A row followed by the list of its children. Joined as text, which SQLite does not have to parse again. */
const withChildren = (row: string, child: string, table: string, where: string): string => `'[' || ${row} || ',[' || (
    SELECT coalesce(group_concat(json), '') FROM (SELECT ${child} AS json FROM ${table} WHERE ${where} ORDER BY position)
) || ']]'`;

export async function readBills(driver: SqlDriver, query: BillQuery): Promise<Bill[]> {
    const bills = rowReader("bills", ["lastDay"]);
    const shares = rowReader("shares", ["billId", "status"], ["payments"]);
    const payments = rowReader("payments", ["shareId"]);
    const wholeShares = withChildren(shares.sql, payments.sql, "payments", "shareId = shares.id");
    const wholeBills = withChildren(bills.sql, wholeShares, "shares", "billId = bills.id");
    const [where, parameters] = whereOf(CONDITIONS, query);
    const rows = await driver.query<{ json: string }>(
        `SELECT ${wholeBills} AS json FROM bills WHERE ${where} ORDER BY position`,
        parameters
    );
    return rows.map(({ json }) => {
        const [bill, itsShares] = JSON.parse(json) as BillValues;
        return wholeBill(
            bills.decode(bill),
            itsShares.map(([share, paid]) =>
                Object.assign(shares.decode(share), { payments: paid.map(payments.decode) })
            )
        );
    });
}

export async function countBills(driver: SqlDriver, query: BillQuery): Promise<BillCount> {
    const [where, parameters] = whereOf(CONDITIONS, query);
    const [count] = await driver.query<BillCount>(
        `WITH matching AS (SELECT id FROM bills WHERE ${where})
        SELECT (SELECT count(*) FROM matching) AS bills,
            (SELECT count(*) FROM shares JOIN payments ON shareId = shares.id WHERE billId IN matching) AS payments`,
        parameters
    );
    return count!;
}

export async function readNthPeriodEnd(driver: SqlDriver, query: BillQuery, skipped: number): Promise<Day | null> {
    const [where, parameters] = whereOf(CONDITIONS, query);
    const [bill] = await driver.query<{ periodEnd: Day }>(
        `SELECT periodEnd FROM bills WHERE ${where} ORDER BY periodEnd DESC LIMIT 1 OFFSET ?`,
        [...parameters, String(skipped)]
    );
    return bill?.periodEnd ?? null;
}

export async function readDues(driver: SqlDriver, today: Day): Promise<Due[]> {
    const [all] = await driver.query<{ json: string }>(
        `SELECT json_group_array(json_object(
            'householdId', householdId, 'memberId', memberId, 'creditorId', creditorId, 'dueDate', dueDate, 'dueMinor', dueMinor
        )) AS json
        FROM (
            SELECT memberId, creditorId, min(dueDate) AS dueDate, sum(dueMinor) AS dueMinor
            FROM dues INDEXED BY duesByParties WHERE dueDate < ? GROUP BY 1, 2
            UNION ALL SELECT memberId, creditorId, dueDate, sum(dueMinor)
            FROM dues INDEXED BY duesByDay WHERE dueDate >= ? GROUP BY 1, 2, 3
            UNION ALL SELECT memberId, creditorId, NULL, sum(dueMinor)
            FROM dues INDEXED BY duesByParties WHERE dueDate IS NULL GROUP BY 1, 2
        ) CROSS JOIN members ON members.id = memberId`,
        [today, today]
    );
    return JSON.parse(all!.json);
}
