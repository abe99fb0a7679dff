import { compareText, daysBetween, type ImportedBill, type Metering, SLIGHT_GAP_DAYS } from "@splitter/ledger";
import type { Entry } from "./entries";
import { startsOf } from "./periods";

export type FoundBill = Omit<ImportedBill, "categoryId"> & { line: number };

/** The use that the file states wins over readings that say otherwise, as where a meter has a multiplier. */
function meteringOf(
    { use, reading: current, previousReading, estimated }: Entry,
    lastReading: number | null
): Metering {
    const previous = previousReading ?? (current !== null && use !== null ? current - use : lastReading);
    const isPair = previous !== null && current !== null && previous >= 0 && previous <= current;
    return isPair && current - previous === (use ?? current - previous)
        ? { readings: { previous, current, estimated, oldMeter: null }, statedUse: null }
        : { readings: null, statedUse: use };
}

/** One meter's entries as bills, oldest first. */
export function billsOf(entries: readonly Entry[]): FoundBill[] {
    const starts = entries.some(({ periodStart }) => !periodStart)
        ? startsOf(entries.map(({ periodEnd }) => periodEnd))
        : null;
    return [...entries]
        .sort((left, right) => compareText(left.periodEnd, right.periodEnd))
        .map((entry, at, all) => {
            const { line, periodEnd, dueDate, amountMinor, note } = entry;
            const periodStart = entry.periodStart ?? starts!.get(periodEnd)!;
            const last = all[at - 1];
            // Across a missing bill, the last reading would count that bill's use too.
            const follows = last && daysBetween(last.periodEnd, periodStart) <= SLIGHT_GAP_DAYS + 1;
            return {
                line,
                periodStart,
                periodEnd,
                dueDate,
                amountMinor,
                note,
                ...meteringOf(entry, follows ? last.reading : null),
            };
        });
}
