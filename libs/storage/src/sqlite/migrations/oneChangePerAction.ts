import { upgradeFirstReleaseChanges } from "@splitter/ledger";
import type { SqlDriver } from "../connection";

async function copyChanges(driver: SqlDriver): Promise<void> {
    const rows = await driver.query<{ context: string; detail: string }>("SELECT * FROM changes ORDER BY position");
    const upgraded = upgradeFirstReleaseChanges(
        rows.map((row) => ({ ...row, context: JSON.parse(row.context), detail: JSON.parse(row.detail) })),
        await driver.query("SELECT id, unit FROM categories")
    );
    await driver.query(
        `INSERT INTO newChanges (id, householdId, at, undoneAt, names, units, steps)
        SELECT value ->> 'id', value ->> 'householdId', value ->> 'at', value ->> 'undoneAt',
            value -> 'names', value -> 'units', value -> 'steps'
        FROM json_each(?)`,
        [JSON.stringify(upgraded)]
    );
}

/** 1.0.0 restored backups in which a deleted record had a live one's id. No backup may hold that now. */
async function renewTakenIds(driver: SqlDriver): Promise<void> {
    const clashes = await driver.query<{ id: string; taken: string }>(
        `SELECT changes.id, atom AS taken FROM changes, json_tree(steps) WHERE undoneAt IS NULL AND key = 'id' AND (
            atom IN (SELECT id FROM bills) OR atom IN (SELECT id FROM shares) OR atom IN (SELECT id FROM payments)
        )`
    );
    for (const { id, taken } of clashes) {
        await driver.query(
            "UPDATE changes SET steps = replace(steps, ?, substr(?, 1, 24) || lower(hex(randomblob(6)))) WHERE id = ?",
            [taken, taken, id]
        );
    }
}

export const ONE_CHANGE_PER_ACTION = [
    `CREATE TABLE newChanges (
        position INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        householdId TEXT NOT NULL REFERENCES households (id) ON DELETE CASCADE,
        at TEXT NOT NULL,
        undoneAt TEXT,
        names TEXT NOT NULL CHECK (json_valid(names)),
        units TEXT NOT NULL CHECK (json_valid(units)),
        steps TEXT NOT NULL CHECK (json_valid(steps))
    ) STRICT`,
    copyChanges,
    "DROP TABLE changes",
    "ALTER TABLE newChanges RENAME TO changes",
    "CREATE INDEX changesByHousehold ON changes (householdId)",
    renewTakenIds,
];
