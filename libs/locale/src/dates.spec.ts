import { shiftDay } from "@splitter/ledger";
import * as fc from "fast-check";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createLocale, currencyOf, dayReader, localDay, localTime } from ".";

const readers = Object.fromEntries(
    ["en", "vi"].map((language) => [language, dayReader(createLocale(language, currencyOf("USD")))])
);

describe.each([
    ["America/Los_Angeles", "2025-02-28", 23],
    ["Asia/Ho_Chi_Minh", "2025-03-01", 24],
])("dates in %s", (zone, dayAtElevenUtc, hoursOnSpringChange) => {
    beforeEach(() => void vi.stubEnv("TZ", zone));
    afterEach(() => void vi.unstubAllEnvs());

    it("takes today from the device's clock, and 09:00 from it across daylight saving", () => {
        expect(localDay(new Date("2025-02-28T23:00:00Z"))).toBe(dayAtElevenUtc);
        expect((localTime("2025-03-09", 9) - localTime("2025-03-08", 9)) / 3_600_000).toBe(hoursOnSpringChange);
    });

    it.each([
        ...["2025-02-05", "2025/2/5", "5 Feb 2025", "february 5th, 2025", "05-FEB-2025"].map((text) => [
            "en",
            text,
            "2025-02-05",
        ]),
        ...["5/2/2025", "05.02.2025", "ngày 5 tháng 2 năm 2025", "5 thg 2, 2025"].map((text) => [
            "vi",
            text,
            "2025-02-05",
        ]),
        ["en", "12/28/2005", "2005-12-28"],
        ["en", "28/12/2005", "2005-12-28"],
        ["en", "3/3/2025", "2025-03-03"],
        ["en", "2/5/2025", ["5 Feb 2025", "2 May 2025"]],
        ["en", "36 May 2010", "There is no such date"],
        ["vi", "12/28/2005", "Ngày này không tồn tại"],
        ["en", "29 Feb 2025", "There is no such date"],
        ["en", "1 Jan 1025", "The year must be from 1900 to 2199"],
        ...["5/2/25", "Feb 2025", "2025-02", "soon", "1 2 2025 4"].map((text) => [
            "en",
            text,
            "Enter a date like 31 Mar 2025",
        ]),
    ])("in %s, reads %j", (language, text, meaning) => {
        const { value, error, choices } = readers[language].read(text);
        expect(choices ?? error ?? value).toEqual(meaning);
    });

    it("reads back whatever it writes or picks", () => {
        const property = fc.property(fc.constantFrom("en", "vi"), fc.nat(109_000), (language, days) => {
            const day = shiftDay("1900-01-01", { days });
            expect(readers[language].read(readers[language].write(day)).value).toBe(day);
            expect(localDay(localTime(day, 12))).toBe(day);
        });
        fc.assert(property, { seed: 10, numRuns: 1000 });
    });

    it("never throws, and never moves a date to one that was not typed", () => {
        const anything = fc.property(fc.string({ unit: "binary" }), (text) => readers.en.read(text).value === null);
        fc.assert(anything, { seed: 11, numRuns: 1000 });
        const property = fc.property(
            fc.constantFrom("en", "vi"),
            fc.nat(40),
            fc.nat(40),
            fc.integer({ min: 1890, max: 2210 }),
            (language, left, right, year) => {
                const parts = readers[language].read(`${left}/${right}/${year}`).value?.split("-").map(Number);
                expect(new Set(parts ?? [left, right, year])).toEqual(new Set([left, right, year]));
            }
        );
        fc.assert(property, { seed: 12, numRuns: 1000 });
    });
});
