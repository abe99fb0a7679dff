import type { SqlDriver, SqlValue } from "@splitter/storage";
import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";

/** Only one browser tab can hold the database. */
export class OpenElsewhereError extends Error {}

/** Not a pragma, which may act as it is prepared. */
const REUSABLE = /^(SELECT|INSERT|DELETE|BEGIN|COMMIT)\b/;
/** A statement holds on to its last values, so one that carried a photo or a restore is not kept. */
const LONGEST_KEPT_VALUE = 20_000;

const isShort = (value: SqlValue): boolean =>
    value === null || typeof value === "number" || value.length <= LONGEST_KEPT_VALUE;

/** Finalizing a failed statement fails too, and in a browser with words that hide the cause. */
const discard = (statement: SQLiteStatement): Promise<void> => statement.finalizeAsync().catch(() => undefined);

export async function openSqlite(name: string): Promise<SqlDriver> {
    // Its own connection, so that a retry never gets a cached one that has failed.
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    // Preparing and finalizing are each a trip to SQLite's thread.
    const idle = new Map<string, SQLiteStatement>();
    return {
        async query<Row>(sql: string, parameters: SqlValue[] = []) {
            const kept = idle.get(sql);
            idle.delete(sql);
            const statement = kept ?? (await database.prepareAsync(sql));
            try {
                const rows = await (await statement.executeAsync<Row>(parameters)).getAllAsync();
                if (REUSABLE.test(sql) && parameters.every(isShort) && !idle.has(sql)) idle.set(sql, statement);
                return rows;
            } finally {
                if (idle.get(sql) !== statement) await discard(statement);
            }
        },
        inTransaction: () => database.isInTransactionAsync(),
        async close() {
            for (const statement of idle.values()) await discard(statement);
            idle.clear();
            await database.closeAsync();
        },
    };
}
