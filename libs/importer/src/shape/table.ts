import { endsOfRange, isYear, looksLikeDay, looksLikeMonth } from "../cells/dates";
import { isFigure } from "../cells/figures";
import { type Cell, IMPORT_LIMITS, isBlank, type Row, type Sheet } from "../sheets/sheet";
import { meaningOf } from "../words/meaning";

/** How far down the headings are looked for. */
const SEARCHED_ROWS = 40;

export interface Table {
    /** The file's and the sheet's names, and what stands above the headings. */
    titles: string[];
    headings: string[];
    /** Every row but the titles and the headings. */
    rows: Row[];
}

const filled = ({ cells }: Row): Cell[] => cells.filter((cell) => !isBlank(cell));
const isTime = (cell: Cell): boolean => looksLikeDay(cell) || looksLikeMonth(cell) || endsOfRange(cell) !== null;
const isKnown = (cell: Cell): boolean => meaningOf(String(cell)).tags.size > 0;
/** "m3" and "Gas 2" are headings, though they hold a digit. */
const isValue = (cell: Cell): boolean =>
    isTime(cell) ||
    (isFigure(cell) && !(/^\p{L}/u.test(String(cell)) && isKnown(cell) && !meaningOf(String(cell)).has("money")));
const holdsData = (row: Row): boolean => filled(row).filter(isValue).length >= 2;

/** A month that was listed ahead and never filled in. */
const awaitsFigures = (row: Row): boolean => filled(row).length === 1 && filled(row).every(isTime);

const isBill = (row: Row): boolean => holdsData(row) && row.cells.some(isTime);

/** The columns whose headings are months, dates or years, where they are most of the row. */
function timeColumnsOf(row: Row): number[] {
    const columns = row.cells.flatMap((cell, at) => (isYear(cell) || isTime(cell) ? at : []));
    const least = columns.every((at) => isYear(row.cells[at]!)) ? 2 : 3;
    return columns.length >= least && filled(row).filter(isValue).length === columns.length ? columns : [];
}

function headingScore(row: Row, after: readonly Row[], isAboveData: boolean): number {
    const cells = filled(row);
    if (!after.some((next) => holdsData(next) || awaitsFigures(next))) return 0;
    if (isAboveData && timeColumnsOf(row).length > 0) return cells.length * 3;
    // A lone cell is a title, unless it stands over the second column of two.
    return cells.some(isValue) || row.cells.length < 2 ? 0 : cells.length + 2 * cells.filter(isKnown).length;
}

/** Utilities that stand in a row of their own, each over several columns, join those columns' headings. */
function withUpperRow(headings: string[], upper: Row | undefined): string[] {
    if (!upper || filled(upper).filter((cell) => meaningOf(String(cell)).utility).length < 2) return headings;
    return headings.map((heading, at) => {
        const over = upper.cells.slice(0, at + 1).findLast((cell) => !isBlank(cell)) ?? "";
        const isOwnTotal =
            meaningOf(heading).has("total") && headings.filter((other) => other === heading).length === 1;
        return isOwnTotal ? heading : `${over} ${heading}`.trim();
    });
}

/** A column for each month or year becomes a row for each of its cells. */
function unfolded({ titles, headings, rows }: Table, timeColumns: readonly number[]): Table {
    const labelColumns = headings.map((_, at) => at).filter((at) => at < timeColumns[0]!);
    return {
        titles: [...titles, ...labelColumns.map((at) => headings[at]!)],
        headings: [
            ...labelColumns.map((at) => headings[at]!),
            isYear(headings[timeColumns[0]!]!) ? "Year" : "Period",
            "Amount",
        ],
        // One row past the limit is enough to have the sheet refused.
        rows: rows.slice(0, IMPORT_LIMITS.amounts / timeColumns.length + 1).flatMap(({ line, cells }) =>
            timeColumns.map((at) => ({
                line,
                cells: [...labelColumns.map((label) => cells[label] ?? ""), headings[at]!, cells[at] ?? ""],
            }))
        ),
    };
}

export function tableIn({ name, rows }: Sheet, fileName: string): Table {
    const top = rows.slice(0, SEARCHED_ROWS);
    const firstData = top.findIndex((row) => holdsData(row) && timeColumnsOf(row).length === 0);
    const scores = top.map((row, at) => headingScore(row, rows.slice(at + 1, at + 6), at < firstData));
    const best = Math.max(0, ...scores);
    const at = best > 0 ? scores.indexOf(best) : -1;
    const [header, above] = [rows[at], rows.slice(0, Math.max(0, at < 0 ? firstData : at))];

    const repeated = header?.cells.join();
    const body = [
        ...above.filter(isBill),
        ...rows.slice(above.length).filter(({ cells }) => cells.join() !== repeated),
    ];
    const width = body.reduce((widest, { cells }) => Math.max(widest, cells.length), header?.cells.length ?? 0);
    const table = {
        titles: [
            ...above
                .filter((row) => !isBill(row))
                .flatMap(filled)
                .map(String),
            name,
            fileName,
        ],
        headings: withUpperRow(
            Array.from({ length: width }, (_, column) => String(header?.cells[column] ?? "")),
            rows[at - 1]
        ),
        rows: body,
    };
    const timeColumns = header ? timeColumnsOf(header) : [];
    return timeColumns.length > 0 ? unfolded(table, timeColumns) : table;
}
