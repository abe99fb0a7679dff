import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
    daysLivedIn,
    joinsBill,
    planBillEdit,
    planMember,
    planNewBill,
    planUndo,
    readBackup,
    spread,
    standingModeOf,
    writeBackup,
} from "..";
import { ana, ben, billIn, billOf, chi, directory, idOf, inputOf, readingsOf, snapshotOf, stamp } from "../testing";

const dee = { ...ana, id: idOf(14), name: "Dee", movedOut: "2024-12-12" };
const eli = { ...ana, id: idOf(15), name: "Eli", movedIn: "2024-12-20" };
const members = [ana, ben, chi, dee, eli];
const house = { ...directory, members };
const quarter = { periodStart: "2024-10-01", periodEnd: "2024-12-31" };

const byDays = (days, percents = []) => ({
    kind: "days",
    parts: days.map((count, at) => ({ memberId: members[at].id, days: count, percent: percents[at] })),
});
const byRooms = (uses) => ({
    kind: "subMeters",
    parts: uses.map((use, at) => ({
        memberId: members[at].id,
        readings: use === null ? null : readingsOf(1200, 1200 + use),
    })),
});
const plan = (amountMinor, working, rest = {}) =>
    planNewBill(billOf(), inputOf(billOf(quarter), { amountMinor, working, ...rest }), house, stamp);
const split = (...given) => plan(...given).writes.bills[0];
const amountsOf = (bill) => bill.shares.map(({ shareMinor }) => shareMinor);
const main = (use) => ({ readings: readingsOf(0, use) });

describe("by days", () => {
    it("counts both the first and the last day", () => {
        const days = members.map((member) => daysLivedIn(member, quarter));
        expect(days).toEqual([92, 92, 92, 73, 12]);
        const bill = split(24_000, byDays(days));
        expect(amountsOf(bill)).toEqual([6117, 6117, 6116, 4853, 797]);
        expect([bill.splitMethod, standingModeOf(bill)]).toEqual(["fixed", "equal"]);
    });

    it("weighs days by percentages", () => {
        const bill = split(27_000, byDays([30, 30, 15], [5000, 3000, 2000]));
        expect([amountsOf(bill), standingModeOf(bill)]).toEqual([[15_000, 9000, 3000], "percent"]);
    });

    it("takes in those who lived there, also after a bill from before they came", () => {
        const joining = (month) =>
            members.filter((member) => joinsBill(member, billIn(month), billIn("2024-11", { between: [ana, dee] })));
        expect([joining("2024-12"), joining("2025-01")]).toEqual([
            [ana, dee, eli],
            [ana, eli],
        ]);
    });
});

it.each([
    ["shares the rest equally", main(620), [120, 90, 180, 90], [487_334, 393_010, 675_978, 393_010]],
    ["goes by the rooms with no main reading", {}, [120, 90, 180, 90], spread(1_949_332, [120, 90, 180, 90])],
    ["goes by the rooms when they exceed it", main(400), [120, 90, 180, 90], spread(1_949_332, [120, 90, 180, 90])],
    ["gives someone with no meter only the common part", main(100), [50, null], [1_461_999, 487_333]],
])("by sub-meter %s", (_, meter, rooms, amounts) => {
    expect(amountsOf(split(1_949_332, byRooms(rooms), meter))).toEqual(amounts);
});

it.each([
    [byDays([93, 1]), "tooManyDays"],
    [byDays([0, 0]), "noDays"],
    [byRooms([null, 0]), "noUse"],
    [byRooms([-1, 5]), "readingOrder"],
    [byDays([]), "noMembers"],
])("refuses the working %j", (working, code) => {
    expect(plan(100, working).refusal.code).toBe(code);
});

it("refuses moving out before moving in", () => {
    expect(planMember(dee, { ...dee, movedIn: "2024-12-13" }, house, stamp).refusal.code).toBe("stayOrder");
});

it("splits an edited amount again, and keeps the working through a backup and a revert", () => {
    const bill = split(1000, byRooms([30.5, 9.5]), main(50));
    const edit = (changes) =>
        planBillEdit(bill, { terms: inputOf(bill, changes), seenUpdatedAt: bill.updatedAt }, [], house, stamp).writes;
    expect(amountsOf(edit({ amountMinor: 2000 }).bills[0])).toEqual([1420, 580]);
    const { bills, changes } = edit({ working: byDays([1, 3], [3333, 6667]) });
    const { snapshot } = readBackup(writeBackup(snapshotOf(bills, { members, changes }), stamp.now)).backup;
    expect(snapshot).toMatchObject({ members, bills, changes });
    expect(planUndo(snapshot.changes[0], snapshot.changes, snapshot, house, stamp).writes.bills).toEqual([bill]);
});

it("moves no cent for a note, even after the main reading was corrected", () => {
    const bill = { ...split(1000, byRooms([30, 10]), main(50)), ...main(80) };
    const { bills } = planBillEdit(
        bill,
        { terms: inputOf(bill, { note: "n" }), seenUpdatedAt: bill.updatedAt },
        [],
        house,
        stamp
    ).writes;
    expect(amountsOf(bills[0])).toEqual([700, 300]);
});

describe("any working", () => {
    const amount = fc.integer({ min: 1, max: 100_000_000 });
    const figures = fc.array(fc.integer({ min: 1, max: 92 }), { minLength: 1, maxLength: 5 });

    it("sums to the amount, and never costs less for more, beyond the odd cent", () => {
        const property = fc.property(
            amount,
            figures,
            fc.constantFrom(byDays, byRooms),
            fc.nat(600),
            (minor, given, by, use) => {
                const amounts = amountsOf(split(minor, by(given), main(use)));
                expect(amounts.reduce((sum, share) => sum + share)).toBe(minor);
                expect(
                    given.filter((more, at) =>
                        given.some((less, other) => more >= less && amounts[at] < amounts[other] - 1)
                    )
                ).toEqual([]);
            }
        );
        fc.assert(property, { seed: 14, numRuns: 500 });
    });

    it("gives the equal split for equal days", () => {
        const property = fc.property(amount, figures, (amountMinor, given) => {
            const equal = billOf({ amountMinor, between: members.slice(0, given.length) });
            expect(amountsOf(split(amountMinor, byDays(given.map(() => given[0]))))).toEqual(amountsOf(equal));
        });
        fc.assert(property, { seed: 15, numRuns: 300 });
    });
});
