import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
    attachmentsIn,
    duesOf,
    fileInMemory,
    lastDayOf,
    openBackup,
    readBackup,
    sumDues,
    upgradeFirstReleaseChanges,
} from "@splitter/ledger";
import { idOf, madeUpFile } from "@splitter/ledger/testing";
import { openRepository, readSnapshot } from "@splitter/storage";
import { damageIn, openNodeDriver } from "@splitter/storage/testing";
import { describe, expect, it, onTestFinished } from "vitest";
import * as app from ".";
import { openStore } from "./testing/openStore";

// These files were written by the releases that they are named for. They never change, and must always open.
const released = (name) => new URL(`../../storage/released/${name}`, import.meta.url);

async function upgraded(name, ...beforehand) {
    const folder = mkdtempSync(join(tmpdir(), "ledger-"));
    copyFileSync(released(name), join(folder, name));
    const driver = openNodeDriver(join(folder, name));
    onTestFinished(() => driver.close().then(() => rmSync(folder, { recursive: true })));
    for (const statement of beforehand) await driver.query(statement);
    const repository = await openRepository(driver);
    expect(await damageIn(driver)).toEqual([]);
    const bills = await repository.readBills({});
    expect(new Set(await repository.readDues("2025-03-01"))).toEqual(new Set(sumDues(duesOf(bills), "2025-03-01")));
    for (const day of bills.map(lastDayOf))
        expect(await repository.readBills({ lastDayFrom: day })).toEqual(
            bills.filter((bill) => lastDayOf(bill) >= day)
        );
    return repository;
}

async function restored(text) {
    const repository = await openRepository(openNodeDriver());
    await repository.replaceAll(readBackup(text).backup.snapshot);
    return repository;
}

async function restoredFile(name) {
    const repository = await openRepository(openNodeDriver());
    const { backup } = await openBackup(fileInMemory(readFileSync(released(name))));
    await (await openStore(repository)).dispatch(app.restoreBackup(backup, {}));
    return repository;
}

async function backedUpAndRestored(repository) {
    const store = await openStore(repository);
    return restored((await store.dispatch(app.exportBackup())).text);
}

describe("what version 1.0.0 stored", () => {
    const { settings, changes, ...lists } = JSON.parse(readFileSync(released("1.0.0.expected.json"), "utf8"));
    const { lastBackupAt: _last, unbackedSince: _since, backupNudgeDismissedAt: _dismissed, ...preferences } = settings;
    const database = () => upgraded("1.0.0.db");
    const backup = () => restored(readFileSync(released("1.0.0.backup.json"), "utf8"));

    it.each([
        ["its database", database, settings],
        ["its backup", backup, { ...preferences, lastBackupAt: settings.lastBackupAt }],
        ["its database, backed up and restored", () => database().then(backedUpAndRestored), preferences],
        ["its backup, backed up and restored", () => backup().then(backedUpAndRestored), preferences],
    ])("opens whole from %s, and its changes can be taken back", async (_, open, keptSettings) => {
        const repository = await open();
        const snapshot = await readSnapshot(repository);
        expect(snapshot).toMatchObject({
            ...lists,
            settings: keptSettings,
            changes: upgradeFirstReleaseChanges(changes, lists.categories),
        });

        const { dispatch } = await openStore(repository);
        const outcomes = await Promise.all(snapshot.changes.map((change) => dispatch(app.undoChange(change))));
        expect(outcomes.map(({ refusal }) => refusal?.code ?? "ok")).toEqual(["ok", "ok", "alreadyUndone", "ok"]);
        const [paid, edited, returned] = await (
            await backedUpAndRestored(repository)
        ).readBills({ ids: [31, 32, 34].map(idOf) });
        expect(edited).toMatchObject({
            amountMinor: 12_000,
            dueDate: null,
            readings: null,
            shares: [
                { shareMinor: 4008, percent: 3340 },
                { shareMinor: 7992, percent: 6660 },
            ],
        });
        expect(paid.shares.flatMap(({ payments }) => payments)).toContainEqual(
            expect.objectContaining({ id: idOf(41), amountMinor: 1000, note: null })
        );
        expect(returned).toMatchObject(changes[3].detail.bill);
    });

    it("takes back as one the two rows that Correct both left", async () => {
        const repository = await upgraded(
            "1.0.0.db",
            "UPDATE changes SET position = position + 10 WHERE position > 1",
            `INSERT INTO changes SELECT 2, '${idOf(9)}', householdId, '${idOf(31)}', at, NULL, context,
            '{"kind":"billEdited","before":{"note":"As it was"},"after":{"note":null}}' FROM changes WHERE position = 1`
        ).then(backedUpAndRestored);
        const [both, ...others] = await repository.readChanges({});
        expect(others).toHaveLength(3);
        await (await openStore(repository)).dispatch(app.undoChange(both));
        expect(await repository.readBills({ ids: [31, 32].map(idOf) })).toMatchObject([
            { note: "As it was" },
            { amountMinor: 12_000 },
        ]);
    });

    it("can back up and bring back a deleted bill that had a live payment's id", async () => {
        const repository = await upgraded(
            "1.0.0.db",
            `UPDATE changes SET detail = replace(detail, '${idOf(1046)}', '${idOf(41)}')`
        ).then(backedUpAndRestored);
        const before = await repository.countBills({});
        await (await openStore(repository)).dispatch(app.undoChange(changes[3]));
        expect(await repository.countBills({})).toEqual({ bills: before.bills + 1, payments: before.payments + 1 });
    });
});

describe("what version 1.1.0 stored", () => {
    const { beforeAttaching, afterAttaching } = JSON.parse(readFileSync(released("1.1.0.expected.json"), "utf8"));

    it.each([
        ["its database", () => upgraded("1.1.0.db"), afterAttaching, 4],
        ["its zip", () => restoredFile("1.1.0.backup.zip"), afterAttaching, 4],
        ["its backup without attachments", () => restoredFile("1.1.0.backup.json"), beforeAttaching, 0],
    ])("opens whole from %s, and its changes can be taken back", async (_, open, { settings, ...lists }, fileCount) => {
        const repository = await open();
        const snapshot = await readSnapshot(repository);
        expect(snapshot).toMatchObject({ ...lists, settings: { currencyCode: settings.currencyCode } });
        expect(attachmentsIn(snapshot)).toHaveLength(fileCount);
        for (const { id, name, size } of attachmentsIn(snapshot))
            expect(await repository.readFile(id, "bytes")).toEqual(madeUpFile(name, size).bytes);

        const { dispatch } = await openStore(repository);
        for (const change of snapshot.changes.toReversed()) {
            const outcome = await dispatch(app.undoChange(change));
            expect(outcome.pending ? await dispatch(outcome.pending.proceed) : outcome).toMatchObject({ ok: true });
        }
    });
});
