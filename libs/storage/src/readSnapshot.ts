import type { Bill, Snapshot } from "@splitter/ledger";
import type { Repository } from "./repository";

/** Several reads: the caller keeps writes out until they are done. */
export async function readSnapshot(repository: Repository, billsRead?: Bill[]): Promise<Snapshot> {
    const settings = await repository.readSettings();
    if (!settings) throw new Error("The database has no settings");
    const directory = await repository.readDirectory();
    return {
        ...directory,
        bills: billsRead ?? (await repository.readBills({})),
        credits: await repository.readCredits({}),
        meterReadings: await repository.readMeterReadings({}),
        changes: await repository.readChanges({}),
        settings,
    };
}
