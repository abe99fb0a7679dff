import { planBillDeletion } from "../bills/billPlans";
import { editablePartOf, planStoring, withEdits } from "../bills/editing";
import { shareOf } from "../bills/standing";
import { findById } from "../core/lists";
import { accept, combineWrites, type Outcome, refuse, type Stamp, type Writes } from "../core/outcome";
import { fitRefusal, withPayment } from "../payments/paymentPlans";
import type { Bill, Change, ChangeStep, Directory, Payment } from "../records";
import { idsWithin, returningIds, undoableIds } from "./log";

function planReversal(
    step: ChangeStep,
    { names }: Change,
    bill: Bill | undefined,
    directory: Directory,
    stamp: Stamp
): Outcome {
    if (step.kind === "billDeleted") return planStoring(step.bill, undefined, directory, names);
    if (!bill) return refuse({ code: "billGone" });
    if (step.kind === "billAdded") {
        const isPaid = bill.shares.some((share) => share.payments.length > 0);
        return isPaid ? refuse({ code: "paidSince" }) : planBillDeletion(bill, directory, stamp);
    }
    if (step.kind === "billEdited") {
        return planStoring(withEdits(bill, { ...editablePartOf(bill), ...step.before }, stamp), bill, directory, names);
    }

    const share = shareOf(bill, step.memberId);
    if (!share) return refuse({ code: "notOnBill", name: names[step.memberId] ?? "" });
    const putBack = (payment: Payment): Outcome => {
        const refusal = fitRefusal(share, payment);
        return refusal ? refuse(refusal) : accept({ bills: [withPayment(bill, share, payment)] });
    };
    if (step.kind === "paymentDeleted") return putBack(step.payment);
    const edited = findById(share.payments, step.paymentId);
    return edited ? putBack({ ...edited, ...step.before }) : refuse({ code: "gone" });
}

/** `planUndo` needs every stored bill that holds one of these ids. */
export const idsConcerned = ({ steps }: Change): string[] =>
    steps.flatMap((step) => [step.billId, ...returningIds(step)]);

/** Takes all of a change's steps back, or none. */
export function planUndo(
    change: Change,
    log: readonly Change[],
    stored: readonly Bill[],
    directory: Directory,
    stamp: Stamp
): Outcome {
    if (!undoableIds(log).has(change.id)) return refuse({ code: change.undoneAt ? "alreadyUndone" : "notLatestEdit" });
    const taken = new Set(stored.flatMap(idsWithin));
    if (change.steps.flatMap(returningIds).some((id) => taken.has(id))) return refuse({ code: "idTaken" });

    const ours = new Map(
        stored.filter((bill) => bill.householdId === change.householdId).map((bill) => [bill.id, bill])
    );
    const written = new Map<string, Bill>();
    let rest: Writes = { changes: [{ ...change, undoneAt: stamp.now }] };
    for (const step of change.steps) {
        const outcome = planReversal(step, change, written.get(step.billId) ?? ours.get(step.billId), directory, stamp);
        if (!outcome.ok) return outcome;
        const { bills = [], ...others } = outcome.writes;
        for (const bill of bills) written.set(bill.id, bill);
        rest = combineWrites(rest, others);
    }
    return accept({ ...rest, bills: [...written.values()] });
}
