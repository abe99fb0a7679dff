import { Mutex } from "async-mutex";

export type SqlValue = string | Uint8Array | null;

/** The little that is asked of a SQLite library. */
export interface SqlDriver {
    /** Runs one statement and returns its rows. */
    query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
    /** Runs statements that take no values, up to the first that fails. */
    run(script: string): Promise<void>;
    inTransaction(): Promise<boolean>;
    close(): Promise<void>;
}

export interface Connection {
    inTurn<Result>(work: (driver: SqlDriver) => Promise<Result>): Promise<Result>;
    transact(work: (driver: SqlDriver) => Promise<void>): Promise<void>;
}

/**
 * One queue for reads and writes, so that nothing sees or joins another's open transaction. expo-sqlite's own
 * helpers will not do: one has no lock, and the other opens a second connection with foreign keys off.
 */
export function connect(driver: SqlDriver): Connection {
    const queue = new Mutex();
    let needsRollback = false;

    async function rollBack(): Promise<void> {
        // After some errors, such as a full disk, SQLite has already rolled back.
        if (await driver.inTransaction()) await driver.run("ROLLBACK");
        needsRollback = false;
    }

    const inTurn: Connection["inTurn"] = (work) =>
        queue.runExclusive(async () => {
            if (needsRollback) await rollBack();
            return work(driver);
        });

    const transact: Connection["transact"] = (work) =>
        inTurn(async () => {
            try {
                await driver.run("BEGIN IMMEDIATE");
                await work(driver);
                await driver.run("COMMIT");
            } catch (error) {
                needsRollback = true;
                // A failed rollback must not hide the first error. The next turn tries it again.
                await rollBack().catch(() => undefined);
                throw error;
            }
        });

    return { inTurn, transact };
}
