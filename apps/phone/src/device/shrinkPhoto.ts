import { type FileContents, LIMITS } from "@splitter/ledger";
import { ImageManipulator, type ImageManipulatorContext, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import { dropScratch, readScratch, scratchUri } from "./scratchFiles";

/** An A4 page at 225 dots an inch. Counted by area, so that a long screenshot keeps its width. */
const PHOTO_PIXELS = 5_000_000;
const THUMBNAIL_PIXELS = 120_000;
/** Small print suffers less from compression than from fewer pixels, so quality gives way first. */
const QUALITIES = [0.75, 0.55, 0.4];

const render = (context: ImageManipulatorContext): Promise<ImageRef> =>
    context.renderAsync().finally(() => context.release());

async function jpegWithin(original: ImageRef, pixels: number, maxBytes: number): Promise<Uint8Array> {
    const scale = Math.min(1, Math.sqrt(pixels / (original.width * original.height)));
    const size = { width: Math.ceil(original.width * scale), height: Math.ceil(original.height * scale) };
    const context = ImageManipulator.manipulate(original).resize(size);
    // What is transparent would turn black. Only the browser's manipulator can paint a ground.
    if (Platform.OS === "web") context.extent({ ...size, backgroundColor: "white" });
    const image = await render(context);
    try {
        for (const compress of QUALITIES) {
            const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
            const bytes = await readScratch(uri).finally(() => dropScratch(uri));
            if (bytes.length <= maxBytes) return bytes;
        }
    } finally {
        image.release();
    }
    return jpegWithin(original, (size.width * size.height) / 2, maxBytes);
}

/** Decoding turns a picture upright and leaves the camera's data behind. Gives null for what cannot be decoded. */
export async function shrinkPhoto(picture: Uint8Array): Promise<FileContents | null> {
    const uri = scratchUri(picture);
    const original = await render(ImageManipulator.manipulate(uri)).catch(() => null);
    try {
        return (
            original && {
                bytes: await jpegWithin(original, PHOTO_PIXELS, LIMITS.photoBytes),
                thumbnail: await jpegWithin(original, THUMBNAIL_PIXELS, LIMITS.thumbnailBytes / 2),
            }
        );
    } finally {
        original?.release();
        dropScratch(uri);
    }
}
