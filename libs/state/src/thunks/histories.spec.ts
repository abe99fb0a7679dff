import { arrearsOf, debtsOf, duesOf, neighboursOf, newestFirst, partsWhere } from "@splitter/ledger";
import { inputOf, nextId, seededHistory } from "@splitter/ledger/testing";
import { openRepository } from "@splitter/storage";
import { openNodeDriver } from "@splitter/storage/testing";
import { beforeEach, expect, it, vi } from "vitest";
import * as app from "..";
import { openStore, shownBy } from "../testing/openStore";

const history = seededHistory({ seed: 3, bills: 1480, members: 2, openBills: 1380 });
const [{ id: householdId }] = history.households;
const oldest = history.bills[0];
oldest.shares[0].payments[0].paidOn = "2025-12-20";

const now = () => "2026-01-10T00:00:00.000Z";
let repository, store;
beforeEach(async () => {
    repository = await openRepository(openNodeDriver());
    await repository.replaceAll(history);
    store = app.createLedgerStore({ repository, now, newId: nextId });
    await store.dispatch(app.openLedger(history.settings));
    await store.dispatch(app.beginHistories([householdId]));
});

it("launches with the sums of what is unpaid, and only the bills still to fall due", () => {
    const state = store.getState();
    expect(arrearsOf(app.selectDues(state), "2026-01-10")).toEqual(arrearsOf(duesOf(history.bills), "2026-01-10"));
    expect(app.selectUpcomingBills(state)).toEqual(history.bills.slice(-4).filter((bill) => duesOf([bill]).length > 0));
});

it("moves the day that a member is late from once their oldest bill is gone", async () => {
    const [gone, ...rest] = history.bills.filter((bill) => duesOf([bill]).length > 0);
    await store.dispatch(app.deleteBill(gone.id));
    await store.dispatch(app.refreshRound());
    expect(app.selectDebts(store.getState(), "2026-01-10")).toEqual(debtsOf(duesOf(rest), "2026-01-10"));
    expect(app.selectDues(store.getState()).length).toBeLessThanOrEqual(4);
});

it("starts with the latest months, with every payment made in them, and offers nothing to total", () => {
    const state = store.getState();
    const from = app.selectCompleteFrom(state, householdId);
    expect(app.selectLatestBills(state, householdId)).toEqual(history.bills.slice(-20).sort(newestFirst));
    expect(app.selectHistoryIndex(state, householdId).payments.filter(({ day }) => day >= from)).toHaveLength(
        partsWhere(history.bills, ({ paidOn }) => paidOn >= from).length
    );
    expect(app.selectBills(state, householdId)).toEqual([]);
});

it("gives an older bill without the rest, counts it in no list until then, and once afterwards", async () => {
    const [bill, latest] = [history.bills[200], app.selectLatestBills(store.getState())];
    await store.dispatch(app.loadBill(bill.id));
    const state = store.getState();
    expect([app.selectBill(state, bill.id), app.selectLatestBills(state), app.selectBills(state)]).toEqual([
        bill,
        latest,
        [],
    ]);
    expect(neighboursOf(app.selectSeries(state, householdId, bill.categoryId), bill)).toEqual({});
    await store.dispatch(app.loadHistories([householdId]));
    expect(app.selectBills(store.getState())).toEqual(history.bills.toSorted(newestFirst));
});

it("ends up whole when writes come between its pages", async () => {
    const loading = Promise.all([1, 2].map(() => store.dispatch(app.loadHistories([householdId]))));
    for (const bill of [history.bills[5], history.bills[700]]) {
        await store.dispatch(
            app.editBill(bill.id, { terms: inputOf(bill, { note: "checked" }), seenUpdatedAt: bill.updatedAt })
        );
    }
    await store.dispatch(app.deleteBill(history.bills[600].id));
    await loading;
    expect(await shownBy(store)).toEqual(await shownBy(await openStore(repository, { now })));
    expect(app.selectBills(store.getState())).toHaveLength(1479);
});

/** Loads the rest, and does the work once its first page has been read but not yet unpacked. */
function loadAround(work) {
    let working;
    return store.dispatch(app.loadHistories([householdId], () => (working ??= work())));
}

it("keeps the edits and deletions of bills whose page had already been read", async () => {
    const [edited, deleted, returned] = history.bills.slice(5);
    await loadAround(async () => {
        const edit = { terms: inputOf(edited, { note: "checked" }), seenUpdatedAt: edited.updatedAt };
        await store.dispatch(app.editBill(edited.id, edit));
        await store.dispatch(app.deleteBill(deleted.id));
        await store.dispatch((await store.dispatch(app.deleteBill(returned.id))).undo);
    });
    expect(await shownBy(store)).toEqual(await shownBy(await openStore(repository, { now })));
    expect(app.selectBills(store.getState())).toHaveLength(1479);
});

it("drops the pages that it had read before a restore", async () => {
    const snapshot = { ...history, bills: history.bills.slice(100) };
    await loadAround(async () => {
        await store.dispatch(app.restoreBackup({ snapshot }, {}));
        await store.dispatch(app.beginHistories([householdId]));
    });
    expect(app.selectBills(store.getState())).toEqual(snapshot.bills.toSorted(newestFirst));
});

it("reads each page once for two screens, and tries again after a failure", async () => {
    const readBillPage = vi.spyOn(repository, "readBillPage").mockRejectedValueOnce(new Error("disk I/O error"));
    const load = () => store.dispatch(app.loadHistories([householdId]));
    await expect(load()).rejects.toThrow("disk I/O error");
    await Promise.all([load(), load()]);
    expect([readBillPage.mock.calls.length, app.selectBills(store.getState()).length]).toEqual([4, 1480]);
});
