import type { PrintableDocument } from "@splitter/report";
import { type FileUse, type PickedAccess, pickWith } from "./pickedFile";
import type { ZipExport } from "./zipExport";

const DOWNLOAD_START_MS = 60_000;

let printFrame: HTMLIFrameElement | undefined;

function download(name: string, parts: BlobPart[], type: string): void {
    const href = URL.createObjectURL(new Blob(parts, { type }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export const shareBackup = async (name: string, text: string): Promise<void> =>
    download(name, [text], "application/json");

export function beginZip(name: string): ZipExport {
    // A browser keeps blobs outside the page's memory, and on disk if need be.
    const parts: Blob[] = [];
    return {
        write: (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
        share: async () => download(name, parts, "application/zip"),
        discard: () => void parts.splice(0),
    };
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

export function sweepCache(): void {
    // A browser keeps no copies of what was picked or saved.
}
