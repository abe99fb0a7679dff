import { type Change, findById, idsConcerned, type Outcome, planErasure, planUndo, refuse } from "@splitter/ledger";
import type { Thunk } from "../store";
import { planTakingBack } from "./importing";
import { type Turn, write } from "./write";
import { type BooksPlan, readTransfer, type UndoableOutcome, writeBooks } from "./writeBooks";

type ChangeIdentity = Pick<Change, "id" | "householdId">;

/** The plan gets the change as it is stored now, with its household's log. */
function withChange(
    { id, householdId }: ChangeIdentity,
    plan: (change: Change, log: Change[], turn: Turn) => Outcome | Promise<Outcome>
): BooksPlan {
    return async (turn) => {
        const log = await turn.repository.readChanges({ householdId });
        const change = findById(log, id);
        return change ? plan(change, log, turn) : refuse({ code: "gone" });
    };
}

export const undoChange = (identity: ChangeIdentity): Thunk<UndoableOutcome> =>
    writeBooks(
        withChange(identity, async (change, log, turn) => {
            const { repository, directory, stamp } = turn;
            const [first, ids] = [change.steps[0], idsConcerned(change)];
            if (first?.kind === "billsImported") return planTakingBack(change, first, turn);
            if (first && "readingId" in first) {
                const [meterReading] = await repository.readMeterReadings({ ids: [first.readingId] });
                return planUndo(change, log, { bills: [], credits: [], meterReading }, directory, stamp);
            }
            const stored =
                first?.kind === "transferEdited"
                    ? await readTransfer(repository, first.transferId, first.memberId)
                    : { bills: [], credits: await repository.readCredits({ ids }) };
            return planUndo(
                change,
                log,
                { ...stored, bills: [...stored.bills, ...(await repository.readBills({ holdingIds: ids }))] },
                directory,
                stamp
            );
        })
    );

export const eraseDeleted = (identity: ChangeIdentity): Thunk<Outcome> => write(withChange(identity, planErasure));
