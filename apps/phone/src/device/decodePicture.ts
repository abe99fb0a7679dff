import { ImageManipulator, type ImageManipulatorContext, type ImageRef, SaveFormat } from "expo-image-manipulator";
import type { DecodedPicture } from "./decodedPicture";
import { dropScratch, readScratch, scratchUri } from "./scratchFiles";

const render = (context: ImageManipulatorContext): Promise<ImageRef> =>
    context.renderAsync().finally(() => context.release());

async function toJpeg(image: ImageRef, compress: number): Promise<Uint8Array> {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    return readScratch(uri).finally(() => dropScratch(uri));
}

export async function decodePicture(bytes: Uint8Array): Promise<DecodedPicture | null> {
    const uri = scratchUri(bytes);
    const original = await render(ImageManipulator.manipulate(uri)).catch(() => dropScratch(uri));
    if (!original) return null;
    return {
        width: original.width,
        height: original.height,
        async resized(size) {
            const image = await render(ImageManipulator.manipulate(original).resize(size));
            return { toJpeg: (quality) => toJpeg(image, quality), release: () => image.release() };
        },
        release() {
            original.release();
            dropScratch(uri);
        },
    };
}
