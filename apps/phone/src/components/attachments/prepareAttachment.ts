import { type FileProblem, fitFileName, inspectFile, LIMITS, type NewAttachment } from "@splitter/ledger";
import type { OfferedFile } from "@/device/attachmentSource";
import { newId } from "@/device/identity";
import { shrinkPhoto } from "@/device/shrinkPhoto";

export async function prepareAttachment(file: OfferedFile): Promise<NewAttachment | FileProblem> {
    if (file.size > LIMITS.pickedPictureBytes) return "tooLarge";
    const bytes = await file.bytes();
    const kind = inspectFile(bytes);
    if (kind !== "pdf" && kind !== "photo") return kind;
    const contents = kind === "pdf" ? { bytes, thumbnail: null } : await shrinkPhoto(bytes);
    if (!contents) return "unreadable";
    return { id: newId(), kind, name: fitFileName(file.name), size: contents.bytes.length, ...contents };
}
