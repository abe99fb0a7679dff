import { keepingStatements, type SqlDriver } from "@splitter/storage";
import { openDatabaseAsync } from "expo-sqlite";

/** Only one browser tab can hold the database. */
export class OpenElsewhereError extends Error {}

export async function openSqlite(name: string): Promise<SqlDriver> {
    // Its own connection, so that a retry never gets a cached one that has failed.
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    return keepingStatements({
        async prepare(sql) {
            const statement = await database.prepareAsync(sql);
            return {
                all: async (parameters) => (await statement.executeAsync(parameters)).getAllAsync(),
                finalize: () => statement.finalizeAsync(),
            };
        },
        run: (script) => database.execAsync(script),
        inTransaction: () => database.isInTransactionAsync(),
        close: () => database.closeAsync(),
    });
}
