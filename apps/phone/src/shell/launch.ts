import { type Backup, type Currency, type Outcome, refuse } from "@splitter/ledger";
import { deviceCurrency } from "@splitter/locale";
import { createLedgerStore, type LedgerStore, openLedger, restoreBackup, type RestoreOptions } from "@splitter/state";
import { failureOf, NewerDatabaseError, openRepository, type SqlDriver } from "@splitter/storage";
import { getLocales } from "expo-localization";
import { openDatabase, setDatabaseAside } from "@/device/database";
import { newId } from "@/device/identity";
import { OpenElsewhereError } from "@/device/sqliteDriver";
import type { LaunchProblem } from "@/screens/recovery/RecoveryScreen";

export type Launch = { store: LedgerStore; close(): Promise<void> } | { problem: LaunchProblem };

export const regionCurrency = (): Currency => deviceCurrency(getLocales()[0]);

/** A database that cannot be opened is closed again and left exactly as it is. */
export async function launch(): Promise<Launch> {
    let driver: SqlDriver | undefined;
    const close = async (): Promise<void> => driver?.close().catch(() => undefined);
    try {
        driver = await openDatabase();
        const repository = await openRepository(driver);
        const store = createLedgerStore({ repository, newId, now: () => new Date().toISOString() });
        await store.dispatch(openLedger(regionCurrency()));
        return { store, close };
    } catch (error) {
        await close();
        if (error instanceof OpenElsewhereError) return { problem: "elsewhere" };
        return { problem: error instanceof NewerDatabaseError ? "newer" : "unreadable" };
    }
}

/** Sets the unusable database aside, and restores into a new one. */
export async function launchFromBackup(
    backup: Backup,
    options: RestoreOptions,
    onLaunched: (launched: Launch) => void
): Promise<Outcome> {
    try {
        setDatabaseAside();
    } catch (error) {
        return refuse(failureOf(error));
    }
    const launched = await launch();
    if ("problem" in launched) return refuse(failureOf(launched.problem));
    const outcome = await launched.store.dispatch(restoreBackup(backup, options));
    if (outcome.ok) onLaunched(launched);
    else await launched.close();
    return outcome;
}
