import { type Day, monthOf, shiftDay } from "@splitter/ledger";
import type { Repository } from "@splitter/storage";
import { selectBill, selectHousehold } from "../selectors";
import { changesRead, firstPageRead, type HistoryPage, olderPageRead } from "../slices/events";
import type { Thunk } from "../store";

/** A long history starts with a screenful. Each later page is small enough not to hold up a tap or a write. */
const [FIRST_PAGE_BILLS, PAGE_BILLS] = [16, 300];

async function startOfPage(
    repository: Repository,
    householdId: string,
    size: number,
    before?: Day
): Promise<Day | null> {
    const end = await repository.readNthPeriodEnd({ householdId, to: before && shiftDay(before, { days: -1 }) }, size);
    return end && `${monthOf(end)}-01`;
}

async function readPage(repository: Repository, householdId: string, before?: Day): Promise<HistoryPage> {
    let from = await startOfPage(repository, householdId, PAGE_BILLS, before);
    if (from && !before) from = await startOfPage(repository, householdId, FIRST_PAGE_BILLS);
    return {
        householdId,
        from,
        bills: await repository.readBills({ householdId, lastDayFrom: from, lastDayBefore: before }),
    };
}

export function beginHistories(householdIds: readonly string[]): Thunk<void> {
    return (dispatch, getState, { repository, turns }) =>
        turns.runExclusive(async () => {
            if (!getState().changes) dispatch(changesRead(await repository.readChanges({})));
            for (const householdId of householdIds.filter((id) => !getState().histories[id])) {
                const credits = await repository.readCredits({ householdId });
                const meterReadings = await repository.readMeterReadings({ householdId });
                dispatch(firstPageRead({ ...(await readPage(repository, householdId)), credits, meterReadings }));
            }
        });
}

function loadOlderPage(householdId: string): Thunk<void> {
    return (dispatch, getState, { repository, turns }) =>
        turns.runExclusive(async () => {
            const history = getState().histories[householdId];
            const before = history?.olderPages.at(-1)?.from ?? history?.completeFrom;
            if (before) dispatch(olderPageRead(await readPage(repository, householdId, before)));
        });
}

/** Each page takes a turn of its own, so a write, a deletion or a restore can come in between. */
export function loadHistories(householdIds: readonly string[]): Thunk<void> {
    return async (dispatch, getState) => {
        const nextUnread = (): string | undefined =>
            householdIds.find(
                (id) => selectHousehold(getState(), id) && getState().histories[id]?.completeFrom !== null
            );
        await dispatch(beginHistories(householdIds));
        for (let id = nextUnread(); id; id = nextUnread())
            await dispatch(getState().histories[id] ? loadOlderPage(id) : beginHistories([id]));
    };
}

/** For a bill reached by its address or a reminder, before anything says which household it is in. */
export function loadHistoryOfBill(billId: string): Thunk<void> {
    return async (dispatch, getState, { repository }) => {
        if (selectBill(getState(), billId)) return;
        const householdIds = (await repository.readBills({ ids: [billId] })).map((bill) => bill.householdId);
        await dispatch(beginHistories(householdIds));
        if (!selectBill(getState(), billId)) await dispatch(loadHistories(householdIds));
    };
}
