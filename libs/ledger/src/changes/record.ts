import { dequal } from "dequal/lite";
import { findById } from "../core/lists";
import type { Stamp } from "../core/outcome";
import type { Bill, Change, ChangeDetail, Directory } from "../records";

/** The old and new values of only those fields that differ, or null if none does. */
export function differenceOf<Fields extends object>(
    old: Fields,
    edited: Fields
): { before: Partial<Fields>; after: Partial<Fields> } | null {
    const before: Partial<Fields> = {};
    const after: Partial<Fields> = {};
    for (const key of Object.keys(edited) as (keyof Fields)[]) {
        if (dequal(old[key], edited[key])) continue;
        before[key] = old[key];
        after[key] = edited[key];
    }
    return Object.keys(after).length > 0 ? { before, after } : null;
}

/** `versions` is the bill as the change leaves it, then any other version whose names the record needs. */
export function recordChange(
    detail: ChangeDetail,
    versions: [Bill, ...Bill[]],
    directory: Directory,
    { now, newId }: Stamp
): Change {
    const [{ id: billId, householdId, categoryId, periodEnd }] = versions;
    const mentioned = new Set(
        "memberId" in detail
            ? [categoryId, detail.memberId]
            : versions.flatMap((bill) => [bill.categoryId, ...bill.shares.map((share) => share.memberId)])
    );
    const named = [...directory.categories, ...directory.members].filter(({ id }) => mentioned.has(id));
    const context = {
        categoryId,
        periodEnd,
        unit: findById(directory.categories, categoryId)?.unit ?? "",
        names: Object.fromEntries(named.map(({ id, name }) => [id, name])),
    };
    return { id: newId(), householdId, billId, at: now, undoneAt: null, context, detail };
}
