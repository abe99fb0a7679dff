import type { SqlDriver } from "../sqlite/connection";

export interface FaultyDriver extends SqlDriver {
    /** Asked before each statement. Returning true makes it fail. */
    fails: (sql: string) => boolean;
}

/** A short write is one statement, which commits by itself. */
export const isCommit = (sql: string): boolean => sql === "COMMIT" || sql.startsWith("INSERT INTO writes");

export function withFaults(driver: SqlDriver): FaultyDriver {
    async function unlessFailing<Result>(sql: string, work: () => Promise<Result>): Promise<Result> {
        if (faulty.fails(sql)) throw new Error("disk I/O error");
        return work();
    }
    const faulty: FaultyDriver = {
        ...driver,
        fails: () => false,
        query: (sql, parameters) => unlessFailing(sql, () => driver.query(sql, parameters)),
        run: (script) => unlessFailing(script, () => driver.run(script)),
    };
    return faulty;
}

/** What SQLite's integrity and foreign-key checks find. Empty for a sound database. */
export async function damageIn(driver: SqlDriver): Promise<unknown[]> {
    const integrity = await driver.query<{ integrity_check: string }>("PRAGMA integrity_check");
    return [
        ...integrity.filter((row) => row.integrity_check !== "ok"),
        ...(await driver.query("PRAGMA foreign_key_check")),
    ];
}
