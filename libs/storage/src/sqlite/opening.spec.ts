import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { NewerDatabaseError, openRepository, readSnapshot } from "..";
import { damageIn, openNodeDriver, withFaults } from "../testing";
import { connect } from "./connection";
import { migrate } from "./migrate";
import { MIGRATIONS } from "./migrations";
import { TABLE_MAP } from "./tableMap";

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
        ["a new one", (file) => writeFileSync(file, "")],
        ["that of 1.0.0", (file) => copyFileSync(released("1.0.0.db"), file)],
    ])("upgrades %s wholly or not at all, whichever statement fails", async (_, create) => {
        const failed = [];
        while (failed.at(-1) !== "COMMIT") {
            const failing = failed.length;
            create(path);
            const driver = withFaults(openNodeDriver(path));
            const before = await schemaOf(driver);
            let count = 0;
            driver.fails = (sql) => count++ === failing && failed.push(sql) > 0;
            await expect(migrate(connect(driver))).rejects.toThrow("disk I/O error");
            await driver.close();

            const reopened = openNodeDriver(path);
            expect(await schemaOf(reopened)).toEqual(before);
            await migrate(connect(reopened));
            expect(await reopened.query("PRAGMA user_version")).toEqual([{ user_version: MIGRATIONS.length }]);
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

describe("a later migration", () => {
    async function migrated(migration) {
        copyFileSync(released("1.0.0.db"), path);
        const driver = openNodeDriver(path);
        const repository = await openRepository(driver);
        const before = await readSnapshot(repository);
        const error = await migrate(connect(driver), [...MIGRATIONS, migration]).catch(String);
        return { driver, error, before, after: await readSnapshot(repository) };
    }

    it("keeps every share and payment when it rebuilds the bills, and leaves foreign keys on", async () => {
        const { driver, error, before, after } = await migrated([
            async ({ query }) => {
                const [{ sql }] = await query("SELECT sql FROM sqlite_schema WHERE name = 'bills'");
                const columns = (await query("PRAGMA table_info(bills)")).map(({ name }) => name).join();
                await query(sql.replace("bills", "newBills"));
                await query(`INSERT INTO newBills (${columns}) SELECT ${columns} FROM bills`);
            },
            "DROP TABLE bills",
            "ALTER TABLE newBills RENAME TO bills",
        ]);
        expect({ error, after }).toEqual({ after: before });
        await expect(driver.query("DELETE FROM members")).rejects.toThrow("FOREIGN KEY");
    });

    it("is not committed if it would leave orphans", async () => {
        const { error, before, after } = await migrated(["DELETE FROM bills"]);
        expect(error).toContain("orphans in shares");
        expect(after).toEqual(before);
    });
});

describe("a stored change", () => {
    async function changesAfter(update) {
        copyFileSync(released("1.0.0.db"), path);
        const driver = openNodeDriver(path);
        const repository = await openRepository(driver);
        await driver.query(update);
        return repository.readChanges({});
    }

    it("gains the fields that its deleted bill lacks, while an edit gains none", async () => {
        const changes = await changesAfter(
            "UPDATE changes SET steps = json_remove(steps, '$[0].bill.note', '$[0].before.note')"
        );
        expect(changes[3].steps[0].bill.note).toBeNull();
        expect(changes[0].steps[0].before).not.toHaveProperty("note");
    });

    it("is left out if it is damaged, and the others are read", async () => {
        expect(await changesAfter("UPDATE changes SET steps = '[{}]' WHERE position = 2")).toHaveLength(3);
    });
});

it("has a column for each field of the table map, and no other that is written", async () => {
    const driver = openNodeDriver();
    await openRepository(driver);
    for (const [table, columns] of Object.entries(TABLE_MAP)) {
        const stored = (await driver.query(`PRAGMA table_info(${table})`)).map(({ name }) => name);
        expect(new Set(stored).add("position")).toEqual(new Set(Object.keys(columns)).add("position"));
    }
});
