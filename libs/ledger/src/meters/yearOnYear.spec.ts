import * as fc from "fast-check";
import { expect, it } from "vitest";
import { dayCount, toMonth, yearOnYear } from "..";
import { billIn } from "../testing";

const using = (month, daily) => billIn(month, { statedUse: daily * 1000 * dayCount(billIn(month)) });

it("weighs bills by their days, and leaves out in both years a month whose use one of them lacks", () => {
    const before = [using("2022-01", 4), using("2022-02", 4), using("2022-04", 4), using("2022-12", 90)];
    const now = [using("2023-01", 8), billIn("2023-02"), using("2023-04", 2), billIn("2023-12")];
    expect(yearOnYear([...before, ...now], 2023)).toEqual({
        first: "2023-01",
        last: "2023-04",
        now: { use: 308_000, days: 61, dailyUse: 5049 },
        before: { use: 244_000, days: 61, dailyUse: 4000 },
        change: 2600,
    });
});

it("leaves out the months before the record began", () => {
    const series = [using("2022-06", 2), using("2023-01", 50), using("2023-06", 1)];
    expect(yearOnYear(series, 2023)).toMatchObject({ first: "2023-06", last: "2023-06", change: -5000 });
    expect(yearOnYear(series, 2022)).toBeNull();
    expect(yearOnYear(series.slice(0, 2), 2023)).toBeNull();
});

it("gives no change against a year that used nothing", () => {
    expect(yearOnYear([using("2022-06", 0), using("2023-06", 1)], 2023).change).toBeNull();
});

it("finds the change in a steady pace, whichever bills are missing", () => {
    const months = fc.subarray([1, 2, 3, 4, 5, 7, 8, 9, 10, 11, 12]).map((some) => [6, ...some]);
    const property = fc.property(months, months, fc.nat(300), (before, now, pace) => {
        const series = [
            ...before.map((month) => using(toMonth(2023, month), 100)),
            ...now.map((month) => using(toMonth(2024, month), pace)),
        ];
        expect(yearOnYear(series, 2024).change).toBe((pace - 100) * 100);
    });
    fc.assert(property, { seed: 17, numRuns: 100 });
});
