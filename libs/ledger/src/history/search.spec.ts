import * as fc from "fast-check";
import { expect, it } from "vitest";
import { excerptOf, indexHistory, queryHistory } from "..";
import { ana, billIn } from "../testing";

function finds(text, bill, currencyDecimals = 2) {
    const members = [{ ...ana, name: "Michał O’Neil" }];
    const context = { today: "2025-04-01", currencyDecimals, currencySigns: ["CHF"], members, subjects: [] };
    return queryHistory(indexHistory([billIn("2025-01", bill)]), { text }, context).length === 1;
}
const keysThatLose = (text, amountMinor, decimals) =>
    Array.from(text, (_, at) => text.slice(0, at + 1)).filter(
        (typed) => /\p{Nd}/u.test(typed) && !finds(typed, { amountMinor }, decimals)
    );

it.each([
    ["kr. 85", 8500, 2],
    ["Rs. 1,250", 125_000, 2],
    ["85,50 kr.", 8550, 2],
    ["2’805.53 Fr.", 280_553, 2],
    ["85.50 CHF", 8550, 2],
    ["12,5", 1250, 2],
    ["1.250,50", 125_050, 2],
    ["1,250.50", 125_050, 2],
    ["2.000", 200_000, 2],
    ["1.250", 1250, 3],
    ["1,25,000", 12_500_000, 2],
    ["1 250 000", 1_250_000, 0],
    ["1.250.000", 1_250_000, 0],
    ["۱۲۵۰۰", 12_500, 0],
    ["١٢٫٥٠", 1250, 2],
    ["१,२५,०००", 125_000, 0],
    ["150k", 15_000_000, 2],
    ["1tr2", 1_200_000, 0],
    ["1,25tr", 1_250_000, 0],
])("finds %s at every key, and no other amount at the last", (text, amountMinor, decimals) => {
    expect(keysThatLose(text, amountMinor, decimals)).toEqual([]);
    expect(finds(text, { amountMinor: amountMinor * 2 }, decimals)).toBe(false);
});

it.each([
    ["kr. 85", 85],
    ["12 50", 1250],
    ["12 50", 125_000],
    ["50¢", 5000],
    ["150k", 15_000],
    ["1,250", 1_250_000],
    ["3b", 300],
])("does not take %s for %i cents", (text, amountMinor) => {
    expect(finds(text, { amountMinor })).toBe(false);
});

it("never loses an amount while it is typed as any region writes it", () => {
    const regions = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "en-IN", "fa-IR", "ar-EG", "bn-BD");
    const property = fc.property(fc.integer({ min: 1, max: 100_000_000 }), regions, (amountMinor, region) => {
        const text = (amountMinor / 100).toLocaleString(region, { minimumFractionDigits: 2 });
        expect(keysThatLose(text, amountMinor, 2)).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
});

it.each(["michal", "o'neil", "ana’s", "strasse", "ρευμα", "12 120", "michal $ 120"])("finds %s", (text) => {
    expect(finds(text, { note: "Ana's Straße ۱۲, Ρεύμα" })).toBe(true);
});

it("shows a note from just before the word that matched", () => {
    const note = "Große Straße, große Rechnung:\nask the plumber Michał about it";
    expect(excerptOf(note, "a michal")).toBe("…plumber Michał about it");
    expect(excerptOf("Tiền Điện", "dien")).toBe("Tiền Điện");
    expect(excerptOf(note, "water")).toBeNull();
});
