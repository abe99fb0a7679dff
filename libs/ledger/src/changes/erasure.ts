import { dequal } from "dequal/lite";
import { accept, type Outcome, refuse } from "../core/outcome";
import { partsWhere, withoutPayments } from "../payments/parts";
import type { Change, ChangeStep } from "../records";
import { billIdOf, deletes, isDeletion, subjectOf } from "./log";
import { mentionedIn } from "./record";

function withoutTraces(steps: readonly ChangeStep[], erased: ReadonlySet<string>): ChangeStep[] {
    return steps
        .filter((step) => !erased.has(billIdOf(step) ?? "") && !erased.has(subjectOf(step)))
        // A bill that was once deleted and brought back has left a copy of its payments behind.
        .map((step) => (step.kind === "billDeleted" ? { ...step, bill: withoutPayments(step.bill, erased) } : step));
}

/** Erases what a change deleted, wherever the log holds a copy of it. Other records' steps stay. */
export function planErasure(deletion: Change, log: readonly Change[]): Outcome {
    if (!isDeletion(deletion)) return refuse({ code: "gone" });
    if (deletion.undoneAt) return refuse({ code: "alreadyUndone" });
    const erased = new Set(deletion.steps.filter(deletes).map(subjectOf));
    // A transfer's recorded edits repeat the note of its payments.
    const transferIds = new Set(
        deletion.steps.flatMap((step) =>
            step.kind === "billDeleted"
                ? partsWhere([step.bill], () => true).map(({ payment }) => payment.transferId)
                : step.kind === "paymentDeleted"
                  ? step.payment.transferId
                  : []
        )
    );
    const emptied: string[] = [];
    const changes: Change[] = [];
    for (const change of log) {
        const steps = withoutTraces(change.steps, erased).filter(
            (step) => step.kind !== "transferEdited" || !transferIds.has(step.transferId)
        );
        if (steps.length === 0 || change.id === deletion.id) emptied.push(change.id);
        else if (!dequal(steps, change.steps)) changes.push({ ...change, ...mentionedIn(steps, change), steps });
    }
    return accept({ changes, deleted: { changes: emptied } });
}
