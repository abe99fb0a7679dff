import type { Bill, Share } from "@splitter/ledger";
import type { BillCount, BillQuery } from "../repository";
import { COLUMNS, fromReadingColumns, type StoredBill } from "./columns";
import type { SqlDriver } from "./connection";
import { whereOf } from "./where";

const CONDITIONS: Record<keyof BillQuery, string> = {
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

/** A share joined to one of its payments. Without any, the payment's columns are null. */
type Line = [
    shareId: string,
    memberId: string,
    shareMinor: number,
    percent: number | null,
    fixedMinor: number | null,
    paymentId: string | null,
    paidMinor: number,
    paidOn: string,
    note: string | null,
    transferId: string | null,
];

// A bill's lines cross to JavaScript as one JSON string, which is far faster than a row for each.
const LINES = `
    SELECT json_group_array(json_array(
        shareId, memberId, shareMinor, percent, fixedMinor, paymentId, paidMinor, paidOn, note, transferId
    )) FROM (
        SELECT shares.id AS shareId, memberId, shareMinor, percent, fixedMinor,
            payments.id AS paymentId, payments.amountMinor AS paidMinor, paidOn, payments.note, transferId
        FROM shares LEFT JOIN payments ON payments.shareId = shares.id
        WHERE billId = bills.id ORDER BY shares.position, payments.position
    )`;

function sharesIn(lines: Line[], sameString: (id: string) => string): Share[] {
    const shares: Share[] = [];
    for (const [
        id,
        memberId,
        shareMinor,
        percent,
        fixedMinor,
        paymentId,
        amountMinor,
        paidOn,
        note,
        transferId,
    ] of lines) {
        const payments = paymentId
            ? [{ id: paymentId, amountMinor, paidOn: sameString(paidOn), note, transferId }]
            : [];
        const last = shares.at(-1);
        if (last?.id === id) last.payments.push(...payments);
        else shares.push({ id, memberId: sameString(memberId), shareMinor, percent, fixedMinor, payments });
    }
    return shares;
}

export async function readBills(driver: SqlDriver, query: BillQuery): Promise<Bill[]> {
    const [where, parameters] = whereOf(CONDITIONS, query);
    const rows = await driver.query<StoredBill & { lines: string }>(
        `SELECT ${COLUMNS.bills.join(", ")}, (${LINES}) AS lines FROM bills WHERE ${where} ORDER BY position`,
        parameters
    );
    // One copy of each id and day for the whole history: it takes less memory, and sums by member run much faster.
    const strings = new Map<string, string>();
    const sameString = (text: string): string => strings.get(text) ?? (strings.set(text, text), text);
    return rows.map((row) => ({
        id: row.id,
        householdId: sameString(row.householdId),
        categoryId: sameString(row.categoryId),
        periodStart: row.periodStart,
        periodEnd: sameString(row.periodEnd),
        dueDate: row.dueDate,
        amountMinor: row.amountMinor,
        readings: fromReadingColumns(row),
        splitMethod: row.splitMethod,
        note: row.note,
        createdAt: row.createdAt,
        updatedAt: row.updatedAt,
        shares: sharesIn(JSON.parse(row.lines), sameString),
    }));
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
