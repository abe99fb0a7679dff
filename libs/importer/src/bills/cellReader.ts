import { type Day, daysBetween } from "@splitter/ledger";
import type { DateOrder, DecimalMark } from "@splitter/locale";
import { dayIn } from "../cells/dates";
import { figureIn } from "../cells/figures";
import { dateEvidence, type Evidence, markEvidence, sharedWay } from "../cells/notation";
import type { Role } from "../shape/columns";
import { type Cell, cellsIn, type Row } from "../sheets/sheet";

export interface Answers {
    dateOrder?: DateOrder;
    decimalMark?: DecimalMark;
}

/** What no cell settles, each with a cell that depends on it. */
export type Doubts = Partial<Record<keyof Answers, string>>;

export interface CellReader {
    doubts: Doubts;
    day(cell: Cell | undefined, column: number): Day | null;
    figure(cell: Cell | undefined, column: number, decimals: number): number | null;
}

const DATE_ROLES: readonly Role[] = ["date", "start", "end", "period", "due", "month"];
const FIGURE_ROLES: readonly Role[] = ["amount", "use", "reading", "previousReading"];

/** Day counts tell the order too: in the right one, most periods start where another ends. */
function orderByDayCounts(rows: readonly Row[], column: number, daysColumn: number): DateOrder | undefined {
    const fitting = (["dayFirst", "monthFirst"] as const).filter((order) => {
        const ends = rows.map(({ cells }) => daysBetween("1970-01-01", dayIn(cells[column], order) ?? ""));
        const known = new Set(ends.filter(Number.isFinite));
        const joined = rows.filter(({ cells }, at) => known.has(ends[at]! - (Number(cells[daysColumn]) || NaN)));
        return joined.length * 2 >= known.size;
    });
    return fitting.length === 1 ? fitting[0] : undefined;
}

/** Settles each column's date order or decimal mark once: by its own cells, else by the other columns, else by asking. */
export function createCellReader(
    rows: readonly Row[],
    roles: readonly Role[],
    currencyDecimals: number,
    answers: Answers
): CellReader {
    const gather = <Way>(
        wanted: readonly Role[],
        evidenceOf: (cells: Cell[]) => Evidence<Way>
    ): Map<number, Evidence<Way>> =>
        new Map(
            roles.flatMap((role, at) => (wanted.includes(role) ? [[at, evidenceOf(cellsIn(rows, at))] as const] : []))
        );
    const [dates, marks] = [gather(DATE_ROLES, dateEvidence), gather(FIGURE_ROLES, markEvidence)];
    for (const [at, evidence] of dates) {
        if (evidence.doubtful && roles.includes("days"))
            evidence.shown ??= orderByDayCounts(rows, at, roles.indexOf("days"));
    }
    const doubts: Doubts = {};
    function settle<Question extends keyof Answers>(
        question: Question,
        all: Map<number, Evidence<NonNullable<Answers[Question]>>>
    ): Map<number, Answers[Question]> {
        const shared = sharedWay(all.values());
        if (!shared) doubts[question] = [...all.values()].find(({ shown, doubtful }) => !shown && doubtful)?.doubtful;
        return new Map([...all].map(([at, { shown }]) => [at, shown ?? shared ?? answers[question]]));
    }
    // Money with fewer than three decimals can only mean thousands by 1.250.
    for (const [at, { shown }] of marks) if (roles[at] === "amount" && currencyDecimals < 3 && !shown) marks.delete(at);
    const [orderOf, markOf] = [settle("dateOrder", dates), settle("decimalMark", marks)];
    return {
        doubts,
        day: (cell, column) => dayIn(cell, orderOf.get(column) ?? "dayFirst"),
        figure: (cell, column, decimals) => figureIn(cell, decimals, markOf.get(column) ?? null),
    };
}
