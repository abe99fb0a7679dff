import type { PrintableDocument } from "@splitter/report";
import { type FileUse, type PickedAccess, type PickedText, pickWith, readText } from "./pickedFile";

const DOWNLOAD_START_MS = 60_000;

let printFrame: HTMLIFrameElement | undefined;

export async function shareBackup(name: string, text: string): Promise<void> {
    const href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

/** A browser has no share sheet for this: its print dialog saves the PDF. */
export async function sharePdf({ fileName, html }: PrintableDocument): Promise<void> {
    printFrame?.remove();
    const frame = Object.assign(document.createElement("iframe"), { title: fileName, srcdoc: html, hidden: true });
    printFrame = frame;
    await new Promise((resolve) => {
        frame.addEventListener("load", resolve);
        document.body.append(frame);
    });
    // The dialog names the file after the outer page's title.
    const { title } = document;
    document.title = fileName;
    frame.contentWindow?.print();
    document.title = title;
}

const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

const pickedAccess: PickedAccess = {
    copyToCacheDirectory: false,
    open({ file }) {
        if (!file) throw new Error("The picker gave no file");
        return {
            size: file.size,
            bytes: () => bytesOf(file),
            readRange: (offset, length) => bytesOf(file.slice(offset, offset + length)),
        };
    },
    release: ({ uri }) => URL.revokeObjectURL(uri),
};

export function pickFile<Result>(use: FileUse<Result>): Promise<Result | "cancelled"> {
    return pickWith(pickedAccess, use);
}

export const pickTextFile = (): Promise<PickedText> => pickFile(readText);

export function sweepCache(): void {
    // A browser keeps no copies of what was picked or saved.
}
