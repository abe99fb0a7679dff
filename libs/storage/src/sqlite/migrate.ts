import type { Connection } from "./connection";
import { type Migration, MIGRATIONS } from "./migrations";

export class NewerDatabaseError extends Error {}

/**
 * Brings the database up to date in one transaction, and leaves its foreign keys on. They are off meanwhile, or
 * rebuilding a table would delete its children. A newer database is not written to at all.
 */
export async function migrate(
    { read, transact }: Connection,
    migrations: readonly Migration[] = MIGRATIONS
): Promise<void> {
    const [row] = await read((driver) => driver.query<{ user_version: number }>("PRAGMA user_version"));
    const version = row?.user_version ?? 0;
    if (version > migrations.length) throw new NewerDatabaseError(`Database version ${version}`);
    if (version < migrations.length) {
        // Inside a transaction this would do nothing.
        await read((driver) => driver.query("PRAGMA foreign_keys = OFF"));
        await transact(async (driver) => {
            for (const step of migrations.slice(version).flat()) {
                await (typeof step === "string" ? driver.query(step) : step(driver));
            }
            const [orphan] = await driver.query<{ table: string }>("PRAGMA foreign_key_check");
            if (orphan) throw new Error(`The upgrade would leave orphans in ${orphan.table}`);
            await driver.query(`PRAGMA user_version = ${migrations.length}`);
        });
    }
    await read((driver) => driver.query("PRAGMA foreign_keys = ON"));
}
