import { cleanText, type Currency, type Day, LIMITS, READING_DECIMALS } from "@splitter/ledger";
import { affixOf, currencyIn, isOtherCurrency } from "../cells/figures";
import type { Column, Role } from "../shape/columns";
import type { Lane } from "../shape/lanes";
import type { Table } from "../shape/table";
import { isBlank, type Row } from "../sheets/sheet";
import { rememberedMeanings } from "../words/meaning";
import { type Unit, UNITS, type Utility } from "../words/vocabulary";
import type { CellReader } from "./cellReader";
import { type PeriodProblem, periodReader, type RowPeriod } from "./periods";

type AmountProblem = "noAmount" | "badAmount" | "zero" | "refund" | "tooLarge" | "hasDecimals" | "otherCurrency";
export type Reason =
    | PeriodProblem
    | AmountProblem
    | "total"
    | "notABill"
    | "payment"
    | "notChosen"
    | "alreadyThere"
    | "nobodyThere";

export interface LeftOut {
    line: number;
    reason: Reason;
    /** The cell or the category that it is about. */
    text: string;
}

/** What one row says of one bill. */
export interface Entry extends RowPeriod {
    line: number;
    /** Its category in the file's words, if it has any. */
    label: string;
    /** What the sheet or the unit suggests, where the label names no utility. */
    likelyUtility: Utility | undefined;
    unit: Unit | undefined;
    amountMinor: number;
    dueDate: Day | null;
    use: number | null;
    reading: number | null;
    previousReading: number | null;
    estimated: boolean;
    note: string | null;
}

const YES = /^(e|est\.?|y|yes|true|1|x|có|ja|oui|s[ií])$/i;

/** What a row says of all its bills, read once however many they are. */
interface WordedRow extends Row, Record<"category" | "currency" | "unit" | "due" | "note", string> {}

function withWords(row: Row, roles: readonly Role[]): WordedRow {
    const textOf = (role: Role): string =>
        row.cells.filter((cell, at) => roles[at] === role && !isBlank(cell)).join(" · ");
    const note = Array.from(cleanText(textOf("note").slice(0, LIMITS.note * 2)))
        .slice(0, LIMITS.note)
        .join("");
    return {
        ...row,
        category: textOf("category"),
        currency: textOf("currency"),
        unit: textOf("unit"),
        due: textOf("due"),
        note,
    };
}

export function readEntries(
    table: Table,
    roles: readonly Role[],
    lanes: readonly Lane[],
    reader: CellReader,
    { currencyCode, currencyDecimals }: Currency
): { entries: Entry[]; leftOut: LeftOut[]; unreadMeters: number[] } {
    const unreadMeters = new Set<number>();
    const [meaningOf, periodOf] = [rememberedMeanings(), periodReader(table, roles, reader)];
    const figures = lanes.map(({ amount: { at } }) =>
        table.rows.map(({ cells }) => reader.figure(cells[at], at, currencyDecimals))
    );
    // A bank writes what went out with a minus.
    const signs = figures.map((all) =>
        all.reduce<number>((sum, figure) => sum + Math.sign(figure ?? 0), 0) < 0 ? -1 : 1
    );
    const headedCurrencies = lanes.map(({ amount }) => currencyIn(amount.heading));

    function isTotal(cell: Row["cells"][number], mayBeAName: boolean): boolean {
        if (typeof cell === "number" || cell.length > 30 || !/\p{L}{3}/u.test(cell)) return false;
        const { has, unknown, utility } = meaningOf(cell);
        return (has("total") || (has("average") && !mayBeAName)) && unknown === 0 && utility !== "utilities";
    }

    function amountProblem(row: WordedRow, lane: number, amountMinor: number | null): AmountProblem | null {
        const { at } = lanes[lane]!.amount;
        const cell = row.cells[at];
        if (amountMinor === null) return isBlank(cell) ? "noAmount" : "badAmount";
        if (isOtherCurrency(row.currency || (currencyIn(affixOf(cell)) ?? headedCurrencies[lane]), currencyCode))
            return "otherCurrency";
        // Rounding 41.20 would change it, while 812500.4 is only a formula's tail.
        if (currencyDecimals === 0 && amountMinor < 1000 && reader.figure(cell, at, 2)! % 100 !== 0)
            return "hasDecimals";
        if (amountMinor <= 0) return amountMinor === 0 ? "zero" : "refund";
        return amountMinor > LIMITS.amountMinor ? "tooLarge" : null;
    }

    function entryOf(row: WordedRow, lane: Lane, period: RowPeriod, amountMinor: number): Entry {
        const quantityIn = (column: Column | undefined): number | null => {
            const figure = column ? reader.figure(row.cells[column.at], column.at, READING_DECIMALS) : null;
            if (figure !== null && figure >= 0 && figure <= LIMITS.reading) return figure;
            if (column && !isBlank(row.cells[column.at])) unreadMeters.add(row.line);
            return null;
        };
        const mark = String(row.cells[lane.estimated?.at ?? -1] ?? "");
        const unit = meaningOf(row.unit).unit ?? lane.unit;
        const isMetered = lane.use ?? lane.reading;
        return {
            ...period,
            line: row.line,
            label: row.category || (lanes.length > 1 ? lane.amount.heading : ""),
            likelyUtility: lane.utility ?? (unit && UNITS[unit].of[0]),
            unit,
            amountMinor,
            dueDate: roles.includes("due") ? reader.day(row.due, roles.indexOf("due")) : null,
            use: quantityIn(lane.use),
            reading: quantityIn(lane.reading),
            previousReading: quantityIn(lane.previousReading),
            estimated: YES.test(mark) || Boolean(isMetered && meaningOf(`${mark} ${row.note}`).has("estimated")),
            note: row.note || null,
        };
    }

    const entries: Entry[] = [];
    const leftOut: LeftOut[] = [];
    table.rows.forEach((row, index) => {
        const leaveOut = (reason: Reason, text = row.cells.filter((cell) => cell !== "").join(" · ")): number =>
            leftOut.push({ line: row.line, reason, text: text.slice(0, 100) });
        const period = periodOf(row);
        // Beside a date, "Max" is whoever paid.
        const isDated = typeof period !== "string";
        if (row.cells.some((cell, at) => isTotal(cell, isDated && roles[at] === "ignored"))) return leaveOut("total");
        if (typeof period === "string") return leaveOut(figures.some((all) => all[index]) ? period : "notABill");
        const worded = withWords(row, roles);
        return lanes.forEach((lane, at) => {
            const figure = figures[at]![index] ?? null;
            const amountMinor = figure && figure * signs[at]!;
            const problem = amountProblem(worded, at, amountMinor);
            if (problem)
                leaveOut(
                    problem,
                    lanes.length > 1 ? `${lane.amount.heading} ${row.cells[lane.amount.at] ?? ""}`.trim() : undefined
                );
            else entries.push(entryOf(worded, lane, period, amountMinor!));
        });
    });
    return { entries, leftOut, unreadMeters: [...unreadMeters] };
}
