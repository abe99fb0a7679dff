import { describe, expect, it } from "vitest";
import { locksOnReturn, needsBackupNudge, shiftDay, wantedReminders } from "..";
import { billOf, snapshotOf } from "../testing";

const days = (bills, remindDaysBefore, hour = 8, remindersOn = true) =>
    wantedReminders(
        bills,
        { remindersOn, remindDaysBefore },
        {
            now: `2025-03-07T0${hour}:00:00.000Z`,
            localOf: (at) => ({ day: at.slice(0, 10), hour: Number(at.slice(11, 13)) }),
        }
    ).coming.map(({ remindOn }) => remindOn);

describe("reminders", () => {
    const due = billOf({ dueDate: "2025-03-10" });

    it("fall the chosen number of days before, and are skipped once 09:00 on that day has passed", () => {
        expect([days([due], 0), days([due], 3), days([due], 3, 9), days([due], 7)]).toEqual([
            ["2025-03-10"],
            ["2025-03-07"],
            [],
            [],
        ]);
    });

    it("fall at the next 09:00, up to the due day, for a bill entered or moved too late", () => {
        const late = "2025-03-07T09:00:00.000Z";
        const bills = [
            { ...due, createdAt: late },
            { ...due, dueDateMovedAt: late },
            { ...due, createdAt: late, dueDate: "2025-03-07" },
        ];
        expect(days(bills, 7, 9)).toEqual(["2025-03-08", "2025-03-08"]);
    });

    it("leave out paid bills and those without a due date, and everything when off", () => {
        expect(days([billOf(), billOf({ dueDate: "2025-03-10", paid: [4000, 4000, 4000] })], 0)).toEqual([]);
        expect(days([due], 0, 8, false)).toEqual([]);
    });

    it("are the soonest sixty", () => {
        const wanted = days(
            Array.from({ length: 70 }, (_, at) => billOf({ dueDate: shiftDay("2025-04-01", { days: 69 - at }) })),
            0
        );
        expect([wanted.length, wanted[0], wanted.at(-1)]).toEqual([60, "2025-04-01", "2025-05-30"]);
    });
});

it("locks after more than 60 seconds, or if the clock went backwards", () => {
    expect([0, 60_000, 60_001, -1].map((elapsed) => locksOnReturn(5000, 5000 + elapsed))).toEqual([
        false,
        false,
        true,
        true,
    ]);
});

const at = (day) => day && `${day}T00:00:00.000Z`;

it.each([
    ["no changes", null, "2024-01-01", null, false],
    ["changes, and a backup 60 days ago", "2025-02-27", "2025-01-01", null, true],
    ["changes, and a backup 59 days ago", "2025-02-27", "2025-01-02", null, false],
    ["no backup, and a first change 60 days ago", "2025-01-01", null, null, true],
    ["no backup, and a first change last week", "2025-02-23", null, null, false],
    ["a recent dismissal", "2024-01-01", null, "2025-02-01", false],
    ["an old dismissal", "2024-01-01", null, "2024-06-01", true],
])("decides on the backup line with %s", (_, changed, backedUp, dismissed, shown) => {
    const settings = {
        ...snapshotOf().settings,
        unbackedSince: at(changed),
        lastBackupAt: at(backedUp),
        backupNudgeDismissedAt: at(dismissed),
    };
    expect(needsBackupNudge(settings, at("2025-03-02"))).toBe(shown);
});
