import type { SqlDriver } from "../sqlite/connection";

export interface FaultyDriver extends SqlDriver {
    /** Asked before each statement. Returning true makes it fail. */
    fails: (sql: string) => boolean;
}

export function withFaults(driver: SqlDriver): FaultyDriver {
    const faulty: FaultyDriver = {
        ...driver,
        fails: () => false,
        query: async (sql, parameters) => {
            if (faulty.fails(sql)) throw new Error("disk I/O error");
            return driver.query(sql, parameters);
        },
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
