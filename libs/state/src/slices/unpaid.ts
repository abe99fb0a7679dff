import type { UnknownAction } from "@reduxjs/toolkit";
import { type Bill, type Due, dueOnBill, duesOf, sumDues } from "@splitter/ledger";
import { duesRead, ledgerOpened, staleBillIds, type SummedDues, writesCommitted } from "./events";

/** Of every household. Home and the reminders need nothing more, so a launch does not slow down with the years. */
export interface Unpaid extends SummedDues {
    /** Every unpaid bill whose due date is still to come, and some whose date has passed. */
    upcoming: Bill[];
    /** The sums follow each write, but their earliest days may then be too early. */
    hasChanged?: boolean;
}

export function unpaidReducer(state: Unpaid = { dues: [], summedOn: "", upcoming: [] }, action: UnknownAction): Unpaid {
    if (ledgerOpened.match(action)) {
        const { dues, summedOn, upcoming } = action.payload;
        return { dues, summedOn, upcoming };
    }
    if (duesRead.match(action)) return { ...state, ...action.payload, hasChanged: false };
    if (!writesCommitted.match(action)) return state;
    const { bills = [], replacedBills = [], deleted } = action.payload;
    const staleIds = staleBillIds(action.payload);
    if (staleIds.size === 0 && !deleted?.households) return state;
    const stays = ({ householdId }: Bill | Due): boolean => !deleted?.households?.includes(householdId);
    return {
        ...state,
        hasChanged: true,
        dues: sumDues([...state.dues, ...duesOf(bills)], state.summedOn, duesOf(replacedBills)).filter(stays),
        upcoming: [
            ...state.upcoming.filter((bill) => !staleIds.has(bill.id) && stays(bill)),
            ...bills.filter((bill) => bill.dueDate && dueOnBill(bill) > 0),
        ],
    };
}
