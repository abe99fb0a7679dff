import type { UnknownAction } from "@reduxjs/toolkit";
import type { Bill } from "@splitter/ledger";
import { ledgerOpened, seriesTailsRead, staleBillIds, writesCommitted } from "./events";

/** The last bills of each household and category, which say what is to be entered next. */
export interface SeriesTails {
    bills: Bill[];
    /** After a write an older bill may have become one of the last, which only the repository knows. */
    needsReading: boolean;
}

const UNREAD: SeriesTails = { bills: [], needsReading: true };

export function seriesTailsReducer(state: SeriesTails = UNREAD, action: UnknownAction): SeriesTails {
    if (ledgerOpened.match(action)) return UNREAD;
    if (seriesTailsRead.match(action)) return { bills: action.payload, needsReading: false };
    if (!writesCommitted.match(action)) return state;
    const { bills = [] } = action.payload;
    const staleIds = staleBillIds(action.payload);
    if (staleIds.size === 0) return state;
    return { bills: [...state.bills.filter(({ id }) => !staleIds.has(id)), ...bills], needsReading: true };
}
