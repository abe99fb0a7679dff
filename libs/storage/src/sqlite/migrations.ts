import type { Connection } from "./connection";

// A released migration never changes: add another. `position` keeps the order in which rows were added.
const FIRST_SCHEMA = [
    `CREATE TABLE households (
        position INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        name TEXT NOT NULL CHECK (name <> ''),
        address TEXT,
        cycleStartDay INTEGER NOT NULL CHECK (cycleStartDay BETWEEN 1 AND 28),
        cycleLength TEXT NOT NULL CHECK (cycleLength IN ('monthly', 'bimonthly')),
        cycleStartMonth INTEGER NOT NULL CHECK (cycleStartMonth IN (1, 2)),
        createdAt TEXT NOT NULL,
        updatedAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE members (
        position INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        householdId TEXT NOT NULL REFERENCES households (id) ON DELETE CASCADE,
        name TEXT NOT NULL CHECK (name <> ''),
        note TEXT,
        defaultWeight INTEGER NOT NULL CHECK (defaultWeight BETWEEN 0 AND 10000),
        archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
        createdAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE categories (
        position INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        name TEXT NOT NULL CHECK (name <> ''),
        unit TEXT NOT NULL,
        icon TEXT NOT NULL,
        color TEXT NOT NULL,
        builtIn INTEGER NOT NULL CHECK (builtIn IN (0, 1)),
        archived INTEGER NOT NULL CHECK (archived IN (0, 1))
    ) STRICT`,
    `CREATE TABLE bills (
        position INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        householdId TEXT NOT NULL REFERENCES households (id) ON DELETE CASCADE,
        categoryId TEXT NOT NULL REFERENCES categories (id),
        periodStart TEXT NOT NULL,
        periodEnd TEXT NOT NULL CHECK (periodEnd >= periodStart),
        dueDate TEXT,
        amountMinor INTEGER NOT NULL CHECK (amountMinor BETWEEN 1 AND 100000000),
        prevReading INTEGER CHECK (prevReading >= 0),
        currReading INTEGER CHECK (currReading >= prevReading),
        consumption INTEGER GENERATED ALWAYS AS (currReading - prevReading),
        estimated INTEGER NOT NULL CHECK (estimated IN (0, 1)),
        oldMeterPrevReading INTEGER CHECK (oldMeterPrevReading >= 0),
        oldMeterCurrReading INTEGER CHECK (oldMeterCurrReading >= oldMeterPrevReading),
        splitMethod TEXT NOT NULL CHECK (splitMethod IN ('equal', 'percent', 'fixed')),
        note TEXT,
        createdAt TEXT NOT NULL,
        updatedAt TEXT NOT NULL,
        CHECK ((prevReading IS NULL) = (currReading IS NULL)),
        CHECK ((oldMeterPrevReading IS NULL) = (oldMeterCurrReading IS NULL))
    ) STRICT`,
    `CREATE TABLE shares (
        position INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        billId TEXT NOT NULL REFERENCES bills (id) ON DELETE CASCADE,
        memberId TEXT NOT NULL REFERENCES members (id),
        shareMinor INTEGER NOT NULL CHECK (shareMinor >= 0),
        percent INTEGER CHECK (percent BETWEEN 0 AND 10000),
        fixedMinor INTEGER CHECK (fixedMinor >= 0),
        status TEXT NOT NULL CHECK (status IN ('unpaid', 'partial', 'paid'))
    ) STRICT`,
    `CREATE TABLE payments (
        position INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        shareId TEXT NOT NULL REFERENCES shares (id) ON DELETE CASCADE,
        amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
        paidOn TEXT NOT NULL,
        note TEXT,
        transferId TEXT
    ) STRICT`,
    // A change outlives its bill, so billId is no foreign key.
    `CREATE TABLE changes (
        position INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        householdId TEXT NOT NULL REFERENCES households (id) ON DELETE CASCADE,
        billId TEXT NOT NULL,
        at TEXT NOT NULL,
        undoneAt TEXT,
        context TEXT NOT NULL CHECK (json_valid(context)),
        detail TEXT NOT NULL CHECK (json_valid(detail))
    ) STRICT`,
    `CREATE TABLE settings (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        theme TEXT NOT NULL,
        language TEXT NOT NULL,
        currencyCode TEXT NOT NULL,
        currencyDecimals INTEGER NOT NULL CHECK (currencyDecimals BETWEEN 0 AND 4),
        faceLock INTEGER NOT NULL CHECK (faceLock IN (0, 1)),
        remindersOn INTEGER NOT NULL CHECK (remindersOn IN (0, 1)),
        remindDaysBefore INTEGER NOT NULL CHECK (remindDaysBefore BETWEEN 0 AND 7),
        lastBackupAt TEXT,
        unbackedSince TEXT,
        backupNudgeDismissedAt TEXT
    ) STRICT`,
    "CREATE INDEX billsByHousehold ON bills (householdId)",
    "CREATE INDEX billsByCategory ON bills (categoryId)",
    "CREATE INDEX sharesByBill ON shares (billId)",
    "CREATE UNIQUE INDEX sharesByMember ON shares (memberId, billId)",
    "CREATE INDEX unpaidShares ON shares (billId) WHERE status <> 'paid'",
    "CREATE INDEX paymentsByShare ON payments (shareId)",
    "CREATE INDEX paymentsByTransfer ON payments (transferId) WHERE transferId IS NOT NULL",
    "CREATE INDEX changesByHousehold ON changes (householdId)",
    "CREATE INDEX changesByBill ON changes (billId)",
];

export type Migrations = readonly (readonly string[])[];
export const MIGRATIONS: Migrations = [FIRST_SCHEMA];

export class NewerDatabaseError extends Error {}

/** Each migration commits together with its version number. A newer database is not written to at all. */
export async function migrate(connection: Connection, migrations: Migrations = MIGRATIONS): Promise<void> {
    const [row] = await connection.read((driver) => driver.query<{ user_version: number }>("PRAGMA user_version"));
    const version = row?.user_version ?? 0;
    if (version > migrations.length) throw new NewerDatabaseError(`Database version ${version}`);
    for (const [index, statements] of migrations.slice(version).entries()) {
        await connection.transact(async (driver) => {
            for (const statement of statements) await driver.query(statement);
            await driver.query(`PRAGMA user_version = ${version + index + 1}`);
        });
    }
}
