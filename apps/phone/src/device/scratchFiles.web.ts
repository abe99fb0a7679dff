const TAB_LOAD_MS = 60_000;

export async function openPdf(bytes: Uint8Array): Promise<void> {
    const uri = URL.createObjectURL(new Blob([bytes.slice()], { type: "application/pdf" }));
    window.open(uri, "_blank", "noopener");
    setTimeout(() => URL.revokeObjectURL(uri), TAB_LOAD_MS);
}

/** A browser keeps no copy on disk. */
export const dropOpenedCopies = (): void => undefined;
