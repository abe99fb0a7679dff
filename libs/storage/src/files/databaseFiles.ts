import type { SqlDriver } from "../sqlite/connection";

/**
 * Where a device keeps its databases. They are numbered, and a mark says which one is in use. A mark is an empty file
 * whose name says everything, so it can be neither half written nor damaged.
 */
export interface DatabaseFiles {
    /** Creates the database if it is not there. */
    open(name: string): Promise<SqlDriver>;
    /** Removes a closed database or a journal, if it is there. */
    remove(name: string): Promise<void>;
    /** May list other files too. */
    listMarks(): Promise<string[]>;
    addMark(name: string): Promise<void>;
    removeMark(name: string): Promise<void>;
    /** The database to which release 1.0.0, which made no marks, moved on from `ledger.db`. */
    unmarkedName?(): string | null;
}

export interface Mark {
    inUse: number;
    /** The last database that was damaged or from a newer version when a restore replaced it. */
    aside: number | undefined;
}

const MARK_NAME = /^ledger-in-use-(\d+)(?:-aside-(\d+))?$/;

export const databaseName = (number: number): string => (number === 0 ? "ledger.db" : `ledger-${number}.db`);

export const markName = ({ inUse, aside }: Mark): string =>
    `ledger-in-use-${inUse}${aside === undefined ? "" : `-aside-${aside}`}`;

function beforeAnyMark(files: DatabaseFiles): Mark {
    const movedTo = files.unmarkedName?.()?.match(/\d+/);
    return movedTo ? { inUse: Number(movedTo[0]), aside: 0 } : { inUse: 0, aside: undefined };
}

async function marksNewestFirst(files: DatabaseFiles): Promise<Mark[]> {
    return (await files.listMarks())
        .map((name) => MARK_NAME.exec(name))
        .filter((match) => match !== null)
        .map(([, inUse, aside]) => ({ inUse: Number(inUse), aside: aside ? Number(aside) : undefined }))
        .sort((first, second) => second.inUse - first.inUse);
}

export async function currentMark(files: DatabaseFiles): Promise<Mark> {
    return (await marksNewestFirst(files))[0] ?? beforeAnyMark(files);
}

export async function removeDatabase(files: DatabaseFiles, number: number): Promise<void> {
    await files.remove(databaseName(number));
    await files.remove(`${databaseName(number)}-journal`);
}

/** Removes what a restore has replaced, and what an interrupted one had begun. */
export async function removeLeftovers(files: DatabaseFiles): Promise<void> {
    try {
        const first = beforeAnyMark(files);
        const [current = first, ...outdated] = await marksNewestFirst(files);
        await removeDatabase(files, current.inUse + 1);
        for (const number of new Set([first, ...outdated].flatMap(({ inUse, aside }) => [inUse, aside ?? inUse]))) {
            if (number !== current.inUse && number !== current.aside) await removeDatabase(files, number);
        }
        for (const mark of outdated) await files.removeMark(markName(mark));
    } catch {
        // Leftovers keep nobody from their records. The next launch or restore tries again.
    }
}
