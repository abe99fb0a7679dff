import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { backedUpAt, billRefusal, planBillDeletion, planBillEdit, readBackup, writeBackup } from "..";
import { billOf, CREATED, directory, idOf, readingsOf, seededHistory, snapshotOf, stamp, inputOf } from "../testing";

const metered = billOf({ note: "one\ntwo", readings: readingsOf(437.588, 441.763), paid: [4000, 1500] });
const edit = { terms: inputOf(metered, { readings: readingsOf(1.5, 2.25) }), seenUpdatedAt: CREATED };
const changes = [
    planBillEdit(metered, edit, undefined, directory, stamp),
    planBillDeletion(billOf({ paid: [1] }), directory, stamp),
].flatMap(({ writes }) => writes.changes);
const snapshot = snapshotOf([metered, billOf()], { changes });
const text = writeBackup(snapshot, stamp.now);
const restored = (given) => ({ ...given, settings: { ...given.settings, ...backedUpAt(stamp.now) } });

function altered(alter) {
    const file = JSON.parse(text);
    alter(file);
    return JSON.stringify(file);
}

describe("a backup", () => {
    it("holds the specification's tables in its units", () => {
        const file = JSON.parse(text);
        expect(file).toMatchObject({
            format: 1,
            createdAt: stamp.now,
            settings: { currencyDecimals: 2, lastBackupAt: stamp.now },
        });
        expect(file.members[0].defaultWeight).toBe(50);
        expect(file.bills[0]).toMatchObject({ prevReading: 437.588, currReading: 441.763, consumption: 4.175 });
        expect(file.shares.slice(0, 3).map(({ status }) => status)).toEqual(["paid", "partial", "unpaid"]);
        expect(file.changes[0].steps[0].after).toEqual({
            readings: { previous: 1.5, current: 2.25, estimated: false, oldMeter: null },
        });
    });

    it("restores to the same data", () => {
        const shapes = fc.record({ seed: fc.nat(), bills: fc.nat(12), members: fc.integer({ min: 1, max: 9 }) });
        const readings = fc.array(fc.integer({ min: 0, max: 999_999_999_999 }), { minLength: 2, maxLength: 2 });
        const property = fc.property(shapes, readings, (shape, pair) => {
            const history = seededHistory(shape);
            const [previous, current] = pair.sort((left, right) => left - right);
            if (history.bills[0])
                history.bills[0].readings = { previous, current, estimated: true, oldMeter: { previous, current } };
            expect(readBackup(writeBackup(history, stamp.now)).backup.snapshot).toEqual(restored(history));
        });
        fc.assert(property, { seed: 4, numRuns: 200 });
    });

    it.each([
        ["a byte-order mark", `\ufeff${text}`],
        ["indentation and CRLF", JSON.stringify(JSON.parse(text), null, "\t").replaceAll("\n", "\r\n")],
        ["CR line ends and blank lines", `\r\r${JSON.stringify(JSON.parse(text), null, 1).replaceAll("\n", "\r")}\r`],
        ["escaped letters", text.replace("³", "\\u00b3")],
        [
            "unknown keys",
            altered((file) =>
                Object.assign(file, { extra: [1] }, { bills: file.bills.map((bill) => ({ ...bill, x: {} })) })
            ),
        ],
        ["optional fields absent", JSON.stringify(JSON.parse(text), (_, value) => value ?? undefined)],
        [
            "a wrong status and consumption",
            altered((file) => Object.assign(file.shares[2], { status: "paid" }) && (file.bills[0].consumption = 9)),
        ],
        ["a float's noise in a reading", text.replace("441.763", "441.76300000000003")],
        ["times with a space and a bare offset", text.replaceAll(CREATED, "2024-12-31 16:00:00-0800")],
        ["times with an offset", text.replaceAll(CREATED, "2025-01-01T07:00:00+07:00")],
    ])("reads the same with %s", (_, variant) => {
        expect(readBackup(variant).backup.snapshot).toEqual(restored(snapshot));
    });

    it("keeps a consumption that has no readings", () => {
        expect(readBackup(altered((file) => (file.bills[1].consumption = 12))).backup.snapshot.bills[1].statedUse).toBe(
            12_000
        );
    });

    it("restores with only the specification's fields, an unknown icon and shares split another way", () => {
        const plain = altered((file) => {
            delete file.changes;
            Object.assign(file.households[0], {
                cycleStartMonth: undefined,
                cycleStartDay: 5,
                createdAt: "2025-03-04T10:00:00Z",
            });
            for (const payment of file.payments) delete payment.transferId;
            file.categories[0].icon = "no-such-icon";
            [file.shares[3].shareMinor, file.shares[5].shareMinor] = [3999, 4001];
        });
        const read = readBackup(plain).backup.snapshot;
        expect(read.households[0].cycleStartMonth).toBe(2);
        expect(read.bills[0]).toEqual(metered);
        expect(read.bills[1].shares.map(({ shareMinor }) => shareMinor)).toEqual([3999, 4000, 4001]);
    });
});

const badRow = (table, code) => ({ code: "badRow", table, refusal: { code } });

describe("a file that is no backup", () => {
    it.each([
        ["plain text", "milk, eggs", { code: "notJson" }],
        ["nothing", "", { code: "notJson" }],
        ["half a file", text.slice(0, 900), { code: "notJson" }],
        ["null", "null", { code: "noFormat" }],
        ["letters lost to another encoding", text.replace("³", "\ufffd"), { code: "notUtf8" }],
        ["no format", altered((file) => delete file.format), { code: "noFormat" }],
        ["a newer format", altered((file) => (file.format = 2)), { code: "unknownFormat" }],
        ["a missing table", altered((file) => delete file.payments), { code: "missingTable", table: "payments" }],
        ["no settings", altered((file) => delete file.settings), { code: "missingTable", table: "settings" }],
        [
            "an orphan",
            altered((file) => (file.shares[1].billId = idOf(99))),
            { code: "orphan", table: "shares", row: 2, field: "billId" },
        ],
        [
            "a repeated id",
            altered((file) => (file.payments[1].id = file.payments[0].id)),
            { code: "repeatedId", table: "payments", row: 2 },
        ],
        [
            "an impossible date",
            altered((file) => (file.bills[0].periodEnd = "2025-02-30")),
            badRow("bills", "impossibleDate"),
        ],
        [
            "a date written another way",
            altered((file) => (file.bills[0].periodEnd = "31/01/2025")),
            badRow("bills", "dateShape"),
        ],
        ["an overpayment", altered((file) => (file.payments[0].amountMinor += 1)), badRow("bills", "overpaid")],
        [
            "shares that miss the amount",
            altered((file) => (file.bills[0].amountMinor += 1)),
            badRow("bills", "sharesMissAmount"),
        ],
        ["one reading only", altered((file) => (file.bills[0].prevReading = null)), badRow("bills", "bothReadings")],
        [
            "a reading with four decimals",
            altered((file) => (file.bills[0].prevReading = 1.2345)),
            badRow("bills", "malformed"),
        ],
        [
            "a damaged deleted bill",
            altered((file) => (file.changes[1].steps[0].bill.amountMinor = 1)),
            badRow("changes", "sharesMissAmount"),
        ],
        [
            "a deleted bill with a live share's id",
            altered((file) => (file.changes[1].steps[0].bill.shares[1].id = file.shares[0].id)),
            { code: "repeatedId", table: "changes", row: 2 },
        ],
        [
            "a deleted bill with a live payment's id",
            altered((file) => (file.changes[1].steps[0].bill.shares[0].payments[0].id = file.payments[0].id)),
            { code: "repeatedId", table: "changes", row: 2 },
        ],
        [
            "one bill deleted twice",
            altered((file) => file.changes.push({ ...file.changes[1], id: idOf(99) })),
            { code: "repeatedId", table: "changes" },
        ],
        [
            "a member of another household",
            altered(
                (file) =>
                    file.households.push({ ...file.households[0], id: idOf(2) }) &&
                    (file.members[0].householdId = idOf(2))
            ),
            badRow("bills", "foreignMember"),
        ],
        ["deep nesting", "[".repeat(100_000), { code: "tooDeep" }],
        ["a heap of empty rows", `{"format":1,"bills":[${"{},".repeat(100_000)}{}]}`, { code: "tooDeep" }],
    ])("is refused for %s", (_, file, fault) => {
        expect(readBackup(file)).toMatchObject({ ok: false, fault });
    });

    function expectSoundOrRefused(file) {
        const reading = readBackup(file);
        const verdicts = reading.ok
            ? reading.backup.snapshot.bills.map(billRefusal)
            : [reading.fault.code ? null : "no cause"];
        expect(verdicts.filter(Boolean)).toEqual([]);
        // Whatever is accepted can be backed up and restored again.
        expect(!reading.ok || readBackup(writeBackup(reading.backup.snapshot, stamp.now)).ok).toBe(true);
    }

    it("never crashes the reader, whichever value is replaced", () => {
        const odd = fc.oneof(
            fc.jsonValue({ maxDepth: 1 }),
            fc.constantFrom(undefined, -1, 0, 1e21, "__proto__", idOf(11), "9999-12-31T23:59:59-23:00")
        );
        let valueCount = 0;
        JSON.parse(text, (_, value) => ++valueCount && value);
        const property = fc.property(fc.nat(valueCount - 2), odd, (place, replacement) => {
            let at = 0;
            expectSoundOrRefused(
                JSON.stringify(JSON.parse(text, (_, value) => (at++ === place ? replacement : value)))
            );
        });
        expect(() => fc.assert(property, { seed: 5, numRuns: 3000 })).not.toThrow();
    });

    it("never crashes the reader, wherever its text is damaged", () => {
        const property = fc.property(
            fc.nat(text.length),
            fc.nat(4),
            fc.string({ maxLength: 3, unit: "binary-ascii" }),
            (at, cut, inserted) => {
                expectSoundOrRefused(text.slice(0, at) + inserted + text.slice(at + cut));
            }
        );
        expect(() => fc.assert(property, { seed: 6, numRuns: 3000 })).not.toThrow();
    });
});
