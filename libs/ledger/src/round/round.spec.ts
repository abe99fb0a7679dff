import { expect, it } from "vitest";
import { billsToEnter, debtsOf, duesOf, dueWithinAWeek, planDismissal, readBackup, writeBackup } from "..";
import { ana, ben, billIn, billOf, chi, CREATED, directory, idOf, INTERNET, snapshotOf } from "../testing";

const OTHER = idOf(24);
const [january, february] = [billIn("2025-01"), billIn("2025-02")];
const lasting = (periodStart, periodEnd) => billOf({ periodStart, periodEnd });
const other = (month) => billIn(month, { categoryId: OTHER });
const periodsOn = (today, bills, within = directory) =>
    billsToEnter(bills, within, today).map(({ period }) => `${period.periodStart} ${period.periodEnd}`);

it.each([
    ["nothing while the next month runs", [january], "2025-02-28", []],
    ["the next month once it has ended", [january], "2025-03-01", ["2025-02-01 2025-02-28"]],
    [
        "two months for a bi-monthly series",
        [lasting("2024-11-05", "2025-01-04")],
        "2025-03-10",
        ["2025-01-05 2025-03-04"],
    ],
    ["nothing in the middle of a quarter", [lasting("2024-10-01", "2024-12-31")], "2025-03-10", []],
    ["the next quarter", [lasting("2024-10-01", "2024-12-31")], "2025-04-02", ["2025-01-01 2025-03-31"]],
    ["a missed month first", [january], "2025-04-10", ["2025-02-01 2025-02-28"]],
    ["a month that was skipped", [january, billIn("2025-03")], "2025-04-10", ["2025-02-01 2025-02-28"]],
    [
        "a fee again after a repair beside it",
        [other("2024-12"), other("2025-01"), other("2025-01")],
        "2025-03-10",
        ["2025-02-01 2025-02-28"],
    ],
    ["the month after it next", [january, february], "2025-04-10", ["2025-03-01 2025-03-31"]],
    ["nothing for a series that has stopped", [january], "2025-07-01", []],
    ["a yearly bill for a year", [lasting("2023-01-01", "2023-12-31")], "2025-07-01", ["2024-01-01 2024-12-31"]],
    ["Internet after one bill", [billIn("2025-01", { categoryId: INTERNET })], "2025-03-10", ["2025-02-01 2025-02-28"]],
    ["nothing after a one-off", [other("2025-01")], "2025-03-10", []],
    ["nothing after two that are not in a row", [other("2024-10"), other("2025-01")], "2025-03-10", []],
    ["nothing after two in one month", [other("2025-01"), other("2025-01")], "2025-03-10", []],
    ["any category after two in a row", [other("2024-12"), other("2025-01")], "2025-03-10", ["2025-02-01 2025-02-28"]],
    [
        "the month, not a day, after a one-day fee",
        [january, lasting("2025-02-03", "2025-02-03")],
        "2025-03-10",
        ["2025-02-01 2025-02-28"],
    ],
])("offers %s", (_, bills, today, periods) => {
    expect(periodsOn(today, bills)).toEqual(periods);
});

it("offers nothing in an archived category", () => {
    const categories = directory.categories.map((category) => ({ ...category, archived: true }));
    expect(periodsOn("2025-03-10", [january], { ...directory, categories })).toEqual([]);
});

it.each([
    ["one period", "2025-02-28", ["2025-03-01 2025-03-31"]],
    ["good", null, []],
])("keeps a dismissal for %s through a backup, with how to pay", (_, through, periods) => {
    const households = planDismissal(january, through, directory).writes.households.map((home) => ({
        ...home,
        howToPay: "IBAN 12",
    }));
    const { snapshot } = readBackup(writeBackup(snapshotOf([], { households }), CREATED)).backup;
    expect(snapshot.households).toEqual(households);
    expect([periodsOn("2025-03-10", [january], snapshot), periodsOn("2025-04-10", [january], snapshot)]).toEqual([
        [],
        periods,
    ]);
});

it("lists the late first, and what falls due from today to a week on", () => {
    const bills = [
        billOf({ between: [ana], amountMinor: 900, dueDate: "2025-03-17" }),
        billOf({ between: [ben, chi], amountMinor: 200, dueDate: "2025-03-09", paid: [40, 100] }),
        billOf({ between: [ben], amountMinor: 5, dueDate: "2025-03-10" }),
        billOf({ between: [ana], amountMinor: 1, dueDate: "2025-03-18" }),
    ];
    expect(debtsOf(duesOf(bills), "2025-03-10")).toMatchObject([
        { memberId: ben.id, dueMinor: 65, missedDay: "2025-03-09" },
        { memberId: ana.id, dueMinor: 901, missedDay: null },
    ]);
    expect(dueWithinAWeek(bills, "2025-03-10")).toEqual([bills[2], bills[0]]);
});
