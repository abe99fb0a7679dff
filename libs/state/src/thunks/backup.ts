import {
    type Backup,
    type BackupFault,
    dueOnBill,
    type Instant,
    LIMITS,
    readBackup,
    type StorageFailure,
    writeBackup,
} from "@splitter/ledger";
import { failureOf, readSnapshot } from "@splitter/storage";
import { ledgerOpened } from "../slices/events";
import type { Thunk } from "../store";

export interface ExportedBackup {
    createdAt: Instant;
    text: string;
    /** Why Restore would refuse this file. With a fault, it must not count as a backup. */
    fault: BackupFault | null;
}

function faultOf(text: string): BackupFault | null {
    if (new TextEncoder().encode(text).length > LIMITS.backupBytes) return { code: "tooLarge" };
    const reading = readBackup(text);
    return reading.ok ? null : reading.fault;
}

export function exportBackup(): Thunk<ExportedBackup> {
    return (_dispatch, _getState, { repository, turns, now }) =>
        turns.runExclusive(async () => {
            const createdAt = now();
            const text = writeBackup(await readSnapshot(repository), createdAt);
            return { createdAt, text, fault: faultOf(text) };
        });
}

export interface RestoreOptions {
    /** A restore never turns the lock off, and turns it on only after a successful check on this device. */
    confirmLock: () => Promise<boolean>;
    /** For a launch that read the lock but failed before the store took the settings. */
    wasLocked?: boolean;
    onProgress?: (fraction: number) => void;
}

export type RestoreOutcome = { ok: true } | { ok: false; refusal: StorageFailure };

export function restoreBackup(
    { snapshot }: Backup,
    { confirmLock, wasLocked, onProgress }: RestoreOptions
): Thunk<RestoreOutcome> {
    return async (dispatch, getState, { repository, turns, now }) => {
        const faceLock =
            wasLocked || getState().settings.faceLock || (snapshot.settings.faceLock && (await confirmLock()));
        const settings = { ...snapshot.settings, faceLock };
        if (settings.remindersOn && !getState().settings.remindersOn) settings.remindersSetAt = now();
        return turns.runExclusive(async () => {
            try {
                await repository.replaceAll({ ...snapshot, settings }, onProgress);
            } catch (error) {
                return { ok: false, refusal: failureOf(error) };
            }
            const unpaid = snapshot.bills.filter((bill) => dueOnBill(bill) > 0);
            dispatch(ledgerOpened({ settings, directory: snapshot, unpaid }));
            return { ok: true };
        });
    };
}
