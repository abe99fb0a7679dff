import type { Snapshot } from "@splitter/ledger";
import { nextId } from "@splitter/ledger/testing";
import type { Repository } from "@splitter/storage";
import {
    selectBills,
    selectChanges,
    selectCredits,
    selectDirectory,
    selectHouseholdIds,
    selectMeterReadings,
} from "../selectors";
import { createLedgerStore, type LedgerStore, type Services } from "../store";
import { loadHistories } from "../thunks/histories";
import { openLedger } from "../thunks/loading";

/** A store that has launched and read every history. Its clock moves on a second with each write. */
export async function openStore(repository: Repository, services: Partial<Services> = {}): Promise<LedgerStore> {
    let time = Date.parse("2025-06-01T00:00:00Z");
    const now = (): string => new Date((time += 1000)).toISOString();
    const store = createLedgerStore({ repository, now, newId: nextId, ...services });
    await store.dispatch(openLedger({ currencyCode: "USD", currencyDecimals: 2 }));
    await store.dispatch(loadHistories(selectHouseholdIds(store.getState())));
    return store;
}

/** Everything that a screen could show from this store. */
export async function shownBy(store: LedgerStore): Promise<Snapshot & { dues: object }> {
    await store.dispatch(loadHistories(selectHouseholdIds(store.getState())));
    const state = store.getState();
    return {
        settings: state.settings,
        ...selectDirectory(state),
        bills: selectBills(state),
        credits: selectCredits(state),
        meterReadings: selectMeterReadings(state),
        changes: selectChanges(state),
        dues: Object.fromEntries(
            state.unpaid.dues.map((due) => [
                [
                    due.memberId,
                    due.creditorId,
                    due.dueDate && (due.dueDate < state.unpaid.summedOn || due.dueDate),
                ].join(),
                due.dueMinor,
            ])
        ),
    };
}
