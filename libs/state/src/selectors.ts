import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import {
    allot,
    type Allotment,
    type Bill,
    billsIn,
    type Category,
    type Books,
    type Change,
    type Day,
    type Directory,
    type Due,
    dueOnBill,
    monthOf,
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
import type { History } from "./slices/histories";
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
export const selectDues = createSelector([(state: LedgerState) => state.unpaid.dues, householdIdOf], inHousehold<Due>);
export const selectUpcomingBills = (state: LedgerState): Bill[] => state.unpaid.upcoming;

export const selectHouseholdIds = createSelector([selectHouseholds, householdIdOf], (households, householdId) =>
    households.map(({ id }) => id).filter((id) => !householdId || id === householdId)
);

const historiesOf = (state: LedgerState, householdId?: string): (History | undefined)[] =>
    selectHouseholdIds(state, householdId).map((id) => state.histories[id]);

export const selectHistoryIsBegun = (state: LedgerState, householdId?: string): boolean =>
    historiesOf(state, householdId).every(Boolean);
export const selectHistoryIsRead = (state: LedgerState, householdId?: string): boolean =>
    historiesOf(state, householdId).every((history) => history?.unread === null);

/** While a history is being read, every bill and payment from this day on is there already. */
export const selectCompleteFrom = (state: LedgerState, householdId?: string): Day | undefined =>
    historiesOf(state, householdId)
        .flatMap((history) => history?.unread?.before ?? [])
        .sort()
        .at(-1);

const NONE: never[] = [];

/** Selects one household's list, or every household's. */
function selectorOfList<Row>(listIn: (history: History) => Row[]): (state: LedgerState, householdId?: string) => Row[] {
    const joined = weakMapMemoize((...lists: Row[][]) => lists.flat());
    return (state, householdId) =>
        joined(...historiesOf(state, householdId).map((history) => (history ? listIn(history) : NONE)));
}

/** Also those months of which only some bills have been read. */
export const selectReadMonths = selectorOfList(({ months }) => months);

/** Only complete months, and so at first only the latest. */
export const selectMonths = createSelector([selectReadMonths, selectCompleteFrom], (months, from) =>
    from ? months.filter(({ month }) => month >= monthOf(from)) : months
);

/** Newest first, and at first only the latest. Nothing may be totalled from these. */
export const selectLatestBills = createSelector([selectMonths, selectHouseholdIds], (months, householdIds) =>
    householdIds.length > 1 ? billsIn(months).sort(newestFirst) : billsIn(months)
);

/** Newest first. Empty until the whole history has been read. */
export const selectBills = (state: LedgerState, householdId?: string): Bill[] =>
    selectHistoryIsRead(state, householdId) ? selectLatestBills(state, householdId) : NONE;

export const selectUnpaidBills = createSelector([selectBills], (bills) => bills.filter((bill) => dueOnBill(bill) > 0));
export const selectCredits = selectorOfList(({ credits }) => credits);
export const selectMeterReadings = selectorOfList(({ meterReadings }) => meterReadings);
export const selectBooks = createSelector([selectBills, selectCredits], (bills, credits): Books => ({
    bills,
    credits,
}));

/** While its history is being read, it may not be among `selectLatestBills`. */
export function selectBill(state: LedgerState, id?: string): Bill | undefined {
    for (const { months } of id ? Object.values(state.histories) : []) {
        for (const { bills } of months) {
            const bill = findById(bills, id);
            if (bill) return bill;
        }
    }
    return undefined;
}

/** In the order they were stored. */
export const selectChanges = createSelector(
    [(state: LedgerState) => state.changes ?? NONE, householdIdOf],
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
