import { describe, expect, it } from "vitest";
import {
    arrearsOf,
    duesOf,
    balancesByMember,
    isPaidAhead,
    monthlyTrend,
    reviewYear,
    spendingBookOf,
    statementOf,
    yearlyTrend,
} from "..";
import { ana, ben, billIn, ELECTRICITY, readingsOf, WATER } from "../testing";

describe("a statement", () => {
    const bills = [
        billIn("2025-03", { paid: [{ amountMinor: 3000, paidOn: "2025-03-10" }] }),
        billIn("2025-02", { between: [ben] }),
        billIn("2025-01", { paid: [{ paidOn: "2025-01-31" }], dueDate: "2025-02-10" }),
    ];

    it("charges a share at its period's end, and reads money paid before then as paid ahead", () => {
        const statement = statementOf({ bills, credits: [] }, ana.id);
        expect(
            statement.lines.map((line) => [
                line.day,
                line.balanceMinor,
                line.entry.kind === "payment" && isPaidAhead(line.entry),
            ])
        ).toEqual([
            ["2025-01-31", 4000, false],
            ["2025-01-31", 0, false],
            ["2025-03-10", -3000, true],
            ["2025-03-31", 1000, false],
        ]);
        expect(balancesByMember(bills).get(ana.id)).toEqual({ chargedMinor: 8000, paidMinor: 7000, dueMinor: 1000 });
    });

    it("has opening and closing balances for a range", () => {
        expect(statementOf({ bills, credits: [] }, ben.id, { from: "2025-02-01", to: "2025-03-30" })).toMatchObject({
            openingMinor: 4000,
            chargedMinor: 12_000,
            paidMinor: 0,
            closingMinor: 16_000,
        });
    });

    it("sums what is unpaid and overdue", () => {
        expect(arrearsOf(duesOf(bills), "2025-04-01")).toEqual({ unpaidMinor: 29_000, overdueMinor: 8000 });
    });
});

const bookOf = (amounts) =>
    spendingBookOf(Object.entries(amounts).map(([month, amountMinor]) => billIn(month, { amountMinor })));

describe("spending", () => {
    it("counts a bill in the month of its period's end, and no readings as a gap", () => {
        const book = spendingBookOf([
            billIn("2025-01", { periodStart: "2024-12-05", periodEnd: "2025-01-04", readings: readingsOf(0, 30) }),
            billIn("2025-01", { categoryId: WATER, amountMinor: 500 }),
        ]);
        expect(book.billedMonths).toEqual(["2025-01"]);
        expect(Object.fromEntries(book.years.get(2025).byCategory)).toEqual({
            [ELECTRICITY]: { spentMinor: 12_000, use: 30_000 },
            [WATER]: { spentMinor: 500, use: null },
        });
    });

    it("compares the last month with bills against the calendar month before, across New Year too", () => {
        expect(monthlyTrend(bookOf({ "2025-01": 100, "2025-02": 120 }), 2025)).toMatchObject({
            month: "2025-02",
            before: "2025-01",
            change: 2000,
        });
        expect(monthlyTrend(bookOf({ "2024-12": 200, "2025-01": 100 }), 2025)).toMatchObject({
            before: "2024-12",
            change: -5000,
        });
        expect(monthlyTrend(bookOf({ "2025-01": 100, "2025-03": 120 }), 2025).change).toBeNull();
    });

    it("rounds a change once: 200.00 to 224.89 is 12.4 %", () => {
        const book = bookOf({ "2024-12": 20_000, "2025-01": 22_489 });
        expect([monthlyTrend(book, 2025).change, yearlyTrend(book, 2025).change]).toEqual([1240, 1240]);
        expect(reviewYear(bookOf({ "2024-01": 20_000, "2025-01": 17_511 }), 2025).change).toBe(-1240);
    });

    it("says where a year's bills stop early, even when later years have bills", () => {
        const book = bookOf({ "2021-06": 100, "2021-12": 100, "2022-06": 150, "2023-01": 100 });
        expect(reviewYear(book, 2022)).toMatchObject({ stopsIn: "2022-06", change: 5000 });
        expect(reviewYear(book, 2021).stopsIn).toBeNull();
    });

    it("compares whole years for the trend, and the same months for the table", () => {
        const book = bookOf({ "2024-01": 100, "2024-02": 100, "2024-11": 400, "2025-01": 150, "2025-02": 150 });
        expect(yearlyTrend(book, 2025).change).toBe(-5000);
        expect(yearlyTrend(book, 2024).change).toBeNull();
        expect(reviewYear(book, 2025)).toMatchObject({
            change: 5000,
            averageMinor: 150,
            billedNow: 2,
            billedBefore: 2,
        });
        expect(reviewYear(book, 2024)).toMatchObject({ change: null, averageMinor: 50 });
    });
});
