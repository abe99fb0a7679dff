import { Semaphore } from "async-mutex";
import { failureOf } from "../failure";
import type { Repository } from "../repository";
import type { SqlDriver } from "../sqlite/connection";
import { openRepository } from "../sqlite/openRepository";
import {
    currentMark,
    type DatabaseFiles,
    databaseName,
    markName,
    removeDatabase,
    removeLeftovers,
} from "./databaseFiles";

type Fill = (repository: Repository) => Promise<void>;

export interface LedgerDatabase {
    /** Follows the file in use. Its `replaceAll` is a `replace`, so it also works when that file would not open. */
    repository: Repository;
    /** Rejects, leaving the file as it is, if it cannot be read or comes from a newer version. */
    open(): Promise<void>;
    /** Fills a new file, and switches to it only when it is whole. The old file is never written to. */
    replace(fill: Fill): Promise<void>;
    /** Removes what an interrupted restore left behind. It never rejects. */
    tidy(): Promise<void>;
    close(): Promise<void>;
}

interface OpenFile {
    driver: SqlDriver;
    repository: Repository;
    metDamage: boolean;
}

const ALL_PLACES = 100;

const closeQuietly = (driver: SqlDriver): Promise<void> => driver.close().catch(() => undefined);

async function openFile(files: DatabaseFiles, number: number, open = openRepository): Promise<OpenFile> {
    const driver = await files.open(databaseName(number));
    try {
        return { driver, repository: await open(driver), metDamage: false };
    } catch (error) {
        await closeQuietly(driver);
        throw error;
    }
}

async function isSound(file: OpenFile | undefined): Promise<boolean> {
    if (!file || file.metDamage) return false;
    const [finding] = await file.driver.query<{ quick_check: string }>("PRAGMA quick_check(1)").catch(() => []);
    return finding?.quick_check === "ok";
}

export function createLedgerDatabase(files: DatabaseFiles): LedgerDatabase {
    // Reads and writes take one place each, so none is under way on a file while it is being replaced.
    const places = new Semaphore(ALL_PLACES);
    const alone = (work: () => Promise<void>): Promise<void> => places.runExclusive(work, ALL_PLACES);
    let inUse: OpenFile | undefined;

    async function moveTo(file: OpenFile | undefined): Promise<void> {
        if (inUse) await closeQuietly(inUse.driver);
        inUse = file;
    }

    async function fillNext(fill: Fill): Promise<OpenFile> {
        const old = await currentMark(files);
        const next = { inUse: old.inUse + 1, aside: (await isSound(inUse)) ? old.aside : old.inUse };
        await removeDatabase(files, next.inUse);
        return openFile(files, next.inUse, async (driver) => {
            // With its journal on the disk, this first write also makes SQLite flush the file's entry in the folder.
            const repository = await openRepository(driver);
            // Until it is marked, an interrupted file is thrown away, so the rest needs no journal there.
            await driver.run("PRAGMA journal_mode = MEMORY");
            await fill(repository);
            await driver.run("PRAGMA journal_mode = DELETE");
            // This is the switch: a launch before it finds the old records, and one after it the new.
            await files.addMark(markName(next));
            return repository;
        });
    }

    const replace = (fill: Fill): Promise<void> =>
        alone(() =>
            fillNext(fill)
                .then(moveTo)
                .finally(() => removeLeftovers(files))
        );

    const onFile = <Result>(work: (repository: Repository) => Promise<Result>): Promise<Result> =>
        places.runExclusive(async () => {
            if (!inUse) throw new Error("The database is not open");
            try {
                return await work(inUse.repository);
            } catch (error) {
                // SQLite's own check passes a row that the app cannot parse.
                inUse.metDamage ||= failureOf(error).cause === "damaged";
                throw error;
            }
        });

    return {
        repository: {
            readSettings: () => onFile((file) => file.readSettings()),
            readDirectory: () => onFile((file) => file.readDirectory()),
            readBills: (query) => onFile((file) => file.readBills(query)),
            readBillPage: (...page) => onFile((file) => file.readBillPage(...page)),
            countBills: (query) => onFile((file) => file.countBills(query)),
            readNthPeriodEnd: (query, skipped) => onFile((file) => file.readNthPeriodEnd(query, skipped)),
            readDues: (today) => onFile((file) => file.readDues(today)),
            readCredits: (query) => onFile((file) => file.readCredits(query)),
            readChanges: (query) => onFile((file) => file.readChanges(query)),
            readMeterReadings: (query) => onFile((file) => file.readMeterReadings(query)),
            readFile: (id, part) => onFile((file) => file.readFile(id, part)),
            measureFiles: () => onFile((file) => file.measureFiles()),
            commit: (writes, onProgress) => onFile((file) => file.commit(writes, onProgress)),
            replaceAll: (...contents) => replace((file) => file.replaceAll(...contents)),
        },
        open: () => alone(async () => moveTo(await openFile(files, (await currentMark(files)).inUse))),
        replace,
        tidy: () => alone(() => removeLeftovers(files)),
        close: () => alone(() => moveTo(undefined)),
    };
}
