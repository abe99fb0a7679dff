import { attachmentsIn, readBackup, writeBackup } from "@splitter/ledger";
import { billIn, ELECTRICITY, flat, idOf, inputOf, nextId, snapshotOf } from "@splitter/ledger/testing";
import { openRepository, readSnapshot } from "@splitter/storage";
import { openNodeDriver } from "@splitter/storage/testing";
import * as fc from "fast-check";
import { beforeEach, describe, expect, it } from "vitest";
import * as app from "..";
import { openStore, shownBy } from "../testing/openStore";

const bill = billIn("2025-01");
const photo = (name = "meter.jpg") => ({
    id: nextId(),
    kind: "photo",
    name,
    size: 3,
    bytes: Uint8Array.of(1, 0, 3),
    thumbnail: Uint8Array.of(9),
});
const adding = (...added) => ({ added, removedIds: [] });
const removing = (...files) => ({ added: [], removedIds: files.map(({ id }) => id) });
const reading = (value, attachments = adding()) => ({
    id: idOf(70),
    householdId: flat.id,
    categoryId: ELECTRICITY,
    input: { takenOn: "2025-02-07", reading: value, note: null },
    attachments,
});

let repository, store;
const dispatch = (thunk) => store.dispatch(thunk);
const attached = () => app.selectBill(store.getState(), bill.id)?.attachments ?? [];
const log = () => app.selectChanges(store.getState());
const fileCount = async () => (await dispatch(app.measureAttachments())).count;

async function start() {
    repository = await openRepository(openNodeDriver());
    await repository.replaceAll(snapshotOf([bill]));
    store = await openStore(repository);
}
beforeEach(start);

describe("a bill's files", () => {
    it("are stored once, under a name that stays text", async () => {
        const file = photo("../../'; DROP TABLE files;--.jpg");
        await Promise.all([1, 2].map(() => dispatch(app.editAttachments(bill.id, adding(file)))));
        expect(attached()).toEqual([{ id: file.id, kind: "photo", name: file.name, size: 3 }]);
        expect(await dispatch(app.readAttachment(file.id, "bytes"))).toEqual(file.bytes);
        expect(await dispatch(app.readAttachment(file.id, "thumbnail"))).toEqual(file.thumbnail);
        expect(await dispatch(app.measureAttachments())).toEqual({ count: 1, bytes: 4 });
    });

    it("stop at ten", async () => {
        await dispatch(app.editAttachments(bill.id, adding(...Array.from({ length: 10 }, () => photo()))));
        const { refusal } = await dispatch(app.editAttachments(bill.id, adding(photo())));
        expect([refusal, await fileCount()]).toEqual([{ code: "tooManyFiles", max: 10 }, 10]);
    });

    it("go and come back with their bill, and lose their bytes when it is erased", async () => {
        const [kept, removed] = [photo(), photo()];
        await dispatch(app.editAttachments(bill.id, adding(kept, removed)));
        await dispatch(app.editAttachments(bill.id, removing(removed)));
        await dispatch((await dispatch(app.deleteBill(bill.id))).undo);
        expect([attached().length, await fileCount()]).toEqual([1, 2]);
        await dispatch(app.deleteBill(bill.id));
        await dispatch(app.eraseDeleted(log().at(-1)));
        expect([log(), await fileCount()]).toEqual([[], 0]);
    });

    it("are removed along with an edit as one action, of which only the file can be erased", async () => {
        const file = photo();
        await dispatch(app.editAttachments(bill.id, adding(file)));
        const edit = () => {
            const stored = app.selectBill(store.getState(), bill.id);
            return dispatch(
                app.editBill(
                    bill.id,
                    { terms: inputOf(stored, { note: "new" }), seenUpdatedAt: stored.updatedAt },
                    [],
                    removing(file)
                )
            );
        };
        await dispatch((await edit()).undo);
        expect(attached()).toHaveLength(1);
        await edit();
        await dispatch(app.eraseDeleted(log().at(-1)));
        expect([
            log()
                .at(-1)
                .steps.map(({ kind }) => kind),
            await fileCount(),
        ]).toEqual([["billEdited"], 0]);
        expect(JSON.stringify(log())).not.toContain(file.name);
    });

    it("go with their household", async () => {
        await dispatch(app.editAttachments(bill.id, adding(photo())));
        await dispatch(app.deleteHousehold(flat.id));
        expect(await fileCount()).toBe(0);
    });
});

describe("a reading between bills", () => {
    const stored = () =>
        app.selectMeterReadings(store.getState()).map((taken) => [taken.reading, taken.attachments.length]);

    it("is edited, deleted and brought back with its photo", async () => {
        const file = photo();
        await dispatch(app.saveMeterReading(reading(26_580_500, adding(file))));
        const { undo } = await dispatch(app.saveMeterReading(reading(26_590_000, removing(file))));
        expect(stored()).toEqual([[26_590_000, 0]]);
        await dispatch(undo);
        const deletion = await dispatch(app.deleteMeterReading(idOf(70)));
        expect(stored()).toEqual([]);
        await dispatch(deletion.undo);
        expect(stored()).toEqual([[26_580_500, 1]]);
    });

    it("keeps its category from being deleted", async () => {
        await dispatch(app.saveMeterReading({ ...reading(1), categoryId: idOf(22) }));
        expect((await dispatch(app.deleteRecord({ categoryId: idOf(22) }))).refusal).toEqual({
            code: "categoryHasReadings",
        });
    });
});

it("stores exactly the files that the records need, after any sequence of actions", async () => {
    const nth = (list, index) => list[index % list.length] ?? { id: idOf(0), householdId: flat.id };
    const actions = [
        () => app.editAttachments(bill.id, adding(photo())),
        (index) => app.editAttachments(bill.id, removing(nth(attached(), index))),
        () => app.deleteBill(bill.id),
        (index) => app.saveMeterReading(reading(index, adding(photo()))),
        (index) =>
            app.saveMeterReading(
                reading(index, removing(nth(app.selectMeterReadings(store.getState())[0]?.attachments ?? [], index)))
            ),
        () => app.deleteMeterReading(idOf(70)),
        (index) => app.undoChange(nth(log(), index)),
        (index) => app.eraseDeleted(nth(log(), index)),
    ];
    await fc.assert(
        fc.asyncProperty(
            fc.array(fc.tuple(fc.constantFrom(...actions), fc.nat(20)), { minLength: 10, maxLength: 30 }),
            async (steps) => {
                await start();
                for (const [action, index] of steps)
                    expect((await dispatch(action(index))).refusal?.code).not.toBe("storageFailed");
                const snapshot = await readSnapshot(repository);
                expect(await shownBy(store)).toMatchObject(snapshot);
                const needed = attachmentsIn(snapshot);
                expect(await fileCount()).toBe(needed.length);
                for (const { id } of needed) expect(await repository.readFile(id, "bytes")).not.toBeNull();
                const { settings: _settings, ...lists } = snapshot;
                expect(readBackup(writeBackup(snapshot, "2025-07-01T00:00:00.000Z")).backup.snapshot).toMatchObject(
                    lists
                );
            }
        ),
        { seed: 16, numRuns: 60 }
    );
});
