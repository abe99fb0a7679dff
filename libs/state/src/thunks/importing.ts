import {
    accept,
    type Change,
    type ChangeStep,
    type Import,
    type Outcome,
    planCategoryDeletion,
    planImport,
    planImportUndo,
    subjectOf,
} from "@splitter/ledger";
import type { Thunk } from "../store";
import { type Turn, write } from "./write";

/** An import gets its id with its preview, so saving twice writes once. It touches no credit and no set-off. */
export const importBills = (wanted: Import, onProgress?: (fraction: number) => void): Thunk<Outcome> =>
    write(async ({ repository, directory, stamp }) => {
        const log = await repository.readChanges({ householdId: wanted.householdId });
        return log.some(({ steps }) => subjectOf(steps[0]!) === wanted.importId)
            ? accept({})
            : planImport(wanted, directory, stamp);
    }, onProgress);

export async function planTakingBack(
    change: Change,
    { billIds, categoryIds }: Extract<ChangeStep, { kind: "billsImported" }>,
    { repository, directory, stamp }: Turn
): Promise<ReturnType<typeof planImportUndo>> {
    const bills = await repository.readBills({ ids: billIds, householdId: change.householdId });
    const [readings, log] = [await repository.readMeterReadings({}), await repository.readChanges({})];
    const unusedIds: string[] = [];
    for (const categoryId of categoryIds) {
        const others =
            (await repository.countBills({ categoryId })).bills -
            bills.filter((bill) => bill.categoryId === categoryId).length;
        if (planCategoryDeletion(categoryId, others, readings, log).ok) unusedIds.push(categoryId);
    }
    return planImportUndo(change, log, bills, unusedIds, directory, stamp);
}
