import { createAction } from "@reduxjs/toolkit";
import type { Bill, Change, Day, Directory, Due, RecordLists, Settings, Writes } from "@splitter/ledger";

/** The latest months of a household's history: each bill that ends or was paid from this day on. Null is from the start. */
type FirstPage = Pick<RecordLists, "bills" | "credits" | "meterReadings"> & { householdId: string; from: Day | null };

export interface SummedDues {
    dues: Due[];
    summedOn: Day;
}

/** After a launch or a restore. Whatever was read before it is dropped. */
export const ledgerOpened = createAction<{ settings: Settings; directory: Directory; upcoming: Bill[] } & SummedDues>(
    "ledger/opened"
);
export const firstPageRead = createAction<FirstPage>("history/firstPageRead");
export const olderBillsRead = createAction<{ householdId: string; bills: Bill[] }>("history/olderBillsRead");
export const duesRead = createAction<SummedDues>("dues/read");
export const changesRead = createAction<Change[]>("changes/read");
/** The very rows that the repository has just committed. */
export const writesCommitted = createAction<Writes>("writes/committed");
export const seriesTailsRead = createAction<Bill[]>("seriesTails/read");

export const staleBillIds = ({ bills = [], deleted }: Writes): Set<string> =>
    new Set([...bills.map(({ id }) => id), ...(deleted?.bills ?? [])]);
