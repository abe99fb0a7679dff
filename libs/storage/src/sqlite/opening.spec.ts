import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readBackup } from "@splitter/ledger";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { NewerDatabaseError, openRepository, readSnapshot } from "..";
import { damageIn, openNodeDriver, withFaults } from "../testing";
import { connect } from "./connection";
import { migrate, MIGRATIONS } from "./migrations";

const released = (name) => new URL(`../../released/${name}`, import.meta.url);
const schemaOf = async (driver) => [
    await driver.query("PRAGMA user_version"),
    await driver.query("SELECT sql FROM sqlite_schema"),
];

let folder, path;
beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), "ledger-"));
    path = join(folder, "ledger.db");
});
afterEach(() => rmSync(folder, { recursive: true }));

describe("opening a database", () => {
    it.each([
        ["the first migration", [], MIGRATIONS],
        [
            "a later one",
            MIGRATIONS,
            [...MIGRATIONS, ["ALTER TABLE bills ADD COLUMN extra TEXT", "CREATE TABLE later (id TEXT)"]],
        ],
    ])("commits %s together with its version, whichever statement fails", async (_, applied, wanted) => {
        // The version is read; then come BEGIN, the statements, the new version and COMMIT.
        for (let failing = 0; failing < wanted.at(-1).length + 4; failing++) {
            const driver = withFaults(openNodeDriver(`${path}${failing}`));
            await migrate(connect(driver), applied);
            const before = await schemaOf(driver);
            let count = 0;
            driver.fails = () => count++ === failing;
            await expect(migrate(connect(driver), wanted)).rejects.toThrow("disk I/O error");
            await driver.close();

            const reopened = openNodeDriver(`${path}${failing}`);
            expect(await schemaOf(reopened)).toEqual(before);
            await migrate(connect(reopened), wanted);
            expect(await reopened.query("PRAGMA user_version")).toEqual([{ user_version: wanted.length }]);
            expect(await damageIn(reopened)).toEqual([]);
            await reopened.close();
        }
    });

    it("leaves a newer one, and a file that is no database, untouched", async () => {
        const newer = openNodeDriver(path);
        await newer.query("PRAGMA user_version = 99");
        const bytes = readFileSync(path);
        await expect(openRepository(newer)).rejects.toBeInstanceOf(NewerDatabaseError);
        await newer.close();
        expect(readFileSync(path)).toEqual(bytes);

        writeFileSync(path, "not a database ".repeat(99));
        await expect(openRepository(openNodeDriver(path))).rejects.toThrow("not a database");
        expect(readFileSync(path, "utf8")).toBe("not a database ".repeat(99));
    });
});

// The files in released/ were written by version 1.0.0. They never change, and these tests must always pass.
describe("what version 1.0.0 stored", () => {
    const expected = JSON.parse(readFileSync(released("1.0.0.expected.json"), "utf8"));

    it("opens whole as a database", async () => {
        copyFileSync(released("1.0.0.db"), path);
        const driver = openNodeDriver(path);
        expect(await readSnapshot(await openRepository(driver))).toMatchObject(expected);
        expect(await damageIn(driver)).toEqual([]);
        await driver.close();
    });

    it("restores whole as a backup", () => {
        const { snapshot } = readBackup(readFileSync(released("1.0.0.backup.json"), "utf8")).backup;
        const settings = { ...expected.settings, unbackedSince: null, backupNudgeDismissedAt: null };
        expect(snapshot).toMatchObject({ ...expected, settings });
    });
});
