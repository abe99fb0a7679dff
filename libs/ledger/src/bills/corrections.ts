import { gapBetween, SLIGHT_GAP_DAYS } from "../calendar/periods";
import type { Bill, Readings } from "../records";
import { openingReading, readingsRefusal, withOpeningReading } from "./readings";
import { newestFirst } from "./series";

/** New readings for another bill, which bring it into step with the one being saved. */
export interface Correction {
    bill: Bill;
    readings: Readings;
}

export interface OutOfStep {
    corrections: Correction[];
    /** Neighbours that would be left with a use below zero. */
    uncorrectable: Bill[];
}

type Saved = Pick<Bill, "categoryId" | "periodStart" | "periodEnd" | "readings" | "statedUse">;

const sorted = (wanted: Correction[]): OutOfStep => ({
    corrections: wanted.filter((correction) => !readingsRefusal(correction.readings)),
    uncorrectable: wanted.filter((correction) => readingsRefusal(correction.readings)).map(({ bill }) => bill),
});

// Use that two bills both count is always wrong. Use that neither counts may belong to a bill between them.
const clash = (closing: number, opening: number, gapDays: number): boolean =>
    opening < closing || (opening > closing && gapDays <= SLIGHT_GAP_DAYS);

/** The neighbours that a save would leave out of step. `others` is the series without the bill itself. */
export function outOfStepAfter(saved: Saved, stored: Bill | undefined, others: readonly Bill[]): OutOfStep {
    const { readings } = saved;

    const isLater = (other: Bill): boolean =>
        stored ? newestFirst(other, { ...stored, periodEnd: saved.periodEnd }) < 0 : other.periodEnd > saved.periodEnd;
    const before = others.find((other) => other.readings && !isLater(other));
    const after = others.findLast((other) => other.readings && isLater(other));
    if (!readings) {
        // A use alone, between two bills whose readings meet, is also counted by the later one.
        const closing = before?.readings?.current;
        if (
            !saved.statedUse ||
            saved.statedUse === stored?.statedUse ||
            !after?.readings ||
            closing !== openingReading(after.readings)
        )
            return sorted([]);
        return sorted([{ bill: after, readings: withOpeningReading(after.readings, closing + saved.statedUse) }]);
    }
    const stays = stored?.categoryId === saved.categoryId && stored.periodEnd === saved.periodEnd;
    const old = stays ? stored.readings : null;

    const opening = openingReading(readings);
    // Bills that met before the edit have no missing use between them, however far apart they are.
    const wanted: Correction[] = [];
    if (
        before?.readings &&
        opening !== (old && openingReading(old)) &&
        clash(
            before.readings.current,
            opening,
            old && openingReading(old) === before.readings.current ? 0 : gapBetween(before, saved)
        )
    ) {
        wanted.push({ bill: before, readings: { ...before.readings, current: opening } });
    }
    if (
        after?.readings &&
        readings.current !== old?.current &&
        clash(
            readings.current,
            openingReading(after.readings),
            old?.current === openingReading(after.readings) ? 0 : gapBetween(saved, after)
        )
    ) {
        wanted.push({ bill: after, readings: withOpeningReading(after.readings, readings.current) });
    }
    return sorted(wanted);
}
