import type { UnknownAction } from "@reduxjs/toolkit";
import { type Change, withItem } from "@splitter/ledger";
import { changesRead, ledgerOpened, writesCommitted } from "./events";

/** Every household's, in one list, which keeps the order they were stored in. Null until they have been read. */
export function changesReducer(state: Change[] | null = null, action: UnknownAction): Change[] | null {
    if (ledgerOpened.match(action)) return null;
    if (changesRead.match(action)) return action.payload;
    if (!state || !writesCommitted.match(action)) return state;
    const { changes = [], deleted } = action.payload;
    const kept = deleted
        ? state.filter(
              ({ id, householdId }) => !deleted.changes?.includes(id) && !deleted.households?.includes(householdId)
          )
        : state;
    return changes.reduce<Change[]>(withItem, kept);
}
