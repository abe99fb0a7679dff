import { type FlatBill, readingPair, type Readings } from "@splitter/ledger";

const names = (list: string): string[] => list.split(/\s+/);

/** The stored columns of each table, parents first. They bear the names of the records' fields. */
export const COLUMNS = {
    households: names("id name address cycleStartDay cycleLength cycleStartMonth createdAt updatedAt"),
    members: names("id householdId name note defaultWeight archived createdAt"),
    categories: names("id name unit icon color builtIn archived"),
    bills: names(`id householdId categoryId periodStart periodEnd dueDate amountMinor splitMethod note createdAt
        updatedAt prevReading currReading estimated oldMeterPrevReading oldMeterCurrReading`),
    shares: names("id billId memberId shareMinor percent fixedMinor status"),
    payments: names("id shareId amountMinor paidOn note transferId"),
    changes: names("id householdId billId at undoneAt context detail"),
    settings: names(`id theme language currencyCode currencyDecimals faceLock remindersOn remindDaysBefore
        lastBackupAt unbackedSince backupNudgeDismissedAt`),
};

export type Table = keyof typeof COLUMNS;

interface ReadingColumns {
    prevReading: number | null;
    currReading: number | null;
    estimated: number;
    oldMeterPrevReading: number | null;
    oldMeterCurrReading: number | null;
}

export type StoredBill = Omit<FlatBill, "readings"> & ReadingColumns;

export function toStoredBill({ readings, ...bill }: FlatBill): StoredBill {
    return {
        ...bill,
        prevReading: readings?.previous ?? null,
        currReading: readings?.current ?? null,
        estimated: readings?.estimated ? 1 : 0,
        oldMeterPrevReading: readings?.oldMeter?.previous ?? null,
        oldMeterCurrReading: readings?.oldMeter?.current ?? null,
    };
}

export function fromReadingColumns(row: ReadingColumns): Readings | null {
    const pair = readingPair(row.prevReading, row.currReading);
    const oldMeter = readingPair(row.oldMeterPrevReading, row.oldMeterCurrReading);
    return pair && { ...pair, estimated: row.estimated === 1, oldMeter };
}
