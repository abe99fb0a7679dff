import type { PrintableDocument } from "@splitter/report";
import { type PickedFile, pickWith } from "./pickedFile";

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

export function pickTextFile(): Promise<PickedFile> {
    return pickWith(({ file, uri }) => {
        if (!file) throw new Error("The picker gave no file");
        return {
            size: file.size,
            bytes: async () => new Uint8Array(await file.arrayBuffer()),
            release: () => URL.revokeObjectURL(uri),
        };
    });
}

export function sweepCache(): void {
    // A browser keeps no copies of what was picked or saved.
}
