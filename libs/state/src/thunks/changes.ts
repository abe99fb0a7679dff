import { type Change, findById, idsConcerned, type Outcome, planErasure, planUndo, refuse } from "@splitter/ledger";
import type { Thunk } from "../store";
import { type Turn, write } from "./write";

type ChangeIdentity = Pick<Change, "id" | "householdId">;

/** The plan gets the change as it is stored now, with its household's log. */
function writeChange(
    { id, householdId }: ChangeIdentity,
    plan: (change: Change, log: Change[], turn: Turn) => Outcome | Promise<Outcome>
): Thunk<Outcome> {
    return write(async (turn) => {
        const log = await turn.repository.readChanges({ householdId });
        const change = findById(log, id);
        return change ? plan(change, log, turn) : refuse({ code: "gone" });
    });
}

export const undoChange = (identity: ChangeIdentity): Thunk<Outcome> =>
    writeChange(identity, async (change, log, { repository, directory, stamp }) =>
        planUndo(change, log, await repository.readBills({ holdingIds: idsConcerned(change) }), directory, stamp)
    );

export const eraseDeleted = (identity: ChangeIdentity): Thunk<Outcome> => writeChange(identity, planErasure);
