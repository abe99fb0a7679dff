import * as fc from "fast-check";
import { expect, it } from "vitest";
import { dayNumberOf, daysBetween, monthOf, rangeOfMonths, shiftDay, shiftMonth, stepPeriod } from "..";

function following(periodStart, periodEnd, dueDate, count) {
    const trail = [{ periodStart, periodEnd, dueDate }];
    for (let step = 0; step < count; step++) trail.unshift(stepPeriod(trail[0], 1, trail.slice(1)));
    return trail.reverse().slice(1);
}

it.each([
    ["2025-01-01", "2025-01-31", ["02-28", "03-31", "04-30"]],
    ["2024-12-25", "2025-01-25", ["02-25", "03-25", "04-25"]],
    ["2024-12-31", "2025-01-30", ["02-28", "03-30", "04-30"]],
    ["2025-01-29", "2025-02-28", ["03-28", "04-28", "05-28"]],
    ["2025-03-01", "2025-04-30", ["06-30", "08-31", "10-31"]],
    ["2025-01-01", "2025-01-20", ["02-09", "03-01", "03-21"]],
])("after %s – %s, periods end on %j", (start, end, ends) => {
    expect(following(start, end, null, 3).map(({ periodEnd }) => periodEnd.slice(5))).toEqual(ends);
});

it.each([
    ["2025-02-01", ["03-01", "04-01", "05-01"]],
    ["2025-01-31", ["02-28", "03-31", "04-30"]],
    ["2025-02-28", ["03-28", "04-28", "05-28"]],
])("a bill due on %s is followed by %j", (due, dues) => {
    expect(following("2024-12-15", "2025-01-14", due, 3).map(({ dueDate }) => dueDate.slice(5))).toEqual(dues);
});

it("skips no month in 36 steps from any monthly period, and keeps its days", () => {
    const dayIn = (month, day) =>
        `${month}-${String(Math.min(day, dayNumberOf(rangeOfMonths(month, month).to))).padStart(2, "0")}`;
    const property = fc.property(
        fc.nat(60),
        fc.integer({ min: 1, max: 31 }),
        fc.integer({ min: -2, max: 2 }),
        fc.nat(45),
        (offset, day, slack, grace) => {
            const month = shiftMonth("2022-01", offset);
            // From a month's last day alone, the day that was meant cannot be told.
            const start = shiftDay(dayIn(shiftMonth(month, -1), day), { days: 1 + (day > 2 && day < 26 ? slack : 0) });
            const due = shiftDay(dayIn(month, day), { days: grace });
            following(start, dayIn(month, day), due, 36).forEach(({ periodStart, periodEnd, dueDate }, index) => {
                expect(periodEnd).toBe(dayIn(shiftMonth(month, index + 1), day));
                expect(daysBetween(dayIn(shiftMonth(month, index), day), periodStart)).toBe(1);
                expect(dueDate).toBe(dayIn(shiftMonth(monthOf(due), index + 1), dayNumberOf(due)));
            });
        }
    );
    fc.assert(property, { seed: 36, numRuns: 300 });
});
