import { writeBackup } from "@splitter/ledger";
import { paidByTransfers, seededHistory } from "@splitter/ledger/testing";
import { openRepository, readSnapshot } from "@splitter/storage";
import { openNodeDriver } from "@splitter/storage/testing";
import { expect, it, onTestFinished, vi } from "vitest";
import { deleteBill, exportBackup } from "..";
import { openStore } from "../testing/openStore";

// Two full pages, and so an empty one after them.
const history = paidByTransfers(seededHistory({ seed: 3, bills: 600, members: 2 }));

async function backUp(snapshot, changed = (repository) => repository) {
    const repository = await openRepository(openNodeDriver());
    await repository.replaceAll(snapshot);
    const store = await openStore(changed(repository));
    return { repository, store, ...(await store.dispatch(exportBackup())) };
}

it("writes the same file page by page as all at once", async () => {
    const { repository, text, createdAt, fault } = await backUp(history);
    expect([fault, JSON.parse(text).bills.length]).toEqual([null, 600]);
    expect(text === writeBackup(await readSnapshot(repository), createdAt)).toBe(true);
});

it("names a damaged row on a later page by its place in the file", async () => {
    const bills = history.bills.map((bill, at) => (at === 450 ? { ...bill, dueDate: "2025-02-30" } : bill));
    const { fault } = await backUp({ ...history, bills });
    expect(fault).toMatchObject({ code: "badRow", table: "bills", row: 451, field: "dueDate" });
});

it("makes no backup when a later page cannot be read", async () => {
    const failing = (repository) => ({
        ...repository,
        readBillPage: (query, start, size) =>
            start > 0 ? Promise.reject(new Error("disk I/O error")) : repository.readBillPage(query, start, size),
    });
    await expect(backUp(history, failing)).rejects.toThrow("disk I/O error");
});

it("reads a long history and makes a backup while timers are stopped, as in Android's background", async () => {
    vi.useFakeTimers({ toFake: ["setTimeout"] });
    onTestFinished(() => vi.useRealTimers());
    expect(JSON.parse((await backUp(history)).text).bills).toHaveLength(600);
});

it("keeps a write waiting until its last page is read", async () => {
    const { store, repository } = await backUp(history);
    const [{ text, fault }] = await Promise.all([
        store.dispatch(exportBackup()),
        store.dispatch(deleteBill(history.bills.at(-1).id)),
    ]);
    const { bills, changes } = JSON.parse(text);
    expect([fault, bills.length, changes.length]).toEqual([null, 600, 0]);
    expect(await repository.countBills({})).toMatchObject({ bills: 599 });
});
