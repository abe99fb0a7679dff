import { sizeOf } from "@splitter/ledger";
import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";

/** Readable only until the callback that was handed it has settled. */
export interface PickedFile {
    name: string;
    /** 0 where an Android provider does not know it. */
    size: number;
    /** Not its text, which iOS refuses to give for a file such as a photo. */
    bytes(): Promise<Uint8Array>;
    /** Stops at the file's end. Rejects where an Android provider streams the file, and so cannot seek. */
    readRange(offset: number, length: number): Promise<Uint8Array>;
}

export type FileUse<Result> = (file: PickedFile) => Promise<Result>;

export interface PickedAccess {
    copyToCacheDirectory: boolean;
    open(asset: DocumentPickerAsset): Omit<PickedFile, "name">;
    release(asset: DocumentPickerAsset): void;
}

export async function pickWith<Result>(
    { copyToCacheDirectory, open, release }: PickedAccess,
    read: FileUse<Result>
): Promise<Result | "cancelled"> {
    // Any type, since Android often labels JSON as a byte stream. In a browser, base64 would read the whole file first.
    const { assets } = await getDocumentAsync({ type: "*/*", base64: false, copyToCacheDirectory });
    const asset = assets?.[0];
    if (!asset) return "cancelled";
    try {
        return await read({ name: asset.name, ...open(asset) });
    } finally {
        release(asset);
    }
}

/** Measures a file of unknown size, unless its provider can only stream it. */
export const sizeUpTo = (file: PickedFile, limit: number): Promise<number> =>
    sizeOf(file, limit).catch(() => file.size);
