import { dueOnBill, readBackup, usualSplit, writeBackup } from "@splitter/ledger";
import { ana, ben, billIn, chi, directory, flat, idOf, inputOf, snapshotOf } from "@splitter/ledger/testing";
import { openRepository, readSnapshot } from "@splitter/storage";
import { openNodeDriver, withFaults } from "@splitter/storage/testing";
import { beforeEach, expect, it } from "vitest";
import * as app from "..";
import { openStore, shownBy } from "../testing/openStore";

const credit = {
    id: idOf(60),
    householdId: flat.id,
    memberId: ana.id,
    holderId: null,
    kind: "kept",
    amountMinor: 500,
    paidOn: "2025-01-01",
    note: null,
};
const members = [{ ...ana, credit: [{ holderId: null, amountMinor: 500 }] }, ben, { ...chi, movedIn: "2024-02-15" }];
const gas = { ...directory.categories[0], id: idOf(30), name: "Gas", builtIn: false };
const wanted = {
    importId: idOf(80),
    householdId: flat.id,
    fileName: "gas.csv",
    categories: [gas],
    bills: ["2024-01", "2024-02", "2024-03"].map((month) => billIn(month, { categoryId: gas.id, amountMinor: 7300 })),
    split: usualSplit(members),
    countsAsPaid: true,
};

let driver, repository, store;
const bills = () => app.selectBills(store.getState()).toReversed();
const log = () => app.selectChanges(store.getState());
const names = () => app.selectCategories(store.getState()).map(({ name }) => name);

beforeEach(async () => {
    driver = withFaults(openNodeDriver());
    repository = await openRepository(driver);
    await repository.replaceAll(snapshotOf([], { members, credits: [credit] }));
    store = await openStore(repository);
});

it("is written once, as one change, paid, and split among those who lived there", async () => {
    await Promise.all([1, 2].map(() => store.dispatch(app.importBills(wanted))));
    expect(bills().map(({ shares }) => shares.map(({ shareMinor }) => shareMinor))).toEqual([
        [3650, 3650],
        [2900, 2900, 1500],
        [2434, 2433, 2433],
    ]);
    expect([log().length, bills().map(dueOnBill), bills()[0].shares[0].payments[0].source]).toEqual([
        1,
        [0, 0, 0],
        "imported",
    ]);
    expect(
        readBackup(writeBackup(await readSnapshot(repository), "2025-07-01T00:00:00.000Z")).backup.snapshot.changes
    ).toEqual(log());
});

it("goes by the latest bill's percentages, and uses no credit even when left unpaid", async () => {
    const split = usualSplit(members, { ...billIn("2025-01"), splitMethod: "percent" });
    await store.dispatch(app.importBills({ ...wanted, split, countsAsPaid: false }));
    expect(bills()[0].shares.map(({ percent }) => percent)).toEqual([6250, 3750]);
    expect(bills().map(dueOnBill)).toEqual([7300, 7300, 7300]);
});

it("gives a former member with no weight their part, though they are archived", async () => {
    const former = { ...ben, archived: true, movedOut: "2024-01-31", defaultWeight: 0 };
    await repository.commit({ members: [former] });
    store = await openStore(repository);
    const split = usualSplit([members[0], former], {
        ...billIn("2025-01", { between: [ana, chi] }),
        splitMethod: "percent",
    });
    await store.dispatch(app.importBills({ ...wanted, split }));
    expect(bills().map(({ shares }) => shares.map(({ shareMinor }) => shareMinor))).toEqual([
        [3650, 3650],
        [7300],
        [7300],
    ]);
});

it("counts a deleted imported payment as work on its bill", async () => {
    await store.dispatch(app.importBills(wanted));
    await store.dispatch(app.deletePayment(bills()[0].id, bills()[0].shares[1].payments[0].id));
    expect((await store.dispatch(app.undoChange(log()[0]))).pending.consequences).toMatchObject([{ edited: true }]);
});

it("is undone with the category that it added", async () => {
    await store.dispatch(app.importBills(wanted));
    await store.dispatch(app.undoChange(log()[0]));
    expect([bills(), names().includes("Gas"), log().length]).toEqual([[], false, 1]);
    expect((await store.dispatch(app.undoChange(log()[0]))).refusal).toEqual({ code: "alreadyUndone" });
});

it("names a bill that was worked on before it is undone, and that bill can be brought back", async () => {
    await store.dispatch(app.importBills(wanted));
    const [bill] = bills();
    await store.dispatch(
        app.editBill(bill.id, { terms: inputOf(bill, { note: "checked" }), seenUpdatedAt: bill.updatedAt })
    );
    const { pending } = await store.dispatch(app.undoChange(log()[0]));
    expect([pending.consequences.map((each) => each.bill.id), bills().length]).toEqual([[bill.id], 3]);
    await store.dispatch(pending.proceed);
    await store.dispatch(app.undoChange(log().at(-1)));
    expect(bills().map(({ note }) => note)).toEqual(["checked"]);
});

it("leaves nothing behind, whichever statement fails", async () => {
    const before = [await readSnapshot(repository), await shownBy(store)];
    for (let failing = 0; ; failing++) {
        let count = 0;
        driver.fails = () => count++ === failing;
        const { ok } = await store.dispatch(app.importBills(wanted));
        driver.fails = () => false;
        if (ok) break;
        expect([await readSnapshot(repository), await shownBy(store)]).toEqual(before);
    }
    expect(bills()).toHaveLength(3);
});
