import { dailyUse, openingReading } from "../bills/readings";
import { gapBetween } from "../calendar/periods";
import type { Bill } from "../records";

export interface MeterLogLine {
    bill: Bill;
    dailyUse: number | null;
    /** Days between the bill before and this one that no bill covers. */
    gapDays: number;
    /** Where the meter last stood, if this bill does not open there. */
    jumpedFrom: number | null;
}

/** Newest first, like the series. */
export function meterLogOf(series: readonly Bill[]): MeterLogLine[] {
    const lines: MeterLogLine[] = [];
    let lastReading: number | null = null;
    for (const bill of [...series].reverse()) {
        const { readings } = bill;
        const before = lines.at(-1)?.bill;
        lines.push({
            bill,
            dailyUse: dailyUse(bill),
            gapDays: before ? gapBetween(before, bill) : 0,
            jumpedFrom: readings && openingReading(readings) !== lastReading ? lastReading : null,
        });
        lastReading = readings?.current ?? lastReading;
    }
    return lines.reverse();
}
