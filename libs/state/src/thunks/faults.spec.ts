import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { planBillDeletion, planNewBill } from "@splitter/ledger";
import {
    ana,
    billIn,
    CREATED,
    directory,
    ELECTRICITY,
    flat,
    idOf,
    listing,
    madeUpFile,
    readingsOf,
    seededHistory,
    snapshotOf,
    stamp,
    inputOf,
} from "@splitter/ledger/testing";
import { openRepository } from "@splitter/storage";
import { damageIn, isCommit, openNodeDriver, readWithFiles, withFaults } from "@splitter/storage/testing";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import {
    addBill,
    applyCredit,
    deleteTransfer,
    editTransfer,
    payBack,
    changeSettings,
    deleteBill,
    deleteHousehold,
    deleteMeterReading,
    deletePayment,
    editAttachments,
    editBill,
    eraseDeleted,
    payInFull,
    restoreBackup,
    saveMember,
    saveMeterReading,
    savePayment,
    settle,
    undoChange,
} from "..";
import { openStore, shownBy } from "../testing/openStore";

const held = ["bill.pdf", "deleted.jpg", "meter.jpg"].map((name) => madeUpFile(name, 600));
const attaching = { added: [madeUpFile("new.jpg", 1500), madeUpFile("new.pdf", 900)], removedIds: [] };
const meter = { id: idOf(70), householdId: flat.id, categoryId: ELECTRICITY };
const taken = { takenOn: "2025-03-07", reading: 650_000, note: null };
const meterReadings = [listing({ ...meter, ...taken, createdAt: CREATED }, held[2])];
const january = listing(billIn("2025-01", { readings: readingsOf(400, 500), paid: [1500, 4000] }), held[0]);
const february = billIn("2025-02", { readings: readingsOf(500, 600) });
const [deletion] = planBillDeletion(listing(billIn("2024-12", { paid: [100] }), held[1]), directory, stamp).writes
    .changes;
const parties = { householdId: flat.id, memberId: ana.id, creditorId: null };
const kept = {
    id: idOf(60),
    householdId: flat.id,
    memberId: ana.id,
    holderId: null,
    kind: "kept",
    amountMinor: 3000,
    paidOn: "2025-01-01",
    note: null,
};
const members = [{ ...ana, credit: [{ holderId: null, amountMinor: 3000 }] }, ...directory.members.slice(1)];
const fronted = [ana, members[1]].map(
    ({ id }) =>
        planNewBill(billIn("2025-03"), inputOf(billIn("2025-03"), { payerId: id }), directory, stamp).writes.bills[0]
);
const records = snapshotOf([january, february, ...fronted], {
    changes: [deletion],
    credits: [kept],
    members,
    meterReadings,
});
const [share] = january.shares;
const note = "🙂".repeat(500);
const payment = { amountMinor: 2500, paidOn: "2025-03-01", note };
const correction = {
    terms: inputOf(january, { amountMinor: 15_000, readings: readingsOf(400, 510), note }),
    seenUpdatedAt: CREATED,
};

const WRITES = {
    "a new bill": addBill({ id: idOf(50), householdId: flat.id }, inputOf(february, { note })),
    "an edit of two bills": editBill(january.id, correction, [{ bill: february, readings: readingsOf(510, 600) }]),
    "a new bill that corrects another": addBill({ id: idOf(50), householdId: flat.id }, inputOf(february, { note }), [
        { bill: february, readings: readingsOf(510, 600) },
    ]),
    "a payment": savePayment({ id: idOf(51), billId: january.id, shareId: share.id }, payment),
    "an edit of a payment": savePayment({ id: share.payments[0].id, billId: january.id, shareId: share.id }, payment),
    "paying everyone": payInFull(
        february.id,
        february.shares.map(({ id }) => id),
        "2025-03-01"
    ),
    "a transfer": settle(
        { householdId: flat.id, creditorId: null, transferId: idOf(52), memberId: ana.id },
        { ...payment, amountMinor: 5000 }
    ),
    "a set-off with credit left over": settle({ ...parties, creditorId: members[1].id, transferId: idOf(52) }, payment),
    "paying credit back": payBack({ ...parties, transferId: idOf(52) }, payment),
    "using credit": applyCredit(parties),
    "an edit of a transfer": editTransfer({ ...parties, transferId: kept.id }, { ...payment, amountMinor: 9000 }),
    "deleting a transfer": deleteTransfer({ ...parties, transferId: kept.id }),
    "naming a payer": editBill(february.id, {
        terms: inputOf(february, { payerId: ana.id, note }),
        seenUpdatedAt: CREATED,
    }),
    "attaching files": editAttachments(february.id, attaching),
    "removing a file": editAttachments(january.id, { added: [], removedIds: [held[0].id] }),
    "an edit that swaps files": editBill(january.id, correction, [], { ...attaching, removedIds: [held[0].id] }),
    "a meter reading with files": saveMeterReading({ ...meter, id: idOf(71), input: taken, attachments: attaching }),
    "an edit of a meter reading": saveMeterReading({
        ...meter,
        input: { ...taken, note },
        attachments: { ...attaching, removedIds: [held[2].id] },
    }),
    "deleting a meter reading": deleteMeterReading(meter.id),
    "deleting a bill": deleteBill(january.id),
    "deleting a payment": deletePayment(january.id, share.payments[0].id),
    "an undo": undoChange(deletion),
    "erasing for good": eraseDeleted(deletion),
    "a new member": saveMember({ id: idOf(53), householdId: flat.id }, { name: "Dee", note, defaultWeight: 0 }),
    "a setting": changeSettings({ theme: "dark" }),
    "deleting a household": deleteHousehold(flat.id),
    "a restore": restoreBackup({ snapshot: seededHistory({ seed: 1, bills: 20 }) }, { confirmLock: async () => false }),
};

const folder = mkdtempSync(join(tmpdir(), "ledger-"));
const [template, path] = ["template.db", "ledger.db"].map((name) => join(folder, name));
let old;

beforeAll(async () => {
    const driver = openNodeDriver(template);
    // Small pages, so that most writes need new ones and a full disk stops them.
    await driver.query("PRAGMA page_size = 512");
    const repository = await openRepository(driver);
    await repository.commit({ ...records, files: held.map((file) => ({ ...file, householdId: flat.id })) });
    old = await readWithFiles(repository);
    await driver.close();
});
afterAll(() => rmSync(folder, { recursive: true }));

/** Runs the write on a fresh copy under a fault, then reopens the file and checks it against the store. */
async function attempt(write, injure, afterwards = async () => undefined) {
    copyFileSync(template, path);
    const driver = withFaults(openNodeDriver(path));
    let lastId = 5000;
    const store = await openStore(await openRepository(driver), { newId: () => idOf(++lastId) });
    await injure(driver);
    const outcome = await store.dispatch(write);
    driver.fails = () => false;
    await afterwards(store);
    const shown = await shownBy(store);
    await driver.close();

    const reopened = openNodeDriver(path);
    const repository = await openRepository(reopened);
    expect(await damageIn(reopened)).toEqual([]);
    expect(await shownBy(await openStore(repository))).toEqual(shown);
    const stored = await readWithFiles(repository);
    await reopened.close();
    return { outcome, stored };
}

const FAILED = { ok: false, refusal: { code: "storageFailed", cause: "unexpected", detail: "Error: disk I/O error" } };

describe.each(Object.entries(WRITES))("%s", (_, write) => {
    let statements = 0;
    let written;
    beforeAll(async () => {
        written = (await attempt(write, (driver) => (driver.fails = () => ++statements < 0))).stored;
    });

    it.each([
        ["that statement alone", (count, failing) => count === failing],
        ["every later one, the rollback too", (count, failing) => count >= failing],
    ])("changes nothing when each statement fails in turn: %s", async (_kind, fails) => {
        expect(written).not.toEqual(old);
        for (let failing = 0; failing < statements; failing++) {
            let count = 0;
            const injure = (driver) => (driver.fails = () => fails(count++, failing));
            expect(await attempt(write, injure)).toEqual({ outcome: FAILED, stored: old });
        }
    });

    it("succeeds when tried again after both its commit and its rollback failed", async () => {
        const injure = (driver) => (driver.fails = (sql) => isCommit(sql) || sql === "ROLLBACK");
        const { stored } = await attempt(write, injure, async (store) =>
            expect((await store.dispatch(write)).ok).toBe(true)
        );
        const shapeOf = ({ bills, changes, ...rest }) => [
            bills.map((bill) => bill.shares.map(({ payments }) => payments.length)),
            rest.members.length,
            changes.length,
        ];
        expect(shapeOf(stored)).toEqual(shapeOf(written));
    });

    it("is wholly old or wholly new as the disk has less or more room", async () => {
        for (let spare = 0, done = false; !done; spare = spare * 2 + 1) {
            const { outcome, stored } = await attempt(write, async (driver) => {
                const [{ page_count: pages }] = await driver.query("PRAGMA page_count");
                await driver.query(`PRAGMA max_page_count = ${pages + spare}`);
            });

            expect(stored).toEqual(outcome.ok ? written : old);
            done = outcome.ok;
        }
    });
});
