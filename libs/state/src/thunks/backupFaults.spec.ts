import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileInMemory, openBackup } from "@splitter/ledger";
import { billIn, listing, madeUpFile, snapshotOf, zippedBackup } from "@splitter/ledger/testing";
import { createLedgerDatabase, openRepository } from "@splitter/storage";
import { nodeFiles, openNodeDriver, readWithFiles } from "@splitter/storage/testing";
import { afterAll, expect, it } from "vitest";
import { deleteBill, exportBackup, packBackup, restoreBackup } from "..";
import { openStore, shownBy } from "../testing/openStore";

const zipOf = (bill, ...files) => zippedBackup(snapshotOf([listing(bill, ...files)]), files);
const oldBill = billIn("2024-01");
const oldZip = await zipOf(oldBill, madeUpFile("old.jpg", 500), madeUpFile("old.pdf", 600));
const newZip = await zipOf(billIn("2025-01"), madeUpFile("new.jpg", 700), madeUpFile("new.pdf", 800));
const root = mkdtempSync(join(tmpdir(), "ledger-"));
afterAll(() => rmSync(root, { recursive: true }));

async function restore(store, zip, step = () => undefined) {
    const file = fileInMemory(zip);
    let previewed = false;
    const { backup } = await openBackup({
        ...file,
        async readRange(...range) {
            if (previewed) step("read the zip");
            return file.readRange(...range);
        },
    });
    previewed = true;
    return store.dispatch(restoreBackup(backup, { confirmLock: async () => false, onProgress: () => step("cancel") }));
}

async function backUp(store, step = () => undefined) {
    const chunks = [];
    function write(chunk) {
        step("write the zip");
        chunks.push(chunk);
    }
    const fault = await store.dispatch(packBackup(await store.dispatch(exportBackup()), write, () => step("cancel")));
    return { ok: !fault, fault, zip: Buffer.concat(chunks) };
}

/** A step is a statement, a file operation, or a report of progress, which is where Cancel throws. */
async function attempt(work, failing) {
    const folder = mkdtempSync(join(root, "device-"));
    const steps = [];
    let counting = false;
    function step(name) {
        if (counting && steps.push(name) === failing) throw new Error("disk I/O error");
    }
    const database = createLedgerDatabase(nodeFiles(folder, step));
    await database.open();
    const store = await openStore(database.repository);
    await restore(store, oldZip);
    const before = await readWithFiles(database.repository);
    counting = true;
    const { ok } = await work(store, step).catch(() => ({ ok: false }));
    counting = false;
    const shown = await shownBy(store);
    await database.close();
    await database.open();
    const after = await readWithFiles(database.repository);
    await database.close();
    expect(shown.bills).toEqual(after.bills);
    return { ok, steps, before, after };
}

it("a restore leaves all the old files or all the new ones, whichever step fails", async () => {
    const work = (store, step) => restore(store, newZip, step);
    const { steps, after: restored } = await attempt(work);
    expect(restored.files.contents.map(({ bytes }) => bytes.length)).toEqual([700, 800]);
    expect(steps).toEqual(expect.arrayContaining(["read the zip", "cancel", "add mark"]));
    for (const [index, name] of steps.entries()) {
        const { ok, before, after } = await attempt(work, index + 1);
        expect(after, `at ${name}`).toEqual(ok ? restored : before);
        expect(ok && /zip|cancel|INSERT|add mark/.test(name), `at ${name}`).toBe(false);
    }
}, 60_000);

it("a backup is not reported as made, whichever step fails", async () => {
    const whole = await attempt(backUp);
    expect(whole.ok).toBe(true);
    for (const [index, name] of whole.steps.entries()) {
        const { ok, before, after } = await attempt(backUp, index + 1);
        expect([ok, after], `at ${name}`).toEqual([false, before]);
    }
}, 60_000);

it("a backup carries a deleted bill's files, and is none if a file is lost", async () => {
    const [first, second] = [await openRepository(openNodeDriver()), await openRepository(openNodeDriver())];
    const store = await openStore(first);
    await restore(store, oldZip);
    const { files } = await readWithFiles(first);
    await store.dispatch(deleteBill(oldBill.id));
    await restore(await openStore(second), (await backUp(store)).zip);
    expect(await readWithFiles(second)).toMatchObject({ bills: [], files });

    await first.commit({ deleted: { files: [files.contents[1].id] } });
    expect((await backUp(store)).fault).toEqual({ code: "fileMissing", name: "old.pdf" });
});
