import { decodeText } from "@splitter/ledger";
import { unzipSync, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { addRow, type Cell, IMPORT_LIMITS, RefusedFile, type Row, type Sheet } from "./sheet";

const FILLED_CELL = /<(?:\w+:)?c (?:[^<>]{0,200} )?r=["']([A-Z]+)(\d+)["'](?:[^<>]{0,200}[^/<>])?>/g;

const columnNumberOf = (letters: string): number =>
    Array.from(letters).reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader makes room up to the furthest cell, so that is checked first. */
function checkExtent(xml: Uint8Array): void {
    for (const [, letters = "", line] of decodeText(xml).matchAll(FILLED_CELL)) {
        if (Number(line) > IMPORT_LIMITS.rows) throw new RefusedFile({ code: "tooManyRows" });
        if (columnNumberOf(letters) > IMPORT_LIMITS.columns) throw new RefusedFile({ code: "tooManyColumns" });
    }
}

function toCell(value: unknown): Cell {
    if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? "";
    return typeof value === "number" ? value : String(value ?? "");
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
    let unpacked = 0;
    unzipSync(bytes, {
        filter({ size, originalSize }) {
            unpacked += Math.max(size, originalSize);
            return false;
        },
    });
    if (unpacked > IMPORT_LIMITS.unpackedBytes) throw new RefusedFile({ code: "unpacksTooLarge" });
    const parts = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
    Object.values(parts).forEach(checkExtent);
    // Handed over uncompressed: the reader would unpack a large part in a Worker, which a phone does not have.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }).buffer as ArrayBuffer);
    return sheets.map(({ sheet: name, data }) => {
        const rows: Row[] = [];
        data.forEach((values, index) => addRow(rows, index + 1, values.map(toCell)));
        return { name, rows };
    });
}
