import { planNewBill } from "../bills/billPlans";
import { billIdOf } from "../changes/log";
import { onBill, recordChange } from "../changes/record";
import { sumOf } from "../core/arithmetic";
import { LIMITS } from "../core/limits";
import { accept, type Outcome, refuse, type Stamp } from "../core/outcome";
import { cleanText } from "../core/text";
import { planCategory } from "../directory/categories";
import type { Consequence } from "../payments/consequences";
import { newPayment } from "../payments/parts";
import type { Bill, Category, Change, ChangeStep, Directory } from "../records";
import { importedSplit, type ImportSplit } from "./importSplit";

export type ImportedBill = Pick<
    Bill,
    "categoryId" | "periodStart" | "periodEnd" | "dueDate" | "amountMinor" | "readings" | "statedUse" | "note"
>;

export interface Import {
    importId: string;
    householdId: string;
    fileName: string;
    /** New ones, which the bills refer to. */
    categories: readonly Category[];
    bills: readonly ImportedBill[];
    split: ImportSplit;
    countsAsPaid: boolean;
}

function paidAsImported(bill: Bill, stamp: Stamp): Bill {
    const today = stamp.now.slice(0, 10);
    const paidOn = bill.periodEnd < today ? bill.periodEnd : today;
    const shares = bill.shares.map((share) =>
        share.shareMinor > 0
            ? { ...share, payments: [newPayment({ source: "imported", amountMinor: share.shareMinor, paidOn }, stamp)] }
            : share
    );
    return { ...bill, shares };
}

export function planImport(wanted: Import, directory: Directory, stamp: Stamp): Outcome {
    const { importId, householdId, split, countsAsPaid } = wanted;
    // Past bills also go to those who have left and been archived since.
    const members = directory.members.map((member) => ({ ...member, archived: false }));
    const grown = { ...directory, members, categories: [...directory.categories] };
    for (const category of wanted.categories) {
        const outcome = planCategory(category.id, category, grown);
        if (!outcome.ok) return outcome;
        grown.categories.push(...outcome.writes.categories!);
    }
    const bills: Bill[] = [];
    for (const terms of wanted.bills) {
        const input = { ...terms, ...importedSplit(terms, split), sparesCredit: true };
        const outcome = planNewBill({ id: stamp.newId(), householdId }, input, grown, stamp);
        if (!outcome.ok) return outcome;
        const bill = outcome.writes.bills![0]!;
        bills.push(countsAsPaid ? paidAsImported(bill, stamp) : bill);
    }
    const categories = grown.categories.slice(directory.categories.length);
    const step: ChangeStep = {
        kind: "billsImported",
        importId,
        fileName: cleanText(wanted.fileName.slice(0, LIMITS.fileName)),
        billIds: bills.map(({ id }) => id),
        categoryIds: categories.map(({ id }) => id),
        totalMinor: sumOf(bills, ({ amountMinor }) => amountMinor),
    };
    return accept(
        bills.length > 0 ? { categories, bills, changes: [recordChange(householdId, [step], grown, stamp)] } : {}
    );
}

/** What the keeper has added to a bill since it was imported. */
function recordedSince(bill: Bill, changedIds: ReadonlySet<unknown>): Extract<Consequence, { kind: "goesWithImport" }> {
    return {
        kind: "goesWithImport",
        bill,
        edited: changedIds.has(bill.id),
        payments: bill.shares
            .flatMap(({ payments }) => payments)
            .filter(({ source }) => source !== "imported" && source !== "own").length,
        files: bill.attachments.length,
    };
}

/** Bills that have been worked on are deleted one by one, so that each can be brought back. The others leave no record. */
export function planImportUndo(
    change: Change,
    log: readonly Change[],
    bills: readonly Bill[],
    unusedCategoryIds: readonly string[],
    directory: Directory,
    stamp: Stamp
): Outcome & { consequences?: Consequence[] } {
    if (change.undoneAt) return refuse({ code: "alreadyUndone" });
    const changedIds = new Set(log.flatMap(({ undoneAt, steps }) => (undoneAt ? [] : steps.map(billIdOf))));
    const consequences = bills
        .map((bill) => recordedSince(bill, changedIds))
        .filter(({ edited, payments, files }) => edited || payments + files > 0);
    const workedOn = consequences.map(({ bill }) => bill);
    const deletions = workedOn.map((bill) =>
        recordChange(bill.householdId, [{ kind: "billDeleted", ...onBill(bill), bill }], directory, stamp)
    );
    const categories = unusedCategoryIds.filter((id) => !workedOn.some(({ categoryId }) => categoryId === id));
    return {
        ...accept({
            deleted: { bills: bills.map(({ id }) => id), categories },
            changes: [{ ...change, undoneAt: stamp.now }, ...deletions],
        }),
        consequences,
    };
}
