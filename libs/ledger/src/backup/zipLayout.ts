import { LIMITS } from "../core/limits";
import type { Attachment } from "../records";

export const RECORDS_PATH = "backup.json";

/** A zip counts its entries in 16 bits, and the highest count stands for Zip64. */
export const MOST_ENTRIES = 0xfffe;

export const attachmentPath = ({ id, kind }: Attachment): string =>
    `attachments/${id}.${kind === "pdf" ? "pdf" : "jpg"}`;

export const thumbnailPath = ({ id }: Attachment): string => `thumbnails/${id}.jpg`;

export const sizeLimitOf = ({ kind }: Attachment): number => (kind === "pdf" ? LIMITS.pdfBytes : LIMITS.photoBytes);
