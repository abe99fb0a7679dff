import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { seededHistory } from "@splitter/ledger/testing";
import { afterAll, describe, expect, it } from "vitest";
import { createLedgerDatabase, failureOf, openRepository, readSnapshot } from "..";
import { nodeFiles, openNodeDriver } from "../testing";

const PAGE_BYTES = 4096;
const old = seededHistory({ seed: 1, bills: 150 });
const restored = seededHistory({ seed: 2, bills: 5 });
const root = mkdtempSync(join(tmpdir(), "ledger-"));
afterAll(() => rmSync(root, { recursive: true }));

function folderOf(contents) {
    const folder = mkdtempSync(join(root, "device-"));
    for (const [name, bytes] of Object.entries(contents)) writeFileSync(join(folder, name), bytes);
    return folder;
}

/** Without this driver's lock folders: a phone's locks die with its process. */
const contentsOf = (folder) =>
    Object.fromEntries(
        readdirSync(folder)
            .filter((name) => !name.endsWith(".lock"))
            .map((name) => [name, readFileSync(join(folder, name))])
    );

async function oldFile(lastStatement = "SELECT 1") {
    const path = join(folderOf({}), "ledger.db");
    const driver = openNodeDriver(path);
    await (await openRepository(driver)).replaceAll(old);
    await driver.query(lastStatement);
    await driver.close();
    return readFileSync(path);
}

const sound = await oldFile();
const newer = await oldFile("PRAGMA user_version = 999");
const zeroed = (page) => Buffer.from(sound).fill(0, page * PAGE_BYTES, (page + 1) * PAGE_BYTES);

async function launch(files) {
    const database = createLedgerDatabase(files);
    await database.open().catch(() => undefined);
    return database;
}

/** The records, or why they cannot be read. */
async function foundAtLaunch(files) {
    const database = createLedgerDatabase(files);
    return database
        .open()
        .then(() => readSnapshot(database.repository))
        .catch(failureOf)
        .finally(database.tidy)
        .finally(database.close);
}

async function restoreInto(files) {
    const database = await launch(files);
    await database.repository.replaceAll(restored);
    await database.close();
}

it("restores whichever page of the old file is zeroed, and keeps that file aside as it was", async () => {
    const pages = sound.length / PAGE_BYTES;
    expect(pages).toBeGreaterThan(100);
    const causes = new Set();
    for (let page = 0; page < pages; page++) {
        const folder = folderOf({ "ledger.db": zeroed(page) });
        causes.add((await foundAtLaunch(nodeFiles(folder))).cause ?? "not met by reading");
        await restoreInto(nodeFiles(folder));
        expect(await foundAtLaunch(nodeFiles(folder))).toEqual(restored);
        expect(contentsOf(folder)["ledger.db"]?.equals(zeroed(page)), `page ${page + 1}`).toBe(true);
    }
    expect(causes).toEqual(new Set(["damaged", "not met by reading"]));
});

describe.each([
    ["sound", sound],
    ["damaged", zeroed(sound.length / PAGE_BYTES - 1)],
    ["unreadable", zeroed(0)],
    ["newer", newer],
])("over a file that is %s", (kind, bytes) => {
    const before = { "ledger-1.db": bytes, "ledger-in-use-1": "" };
    const namesAfter =
        kind === "sound"
            ? ["ledger-2.db", "ledger-in-use-2"]
            : ["ledger-1.db", "ledger-2.db", "ledger-in-use-2-aside-1"];

    async function restoreWith(beforeStep) {
        const folder = folderOf(before);
        let restoring = false;
        const database = await launch(nodeFiles(folder, (step) => restoring && beforeStep(step, folder)));
        restoring = true;
        const succeeded = await database.repository.replaceAll(restored).then(
            () => true,
            () => false
        );
        restoring = false;
        return { folder, database, succeeded };
    }

    async function expectAtLaunch(folder, isNew) {
        const found = await foundAtLaunch(nodeFiles(folder));
        const left = contentsOf(folder);
        expect(isNew ? found : [Object.keys(left), left["ledger-1.db"].equals(bytes)]).toEqual(
            isNew ? restored : [Object.keys(before), true]
        );
    }

    it.each([
        ["alone", (count, failing) => count === failing],
        ["with every later one", (count, failing) => count >= failing],
    ])("what a restore reports is what the next launch finds, when each step fails %s", async (_, fails) => {
        const reports = new Set();
        let steps = 0;
        await (await restoreWith(() => steps++)).database.close();
        for (let failing = 0; failing < steps; failing++) {
            let count = 0;
            const { folder, database, succeeded } = await restoreWith(() => {
                if (fails(count++, failing)) throw new Error("disk I/O error");
            });
            await database.close();
            await expectAtLaunch(folderOf(contentsOf(folder)), succeeded);
            reports.add(succeeded);
        }
        expect([...reports]).toEqual([false, true]);
    });

    it("a restore cut off at each step leaves the old file until the switch, and the new one after it", async () => {
        const moments = [];
        const { database } = await restoreWith((step, folder) => moments.push([step, folderOf(contentsOf(folder))]));
        await database.close();
        const switchAt = moments.findIndex(([step]) => step === "add mark");
        for (const [index, [, folder]] of moments.entries()) await expectAtLaunch(folder, index > switchAt);
        expect(readdirSync(moments[switchAt + 1][1])).toEqual(namesAfter);
    });

    it("a failed restore can be tried again, and later writes go to the new file", async () => {
        const { folder, database, succeeded } = await restoreWith((step) => {
            if (step === "add mark") throw new Error("No space left on device");
        });
        expect([succeeded, readdirSync(folder)]).toEqual([false, Object.keys(before)]);
        const settings = { ...restored.settings, theme: "dark" };
        await Promise.all([database.repository.replaceAll(restored), database.repository.commit({ settings })]);
        await database.close();
        expect(readdirSync(folder)).toEqual(namesAfter);
        expect(await foundAtLaunch(nodeFiles(folder))).toEqual({ ...restored, settings });
    });
});

it("keeps only the latest damaged file aside, also through later restores", async () => {
    const folder = folderOf({ "ledger.db": newer });
    for (let number = 1; number <= 10; number++) {
        await restoreInto(nodeFiles(folder));
        if (number <= 7) writeFileSync(join(folder, `ledger-${number}.db`), zeroed(0));
    }
    expect(readdirSync(folder)).toEqual(["ledger-10.db", "ledger-7.db", "ledger-in-use-10-aside-7"]);
});

it("opens the database to which release 1.0.0 moved on, and keeps the one that it set aside", async () => {
    const folder = folderOf({ "ledger.db": zeroed(0), "ledger-1700000000000.db": sound });
    const files = { ...nodeFiles(folder), unmarkedName: () => "ledger-1700000000000.db" };
    expect(await foundAtLaunch(files)).toEqual(old);
    await restoreInto(files);
    expect(await foundAtLaunch(files)).toEqual(restored);
    expect(readdirSync(folder)).toEqual([
        "ledger-1700000000001.db",
        "ledger-in-use-1700000000001-aside-0",
        "ledger.db",
    ]);
});

it("answers reads that are asked for together with one statement, each with its own rows in order", async () => {
    const steps = [];
    const { repository, close } = await launch(nodeFiles(folderOf({ "ledger.db": sound }), (step) => steps.push(step)));
    const { households, members, categories, bills, settings } = old;
    steps.length = 0;
    const answers = await Promise.all([
        repository.readBills({ householdId: households[0].id }),
        repository.readCredits({}),
        repository.readDirectory(),
        repository.readBills({ ids: [bills[9].id, bills[3].id] }),
        repository.readSettings(),
    ]);
    expect(answers).toEqual([bills, [], { households, members, categories }, [bills[3], bills[9]], settings]);
    expect(steps).toHaveLength(1);
    await close();
});

it("keeps a journal on the disk for the writes that follow a restore", async () => {
    const folder = folderOf({});
    let namesAtCommit;
    const { repository, close } = await launch(
        nodeFiles(folder, (step) => step === "COMMIT" && (namesAtCommit = readdirSync(folder)))
    );
    await repository.replaceAll(restored);
    await repository.commit(seededHistory({ seed: 3, bills: 260 }));
    await close();
    expect(namesAtCommit).toContain("ledger-1.db-journal");
});
