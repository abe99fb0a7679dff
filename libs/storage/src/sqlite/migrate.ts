import type { Connection } from "./connection";
import { type Migration, MIGRATIONS } from "./migrations";

export class NewerDatabaseError extends Error {}

/** Joins the statements that follow each other. */
function inScripts(steps: Migration): Migration {
    const scripts: Migration[number][] = [];
    for (const step of steps) {
        const follows = typeof step === "string" && typeof scripts.at(-1) === "string";
        scripts.push(follows ? `${scripts.pop()};\n${step}` : step);
    }
    return scripts;
}

/**
 * Brings the database up to date in one transaction. Foreign keys are off meanwhile, or rebuilding a table would delete
 * its children. A newer database is not written to at all.
 */
export async function migrate(
    { inTurn, transact }: Connection,
    migrations: readonly Migration[] = MIGRATIONS
): Promise<void> {
    const [row] = await inTurn((driver) => driver.query<{ user_version: number }>("PRAGMA user_version"));
    const version = row?.user_version ?? 0;
    if (version > migrations.length) throw new NewerDatabaseError(`Database version ${version}`);
    if (version === migrations.length) return;
    // Inside a transaction this would do nothing.
    await inTurn((driver) => driver.run("PRAGMA foreign_keys = OFF"));
    await transact(async (driver) => {
        for (const step of inScripts(migrations.slice(version).flat())) {
            await (typeof step === "string" ? driver.run(step) : step(driver));
        }
        const [orphan] = await driver.query<{ table: string }>("PRAGMA foreign_key_check");
        if (orphan) throw new Error(`The upgrade would leave orphans in ${orphan.table}`);
        await driver.run(`PRAGMA user_version = ${migrations.length}`);
    });
    await inTurn((driver) => driver.run("PRAGMA foreign_keys = ON"));
}
