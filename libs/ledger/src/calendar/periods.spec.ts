import * as fc from "fast-check";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { cycleOn, dayCount, daysBetween, isOverdue, monthOf, shiftDay, startMonthOn, stepPeriod } from "..";
import { billOf } from "../testing";

const period = (periodStart, periodEnd, dueDate = null) => ({ periodStart, periodEnd, dueDate });

describe.each(["America/Los_Angeles", "Asia/Ho_Chi_Minh", "America/Sao_Paulo"])("periods in %s", (zone) => {
    beforeEach(() => void vi.stubEnv("TZ", zone));
    afterEach(() => void vi.unstubAllEnvs());

    it.each([
        ["monthly", 5, 1, "2025-03-10", "2025-03-05", "2025-04-04"],
        ["monthly", 5, 1, "2025-03-05", "2025-03-05", "2025-04-04"],
        ["monthly", 5, 1, "2025-01-04", "2024-12-05", "2025-01-04"],
        ["monthly", 1, 1, "2024-02-29", "2024-02-01", "2024-02-29"],
        ["bimonthly", 5, 2, "2025-03-10", "2025-02-05", "2025-04-04"],
        ["bimonthly", 5, 1, "2025-03-10", "2025-03-05", "2025-05-04"],
        ["bimonthly", 28, 1, "2025-01-10", "2024-11-28", "2025-01-27"],
    ])(
        "a %s cycle from day %i of month %i, on %s",
        (cycleLength, cycleStartDay, cycleStartMonth, today, periodStart, periodEnd) => {
            expect(cycleOn({ cycleLength, cycleStartDay, cycleStartMonth }, today)).toEqual({ periodStart, periodEnd });
        }
    );

    it("starts a bi-monthly household in the cycle that has just begun", () => {
        expect([startMonthOn(5, "2025-03-10"), startMonthOn(5, "2025-03-04")]).toEqual([1, 2]);
    });

    it.each([
        [period("2025-01-01", "2025-01-31", "2025-02-10"), period("2025-02-01", "2025-02-28", "2025-03-10")],
        [period("2025-02-01", "2025-02-28"), period("2025-03-01", "2025-03-31")],
        [period("2025-02-05", "2025-04-04"), period("2025-04-05", "2025-06-04")],
        [period("2025-03-03", "2025-03-12"), period("2025-03-13", "2025-03-22")],
    ])("steps between %j and %j", (earlier, later) => {
        expect(stepPeriod(earlier, 1)).toEqual(later);
        expect(stepPeriod(later, -1)).toEqual(earlier);
    });

    it("counts both ends, across daylight saving too, and keeps a day in its month", () => {
        expect(dayCount(period("2025-03-01", "2025-03-31"))).toBe(31);
        expect(dayCount(period("2018-11-01", "2018-11-30"))).toBe(30);
        expect(monthOf(shiftDay("2025-07-31", { days: 1 }))).toBe("2025-08");
    });

    it("is overdue from the day after the due date, while anything is unpaid", () => {
        const bill = billOf({ dueDate: "2025-03-09" });
        expect([
            isOverdue(bill, 1, "2025-03-09"),
            isOverdue(bill, 1, "2025-03-10"),
            isOverdue(bill, 0, "2025-03-10"),
        ]).toEqual([false, true, false]);
    });

    it("always steps to an adjoining period", () => {
        const property = fc.property(fc.nat(9000), fc.nat(120), (offset, length) => {
            const start = shiftDay("2000-01-01", { days: offset });
            const given = period(start, shiftDay(start, { days: length }));
            const [before, after] = [stepPeriod(given, -1), stepPeriod(given, 1)];
            expect([daysBetween(before.periodEnd, start), daysBetween(given.periodEnd, after.periodStart)]).toEqual([
                1, 1,
            ]);
            expect(Math.min(dayCount(before), dayCount(after))).toBeGreaterThan(0);
        });
        fc.assert(property, { seed: 3, numRuns: 300 });
    });
});
