import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
    billUse,
    completeMeterEntry,
    joinsBill,
    lastReadingBy,
    meterLogOf,
    newestFirst,
    noticesFor,
    outOfStepAfter,
    planBillEdit,
    spendingOf,
    totalUse,
    withItem,
} from "..";
import { ana, ben, billIn, billOf, chi, directory, ELECTRICITY, inputOf, readingsOf, stamp } from "../testing";

describe("the figure that was not typed", () => {
    it.each([
        ["is the use", { current: 740 }, 700, 0, [700, 740, 40]],
        ["is the current reading", { use: 40 }, 700, 0, [700, 740, 40]],
        ["is the previous reading, after too high an estimate", { current: 690, use: 40 }, 700, 0, [650, 690, 40]],
        ["stays blank beside a use alone", { use: 12 }, null, 0, [null, null, 12]],
        ["stays blank when the prefill is cleared", { previous: null, use: 12 }, 700, 0, [null, null, 12]],
        ["counts both meters", { current: 30 }, 0, 40, [0, 30, 70]],
        ["is left over from both meters", { use: 70 }, 0, 40, [0, 30, 70]],
        ["is never below zero", { current: 30, use: 40 }, 700, 0, [700, 30, 40]],
    ])("%s", (_, typed, prefill, oldMeterUse, [previous, current, use]) => {
        expect(completeMeterEntry({ typed, offered: { previous: prefill, current: null }, oldMeterUse })).toEqual({
            previous,
            current,
            use,
        });
    });

    it("never overwrites one that was", () => {
        const figure = fc.nat(99);
        const typed = fc.record({ previous: figure, current: figure, use: figure }, { requiredKeys: [] });
        const offered = fc.record({ previous: fc.option(figure), current: fc.option(figure) });
        const property = fc.property(fc.record({ typed, offered, oldMeterUse: figure }), (entry) => {
            expect(completeMeterEntry(entry)).toMatchObject({ ...entry.typed });
        });
        fc.assert(property, { seed: 7, numRuns: 2000 });
    });
});

const reading = (month, previous, current) => billIn(month, { readings: readingsOf(previous, current) });
const [january, march] = [reading("2025-01", 450, 500), reading("2025-03", 500, 610)];

describe("the neighbours of a saved bill", () => {
    const february = reading("2025-02", 500, 560);
    const usesAfter = (saved, stored, others) =>
        outOfStepAfter(saved, stored, others).corrections.map(({ bill, readings }) => [
            billUse(bill) / 1000,
            totalUse(readings) / 1000,
        ]);

    it.each([
        ["a missed bill", february, undefined, [march, january], [[110, 50]]],
        ["missed readings", february, billIn("2025-02"), [march, january], [[110, 50]]],
        ["a reading below an estimate", reading("2025-02", 480, 490), undefined, [january], [[50, 30]]],
        [
            "both ends",
            reading("2025-02", 510, 560),
            undefined,
            [march, january],
            [
                [50, 60],
                [110, 50],
            ],
        ],
        ["a missed use alone", billIn("2025-02", { statedUse: 60_000 }), undefined, [march, january], [[110, 50]]],
        ["a lower reading, across a month", reading("2025-01", 450, 490), january, [march], [[110, 120]]],
        ["a month that is still missing", reading("2025-03", 560, 610), undefined, [january], []],
        ["an edit that leaves the readings alone", february, february, [march, january], []],
    ])("are offered what they need after %s", (_, saved, stored, others, uses) => {
        expect(usesAfter(saved, stored, others)).toEqual(uses);
    });

    it("are named when they cannot be corrected", () => {
        const next = reading("2025-03", 560, 610);
        expect(outOfStepAfter(reading("2025-02", 500, 620), february, [next])).toEqual({
            corrections: [],
            uncorrectable: [next],
        });
    });

    it("change only as agreed, whatever readings are edited", () => {
        const edits = fc.array(fc.tuple(fc.nat(3), fc.nat(400), fc.nat(150), fc.boolean(), fc.boolean()), {
            maxLength: 12,
        });
        const property = fc.property(edits, (sequence) => {
            let bills = [3, 2, 1, 0].map((at) => reading(`2025-0${at + 1}`, at * 100, at * 100 + 100));
            for (const [index, previous, use, alone, agrees] of sequence) {
                const bill = bills[index];
                const metering = {
                    readings: alone ? null : readingsOf(previous, previous + use),
                    statedUse: alone ? use : null,
                };
                const agreed = agrees
                    ? outOfStepAfter(
                          { ...bill, ...metering },
                          bill,
                          bills.filter((other) => other !== bill)
                      ).corrections
                    : [];
                const expected = bills.map((other) =>
                    other === bill
                        ? metering
                        : {
                              statedUse: other.statedUse,
                              readings:
                                  agreed.find((correction) => correction.bill === other)?.readings ?? other.readings,
                          }
                );
                const { writes } = planBillEdit(
                    bill,
                    { terms: inputOf(bill, metering), seenUpdatedAt: bill.updatedAt },
                    agreed,
                    directory,
                    stamp
                );
                bills = (writes.bills ?? []).reduce(withItem, bills);
                expect(bills).toMatchObject(expected);
            }
        });
        fc.assert(property, { seed: 8, numRuns: 200 });
    });
});

it("counts a use alone like any other, and prefills no reading across it", () => {
    const series = [billIn("2025-02", { statedUse: 28_000 }), january];
    expect(spendingOf(series).byCategory.get(ELECTRICITY).use).toBe(78_000);
    expect(meterLogOf(series)[0].dailyUse).toBe(1000);
    expect(lastReadingBy(series, "2025-03-31")).toBeNull();
});

it("sees no gap around a one-day fee inside another bill's period", () => {
    const fee = billOf({ periodStart: "2025-01-20", periodEnd: "2025-01-20" });
    const others = [billIn("2025-02"), january, billIn("2024-12")];
    expect(meterLogOf([...others, fee].sort(newestFirst)).map(({ gapDays }) => gapDays)).toEqual([0, 0, 0, 0]);
    expect(noticesFor(fee, others).map(({ code }) => code)).toEqual(["overlaps"]);
});

it("notices a due date long before its period, but not one paid in advance", () => {
    const noticesBy = (dueDate) => noticesFor(billIn("2025-01", { dueDate }), []);
    expect([noticesBy("2024-02-10"), noticesBy("2024-12-20")]).toEqual([[{ code: "earlyDueDate", days: 326 }], []]);
});

it("takes a newcomer onto the next bill, but not someone who was left out", () => {
    const members = [ana, ben, { ...chi, createdAt: stamp.now }];
    expect(members.map((member) => joinsBill(member, march, billOf({ between: [ana] })))).toEqual([true, false, true]);
});
