import type { Attachment, ChangeStep, RecordLists } from "../records";

/** A photo from the camera has no name, so here its id stands in for one. */
export type HeldAttachment = Attachment & { householdId: string };

export function attachmentsDeletedBy(step: ChangeStep): Attachment[] {
    if ("attachment" in step) return [step.attachment];
    if (step.kind === "readingDeleted") return step.meterReading.attachments;
    return step.kind === "billDeleted" ? step.bill.attachments : [];
}

/** Every file whose bytes these records need: those attached, and those that can still be brought back. */
export function attachmentsIn({
    bills = [],
    meterReadings = [],
    changes = [],
}: Partial<RecordLists>): HeldAttachment[] {
    const deleted = changes
        .filter(({ undoneAt }) => !undoneAt)
        .map(({ householdId, steps }) => ({ householdId, attachments: steps.flatMap(attachmentsDeletedBy) }));
    return [...bills, ...meterReadings, ...deleted].flatMap(({ householdId, attachments }) =>
        attachments.map((attachment) => ({ ...attachment, name: attachment.name || attachment.id, householdId }))
    );
}
