import type { UnknownAction } from "@reduxjs/toolkit";
import {
    applyToMonths,
    type Bill,
    type BillMonth,
    type Credit,
    withItem,
    dueOnBill,
    groupByMonth,
    type MeterReading,
    type Writes,
} from "@splitter/ledger";
import { historyRead, ledgerOpened, writesCommitted } from "./events";

export interface History {
    months: BillMonth[];
    credits: Credit[];
    meterReadings: MeterReading[];
}

export interface BillsState {
    /** Of every household. Home and the reminders need no others, so a launch does not slow down with the years. */
    unpaid: Bill[];
    /** By household: read when first needed, then kept up to date from each write. */
    histories: Record<string, History>;
}

function afterWrites(
    state: BillsState,
    { bills = [], credits = [], meterReadings = [], deleted = {} }: Writes
): BillsState {
    const staleIds = new Set([...bills.map(({ id }) => id), ...(deleted.bills ?? [])]);
    const stays = (householdId: string): boolean => !deleted.households?.includes(householdId);

    const histories: BillsState["histories"] = {};
    for (const [id, history] of Object.entries(state.histories).filter(([householdId]) => stays(householdId))) {
        const isOurs = (record: { householdId: string }): boolean => record.householdId === id;
        const updated = <Row extends Credit | MeterReading>(
            rows: Row[],
            written: Row[],
            deletedIds?: string[]
        ): Row[] =>
            written
                .filter(isOurs)
                .reduce<Row[]>(withItem, deletedIds ? rows.filter((row) => !deletedIds.includes(row.id)) : rows);

        histories[id] = {
            months: staleIds.size > 0 ? applyToMonths(history.months, bills.filter(isOurs), staleIds) : history.months,
            credits: updated(history.credits, credits, deleted.credits),
            meterReadings: updated(history.meterReadings, meterReadings, deleted.meterReadings),
        };
    }
    const untouched = state.unpaid.filter((bill) => !staleIds.has(bill.id) && stays(bill.householdId));
    return { unpaid: [...untouched, ...bills.filter((bill) => dueOnBill(bill) > 0)], histories };
}

/** A plain reducer: Immer would walk and freeze every share and payment of a history. */
export function billsReducer(state: BillsState = { unpaid: [], histories: {} }, action: UnknownAction): BillsState {
    if (ledgerOpened.match(action)) return { unpaid: action.payload.unpaid, histories: {} };
    if (historyRead.match(action)) {
        const { householdId, bills, ...lists } = action.payload;
        return {
            ...state,
            histories: { ...state.histories, [householdId]: { months: groupByMonth(bills), ...lists } },
        };
    }
    if (!writesCommitted.match(action)) return state;
    const { bills, credits, meterReadings, deleted } = action.payload;
    return bills || credits || meterReadings || deleted ? afterWrites(state, action.payload) : state;
}
