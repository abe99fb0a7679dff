import type { NewAttachment } from "../attachments/attaching";
import { attachmentsIn } from "../attachments/inventory";
import { writeBackup } from "../backup/writeBackup";
import { writeZip } from "../backup/writeZip";
import { findById } from "../core/lists";
import { type Attachment, attachmentsField, type Snapshot } from "../records";
import { CREATED, nextId } from "./builders";

/** Its bytes are no real photo or PDF. */
export function madeUpFile(name: string, size: number): NewAttachment {
    const kind = name.endsWith(".pdf") ? "pdf" : "photo";
    const bytes = new Uint8Array(size).map((_, index) => (index % 251) + size);
    return {
        id: nextId(),
        kind,
        name,
        size,
        bytes,
        thumbnail: kind === "photo" ? bytes.slice(0, size / 25 + 1) : null,
    };
}

export const listing = <Holder extends { attachments: Attachment[] }>(
    holder: Holder,
    ...files: Attachment[]
): Holder => ({
    ...holder,
    attachments: attachmentsField.parse(files),
});

export async function zippedBackup(snapshot: Snapshot, files: NewAttachment[]): Promise<Buffer> {
    const chunks: Uint8Array[] = [];
    await writeZip(
        {
            text: writeBackup(snapshot, CREATED),
            attachments: attachmentsIn(snapshot),
            readFile: async (id, part) => findById(files, id)?.[part] ?? null,
        },
        (chunk) => chunks.push(chunk)
    );
    return Buffer.concat(chunks);
}
