import { findById, withItem } from "../core/lists";
import { accept, type Outcome, type Refusal, refuse, type Stamp } from "../core/outcome";
import { lowered, newPayment } from "../payments/parts";
import type { Allotment, Payment, Bill, EditableBill, Directory } from "../records";
import { billRefusal } from "./billRules";
import { allotmentsOf, overpaidRefusal } from "./split";
import { isMoney, shareOf, totalPaid } from "./standing";

export function editablePartOf(bill: Bill): EditableBill {
    const {
        id: _id,
        householdId: _home,
        createdAt: _created,
        updatedAt: _updated,
        dueDateMovedAt: _moved,
        attachments: _attachments,
        shares: _shares,
        ...entered
    } = bill;
    return { ...entered, split: allotmentsOf(bill) };
}

/** The payer's own share follows every edit, and a share that is lowered gives back the credit that it had used. */
function paymentsAfter(
    before: Bill,
    after: Pick<Bill, "payerId" | "periodEnd">,
    { memberId, shareMinor }: Allotment,
    stamp: Stamp
): Payment[] {
    const payments = shareOf(before, memberId)?.payments ?? [];
    if (memberId === after.payerId) {
        const own = payments.find(({ source }) => source === "own");
        return shareMinor > 0
            ? [newPayment({ ...own, source: "own", amountMinor: shareMinor, paidOn: after.periodEnd }, stamp)]
            : [];
    }
    const kept = before.payerId === after.payerId ? payments : payments.filter(isMoney);
    const credit = kept.filter(({ source }) => source === "credit").map((payment) => ({ payment }));
    return lowered(credit.reverse(), totalPaid(kept) - shareMinor)
        .reduce((all, { payment }) => withItem(all, payment), kept)
        .filter(({ amountMinor }) => amountMinor > 0);
}

/** Updates the shares in place, so each keeps its id and its payments. */
export function withEdits(bill: Bill, { split, ...fields }: EditableBill, stamp: Stamp): Bill {
    const { now, newId } = stamp;
    const shares = split.map((allotment) => {
        const share = shareOf(bill, allotment.memberId);
        return { id: share?.id ?? newId(), ...allotment, payments: paymentsAfter(bill, fields, allotment, stamp) };
    });
    const dueDateMovedAt = fields.dueDate === bill.dueDate ? bill.dueDateMovedAt : now;
    return { ...bill, ...fields, shares, dueDateMovedAt, updatedAt: now };
}

function referenceRefusal(bill: Bill, directory: Directory, names: Record<string, string>): Refusal | null {
    if (!findById(directory.households, bill.householdId)) return { code: "gone" };
    if (!findById(directory.categories, bill.categoryId)) return { code: "categoryGone" };
    for (const memberId of [...bill.shares.map((share) => share.memberId), ...(bill.payerId ? [bill.payerId] : [])]) {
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
        (replaced && overpaidRefusal(replaced, bill.shares, bill.payerId)) ??
        billRefusal(bill);
    return refusal ? refuse(refusal) : accept({ bills: [bill] });
}
