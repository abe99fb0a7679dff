import { createAction } from "@reduxjs/toolkit";
import type { Bill, Change, Directory, RecordLists, Settings, Writes } from "@splitter/ledger";

/** After a launch or a restore. Whatever was read before it is dropped. */
export const ledgerOpened = createAction<{ settings: Settings; directory: Directory; unpaid: Bill[] }>("ledger/opened");
export const historyRead = createAction<
    { householdId: string } & Pick<RecordLists, "bills" | "credits" | "meterReadings">
>("history/read");
export const changesRead = createAction<Change[]>("changes/read");
/** The very rows that the repository has just committed. */
export const writesCommitted = createAction<Writes>("writes/committed");
export const seriesTailsRead = createAction<Bill[]>("seriesTails/read");
