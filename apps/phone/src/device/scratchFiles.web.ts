const TAB_LOAD_MS = 60_000;

const blobUri = (bytes: Uint8Array, type: string): string => URL.createObjectURL(new Blob([bytes.slice()], { type }));

export const scratchUri = (bytes: Uint8Array): string => blobUri(bytes, "application/octet-stream");

export const readScratch = async (uri: string): Promise<Uint8Array> =>
    new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const dropScratch = (uri: string): void => URL.revokeObjectURL(uri);

export async function openPdf(bytes: Uint8Array): Promise<void> {
    const uri = blobUri(bytes, "application/pdf");
    window.open(uri, "_blank", "noopener");
    setTimeout(() => dropScratch(uri), TAB_LOAD_MS);
}

/** A browser keeps no copy on disk. */
export const dropOpenedCopies = (): void => undefined;
