import type { DecodedPicture, ResizedPicture, Size } from "./decodedPicture";

// In a browser, expo-image-manipulator resizes pixel by pixel in JavaScript, which takes seconds for one photo.

function drawn(bitmap: ImageBitmap, { width, height }: Size): ResizedPicture {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d")!;
    // What is transparent would turn black.
    context.fillStyle = "white";
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = "high";
    context.drawImage(bitmap, 0, 0, width, height);
    return {
        toJpeg: async (quality) =>
            new Uint8Array(await (await canvas.convertToBlob({ type: "image/jpeg", quality })).arrayBuffer()),
        release: () => (canvas.width = 0),
    };
}

export async function decodePicture(bytes: Uint8Array): Promise<DecodedPicture | null> {
    const bitmap = await createImageBitmap(new Blob([bytes.slice()])).catch(() => null);
    return (
        bitmap && {
            width: bitmap.width,
            height: bitmap.height,
            resized: async (size) => drawn(bitmap, size),
            release: () => bitmap.close(),
        }
    );
}
