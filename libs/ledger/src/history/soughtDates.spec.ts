import * as fc from "fast-check";
import { expect, it } from "vitest";
import { indexHistory, queryHistory, toMonth } from "..";
import { ana, ben, billIn, WATER } from "../testing";

function finds(text, month, { name = "Ana", ...bill } = {}) {
    const subjects = [{ id: WATER, name: "Water" }];
    const context = { today: "2025-04-01", currencyDecimals: 2, members: [{ ...ana, name }], subjects };
    return queryHistory(indexHistory([billIn(month, bill)]), { text }, context).length === 1;
}

it.each([
    "march 2025",
    "2025 Mar",
    "March, 2025",
    "mar-2025",
    "3/2025",
    "2025-03",
    "tháng 3 2025",
    "Tháng 03/2025",
    "thang ba nam 2025",
    "năm 2025 thg 3",
])("%s is one month", (text) => {
    expect(["2025-03", "2025-04", "2024-03"].filter((month) => finds(text, month))).toEqual(["2025-03"]);
});

it.each([
    ["water 2005", "2005-06", { categoryId: WATER }, true],
    ["water 2005", "2005-06", {}, false],
    ["2005", "2020-01", { amountMinor: 200_500 }, true],
    ["2,005", "2005-01", {}, false],
    ["3", "2025-03", {}, false],
    ["may", "2025-01", { name: "May" }, true],
    ["may 2025", "2025-01", { name: "May" }, true],
    ["may", "2025-01", {}, false],
    ["tháng mười hai", "2025-12", {}, true],
    ["tháng năm 2025", "2025-05", {}, true],
    ["tháng năm năm 2025", "2025-05", {}, true],
    ["tháng 3", "2025-04", { note: "Điện tháng 3" }, true],
    ["tháng 1", "2025-12", { note: "Điện tháng 12" }, false],
    ["thang 3", "2025-01", { name: "Thắng", amountMinor: 3000 }, true],
    ["tháng 3", "2025-01", { name: "Thắng", amountMinor: 3000 }, false],
    ["nam 2025", "2025-01", { name: "Nam" }, true],
    ["nam 2025", "2025-01", { name: "Nam", between: [ben] }, false],
    ["năm 2025", "2025-01", { name: "Nam", between: [ben] }, true],
])("%s in %s with %j: %s", (text, month, bill, found) => {
    expect(finds(text, month, bill)).toBe(found);
});

it("a month and year find their own bills and no others", () => {
    const months = fc.tuple(fc.integer({ min: 2004, max: 2005 }), fc.integer({ min: 1, max: 12 }));
    fc.assert(
        fc.property(months, months, ([year, month], billed) => {
            for (const text of [`tháng ${month} năm ${year}`, `${month}/${year}`, toMonth(year, month)])
                expect(finds(text, toMonth(...billed))).toBe(toMonth(...billed) === toMonth(year, month));
        }),
        { seed: 8 }
    );
});

it("no jumble of date words breaks the search", () => {
    const words = fc.array(fc.constantFrom("thang", "thg", "nam", "muoi", "hai", "3", "2025", " ", " ", "/", ","));
    fc.assert(
        fc.property(words, (parts) => {
            expect(() => finds(parts.join(""), "2025-03")).not.toThrow();
        }),
        { seed: 8, numRuns: 500 }
    );
});
