import type { UnknownAction } from "@reduxjs/toolkit";
import { type Bill, type Due, dueOnBill, duesOf, sumDues } from "@splitter/ledger";
import { ledgerOpened, staleBillIds, writesCommitted } from "./events";

/** Of every household. Home and the reminders need nothing more, so a launch does not slow down with the years. */
export interface Unpaid {
    dues: Due[];
    /** Every unpaid bill whose due date is still to come, and some whose date has passed. */
    upcoming: Bill[];
}

export function unpaidReducer(state: Unpaid = { dues: [], upcoming: [] }, action: UnknownAction): Unpaid {
    if (ledgerOpened.match(action)) return { dues: action.payload.dues, upcoming: action.payload.upcoming };
    if (!writesCommitted.match(action)) return state;
    const { bills = [], replacedBills = [], deleted } = action.payload;
    const staleIds = staleBillIds(action.payload);
    if (staleIds.size === 0 && !deleted?.households) return state;
    const stays = ({ householdId }: Bill | Due): boolean => !deleted?.households?.includes(householdId);
    return {
        dues: sumDues([...state.dues, ...duesOf(bills)], duesOf(replacedBills)).filter(stays),
        upcoming: [
            ...state.upcoming.filter((bill) => !staleIds.has(bill.id) && stays(bill)),
            ...bills.filter((bill) => bill.dueDate && dueOnBill(bill) > 0),
        ],
    };
}
