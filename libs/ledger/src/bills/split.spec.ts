import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { allot, scaleToWhole, splitRefusal, spread, sumOf } from "..";
import { billOf, idOf } from "../testing";

const inputOf = (amountMinor, splitMethod, weights) => ({
    amountMinor,
    splitMethod,
    parts: weights.map((weight, index) => ({ memberId: idOf(11 + index), weight })),
});
const amountsOf = (allotments) => allotments.map((allotment) => allotment.shareMinor);
const total = (numbers) => sumOf(numbers, Number);

describe("splitting", () => {
    it.each([
        ["100.00 among three", 10_000, "equal", [1, 1, 1], [3334, 3333, 3333]],
        ["100,000 VND among three", 100_000, "equal", [1, 1, 1], [33_334, 33_333, 33_333]],
        ["10.000 KWD among three", 10_000, "equal", [1, 1, 1], [3334, 3333, 3333]],
        ["0.02 among three", 2, "equal", [1, 1, 1], [1, 1, 0]],
        ["100.00 at 57/43 %", 10_000, "percent", [5700, 4300], [5700, 4300]],
        ["100.01 at 0/50/50 %", 10_001, "percent", [0, 5000, 5000], [0, 5001, 5000]],
        ["33.4 + 33.3 + 33.3 %", 10_000, "percent", [3340, 3330, 3330], [3340, 3330, 3330]],
        ["the odd cent to the first, not the largest remainder", 101, "percent", [1000, 9000], [11, 90]],
        ["fixed 10.08 + 10.86 of 20.94", 2094, "fixed", [1008, 1086], [1008, 1086]],
        ["fixed amounts whose product passes 2^53", 99_999_999, "fixed", [1, 99_999_998], [1, 99_999_998]],
    ])("%s", (_, amount, method, weights, shares) => {
        const terms = inputOf(amount, method, weights);
        expect(splitRefusal(terms)).toBeNull();
        expect(amountsOf(allot(terms))).toEqual(shares);
    });

    it.each([
        ["equal", [], { code: "noMembers" }],
        ["percent", [5000, 4000], { code: "percentTotal", total: 9000 }],
        ["percent", [2500, 2500, 2500], { code: "percentTotal", total: 7500 }],
        ["fixed", [6000, 3999], { code: "fixedTotal", leftMinor: 1 }],
        ["fixed", [6000, 4001], { code: "fixedTotal", leftMinor: -1 }],
    ])("refuses a %s split of %j", (method, weights, refusal) => {
        expect(splitRefusal(inputOf(10_000, method, weights))).toEqual(refusal);
    });

    it("scales to 100 in proportion, or evenly from nothing", () => {
        expect(scaleToWhole([2500, 2500, 2500])).toEqual([3334, 3333, 3333]);
        expect(scaleToWhole([6000, 0, 2000])).toEqual([7500, 0, 2500]);
        expect(scaleToWhole([0, 0])).toEqual([5000, 5000]);
    });

    it("keeps a stored odd cent where it is until the split itself changes", () => {
        const bill = billOf({ amountMinor: 10_000 });
        [bill.shares[0].shareMinor, bill.shares[2].shareMinor] = [3333, 3334];
        expect(amountsOf(allot(inputOf(10_000, "equal", [1, 1, 1]), bill))).toEqual([3333, 3333, 3334]);
        expect(amountsOf(allot(inputOf(10_003, "equal", [1, 1, 1]), bill))).toEqual([3335, 3334, 3334]);
    });

    it("always sums to the bill, within one unit of each exact share, with nothing for no weight", () => {
        const weightLists = fc
            .array(fc.nat(10_000), { minLength: 1, maxLength: 20 })
            .filter((list) => list.some(Boolean));
        const property = fc.property(fc.integer({ min: 1, max: 100_000_000 }), weightLists, (amount, weights) => {
            const shares = spread(amount, weights);
            expect(total(shares)).toBe(amount);
            shares.forEach((share, index) => {
                const exact = (amount * weights[index]) / total(weights);
                expect(Math.abs(share - exact)).toBeLessThanOrEqual(weights[index] ? 1 : 0);
            });
        });
        fc.assert(property, { seed: 1, numRuns: 1000 });
    });
});
