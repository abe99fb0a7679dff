import { decodeText, LIMITS } from "@splitter/ledger";
import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";

export type PickedFile = { text: string } | "tooLarge" | "cancelled";

export interface OpenedAsset {
    size: number;
    /** Not its text, which iOS refuses to give for a file such as a photo. */
    bytes(): Promise<Uint8Array>;
    release(): void;
}

export async function pickWith(open: (asset: DocumentPickerAsset) => OpenedAsset): Promise<PickedFile> {
    // Any type, since Android often labels JSON as a byte stream. In a browser, base64 would read the whole file first.
    const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
    if (!assets?.[0]) return "cancelled";
    const file = open(assets[0]);
    try {
        return file.size > LIMITS.backupBytes ? "tooLarge" : { text: decodeText(await file.bytes()) };
    } finally {
        file.release();
    }
}
