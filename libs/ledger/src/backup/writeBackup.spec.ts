import * as fc from "fast-check";
import { expect, it } from "vitest";
import {
    fitsInBytes,
    LIMITS,
    planBillDeletion,
    readBackup,
    writeBackup,
    writeBackupPage,
    writeCheckedBackup,
} from "..";
import { ana, billOf, directory, flat, idOf, nextId, readingsOf, snapshotOf, stamp, WATER } from "../testing";

const deletion = planBillDeletion(billOf({ paid: [1] }), directory, stamp).writes.changes[0];
const metered = billOf({
    note: "Máy lạnh",
    readings: readingsOf(437.588, 441.763),
    payerId: ana.id,
    paid: [{ source: "own" }, { amountMinor: 1500, transferId: idOf(8), recordedAt: stamp.now }],
    attachments: [{ id: nextId(), kind: "pdf", name: "bill.pdf", size: 9 }],
});
const snapshot = snapshotOf([metered, billOf()], { changes: [deletion] });
const checked = (records) => writeCheckedBackup(records, stamp.now, [writeBackupPage(records.bills)]);
// Of two bad fields in one row, each may name another.
const verdictOf = (fault) => [fault?.code, fault?.table, fault?.row];

it("finds no fault in sound records", () => {
    expect(checked(snapshot)).toEqual({ text: writeBackup(snapshot, stamp.now), fault: null });
});

it("finds the fault that Restore would, whichever stored value is damaged", () => {
    const { settings, ...lists } = snapshot;
    const stored = JSON.stringify(lists);
    const texts = ["", "\ufffd", "\u0000", "x".repeat(501), "2025-02-30", ana.id, idOf(99), metered.shares[0].id];
    const codes = new Set();
    let leaves = 0;
    const isLeaf = (value) => value === null || typeof value !== "object";
    JSON.parse(stored, (_, value) => (isLeaf(value) && leaves++, value));
    const property = fc.property(
        fc.nat(leaves - 1),
        fc.constantFrom(...texts, null, -1, 0, 7, 1e15),
        (place, damage) => {
            let at = 0;
            const damaged = JSON.parse(stored, (_, value) => (isLeaf(value) && at++ === place ? damage : value));
            const { text, fault } = checked({ ...damaged, settings });
            expect(verdictOf(fault)).toEqual(verdictOf(readBackup(text).fault));
            codes.add(fault?.code);
        }
    );
    fc.assert(property, { seed: 8, numRuns: 1000, unbiased: true });
    expect(codes).toEqual(new Set([undefined, "badRow", "notUtf8", "orphan", "repeatedId"]));
}, 60_000);

it("writes no rows so dense that Restore takes them for a heap of brackets or commas", () => {
    const pair = { previous: 0, current: 0 };
    const part = { memberId: ana.id, readings: { ...pair, estimated: true, oldMeter: pair }, statedUse: 0 };
    const edit = { kind: "billEdited", billId: metered.id, categoryId: WATER, periodEnd: metered.periodEnd, after: {} };
    const many = (item) => Array.from({ length: 20_000 }, () => item);
    const densest = [
        { changes: [{ ...deletion, steps: many({ ...edit, before: {} }) }] },
        {
            changes: [
                { ...deletion, steps: [{ ...edit, before: { working: { kind: "subMeters", parts: many(part) } } }] },
            ],
        },
        { households: [{ ...flat, dismissals: many({ categoryId: WATER, through: null }) }] },
    ];
    for (const lists of densest) expect(readBackup(writeBackup(snapshotOf([], lists), stamp.now)).ok).toBe(true);
}, 60_000);

it("counts a file's size in bytes, not letters", () => {
    const property = fc.property(fc.string({ unit: "grapheme" }), fc.string(), (wide, plain) => {
        const text = wide + plain + wide;
        const bytes = Buffer.byteLength(text);
        expect([fitsInBytes(text, bytes), fitsInBytes(text, bytes - 1)]).toEqual([true, false]);
    });
    fc.assert(property, { seed: 7 });
    const huge = snapshotOf([billOf({ note: "ệ".repeat(LIMITS.backupBytes / 3) })]);
    expect(checked(huge).fault).toEqual({ code: "tooLarge" });
}, 60_000);
