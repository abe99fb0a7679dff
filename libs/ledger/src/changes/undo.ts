import { editablePartOf, planStoring, withEdits } from "../bills/editing";
import { shareOf } from "../bills/standing";
import { findById } from "../core/lists";
import { accept, type Outcome, refuse, type Stamp } from "../core/outcome";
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
    for (const step of change.steps) {
        const outcome = planReversal(step, change, written.get(step.billId) ?? ours.get(step.billId), directory, stamp);
        if (!outcome.ok) return outcome;
        for (const bill of outcome.writes.bills ?? []) written.set(bill.id, bill);
    }
    return accept({ bills: [...written.values()], changes: [{ ...change, undoneAt: stamp.now }] });
}
