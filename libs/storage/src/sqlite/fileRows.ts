import type { FileContents, StoredFile } from "@splitter/ledger";
import type { FileRoom } from "../repository";
import type { SqlDriver } from "./connection";

// Attachments lie in the database, so that they share its transactions, its place out of cloud backups and its erasure.

export async function insertFile(driver: SqlDriver, { id, householdId, thumbnail, bytes }: StoredFile): Promise<void> {
    await driver.query("INSERT INTO files (id, householdId, thumbnail, bytes) VALUES (?, ?, ?, ?)", [
        id,
        householdId,
        thumbnail,
        bytes,
    ]);
}

export async function readFile(driver: SqlDriver, id: string, part: keyof FileContents): Promise<Uint8Array | null> {
    const [row] = await driver.query<Partial<FileContents>>(`SELECT ${part} FROM files WHERE id = ?`, [id]);
    return row?.[part] ?? null;
}

export async function measureFiles(driver: SqlDriver): Promise<FileRoom> {
    const [room] = await driver.query<FileRoom>(
        "SELECT count(*) AS count, total(length(bytes)) + total(length(thumbnail)) AS bytes FROM files"
    );
    return room!;
}
