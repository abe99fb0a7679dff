import { dayCount } from "../calendar/days";
import { scaleRounded } from "../core/arithmetic";
import type { Bill } from "../records";
import { billUse } from "./readings";

export interface Comparison {
    differenceMinor: number;
    /** Sums to the difference exactly. Null unless both bills used something: otherwise the causes cannot be known. */
    causes: { daysMinor: number; useMinor: number; priceMinor: number } | null;
}

export function compareBills(older: Bill, newer: Bill): Comparison {
    const differenceMinor = newer.amountMinor - older.amountMinor;
    const olderUse = billUse(older) ?? 0;
    const newerUse = billUse(newer) ?? 0;
    if (olderUse === 0 || newerUse === 0) return { differenceMinor, causes: null };

    const overNewDays = scaleRounded(older.amountMinor, dayCount(newer), dayCount(older));
    const atOldPrice = scaleRounded(older.amountMinor, newerUse, olderUse);
    if (!Number.isSafeInteger(atOldPrice)) return { differenceMinor, causes: null };
    return {
        differenceMinor,
        causes: {
            daysMinor: overNewDays - older.amountMinor,
            useMinor: atOldPrice - overNewDays,
            priceMinor: newer.amountMinor - atOldPrice,
        },
    };
}
