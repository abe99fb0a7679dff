import { attachmentsIn } from "../attachments/inventory";
import { decodeText } from "../core/decodeText";
import { LIMITS } from "../core/limits";
import { InvalidBackup } from "./faults";
import { CHUNK_BYTES, type Progress } from "./progress";
import { type Backup, type BackupReading, parseBackup, refusedFor } from "./readBackup";
import { readZip } from "./readZip";
import type { ByteSource } from "./zipDirectory";

/** An Android provider may give its size as 0, or reject ranges. */
export interface BackupFile extends ByteSource {
    name?: string;
    bytes(): Promise<Uint8Array>;
}

/** Beside its files, a zip holds their names and headers. */
const LARGEST_ZIP = LIMITS.unpackedBackupBytes * 1.05;

export const fileInMemory = (bytes: Uint8Array): BackupFile => ({
    size: bytes.length,
    bytes: async () => bytes,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
});

/** Stops counting once past the limit. */
export async function sizeOf(file: ByteSource, limit: number, onProgress?: Progress): Promise<number> {
    if (file.size > 0) return file.size;
    for (let size = 0; ; size += CHUNK_BYTES) {
        const { length } = await file.readRange(size, CHUNK_BYTES);
        if (length < CHUNK_BYTES || size > limit) return size + length;
        await onProgress?.(0);
    }
}

function checkJsonSize(size: number): void {
    if (size > LIMITS.backupBytes) throw new InvalidBackup({ code: "tooLarge" });
}

async function readEitherKind(file: BackupFile, onProgress?: Progress): Promise<Backup> {
    if (file.name?.endsWith(".json")) checkJsonSize(file.size);
    const start = await file.readRange(0, 2).catch(() => null);
    if (!start) {
        if (file.size > LIMITS.backupBytes) throw new InvalidBackup({ code: "onlyStreamed" });
        return readEitherKind(fileInMemory(await file.bytes()), onProgress);
    }
    if (decodeText(start) === "PK") {
        const size = await sizeOf(file, LARGEST_ZIP, onProgress);
        if (size > LARGEST_ZIP) throw new InvalidBackup({ code: "zipTooLarge" });
        return readZip({ ...file, size }, onProgress);
    }
    checkJsonSize(await sizeOf(file, LIMITS.backupBytes, onProgress));
    const backup = parseBackup(decodeText(await file.bytes()));
    if (attachmentsIn(backup.snapshot).length > 0) throw new InvalidBackup({ code: "filesLeftBehind" });
    return backup;
}

/** Takes a zip or a JSON file. The file must stay readable until the backup is restored. */
export const openBackup = (file: BackupFile, onProgress?: Progress): Promise<BackupReading> =>
    readEitherKind(file, onProgress).then((backup) => ({ ok: true, backup }), refusedFor);
