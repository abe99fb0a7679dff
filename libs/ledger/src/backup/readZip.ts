import { attachmentsIn, type HeldAttachment } from "../attachments/inventory";
import { decodeText } from "../core/decodeText";
import { LIMITS } from "../core/limits";
import { sumOf } from "../core/arithmetic";
import { InvalidBackup } from "./faults";
import { type Advance, advanceTowards, type Progress } from "./progress";
import { type Backup, type KeepFile, parseBackup } from "./readBackup";
import { unpackEntry, type WantedEntry } from "./unpackEntry";
import { type ByteSource, listEntries, type ZipEntry } from "./zipDirectory";
import { attachmentPath, RECORDS_PATH, sizeLimitOf, thumbnailPath } from "./zipLayout";

interface PackedFile {
    attachment: HeldAttachment;
    whole: WantedEntry;
    small: WantedEntry | undefined;
}

/** Packing it again may have put folders around the backup. */
function findRecords(entries: ZipEntry[]): WantedEntry {
    const [records, another] = entries.filter(({ path }) => `/${path}`.endsWith(`/${RECORDS_PATH}`));
    if (!records) throw new InvalidBackup({ code: "zipForeign" });
    if (another) throw new InvalidBackup({ code: "zipAmbiguous" });
    if (records.size > LIMITS.backupBytes) throw new InvalidBackup({ code: "fileTooLarge", name: RECORDS_PATH });
    return { ...records, name: RECORDS_PATH };
}

function findFile(attachment: HeldAttachment, entryAt: (path: string) => ZipEntry | undefined): PackedFile {
    const { name, size } = attachment;
    const [whole, small] = [attachmentPath(attachment), thumbnailPath(attachment)].map(entryAt);
    if (!whole) throw new InvalidBackup({ code: "fileMissing", name });
    if (whole.size > sizeLimitOf(attachment) || (small && small.size > LIMITS.thumbnailBytes))
        throw new InvalidBackup({ code: "fileTooLarge", name });
    if (whole.size !== size) throw new InvalidBackup({ code: "fileResized", name });
    return { attachment, whole: { ...whole, name }, small: small && { ...small, name } };
}

async function unpackFiles(zip: ByteSource, files: PackedFile[], keep: KeepFile, advance: Advance): Promise<void> {
    for (const { attachment, whole, small } of files) {
        const bytes = await unpackEntry(zip, whole, advance);
        const thumbnail = small ? await unpackEntry(zip, small, advance) : null;
        await keep({ id: attachment.id, householdId: attachment.householdId, bytes, thumbnail });
    }
}

/** Checks every file without keeping it, so that a bad one is refused before the preview. */
export async function readZip(zip: ByteSource, onProgress?: Progress): Promise<Backup> {
    const entries = await listEntries(zip);
    if (sumOf(entries, ({ size }) => size) > LIMITS.unpackedBackupBytes)
        throw new InvalidBackup({ code: "zipTooLarge" });
    const records = findRecords(entries);
    const advance = advanceTowards(zip.size, onProgress);
    const backup = parseBackup(decodeText(await unpackEntry(zip, records, advance)));

    const folder = records.path.slice(0, -RECORDS_PATH.length);
    const byPath = new Map(entries.map((entry) => [entry.path, entry]));
    const files = attachmentsIn(backup.snapshot).map((held) => findFile(held, (path) => byPath.get(folder + path)));
    await unpackFiles(zip, files, async () => undefined, advance);

    const packedSize = sumOf(files, ({ whole, small }) => whole.packedSize + (small?.packedSize ?? 0));
    return {
        ...backup,
        eachFile: (keep, onUnpacking) => unpackFiles(zip, files, keep, advanceTowards(packedSize, onUnpacking)),
    };
}
