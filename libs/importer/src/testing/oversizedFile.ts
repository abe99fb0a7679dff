// Run in a process of its own, with a small heap. Prints what becomes of each file that is past a limit.
import { strToU8, unzipSync, zipSync } from "fflate";
import { importOf, workbookOf } from ".";

const parts = unzipSync(await workbookOf({ Sheet1: [["Date"]] }));
const withSheet = (xml: Uint8Array): Uint8Array => zipSync({ ...parts, "xl/worksheets/sheet1.xml": xml }, { level: 1 });
const withCellAt = (address: string): Uint8Array =>
    withSheet(strToU8(`<worksheet><sheetData><row><c r="${address}"><v>1</v></c></row></sheetData></worksheet>`));

const files = [
    () => new Uint8Array(10_000_001),
    () => "1\n".repeat(5_000_000),
    () => "1,".repeat(5_000_000),
    () => withSheet(new Uint8Array(100_000_001)),
    () => withCellAt("A1048576"),
    () => withCellAt("XFD1"),
];
for (const file of files) console.log(JSON.stringify(await importOf(file())));
