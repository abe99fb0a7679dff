import { differenceOf, onBill, recordChange } from "../changes/record";
import { whenValid } from "../records/fields";
import { findById } from "../core/lists";
import { accept, type Outcome, type Refusal, refuse, type Stamp } from "../core/outcome";
import type { Bill, ChangeStep, EditableBill, Directory, Instant } from "../records";
import { editablePartOf, planStoring, withEdits } from "./editing";
import { type BillInput, billInputSchema } from "./billRules";
import { withOpeningReading } from "./readings";
import { allot, splitRefusal } from "./split";
import { shareOf } from "./standing";

/** Archived members and categories stay on the bills that have them, and join no others. */
function archiveRefusal(terms: BillInput, edited: Bill | undefined, directory: Directory): Refusal | null {
    if (terms.categoryId !== edited?.categoryId && findById(directory.categories, terms.categoryId)?.archived) {
        return { code: "archivedCategory" };
    }
    const joining = terms.parts.filter(({ memberId }) => !edited || !shareOf(edited, memberId));
    return joining.some(({ memberId }) => findById(directory.members, memberId)?.archived)
        ? { code: "archivedMember" }
        : null;
}

function whenAllotted(
    input: BillInput,
    edited: Bill | undefined,
    directory: Directory,
    next: (wanted: EditableBill) => Outcome
): Outcome {
    return whenValid(billInputSchema, input, (terms) => {
        const refusal = splitRefusal(terms) ?? archiveRefusal(terms, edited, directory);
        const { parts: _parts, ...fields } = terms;
        return refusal ? refuse(refusal) : next({ ...fields, split: allot(terms, edited) });
    });
}

export function planNewBill(
    { id, householdId }: Pick<Bill, "id" | "householdId">,
    input: BillInput,
    directory: Directory,
    stamp: Stamp
): Outcome {
    return whenAllotted(input, undefined, directory, (wanted) => {
        const { split: _split, ...fields } = wanted;
        const blank = { id, householdId, ...fields, createdAt: stamp.now, updatedAt: stamp.now, shares: [] };
        return planStoring(withEdits(blank, wanted, stamp), undefined, directory);
    });
}

/** Edits the bills together, as one recorded change. */
function planEdits(edits: [Bill, EditableBill][], directory: Directory, stamp: Stamp): Outcome {
    const bills: Bill[] = [];
    const steps: ChangeStep[] = [];
    for (const [bill, wanted] of edits) {
        const difference = differenceOf(editablePartOf(bill), wanted);
        if (!difference) continue;
        const edited = withEdits(bill, wanted, stamp);
        const outcome = planStoring(edited, bill, directory);
        if (!outcome.ok) return outcome;
        bills.push(edited);
        steps.push({ kind: "billEdited", ...onBill(edited), ...difference });
    }
    return accept(bills[0] ? { bills, changes: [recordChange(bills[0].householdId, steps, directory, stamp)] } : {});
}

export interface BillEdit {
    terms: BillInput;
    /** The version that the keeper was looking at, so that an edit never undoes one that it has not seen. */
    seenUpdatedAt: Instant;
}

/** `nextBill` is a later bill whose opening reading is corrected along with this bill's current one. */
export function planBillEdit(
    bill: Bill,
    { terms, seenUpdatedAt }: BillEdit,
    nextBill: Bill | undefined,
    directory: Directory,
    stamp: Stamp
): Outcome {
    const outcome = whenAllotted(terms, bill, directory, (wanted) => {
        const edits: [Bill, EditableBill][] = [[bill, wanted]];
        if (nextBill?.readings && wanted.readings) {
            const readings = withOpeningReading(nextBill.readings, wanted.readings.current);
            edits.push([nextBill, { ...editablePartOf(nextBill), readings }]);
        }
        return planEdits(edits, directory, stamp);
    });
    const isStale = outcome.ok && outcome.writes.bills && seenUpdatedAt !== bill.updatedAt;
    return isStale ? refuse({ code: "changedMeanwhile" }) : outcome;
}

export function planBillDeletion(bill: Bill, directory: Directory, stamp: Stamp): Outcome {
    const change = recordChange(bill.householdId, [{ kind: "billDeleted", ...onBill(bill), bill }], directory, stamp);
    return accept({ deleted: { bills: [bill.id] }, changes: [change] });
}
