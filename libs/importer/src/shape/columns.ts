import {
    dayCodedIn,
    endsOfRange,
    isYear,
    looksLikeDay,
    looksLikeMonth,
    monthIn,
    withoutZeroFraction,
} from "../cells/dates";
import { affixOf, currencyIn, figureIn, isFigure } from "../cells/figures";
import { type Cell, cellsIn } from "../sheets/sheet";
import { type Meaning, meaningOf } from "../words/meaning";
import type { Table } from "./table";

export const ROLES = [
    "ignored",
    "amount",
    "date",
    "start",
    "end",
    "period",
    "days",
    "day",
    "month",
    "year",
    "due",
    "use",
    "reading",
    "previousReading",
    "estimated",
    "category",
    "unit",
    "currency",
    "note",
] as const;
export type Role = (typeof ROLES)[number];

export const DATING_ROLES: ReadonlySet<Role> = new Set(["date", "start", "end", "period", "month"]);

const SAMPLED_CELLS = 60;
/** Bills may rise for a season, but only a meter rises for longer. */
const LONGEST_RISE_OF_BILLS = 8;

export interface Column {
    at: number;
    heading: string;
    meaning: Meaning;
    /** Cells from all over it. */
    sample: Cell[];
}

export function columnsOf({ headings, rows }: Table): Column[] {
    return headings.map((heading, at) => {
        const cells = cellsIn(rows, at);
        const step = Math.ceil(cells.length / SAMPLED_CELLS);
        return {
            at,
            heading,
            meaning: meaningOf(heading),
            sample: cells.filter((_, index) => index < 10 || index % step === 0),
        };
    });
}

/** Half is enough, as a short column may also hold a total and a footer. */
export const mostly = ({ sample }: Column, test: (cell: Cell) => unknown): boolean =>
    sample.length > 0 && sample.filter(test).length * 2 >= sample.length;

export const showsCurrency = (column: Column): boolean =>
    Boolean(currencyIn(column.heading)) || mostly(column, (cell) => currencyIn(affixOf(cell)));

export const looksLikeMoney = (column: Column): boolean =>
    showsCurrency(column) || mostly(column, (cell) => /[.,]\d\d$/.test(String(cell)));

export const wholeFiguresOf = ({ sample }: Column): number[] => sample.flatMap((cell) => figureIn(cell, 0, null) ?? []);

/** From each sampled figure to the next. */
export function stepsOf(column: Column): number[] {
    const figures = wholeFiguresOf(column);
    return figures.slice(1).map((figure, at) => figure - figures[at]!);
}

export function runsLikeAMeter(column: Column): boolean {
    if (!column.meaning.utility || column.meaning.has("total", "paid", "money", "part")) return false;
    const directions = stepsOf(column).map(Math.sign).filter(Boolean);
    const keepsMoving = directions.length > Math.max(LONGEST_RISE_OF_BILLS, column.sample.length / 2);
    return keepsMoving && new Set(directions).size === 1 && !looksLikeMoney(column);
}

function dateRole({ has }: Meaning): Role {
    if (has("due")) return "due";
    return has("start") ? "start" : has("end") ? "end" : "date";
}

function timeRole(column: Column): Role | undefined {
    const { has } = column.meaning;
    if (mostly(column, endsOfRange)) return "period";
    if (mostly(column, looksLikeDay) || (has("date") && !has("money", "total") && mostly(column, dayCodedIn)))
        return dateRole(column.meaning);
    if (mostly(column, looksLikeMonth)) return "month";
    if (has("other", "average", "use") || column.meaning.utility) return undefined;
    if (has("month", "period") && mostly(column, (cell) => monthIn(cell, 2000))) return "month";
    if ((has("year") || column.heading === "") && mostly(column, isYear)) return "year";
    return has("day") && mostly(column, (cell) => /^\d\d?$/.test(String(cell))) ? "day" : undefined;
}

/** Undefined for a column that may hold amounts. */
function figureRole(column: Column): Role | undefined {
    const { has, unit } = column.meaning;
    if (has("other", "average")) return "ignored";
    if (showsCurrency(column)) return has("previous") ? "ignored" : undefined;
    if (has("days")) return "days";
    const saysUse = unit || mostly(column, (cell) => meaningOf(affixOf(cell)).unit);
    if (has("money", "part") && !saysUse) return has("previous") ? "ignored" : undefined;
    if (has("use")) return "use";
    if (has("previous", "start")) return "previousReading";
    if (has("reading", "current", "end")) return "reading";

    return saysUse || has("unit") || (has("count") && column.meaning.utility) ? "use" : undefined;
}

/** Undefined for a column that may hold categories. */
function textRole(column: Column): Role | undefined {
    const { has } = column.meaning;
    if (has("currency") || mostly(column, (cell) => currencyIn(String(cell)) === cell)) return "currency";
    if (mostly(column, (cell) => meaningOf(String(cell)).unit && String(cell).length < 15)) return "unit";
    return has("estimated", "reading") ? "estimated" : undefined;
}

/** What a column is, as far as that can be told without the others. */
export function ownRole(column: Column): Role | "figures" | "words" {
    if (column.sample.length === 0) return "ignored";
    if (column.meaning.has("note")) return "words";
    const role = timeRole({ ...column, sample: column.sample.map(withoutZeroFraction) });
    if (role) return role;
    if (column.meaning.has("estimated") && mostly(column, (cell) => /^[01]$/.test(String(cell)))) return "estimated";
    return mostly(column, isFigure) ? (figureRole(column) ?? "figures") : (textRole(column) ?? "words");
}
