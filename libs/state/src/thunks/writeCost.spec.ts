import { ana, billIn, flat, idOf, inputOf, snapshotOf } from "@splitter/ledger/testing";
import { openRepository, readSnapshot } from "@splitter/storage";
import { isCommit, openNodeDriver, withFaults } from "@splitter/storage/testing";
import { beforeEach, expect, it, vi } from "vitest";
import * as app from "..";
import { openStore } from "../testing/openStore";

const bill = billIn("2025-01", { dueDate: "2025-02-10", paid: [1500, 4000] });
const [share, paidShare] = bill.shares;
const onShare = { billId: bill.id, shareId: share.id };
const transfer = { householdId: flat.id, memberId: ana.id, creditorId: null, transferId: idOf(52) };
const terms = { amountMinor: 2500, paidOn: "2025-04-01", note: null };

let driver, repository, store;
beforeEach(async () => {
    driver = withFaults(openNodeDriver());
    repository = await openRepository(driver);
    await repository.replaceAll(snapshotOf([bill, billIn("2025-02")]));
    store = await openStore(repository);
});

it("saves a payment with one read and one write, and leaves the other shares' rows where they are", async () => {
    await store.dispatch(app.prepareStatements());
    const othersRows = () => driver.query("SELECT position, id FROM payments WHERE shareId = ?", [paidShare.id]);
    const [before, statements] = [await othersRows(), []];
    driver.fails = (sql) => statements.push(sql) < 0;
    await store.dispatch(app.savePayment({ id: idOf(51), ...onShare }, terms));
    expect(statements.map(isCommit)).toEqual([false, true]);
    expect(await othersRows()).toEqual(before);
});

it.each([
    ["the open books", app.readOpenBooks(flat.id)],
    ["a transfer", app.settle(transfer, terms)],
    ["using credit", app.applyCredit(transfer)],
])("reads no other household's bills for %s", async (_, thunk) => {
    const cottage = { ...flat, id: idOf(2) };
    const dee = { ...ana, id: idOf(14), householdId: cottage.id };
    const bills = [billIn("2025-02", { householdId: cottage.id, between: [dee] })];
    await repository.commit({ households: [cottage], members: [dee], bills });
    const reopened = await openStore(repository);
    const { mock } = vi.spyOn(repository, "readBills");
    await reopened.dispatch(thunk);
    expect(mock.settledResults.flatMap(({ value }) => value.map((read) => read.householdId))).toEqual([
        flat.id,
        flat.id,
    ]);
});

it("changes nothing by preparing statements", async () => {
    const before = await driver.query("SELECT total_changes()");
    await store.dispatch(app.prepareStatements());
    expect(await driver.query("SELECT total_changes()")).toEqual(before);
});

const derivedIn = async ({ query }) => [
    await query("SELECT id, lastDay FROM bills ORDER BY id"),
    await query("SELECT id, status FROM shares ORDER BY id"),
    await query("SELECT * FROM dues ORDER BY shareId"),
];

async function derivedAfresh() {
    const other = openNodeDriver();
    await (await openRepository(other)).replaceAll(await readSnapshot(repository));
    return derivedIn(other);
}

it.each([
    ["a payment", app.savePayment({ id: idOf(51), ...onShare }, terms)],
    ["an edit of a payment", app.savePayment({ id: share.payments[0].id, ...onShare }, terms)],
    ["deleting a payment", app.deletePayment(bill.id, paidShare.payments[0].id)],
    ["a transfer", app.settle(transfer, { ...terms, amountMinor: 3000 })],
    [
        "a new due date",
        app.editBill(bill.id, { terms: inputOf(bill, { dueDate: "2025-03-01" }), seenUpdatedAt: bill.updatedAt }),
    ],
])("after %s and its undo, the statuses, dues and last days are those of a restore", async (_, write) => {
    const before = await derivedIn(driver);
    const { undo } = await store.dispatch(write);
    expect(await derivedIn(driver)).not.toEqual(before);
    expect(await derivedIn(driver)).toEqual(await derivedAfresh());
    await store.dispatch(undo);
    expect(await derivedIn(driver)).toEqual(before);
});
