import { expect, it } from "vitest";
import { createLocale } from "./locale";

const dollars = createLocale("en", { currencyCode: "USD", currencyDecimals: 2 });
const dong = createLocale("vi", { currencyCode: "VND", currencyDecimals: 0 });
const listed = (percents) => percents.map((percent) => dollars.percent(percent, percents));

it("gives the percentages of one list the same decimals", () => {
    expect(listed([8000, 2000])).toEqual(["80%", "20%"]);
    expect(listed([4530, 3000, 2470])).toEqual(["45.3%", "30.0%", "24.7%"]);
    expect(listed([1875, 3750])).toEqual(["18.75%", "37.50%"]);
});

it("rounds a cost per unit to three digits, but never past the smallest coin", () => {
    expect([13_688, 1432, 7, 1_234_567, null].map(dollars.roughCost)).toEqual([
        "$1.37",
        "$0.143",
        "$0.0007",
        "$123.46",
        "—",
    ]);
    expect(dong.roughCost(284_533)).toBe("2.845\u00a0₫");
});
