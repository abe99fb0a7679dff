import { createAction } from "@reduxjs/toolkit";
import type { Bill, Change, Day, Directory, Due, RecordLists, Settings, Writes } from "@splitter/ledger";

/** The bills that are still to be read: those that neither end nor were paid from this day on. */
export interface Unread {
    before: Day;
}

/** A household's latest months, or all of them. */
export interface FirstPage extends Pick<RecordLists, "bills" | "credits" | "meterReadings"> {
    householdId: string;
    unread: Unread | null;
}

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
/** One of the unread bills, ahead of the others. */
export const soughtBillRead = createAction<Bill>("history/soughtBillRead");
export const duesRead = createAction<SummedDues>("dues/read");
export const changesRead = createAction<Change[]>("changes/read");
/** The very rows that the repository has just committed. */
export const writesCommitted = createAction<Writes>("writes/committed");
export const seriesTailsRead = createAction<Bill[]>("seriesTails/read");

export const staleBillIds = ({ bills = [], deleted }: Writes): Set<string> =>
    new Set([...bills.map(({ id }) => id), ...(deleted?.bills ?? [])]);
