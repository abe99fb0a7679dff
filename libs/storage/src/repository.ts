import type {
    Bill,
    Change,
    Credit,
    DayRange,
    Day,
    Directory,
    Due,
    FileContents,
    KeepFile,
    MeterReading,
    Progress,
    Settings,
    Snapshot,
    Writes,
} from "@splitter/ledger";

/** Bills must meet every condition given. The range applies to the end of the period. */
export interface BillQuery extends DayRange {
    ids?: readonly string[];
    /** Bills that have one of these ids, or whose shares or payments do. */
    holdingIds?: readonly string[];
    householdId?: string;
    categoryId?: string;
    /** Bills that they have a share of, or pay to the provider. */
    memberId?: string;
    paidFromCreditOf?: string;
    transferId?: string;
    /** Bills on which one of these members still owes something. */
    owedBy?: readonly string[];
    /** Not fully paid, and due on this day or later. */
    dueFrom?: Day;
    /** See `lastDayOf`. */
    lastDayFrom?: Day | null;
    lastDayBefore?: Day | null;
    lastAdded?: true;
    /** This many of each household and category, those whose periods end latest. */
    latestOfEachSeries?: number;
}

export interface ChangeQuery {
    householdId?: string;
}

export interface RecordQuery extends ChangeQuery {
    ids?: readonly string[];
}

export interface BillCount {
    bills: number;
    payments: number;
}

export interface BillPage {
    /** Left to the caller, who can ask for the next page first, so that both threads have work. */
    unpack(): Bill[];
    /** Where the next page starts, unless this is the last. No write moves a bill from one side of it to the other. */
    next: number | null;
}

export interface FileRoom {
    count: number;
    bytes: number;
}

export type FileSupply = (keep: KeepFile) => Promise<void>;

/**
 * Stores records and holds no rules. Lists come back in the order their records were first stored. Reads that are asked
 * for together cost about as much as one, and fail together.
 */
export interface Repository {
    /** Null until the first launch has stored them. */
    readSettings(): Promise<Settings | null>;
    readDirectory(): Promise<Directory>;
    readBills(query: BillQuery): Promise<Bill[]>;
    /** The first page starts at 0. */
    readBillPage(query: BillQuery, start: number, size: number): Promise<BillPage>;
    countBills(query: BillQuery): Promise<BillCount>;
    /** The end of the period of the bill that follows this many later ones. */
    readNthPeriodEnd(query: BillQuery, skipped: number): Promise<Day | null>;
    /** Summed as `sumDues` does, and in no order. */
    readDues(today: Day): Promise<Due[]>;
    readCredits(query: RecordQuery): Promise<Credit[]>;
    readMeterReadings(query: RecordQuery): Promise<MeterReading[]>;
    readChanges(query: ChangeQuery): Promise<Change[]>;
    readFile(id: string, part: keyof FileContents): Promise<Uint8Array | null>;
    measureFiles(): Promise<FileRoom>;
    /** All of it, or none of it. */
    commit(writes: Writes, onProgress?: Progress): Promise<void>;
    /** All of it, or none of it. Progress is that of the records, which are written before the files. */
    replaceAll(snapshot: Snapshot, onProgress?: Progress, eachFile?: FileSupply): Promise<void>;
}
