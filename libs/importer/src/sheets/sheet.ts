/** A workbook's numbers stay numbers. Its dates become `YYYY-MM-DD`. */
export type Cell = string | number;

export interface Row {
    /** As a spreadsheet numbers it. */
    line: number;
    cells: Cell[];
}

/** Without its blank rows. */
export interface Sheet {
    name: string;
    rows: Row[];
}

export const IMPORT_LIMITS = {
    bytes: 10_000_000,
    rows: 20_000,
    columns: 200,
    amounts: 100_000,
    /** Longer cells are cut. No note or name keeps as much. */
    cellLength: 1000,
    unpackedBytes: 100_000_000,
} as const;

export type FileFault =
    | { code: "tooLarge" | "tooManyRows" | "tooManyColumns" | "unpacksTooLarge" | "notASpreadsheet" | "empty" }
    | { code: "openQuote"; line: number };

/** Carries a fault out of a library's callbacks. It never leaves `readSheets`. */
export class RefusedFile extends Error {
    readonly fault: FileFault;

    constructor(fault: FileFault) {
        super(fault.code);
        this.fault = fault;
    }
}

export function addRow(rows: Row[], line: number, given: readonly Cell[]): void {
    const width = given.findLastIndex((cell) => String(cell).trim() !== "") + 1;
    if (width > IMPORT_LIMITS.columns) throw new RefusedFile({ code: "tooManyColumns" });
    if (width > 0)
        rows.push({
            line,
            cells: given
                .slice(0, width)
                .map((cell) => (typeof cell === "string" ? cell.trim().slice(0, IMPORT_LIMITS.cellLength) : cell)),
        });
    if (rows.length > IMPORT_LIMITS.rows) throw new RefusedFile({ code: "tooManyRows" });
}

export const cellsIn = (rows: readonly Row[], column: number): Cell[] =>
    rows.flatMap(({ cells }) => (isBlank(cells[column]) ? [] : cells[column]!));

/** Also what people and programs write for "nothing here". */
export const isBlank = (cell: Cell | undefined): boolean =>
    cell === undefined || (typeof cell === "string" && /^([$£€]? *[-–—]*|#?n\/?a|null|nan)$/i.test(cell));
