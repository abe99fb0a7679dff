import { readDelimited } from "./delimited";
import { type FileFault, IMPORT_LIMITS, RefusedFile, type Sheet } from "./sheet";
import { readWorkbook } from "./workbook";

export type FileReading = { ok: true; sheets: Sheet[] } | { ok: false; fault: FileFault };

const ZIP_START = [0x50, 0x4b, 3, 4];

export async function readSheets(bytes: Uint8Array): Promise<FileReading> {
    if (bytes.length > IMPORT_LIMITS.bytes) return { ok: false, fault: { code: "tooLarge" } };
    try {
        const isZip = ZIP_START.every((byte, at) => bytes[at] === byte);
        const all = isZip ? await readWorkbook(bytes) : [{ name: "", rows: readDelimited(bytes) }];
        const sheets = all.filter(({ rows }) => rows.length > 0);
        return sheets.length > 0 ? { ok: true, sheets } : { ok: false, fault: { code: "empty" } };
    } catch (error) {
        return { ok: false, fault: error instanceof RefusedFile ? error.fault : { code: "notASpreadsheet" } };
    }
}
