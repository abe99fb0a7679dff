import type { Day } from "../records";

/** Joins two lists that are newest first. On one day the payments come before the bills, as they usually follow them. */
export function mergeByDay<Paid extends { day: Day }, Billed extends { day: Day }>(
    payments: readonly Paid[],
    bills: readonly Billed[]
): (Paid | Billed)[] {
    const merged: (Paid | Billed)[] = [];
    let next = 0;
    let day: Day | undefined;
    for (const payment of payments) {
        if (payment.day !== day) {
            day = payment.day;
            while (next < bills.length && bills[next]!.day > day) merged.push(bills[next++]!);
        }
        merged.push(payment);
    }
    while (next < bills.length) merged.push(bills[next++]!);
    return merged;
}

/** Equal amounts keep their order. Each amount and its place make one number, as numbers are sorted without a callback. */
export function sortByAmount<Entry extends { amountMinor: number }>(
    entries: readonly Entry[],
    first: "largest" | "smallest"
): Entry[] {
    const sign = first === "largest" ? -1 : 1;
    const places = 2 ** Math.ceil(Math.log2(entries.length + 1));
    const keys = new Float64Array(entries.length);
    for (let at = 0; at < entries.length; at++) {
        const key = sign * entries[at]!.amountMinor * places + at;
        // A huge transfer in a long list leaves no room for its place.
        if (!Number.isSafeInteger(key))
            return [...entries].sort((left, right) => sign * (left.amountMinor - right.amountMinor));
        keys[at] = key;
    }
    keys.sort();
    return entries.map((_, at) => entries[keys[at]! & (places - 1)]!);
}
