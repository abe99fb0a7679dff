import { groupBy, joinLists } from "../core/lists";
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

/** Equal amounts keep their order. Only the different amounts are sorted, and as numbers, which needs no callback. */
export function sortByAmount<Entry extends { amountMinor: number }>(
    entries: readonly Entry[],
    first: "largest" | "smallest"
): Entry[] {
    const byAmount = groupBy(entries, (entry) => entry.amountMinor);
    const amounts = new Float64Array(byAmount.keys()).sort();
    if (first === "largest") amounts.reverse();
    return joinLists(Array.from(amounts, (amountMinor) => byAmount.get(amountMinor)!));
}
