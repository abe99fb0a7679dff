import { type Bill, monthOf } from "@splitter/ledger";
import type { BillPage } from "@splitter/storage";
import { selectBill, selectHousehold } from "../selectors";
import { changesRead, firstPageRead, olderBillsRead } from "../slices/events";
import type { Unread } from "../slices/histories";
import type { Thunk } from "../store";

/** A longer history starts with a screenful. */
const [MOST_READ_AT_ONCE, SCREENFUL] = [300, 16];
/** Few enough not to hold up a tap or a write. */
const PAGE_BILLS = 200;

/** Awaited before each older page is unpacked, to let the screen go first. */
type Pause = () => Promise<void>;

/** To be called inside a turn. */
function readFirstPage(householdId: string): Thunk<void> {
    return async (dispatch, getState, { repository }) => {
        const [changes, credits, meterReadings, isLong, screenfulEnd] = await Promise.all([
            getState().changes ?? repository.readChanges({}),
            repository.readCredits({ householdId }),
            repository.readMeterReadings({ householdId }),
            repository.readNthPeriodEnd({ householdId }, MOST_READ_AT_ONCE).then(Boolean),
            repository.readNthPeriodEnd({ householdId }, SCREENFUL),
        ]);
        const from = isLong && screenfulEnd ? `${monthOf(screenfulEnd)}-01` : null;
        const bills = await repository.readBills({ householdId, lastDayFrom: from });
        dispatch(changesRead(changes));
        dispatch(firstPageRead({ householdId, from, bills, credits, meterReadings }));
    };
}

export function beginHistories(householdIds: readonly string[]): Thunk<void> {
    return (dispatch, getState, { turns }) =>
        turns.runExclusive(async () => {
            for (const id of householdIds) if (!getState().histories[id]) await dispatch(readFirstPage(id));
        });
}

/** Each page takes a turn of its own, so a write, a deletion or a restore can come in between. */
function readOlderBills(householdId: string, unread: Unread, pause: Pause): Thunk<void> {
    return async (dispatch, getState, { repository, turns }) => {
        const isWanted = (): boolean => getState().histories[householdId]?.unread === unread;
        const readPage = (start: number): Promise<BillPage> =>
            turns.runExclusive(() =>
                repository.readBillPage({ householdId, lastDayBefore: unread.before }, start, PAGE_BILLS)
            );
        const bills: Bill[] = [];
        let page: BillPage | null = await readPage(0);
        while (page && isWanted()) {
            const { next, unpack }: BillPage = page;
            [page] = await Promise.all([
                next === null ? null : readPage(next),
                pause().then(() => bills.push(...unpack())),
            ]);
        }
        await turns.runExclusive(() => isWanted() && dispatch(olderBillsRead({ householdId, bills })));
    };
}

/** Several screens may wait for the same history. */
const underWay = new WeakMap<Unread, Promise<void>>();

export function loadHistories(householdIds: readonly string[], pause: Pause = async () => undefined): Thunk<void> {
    return async (dispatch, getState) => {
        const nextUnread = (): string | undefined =>
            householdIds.find((id) => selectHousehold(getState(), id) && getState().histories[id]?.unread !== null);
        await dispatch(beginHistories(householdIds));
        for (let id = nextUnread(); id; id = nextUnread()) {
            const unread = getState().histories[id]?.unread;
            if (unread && !underWay.has(unread)) {
                const reading = dispatch(readOlderBills(id, unread, pause)).finally(() => underWay.delete(unread));
                underWay.set(unread, reading);
            }
            await (unread ? underWay.get(unread) : dispatch(beginHistories([id])));
        }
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
