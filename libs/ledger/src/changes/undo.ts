import { editablePartOf, planStoring, withEdits } from "../bills/editing";
import { shareOf } from "../bills/standing";
import { findById, withItem } from "../core/lists";
import { accept, type Outcome, refuse, type Stamp } from "../core/outcome";
import type { Bill, Change, Directory, Payment } from "../records";
import { fitRefusal, withPayment } from "../payments/paymentPlans";

function editedThing({ billId, detail }: Change): string | null {
    if (detail.kind === "billEdited") return billId;
    return detail.kind === "paymentEdited" ? detail.paymentId : null;
}

/** Every deletion that still stands, and the latest standing edit of each bill and payment. `log` is oldest first. */
export function undoableIds(log: readonly Change[]): Set<string> {
    const latest = new Map<string, string>();
    for (const change of log) if (!change.undoneAt) latest.set(editedThing(change) ?? change.id, change.id);
    return new Set(latest.values());
}

function planReversal(change: Change, bill: Bill | undefined, directory: Directory, stamp: Stamp): Outcome {
    const { detail } = change;
    const { names } = change.context;
    if (detail.kind === "billDeleted") {
        return bill ? refuse({ code: "alreadyUndone" }) : planStoring(detail.bill, undefined, directory, names);
    }
    if (!bill) return refuse({ code: "billGone" });
    if (detail.kind === "billEdited") {
        return planStoring(
            withEdits(bill, { ...editablePartOf(bill), ...detail.before }, stamp),
            bill,
            directory,
            names
        );
    }

    const share = shareOf(bill, detail.memberId);
    if (!share) return refuse({ code: "notOnBill", name: names[detail.memberId] ?? "" });
    const putBack = (payment: Payment): Outcome => {
        const refusal = fitRefusal(share, payment);
        return refusal ? refuse(refusal) : accept({ bills: [withPayment(bill, share, payment)] });
    };
    if (detail.kind === "paymentDeleted") return putBack(detail.payment);
    const edited = findById(share.payments, detail.paymentId);
    return edited ? putBack({ ...edited, ...detail.before }) : refuse({ code: "gone" });
}

/** Takes the changes back together or not at all. `bills` and `log` hold what is stored for the bills concerned. */
export function planUndo(
    changeIds: readonly string[],
    log: readonly Change[],
    bills: readonly Bill[],
    directory: Directory,
    stamp: Stamp
): Outcome {
    const undoable = undoableIds(log);
    let written: Bill[] = [];
    const changes: Change[] = [];
    for (const id of changeIds) {
        const change = findById(log, id);
        if (!change) return refuse({ code: "gone" });
        if (!undoable.has(id)) return refuse({ code: change.undoneAt ? "alreadyUndone" : "notLatestEdit" });
        const outcome = planReversal(change, findById([...written, ...bills], change.billId), directory, stamp);
        if (!outcome.ok) return outcome;
        for (const bill of outcome.writes.bills ?? []) written = withItem(written, bill);
        changes.push({ ...change, undoneAt: stamp.now });
    }
    return accept({ bills: written, changes });
}

function paymentIdOf({ detail }: Change): string | null {
    if (detail.kind === "paymentDeleted") return detail.payment.id;
    return detail.kind === "paymentEdited" ? detail.paymentId : null;
}

/** Erases a deleted bill or payment for good, with every other record of it. `log` is its bill's. */
export function planErasure(changeId: string, log: readonly Change[]): Outcome {
    const change = findById(log, changeId);
    if (!change || editedThing(change)) return refuse({ code: "gone" });
    if (change.undoneAt) return refuse({ code: "alreadyUndone" });
    const paymentId = paymentIdOf(change);
    const traces = paymentId ? log.filter((other) => paymentIdOf(other) === paymentId) : log;
    return accept({ deleted: { changes: traces.map(({ id }) => id) } });
}
