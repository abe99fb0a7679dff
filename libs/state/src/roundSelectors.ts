import { createSelector } from "@reduxjs/toolkit";
import { billsToEnter, type Day, debtsOf, dueWithinAWeek } from "@splitter/ledger";
import { selectCategories, selectHouseholds, selectMembers } from "./selectors";
import type { LedgerState } from "./store";

const todayOf = (_: LedgerState, today: Day): Day => today;
const allUnpaid = (state: LedgerState): LedgerState["bills"]["unpaid"] => state.bills.unpaid;

export const selectSeriesTails = (state: LedgerState): LedgerState["seriesTails"] => state.seriesTails;
export const selectDebts = createSelector([allUnpaid, todayOf], debtsOf);
export const selectDueSoon = createSelector([allUnpaid, todayOf], dueWithinAWeek);
export const selectBillsToEnter = createSelector(
    [selectSeriesTails, selectHouseholds, selectMembers, selectCategories, todayOf],
    ({ bills }, households, members, categories, today) =>
        billsToEnter(bills, { households, members, categories }, today)
);
