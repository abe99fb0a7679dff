import { type Bill, groupBy, monthOf } from "@splitter/ledger";

type Known = Pick<Bill, "categoryId" | "periodStart" | "periodEnd" | "amountMinor">;

/** Strictest first: the very same bill, one whose amount has been corrected since, and one typed with other dates. */
const LIKENESSES: ((bill: Known) => string)[] = [
    ({ periodEnd, amountMinor }) => `${periodEnd} ${amountMinor}`,
    ({ periodStart, periodEnd }) => `${periodStart} ${periodEnd}`,
    ({ periodEnd, amountMinor }) => `${monthOf(periodEnd)} ${amountMinor}`,
];

const overlap = (left: Known, right: Known): boolean =>
    left.periodStart <= right.periodEnd && right.periodStart <= left.periodEnd;

/** Each stored bill accounts for one found bill at most. */
export function alreadyThere<Found extends Known>(found: readonly Found[], stored: readonly Known[]): Set<Found> {
    const [matched, free] = [new Set<Found>(), new Set(stored)];
    for (const likeness of LIKENESSES) {
        const keyOf = (bill: Known): string => bill.categoryId + likeness(bill);
        const candidates = groupBy(free, keyOf);
        for (const bill of found.filter((each) => !matched.has(each))) {
            const alike = candidates.get(keyOf(bill)) ?? [];
            const at = alike.findLastIndex((other) => overlap(bill, other));
            if (at < 0) continue;
            free.delete(alike.splice(at, 1)[0]!);
            matched.add(bill);
        }
    }
    return matched;
}
