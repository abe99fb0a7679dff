import { describe, expect, it } from "vitest";
import {
    compareBills,
    dailyUse,
    lastReadingBy,
    meterLogOf,
    neighboursOf,
    newestFirst,
    noticesFor,
    readingsRefusal,
    shiftDay,
    totalUse,
    unitCost,
    yearEarlierBill,
} from "..";
import { billOf, billIn, readingsOf } from "../testing";

const seriesFrom = (...bills) => bills.sort(newestFirst);
const replaced = readingsOf(0, 30, { oldMeter: { previous: 9_950_000, current: 9_990_000 } });

describe("readings", () => {
    it("subtracts without a float, and counts both meters", () => {
        expect(totalUse(readingsOf(437.588, 441.763))).toBe(4175);
        expect(totalUse(replaced)).toBe(70_000);
        expect(lastReadingBy([billOf({ readings: replaced })], "2025-02-28")).toBe(30_000);
    });

    it("refuses a reading below the previous one on either meter, and takes zero", () => {
        expect(readingsRefusal(readingsOf(500, 450))).toEqual({ code: "readingOrder" });
        expect(readingsRefusal({ ...replaced, oldMeter: { previous: 2, current: 1 } })).toEqual({
            code: "readingOrder",
        });
        expect(readingsRefusal(readingsOf(0, 0))).toBeNull();
    });

    it("gives use per day, and a cost per unit unless nothing was used", () => {
        const bill = billOf({ amountMinor: 6200, readings: readingsOf(0, 310) });
        expect(dailyUse(bill)).toBe(10_000);
        expect(unitCost(bill)).toBe(2000);
        expect(unitCost(billOf({ readings: readingsOf(5, 5) }))).toBeNull();
    });

    it("prefills from the latest bill with readings that does not end later, and of two from the newer", () => {
        const january = billIn("2025-01", { readings: readingsOf(400, 500) });
        const series = seriesFrom(january, billIn("2025-02"), billIn("2025-03", { readings: readingsOf(600, 700) }));
        expect(lastReadingBy(series, "2025-02-28")).toBe(500_000);
        expect(lastReadingBy(series, "2025-04-30")).toBe(700_000);
        expect(lastReadingBy(series, "2024-12-31")).toBeNull();
        const newer = billIn("2025-01", { readings: readingsOf(0, 0), createdAt: "2025-02-02T00:00:00.000Z" });
        expect(lastReadingBy(seriesFrom(newer, january), "2025-02-28")).toBe(0);
    });

    it("logs gaps and readings that do not continue, across a bill without readings and a meter change", () => {
        const series = seriesFrom(
            billIn("2025-01", { readings: readingsOf(9900, 9950) }),
            billIn("2025-02"),
            billIn("2025-03", { readings: replaced }),
            billIn("2025-05", { readings: readingsOf(45, 76) })
        );
        expect(meterLogOf(series)).toMatchObject([
            { dailyUse: 1000, gapDays: 30, jumpedFrom: 30_000 },
            { dailyUse: 2258, gapDays: 0, jumpedFrom: null },
            { dailyUse: null, gapDays: 0, jumpedFrom: null },
            { gapDays: 0, jumpedFrom: null },
        ]);
    });
});

const lasting = (days, amountMinor, use) =>
    billOf({
        periodEnd: shiftDay("2025-01-01", { days: days - 1 }),
        amountMinor,
        readings: use === null ? null : readingsOf(0, use),
    });

describe("why a bill changed", () => {
    it("splits the difference into days, use and price", () => {
        expect(compareBills(lasting(33, 15_324, 99), lasting(31, 24_090, 176))).toEqual({
            differenceMinor: 8766,
            causes: { daysMinor: -929, useMinor: 12_848, priceMinor: -3153 },
        });
    });

    it.each([
        [null, 5],
        [5, null],
        [0, 5],
        [5, 0],
    ])("names no causes from use %s to %s", (before, after) => {
        expect(compareBills(lasting(31, 5000, before), lasting(28, 5500, after))).toEqual({
            differenceMinor: 500,
            causes: null,
        });
    });

    it("finds the bills before and after, and the nearest one in the same month last year", () => {
        const [early, late, now] = ["2024-03-02", "2024-03-30", "2025-03-28"].map((periodEnd) =>
            billOf({ periodStart: "2024-01-01", periodEnd })
        );
        const series = seriesFrom(early, late, now);
        expect(neighboursOf(series, late)).toEqual({ previous: early, next: now });
        expect(yearEarlierBill(series, now)).toBe(late);
        expect(yearEarlierBill(series, late)).toBeUndefined();
    });
});

describe("notices", () => {
    const january = billIn("2025-01", { amountMinor: 1000, readings: readingsOf(100, 131) });
    const february = {
        periodStart: "2025-02-01",
        periodEnd: "2025-02-28",
        amountMinor: 1000,
        readings: null,
        statedUse: null,
    };

    it.each([
        ["nothing for a bill that follows on", { readings: readingsOf(131, 160) }, []],
        ["a repeat", { periodStart: "2025-01-01", periodEnd: "2025-01-31" }, [{ code: "repeats", other: january }]],
        ["an overlap", { periodStart: "2025-01-30" }, [{ code: "overlaps", other: january }]],
        ["nothing for a shared boundary day", { periodStart: "2025-01-31" }, []],
        ["a gap before", { periodStart: "2025-02-04" }, [{ code: "gapBefore", days: 3 }]],
        ["a gap after", { periodStart: "2024-12-01", periodEnd: "2024-12-29" }, [{ code: "gapAfter", days: 2 }]],
        ["a reading that jumps", { readings: readingsOf(130, 160) }, [{ code: "readingJump", expected: 131_000 }]],
        ["nothing for exactly three times", { amountMinor: 3000, readings: readingsOf(131, 215) }, []],
        ["an amount over three times", { amountMinor: 3001 }, [{ code: "highAmount", highest: 1000 }]],
        ["use over three times", { readings: readingsOf(131, 216) }, [{ code: "highUse", highest: 1000 }]],
    ])("gives %s", (_, draft, notices) => {
        expect(noticesFor({ ...february, ...draft }, [january])).toEqual(notices);
    });

    it("looks back over twelve bills only", () => {
        const year = Array.from({ length: 11 }, (_, at) =>
            billIn(`2024-${String(at + 2).padStart(2, "0")}`, { amountMinor: 900 })
        );
        const series = seriesFrom(billIn("2024-01", { amountMinor: 90_000 }), ...year, january);
        expect(noticesFor({ ...february, amountMinor: 5000 }, series)).toEqual([{ code: "highAmount", highest: 1000 }]);
    });
});
