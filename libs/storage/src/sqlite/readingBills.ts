import { type Bill, type Day, type Due, type Share, wholeBill } from "@splitter/ledger";
import type { BillCount, BillPage, BillQuery } from "../repository";
import type { SqlDriver } from "./connection";
import { rowReader } from "./rowReader";
import type { Select } from "./selecting";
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
/** A line is a share followed by one of its payments, or by nulls if it has none. Each starts with its id. */
type BillValues = [bill: Values, lines: Values[]];

/** An SQL expression for a bill with its shares and payments, and how to decode it. */
function billReader(): { sql: string; decode(values: BillValues): Bill } {
    const bills = rowReader("bills", ["lastDay"]);
    const shares = rowReader("shares", ["billId", "status"], ["payments"]);
    const payments = rowReader("payments", ["shareId"]);
    const paymentAt = shares.selected.length;

    function sharesIn(lines: Values[]): Share[] {
        const found: Share[] = [];
        let share: Share | undefined;
        for (const line of lines) {
            const paid = line[paymentAt] ? [payments.fillIn({ ...payments.blank }, line, paymentAt)] : [];
            if (share && share.id === line[0]) share.payments = share.payments.concat(paid);
            else {
                share = shares.fillIn({ ...shares.blank }, line) as Share;
                share.payments = paid;
                found.push(share);
            }
        }
        // A list that has grown holds spare room.
        return found.slice();
    }

    return {
        // Joined as text, which SQLite does not have to parse again.
        sql: `'[' || json_array(${bills.selected.join()}) || ',[' || (SELECT coalesce(group_concat(line), '') FROM (
            SELECT json_array(${[...shares.selected, ...payments.selected].join()}) AS line
            FROM shares LEFT JOIN payments ON shareId = shares.id
            WHERE billId = bills.id ORDER BY shares.position, payments.position
        )) || ']]'`,
        decode: ([values, lines]) => wholeBill(bills.fillIn({ ...bills.blank }, values), sharesIn(lines)),
    };
}

export function readBills(select: Select, query: BillQuery): Promise<Bill[]> {
    const { sql, decode } = billReader();
    const [where, parameters] = whereOf(CONDITIONS, query);
    return select(`SELECT ${sql} AS json FROM bills WHERE ${where} ORDER BY position`, parameters, decode);
}

/** Walks the table from where the last page ended. With an index, each page would sort all the bills again. */
export async function readBillPage(
    driver: SqlDriver,
    query: BillQuery,
    start: number,
    size: number
): Promise<BillPage> {
    const { sql, decode } = billReader();
    const [where, parameters] = whereOf(CONDITIONS, query);
    const [page] = await driver.query<{ json: string; count: number; last: number }>(
        `SELECT '[' || coalesce(group_concat(json), '') || ']' AS json, count(*) AS count, max(position) AS last FROM (
            SELECT position, ${sql} AS json FROM bills NOT INDEXED WHERE ${where} AND position >= ? ORDER BY position LIMIT ?
        )`,
        [...parameters, String(start), String(size)]
    );
    const { json, count, last } = page!;
    return { unpack: () => (JSON.parse(json) as BillValues[]).map(decode), next: count < size ? null : last + 1 };
}

export async function countBills(select: Select, query: BillQuery): Promise<BillCount> {
    const [where, parameters] = whereOf(CONDITIONS, query);
    const [count] = await select(
        `WITH matching AS (SELECT id FROM bills WHERE ${where}) SELECT json_array(
            (SELECT count(*) FROM matching),
            (SELECT count(*) FROM shares JOIN payments ON shareId = shares.id WHERE billId IN matching)
        ) AS json`,
        parameters,
        ([bills, payments]: [number, number]) => ({ bills, payments })
    );
    return count!;
}

export async function readNthPeriodEnd(select: Select, query: BillQuery, skipped: number): Promise<Day | null> {
    const [where, parameters] = whereOf(CONDITIONS, query);
    const [periodEnd] = await select(
        `SELECT json_quote(periodEnd) AS json FROM bills WHERE ${where} ORDER BY periodEnd DESC LIMIT 1 OFFSET ?`,
        [...parameters, String(skipped)],
        (day: Day) => day
    );
    return periodEnd ?? null;
}

export function readDues(select: Select, today: Day): Promise<Due[]> {
    return select(
        `SELECT json_object(
            'householdId', householdId, 'memberId', memberId, 'creditorId', creditorId, 'dueDate', dueDate, 'dueMinor', dueMinor
        ) AS json
        FROM (
            SELECT memberId, creditorId, min(dueDate) AS dueDate, sum(dueMinor) AS dueMinor
            FROM dues INDEXED BY duesByParties WHERE dueDate < ? GROUP BY 1, 2
            UNION ALL SELECT memberId, creditorId, dueDate, sum(dueMinor)
            FROM dues INDEXED BY duesByDay WHERE dueDate >= ? GROUP BY 1, 2, 3
            UNION ALL SELECT memberId, creditorId, NULL, sum(dueMinor)
            FROM dues INDEXED BY duesByParties WHERE dueDate IS NULL GROUP BY 1, 2
        ) CROSS JOIN members ON members.id = memberId`,
        [today, today],
        (due: Due) => due
    );
}
