import * as z from "zod";

// Version 1.0.0 stored a row for each step of an action. Its databases and its backups are both upgraded here, before
// their values are checked, so nothing in this file depends on today's records or on their units.

const rowSchema = z.looseObject({
    billId: z.unknown(),
    context: z.object({
        categoryId: z.string(),
        periodEnd: z.unknown(),
        unit: z.unknown(),
        names: z.record(z.string(), z.unknown()),
    }),
    detail: z.looseObject({ kind: z.string(), payment: z.looseObject({}).optional() }),
});
type Row = z.output<typeof rowSchema>;

/** The same for the rows of one action, unless only some of them have been taken back. */
function actionOf({ id, householdId, at, undoneAt, detail }: Row): string {
    const link = detail.kind === "billEdited" ? null : (detail.payment?.["transferId"] ?? id);
    return JSON.stringify([householdId, at, undoneAt, detail.kind, link]);
}

function toChange(rows: Row[], categories: readonly { id: string; unit: string }[]): object {
    const { id, householdId, at, undoneAt } = rows[0]!;
    const names = Object.fromEntries(rows.flatMap(({ context }) => Object.entries(context.names)));
    // Only the unit after an edit was recorded. For the category that a bill left, today's unit is the best there is.
    const units = Object.fromEntries([
        ...categories.filter((category) => category.id in names).map((category) => [category.id, category.unit]),
        ...rows.map(({ context }) => [context.categoryId, context.unit]),
    ]);
    const steps = rows.map(({ billId, context: { categoryId, periodEnd }, detail }) => ({
        ...detail,
        billId,
        categoryId,
        periodEnd,
    }));
    return { id, householdId, at, undoneAt, names, units, steps };
}

/** Anything that is not a row of 1.0.0 passes through as it is. */
export function upgradeFirstReleaseChanges(
    given: readonly unknown[],
    categories: readonly { id: string; unit: string }[]
): unknown[] {
    const actions: { other?: unknown; rows: Row[] }[] = [];
    for (const other of given) {
        const { data: row } = rowSchema.safeParse(other);
        const open = actions.at(-1)?.rows ?? [];
        const last = open.at(-1);
        if (row && last && last.billId !== row.billId && actionOf(last) === actionOf(row)) open.push(row);
        else actions.push({ other, rows: row ? [row] : [] });
    }
    return actions.map(({ other, rows }) => (rows.length > 0 ? toChange(rows, categories) : other));
}
