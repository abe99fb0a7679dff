import { planBillDeletion } from "@splitter/ledger";
import {
    ana,
    ben,
    billIn,
    chi,
    directory,
    flat,
    idOf,
    readingsOf,
    seededHistory,
    snapshotOf,
    stamp,
    WATER,
} from "@splitter/ledger/testing";
import { beforeEach, describe, expect, it } from "vitest";
import { openRepository, readSnapshot } from ".";
import { createMemoryRepository, openNodeDriver } from "./testing";

const cottage = { ...flat, id: idOf(2), name: "Cottage" };
const dee = { ...ana, id: idOf(14), householdId: cottage.id, name: "Dee", archived: true };
const march = billIn("2025-03", {
    between: [chi, ana],
    paid: [6000, { transferId: idOf(8) }],
    readings: readingsOf(0, 999_999_999.999, { estimated: true, oldMeter: { previous: 0, current: 5 } }),
});
const january = billIn("2025-01", { categoryId: WATER, paid: [1], note: `'); DROP TABLE bills; -- "🙂"\n\\ null` });
const away = billIn("2025-02", { householdId: cottage.id, between: [dee], note: "[1]" });
const [change] = planBillDeletion(billIn("2024-12"), directory, stamp).writes.changes;
const stored = snapshotOf([march, january, away], {
    households: [flat, cottage],
    members: [chi, ana, ben, dee],
    changes: [change],
});

describe.each([
    ["arrays", async () => createMemoryRepository()],
    ["SQLite", () => openRepository(openNodeDriver())],
])("the repository on %s", (_, open) => {
    let repository;
    beforeEach(async () => {
        repository = await open();
        await repository.commit(stored);
    });

    it("starts with nothing", async () => {
        const empty = await open();
        expect(await empty.readSettings()).toBeNull();
        expect(await empty.readDirectory()).toEqual({ households: [], members: [], categories: [] });
    });

    it("gives back what it was given, in the same order", async () => {
        expect(await readSnapshot(repository)).toEqual(stored);
    });

    it.each([
        [{ ids: [january.id, idOf(99)] }, [january]],
        [{ ids: [] }, []],
        [{ holdingIds: [away.id, march.shares[0].payments[0].id] }, [march, away]],
        [{ holdingIds: [january.shares[2].id, idOf(99)] }, [january]],
        [{ householdId: flat.id }, [march, january]],
        [{ categoryId: WATER }, [january]],
        [{ memberId: ben.id }, [january]],
        [{ transferId: idOf(8) }, [march]],
        [{ from: "2025-01-31", to: "2025-02-28" }, [january, away]],
        [{ owedBy: [ana.id, dee.id] }, [january, away]],
        [{ owedBy: [dee.id] }, [away]],
        [{ owedBy: [ana.id, dee.id], householdId: flat.id, to: null }, [january]],
        [{ lastAdded: true }, [away]],
    ])("reads and counts bills by %j", async (query, bills) => {
        expect(await repository.readBills(query)).toEqual(bills);
        const payments = bills.flatMap((bill) => bill.shares.flatMap((share) => share.payments)).length;
        expect(await repository.countBills(query)).toEqual({ bills: bills.length, payments });
    });

    it("reads the latest bills of each series", async () => {
        const [february, april] = [billIn("2025-02"), billIn("2025-04")];
        await repository.commit({ bills: [february, april] });
        expect(await repository.readBills({ latestOfEachSeries: 2 })).toEqual([march, january, away, april]);
    });

    it("reads pages that miss no bill when an earlier one is deleted in between", async () => {
        const first = await repository.readBillPage({}, 0, 2);
        await repository.commit({ deleted: { bills: [march.id] } });
        const second = await repository.readBillPage({}, first.next, 2);
        expect([first.unpack(), second.unpack(), second.next]).toEqual([[march, january], [away], null]);
        expect((await repository.readBillPage({ householdId: flat.id }, first.next, 2)).unpack()).toEqual([]);
    });

    it("reads changes by household", async () => {
        expect(await repository.readChanges({ householdId: cottage.id })).toEqual([]);
        expect(await repository.readChanges({ householdId: flat.id })).toEqual([change]);
    });

    it("updates records where they stand, and a share's status with its payments", async () => {
        const reopened = { ...march, shares: march.shares.map((share) => ({ ...share, payments: [] })) };
        const renamed = { ...chi, name: "Zoe" };
        await repository.commit({ members: [renamed], bills: [reopened], households: [flat] });
        expect(await readSnapshot(repository)).toEqual({
            ...stored,
            members: [renamed, ana, ben, dee],
            bills: [reopened, january, away],
        });
        expect(await repository.countBills({ owedBy: [ana.id, dee.id] })).toEqual({ bills: 3, payments: 1 });
    });

    it("deletes a household with its members, bills, payments and changes", async () => {
        await repository.commit({ deleted: { households: [flat.id] } });
        expect(await readSnapshot(repository)).toEqual({
            ...stored,
            households: [cottage],
            members: [dee],
            bills: [away],
            changes: [],
        });
    });

    it.each([
        ["a share of an unknown member", { bills: [billIn("2025-04", { between: [{ id: idOf(99) }] })] }],
        ["a share's id used twice", { bills: [{ ...january, id: idOf(98) }] }],
        ["deleting a member who has a share", { deleted: { members: [ana.id] } }],
        ["deleting a category in use", { deleted: { categories: [WATER] } }],
    ])("commits nothing of a write with %s", async (_case, writes) => {
        await expect(repository.commit({ households: [{ ...flat, name: "Renamed" }], ...writes })).rejects.toThrow(
            /constraint|orphan|repeatedId/
        );
        expect(await readSnapshot(repository)).toEqual(stored);
    });

    it("replaces everything, with progress, or nothing", async () => {
        const other = seededHistory({ seed: 1, bills: 600 });
        await expect(repository.replaceAll({ ...other, members: [] })).rejects.toThrow(/constraint|orphan/);
        expect(await readSnapshot(repository)).toEqual(stored);
        const progress = [];
        await repository.replaceAll(other, (fraction) => progress.push(fraction));
        expect(await readSnapshot(repository)).toEqual(other);
        expect(progress.at(-1)).toBe(1);
    });
});
