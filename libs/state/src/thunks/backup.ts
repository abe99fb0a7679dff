import { accept, type Backup, dueOnBill, type Outcome, refuse, writeBackup } from "@splitter/ledger";
import { failureOf, readSnapshot } from "@splitter/storage";
import { ledgerOpened } from "../slices/events";
import type { Thunk } from "../store";

export function exportBackup(): Thunk<{ createdAt: string; text: string }> {
    return (_dispatch, _getState, { repository, turns, now }) =>
        turns.runExclusive(async () => {
            const createdAt = now();
            return { createdAt, text: writeBackup(await readSnapshot(repository), createdAt) };
        });
}

export interface RestoreOptions {
    /** A restore never turns the lock off, and turns it on only after a successful check on this device. */
    confirmLock: () => Promise<boolean>;
    onProgress?: (fraction: number) => void;
}

export function restoreBackup({ snapshot }: Backup, { confirmLock, onProgress }: RestoreOptions): Thunk<Outcome> {
    return async (dispatch, getState, { repository, turns }) => {
        const faceLock = getState().settings.faceLock || (snapshot.settings.faceLock && (await confirmLock()));
        const settings = { ...snapshot.settings, faceLock };
        return turns.runExclusive(async () => {
            try {
                await repository.replaceAll({ ...snapshot, settings }, onProgress);
            } catch (error) {
                return refuse(failureOf(error));
            }
            const unpaid = snapshot.bills.filter((bill) => dueOnBill(bill) > 0);
            dispatch(ledgerOpened({ settings, directory: snapshot, unpaid }));
            return accept({});
        });
    };
}
