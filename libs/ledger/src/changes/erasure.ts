import { dequal } from "dequal/lite";
import { attachmentsIn } from "../attachments/inventory";
import { findById } from "../core/lists";
import { accept, type Outcome, refuse } from "../core/outcome";
import { partsWhere, withoutPayments } from "../payments/parts";
import type { Attachment, Change, ChangeStep } from "../records";
import { billIdOf, deletes, isDeletion, readingIdOf, subjectOf } from "./log";
import { mentionedIn } from "./record";

function withoutTraces(steps: readonly ChangeStep[], erased: ReadonlySet<string>): ChangeStep[] {
    const withoutFiles = <Holder extends { attachments: Attachment[] }>(holder: Holder): Holder => ({
        ...holder,
        attachments: holder.attachments.filter(({ id }) => !erased.has(id)),
    });
    return steps
        .filter((step) => ![billIdOf(step), readingIdOf(step), subjectOf(step)].some((id) => erased.has(id ?? "")))
        // What was once deleted and brought back has left a copy of its payments and file names behind.
        .map((step) => {
            if (step.kind === "readingDeleted") return { ...step, meterReading: withoutFiles(step.meterReading) };
            return step.kind === "billDeleted"
                ? { ...step, bill: withoutFiles(withoutPayments(step.bill, erased)) }
                : step;
        });
}

/** Of an edit, only the files that it removed can be erased. */
export const erasableSteps = (change: Change): ChangeStep[] =>
    change.steps.filter((step) => (isDeletion(change) ? deletes(step) : "attachment" in step));

/** Erases what a change deleted, wherever the log holds a copy of it. Other records' steps stay. */
export function planErasure(deletion: Change, log: readonly Change[]): Outcome {
    const erased = new Set(erasableSteps(deletion).map(subjectOf));
    if (erased.size === 0) return refuse({ code: "gone" });
    if (deletion.undoneAt) return refuse({ code: "alreadyUndone" });

    // A transfer's recorded edits repeat the note of its payments.
    const transferIds = new Set(
        erasableSteps(deletion).flatMap((step) =>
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
        if (steps.length === 0 || (change.id === deletion.id && isDeletion(change))) emptied.push(change.id);
        else if (!dequal(steps, change.steps)) changes.push({ ...change, ...mentionedIn(steps, change), steps });
    }
    const kept = new Set(attachmentsIn({ changes }).map(({ id }) => id));
    const touched = log.filter(({ id }) => emptied.includes(id) || findById(changes, id));
    const files = attachmentsIn({ changes: touched }).flatMap(({ id }) => (kept.has(id) ? [] : id));
    return accept({ changes, deleted: { changes: emptied, ...(files.length > 0 && { files }) } });
}
