import type { SqlDriver } from "@splitter/storage";
import { DATABASE_NAME, OpenElsewhereError, openSqlite } from "./sqliteDriver";

const NAME_KEY = "databaseName";
/** Long enough for a page that is being reloaded to let go. */
const TAB_WAIT_MS = 1500;

let claim: Promise<void> | undefined;

function claimForThisTab(): Promise<void> {
    return new Promise((resolve, reject) => {
        const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
        navigator.locks
            .request(DATABASE_NAME, { signal: AbortSignal.timeout(TAB_WAIT_MS) }, holdUntilClosed)
            .catch(() => reject(new OpenElsewhereError()));
    });
}

export async function openDatabase(): Promise<SqlDriver> {
    await (claim ??= claimForThisTab());
    // Without this, a browser short of space may clear the site's data. Some browsers ask the user, so it is not awaited.
    void navigator.storage.persist();
    return openSqlite(localStorage.getItem(NAME_KEY) ?? DATABASE_NAME).catch((error: unknown) => {
        // A page that was closed in the middle of a long write holds on to the file for a moment longer.
        throw /access ?handle|no ?modification/i.test(String(error)) ? new OpenElsewhereError() : error;
    });
}

/** Files in the browser's SQLite cannot be renamed, so the app moves on to a new name and leaves the old file be. */
export function setDatabaseAside(): void {
    localStorage.setItem(NAME_KEY, `ledger-${Date.now()}.db`);
}

/** expo-sqlite's worker stays broken once it has failed to start. */
export function retryOpening(): void {
    location.reload();
}
