import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { newId } from "./identity";

const SCRATCH = "attachments";
const OPENED = "opened";

function writeScratch(folderName: string, name: string, bytes: Uint8Array): string {
    const folder = new Directory(Paths.cache, folderName);
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    file.write(bytes);
    return file.uri;
}

/** For a module that reads only from an address. */
export const scratchUri = (bytes: Uint8Array): string => writeScratch(SCRATCH, newId(), bytes);

export const readScratch = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

export const dropScratch = (uri: string): void => new File(uri).delete();

/** The copy stays until the next launch or erasure, since another app may still be reading it. */
export async function openPdf(bytes: Uint8Array): Promise<void> {
    await shareAsync(writeScratch(OPENED, `${newId()}.pdf`, bytes), {
        mimeType: "application/pdf",
        UTI: "com.adobe.pdf",
    });
}

function removeFolder(name: string): void {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
}

export const dropOpenedCopies = (): void => removeFolder(OPENED);

export const sweepScratch = (): void => [SCRATCH, OPENED, "ImagePicker", "ImageManipulator"].forEach(removeFolder);
