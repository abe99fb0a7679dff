import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { newId } from "./identity";

const SCRATCH = "attachments";

function writeScratch(name: string, bytes: Uint8Array): string {
    const folder = new Directory(Paths.cache, SCRATCH);
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    file.write(bytes);
    return file.uri;
}

/** For a module that reads only from an address. */
export const scratchUri = (bytes: Uint8Array): string => writeScratch(newId(), bytes);

export const readScratch = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

export const dropScratch = (uri: string): void => new File(uri).delete();

/** The copy stays until the next launch, since another app may still be reading it. */
export async function openPdf(bytes: Uint8Array): Promise<void> {
    await shareAsync(writeScratch("attachment.pdf", bytes), { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}

export function sweepScratch(): void {
    for (const name of [SCRATCH, "ImagePicker", "ImageManipulator"]) {
        const folder = new Directory(Paths.cache, name);
        if (folder.exists) folder.delete();
    }
}
