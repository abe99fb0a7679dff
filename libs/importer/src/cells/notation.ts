import type { DateOrder, DecimalMark } from "@splitter/locale";
import type { Cell } from "../sheets/sheet";
import { endsOfRange, orderShownBy } from "./dates";
import { markShownBy } from "./figures";

/** How a column writes its dates or its numbers. */
export interface Evidence<Way> {
    /** What most of its telling cells show. */
    shown: Way | undefined;
    /** A cell that could be read either way. */
    doubtful: string | undefined;
}

function evidenceOf<Way extends string>(
    cells: readonly Cell[],
    shownBy: (cell: Cell) => Way | "either" | null
): Evidence<Way> {
    const votes = new Map<Way, number>();
    let doubtful: string | undefined;
    for (const cell of cells) {
        const way = shownBy(cell);
        if (way === "either") doubtful ??= String(cell);
        else if (way) votes.set(way, (votes.get(way) ?? 0) + 1);
    }
    return { shown: [...votes].sort(([, left], [, right]) => right - left)[0]?.[0], doubtful };
}

export const dateEvidence = (cells: readonly Cell[]): Evidence<DateOrder> =>
    evidenceOf<DateOrder>(
        cells.flatMap((cell) => (/^\d{4}-/.test(String(cell)) ? [] : (endsOfRange(cell) ?? cell))),
        orderShownBy
    );

export const markEvidence = (cells: readonly Cell[]): Evidence<DecimalMark> =>
    evidenceOf<DecimalMark>(cells, markShownBy);

/** What the sheet's other columns show, if they agree. */
export function sharedWay<Way>(evidence: Iterable<Evidence<Way>>): Way | undefined {
    const ways = new Set([...evidence].flatMap(({ shown }) => shown ?? []));
    return ways.size === 1 ? ([...ways][0] as Way) : undefined;
}
