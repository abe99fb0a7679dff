import type { PrintableDocument } from "@splitter/report";
import { Mutex } from "async-mutex";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { type FileUse, type PickedAccess, pickWith } from "./pickedFile";
import type { ZipExport } from "./zipExport";

const EXPORTS = "exports";
const A4 = { width: 595, height: 842 };
/** For iOS. Android takes its margins from the page's CSS. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };
/** Expo Go on Android denies the folder that the picker copies to, so there the user's own file is read in place. */
const PICKS_A_COPY = Platform.OS === "ios";

// Android throws if a second share sheet opens over the first.
const shareSheet = new Mutex();

function freshExport(name: string): File {
    const folder = new Directory(Paths.cache, EXPORTS);
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    if (file.exists) file.delete();
    file.create();
    return file;
}

export function shareBackup(name: string, text: string): Promise<void> {
    return shareSheet.runExclusive(async () => {
        const file = freshExport(name);
        file.write(text);
        await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
    });
}

export function beginZip(name: string): ZipExport {
    const file = freshExport(name);
    return {
        write: (bytes) => file.write(bytes, { append: true }),
        share: () =>
            shareSheet.runExclusive(() =>
                shareAsync(file.uri, { mimeType: "application/zip", UTI: "public.zip-archive" })
            ),
        discard: () => file.delete(),
    };
}

export function sharePdf({ fileName, html }: PrintableDocument): Promise<void> {
    return shareSheet.runExclusive(async () => {
        // Expo Go on Android denies the folder that this prints to, so the file cannot be moved from there.
        const { base64 } = await printToFileAsync({ html, ...A4, margins: MARGINS, base64: true });
        if (!base64) throw new Error("Printing gave no PDF");
        const file = freshExport(`${fileName}.pdf`);
        file.write(base64, { encoding: "base64" });
        await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
    });
}

async function readRange(file: File, offset: number, length: number): Promise<Uint8Array> {
    // A handle for each read: on Android, garbage collection may close a content URI's descriptor under a kept one.
    const handle = file.open(FileMode.ReadOnly);
    try {
        handle.offset = offset;
        return handle.readBytes(length);
    } finally {
        handle.close();
    }
}

const pickedAccess: PickedAccess = {
    copyToCacheDirectory: PICKS_A_COPY,
    open({ uri, size }) {
        const file = new File(uri);
        return {
            size: size || file.size,
            bytes: () => file.bytes(),
            readRange: (offset, length) => readRange(file, offset, length),
        };
    },
    release({ uri }) {
        if (PICKS_A_COPY) new File(uri).delete();
    },
};

export function pickFile<Result>(use: FileUse<Result>): Promise<Result | "cancelled"> {
    return pickWith(pickedAccess, use);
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
