import type { UnknownAction } from "@reduxjs/toolkit";
import {
    applyToMonths,
    type Bill,
    type BillMonth,
    billsIn,
    type Credit,
    groupByMonth,
    type MeterReading,
    withItem,
    type Writes,
} from "@splitter/ledger";
import {
    firstPageRead,
    ledgerOpened,
    olderBillsRead,
    soughtBillRead,
    staleBillIds,
    type Unread,
    writesCommitted,
} from "./events";

export interface History {
    months: BillMonth[];
    credits: Credit[];
    meterReadings: MeterReading[];
    unread: Unread | null;
    /** Deleted while the older bills were being read, and so perhaps among them. */
    goneIds: string[];
}

/** By household: read when first needed, then kept up to date from each write. */
export type Histories = Record<string, History>;

function afterWrites(history: History, householdId: string, writes: Writes): History {
    const { bills = [], credits = [], meterReadings = [], deleted = {} } = writes;
    const staleIds = staleBillIds(writes);
    const isOurs = (record: { householdId: string }): boolean => record.householdId === householdId;
    const updated = <Row extends Credit | MeterReading>(rows: Row[], written: Row[], deletedIds?: string[]): Row[] =>
        written
            .filter(isOurs)
            .reduce<Row[]>(withItem, deletedIds ? rows.filter((row) => !deletedIds.includes(row.id)) : rows);
    return {
        ...history,
        months: staleIds.size > 0 ? applyToMonths(history.months, bills.filter(isOurs), staleIds) : history.months,
        credits: updated(history.credits, credits, deleted.credits),
        meterReadings: updated(history.meterReadings, meterReadings, deleted.meterReadings),
        goneIds: history.unread ? [...history.goneIds, ...(deleted.bills ?? [])] : [],
    };
}

function withOlderBills(history: History, bills: Bill[]): History {
    // A bill that was written meanwhile is held already, in its latest version.
    const held = billsIn(history.months);
    const knownIds = new Set([...held.map(({ id }) => id), ...history.goneIds]);
    const older = bills.filter(({ id }) => !knownIds.has(id));
    return { ...history, months: groupByMonth([...held, ...older]), unread: null, goneIds: [] };
}

/** A plain reducer: Immer would walk and freeze every share and payment of a history. */
export function historiesReducer(state: Histories = {}, action: UnknownAction): Histories {
    if (ledgerOpened.match(action)) return {};
    if (firstPageRead.match(action)) {
        const { householdId, bills, ...rest } = action.payload;
        return {
            ...state,
            [householdId]: {
                months: groupByMonth(bills),
                goneIds: [],
                ...rest,
            },
        };
    }
    if (olderBillsRead.match(action)) {
        const { householdId, bills } = action.payload;
        return { ...state, [householdId]: withOlderBills(state[householdId]!, bills) };
    }
    if (soughtBillRead.match(action)) {
        const { householdId } = action.payload;
        return { ...state, [householdId]: afterWrites(state[householdId]!, householdId, { bills: [action.payload] }) };
    }
    if (!writesCommitted.match(action)) return state;
    const kept = Object.entries(state).filter(([id]) => !action.payload.deleted?.households?.includes(id));
    return Object.fromEntries(kept.map(([id, history]) => [id, afterWrites(history, id, action.payload)]));
}
