import type { SqlDriver } from "@splitter/storage";
import { requireOptionalNativeModule } from "expo";
import { Directory, File } from "expo-file-system";
import { defaultDatabaseDirectory } from "expo-sqlite";
import { DATABASE_NAME, openSqlite } from "./sqliteDriver";

/** Absent on Android, whose manifest turns backups off, and in Expo Go. */
const noCloudBackup = requireOptionalNativeModule<{ exclude(path: string): void }>("NoCloudBackup");

export async function openDatabase(): Promise<SqlDriver> {
    const driver = await openSqlite(DATABASE_NAME);
    try {
        noCloudBackup?.exclude(defaultDatabaseDirectory);
    } catch {
        // This must not keep the owner from their records. The next launch tries again.
    }
    return driver;
}

/** Renames the closed database, with the journal that belongs to it, so that a new one can take its place. */
export function setDatabaseAside(): void {
    // expo-sqlite gives a path, and expo-file-system wants a URI.
    const folder = new Directory(`file://${encodeURI(defaultDatabaseDirectory)}`);
    const asideName = `set-aside-${Date.now()}.db`;
    for (const suffix of ["", "-journal", "-wal", "-shm"]) {
        const file = new File(folder, DATABASE_NAME + suffix);
        if (file.exists) file.rename(asideName + suffix);
    }
}

export function retryOpening(open: () => void): void {
    open();
}
