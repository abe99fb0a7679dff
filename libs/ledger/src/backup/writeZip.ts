import { strToU8, Zip, ZipPassThrough } from "fflate";
import { LIMITS } from "../core/limits";
import { sumOf } from "../core/arithmetic";
import type { Attachment, FileContents } from "../records";
import type { BackupFault } from "./faults";
import { advanceTowards, CHUNK_BYTES, type Progress } from "./progress";
import { attachmentPath, MOST_ENTRIES, RECORDS_PATH, thumbnailPath } from "./zipLayout";

export interface ZipContents {
    text: string;
    attachments: readonly Attachment[];
    readFile(id: string, part: keyof FileContents): Promise<Uint8Array | null>;
}

export type WriteBytes = (bytes: Uint8Array) => void;

/**
 * Holds one file at a time, and compresses nothing, since photos and PDFs already are. Returns why Restore would refuse
 * the zip, which then still has all that could be read.
 */
export async function writeZip(
    { text, attachments, readFile }: ZipContents,
    write: WriteBytes,
    onProgress?: Progress
): Promise<BackupFault | null> {
    const records = strToU8(text);
    const advance = advanceTowards(records.length + sumOf(attachments, ({ size }) => size), onProgress);
    const zip = new Zip((error, bytes) => {
        if (error) throw error;
        write(bytes);
    });
    const sizes: number[] = [];
    async function add(path: string, bytes: Uint8Array, counted = true): Promise<void> {
        const entry = new ZipPassThrough(path);
        zip.add(entry);
        sizes.push(bytes.length);
        for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
            const chunk = bytes.subarray(at, at + CHUNK_BYTES);
            entry.push(chunk, at + CHUNK_BYTES >= bytes.length);
            if (counted) await advance(chunk.length);
        }
    }

    let fault: BackupFault | null = null;
    await add(RECORDS_PATH, records);
    for (const attachment of attachments) {
        const { id, name, size } = attachment;
        const [bytes, thumbnail] = [await readFile(id, "bytes"), await readFile(id, "thumbnail")];
        if (bytes?.length !== size) fault ??= { code: bytes?.length ? "fileResized" : "fileMissing", name };
        if (bytes?.length) await add(attachmentPath(attachment), bytes);
        if (thumbnail?.length && thumbnail.length <= LIMITS.thumbnailBytes)
            await add(thumbnailPath(attachment), thumbnail, false);
    }
    zip.end();
    const fits = sizes.length <= MOST_ENTRIES && sumOf(sizes, (size) => size) <= LIMITS.unpackedBackupBytes;
    return fits ? fault : { code: "zipTooLarge" };
}
