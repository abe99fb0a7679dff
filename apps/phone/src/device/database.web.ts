import type { DatabaseFiles } from "@splitter/storage";
import { deleteDatabaseAsync } from "expo-sqlite";
import { OpenElsewhereError, openSqlite } from "./sqliteDriver";

const TAB_LOCK = "ledger.db";
/** Long enough for a page that is being reloaded to let go. */
const TAB_WAIT_MS = 1500;

// Marks are not kept in localStorage, which reaches the disk seconds late: after the replaced database has gone.
const marksFolder = (): Promise<FileSystemDirectoryHandle> => navigator.storage.getDirectory();

export const databaseFiles: DatabaseFiles = {
    open: (name) =>
        openSqlite(name).catch((error: unknown) => {
            // A page that was closed in the middle of a long write holds on to the file for a moment longer.
            throw /access ?handle|no ?modification/i.test(String(error)) ? new OpenElsewhereError() : error;
        }),
    remove: (name) => deleteDatabaseAsync(name),
    async listMarks() {
        const names = [];
        for await (const name of (await marksFolder()).keys()) names.push(name);
        return names;
    },
    addMark: async (name) => void (await (await marksFolder()).getFileHandle(name, { create: true })),
    removeMark: async (name) => (await marksFolder()).removeEntry(name),
    unmarkedName: () => localStorage.getItem("databaseName"),
};

/** Keeps other tabs out until this one is closed. */
export function claimDatabase(): Promise<void> {
    // Without this, a browser short of space may clear the site's data. Some browsers ask the user, so it is not awaited.
    void navigator.storage.persist();
    return new Promise((resolve, reject) => {
        const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
        navigator.locks
            .request(TAB_LOCK, { signal: AbortSignal.timeout(TAB_WAIT_MS) }, holdUntilClosed)
            .catch(() => reject(new OpenElsewhereError()));
    });
}

/** expo-sqlite's worker stays broken once it has failed to start. */
export function retryOpening(): void {
    location.reload();
}
