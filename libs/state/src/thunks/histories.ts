import { type Bill, monthOf } from "@splitter/ledger";
import type { BillPage, BillQuery, Repository } from "@splitter/storage";
import { selectBill, selectHousehold } from "../selectors";
import {
    changesRead,
    type FirstPage,
    firstPageRead,
    olderBillsRead,
    soughtBillRead,
    type Unread,
} from "../slices/events";
import type { Thunk } from "../store";
import { whenSent } from "./nextTask";

/** A longer history starts with a screenful. */
const [MOST_READ_AT_ONCE, SCREENFUL] = [300, 16];
/** Few enough not to hold up a tap or a write. */
const PAGE_BILLS = 200;
/** About as many as SQLite reads while the first screenful is drawn, when nothing can be tapped. */
const HEAD_START_BILLS = 1000;

/** Awaited before each older page is unpacked, to let the screen go first. */
type Pause = () => Promise<void>;

export const olderBills = (householdId: string, { before }: Unread): BillQuery => ({
    householdId,
    lastDayBefore: before,
});

const headStarts = new WeakMap<Unread, Promise<BillPage | null>>();
/** Several screens may wait for the same history. */
const underWay = new WeakMap<Unread, Promise<void>>();

async function readFirstPage(repository: Repository, householdId: string): Promise<FirstPage> {
    const [credits, meterReadings, isLong, screenfulEnd] = await Promise.all([
        repository.readCredits({ householdId }),
        repository.readMeterReadings({ householdId }),
        repository.readNthPeriodEnd({ householdId }, MOST_READ_AT_ONCE).then(Boolean),
        repository.readNthPeriodEnd({ householdId }, SCREENFUL),
    ]);
    const unread = isLong && screenfulEnd ? { before: `${monthOf(screenfulEnd)}-01` } : null;
    const bills = await repository.readBills({ householdId, lastDayFrom: unread?.before });
    return { householdId, unread, bills, credits, meterReadings };
}

async function giveHeadStart(repository: Repository, pages: readonly FirstPage[]): Promise<void> {
    const page = pages.find(({ unread }) => unread);
    if (!page?.unread) return;
    // If it fails, those bills are read again like any others.
    const reading = repository
        .readBillPage(olderBills(page.householdId, page.unread), 0, HEAD_START_BILLS)
        .catch(() => null);
    headStarts.set(page.unread, reading);
    await whenSent(reading);
}

/** To be dispatched inside a turn. */
function readFirstPages(householdIds: readonly string[]): Thunk<void> {
    return async (dispatch, getState, { repository }) => {
        const pages: FirstPage[] = [];
        async function readPages(): Promise<void> {
            for (const id of householdIds)
                if (!getState().histories[id]) pages.push(await readFirstPage(repository, id));
        }
        const [changes] = await Promise.all([getState().changes ? null : repository.readChanges({}), readPages()]);
        await giveHeadStart(repository, pages);
        if (changes) dispatch(changesRead(changes));
        for (const page of pages) dispatch(firstPageRead(page));
    };
}

export function beginHistories(householdIds: readonly string[]): Thunk<void> {
    return (dispatch, _getState, { turns }) => turns.runExclusive(() => dispatch(readFirstPages(householdIds)));
}

/** Each page takes a turn of its own, so a write, a deletion or a restore can come in between. */
function readOlderBills(householdId: string, unread: Unread, pause: Pause): Thunk<void> {
    return async (dispatch, getState, { repository, turns }) => {
        const isWanted = (): boolean => getState().histories[householdId]?.unread === unread;
        const readPage = (start: number): Promise<BillPage> =>
            turns.runExclusive(() => repository.readBillPage(olderBills(householdId, unread), start, PAGE_BILLS));
        const bills: Bill[] = [];
        let page: BillPage | null = (await headStarts.get(unread)) ?? (await readPage(0));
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
export function loadBill(billId: string): Thunk<void> {
    return (dispatch, getState, { repository, turns }) =>
        turns.runExclusive(async () => {
            const [bill] = await repository.readBills({ ids: [billId] });
            if (!bill) return;
            await dispatch(readFirstPages([bill.householdId]));
            if (!selectBill(getState(), billId)) dispatch(soughtBillRead(bill));
        });
}
