import {
    type Bill,
    checkReferences,
    dueOnBill,
    duesOf,
    lastDayOf,
    sumDues,
    findById,
    flattenBills,
    idsWithin,
    inRange,
    type Settings,
    shareOf,
    type StoredFile,
    TABLE_NAMES,
    type Tables,
    wholeBills,
    withItem,
    type Writes,
} from "@splitter/ledger";
import type { BillQuery, RecordQuery, Repository } from "../repository";

type Stored = Tables & { settings?: Settings; files: StoredFile[] };

const EMPTY = Object.fromEntries([...TABLE_NAMES, "files"].map((name) => [name, []])) as unknown as Stored;

const paymentsOn = (bill: Bill): { transferId: string | null }[] => bill.shares.flatMap((share) => share.payments);

const laterInSeries = (bill: Bill, index: number, all: Bill[]): number =>
    all.filter(
        (other, at) =>
            other.householdId === bill.householdId &&
            other.categoryId === bill.categoryId &&
            (other.periodEnd === bill.periodEnd ? at > index : other.periodEnd > bill.periodEnd)
    ).length;

function matches(bill: Bill, query: BillQuery): boolean {
    return (
        (!query.ids || query.ids.includes(bill.id)) &&
        (!query.holdingIds || idsWithin(bill).some((id) => query.holdingIds?.includes(id))) &&
        (!query.householdId || bill.householdId === query.householdId) &&
        (!query.categoryId || bill.categoryId === query.categoryId) &&
        (!query.memberId || bill.payerId === query.memberId || shareOf(bill, query.memberId) !== undefined) &&
        (!query.paidFromCreditOf ||
            Boolean(shareOf(bill, query.paidFromCreditOf)?.payments.some(({ source }) => source === "credit"))) &&
        (!query.transferId || paymentsOn(bill).some((payment) => payment.transferId === query.transferId)) &&
        (!query.owedBy || duesOf([bill]).some(({ memberId }) => query.owedBy?.includes(memberId))) &&
        (!query.dueFrom || (dueOnBill(bill) > 0 && (bill.dueDate ?? "") >= query.dueFrom)) &&
        (!query.lastDayFrom || lastDayOf(bill) >= query.lastDayFrom) &&
        (!query.lastDayBefore || lastDayOf(bill) < query.lastDayBefore) &&
        inRange(bill.periodEnd, query)
    );
}

const within = <Row extends { id: string; householdId: string }>(
    rows: Row[],
    { ids, householdId }: RecordQuery
): Row[] => rows.filter((row) => (!ids || ids.includes(row.id)) && (!householdId || row.householdId === householdId));

function afterWrites(tables: Stored, writes: Writes): Stored {
    const { deleted = {} } = writes;
    function updated<Row extends { id: string; householdId?: string }>(
        rows: Row[],
        written: Row[] = [],
        deletedIds: string[] = []
    ): Row[] {
        const stays = (row: Row): boolean =>
            !deletedIds.includes(row.id) && !deleted.households?.includes(row.householdId ?? "");
        return written.reduce<Row[]>(withItem, rows.filter(stays));
    }
    const next = {
        households: updated(tables.households, writes.households, deleted.households),
        members: updated(tables.members, writes.members, deleted.members),
        categories: updated(tables.categories, writes.categories, deleted.categories),
        ...flattenBills(updated(wholeBills(tables), writes.bills, deleted.bills)),
        credits: updated(tables.credits, writes.credits, deleted.credits),
        meterReadings: updated(tables.meterReadings, writes.meterReadings, deleted.meterReadings),
        files: updated(tables.files, writes.files, deleted.files),
        changes: updated(tables.changes, writes.changes, deleted.changes),
        settings: writes.settings ?? tables.settings,
    };
    checkReferences(next);
    return next;
}

/** The same tables as arrays. */
export function createMemoryRepository(): Repository {
    let tables = EMPTY;
    /** Given to each bill when a page first meets it, and kept when earlier bills are deleted. */
    const positions = new Map<string, number>();
    const positionOf = ({ id }: { id: string }): number =>
        positions.get(id) ?? positions.set(id, positions.size).size - 1;
    const matching = (query: BillQuery): Bill[] =>
        wholeBills(tables)
            .slice(query.lastAdded ? -1 : 0)
            .filter(
                (bill, index, all) =>
                    laterInSeries(bill, index, all) < (query.latestOfEachSeries ?? Infinity) && matches(bill, query)
            );
    return {
        readSettings: async () => tables.settings ?? null,
        readDirectory: async () => {
            const { households, members, categories } = tables;
            return { households, members, categories };
        },
        readBills: async (query) => matching(query),
        readBillPage: async (query, start, size) => {
            const bills = matching(query)
                .filter((bill) => positionOf(bill) >= start)
                .sort((left, right) => positionOf(left) - positionOf(right))
                .slice(0, size);
            return { unpack: () => bills, next: bills.length < size ? null : positionOf(bills.at(-1)!) + 1 };
        },
        countBills: async (query) => {
            const bills = matching(query);
            return { bills: bills.length, payments: bills.flatMap(paymentsOn).length };
        },
        readNthPeriodEnd: async (query, skipped) =>
            matching(query)
                .map(({ periodEnd }) => periodEnd)
                .sort()
                .at(-1 - skipped) ?? null,
        readDues: async (today) => sumDues(duesOf(wholeBills(tables)), today),
        readCredits: async (query) => within(tables.credits, query),
        readChanges: async (query) => within(tables.changes, query),
        readMeterReadings: async (query) => within(tables.meterReadings, query),
        readFile: async (id, part) => findById(tables.files, id)?.[part] ?? null,
        measureFiles: async () => ({
            count: tables.files.length,
            bytes: tables.files.reduce((sum, { bytes, thumbnail }) => sum + bytes.length + (thumbnail?.length ?? 0), 0),
        }),
        commit: async (writes) => {
            tables = afterWrites(tables, writes);
        },
        replaceAll: async (snapshot, onProgress, eachFile) => {
            const files: StoredFile[] = [];
            await onProgress?.(1);
            await eachFile?.(async (file) => void files.push(file));
            tables = afterWrites(EMPTY, { ...snapshot, files });
        },
    };
}
