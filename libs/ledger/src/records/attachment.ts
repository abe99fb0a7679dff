import * as z from "zod";
import { LIMITS } from "../core/limits";
import { idField, obeys, textUpTo, wholeNumber } from "./fields";

/** What is said of a photo or PDF. Its bytes are stored apart under the same id, so that no list reads them. */
export const attachmentSchema = z
    .object({
        id: idField,
        kind: z.enum(["photo", "pdf"]),
        /** Only ever shown. It is never part of a path. */
        name: textUpTo(LIMITS.fileName),
        size: wholeNumber(1, LIMITS.pdfBytes),
    })
    .check(
        obeys(({ kind, size }) =>
            kind === "photo" && size > LIMITS.photoBytes ? { code: "outOfRange", min: 1, max: LIMITS.photoBytes } : null
        )
    );
export type Attachment = z.output<typeof attachmentSchema>;

export const attachmentsField = z
    .array(attachmentSchema)
    .check(
        obeys(({ length }) => (length > LIMITS.attachments ? { code: "tooManyFiles", max: LIMITS.attachments } : null))
    )
    .default([]);

export interface FileContents {
    bytes: Uint8Array;
    /** A small JPEG of a photo. */
    thumbnail: Uint8Array | null;
}

export interface StoredFile extends FileContents {
    id: string;
    householdId: string;
}
