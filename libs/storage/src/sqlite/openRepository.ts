import type { Repository } from "../repository";
import { connect, type SqlDriver } from "./connection";
import { measureFiles, readFile } from "./fileRows";
import { migrate } from "./migrate";
import { USUAL_CACHE } from "./pageCache";
import { readChanges, readCredits, readDirectory, readMeterReadings, readSettings } from "./reading";
import { countBills, readBills, readDues, readNthPeriodEnd } from "./readingBills";
import { applyWrites, replaceAll } from "./writing";

/** Rejects, leaving the file as it is, if it cannot be read or comes from a newer version. */
export async function openRepository(database: SqlDriver): Promise<Repository> {
    // What the keeper erases for good should not linger in free pages.
    await database.query("PRAGMA secure_delete = ON");
    await database.query(USUAL_CACHE);
    const connection = connect(database);
    await migrate(connection);
    const { read, transact } = connection;
    return {
        readSettings: () => read(readSettings),
        readDirectory: () => read(readDirectory),
        readBills: (query) => read((driver) => readBills(driver, query)),
        countBills: (query) => read((driver) => countBills(driver, query)),
        readNthPeriodEnd: (query, skipped) => read((driver) => readNthPeriodEnd(driver, query, skipped)),
        readDues: (today) => read((driver) => readDues(driver, today)),
        readCredits: (query) => read((driver) => readCredits(driver, query)),
        readChanges: (query) => read((driver) => readChanges(driver, query)),
        readMeterReadings: (query) => read((driver) => readMeterReadings(driver, query)),
        readFile: (id, part) => read((driver) => readFile(driver, id, part)),
        measureFiles: () => read(measureFiles),
        commit: (writes, onProgress) => transact((driver) => applyWrites(driver, writes, onProgress)),
        replaceAll: (...contents) => transact((driver) => replaceAll(driver, ...contents)),
    };
}
