import { onBill, onReading, recordChange } from "../changes/record";
import { findById } from "../core/lists";
import { accept, combineWrites, type Outcome, type Stamp, type Writes } from "../core/outcome";
import {
    type Attachment,
    attachmentsField,
    type Bill,
    type ChangeStep,
    type Directory,
    type FileContents,
    type MeterReading,
} from "../records";
import { whenValid } from "../records/fields";

export type NewAttachment = Attachment & FileContents;

/** Only the difference, so that a form never drops a file that was added while it was open. */
export interface AttachmentEdits {
    added: readonly NewAttachment[];
    removedIds: readonly string[];
}
export const NO_ATTACHMENT_EDITS: AttachmentEdits = { added: [], removedIds: [] };

type Holder = Bill | MeterReading;

export function planHolding(holder: Holder, wanted: readonly Attachment[]): Outcome {
    return whenValid(attachmentsField, wanted, (attachments) =>
        accept(
            "shares" in holder
                ? { bills: [{ ...holder, attachments }] }
                : { meterReadings: [{ ...holder, attachments }] }
        )
    );
}

const removalFrom = (holder: Holder, attachment: Attachment): ChangeStep =>
    "shares" in holder
        ? { kind: "attachmentDeleted", ...onBill(holder), attachment }
        : { kind: "readingAttachmentDeleted", ...onReading(holder), attachment };

/**
 * Joins the edits to what is already planned for their bill or reading, as one action.
 * A removed file keeps its bytes until it is erased for good.
 */
export function planAttaching(
    holder: Holder,
    { added, removedIds }: AttachmentEdits,
    planned: Writes,
    directory: Directory,
    stamp: Stamp
): Outcome {
    const { householdId, attachments } = holder;
    const fresh = added.filter(({ id }) => !findById(attachments, id));
    const removed = attachments.filter(({ id }) => removedIds.includes(id));
    if (fresh.length + removed.length === 0) return accept(planned);
    const outcome = planHolding(holder, [...attachments.filter((held) => !removed.includes(held)), ...fresh]);
    if (!outcome.ok) return outcome;
    const steps = [...(planned.changes?.[0]?.steps ?? []), ...removed.map((gone) => removalFrom(holder, gone))];
    return accept({
        ...combineWrites(planned, outcome.writes),
        files: fresh.map(({ id, bytes, thumbnail }) => ({ id, householdId, bytes, thumbnail })),
        ...(steps.length > 0 && { changes: [recordChange(householdId, steps, directory, stamp)] }),
    });
}
