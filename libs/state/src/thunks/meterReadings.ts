import { planMeterReading, planMeterReadingDeletion, type ReadingEdit, refuse } from "@splitter/ledger";
import type { Thunk } from "../store";
import { undoable } from "./undoable";
import type { UndoableOutcome } from "./writeBooks";

export const saveMeterReading = (edit: ReadingEdit): Thunk<UndoableOutcome> =>
    undoable(async ({ repository, directory, stamp }) => {
        const [stored] = await repository.readMeterReadings({ ids: [edit.id] });
        return planMeterReading(edit, stored, directory, stamp);
    });

export const deleteMeterReading = (id: string): Thunk<UndoableOutcome> =>
    undoable(async ({ repository, directory, stamp }) => {
        const [stored] = await repository.readMeterReadings({ ids: [id] });
        return stored ? planMeterReadingDeletion(stored, directory, stamp) : refuse({ code: "readingGone" });
    });
