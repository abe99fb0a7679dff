import {
    type Attachment,
    attachmentsIn,
    type Backup,
    type BackupFault,
    type CheckedBackup,
    dueOnBill,
    duesOf,
    sumDues,
    type Instant,
    joinLists,
    type Progress,
    type StorageFailure,
    writeBackupPage,
    type WriteBytes,
    writeCheckedBackup,
    writeZip,
    type WrittenBills,
} from "@splitter/ledger";
import { failureOf, readSnapshot, type Repository } from "@splitter/storage";
import { ledgerOpened } from "../slices/events";
import type { Thunk } from "../store";
import { earliestToday } from "./loading";
import { whenSent } from "./nextTask";

export interface ExportedBackup extends CheckedBackup {
    createdAt: Instant;
    /** With any, the text alone is no backup: `packBackup` joins it to their bytes. */
    attachments: Attachment[];
}

const PAGE_BILLS = 300;

/** SQLite has a thread of its own, and reads each page while the one before is written. */
async function writeBillPages(repository: Repository): Promise<WrittenBills[]> {
    const pages: WrittenBills[] = [];
    let page = await repository.readBillPage({}, 0, PAGE_BILLS);
    while (page.next !== null) {
        const reading = repository.readBillPage({}, page.next, PAGE_BILLS);
        await whenSent(reading);
        pages.push(writeBackupPage(page.unpack()));
        page = await reading;
    }
    return [...pages, writeBackupPage(page.unpack())];
}

export function exportBackup(): Thunk<ExportedBackup> {
    return (_dispatch, _getState, { repository, turns, now }) =>
        turns.runExclusive(async () => {
            const createdAt = now();
            const pages = await writeBillPages(repository);
            const bills = joinLists(pages.map((page) => page.bills));
            const snapshot = await readSnapshot(repository, bills);
            const attachments = attachmentsIn(snapshot);
            return { createdAt, attachments, ...writeCheckedBackup(snapshot, createdAt, pages) };
        });
}

/** Writes the zip, and gives the reason for which Restore would refuse it, if there is one. */
export function packBackup(
    backup: ExportedBackup,
    write: WriteBytes,
    onProgress?: Progress
): Thunk<BackupFault | null> {
    return async (_dispatch, _getState, { repository: { readFile }, turns }) => {
        const fault = await turns.runExclusive(() => writeZip({ ...backup, readFile }, write, onProgress));
        return backup.fault ?? fault;
    };
}

/** Roughly, in the time that it takes to store them. It only paces the progress bar. */
const BILLS_PER_FILE = 50;

export interface RestoreOptions {
    /** A restore never turns the lock off, and turns it on only after a successful check on this device. */
    confirmLock: () => Promise<boolean>;
    /** For a launch that read the lock but failed before the store took the settings. */
    wasLocked?: boolean;
    onProgress?: Progress;
}

export type RestoreOutcome = { ok: true } | { ok: false; refusal: StorageFailure };

export function restoreBackup(
    { snapshot, eachFile }: Backup,
    { confirmLock, wasLocked, onProgress }: RestoreOptions
): Thunk<RestoreOutcome> {
    return async (dispatch, getState, { repository, turns, now }) => {
        const faceLock =
            wasLocked || getState().settings.faceLock || (snapshot.settings.faceLock && (await confirmLock()));
        const settings = { ...snapshot.settings, faceLock };
        if (settings.remindersOn && !getState().settings.remindersOn) settings.remindersSetAt = now();
        const fileWork = attachmentsIn(snapshot).length * BILLS_PER_FILE;
        const filesPart = fileWork && fileWork / (fileWork + snapshot.bills.length);
        return turns.runExclusive(async () => {
            try {
                await repository.replaceAll(
                    { ...snapshot, settings },
                    (done) => onProgress?.(done * (1 - filesPart)),
                    async (keep) => eachFile?.(keep, (done) => onProgress?.(1 - (1 - done) * filesPart))
                );
            } catch (error) {
                return { ok: false, refusal: failureOf(error) };
            }
            const summedOn = earliestToday(now());
            const upcoming = snapshot.bills.filter((bill) => (bill.dueDate ?? "") >= summedOn && dueOnBill(bill) > 0);
            dispatch(
                ledgerOpened({
                    settings,
                    directory: snapshot,
                    dues: sumDues(duesOf(snapshot.bills), summedOn),
                    summedOn,
                    upcoming,
                })
            );
            return { ok: true };
        });
    };
}
