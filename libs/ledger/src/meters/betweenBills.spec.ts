import { describe, expect, it } from "vitest";
import { metersOf, outlookOf, pointBefore, readingLinesOf, readingNear } from "..";
import { billIn, CREATED, directory, ELECTRICITY, flat, nextId, readingsOf } from "../testing";

const january = billIn("2025-01", { amountMinor: 12_000, readings: readingsOf(26_200, 26_500) });
const read = (takenOn, units) => ({
    id: nextId(),
    householdId: flat.id,
    categoryId: ELECTRICITY,
    takenOn,
    reading: units * 1000,
    createdAt: CREATED,
});
const stretches = (series, readings) =>
    readingLinesOf(series, readings).map(({ since }) => since && [since.use, since.days, since.dailyUse]);

describe("a reading between bills", () => {
    it("shows the use since the bill or reading before it, in whatever order they were entered", () => {
        expect(
            stretches([january], [read("2025-02-09", 26_570), read("2025-02-07", 26_580), read("2025-01-10", 26_300)])
        ).toEqual([
            [-10_000, 2, null],
            [80_000, 7, 11_428],
            [100_000, 10, 10_000],
        ]);
    });

    it("can start a meter", () => {
        const first = read("2025-02-07", 100);
        expect(stretches([], [first, read("2025-02-07", 101)])).toEqual([[1000, 0, null], null]);
        expect(outlookOf([], [first])).toBeNull();
        expect(
            metersOf({ ...directory, bills: [], meterReadings: [first] }).map(({ latest }) => latest?.figure)
        ).toEqual([100_000, undefined]);
    });

    it("does not follow itself while its day is edited", () => {
        const edited = read("2025-02-07", 26_580);
        expect(pointBefore([january], [edited], { ...edited, takenOn: "2025-02-20" }, edited).reading).toBe(26_500_000);
    });

    it("says what its period is heading for at the last bill's price", () => {
        expect(outlookOf([january], [read("2025-02-07", 26_580)])).toEqual({
            periodStart: "2025-02-01",
            periodEnd: "2025-02-28",
            use: 320_000,
            amountMinor: 12_800,
        });
        expect(outlookOf([january], [read("2025-03-02", 26_800)])).toMatchObject({
            periodEnd: "2025-03-31",
            use: 310_000,
        });
        for (const useless of [read("2025-01-20", 26_400), read("2025-02-07", 26_400)])
            expect(outlookOf([january], [useless])).toBeNull();
    });

    it("keeps its own day once a bill has taken it", () => {
        expect(outlookOf([january], [read("2025-02-03", 26_500)])).toBeNull();
        expect(outlookOf([january], [read("2025-02-03", 26_500), read("2025-02-10", 26_580)]).use).toBe(320_000);
        expect(outlookOf([january], [read("2025-01-28", 26_500), read("2025-02-01", 26_540)]).use).toBe(280_000);
    });

    it("follows the new meter where a bill records a replacement", () => {
        const replaced = billIn("2025-01", { readings: readingsOf(0, 30, { oldMeter: readingsOf(9950, 9990) }) });
        expect(stretches([replaced], [read("2025-01-25", 20)])[0][0]).toBe(20_000);
    });

    it("is offered within three days of a bill's end, the nearest first", () => {
        const readings = [read("2025-02-25", 1), read("2025-03-02", 2), read("2025-03-09", 3)];
        expect(["2025-02-28", "2025-02-22", "2025-02-21"].map((day) => readingNear(readings, day)?.reading)).toEqual([
            2000,
            1000,
            undefined,
        ]);
    });
});
