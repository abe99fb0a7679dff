import { type Currency, defaultSettings, deletedBillsIn, seedCategories, SERIES_TAIL } from "@splitter/ledger";
import type { BillCount, BillQuery } from "@splitter/storage";
import { selectBill } from "../selectors";
import { changesRead, historyRead, ledgerOpened, seriesTailsRead } from "../slices/events";
import type { Thunk } from "../store";

/** The first launch stores the settings and the built-in categories together, so they are seeded once. */
export function openLedger(regionCurrency: Currency): Thunk<void> {
    return (dispatch, _, { repository, turns, newId }) =>
        turns.runExclusive(async () => {
            let settings = await repository.readSettings();
            if (!settings) {
                settings = defaultSettings(regionCurrency);
                await repository.commit({ settings, categories: seedCategories(newId) });
            }
            const directory = await repository.readDirectory();
            dispatch(ledgerOpened({ settings, directory, unpaid: await repository.readBills({ notFullyPaid: true }) }));
        });
}

export function loadSeriesTails(): Thunk<void> {
    return (dispatch, getState, { repository, turns }) =>
        turns.runExclusive(async () => {
            if (getState().seriesTails.needsReading)
                dispatch(seriesTailsRead(await repository.readBills({ latestOfEachSeries: SERIES_TAIL })));
        });
}

export function loadHistories(householdIds: readonly string[]): Thunk<void> {
    return (dispatch, getState, { repository, turns }) =>
        turns.runExclusive(async () => {
            if (!getState().changes) dispatch(changesRead(await repository.readChanges({})));
            for (const householdId of householdIds) {
                if (getState().bills.histories[householdId]) continue;
                const bills = await repository.readBills({ householdId });
                const credits = await repository.readCredits({ householdId });
                const meterReadings = await repository.readMeterReadings({ householdId });
                dispatch(historyRead({ householdId, bills, credits, meterReadings }));
            }
        });
}

/** For a bill reached by its address or a reminder, before anything says which household it is in. */
export function loadHistoryOfBill(billId: string): Thunk<void> {
    return async (dispatch, getState, { repository }) => {
        if (selectBill(getState(), billId)) return;
        const bills = await repository.readBills({ ids: [billId] });
        await dispatch(loadHistories(bills.map((bill) => bill.householdId)));
    };
}

/** One real amount, to show what a change of decimals would do to it. Deleted bills can come back, so they count. */
export function findSampleAmount(): Thunk<number | null> {
    return async (_dispatch, _getState, { repository }) => {
        const [bill] = await repository.readBills({ lastAdded: true });
        const stored = bill ?? (await repository.readCredits({})).at(-1);
        if (stored) return stored.amountMinor;
        return deletedBillsIn(await repository.readChanges({}))[0]?.amountMinor ?? null;
    };
}

export const countBills =
    (query: BillQuery): Thunk<BillCount> =>
    (_dispatch, _getState, { repository }) =>
        repository.countBills(query);

/** The bills and readings that show a category's unit. */
export const countCategoryUses =
    (categoryId: string): Thunk<{ bills: number; readings: number }> =>
    async (_dispatch, _getState, { repository }) => ({
        bills: (await repository.countBills({ categoryId })).bills,
        readings: (await repository.readMeterReadings({})).filter((reading) => reading.categoryId === categoryId)
            .length,
    });
