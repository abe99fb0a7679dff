import type { UnknownAction } from "@reduxjs/toolkit";
import {
    applyToMonths,
    type BillMonth,
    billsIn,
    type Credit,
    type Day,
    groupByMonth,
    type MeterReading,
    withItem,
    type Writes,
} from "@splitter/ledger";
import { firstPageRead, type HistoryPage, ledgerOpened, olderPageRead, staleBillIds, writesCommitted } from "./events";

export interface History {
    months: BillMonth[];
    credits: Credit[];
    meterReadings: MeterReading[];
    /** Until the whole history is read, `months` is complete only from this day on. */
    completeFrom: Day | null;
    /** Kept apart until the last one arrives, so that no screen is redrawn for each. */
    olderPages: HistoryPage[];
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
        olderPages: history.olderPages.map((page) => ({
            ...page,
            bills: page.bills.filter(({ id }) => !staleIds.has(id)),
        })),
    };
}

function withOlderPage(history: History, page: HistoryPage): History {
    const olderPages = [...history.olderPages, page];
    if (page.from) return { ...history, olderPages };
    // A bill that was written before its page was read is there twice.
    const held = billsIn(history.months);
    const heldIds = new Set(held.map(({ id }) => id));
    const older = olderPages.flatMap(({ bills }) => bills.filter(({ id }) => !heldIds.has(id)));
    return { ...history, months: groupByMonth([...held, ...older]), completeFrom: null, olderPages: [] };
}

/** A plain reducer: Immer would walk and freeze every share and payment of a history. */
export function historiesReducer(state: Histories = {}, action: UnknownAction): Histories {
    if (ledgerOpened.match(action)) return {};
    if (firstPageRead.match(action)) {
        const { householdId, bills, from, ...lists } = action.payload;
        return {
            ...state,
            [householdId]: { months: groupByMonth(bills), completeFrom: from, olderPages: [], ...lists },
        };
    }
    if (olderPageRead.match(action)) {
        const { householdId } = action.payload;
        return { ...state, [householdId]: withOlderPage(state[householdId]!, action.payload) };
    }
    if (!writesCommitted.match(action)) return state;
    const kept = Object.entries(state).filter(([id]) => !action.payload.deleted?.households?.includes(id));
    return Object.fromEntries(kept.map(([id, history]) => [id, afterWrites(history, id, action.payload)]));
}
