import * as fc from "fast-check";
import { expect, it } from "vitest";
import { createLocale, currencyOf, moneyReader, percentReader, readNumber } from ".";

const english = createLocale("en", currencyOf("USD"));
const dollars = moneyReader(english);
const readerOf = (language, code) => moneyReader(createLocale(language, currencyOf(code)));

it.each([
    ["en", "USD", "282-42", 24_000],
    ["en", "USD", "(30 + 12) ÷ 2", 2100],
    ["en", "USD", "$2+3×4−1,5", 1250],
    ["en", "USD", "1*1.005", 101],
    ["en", "USD", "10/3*3", 1000],
    ["en", "USD", "(1-3)/(1-4)", 67],
    ["en", "VND", "1804937*1.08", 1_949_332],
    ["vi", "VND", "1.804.937*1.08", 1_949_332],
    ["vi", "VND", "1tr2+150.000/3-5k", 1_245_000],
])("in %s and %s, %s is worked out and shown", (language, code, text, value) => {
    const echo = createLocale(language, currencyOf(code)).money(value);
    expect(readerOf(language, code).read(text)).toMatchObject({ value, echo });
});

it.each([
    ...["5+", "(5", "5)", "()", "2(3)", "(2)3", "2**3", "5--3", "max(1)"].map((text) => [text, "Finish the sum"]),
    ["5/(2-2)", "divide by zero"],
    ...["5-5", "5-6", "1/1000"].map((text) => [text, "more than zero"]),
    [`${"1+".repeat(50)}1`, "100 characters"],
    ["999999*2", "at most $1,000,000.00"],
    ["999999999*999999999", "too large"],
    ["1.255+1", "at most 2 decimals"],
    ["2*1.0000001", "at most 6 decimals"],
    ["abc+1", "digits only"],
    ["-5", "negative"],
])("refuses %s", (text, words) => {
    expect(dollars.read(text)).toMatchObject({ value: null, error: expect.stringContaining(words) });
});

it.each([
    ["vi", "VND", "120*3.500", [420_000, 420]],
    ["vi", "VND", "2000*1,085", [2_170_000, 2170]],
    ["en", "KWD", "1,250+1", [1_251_000, 2250]],
])("in %s and %s, asks what %s means", (language, code, text, values) => {
    const { read } = readerOf(language, code);
    expect(read(text).choices.map((choice) => read(choice).value)).toEqual(values);
});

it("takes sums for money only", () => {
    expect(readNumber("1+2", { decimals: 2, decimalMark: "." })).toEqual({ problem: "notANumber" });
    expect(percentReader(english).read("1+2").value).toBeNull();
});

it("gives the nearest cent to the exact result, and the higher of two", () => {
    const cents = fc.integer({ min: 100, max: 999_999 });
    const factors = fc.integer({ min: 100, max: 9999 });
    fc.assert(
        fc.property(cents, cents, factors, fc.integer({ min: 1, max: 12 }), (first, second, thousandths, parts) => {
            const { value } = dollars.read(
                `(${dollars.write(first)}+${dollars.write(second)})/${parts}*${thousandths / 1000}`
            );
            const excess = value * parts * 1000 - (first + second) * thousandths;
            expect(excess).toBeLessThanOrEqual(parts * 500);
            expect(excess).toBeGreaterThan(-parts * 500);
        }),
        { seed: 7 }
    );
});
