import type { Currency } from "@splitter/ledger";
import { deviceCurrency } from "@splitter/locale";
import {
    createLedgerStore,
    type LedgerStore,
    refreshRound,
    openLedger,
    prepareStatements,
    restoreBackup,
} from "@splitter/state";
import { createLedgerDatabase, failureOf, NewerDatabaseError } from "@splitter/storage";
import { getLocales } from "expo-localization";
import { claimDatabase, databaseFiles } from "@/device/database";
import { newId } from "@/device/identity";
import { OpenElsewhereError } from "@/device/sqliteDriver";
import type { Restore } from "@/screens/backup/RestoreSection";
import type { FailedLaunch, LaunchProblem } from "@/screens/recovery/RecoveryScreen";

export type Launch = { store: LedgerStore } | FailedLaunch;

/** By then the first screen has asked for what it needs. */
const FIRST_SCREEN_MS = 300;

export const regionCurrency = (): Currency => deviceCurrency(getLocales()[0]);

function problemOf(error: unknown): LaunchProblem {
    if (error instanceof OpenElsewhereError) return "elsewhere";
    return error instanceof NewerDatabaseError ? "newer" : "unreadable";
}

/** A database that cannot be opened is left exactly as it is. If a restore rescues it, `onLaunch` hears again. */
export async function launch(onLaunch: (launched: Launch) => void): Promise<void> {
    const { repository, open, tidy, close } = createLedgerDatabase(databaseFiles);
    const store = createLedgerStore({ repository, newId, now: () => new Date().toISOString() });
    let wasLocked = false;
    const restore: Restore = async (backup, options) => {
        const outcome = await store.dispatch(restoreBackup(backup, { ...options, wasLocked }));
        if (outcome.ok) onLaunch({ store });
        return outcome;
    };
    try {
        await claimDatabase();
        await open();
        await store.dispatch(openLedger(regionCurrency()));
        // Home reads them again if this fails, and says why.
        await store.dispatch(refreshRound()).catch(() => undefined);
        onLaunch({ store });
        setTimeout(() => {
            // If this fails, so does the first write, which says why.
            void store
                .dispatch(prepareStatements())
                .catch(() => undefined)
                .then(tidy);
        }, FIRST_SCREEN_MS);
    } catch (error) {
        wasLocked = (await repository.readSettings().catch(() => null))?.faceLock ?? false;
        await close();
        // A rescue may need the room. Another tab's files are not ours to remove.
        if (!(error instanceof OpenElsewhereError)) await tidy();
        onLaunch({ problem: problemOf(error), failure: failureOf(error), restore });
    }
}
