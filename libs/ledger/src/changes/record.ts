import { dequal } from "dequal/lite";
import type { Stamp } from "../core/outcome";
import type { Bill, Change, ChangeStep, Directory, MeterReading } from "../records";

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

export function onBill({ id, categoryId, periodEnd }: Bill): Record<"billId" | "categoryId" | "periodEnd", string> {
    return { billId: id, categoryId, periodEnd };
}

export function onReading({
    id,
    categoryId,
    takenOn,
}: MeterReading): Record<"readingId" | "categoryId" | "takenOn", string> {
    return { readingId: id, categoryId, takenOn };
}

/** Keeps, of the labels given by id, those that the steps mention. */
export function mentionedIn(steps: readonly ChangeStep[], labels: Pick<Change, "names" | "units">): typeof labels {
    const text = JSON.stringify(steps);
    const keep = (byId: Record<string, string>): Record<string, string> =>
        Object.fromEntries(Object.entries(byId).filter(([id]) => text.includes(id)));
    return { names: keep(labels.names), units: keep(labels.units) };
}

export function recordChange(
    householdId: string,
    steps: ChangeStep[],
    { categories, members }: Directory,
    { now, newId }: Stamp
): Change {
    const labels = mentionedIn(steps, {
        names: Object.fromEntries([...categories, ...members].map(({ id, name }) => [id, name])),
        units: Object.fromEntries(categories.map(({ id, unit }) => [id, unit])),
    });
    return { id: newId(), householdId, at: now, undoneAt: null, ...labels, steps };
}
