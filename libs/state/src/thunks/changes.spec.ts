import { totalUse } from "@splitter/ledger";
import { ana, billIn, CREATED, directory, flat, idOf, inputOf, readingsOf, snapshotOf } from "@splitter/ledger/testing";
import { readSnapshot } from "@splitter/storage";
import { createMemoryRepository } from "@splitter/storage/testing";
import { beforeEach, describe, expect, it } from "vitest";
import * as app from "..";
import { openStore } from "../testing/openStore";

const january = billIn("2025-01", { readings: readingsOf(400, 500) });
const february = billIn("2025-02", { readings: readingsOf(500, 600) });
const cottage = { ...flat, id: idOf(2), name: "Cottage" };
const dee = { ...ana, id: idOf(14), householdId: cottage.id, name: "Dee" };
const away = billIn("2025-01", { householdId: cottage.id, between: [dee] });
const secret = (amountMinor) => ({ amountMinor, paidOn: "2025-03-01", note: "secret" });
const payment = { id: idOf(50), billId: january.id, shareId: january.shares[0].id };
const correctBoth = app.editBill(
    january.id,
    { terms: inputOf(january, { readings: readingsOf(400, 590), note: "secret" }), seenUpdatedAt: CREATED },
    [{ bill: february, readings: readingsOf(590, 600) }]
);

let repository, store, dispatch;
const changes = () => app.selectChanges(store.getState());
const bills = () => app.selectBills(store.getState(), flat.id);
const backup = async () => (await dispatch(app.exportBackup())).text;

beforeEach(async () => {
    repository = createMemoryRepository();
    await repository.replaceAll(
        snapshotOf([january, february, away], { households: [flat, cottage], members: [...directory.members, dee] })
    );
    // The clock runs backwards.
    let time = Date.parse("2025-06-01T00:00:00Z");
    store = await openStore(repository, { now: () => new Date((time -= 1000)).toISOString() });
    ({ dispatch } = store);
});

describe("one action is one change", () => {
    it("when a reading is corrected on two bills", async () => {
        const uses = () => bills().map((bill) => totalUse(bill.readings));
        await dispatch(correctBoth);
        expect(uses()).toEqual([10_000, 190_000]);
        expect(changes()).toHaveLength(1);
        await dispatch(app.undoChange(changes()[0]));
        expect(uses()).toEqual([100_000, 100_000]);
    });

    it("which is not taken back in part when one of its bills has moved on", async () => {
        const both = await dispatch(correctBoth);
        const [later, earlier] = bills();
        const edit = await dispatch(
            app.editBill(later.id, { terms: inputOf(later, { note: "n" }), seenUpdatedAt: later.updatedAt })
        );
        expect((await dispatch(both.undo)).refusal.code).toBe("notLatestEdit");
        await dispatch(edit.undo);
        await dispatch(app.deleteBill(later.id));
        expect((await dispatch(both.undo)).refusal.code).toBe("billGone");
        expect(bills()).toEqual([earlier]);
    });

    it("when a missed bill corrects the next one", async () => {
        const missed = billIn("2025-01", { readings: readingsOf(500, 560) });
        const { undo } = await dispatch(
            app.addBill(missed, inputOf(missed), [{ bill: february, readings: readingsOf(560, 600) }])
        );
        expect(changes().map(({ steps }) => steps.map(({ kind }) => kind))).toEqual([["billAdded", "billEdited"]]);
        const paid = await dispatch(
            app.payInFull(missed.id, [app.selectBill(store.getState(), missed.id).shares[0].id], "2025-03-01")
        );
        expect((await dispatch(undo)).refusal.code).toBe("paidSince");
        await dispatch(paid.undo);
        await dispatch(undo);
        expect(bills().map(({ readings }) => readings)).toEqual([february.readings, january.readings]);
    });

    it("when a transfer is deleted", async () => {
        await dispatch(
            app.settle({ householdId: flat.id, creditorId: null, transferId: idOf(52), memberId: ana.id }, secret(6000))
        );
        const paid = bills();
        await dispatch(app.deleteTransfer({ transferId: idOf(52), memberId: ana.id }));
        expect(changes()).toHaveLength(1);
        await dispatch(app.undoChange(changes()[0]));
        expect(bills()).toEqual(paid);
    });
});

it("orders every household's changes as they were stored, whatever the clock says", async () => {
    const ids = [january.id, away.id, february.id];
    for (const id of ids) await dispatch(app.deleteBill(id));
    for (const shown of [store, await openStore(repository)]) {
        expect(app.selectChanges(shown.getState()).map(({ steps }) => steps[0].billId)).toEqual(ids);
    }
});

describe("erasing for good", () => {
    it("reaches the copy of a payment in a bill that was deleted and brought back", async () => {
        await dispatch(app.savePayment(payment, secret(100)));
        await dispatch(app.savePayment(payment, { ...secret(200), note: "secret too" }));
        await dispatch((await dispatch(app.deleteBill(january.id))).undo);
        await dispatch(app.deletePayment(january.id, payment.id));
        await dispatch(app.eraseDeleted(changes().at(-1)));
        expect(await backup()).not.toContain("secret");
        expect(changes()).toMatchObject([{ steps: [{ bill: january }] }]);
    });

    it("takes a bill out of an action, and leaves the other bill's step to be reverted", async () => {
        await dispatch(correctBoth);
        await dispatch(app.deleteBill(january.id));
        await dispatch(app.eraseDeleted(changes().at(-1)));
        expect(await backup()).not.toMatch(new RegExp(`secret|${january.id}`));
        await dispatch(app.undoChange(changes()[0]));
        expect(bills().map(({ readings }) => readings)).toEqual([february.readings]);
    });
});

it.each([
    ["bill", (held) => ({ ...away, id: held.id })],
    ["share", (held) => ({ ...away, shares: [{ ...away.shares[0], id: held.shares[0].id }] })],
    ["payment", (held) => ({ ...away, shares: [{ ...away.shares[0], payments: held.shares[0].payments }] })],
])("does not bring a bill back over another's %s", async (_, withIdOf) => {
    const { writes } = await dispatch(app.savePayment(payment, secret(100)));
    const { undo } = await dispatch(app.deleteBill(january.id));
    await repository.commit({ deleted: { bills: [away.id] }, bills: [withIdOf(writes.bills[0])] });
    const before = await readSnapshot(repository);
    expect((await dispatch(undo)).refusal.code).toBe("idTaken");
    expect(await readSnapshot(repository)).toEqual(before);
});
