import { type Directory, type Outcome, refuse, type Settings, type Stamp, type Writes } from "@splitter/ledger";
import { failureOf, type Repository } from "@splitter/storage";
import { selectDirectory } from "../selectors";
import { writesCommitted } from "../slices/events";
import type { Thunk } from "../store";

/** The store holds all of the settings and the directory. It holds only some bills, so a plan reads those itself. */
export interface Turn {
    repository: Repository;
    stamp: Stamp;
    settings: Settings;
    directory: Directory;
}

/** The first change to a record after a backup starts the clock of the backup reminder. */
function withUnbackedMark(writes: Writes, settings: Settings, { now }: Stamp): Writes {
    return writes.settings || settings.unbackedSince
        ? writes
        : { ...writes, settings: { ...settings, unbackedSince: now } };
}

/**
 * The one road that a write takes. Inside its turn the plan reads what it must check from the repository, the
 * repository commits the planned rows, and only then does the store take them. It never rejects.
 */
export function write(
    plan: (turn: Turn) => Promise<Outcome> | Outcome,
    onProgress?: (fraction: number) => void
): Thunk<Outcome> {
    return (dispatch, getState, { repository, turns, now, newId }) =>
        turns.runExclusive(async () => {
            const stamp = { now: now(), newId };
            const { settings } = getState();
            let writes: Writes;
            try {
                const outcome = await plan({ repository, stamp, settings, directory: selectDirectory(getState()) });
                if (!outcome.ok || Object.keys(outcome.writes).length === 0) return outcome;
                writes = withUnbackedMark(outcome.writes, settings, stamp);
                await repository.commit(writes, onProgress);
            } catch (error) {
                return refuse(failureOf(error));
            }
            dispatch(writesCommitted(writes));
            return { ok: true, writes };
        });
}
