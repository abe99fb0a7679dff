import { LIMITS } from "../core/limits";
import { cleanText } from "../core/text";
import type { Attachment } from "../records";

export type FileProblem = "tooLarge" | "unreadable";

const PDF_HEAD_BYTES = 1024;
/** Some billing systems pad a PDF after its end mark. */
const PDF_TAIL_BYTES = 16_384;
const JPEG = { marker: 0xff, start: 0xd8, scan: 0xda, end: 0xd9 };

const holds = (bytes: Uint8Array, mark: string): boolean => String.fromCharCode(...bytes).includes(mark);

/** Decoders accept such a file, and paint its missing part grey. */
function isCutJpeg(bytes: Uint8Array): boolean {
    if (bytes[0] !== JPEG.marker || bytes[1] !== JPEG.start) return false;
    let at = 2;
    // The segments before the picture are skipped, as one may hold a whole small JPEG.
    while (bytes[at] === JPEG.marker && bytes[at + 1] !== JPEG.scan) {
        at += bytes[at + 1] === JPEG.marker ? 1 : 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0);
    }
    for (at = bytes.indexOf(JPEG.marker, at); at >= 0; at = bytes.indexOf(JPEG.marker, at + 1)) {
        if (bytes[at + 1] === JPEG.end) return false;
    }
    return true;
}

/** Goes by the contents, never the name. Whether a "photo" really is one is left to the device's decoder. */
export function inspectFile(bytes: Uint8Array): Attachment["kind"] | FileProblem {
    if (holds(bytes.subarray(0, PDF_HEAD_BYTES), "%PDF-")) {
        if (bytes.length > LIMITS.pdfBytes) return "tooLarge";
        return holds(bytes.subarray(-PDF_TAIL_BYTES), "%%EOF") ? "pdf" : "unreadable";
    }
    if (bytes.length > LIMITS.pickedPictureBytes) return "tooLarge";
    return bytes.length === 0 || isCutJpeg(bytes) ? "unreadable" : "photo";
}

export function fitFileName(name: string): string {
    const letters = Array.from(cleanText(name));
    return letters.length > LIMITS.fileName ? `${letters.slice(0, LIMITS.fileName - 1).join("")}…` : letters.join("");
}
