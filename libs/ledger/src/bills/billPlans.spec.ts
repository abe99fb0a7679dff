import { describe, expect, it } from "vitest";
import { planBillEdit, planNewBill, timelineOf } from "..";
import {
    ana,
    ben,
    billIn,
    billOf,
    chi,
    directory,
    ELECTRICITY,
    idOf,
    readingsOf,
    stamp,
    inputOf,
    WATER,
} from "../testing";

const add = (changes, within = directory) => planNewBill(billOf(), inputOf(billOf(), changes), within, stamp);
const edit = (bill, changes, within = directory, corrections?) =>
    planBillEdit(bill, { terms: inputOf(bill, changes), seenUpdatedAt: bill.updatedAt }, corrections, within, stamp);
const equally = (...members) => members.map(({ id }) => ({ memberId: id, weight: 1 }));
const archiving = (id) => ({
    ...directory,
    members: directory.members.map((member) => ({ ...member, archived: member.id === id })),
    categories: directory.categories.map((category) => ({ ...category, archived: category.id === id })),
});

describe("a new bill", () => {
    it("may be exactly at the limit, and last one day", () => {
        const { writes } = add({ amountMinor: 100_000_000, periodEnd: "2025-01-01", note: "  x\u0000 " });
        expect(writes.bills[0]).toMatchObject({ amountMinor: 100_000_000, note: "x", createdAt: stamp.now });
    });

    it.each([
        [{ amountMinor: 0 }, "notPositive"],
        [{ amountMinor: 100_000_001 }, "amountTooLarge"],
        [{ amountMinor: 10.5 }, "malformed"],
        [{ periodEnd: "2024-12-31" }, "periodOrder"],
        [{ dueDate: "2025-02-29" }, "impossibleDate"],
        [{ dueDate: "0025-02-01" }, "yearOutOfRange"],
        [{ readings: readingsOf(500, 450) }, "readingOrder"],
        [{ readings: readingsOf(0, 1e9) }, "readingTooLarge"],
        [{ note: "x".repeat(501) }, "tooLong"],
        [{ parts: [] }, "noMembers"],
        [{ parts: equally(ana, ana) }, "memberTwice"],
        [{ parts: equally({ id: idOf(99) }) }, "memberGone"],
        [{ categoryId: idOf(99) }, "categoryGone"],
    ])("is refused with %j", (changes, code) => {
        expect(add(changes).refusal.code).toBe(code);
    });

    it("takes no archived member or category, and nobody from another household", () => {
        expect(add({}, archiving(chi.id)).refusal.code).toBe("archivedMember");
        expect(add({}, archiving(ELECTRICITY)).refusal.code).toBe("archivedCategory");
        expect(add({}, { ...directory, members: [ana, ben, { ...chi, householdId: idOf(2) }] }).refusal.code).toBe(
            "foreignMember"
        );
    });
});

describe("an edit", () => {
    it("updates the shares in place, keeps their payments, and records only what changed", () => {
        const bill = billOf({ paid: [1500] });
        const { bills, changes } = edit(bill, { amountMinor: 10_200 }).writes;
        expect(bills[0].shares).toEqual(bill.shares.map((share) => ({ ...share, shareMinor: 3400 })));
        expect(Object.keys(changes[0].steps[0].before)).toEqual(["amountMinor", "split"]);
        expect(changes[0]).toMatchObject({
            at: stamp.now,
            steps: [{ before: { amountMinor: 12_000 }, after: { amountMinor: 10_200 } }],
        });
    });

    it("writes nothing if nothing changed", () => {
        expect(edit(billOf(), {})).toEqual({ ok: true, writes: {} });
    });

    it("lists everyone whose payments would exceed their share, or who would be left out", () => {
        const bill = billOf({ paid: [4000, 1000, 3500] });
        expect(edit(bill, { amountMinor: 9000 }).refusal.members).toEqual([
            { memberId: ana.id, paidMinor: 4000, shareMinor: 3000 },
            { memberId: chi.id, paidMinor: 3500, shareMinor: 3000 },
        ]);
        expect(edit(bill, { parts: equally(ana, chi) }).refusal.members).toEqual([
            { memberId: ben.id, paidMinor: 1000, shareMinor: 0 },
        ]);
    });

    it("keeps archived members and categories, but adds none", () => {
        expect(edit(billOf(), { amountMinor: 300 }, archiving(chi.id)).ok).toBe(true);
        expect(edit(billOf(), { amountMinor: 300 }, archiving(ELECTRICITY)).ok).toBe(true);
        expect(edit(billOf({ between: [ana] }), { parts: equally(ana, chi) }, archiving(chi.id)).refusal.code).toBe(
            "archivedMember"
        );
        expect(edit(billOf(), { categoryId: WATER }, archiving(WATER)).refusal.code).toBe("archivedCategory");
    });

    it("corrects the next bill's opening reading in the same write", () => {
        const nextBill = billIn("2025-02", { readings: readingsOf(500, 600) });
        const { writes } = edit(
            billOf({ readings: readingsOf(400, 500) }),
            { readings: readingsOf(400, 510) },
            directory,
            [{ bill: nextBill, readings: readingsOf(510, 600) }]
        );
        expect(writes.bills.map((bill) => bill.readings)).toEqual([readingsOf(400, 510), readingsOf(510, 600)]);
        expect(writes.changes.map(({ steps }) => steps.length)).toEqual([2]);
    });

    it("keeps its place in the timeline when the clock has been set back", () => {
        const {
            bills,
            changes: [first],
        } = edit(billOf(), { note: "n" }).writes;
        const second = { ...first, id: idOf(9), at: "2020-01-01T00:00:00.000Z" };
        expect(timelineOf(bills[0], [first, second], (at) => at.slice(0, 10)).map(({ key }) => key)).toEqual([
            bills[0].id,
            first.id,
            second.id,
        ]);
    });

    it("appears in the bill's timeline, in order of days", () => {
        const { bills, changes } = edit(billOf({ paid: [{ paidOn: "2025-07-01" }, { paidOn: "2025-02-01" }] }), {
            note: "n",
        }).writes;
        const events = timelineOf(bills[0], changes, (at) => at.slice(0, 10));
        expect(events.map(({ kind, day }) => `${day} ${kind}`)).toEqual([
            "2025-01-01 added",
            "2025-02-01 paid",
            "2025-06-01 changed",
            "2025-07-01 paid",
        ]);
    });
});
