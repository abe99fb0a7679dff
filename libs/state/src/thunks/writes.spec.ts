import { backedUpAt, dueOnBill, LIMITS, readBackup } from "@splitter/ledger";
import {
    ana,
    ben,
    billIn,
    chi,
    CREATED,
    ELECTRICITY,
    flat,
    idOf,
    INTERNET,
    readingsOf,
    snapshotOf,
    inputOf,
    WATER,
} from "@splitter/ledger/testing";
import { readSnapshot } from "@splitter/storage";
import { createMemoryRepository } from "@splitter/storage/testing";
import { beforeEach, describe, expect, it } from "vitest";
import * as app from "..";
import { openStore } from "../testing/openStore";

const january = billIn("2025-01", { paid: [1500] });
const february = billIn("2025-02", { categoryId: WATER });
const [share] = january.shares;
const paying = (amountMinor, note = null) => ({ amountMinor, paidOn: "2025-03-01", note });
const pay = (id, amountMinor) => app.savePayment({ id, billId: january.id, shareId: share.id }, paying(amountMinor));
const restore = (snapshot, confirmed = false) =>
    app.restoreBackup({ snapshot }, { confirmLock: async () => confirmed });

let repository, store, dispatch;
const stored = () => readSnapshot(repository);
const bill = (id = january.id) => app.selectBill(store.getState(), id);
const edit = (changes) =>
    app.editBill(january.id, { terms: inputOf(bill(), changes), seenUpdatedAt: bill().updatedAt });
const together = async (...writes) =>
    (await Promise.all(writes.map(dispatch))).map(({ refusal }) => refusal?.code ?? "ok");
const codeOf = async (write) => (await together(write))[0];

beforeEach(async () => {
    repository = createMemoryRepository();
    await repository.replaceAll(snapshotOf([january, february]));
    store = await openStore(repository);
    ({ dispatch } = store);
});

describe("two writes at once", () => {
    it("never overpay a share", async () => {
        expect(
            await together(pay(idOf(50), 2500), pay(idOf(51), 1), app.payInFull(january.id, [share.id], "2025-03-01"))
        ).toEqual(["ok", "moreThanDue", "ok"]);
        expect((await stored()).bills[0].shares[0].payments.map(({ amountMinor }) => amountMinor)).toEqual([
            1500, 2500,
        ]);
    });

    it("never let an edit slip under a payment, or drop one", async () => {
        expect(await together(pay(idOf(50), 2500), edit({ amountMinor: 9000 }), edit({ amountMinor: 15_000 }))).toEqual(
            ["ok", "overpaid", "ok"]
        );
        expect(dueOnBill((await stored()).bills[0])).toBe(11_000);
    });

    it("write a bill, a payment or a transfer once", async () => {
        const writes = [
            app.addBill({ id: idOf(50), householdId: flat.id }, inputOf(january)),
            pay(idOf(51), 100),
            app.settle(
                { householdId: flat.id, creditorId: null, transferId: idOf(52), memberId: ben.id },
                paying(4000)
            ),
        ];
        expect(new Set(await together(...writes, ...writes))).toEqual(new Set(["ok"]));
        expect(await repository.countBills({})).toEqual({ bills: 3, payments: 3 });
        expect((await stored()).changes).toEqual([]);
    });

    it("never undo each other", async () => {
        expect(await together(edit({ note: "first" }), edit({ amountMinor: 15_000 }))).toEqual([
            "ok",
            "changedMeanwhile",
        ]);
        expect(await together(app.deleteBill(january.id), edit({ note: "late" }), pay(idOf(50), 1))).toEqual([
            "ok",
            "billGone",
            "billGone",
        ]);
        await together(app.changeSettings({ theme: "dark" }), app.changeSettings({ language: "vi" }));
        expect(await stored()).toMatchObject({ bills: [february], settings: { theme: "dark", language: "vi" } });
    });
});

describe("taking things back", () => {
    it("undoes a transfer as one, leaving no record", async () => {
        const { undo } = await dispatch(
            app.settle({ householdId: flat.id, creditorId: null, transferId: idOf(52), memberId: ana.id }, paying(6000))
        );
        expect(await repository.countBills({ transferId: idOf(52) })).toEqual({ bills: 2, payments: 3 });
        await dispatch(undo);
        expect(await stored()).toMatchObject({ bills: [january, february], changes: [] });
    });

    it("brings a deleted bill back whole, once", async () => {
        const { undo } = await dispatch(app.deleteBill(january.id));
        expect(await together(undo, undo)).toEqual(["ok", "alreadyUndone"]);
        expect(bill()).toEqual(january);
    });

    it("reverts edits latest first, under the rules for saving", async () => {
        const first = await dispatch(edit({ amountMinor: 30_000 }));
        const second = await dispatch(edit({ note: "n", readings: readingsOf(1, 2) }));
        const paid = await dispatch(pay(idOf(50), 8500));
        expect(await together(first.undo, second.undo, first.undo, paid.undo, first.undo)).toEqual([
            "notLatestEdit",
            "ok",
            "overpaid",
            "ok",
            "ok",
        ]);
        expect({ ...bill(), updatedAt: CREATED }).toEqual(january);
    });

    it("brings a deleted payment back only if it still fits, and says why not", async () => {
        const { undo } = await dispatch(app.deletePayment(january.id, share.payments[0].id));
        const paid = await dispatch(pay(idOf(50), 3000));
        expect((await dispatch(undo)).refusal).toEqual({ code: "moreThanDue", dueMinor: 1000 });
        await dispatch(paid.undo);
        const leftOut = await dispatch(edit({ parts: [{ memberId: ben.id, weight: 1 }] }));
        expect((await dispatch(undo)).refusal).toEqual({ code: "notOnBill", name: "Ana" });
        await dispatch(leftOut.undo);
        const deleted = await dispatch(app.deleteBill(january.id));
        expect(await together(undo, deleted.undo, undo)).toEqual(["billGone", "ok", "ok"]);
        expect(bill().shares[0].payments).toEqual(share.payments);
    });

    it("keeps a deleted bill's members and category until it is erased", async () => {
        const deletions = [await dispatch(app.deleteBill(january.id)), await dispatch(app.deleteBill(february.id))];
        const records = [{ memberId: chi.id }, { categoryId: ELECTRICITY }];
        for (const attempt of [app.checkDeletion, app.deleteRecord]) {
            expect(await together(...records.map(attempt))).toEqual(["memberOnDeletedBill", "categoryOnDeletedBill"]);
        }
        await together(...deletions.map(({ writes }) => app.eraseDeleted(writes.changes[0])));
        expect(await together(...records.map(app.checkDeletion))).toEqual(["ok", "ok"]);
        expect((await stored()).members).toContainEqual(chi);
        expect(await together(...records.map(app.deleteRecord))).toEqual(["ok", "ok"]);
        expect((await stored()).members).toEqual([ana, ben]);
    });

    it("erases a deleted bill with all its records and no others", async () => {
        await dispatch(edit({ note: "secret" }));
        const other = await dispatch(app.deleteBill(february.id));
        const { writes, undo } = await dispatch(app.deleteBill(january.id));
        await dispatch(app.eraseDeleted(writes.changes[0]));
        expect((await stored()).changes).toEqual(other.writes.changes);
        expect(await codeOf(undo)).toBe("gone");
    });
});

describe("members, categories and settings", () => {
    it("blocks deleting what bills use, and archives it instead", async () => {
        const writes = [
            app.deleteRecord({ memberId: ana.id }),
            app.deleteRecord({ categoryId: WATER }),
            app.deleteRecord({ categoryId: INTERNET }),
            app.archiveMember(ana.id, true),
        ];
        expect(await together(...writes)).toEqual(["memberInUse", "categoryInUse", "ok", "ok"]);
        expect(
            app.selectDebts(store.getState(), "2025-06-01").find(({ memberId }) => memberId === ana.id).dueMinor
        ).toBe(6500);
    });

    it("seeds the built-in categories once, and not after a restore", async () => {
        const fresh = createMemoryRepository();
        await openStore(fresh);
        const again = await openStore(fresh);
        expect((await fresh.readDirectory()).categories.map(({ name, unit }) => `${name} ${unit}`)).toEqual([
            "Electricity kWh",
            "Water m³",
            "Internet ",
            "Other ",
        ]);
        await again.dispatch(restore(snapshotOf([], { categories: [] })));
        expect(app.selectCategories((await openStore(fresh)).getState())).toEqual([]);
    });

    it.each([
        [true, false, false, true],
        [false, true, false, false],
        [false, true, true, true],
        [false, false, true, false],
    ])(
        "with the lock %s here and %s in the file, and a check that gives %s, a restore leaves it %s",
        async (here, inFile, check, after) => {
            await dispatch(app.changeSettings({ faceLock: here }));
            await dispatch(
                restore(snapshotOf([], { settings: { ...snapshotOf().settings, faceLock: inFile } }), check)
            );
            expect((await stored()).settings.faceLock).toBe(after);
        }
    );
});

it.each([
    ["2025-02-30", "impossibleDate"],
    ["2200-01-01", "yearOutOfRange"],
])("refuses to pay in full on %s", async (day, code) => {
    expect(await codeOf(app.payInFull(january.id, [share.id], day))).toBe(code);
});

it("can back up and restore the longest, largest and oddest things that it can store", async () => {
    const odd = (length) =>
        Array.from(`👨‍👩‍👧 "'\\\n\t<&%_\u2028Ệ{[`.repeat(40))
            .slice(0, length - 1)
            .join("") + "𠮷";
    const readings = {
        previous: 0,
        current: LIMITS.reading,
        estimated: true,
        oldMeter: { previous: 1, current: LIMITS.reading },
    };
    const writes = [
        app.saveHousehold(flat.id, {
            ...flat,
            name: odd(60),
            address: odd(200),
            cycleLength: "bimonthly",
            cycleStartMonth: 2,
        }),
        app.saveMember(ana, { name: odd(40), note: "cut\u0000here \ud83d e\u0301\r\n\ufffd!", defaultWeight: 10_000 }),
        app.saveCategory(ELECTRICITY, { name: odd(40), unit: odd(12), icon: "x", color: "#abc" }),
        edit({
            amountMinor: LIMITS.amountMinor,
            readings,
            note: odd(500),
            periodStart: "1900-01-01",
            dueDate: "2199-12-31",
        }),
        app.settle(
            { householdId: flat.id, creditorId: null, transferId: idOf(52), memberId: ben.id },
            paying(30_000_000, odd(500))
        ),
        app.deletePayment(january.id, share.payments[0].id),
        app.deleteBill(february.id),
    ];
    expect(new Set(await together(...writes))).toEqual(new Set(["ok"]));
    const before = await stored();
    expect(before.members[0].note).toBe("cuthere  é\n!");
    expect(before.households[0].name).toBe(odd(60));

    const { text, createdAt } = await dispatch(app.exportBackup());
    await dispatch(app.deleteHousehold(flat.id));
    await dispatch(restore(readBackup(Buffer.from(text).toString()).backup.snapshot));
    expect(await stored()).toEqual({ ...before, settings: { ...before.settings, ...backedUpAt(createdAt) } });
});
