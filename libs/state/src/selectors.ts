import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import {
    allot,
    type Allotment,
    type Bill,
    type BillMonth,
    billsIn,
    type Category,
    type Books,
    type Change,
    type Directory,
    findById,
    type Household,
    type Member,
    newestFirst,
    type Refusal,
    type Settings,
    splitRefusal,
    totalWeight,
} from "@splitter/ledger";
import { categoryTable, householdTable, memberTable } from "./slices/directory";
import type { SplitDraft } from "./slices/splitPreview";
import type { History } from "./slices/bills";
import type { LedgerState } from "./store";

export const selectSettings = (state: LedgerState): Settings => state.settings;

export const selectHouseholds = householdTable.getSelectors(
    (state: LedgerState) => state.directory.households
).selectAll;
export const selectMembers = memberTable.getSelectors((state: LedgerState) => state.directory.members).selectAll;
export const selectCategories = categoryTable.getSelectors(
    (state: LedgerState) => state.directory.categories
).selectAll;

export const selectDirectory = (state: LedgerState): Directory => ({
    households: selectHouseholds(state),
    members: selectMembers(state),
    categories: selectCategories(state),
});

// Ids can come from the address bar, so they are looked up in lists, where "constructor" finds nothing.
export const selectHousehold = (state: LedgerState, id?: string): Household | undefined =>
    findById(selectHouseholds(state), id);
export const selectMember = (state: LedgerState, id?: string): Member | undefined => findById(selectMembers(state), id);
export const selectCategory = (state: LedgerState, id?: string): Category | undefined =>
    findById(selectCategories(state), id);

const householdIdOf = (_: LedgerState, householdId?: string): string | undefined => householdId;

function inHousehold<Item extends { householdId: string }>(items: Item[], householdId?: string): Item[] {
    return householdId ? items.filter((item) => item.householdId === householdId) : items;
}

// From here on, leaving the household out means every household.

export const selectMembersOf = createSelector([selectMembers, householdIdOf], inHousehold<Member>);
export const selectUnpaidBills = createSelector(
    [(state: LedgerState) => state.bills.unpaid, householdIdOf],
    inHousehold<Bill>
);

export const selectHouseholdIds = createSelector([selectHouseholds, householdIdOf], (households, householdId) =>
    households.map(({ id }) => id).filter((id) => !householdId || id === householdId)
);

export const selectHistoryIsRead = (state: LedgerState, householdId?: string): boolean =>
    selectHouseholdIds(state, householdId).every((id) => state.bills.histories[id]);

const NO_MONTHS: BillMonth[] = [];
export const selectMonths = (state: LedgerState, householdId: string): BillMonth[] =>
    state.bills.histories[householdId]?.months ?? NO_MONTHS;

const selectHistories = (state: LedgerState): LedgerState["bills"]["histories"] => state.bills.histories;
const selectBillsOfHousehold = createSelector([selectMonths], billsIn);
const allBillsIn = lruMemoize((histories: LedgerState["bills"]["histories"]) =>
    Object.values(histories)
        .flatMap(({ months }) => billsIn(months))
        .sort(newestFirst)
);

/** Newest first. Empty until the history has been read. */
export const selectBills = (state: LedgerState, householdId?: string): Bill[] =>
    householdId ? selectBillsOfHousehold(state, householdId) : allBillsIn(selectHistories(state));

/** Selects one household's list, or every household's. */
function selectorOfList<Row>(listIn: (history: History) => Row[]): (state: LedgerState, householdId?: string) => Row[] {
    const none: Row[] = [];
    const allIn = lruMemoize((histories: Record<string, History>) => Object.values(histories).flatMap(listIn));
    return (state, householdId) => {
        if (!householdId) return allIn(selectHistories(state));
        const history = selectHistories(state)[householdId];
        return history ? listIn(history) : none;
    };
}
export const selectCredits = selectorOfList(({ credits }) => credits);
export const selectMeterReadings = selectorOfList(({ meterReadings }) => meterReadings);
export const selectBooks = createSelector([selectBills, selectCredits], (bills, credits): Books => ({
    bills,
    credits,
}));

export function selectBill(state: LedgerState, id?: string): Bill | undefined {
    for (const { months } of id ? Object.values(selectHistories(state)) : []) {
        for (const { bills } of months) {
            const bill = findById(bills, id);
            if (bill) return bill;
        }
    }
    return undefined;
}

const NO_CHANGES: Change[] = [];
/** In the order they were stored. */
export const selectChanges = createSelector(
    [(state: LedgerState) => state.changes ?? NO_CHANGES, householdIdOf],
    inHousehold<Change>
);

export interface SplitPreview {
    /** Empty until the amount is known and the split adds up. */
    shares: Allotment[];
    totalWeight: number;
    refusal: Refusal | null;
}

export const selectSplitPreview = createSelector(
    [(state: LedgerState) => state.splitPreview, (_: LedgerState, edited?: Bill) => edited],
    (draft: SplitDraft | null, edited): SplitPreview | null => {
        if (!draft) return null;
        const terms = { ...draft, amountMinor: draft.amountMinor ?? 0 };
        const refusal = splitRefusal(terms);
        const shares = refusal || !draft.amountMinor ? [] : allot(terms, edited);
        return { shares, totalWeight: totalWeight(draft.parts), refusal };
    }
);
