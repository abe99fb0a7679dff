import type { Bill, Change, ChangeStep } from "../records";

// A log is a list of changes in the order they were stored. Their times cannot order it: a clock can be set back.

/** The id of the record that the step is about. */
export function subjectOf(step: ChangeStep): string {
    if ("transferId" in step) return step.transferId;
    if ("importId" in step) return step.importId;
    if ("attachment" in step) return step.attachment.id;
    if ("readingId" in step) return step.readingId;
    if (step.kind === "paymentDeleted") return step.payment.id;
    return step.kind === "paymentEdited" ? step.paymentId : step.billId;
}

export const billIdOf = (step: ChangeStep): string | undefined => ("billId" in step ? step.billId : undefined);

export const readingIdOf = (step: ChangeStep): string | undefined => ("readingId" in step ? step.readingId : undefined);

export const deletes = (step: ChangeStep): boolean => step.kind.endsWith("Deleted");
export const isDeletion = (change: Change): boolean => deletes(change.steps[0]!);

export const idsWithin = (bill: Bill): string[] => [
    bill.id,
    ...bill.shares.flatMap((share) => [share.id, ...share.payments.map(({ id }) => id)]),
];

/** The ids of the rows that taking the step back would store again. */
export function returningIds(step: ChangeStep): string[] {
    if (step.kind === "billDeleted") return idsWithin(step.bill);
    return deletes(step) ? [subjectOf(step)] : [];
}

/** The bills that can still be brought back. */
export function deletedBillsIn(log: readonly Change[]): Bill[] {
    return log
        .flatMap(({ undoneAt, steps }) => (undoneAt ? [] : steps))
        .flatMap((step) => (step.kind === "billDeleted" ? step.bill : []));
}

/** The changes that still stand, unless a later one that stands has edited the same record again. */
export function undoableIds(log: readonly Change[]): Set<string> {
    const undoable = new Set<string>();
    const lastEdits = new Map<string, string>();
    for (const { id, steps } of log.filter(({ undoneAt }) => !undoneAt)) {
        for (const subject of steps.filter((step) => !deletes(step)).map(subjectOf)) {
            undoable.delete(lastEdits.get(subject) ?? "");
            lastEdits.set(subject, id);
        }
        undoable.add(id);
    }
    return undoable;
}
