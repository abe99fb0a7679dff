import {
    type Currency,
    type Books,
    type Day,
    type Instant,
    shiftDay,
    defaultSettings,
    deletedBillsIn,
    seedCategories,
    SERIES_TAIL,
} from "@splitter/ledger";
import type { BillCount, BillQuery } from "@splitter/storage";
import { selectMembersOf } from "../selectors";
import { duesRead, ledgerOpened, seriesTailsRead } from "../slices/events";
import type { Thunk } from "../store";
import { olderBills } from "./histories";

/** In no time zone is it an earlier day. */
export const earliestToday = (now: Instant): Day => shiftDay(now.slice(0, 10), { days: -1 });

/** The first launch stores the settings and the built-in categories together, so they are seeded once. */
export function openLedger(regionCurrency: Currency): Thunk<void> {
    return (dispatch, _, { repository, turns, newId, now }) =>
        turns.runExclusive(async () => {
            const summedOn = earliestToday(now());
            let [settings, directory, dues, upcoming] = await Promise.all([
                repository.readSettings(),
                repository.readDirectory(),
                repository.readDues(summedOn),
                repository.readBills({ dueFrom: summedOn }),
            ]);
            if (!settings) {
                settings = defaultSettings(regionCurrency);
                await repository.commit({ settings, categories: seedCategories(newId) });
                directory = await repository.readDirectory();
            }
            dispatch(ledgerOpened({ settings, directory, dues, summedOn, upcoming }));
        });
}

/** Reads and writes nothing, but has SQLite compile what the first taps will use while it would otherwise be idle. */
export const prepareStatements =
    (): Thunk<void> =>
    async (_dispatch, _getState, { repository }) => {
        await repository.commit({});
        await repository.readBills({ ids: [] });
        await repository.readBillPage(olderBills("", { before: "" }), 0, 0);
    };

/** Reads what only the repository knows after a write: the last bills of each series, and which due is longest overdue. */
export function refreshRound(): Thunk<void> {
    return (dispatch, getState, { repository, turns }) =>
        turns.runExclusive(async () => {
            const {
                seriesTails,
                unpaid: { summedOn, hasChanged },
            } = getState();
            if (hasChanged) dispatch(duesRead({ dues: await repository.readDues(summedOn), summedOn }));
            if (seriesTails.needsReading)
                dispatch(seriesTailsRead(await repository.readBills({ latestOfEachSeries: SERIES_TAIL })));
        });
}

/** What a transfer can be spread over, without waiting for the whole history. */
export const readOpenBooks =
    (householdId: string): Thunk<Books> =>
    (_dispatch, getState, { repository, turns }) =>
        turns.runExclusive(async () => {
            const owedBy = selectMembersOf(getState(), householdId).map(({ id }) => id);
            const [bills, credits] = await Promise.all([
                repository.readBills({ owedBy }),
                repository.readCredits({ householdId }),
            ]);
            return { bills, credits };
        });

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
