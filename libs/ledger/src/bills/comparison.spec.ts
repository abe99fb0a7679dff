import * as fc from "fast-check";
import { expect, it } from "vitest";
import { compareBills, shiftDay } from "..";
import { billOf, readingsOf } from "../testing";

const lasting = (days, amountMinor, use) =>
    billOf({ periodEnd: shiftDay("2025-01-01", { days: days - 1 }), amountMinor, readings: readingsOf(0, use) });

it("does not break down 12.40 for 2 kWh against 120.00 for 540", () => {
    const [empty, lived] = [lasting(31, 1240, 2), lasting(31, 12_000, 540)];
    expect(compareBills(empty, lived)).toEqual({ differenceMinor: 10_760, causes: null });
    expect(compareBills(lived, empty)).toEqual({ differenceMinor: -10_760, causes: null });
});

it("draws the line under a fifth of the use per day", () => {
    const month = lasting(30, 9000, 300);
    expect(compareBills(lasting(30, 2000, 60), month).causes).not.toBeNull();
    expect(compareBills(lasting(30, 2000, 59.999), month).causes).toBeNull();
    expect(compareBills(lasting(3, 900, 30), month).causes).toEqual({ daysMinor: 8100, useMinor: 0, priceMinor: 0 });
});

it("has causes that always sum to the difference", () => {
    const bills = fc.tuple(
        fc.integer({ min: 1, max: 400 }),
        fc.integer({ min: 1, max: 100_000_000 }),
        fc.integer({ min: 1, max: 99_999 })
    );
    const property = fc.property(bills, bills, (older, newer) => {
        const { causes } = compareBills(lasting(...older), lasting(...newer));
        fc.pre(causes !== null);
        expect(causes.daysMinor + causes.useMinor + causes.priceMinor).toBe(newer[1] - older[1]);
    });
    fc.assert(property, { seed: 2, numRuns: 500 });
});
