import { dayCount } from "../calendar/days";
import { scaleRounded } from "../core/arithmetic";
import type { Bill } from "../records";
import { billUse } from "./readings";

export interface Comparison {
    differenceMinor: number;
    /** Sums to the difference exactly. Null when a bill used nothing, or their uses are too far apart to tell. */
    causes: { daysMinor: number; useMinor: number; priceMinor: number } | null;
}

const MOST_USE_RATIO = 5n;

/** Both used something, but one under a fifth of the other per day. Fixed charges then swamp its cost per unit. */
export function usesAreFarApart(older: Bill, newer: Bill): boolean {
    const before = BigInt(billUse(older) ?? 0) * BigInt(dayCount(newer));
    const after = BigInt(billUse(newer) ?? 0) * BigInt(dayCount(older));
    return before > 0n && after > 0n && (before * MOST_USE_RATIO < after || after * MOST_USE_RATIO < before);
}

export function compareBills(older: Bill, newer: Bill): Comparison {
    const differenceMinor = newer.amountMinor - older.amountMinor;
    const olderUse = billUse(older) ?? 0;
    const newerUse = billUse(newer) ?? 0;
    if (olderUse === 0 || newerUse === 0 || usesAreFarApart(older, newer)) return { differenceMinor, causes: null };

    const overNewDays = scaleRounded(older.amountMinor, dayCount(newer), dayCount(older));
    const atOldPrice = scaleRounded(older.amountMinor, newerUse, olderUse);
    return {
        differenceMinor,
        causes: {
            daysMinor: overNewDays - older.amountMinor,
            useMinor: atOldPrice - overNewDays,
            priceMinor: newer.amountMinor - atOldPrice,
        },
    };
}
