import { dailyUse, openingReading } from "../bills/readings";
import { gapBetween } from "../calendar/periods";
import { compareText } from "../core/text";
import type { Bill } from "../records";

export interface MeterLogLine {
    bill: Bill;
    dailyUse: number | null;
    /** The days just before this bill that no bill covers. */
    gapDays: number;
    /** Where the meter last stood, if this bill does not open there. */
    jumpedFrom: number | null;
}

/** In the order of their starts, so that a short bill inside a longer one opens no gap. */
function gapsBefore(series: readonly Bill[]): Map<Bill, number> {
    const gaps = new Map<Bill, number>();
    let furthest: Bill | undefined;
    for (const bill of [...series].reverse().sort((left, right) => compareText(left.periodStart, right.periodStart))) {
        gaps.set(bill, furthest ? gapBetween(furthest, bill) : 0);
        if (!furthest || bill.periodEnd > furthest.periodEnd) furthest = bill;
    }
    return gaps;
}

/** Newest first, like the series. */
export function meterLogOf(series: readonly Bill[]): MeterLogLine[] {
    const lines: MeterLogLine[] = [];
    const gaps = gapsBefore(series);
    let lastReading: number | null = null;
    for (const bill of [...series].reverse()) {
        const { readings } = bill;

        lines.push({
            bill,
            dailyUse: dailyUse(bill),
            gapDays: gaps.get(bill) ?? 0,
            jumpedFrom: readings && openingReading(readings) !== lastReading ? lastReading : null,
        });
        lastReading = readings?.current ?? lastReading;
    }
    return lines.reverse();
}
