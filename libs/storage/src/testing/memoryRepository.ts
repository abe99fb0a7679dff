import {
    type Bill,
    type BillTables,
    type Change,
    checkReferences,
    type Directory,
    dueOnBill,
    fromTables,
    inRange,
    type Settings,
    shareOf,
    toTables,
    withItem,
    type Writes,
} from "@splitter/ledger";
import type { BillQuery, Repository } from "../repository";

interface Tables extends Directory, BillTables {
    changes: Change[];
    settings: Settings | null;
}

const EMPTY: Tables = { households: [], members: [], categories: [], ...toTables([]), changes: [], settings: null };

const billsIn = (tables: Tables): Bill[] => fromTables(tables.bills, tables.shares, tables.payments);
const paymentsOn = (bill: Bill): { transferId: string | null }[] => bill.shares.flatMap((share) => share.payments);

function matches(bill: Bill, query: BillQuery): boolean {
    return (
        (!query.ids || query.ids.includes(bill.id)) &&
        (!query.householdId || bill.householdId === query.householdId) &&
        (!query.categoryId || bill.categoryId === query.categoryId) &&
        (!query.memberId || shareOf(bill, query.memberId) !== undefined) &&
        (!query.transferId || paymentsOn(bill).some((payment) => payment.transferId === query.transferId)) &&
        (!query.notFullyPaid || dueOnBill(bill) > 0) &&
        inRange(bill.periodEnd, query)
    );
}

function afterWrites(tables: Tables, writes: Writes): Tables {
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
        ...toTables(updated(billsIn(tables), writes.bills, deleted.bills)),
        changes: updated(tables.changes, writes.changes, deleted.changes),
        settings: writes.settings ?? tables.settings,
    };
    checkReferences(next);
    return next;
}

/** The same tables as arrays. */
export function createMemoryRepository(): Repository {
    let tables = EMPTY;
    const matching = (query: BillQuery): Bill[] =>
        billsIn(tables)
            .slice(query.lastAdded ? -1 : 0)
            .filter((bill) => matches(bill, query));
    return {
        readSettings: async () => tables.settings,
        readDirectory: async () => {
            const { households, members, categories } = tables;
            return { households, members, categories };
        },
        readBills: async (query) => matching(query),
        countBills: async (query) => {
            const bills = matching(query);
            return { bills: bills.length, payments: bills.flatMap(paymentsOn).length };
        },
        readChanges: async ({ householdId, billIds }) =>
            tables.changes.filter(
                (change) =>
                    (!householdId || change.householdId === householdId) &&
                    (!billIds || billIds.includes(change.billId))
            ),
        commit: async (writes) => {
            tables = afterWrites(tables, writes);
        },
        replaceAll: async (snapshot, onProgress) => {
            tables = afterWrites(EMPTY, snapshot);
            onProgress?.(1);
        },
    };
}
