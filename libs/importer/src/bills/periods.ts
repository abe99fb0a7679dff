import { compareText, type Day, dayNumberOf, daysBetween, monthOf, rangeOfMonths, shiftDay } from "@splitter/ledger";
import { endsOfRange, isYear, monthIn, withoutZeroFraction } from "../cells/dates";
import { DATING_ROLES, type Role } from "../shape/columns";
import type { Table } from "../shape/table";
import { type Cell, isBlank, type Row } from "../sheets/sheet";
import type { CellReader } from "./cellReader";

/** A row with one date leaves its start to be worked out from the other bills. */
export interface RowPeriod {
    periodStart: Day | null;
    periodEnd: Day;
}
export type PeriodProblem = "noDate" | "badDate" | "noYear" | "periodOrder";

const LONGEST_PERIOD_DAYS = 1000;

function wholeMonth(month: string): RowPeriod {
    const { from, to } = rangeOfMonths(month, month);
    return { periodStart: from, periodEnd: to };
}

function soleYearIn(titles: readonly string[]): number | undefined {
    const years = new Set(titles.flatMap((title) => title.match(/\d+/g) ?? []).filter(isYear));
    return years.size === 1 ? Number([...years][0]) : undefined;
}

/** Reads rows from the top down, as a year may be written only where it changes. */
export function periodReader(
    { rows, titles }: Table,
    givenRoles: readonly Role[],
    reader: CellReader
): (row: Row) => RowPeriod | PeriodProblem {
    // The due date dates a bill only if nothing else does.
    const isDated = givenRoles.some((role) => DATING_ROLES.has(role));
    const roles = givenRoles.map((role) => (role === "due" && !isDated ? "date" : role));
    function cellOf({ cells }: Row, role: Role): Cell | undefined {
        const cell = cells[roles.indexOf(role)];
        return cell && withoutZeroFraction(cell);
    }
    const dayOf = (row: Row, role: Role): Day | null =>
        isBlank(cellOf(row, role)) ? null : reader.day(cellOf(row, role), roles.indexOf(role));
    // Spreadsheets store "Oct 2023" as its first day.
    const datesAreMonths = rows.every((row) => dayNumberOf(dayOf(row, "date") ?? "0000-00-01") === 1);
    let year = soleYearIn(titles);

    function ofRange(cell: Cell | undefined): RowPeriod | PeriodProblem {
        const texts = endsOfRange(cell) ?? [];
        const [start, periodEnd] = texts.map((text) => reader.day(text, roles.indexOf("period")));
        if (!start || !periodEnd) return "badDate";
        const borrowedYear = String(cell).match(/\d{4}/g)?.length === 1;
        return { periodStart: borrowedYear && start > periodEnd ? shiftDay(start, { months: -12 }) : start, periodEnd };
    }

    function ofColumns(row: Row): RowPeriod | PeriodProblem {
        const has = (role: Role): boolean => !isBlank(cellOf(row, role));
        if (has("period")) return ofRange(cellOf(row, "period"));
        if ((["start", "end"] as const).some((role) => has(role) && !dayOf(row, role))) return "badDate";
        const monthCell = cellOf(row, "month");
        const month = has("month") ? (monthIn(monthCell, year) ?? dayOf(row, "month")?.slice(0, 7)) : null;
        const dated =
            month && has("day")
                ? reader.day(`${month}-${String(cellOf(row, "day")).padStart(2, "0")}`, -1)
                : dayOf(row, "date");
        const count = has("days") ? (reader.figure(cellOf(row, "days"), -1, 0) ?? 0) : 0;
        const days = count > 0 && count <= LONGEST_PERIOD_DAYS ? count : null;
        const [start, end] = [dayOf(row, "start"), dayOf(row, "end")];

        if (start)
            return {
                periodStart: start,
                periodEnd:
                    end ??
                    (days ? shiftDay(start, { days: days - 1 }) : (dated ?? shiftDay(start, { months: 1, days: -1 }))),
            };
        const last = end ?? dated;
        if (last && days) return { periodStart: shiftDay(last, { days: 1 - days }), periodEnd: last };
        if (!end && month && !has("day")) return wholeMonth(month);
        if (last)
            return !end && !has("day") && datesAreMonths
                ? wholeMonth(monthOf(last))
                : { periodStart: null, periodEnd: last };
        if (has("month") && !month && monthIn(monthCell, 2000)) return "noYear";
        return has("month") || has("date") ? "badDate" : "noDate";
    }

    return (row) => {
        const yearCell = row.cells.length === 1 ? row.cells[0] : cellOf(row, "year");
        if (isYear(yearCell ?? "")) year = Number(yearCell);
        else if (!isBlank(cellOf(row, "year"))) return "badDate";
        const period = ofColumns(row);
        return typeof period === "object" && period.periodEnd < (period.periodStart ?? "") ? "periodOrder" : period;
    };
}

/** Each bill starts the day after the one before it, unless bills are missing in between. */
export function startsOf(ends: readonly Day[]): Map<Day, Day> {
    const days = [...new Set(ends)].sort(compareText);
    const gaps = days.slice(1).map((day, at) => daysBetween(days[at]!, day));
    const usualGap = [...gaps].sort((left, right) => left - right)[Math.floor((gaps.length - 1) / 2)] ?? 30;
    const usual = usualGap < 25 ? { days: -usualGap } : { months: -Math.round(usualGap / 30.4) };
    return new Map(
        days.map((day, at) => {
            const follows = at > 0 && gaps[at - 1]! <= usualGap * 1.5;
            return [day, follows ? shiftDay(days[at - 1]!, { days: 1 }) : shiftDay(shiftDay(day, { days: 1 }), usual)];
        })
    );
}
