import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { indexPiece, joinIndex, seriesOf, spendingBookOf, transferTotals } from "@splitter/ledger";
import {
    selectBills,
    selectBooks,
    selectCategories,
    selectCredits,
    selectMeterReadings,
    selectLatestBills,
    selectReadMonths,
} from "./selectors";
import type { LedgerState } from "./store";

// Each is computed when a visible screen first asks for it after a write.

const pieceOfMonth = weakMapMemoize(indexPiece);
/** While a history is being read, only the entries from `selectCompleteFrom` on are all there. */
export const selectHistoryIndex = createSelector([selectReadMonths, selectCredits], (months, credits) =>
    joinIndex(
        months.map(({ bills }) => pieceOfMonth(bills)),
        credits
    )
);
export const selectSpendingBook = createSelector([selectBills], spendingBookOf);

export const selectBilledCategories = createSelector([selectCategories, selectLatestBills], (categories, bills) => {
    const billed = new Set(bills.map((bill) => bill.categoryId));
    return categories.filter(({ id }) => billed.has(id));
});

export const selectSeries = createSelector(
    [selectLatestBills, (_: LedgerState, _householdId: string, categoryId: string) => categoryId],
    seriesOf
);

export const selectTransferTotals = createSelector([selectBooks], transferTotals);

export const selectReadingsOfMeter = createSelector(
    [selectMeterReadings, (_: LedgerState, _householdId: string, categoryId: string) => categoryId],
    (readings, categoryId) => readings.filter((reading) => reading.categoryId === categoryId)
);
