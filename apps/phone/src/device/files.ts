import type { PrintableDocument } from "@splitter/report";
import { Mutex } from "async-mutex";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { type PickedFile, pickWith } from "./pickedFile";

const EXPORTS = "exports";
const A4 = { width: 595, height: 842 };
/** For iOS. Android takes its margins from the page's CSS. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

// Android throws if a second share sheet opens over the first.
const shareSheet = new Mutex();

function freshExport(name: string): File {
    const folder = new Directory(Paths.cache, EXPORTS);
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    if (file.exists) file.delete();
    return file;
}

export function shareBackup(name: string, text: string): Promise<void> {
    return shareSheet.runExclusive(async () => {
        const file = freshExport(name);
        file.create();
        file.write(text);
        await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
    });
}

export function sharePdf({ fileName, html }: PrintableDocument): Promise<void> {
    return shareSheet.runExclusive(async () => {
        const printed = await printToFileAsync({ html, ...A4, margins: MARGINS });
        const file = freshExport(`${fileName}.pdf`);
        await new File(printed.uri).move(file);
        await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
    });
}

export function pickTextFile(): Promise<PickedFile> {
    return pickWith(({ uri }) => {
        const copy = new File(uri);
        return { size: copy.size, bytes: () => copy.bytes(), release: () => copy.delete() };
    });
}

/** Run at launch, since another app may still be reading a file after its share sheet has closed. */
export function sweepCache(): void {
    for (const name of [EXPORTS, "Print", "DocumentPicker"]) {
        try {
            const folder = new Directory(Paths.cache, name);
            if (folder.exists) folder.delete();
        } catch {
            // Left for the next launch.
        }
    }
}
