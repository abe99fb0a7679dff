import {
    combineReducers,
    configureStore,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from "@reduxjs/toolkit";
import type { Instant } from "@splitter/ledger";
import type { Repository } from "@splitter/storage";
import { Mutex } from "async-mutex";
import { historiesReducer } from "./slices/histories";
import { unpaidReducer } from "./slices/unpaid";
import { changesReducer } from "./slices/changes";
import { directory } from "./slices/directory";
import { seriesTailsReducer } from "./slices/seriesTails";
import { settings } from "./slices/settings";
import { splitPreview } from "./slices/splitPreview";

export interface Services {
    repository: Repository;
    now: () => Instant;
    newId: () => string;
}

/** `turns` lets one write or load run at a time, from its first read to its update of the store. */
type ThunkServices = Services & { turns: Mutex };

const reducer = combineReducers({
    settings,
    directory,
    unpaid: unpaidReducer,
    histories: historiesReducer,
    changes: changesReducer,
    seriesTails: seriesTailsReducer,
    splitPreview,
});

export type LedgerState = ReturnType<typeof reducer>;
export type LedgerDispatch = ThunkDispatch<LedgerState, ThunkServices, UnknownAction>;
export type LedgerStore = Store<LedgerState> & { dispatch: LedgerDispatch };
export type Thunk<Result> = ThunkAction<Promise<Result>, LedgerState, ThunkServices, UnknownAction>;

export function createLedgerStore(services: Services): LedgerStore {
    const extraArgument: ThunkServices = { ...services, turns: new Mutex() };
    return configureStore({
        reducer,
        // The data stays in the app: no browser extension gets to see it.
        devTools: false,
        // The development checks would walk a whole history on every action.
        middleware: (defaults) =>
            defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
    });
}
