import { type AttachmentEdits, planAttaching } from "../attachments/attaching";
import { differenceOf, onReading, recordChange } from "../changes/record";
import { findById } from "../core/lists";
import { accept, type Outcome, refuse, type Stamp, type Writes } from "../core/outcome";
import {
    type ChangeStep,
    type Directory,
    type MeterReading,
    type MeterReadingInput,
    meterReadingInputSchema,
} from "../records";
import { whenValid } from "../records/fields";

export interface ReadingEdit extends Pick<MeterReading, "id" | "householdId" | "categoryId"> {
    input: MeterReadingInput;
    attachments: AttachmentEdits;
}

export function planMeterReading(
    { input, attachments, ...identity }: ReadingEdit,
    stored: MeterReading | undefined,
    directory: Directory,
    stamp: Stamp
): Outcome {
    if (!findById(directory.households, identity.householdId)) return refuse({ code: "gone" });
    if (!findById(directory.categories, identity.categoryId)) return refuse({ code: "categoryGone" });
    return whenValid(meterReadingInputSchema, input, (fields) => {
        const reading = { ...(stored ?? { ...identity, attachments: [], createdAt: stamp.now }), ...fields };
        const difference = stored && differenceOf<MeterReadingInput>(stored, fields);
        const writes: Writes = difference === null ? {} : { meterReadings: [reading] };
        if (difference) {
            const step: ChangeStep = { kind: "readingEdited", ...onReading(reading), ...difference };
            writes.changes = [recordChange(reading.householdId, [step], directory, stamp)];
        }
        return planAttaching(reading, attachments, writes, directory, stamp);
    });
}

export function planMeterReadingDeletion(meterReading: MeterReading, directory: Directory, stamp: Stamp): Outcome {
    const step: ChangeStep = { kind: "readingDeleted", ...onReading(meterReading), meterReading };
    return accept({
        deleted: { meterReadings: [meterReading.id] },
        changes: [recordChange(meterReading.householdId, [step], directory, stamp)],
    });
}
