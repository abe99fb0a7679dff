import { shiftDay } from "@splitter/ledger";
import * as fc from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";
import {
    createLocale,
    currencyOf,
    dayReader,
    deviceConventions,
    findCurrencies,
    moneyReader,
    readDate,
    readingReader,
} from ".";

const REGIONS =
    "en-US en-GB en-IN en-ZA de-DE de-AT de-CH fr-FR da-DK sv-SE pt-BR id-ID vi-VN ja-JP fa-IR ar-EG bn-BD".split(" ");

function deviceIn(tag, firstWeekday = null) {
    const [languageCode, regionCode] = tag.split("-");
    const parts = new Intl.NumberFormat(tag).formatToParts(1_000_000.5);
    const [decimalSeparator, digitGroupingSeparator] = ["decimal", "group"].map(
        (kind) => parts.find(({ type }) => type === kind).value
    );
    return deviceConventions({ languageCode, regionCode, decimalSeparator, digitGroupingSeparator, firstWeekday });
}
const devices = Object.fromEntries(REGIONS.map((tag) => [tag, deviceIn(tag)]));
const localeIn = (tag, code = "USD", language = "en") =>
    createLocale(language, currencyOf(code), undefined, devices[tag]);

const REFUSED = "refused";
function meaning(reader, text) {
    const { value, error, choices } = reader.read(text);
    return choices ?? (error ? REFUSED : value);
}

describe("numbers in a region", () => {
    it.each([
        ["en", "en-US", "1,234,567.89"],
        ["en", "de-DE", "1.234.567,89"],
        ["en", "fr-FR", "1\u00a0234\u00a0567,89"],
        ["en", "fa-IR", "1,234,567.89"],
        ["vi", "en-US", "1.234.567,89"],
    ])("%s on a device in %s shows %s", (language, tag, shown) => {
        expect(localeIn(tag, "USD", language).figure(123_456_789)).toBe(shown);
    });

    it.each([
        ["en", "en-US", "1.250", REFUSED, 1250],
        ["en", "de-DE", "1.250", 125_000, ["1250", "1,25"]],
        ["vi", "en-US", "1.250", 125_000, ["1250", "1,25"]],
        ["en", "de-DE", "1,250", REFUSED, 1250],
        ["vi", "vi-VN", "1,250", REFUSED, 1250],
        ["en", "en-US", "1,250", 125_000, ["1250", "1.25"]],
        ["vi", "en-US", "1,250", 125_000, ["1250", "1,25"]],
    ])("%s on a device in %s reads %s", (language, tag, text, dollars, reading) => {
        expect(meaning(moneyReader(localeIn(tag, "VND", language)), text)).toBe(1250);
        expect(meaning(moneyReader(localeIn(tag, "USD", language)), text)).toBe(dollars);
        expect(meaning(readingReader(localeIn(tag, "USD", language), ""), text)).toEqual(reading);
    });

    it.each([
        ["kr. 85", "DKK", 8500],
        ["kr.85", "DKK", 8500],
        ["85,50 kr.", "DKK", 8550],
        ["Rs. 1,250", "INR", 125_000],
        ["2’805.53 Fr.", "CHF", 280_553],
        ["$.50", "USD", 50],
        ["1,25,000", "INR", 12_500_000],
        ["1 250 000", "VND", 1_250_000],
        ["1,500,000", "IDR", 1_500_000],
        ["۱۲۵۰۰", "IRR", 12_500],
        ["١٢٫٥٠", "EGP", 1250],
        ["१२५", "INR", 12_500],
        ["150k", "USD", 15_000_000],
        ["150k", "MMK", 150_000],
        ["1tr2", "VND", 1_200_000],
        ["1,25tr", "VND", 1_250_000],
        ["1.2345k", "VND", REFUSED],
        ["12 50", "USD", REFUSED],
        ["50¢", "USD", REFUSED],
        ["12,5", "KWD", 12_500],
        ["1.250,50", "KWD", 1_250_500],
        ["1.250.000", "KWD", REFUSED],
    ])("reads %s in %s as %s", (text, code, minor) => {
        expect(meaning(moneyReader(localeIn("en-US", code)), text)).toBe(minor);
    });

    it("shows how a number was read only when that is not obvious", () => {
        const { read } = moneyReader(localeIn("en-US"));
        expect(["85", "85.5", "1250.50", "1,250.50"].filter((text) => read(text).echo)).toEqual([]);
        expect(["85,5", "1,250", "2k", "kr. 85", "٨٥", "125000"].map((text) => read(text).echo)).toEqual([
            "$85.50",
            "$1,250.00",
            "$2,000.00",
            "$85.00",
            "$85.00",
            "$125,000.00",
        ]);
    });

    const locales = fc
        .tuple(
            fc.constantFrom(...REGIONS),
            fc.constantFrom(...findCurrencies("")),
            fc.nat(3),
            fc.constantFrom("en", "vi")
        )
        .map(([tag, currencyCode, currencyDecimals, language]) =>
            createLocale(language, { currencyCode, currencyDecimals }, undefined, devices[tag])
        );
    const counts = fc.oneof(fc.integer({ min: 1, max: 999_999 }), fc.integer({ min: 1, max: 1e8 }));

    it("reads back any amount or reading as it is shown or prefilled, in any region", () => {
        const property = fc.property(locales, counts, (locale, count) => {
            const [money, meter] = [moneyReader(locale), readingReader(locale, "kWh")];
            expect(money.read(locale.money(count)).value).toBe(count);
            expect(money.read(money.write(count)).value).toBe(count);
            expect(meter.read(locale.quantity(count, "kWh")).value).toBe(count);
            expect(meter.read(meter.write(count)).value).toBe(count);
        });
        fc.assert(property, { seed: 8, numRuns: 1500 });
    });
});

describe("dates in a region", () => {
    afterEach(() => void vi.useRealTimers());

    it("starts the week on the device's day, or else on its region's", () => {
        expect(["en-US", "de-DE", "ar-EG"].map((tag) => localeIn(tag).firstWeekday)).toEqual([1, 2, 7]);
        expect(deviceIn("en-US", 2).firstWeekday).toBe(2);
    });

    it.each([
        ["en", "en-US", "2/5/2025", "2025-02-05"],
        ["en", "en-GB", "2/5/2025", "2025-05-02"],
        ["en", "de-DE", "2.5.2025", "2025-05-02"],
        ["vi", "en-US", "2/5/2025", "2025-05-02"],
        ["en", "ar-EG", "٢\u200f/٥\u200f/٢٠٢٥", "2025-05-02"],
        ["en", "fa-IR", "۲۰۲۵/۰۵/۰۲", "2025-05-02"],
    ])("%s on a device in %s reads %s", (language, tag, text, day) => {
        expect(meaning(dayReader(localeIn(tag, "USD", language)), text)).toBe(day);
    });

    it.each([
        ["5 Jan", "2019-12-20", "2020-01-05"],
        ["Dec 20", "2020-01-05", "2019-12-20"],
        ["5.2.", "2025-03-10", "2025-02-05"],
        ["29/2", "2025-03-10", "2024-02-29"],
        ["31/4", "2025-03-10", REFUSED],
    ])("reads %s near %s as %s", (text, near, day) => {
        expect(meaning(dayReader(localeIn("de-DE"), near), text)).toBe(day);
    });

    it("otherwise takes the year from today, and shows the date in full", () => {
        vi.setSystemTime(new Date(2025, 0, 10));
        expect(dayReader(localeIn("en-US")).read("12/20")).toEqual({ value: "2024-12-20", echo: "20 Dec 2024" });
    });

    it("needs the year when there is no day to be near", () => {
        expect(readDate("5/2", { order: "dayFirst" })).toEqual({ problem: "notADate" });
    });

    it("finds the year of any day within half a year", () => {
        const property = fc.property(fc.nat(40_000), fc.integer({ min: -182, max: 182 }), (start, days) => {
            const near = shiftDay("1950-01-01", { days: start });
            const day = shiftDay(near, { days });
            expect(readDate(day.slice(5), { order: "monthFirst", near })).toEqual({ day });
        });
        fc.assert(property, { seed: 13, numRuns: 500 });
    });
});
