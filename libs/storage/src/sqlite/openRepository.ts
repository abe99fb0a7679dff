import type { Repository } from "../repository";
import { connect, type Connection, type SqlDriver } from "./connection";
import { measureFiles, readFile } from "./fileRows";
import { migrate } from "./migrate";
import { USUAL_CACHE } from "./pageCache";
import { readChanges, readCredits, readDirectory, readMeterReadings, readSettings } from "./reading";
import { countBills, readBills, readDues, readNthPeriodEnd } from "./readingBills";
import { CREATE_STEPS } from "./writeSteps";
import { commit, replaceAll } from "./writing";

const PRAGMAS = [
    "PRAGMA foreign_keys = ON",
    // What the keeper erases for good should not linger in free pages.
    "PRAGMA secure_delete = ON",
    // As on a phone. A browser would open a file for each long statement's own journal.
    "PRAGMA temp_store = MEMORY",
    USUAL_CACHE,
];

/** Rejects, leaving the file as it is, if it cannot be read or comes from a newer version. */
export async function openRepository(database: SqlDriver): Promise<Repository> {
    await database.run(PRAGMAS.join(";"));
    const connection = connect(database);
    await migrate(connection);
    const read = connection.inTurn;
    let hasSteps = false;
    async function forWriting(): Promise<Connection> {
        if (!hasSteps) await connection.inTurn((driver) => driver.run(CREATE_STEPS));
        hasSteps = true;
        return connection;
    }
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
        commit: async (...contents) => commit(await forWriting(), ...contents),
        replaceAll: async (...contents) => replaceAll(await forWriting(), ...contents),
    };
}
