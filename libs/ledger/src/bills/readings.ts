import { dayCount } from "../calendar/days";
import { scaleDown, scaleRounded } from "../core/arithmetic";
import { READING_DECIMALS } from "../core/limits";
import type { Refusal } from "../core/outcome";
import type { Bill, Period, ReadingPair, Readings } from "../records";

/** A unit price has this many more decimals than the currency. */
export const UNIT_COST_EXTRA_DECIMALS = 2;

/** Null unless both readings are there. Zero is a reading. */
export const readingPair = (previous: number | null, current: number | null): ReadingPair | null =>
    previous !== null && current !== null ? { previous, current } : null;

export const consumptionOf = (pair: ReadingPair): number => pair.current - pair.previous;

/** Counts the old meter's last stretch too. */
export function totalUse(readings: Readings): number {
    return consumptionOf(readings) + (readings.oldMeter ? consumptionOf(readings.oldMeter) : 0);
}

export type Metering = Pick<Bill, "readings" | "statedUse">;

/** Null when the bill says nothing of its use: a gap, not a zero. */
export const billUse = ({ readings, statedUse }: Metering): number | null =>
    readings ? totalUse(readings) : statedUse;

/** Cut off rather than rounded, so that it is rounded only once, when it is shown. */
export function dailyUse(bill: Metering & Period): number | null {
    const use = billUse(bill);
    return use && scaleDown(use, 1, dayCount(bill));
}

/** The whole amount, fixed charges included, over the use. Null when nothing was used. */
export function unitCost(bill: Bill): number | null {
    const use = billUse(bill) ?? 0;
    return use === 0 ? null : scaleRounded(bill.amountMinor, 10 ** (READING_DECIMALS + UNIT_COST_EXTRA_DECIMALS), use);
}

/** The reading that should continue from the bill before. */
export const openingReading = (readings: Readings): number => (readings.oldMeter ?? readings).previous;

export function withOpeningReading(readings: Readings, previous: number): Readings {
    return readings.oldMeter
        ? { ...readings, oldMeter: { ...readings.oldMeter, previous } }
        : { ...readings, previous };
}

export const pairRefusal = (pair: ReadingPair): Refusal | null =>
    consumptionOf(pair) < 0 ? { code: "readingOrder" } : null;

export function readingsRefusal(readings: Readings | null): Refusal | null {
    return readings && (pairRefusal(readings) ?? (readings.oldMeter && pairRefusal(readings.oldMeter)));
}
