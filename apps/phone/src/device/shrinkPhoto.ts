import { type FileContents, LIMITS } from "@splitter/ledger";
import type { DecodedPicture } from "./decodedPicture";
import { decodePicture } from "./decodePicture";

/** An A4 page at 225 dots an inch. Counted by area, so that a long screenshot keeps its width. */
const PHOTO_PIXELS = 5_000_000;
const THUMBNAIL_PIXELS = 120_000;
/** Small print suffers less from compression than from fewer pixels, so quality gives way first. */
const QUALITIES = [0.75, 0.55, 0.4];

async function jpegWithin(original: DecodedPicture, pixels: number, maxBytes: number): Promise<Uint8Array> {
    const scale = Math.min(1, Math.sqrt(pixels / (original.width * original.height)));
    const size = { width: Math.ceil(original.width * scale), height: Math.ceil(original.height * scale) };
    const image = await original.resized(size);
    try {
        for (const quality of QUALITIES) {
            const bytes = await image.toJpeg(quality);
            if (bytes.length <= maxBytes) return bytes;
        }
    } finally {
        image.release();
    }
    return jpegWithin(original, (size.width * size.height) / 2, maxBytes);
}

/**  Gives null for what cannot be decoded. */
export async function shrinkPhoto(picture: Uint8Array): Promise<FileContents | null> {
    const original = await decodePicture(picture);
    try {
        return (
            original && {
                bytes: await jpegWithin(original, PHOTO_PIXELS, LIMITS.photoBytes),
                thumbnail: await jpegWithin(original, THUMBNAIL_PIXELS, LIMITS.thumbnailBytes / 2),
            }
        );
    } finally {
        original?.release();
    }
}
