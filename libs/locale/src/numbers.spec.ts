import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createLocale, currencyOf, deviceCurrency, findCurrencies, moneyReader, percentReader, readingReader } from ".";
import { readNumber, writeNumber } from "./numbers";

const localeOf = (language, code) => createLocale(language, currencyOf(code));
const meaning = (reader, text) => {
    const { value, error, choices } = reader.read(text);
    return choices ?? error ?? value;
};

const NO_DECIMALS = "Enter a whole number, with no decimals";
const VI_NO_DECIMALS = "Hãy nhập số nguyên, không có phần thập phân";

describe("typed numbers", () => {
    it.each([
        ["en", "12,5", NO_DECIMALS, 1250, 12_500],
        ["en", "12.5", NO_DECIMALS, 1250, 12_500],
        ["en", "1,250.50", NO_DECIMALS, 125_050, 1_250_500],
        ["vi", "1.250,50", VI_NO_DECIMALS, 125_050, 1_250_500],
        ["en", "1.250,50", NO_DECIMALS, 125_050, 1_250_500],
        ["en", "1.250.000", 1_250_000, "The amount can be at most $1,000,000.00.", 1_250_000_000],
        ["en", "1,250,000", 1_250_000, "The amount can be at most $1,000,000.00.", 1_250_000_000],
        ["en", "1.250", 1250, "Use at most 2 decimals", 1250],
        ["vi", "1.250", 1250, 125_000, ["1250", "1,25"]],
        ["vi", "1,250", 1250, "Chỉ được có tối đa 2 chữ số thập phân", 1250],
        ["en", "1,250", 1250, 125_000, ["1250", "1.25"]],
        ["en", "0,250", NO_DECIMALS, "Use at most 2 decimals", 250],
        ["en", " 1 250\u00a0", 1250, 125_000, 1_250_000],
        ["en", "12.", 12, 1200, 12_000],
        ["en", ",5", NO_DECIMALS, 50, 500],
        ["en", "", null, null, null],
    ])("in %s, %j reads as VND, as USD and as a reading", (language, text, dong, dollars, reading) => {
        expect(meaning(moneyReader(localeOf(language, "VND")), text)).toEqual(dong);
        expect(meaning(moneyReader(localeOf(language, "USD")), text)).toEqual(dollars);
        expect(meaning(readingReader(localeOf(language, "USD"), ""), text)).toEqual(reading);
    });

    it("ignores a pasted sign, code or unit", () => {
        const dollars = moneyReader(localeOf("en", "USD"));
        const dong = moneyReader(localeOf("vi", "VND"));
        expect(["$12.50", "12,50 €", "USD 12.5", "US$12.50"].map((text) => meaning(dollars, text))).toEqual([
            1250, 1250, 1250, 1250,
        ]);
        expect(["50.000đ", "50.000 ₫", "50 000 VNĐ"].map((text) => meaning(dong, text))).toEqual([
            50_000, 50_000, 50_000,
        ]);
        expect(meaning(readingReader(localeOf("en", "USD"), "m³"), "4.175 m³")).toBe(4175);
        expect(meaning(percentReader(localeOf("en", "USD")), "33,4 %")).toBe(3340);
    });

    it.each([
        ...["abc", "50¢", "1tr2", "k", "1.5k5", "1e3", "5²", "12$34", ".", "0x10"].map((text) => [text, "notANumber"]),
        ...["12 50", "1,25,00", "1 250,000.5", "1..5", "1.250.5", "12,34.5"].map((text) => [text, "grouping"]),
        ["-5", "negative"],
        ["9".repeat(16), "tooLong"],
        ["1".repeat(1_000_000), "tooLong"],
    ])("refuses case %#", (text, problem) => {
        expect(readNumber(text, { decimals: 2, decimalMark: "." })).toEqual({ problem });
    });

    it("says where to change decimals that were kept from another currency", () => {
        const reader = moneyReader(createLocale("en", { currencyCode: "VND", currencyDecimals: 2 }));
        expect(meaning(reader, "1250000")).toBe(
            "The amount can be at most 1,000,000.00\u00a0₫. You can change the decimal places in Settings."
        );
    });

    const languages = fc.constantFrom("en", "vi");
    const counts = fc.oneof(fc.nat(99_999), fc.integer({ min: 0, max: 999_999_999_999 }));

    it("reads back whatever it writes, and with the other decimal mark reads the same or asks", () => {
        const property = fc.property(
            languages,
            counts,
            fc.nat(4),
            fc.boolean(),
            (language, count, decimals, trimmed) => {
                const { marks } = localeOf(language, "USD");
                const rules = { decimals, decimalMark: marks.decimal };
                const text = writeNumber(count, marks, {
                    decimals,
                    leastDecimals: trimmed ? 0 : decimals,
                    grouped: false,
                });
                expect(readNumber(text, rules)).toEqual({ count });
                expect(readNumber(writeNumber(count, marks, { decimals }), rules)).toEqual({ count });
                const swapped = readNumber(
                    text.replace(/[.,]/, (mark) => (mark === "." ? "," : ".")),
                    rules
                );
                expect(swapped.counts?.[1] ?? swapped.count).toBe(count);
            }
        );
        fc.assert(property, { seed: 7, numRuns: 3000 });
    });

    it("never throws, and never adds, drops or changes a digit", () => {
        const texts = fc.oneof(
            fc.string({ unit: "binary" }),
            fc.string({ unit: fc.constantFrom(..."0011259.,, $-"), maxLength: 14 })
        );
        const figuresOf = (text) => text.replace(/\D/g, "").replace(/^0+|0+$/g, "");
        const property = fc.property(
            fc.constantFrom(".", ",", null),
            texts,
            fc.nat(4),
            (decimalMark, text, decimals) => {
                const { count } = readNumber(text, { decimals, decimalMark });
                expect(
                    count === undefined || (Number.isSafeInteger(count) && figuresOf(String(count)) === figuresOf(text))
                ).toBe(true);
            }
        );
        fc.assert(property, { seed: 9, numRuns: 10_000 });
    });
});

describe("currencies", () => {
    it.each([
        ["en", "USD", 25_427, "$254.27"],
        ["en", "USD", -929, "−$9.29"],
        ["vi", "VND", 733_333, "733.333 ₫"],
        ["en", "VND", 10_000, "10,000 ₫"],
        ["vi", "USD", 125_050, "1.250,50 $"],
        ["en", "KWD", 3334, "KWD 3.334"],
        ["en", "JPY", 500, "¥500"],
    ])("shows %s %s %i as %s", (language, code, minor, shown) => {
        expect(localeOf(language, code).money(minor)).toBe(shown.replace(" ", "\u00a0"));
    });

    it.each([
        ["KWD", "US", "KWD", 3],
        [null, "VN", "VND", 0],
        [null, "ID", "IDR", 0],
        [null, "CO", "COP", 0],
        [null, "IR", "IRR", 0],
        [null, "HU", "HUF", 0],
        [null, null, "USD", 2],
        ["XXX", null, "USD", 2],
    ])("takes a device's %s in %s as %s", (code, regionCode, currencyCode, currencyDecimals) => {
        expect(deviceCurrency({ currencyCode: code, regionCode })).toEqual({ currencyCode, currencyDecimals });
    });

    it.each([
        ["yen", "JPY"],
        ["pound", "GBP"],
        ["dollar", "USD"],
        ["doll", "USD"],
        ["đồng", "VND"],
        ["franc", "CHF"],
        ["rupee", "INR"],
        ["£", "GBP"],
        ["bảng", "GBP"],
        ["all", "ALL"],
    ])("offers for %j first %s", (text, code) => {
        expect(findCurrencies(text)[0]).toBe(code);
    });

    it("finds current codes by code or by name in either language", () => {
        expect(["vnd", "viet nam", "Vietnamese", "xcg", "xau"].map((text) => findCurrencies(text)[0])).toEqual([
            "VND",
            "VND",
            "VND",
            "XCG",
            undefined,
        ]);
    });
});
