import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { seededHistory } from "@splitter/ledger/testing";
import { expect, it, onTestFinished } from "vitest";
import { createLedgerDatabase, readSnapshot } from "..";
import { nodeFiles } from "../testing";

const LEFT = {
    old: [seededHistory({ seed: 1, bills: 100 }), ["ledger-1.db", "ledger-in-use-1"]],
    new: [seededHistory({ seed: 2, bills: 300 }), ["ledger-2.db", "ledger-in-use-2"]],
};

it.each([
    ["INSERT INTO payments", "old"],
    ["COMMIT", "old"],
    ["add mark", "old"],
    ["close ledger-1.db", "new"],
    ["remove ledger-1.db", "new"],
    ["remove mark", "new"],
])("a process killed before %s leaves the %s records, and nothing else", async (step, kept) => {
    const folder = mkdtempSync(join(tmpdir(), "ledger-"));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const database = createLedgerDatabase(nodeFiles(folder));
    await database.open();
    await database.repository.replaceAll(LEFT.old[0]);
    await database.close();

    const { signal } = spawnSync(process.execPath, ["--import", "tsx", "../testing/killedRestore.ts", folder, step], {
        cwd: import.meta.dirname,
    });
    expect(signal).toBe("SIGKILL");
    // This driver's lock is a folder, which a killed process leaves behind. A phone's locks die with the process.
    rmSync(join(folder, "ledger-2.db.lock"), { recursive: true, force: true });

    await database.open();
    await database.tidy();
    expect([await readSnapshot(database.repository), readdirSync(folder)]).toEqual(LEFT[kept]);
    await database.close();
});
