import { spawnSync } from "node:child_process";
import fs, { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { seededHistory } from "@splitter/ledger/testing";
import { expect, it, onTestFinished, vi } from "vitest";
import { openRepository, readSnapshot } from "..";
import { damageIn, openNodeDriver } from "../testing";

it("keeps the old data whole when the process is killed in the middle of a restore", async () => {
    const folder = mkdtempSync(join(tmpdir(), "ledger-"));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const path = join(folder, "ledger.db");
    const old = seededHistory({ seed: 1, bills: 100 });
    const first = openNodeDriver(path);
    await (await openRepository(first)).replaceAll(old);
    await first.close();
    const bytes = readFileSync(path);

    // This driver takes its own lock for another writer's, and so would never replay the journal as a phone does.
    const { accessSync } = fs;
    const access = vi.spyOn(fs, "accessSync");
    access.mockImplementation((file, mode) => accessSync(file.replace(/\.lock$/, ".absent"), mode));
    onTestFinished(() => access.mockRestore());

    const seen = [];
    for (const statement of [5, 10, 14, 17, 20, 22, 99]) {
        writeFileSync(path, bytes);
        const { signal } = spawnSync(
            process.execPath,
            ["--import", "tsx", "../testing/killedRestore.ts", path, String(statement)],
            { cwd: import.meta.dirname }
        );
        const overwritten = !readFileSync(path).equals(bytes);
        // This driver's lock is a folder, which a killed process leaves behind. A phone's locks die with the process.
        rmSync(`${path}.lock`, { recursive: true, force: true });

        const driver = openNodeDriver(path);
        expect(await readSnapshot(await openRepository(driver))).toEqual(
            signal ? old : seededHistory({ seed: 2, bills: 300 })
        );
        expect(await damageIn(driver)).toEqual([]);
        await driver.close();
        seen.push([signal, overwritten]);
    }
    expect(seen).toEqual([...Array.from({ length: 6 }, () => ["SIGKILL", true]), [null, true]]);
});
