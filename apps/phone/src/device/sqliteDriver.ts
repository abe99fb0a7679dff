import type { SqlDriver } from "@splitter/storage";
import { openDatabaseAsync } from "expo-sqlite";

export const DATABASE_NAME = "ledger.db";

/** Only one browser tab can hold the database. */
export class OpenElsewhereError extends Error {}

export async function openSqlite(name: string): Promise<SqlDriver> {
    // Its own connection, so that a retry never gets a cached one that has failed.
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    return {
        query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
        inTransaction: () => database.isInTransactionAsync(),
        close: () => database.closeAsync(),
    };
}
