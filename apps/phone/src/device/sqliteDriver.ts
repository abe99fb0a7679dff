import type { SqlDriver, SqlValue } from "@splitter/storage";
import { openDatabaseAsync } from "expo-sqlite";

/** Only one browser tab can hold the database. */
export class OpenElsewhereError extends Error {}

export async function openSqlite(name: string): Promise<SqlDriver> {
    // Its own connection, so that a retry never gets a cached one that has failed.
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    return {
        async query<Row>(sql: string, parameters: SqlValue[] = []) {
            const statement = await database.prepareAsync(sql);
            try {
                return await (await statement.executeAsync<Row>(parameters)).getAllAsync();
            } finally {
                // Finalizing a failed statement fails too, and in a browser with words that hide the cause.
                await statement.finalizeAsync().catch(() => undefined);
            }
        },
        inTransaction: () => database.isInTransactionAsync(),
        close: () => database.closeAsync(),
    };
}
