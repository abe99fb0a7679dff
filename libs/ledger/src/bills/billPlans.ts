import { differenceOf, recordChange } from "../changes/record";
import { whenValid } from "../records/fields";
import { findById } from "../core/lists";
import { accept, type Outcome, type Refusal, refuse, type Stamp } from "../core/outcome";
import type { Bill, EditableBill, Directory, Instant } from "../records";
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
    next: (facts: EditableBill) => Outcome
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
    return whenAllotted(input, undefined, directory, (facts) => {
        const { split: _split, ...fields } = facts;
        const blank = { id, householdId, ...fields, createdAt: stamp.now, updatedAt: stamp.now, shares: [] };
        return planStoring(withEdits(blank, facts, stamp), undefined, directory);
    });
}

function planEdits(bill: Bill, facts: EditableBill, directory: Directory, stamp: Stamp): Outcome {
    const difference = differenceOf(editablePartOf(bill), facts);
    if (!difference) return accept({});
    const edited = withEdits(bill, facts, stamp);
    const outcome = planStoring(edited, bill, directory);
    if (!outcome.ok) return outcome;
    const change = recordChange({ kind: "billEdited", ...difference }, [edited, bill], directory, stamp);
    return accept({ ...outcome.writes, changes: [change] });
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
    const outcome = whenAllotted(terms, bill, directory, (facts) => planEdits(bill, facts, directory, stamp));
    if (!outcome.ok || !outcome.writes.bills) return outcome;
    if (seenUpdatedAt !== bill.updatedAt) return refuse({ code: "changedMeanwhile" });
    if (!nextBill?.readings || !terms.readings) return outcome;

    const readings = withOpeningReading(nextBill.readings, terms.readings.current);
    const corrected = planEdits(nextBill, { ...editablePartOf(nextBill), readings }, directory, stamp);
    if (!corrected.ok) return corrected;
    const both = [outcome.writes, corrected.writes];
    return accept({
        bills: both.flatMap((writes) => writes.bills ?? []),
        changes: both.flatMap((writes) => writes.changes ?? []),
    });
}

export function planBillDeletion(bill: Bill, directory: Directory, stamp: Stamp): Outcome {
    const change = recordChange({ kind: "billDeleted", bill }, [bill], directory, stamp);
    return accept({ deleted: { bills: [bill.id] }, changes: [change] });
}
