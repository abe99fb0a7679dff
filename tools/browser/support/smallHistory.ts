import { ana, ben, billIn, chi, flat, idOf, readingsOf, snapshotOf, WATER } from "@splitter/ledger/testing";

export const cottage = { ...flat, id: idOf(2), name: "Cottage" };
export const dee = { ...ana, id: idOf(14), householdId: cottage.id, name: "Dee" };
export const inTransfer = { paidOn: "2025-03-05", transferId: idOf(8) };
export const january = billIn("2025-01", {
    amountMinor: 24_090,
    note: "Tiền Điện",
    dueDate: "2025-02-10",
    readings: readingsOf(0, 310),
    paid: [inTransfer, 1000],
});
export const february = billIn("2025-02", { categoryId: WATER, amountMinor: 3000, paid: [inTransfer] });
export const lastYear = billIn("2024-01", { amountMinor: 18_000, paid: [6000, 6000, 6000] });
export const away = billIn("2025-02", { householdId: cottage.id, between: [dee], amountMinor: 500 });
export const records = snapshotOf([lastYear, january, february, away], {
    households: [flat, cottage],
    members: [ana, ben, { ...chi, archived: true }, dee],
});
export const OF_FLAT = `/history?householdId=${flat.id}`;
