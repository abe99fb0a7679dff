import { dequal } from "dequal/lite";
import { differenceOf, onBill, recordChange } from "../changes/record";
import { whenValid } from "../records/fields";
import { findById } from "../core/lists";
import { accept, type Outcome, type Refusal, refuse, type Stamp } from "../core/outcome";
import type { Bill, ChangeStep, EditableBill, Directory, Instant } from "../records";
import { withCreditUsed } from "../payments/credit";
import { editablePartOf, planStoring, withEdits } from "./editing";
import { type BillInput, billInputSchema } from "./billRules";
import type { Correction } from "./corrections";
import { billUse, type Metering } from "./readings";
import { allot, partsOf, splitRefusal } from "./split";
import { shareOf } from "./standing";
import { withWorkedSplit, workingRefusal } from "./working";

/** Archived members and categories stay on the bills that have them, and join no others. */
function archiveRefusal(terms: BillInput, edited: Bill | undefined, directory: Directory): Refusal | null {
    if (terms.categoryId !== edited?.categoryId && findById(directory.categories, terms.categoryId)?.archived) {
        return { code: "archivedCategory" };
    }
    const joining = terms.parts.filter(({ memberId }) => !edited || !shareOf(edited, memberId));
    const newPayerId = terms.payerId !== edited?.payerId && terms.payerId;
    return [...joining.map(({ memberId }) => memberId), newPayerId || undefined].some(
        (id) => findById(directory.members, id)?.archived
    )
        ? { code: "archivedMember" }
        : null;
}

const splitBasis = (bill: Metering & Pick<Bill, "amountMinor" | "working">): unknown => [
    bill.amountMinor,
    billUse(bill),
    bill.working?.parts,
];

function whenAllotted(
    input: BillInput,
    edited: Bill | undefined,
    directory: Directory,
    next: (wanted: EditableBill) => Outcome
): Outcome {
    return whenValid(billInputSchema, input, (given) => {
        // A correction may have changed the main reading since the split, and a new note must move no money.
        const isSame = edited?.working && dequal(splitBasis(edited), splitBasis(given));
        const terms = isSame
            ? { ...given, working: edited.working, splitMethod: edited.splitMethod, parts: partsOf(edited) }
            : withWorkedSplit(given);
        const refusal = workingRefusal(terms) ?? splitRefusal(terms) ?? archiveRefusal(terms, edited, directory);
        const { parts: _parts, sparesCredit: _spares, ...fields } = terms;
        return refusal ? refuse(refusal) : next({ ...fields, split: allot(terms, edited) });
    });
}

/** Edits the bills together, as one recorded change. `added` is a new bill that is the cause of it. */
function planEdits(edits: [Bill, EditableBill][], directory: Directory, stamp: Stamp, added?: Bill): Outcome {
    const bills = added ? [added] : [];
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
    if (!bills[0]) return accept({});
    if (steps.length === 0) return accept({ bills });
    if (added) steps.unshift({ kind: "billAdded", ...onBill(added) });
    return accept({ bills, changes: [recordChange(bills[0].householdId, steps, directory, stamp)] });
}

const asEdit = ({ bill, readings }: Correction): [Bill, EditableBill] => [bill, { ...editablePartOf(bill), readings }];

export function planNewBill(
    { id, householdId }: Pick<Bill, "id" | "householdId">,
    input: BillInput,
    directory: Directory,
    stamp: Stamp,
    corrections: readonly Correction[] = []
): Outcome {
    return whenAllotted(input, undefined, directory, (wanted) => {
        const { split: _split, ...fields } = wanted;
        const blank = {
            id,
            householdId,
            ...fields,
            createdAt: stamp.now,
            updatedAt: stamp.now,
            dueDateMovedAt: null,
            attachments: [],
            shares: [],
        };
        const bill = withCreditUsed(
            withEdits(blank, wanted, stamp),
            undefined,
            input.sparesCredit ? [] : directory.members,
            stamp
        );
        const outcome = planStoring(bill, undefined, directory);
        return outcome.ok ? planEdits(corrections.map(asEdit), directory, stamp, bill) : outcome;
    });
}

export interface BillEdit {
    terms: BillInput;
    /** The version that the keeper was looking at, so that an edit never undoes one that it has not seen. */
    seenUpdatedAt: Instant;
}

export function planBillEdit(
    bill: Bill,
    { terms, seenUpdatedAt }: BillEdit,
    corrections: readonly Correction[] = [],
    directory: Directory,
    stamp: Stamp
): Outcome {
    const outcome = whenAllotted(terms, bill, directory, (wanted) =>
        planEdits([[bill, wanted], ...corrections.map(asEdit)], directory, stamp)
    );
    if (!outcome.ok || !outcome.writes.bills) return outcome;
    if (seenUpdatedAt !== bill.updatedAt) return refuse({ code: "changedMeanwhile" });
    const holders = terms.sparesCredit ? [] : directory.members;
    return accept({
        ...outcome.writes,
        bills: outcome.writes.bills.map((written) =>
            written.id === bill.id ? withCreditUsed(written, bill, holders, stamp) : written
        ),
    });
}

export function planBillDeletion(bill: Bill, directory: Directory, stamp: Stamp): Outcome {
    const change = recordChange(bill.householdId, [{ kind: "billDeleted", ...onBill(bill), bill }], directory, stamp);
    return accept({ deleted: { bills: [bill.id] }, changes: [change] });
}
