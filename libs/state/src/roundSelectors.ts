import { createSelector } from "@reduxjs/toolkit";
import { billsToEnter, type Day, debtsOf, type Due, dueWithinAWeek } from "@splitter/ledger";
import { selectCategories, selectHouseholds, selectMembers, selectUpcomingBills } from "./selectors";
import type { LedgerState } from "./store";

const todayOf = (_: LedgerState, today: Day): Day => today;
const allDues = (state: LedgerState): Due[] => state.unpaid.dues;

export const selectSeriesTails = (state: LedgerState): LedgerState["seriesTails"] => state.seriesTails;
export const selectDebts = createSelector([allDues, todayOf], debtsOf);
export const selectDueSoon = createSelector([selectUpcomingBills, todayOf], dueWithinAWeek);
export const selectBillsToEnter = createSelector(
    [selectSeriesTails, selectHouseholds, selectMembers, selectCategories, todayOf],
    ({ bills }, households, members, categories, today) =>
        billsToEnter(bills, { households, members, categories }, today)
);
