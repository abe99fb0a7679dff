import * as fc from "fast-check";
import { expect, it } from "vitest";
import { sortByAmount } from "./ordering";

it("sorts amounts of any size, and keeps equal ones in their order", () => {
    const amount = fc.oneof({ arbitrary: fc.nat(5), weight: 20 }, fc.maxSafeNat(), fc.constant(1e12));
    const property = fc.property(fc.array(amount, { maxLength: 40 }), (amounts) => {
        const entries = amounts.map((amountMinor, place) => ({ amountMinor, place }));
        const sorted = (sign) => [...entries].sort((left, right) => sign * (left.amountMinor - right.amountMinor));
        expect([sortByAmount(entries, "smallest"), sortByAmount(entries, "largest")]).toEqual([sorted(1), sorted(-1)]);
    });
    fc.assert(property, { seed: 19, numRuns: 300 });
});
