import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { billIn, snapshotOf } from "@splitter/ledger/testing";
import { createLedgerDatabase } from "@splitter/storage";
import { nodeFiles } from "@splitter/storage/testing";
import { expect, it, onTestFinished } from "vitest";
import { deletePayment, eraseDeleted } from "..";
import { openStore } from "../testing/openStore";

it("leaves the note of an erased payment in no file", async () => {
    const folder = mkdtempSync(join(tmpdir(), "ledger-"));
    const database = createLedgerDatabase(nodeFiles(folder));
    onTestFinished(() => database.close().then(() => rmSync(folder, { recursive: true })));
    const note = "Left under the mat";
    const holders = () => readdirSync(folder).filter((name) => readFileSync(join(folder, name)).includes(note));
    const bill = billIn("2025-01", { paid: [{ amountMinor: 100, note }] });
    await database.repository.replaceAll(snapshotOf([bill]));
    const store = await openStore(database.repository);

    const { writes } = await store.dispatch(deletePayment(bill.id, bill.shares[0].payments[0].id));
    expect(holders()).toEqual(["ledger-1.db"]);
    await store.dispatch(eraseDeleted(writes.changes[0]));
    expect(holders()).toEqual([]);
});
