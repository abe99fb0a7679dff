import type { Page } from "@playwright/test";
import type { Keeper } from "./Keeper";

/** From a bill's page or a form. */
export async function attach(keeper: Keeper, name: string, buffer: Buffer): Promise<void> {
    const chooser = keeper.page.waitForEvent("filechooser");
    await keeper.tap(keeper.t("attachments.add"));
    await (await chooser).setFiles({ name, mimeType: "application/octet-stream", buffer });
}

/** A page of small print with a red top left corner. A PNG's paper is transparent. */
export async function drawnPicture(
    page: Page,
    type: "image/jpeg" | "image/png",
    width: number,
    height: number
): Promise<Buffer> {
    const uri = await page.evaluate(
        ({ format, size }) => {
            const canvas = Object.assign(document.createElement("canvas"), size);
            const pen = canvas.getContext("2d")!;
            pen.fillStyle = format === "image/png" ? "transparent" : "white";
            pen.fillRect(0, 0, size.width, size.height);
            pen.fillStyle = "black";
            pen.font = "28px sans-serif";
            for (let y = 240; y < size.height - 200; y += 40)
                pen.fillText(`Meter ${y * 37} kWh at 0.2841 `.repeat(12), 20, y);
            pen.fillStyle = "red";
            pen.fillRect(0, 0, 200, 200);
            return canvas.toDataURL(format, 0.98);
        },
        { format: type, size: { width, height } }
    );
    return Buffer.from(uri.slice(uri.indexOf(",") + 1), "base64");
}

/** Adds EXIF data that says "turn a quarter clockwise" and gives the latitude 21° 1′ 42″ N. */
export function withCameraData(jpeg: Buffer): Buffer {
    const header = "457869660000 4d4d002a00000008";
    const main = "0002 011200030000000100060000 882500040000000100000026 00000000";
    const location = "0002 00010002000000024e000000 000200050000000300000044 00000000";
    const latitude = "0000001500000001 0000000100000001 0000002a00000001";
    const exif = Buffer.from([header, main, location, latitude].join("").replaceAll(" ", ""), "hex");
    return Buffer.concat([jpeg.subarray(0, 2), Buffer.from([0xff, 0xe1, 0, exif.length + 2]), exif, jpeg.subarray(2)]);
}
