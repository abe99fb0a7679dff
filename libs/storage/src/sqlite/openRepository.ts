import type { Repository } from "../repository";
import { connect, type SqlDriver } from "./connection";
import { measureFiles, readFile } from "./fileRows";
import { migrate } from "./migrate";
import { USUAL_CACHE } from "./pageCache";
import { readChanges, readCredits, readDirectory, readMeterReadings, readSettings } from "./reading";
import { countBills, readBillPage, readBills, readDues, readNthPeriodEnd } from "./readingBills";
import { selectOn } from "./selecting";
import { commitOn, replaceAll } from "./writing";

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
    const { inTurn } = connection;
    const select = selectOn(connection);
    return {
        readSettings: () => readSettings(select),
        readDirectory: () => readDirectory(select),
        readBills: (query) => readBills(select, query),
        readBillPage: (...page) => inTurn((driver) => readBillPage(driver, ...page)),
        countBills: (query) => countBills(select, query),
        readNthPeriodEnd: (query, skipped) => readNthPeriodEnd(select, query, skipped),
        readDues: (today) => readDues(select, today),
        readCredits: (query) => readCredits(select, query),
        readChanges: (query) => readChanges(select, query),
        readMeterReadings: (query) => readMeterReadings(select, query),
        readFile: (id, part) => inTurn((driver) => readFile(driver, id, part)),
        measureFiles: () => inTurn(measureFiles),
        commit: commitOn(connection),
        replaceAll: (...contents) => replaceAll(connection, ...contents),
    };
}
