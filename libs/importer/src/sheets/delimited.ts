import { decodeText } from "@splitter/ledger";
import Papa from "papaparse";
import { addRow, RefusedFile, type Row } from "./sheet";

/** The comma is last, as it also stands in numbers. */
const SEPARATORS = ["\t", ";", "|", ","];

/** The one that most lines have. Papa's own guess goes by ten lines, and titles or decimal commas mislead it. */
function separatorOf(text: string): string {
    const lines = text
        .slice(0, 50_000)
        .replace(/"[^"]*"/g, "")
        .split(/[\r\n]+/);
    const counts = SEPARATORS.map((separator) => lines.filter((line) => line.includes(separator)).length);
    return SEPARATORS[counts.indexOf(Math.max(...counts))]!;
}

export function readDelimited(bytes: Uint8Array): Row[] {
    const text = decodeText(bytes).replace(/\r\n?/g, "\n");
    if (text.includes("\0")) throw new RefusedFile({ code: "notASpreadsheet" });
    const rows: Row[] = [];
    let line = 0;
    // oxlint-disable-next-line import/no-named-as-default-member -- Node finds no named exports in it.
    Papa.parse<string[]>(text, {
        delimiter: separatorOf(text),
        // Its fast mode splits the whole file before the first row.
        fastMode: false,
        step({ data, errors }) {
            line += 1;
            // A stray quote would swallow the rows after it.
            if (errors.length > 0) throw new RefusedFile({ code: "openQuote", line });
            addRow(rows, line, data);
        },
    });
    return rows;
}
