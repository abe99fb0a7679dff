import type { DatabaseFiles } from "@splitter/storage";
import { requireOptionalNativeModule } from "expo";
import { File, Paths } from "expo-file-system";
import { defaultDatabaseDirectory, deleteDatabaseAsync } from "expo-sqlite";
import { openSqlite } from "./sqliteDriver";

/** Absent on Android, whose manifest turns backups off, and in Expo Go. */
const noCloudBackup = requireOptionalNativeModule<{ exclude(path: string): void }>("NoCloudBackup");

export const databaseFiles: DatabaseFiles = {
    async open(name) {
        const driver = await openSqlite(name);
        try {
            noCloudBackup?.exclude(defaultDatabaseDirectory);
        } catch {
            // This must not keep the owner from their records. The next launch tries again.
        }
        return driver;
    },
    remove: (name) =>
        deleteDatabaseAsync(name).catch((error: unknown) => {
            if (!String(error).includes("not found")) throw error;
        }),
    listMarks: async () => Paths.document.list().map(({ name }) => name),
    addMark: async (name) => new File(Paths.document, name).create(),
    removeMark: async (name) => new File(Paths.document, name).delete(),
};

export async function claimDatabase(): Promise<void> {
    // A phone runs one copy of the app.
}

export function retryOpening(open: () => void): void {
    open();
}
