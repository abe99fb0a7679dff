import { createSelector } from "@reduxjs/toolkit";
import { balancesByMember, indexHistory, seriesOf, spendingBookOf, transferTotals } from "@splitter/ledger";
import {
    selectBills,
    selectBooks,
    selectCategories,
    selectCredits,
    selectMeterReadings,
    selectUnpaidBills,
} from "./selectors";
import type { LedgerState } from "./store";

// Each is computed when a visible screen first asks for it after a write.

export const selectHistoryIndex = createSelector([selectBills, selectCredits], indexHistory);
export const selectSpendingBook = createSelector([selectBills], spendingBookOf);
/** Only `dueMinor` is a member's whole figure here, since paid bills are left out. */
export const selectOpenBalances = createSelector([selectUnpaidBills], balancesByMember);

export const selectBilledCategories = createSelector([selectCategories, selectBills], (categories, bills) => {
    const billed = new Set(bills.map((bill) => bill.categoryId));
    return categories.filter(({ id }) => billed.has(id));
});

export const selectSeries = createSelector(
    [selectBills, (_: LedgerState, _householdId: string, categoryId: string) => categoryId],
    seriesOf
);

export const selectTransferTotals = createSelector([selectBooks], transferTotals);

export const selectReadingsOfMeter = createSelector(
    [selectMeterReadings, (_: LedgerState, _householdId: string, categoryId: string) => categoryId],
    (readings, categoryId) => readings.filter((reading) => reading.categoryId === categoryId)
);
