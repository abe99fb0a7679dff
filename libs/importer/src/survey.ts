import type { Category } from "@splitter/ledger";
import type { Locale } from "@splitter/locale";
import { type Answers, createCellReader, type Doubts } from "./bills/cellReader";
import { type LeftOut, readEntries } from "./bills/entries";
import { type Group, groupsOf } from "./bills/groups";
import { type Column, columnsOf, DATING_ROLES, type Role } from "./shape/columns";
import { guessRoles, SINGLE_ROLES } from "./shape/guessRoles";
import { lanesOf } from "./shape/lanes";
import { type Table, tableIn } from "./shape/table";
import { IMPORT_LIMITS, type Sheet } from "./sheets/sheet";

export interface Shape {
    table: Table;
    columns: Column[];
    roles: Role[];
}

export function shapeOf(sheet: Sheet, fileName: string): Shape {
    const table = tableIn(sheet, fileName);
    const columns = columnsOf(table);
    return { table, columns, roles: guessRoles(columns) };
}

/** A role that only one column can have moves to this one. */
export function withRole(shape: Shape, column: number, role: Role): Shape {
    const roles = shape.roles.map((old, at) =>
        at === column ? role : old === role && SINGLE_ROLES.includes(role) ? "ignored" : old
    );
    return { ...shape, roles };
}

export function lackOf({ roles, table }: Shape): Survey["lack"] {
    if (table.rows.length * roles.filter((role) => role === "amount").length > IMPORT_LIMITS.amounts)
        return "tooManyAmounts";
    if (!roles.includes("amount")) return "noAmounts";
    return roles.some((role) => DATING_ROLES.has(role) || role === "due") ? null : "noDates";
}

/** What a sheet holds, before the keeper has chosen what to take. */
export interface Survey {
    /** Why it can hold no bills. */
    lack: "noAmounts" | "noDates" | "tooManyAmounts" | null;
    doubts: Doubts;
    /** A word whose letters an old encoding has lost. */
    damagedWord: string | undefined;
    groups: Group[];
    leftOut: LeftOut[];
    /** The lines whose bill comes without a use or reading that could not be read. */
    unreadMeters: number[];
}

const LOST_LETTER = /\p{L}\ufffd|\ufffd\p{L}|\p{L}\?\p{L}{1,3}( |$)/u;

const isDamaged = (cell: unknown): cell is string =>
    typeof cell === "string" && /[\ufffd?]/.test(cell) && LOST_LETTER.test(cell);

export function surveyOf(shape: Shape, answers: Answers, categories: readonly Category[], locale: Locale): Survey {
    const { table, columns, roles } = shape;
    const lack = lackOf(shape);

    const damagedWord = (
        table.headings.find(isDamaged) ?? table.rows.find(({ cells }) => cells.some(isDamaged))?.cells.find(isDamaged)
    )?.slice(0, 40);
    if (lack) return { lack, doubts: {}, damagedWord, groups: [], leftOut: [], unreadMeters: [] };
    const reader = createCellReader(table.rows, roles, locale.currencyDecimals, answers);
    const { entries, ...lines } = readEntries(table, roles, lanesOf(columns, roles, table.titles), reader, locale);
    return { lack, doubts: reader.doubts, damagedWord, groups: groupsOf(entries, categories, locale), ...lines };
}
