import { findById } from "../core/lists";
import { accept, type Outcome, type Refusal, refuse, type Stamp } from "../core/outcome";
import type { Bill, EditableBill, Directory } from "../records";
import { billRefusal } from "./billRules";
import { allotmentsOf, overpaidRefusal } from "./split";
import { shareOf } from "./standing";

export function editablePartOf(bill: Bill): EditableBill {
    const {
        id: _id,
        householdId: _home,
        createdAt: _created,
        updatedAt: _updated,
        dueDateMovedAt: _moved,
        shares: _shares,
        ...entered
    } = bill;
    return { ...entered, split: allotmentsOf(bill) };
}

/** Updates the shares in place, so each keeps its id and its payments. */
export function withEdits(bill: Bill, { split, ...fields }: EditableBill, { now, newId }: Stamp): Bill {
    const shares = split.map((allotment) => {
        const share = shareOf(bill, allotment.memberId);
        return { id: share?.id ?? newId(), ...allotment, payments: share?.payments ?? [] };
    });
    const dueDateMovedAt = fields.dueDate === bill.dueDate ? bill.dueDateMovedAt : now;
    return { ...bill, ...fields, shares, dueDateMovedAt, updatedAt: now };
}

function referenceRefusal(bill: Bill, directory: Directory, names: Record<string, string>): Refusal | null {
    if (!findById(directory.households, bill.householdId)) return { code: "gone" };
    if (!findById(directory.categories, bill.categoryId)) return { code: "categoryGone" };
    for (const { memberId } of bill.shares) {
        const member = findById(directory.members, memberId);
        if (!member) return { code: "memberGone", name: names[memberId] ?? "" };
        if (member.householdId !== bill.householdId) return { code: "foreignMember" };
    }
    return null;
}

/** The one gate that a new, edited or returning bill passes. `names` names members who may be gone. */
export function planStoring(
    bill: Bill,
    replaced: Bill | undefined,
    directory: Directory,
    names: Record<string, string> = {}
): Outcome {
    const refusal =
        referenceRefusal(bill, directory, names) ??
        (replaced && overpaidRefusal(replaced, bill.shares)) ??
        billRefusal(bill);
    return refusal ? refuse(refusal) : accept({ bills: [bill] });
}
