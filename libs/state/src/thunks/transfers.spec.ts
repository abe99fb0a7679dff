import { dueOnShare, queryHistory, readBackup, shareOf, statementOf, transferIn } from "@splitter/ledger";
import { ana, ben, billIn, chi, flat, idOf, inputOf, nextId, snapshotOf } from "@splitter/ledger/testing";
import { createMemoryRepository } from "@splitter/storage/testing";
import { beforeEach, describe, expect, it } from "vitest";
import * as app from "..";
import { openStore } from "../testing/openStore";

const members = [ana, ben, chi, { ...ana, id: idOf(14), name: "Dee" }];
const paying = (amountMinor) => ({ amountMinor, paidOn: "2025-03-01", note: null });
const from = (member, creditor) => ({
    transferId: nextId(),
    householdId: flat.id,
    memberId: member.id,
    creditorId: creditor?.id ?? null,
});

let store, dispatch;
const books = () => app.selectBooks(store.getState(), flat.id);
const stored = ({ id }) => app.selectBill(store.getState(), id);
const due = (bill, member) => dueOnShare(shareOf(stored(bill), member.id));
const creditOf = (member) => app.selectMember(store.getState(), member.id).credit.map(({ amountMinor }) => amountMinor);
const edit = (bill, changes) =>
    dispatch(app.editBill(bill.id, { terms: inputOf(stored(bill), changes), seenUpdatedAt: stored(bill).updatedAt }));
const told = ({ pending }) =>
    pending.consequences.map(({ kind, memberId, amountMinor }) => [kind, memberId, amountMinor]);

async function add(amountMinor, rest = {}) {
    const bill = billIn("2025-02", { amountMinor, between: members, ...rest });
    await dispatch(app.addBill(bill, inputOf(bill)));
    return stored(bill);
}

beforeEach(async () => {
    const repository = createMemoryRepository();
    await repository.replaceAll(snapshotOf([], { members }));
    store = await openStore(repository);
    ({ dispatch } = store);
});

describe("where two members pay providers", () => {
    let power, internet;
    beforeEach(async () => {
        [power, internet] = [await add(18_600, { payerId: ana.id }), await add(12_000, { payerId: ben.id })];
    });

    it("paying the difference clears both shares, with one Undo", async () => {
        expect(app.selectDebts(store.getState(), "2025-03-01").filter(({ setOffMinor }) => setOffMinor)).toMatchObject([
            { memberId: ben.id, creditorId: ana.id, owedMinor: 4650, setOffMinor: 3000, dueMinor: 1650 },
        ]);
        const { undo } = await dispatch(app.settle(from(ben, ana), paying(1650)));
        expect([due(power, ben), due(internet, ana), due(power, chi)]).toEqual([0, 0, 4650]);
        expect(statementOf(books(), ben.id)).toMatchObject({
            paidMinor: 1650,
            ownMinor: 3000,
            setOffMinor: 3000,
            closingMinor: 0,
        });
        await dispatch(undo);
        expect([stored(power), stored(internet)]).toEqual([power, internet]);
    });

    it("the payer's own share follows every edit", async () => {
        for (const amountMinor of [400, 40_000]) {
            await edit(power, { amountMinor });
            expect(shareOf(stored(power), ana.id).payments).toMatchObject([
                { source: "own", amountMinor: amountMinor / 4 },
            ]);
        }
    });

    it("deleting one side of a set-off says that the other opens again, and Undo restores both", async () => {
        await dispatch(app.settle(from(ben, ana), paying(1650)));
        const asked = await dispatch(app.deleteBill(internet.id));
        expect([told(asked), due(power, ben)]).toEqual([[["opensAgain", ben.id, 3000]], 0]);
        const { undo } = await dispatch(asked.pending.proceed);
        expect(due(power, ben)).toBe(3000);
        await dispatch(undo);
        expect([due(power, ben), due(internet, ana)]).toEqual([0, 0]);
    });

    it("another payer says first what becomes of each payment", async () => {
        await dispatch(
            app.payInFull(
                power.id,
                [ben, chi].map(({ id }) => shareOf(power, id).id),
                "2025-03-01"
            )
        );
        const asked = await edit(power, { payerId: ben.id });
        expect(told(asked)).toEqual([
            ["becomesCredit", ben.id, 4650],
            ["changesHands", chi.id, 4650],
            ["opensAgain", ana.id, 4650],
        ]);
        const { undo } = await dispatch(asked.pending.proceed);
        expect(app.selectMember(store.getState(), ben.id).credit).toEqual([{ holderId: ana.id, amountMinor: 4650 }]);
        await dispatch(undo);
        expect(shareOf(stored(power), ben.id).payments).toMatchObject([{ source: null, amountMinor: 4650 }]);
        expect([creditOf(ben), books().credits]).toEqual([[], []]);
    });

    it("another payer leaves a transfer as large as it was", async () => {
        const transfer = from(chi, ana);
        await dispatch(app.settle(transfer, paying(5000)));
        await dispatch((await edit(power, { payerId: chi.id })).pending.proceed);
        expect([transferIn(books(), transfer.transferId).amountMinor, creditOf(chi)]).toEqual([5000, [5000]]);
    });

    it("a deleted transfer does not come back as paid to somebody else", async () => {
        const transfer = from(chi, ana);
        await dispatch(app.settle(transfer, paying(4650)));
        const { undo } = await dispatch(app.deleteTransfer(transfer));
        await edit(power, { payerId: ben.id });
        expect((await dispatch(undo)).refusal).toEqual({ code: "payerChanged" });
    });

    it("a set-off follows its transfer's day", async () => {
        const transfer = from(ben, ana);
        await dispatch(app.settle(transfer, { ...paying(1650), paidOn: "2026-03-01" }));
        await dispatch(app.editTransfer(transfer, paying(1650)));
        expect(statementOf(books(), ben.id, { to: "2025-12-31" }).closingMinor).toBe(0);
    });

    it("undoing a larger amount reopens the share that it paid", async () => {
        const transfer = from(chi, ana);
        await dispatch(app.settle(transfer, paying(4650)));
        const older = await add(4000, { payerId: ana.id, dueDate: "2025-02-01" });
        await dispatch((await dispatch(app.editTransfer(transfer, paying(5650)))).undo);
        expect([due(older, chi), due(power, chi)]).toEqual([1000, 0]);
    });
});

describe("credit", () => {
    const alone = { between: [ben] };
    let transfer, first, next;
    beforeEach(async () => {
        first = await add(487_333, alone);
        await dispatch(app.settle((transfer = from(ben)), paying(500_000)));
        next = await add(75_000, alone);
    });

    it("pays the next share, and its transfer is found by what really arrived", () => {
        expect([due(next, ben), creditOf(ben)]).toEqual([62_333, []]);
        const found = queryHistory(
            app.selectHistoryIndex(store.getState()),
            { text: "500,000" },
            { members, subjects: [], currencyDecimals: 0 }
        );
        expect(found).toMatchObject([{ amountMinor: 500_000, credit: { amountMinor: 12_667 } }]);
    });

    it("comes back when the share is lowered, the use is taken back or the bill is deleted", async () => {
        const use = shareOf(next, ben.id).payments[0];
        for (const [act, left] of [
            [() => edit(next, { amountMinor: 10_000 }), 2667],
            [() => dispatch(app.deletePayment(next.id, use.id)), 12_667],
            [() => dispatch(app.deleteBill(next.id)), 12_667],
        ]) {
            const { undo } = await act();
            expect(creditOf(ben)).toEqual([left]);
            await dispatch(undo);
            expect([due(next, ben), creditOf(ben)]).toEqual([62_333, []]);
        }
    });

    it("opens its shares again, after a question, when its transfer is lowered or deleted", async () => {
        for (const [write, reopened, dues] of [
            [app.editTransfer(transfer, paying(490_000)), 10_000, [0, 72_333]],
            [app.editTransfer(transfer, paying(400_000)), 12_667, [87_333, 75_000]],
            [app.deleteTransfer(transfer), 12_667, [487_333, 75_000]],
        ]) {
            const asked = await dispatch(write);
            expect(told(asked)).toEqual([["opensAgain", ben.id, reopened]]);
            const { undo } = await dispatch(asked.pending.proceed);
            expect([due(first, ben), due(next, ben)]).toEqual(dues);
            await dispatch(undo);
            expect([due(first, ben), due(next, ben), transferIn(books(), transfer.transferId).amountMinor]).toEqual([
                0, 62_333, 500_000,
            ]);
        }
    });
});

describe("twelve payments of 95.00 ahead of a bill of 1,090.00", () => {
    beforeEach(async () => {
        for (let month = 0; month < 12; month++) await dispatch(app.settle(from(ben), paying(9500)));
    });

    it("leave 50.00, which can be paid back but never goes below zero", async () => {
        await add(109_000, { between: [ben] });
        expect([creditOf(ben), statementOf(books(), ben.id).closingMinor]).toEqual([[5000], -5000]);
        expect((await dispatch(app.payBack(from(ben), paying(5001)))).refusal.code).toBe("moreThanCredit");
        await dispatch(app.payBack(from(ben), paying(5000)));
        expect([creditOf(ben), statementOf(books(), ben.id).closingMinor]).toEqual([[], 0]);
    });

    it("pay nothing that is owed to someone else, or where the keeper spares them", async () => {
        const bills = [await add(400, { payerId: ana.id }), await add(400, { sparesCredit: true })];
        expect(bills.map((bill) => due(bill, ben))).toEqual([100, 100]);
    });

    it("keep their member from being deleted, and cannot be deleted once paid back", async () => {
        expect((await dispatch(app.deleteRecord({ memberId: ben.id }))).refusal.code).toBe("memberHasCredit");
        await dispatch(app.payBack(from(ben), paying(114_000)));
        expect(
            (await dispatch(app.deleteTransfer({ transferId: books().credits[0].id, memberId: ben.id }))).refusal.code
        ).toBe("creditPaidBack");
    });

    it("must add up in a backup", async () => {
        const file = JSON.parse((await dispatch(app.exportBackup())).text);
        file.credits.pop();
        expect(readBackup(JSON.stringify(file)).fault).toMatchObject({
            table: "members",
            row: 2,
            refusal: { code: "creditMiscounted" },
        });
    });
});
