import { arrearsOf, partsWhere, queryHistory, readBackup, statementOf, totalsOf, transferIn } from "@splitter/ledger";
import { billIn, directory, flat, nextId, snapshotOf, inputOf } from "@splitter/ledger/testing";
import { openRepository, readSnapshot } from "@splitter/storage";
import { openNodeDriver } from "@splitter/storage/testing";
import * as fc from "fast-check";
import { expect, it } from "vitest";
import * as app from ".";
import { openStore, shownBy } from "./testing/openStore";

const TODAY = "2025-06-01";
const { members, categories } = directory;
const nth = (items, number) => items[number % items.length];
const monthAt = (number) => nth(["2024-11", "2024-12", "2025-01", "2025-02"], number);
const paying = (amountMinor, number) => ({ amountMinor, paidOn: `${monthAt(number)}-15`, note: null });

const creditorAt = (number) => nth([null, members[0].id, members[1].id, members[0].id, members[1].id], number);
function partiesAt(number) {
    const [memberId, creditorId] = [nth(members, number).id, creditorAt(number >> 2)];
    return {
        transferId: nextId(),
        householdId: flat.id,
        memberId,
        creditorId: creditorId === memberId ? null : creditorId,
    };
}

function inputFrom(amountMinor, number) {
    const between = members.filter((_, index) => ((number % 7) + 1) & (1 << index));
    return inputOf(
        billIn(monthAt(number), {
            amountMinor,
            between,
            payerId: creditorAt(number >> 5),
            categoryId: nth(categories, number >> 3).id,
        })
    );
}

/** Each gives a write from what is stored and two random numbers, or nothing if it has nothing to act on. */
const STEPS = {
    add: (_, amount, number) => app.addBill({ id: nextId(), householdId: flat.id }, inputFrom(amount * 3, number)),
    edit: ({ bill }, amount, number) =>
        bill && app.editBill(bill.id, { terms: inputFrom(amount * 4, number >> 2), seenUpdatedAt: bill.updatedAt }),
    pay: ({ bill }, amount, number) =>
        bill &&
        app.savePayment(
            { id: nextId(), billId: bill.id, shareId: nth(bill.shares, number).id },
            paying(amount, number)
        ),
    payAll: ({ bill }) =>
        bill &&
        app.payInFull(
            bill.id,
            bill.shares.map(({ id }) => id),
            TODAY
        ),
    settle: (_, amount, number) => app.settle(partiesAt(number), paying(amount, number)),
    setOff: (_, amount, number) =>
        app.settle({ ...partiesAt(0), creditorId: members[1].id }, paying(amount % 2, number)),
    payBack: ({ held }, amount, number) =>
        held && app.payBack({ ...partiesAt(0), ...held }, paying(1 + (amount >> 3), number)),
    useCredit: ({ held }) => held && app.applyCredit(held),
    editTransfer: ({ transfer }, amount, number) => transfer && app.editTransfer(transfer, paying(amount, number)),
    deleteTransfer: ({ transfer }) => transfer && app.deleteTransfer(transfer),
    changePayer: ({ bill }, _, number) =>
        bill &&
        app.editBill(bill.id, {
            terms: inputOf(bill, { payerId: creditorAt(number >> 4) }),
            seenUpdatedAt: bill.updatedAt,
        }),
    editPayment: ({ paid }, amount, number) => paid && app.savePayment(paid, paying(amount, number)),
    deletePayment: ({ paid }) => paid && app.deletePayment(paid.billId, paid.id),
    deleteBill: ({ bill }) => bill && app.deleteBill(bill.id),
    undoChange: ({ change }) => change && app.undoChange(change),
    undoLast: ({ undo }) => undo,
    erase: ({ change }) => change && app.eraseDeleted(change),
};

async function expectAgreement(state, driver) {
    const total = async (sql, ...parameters) =>
        (await driver.query(`SELECT coalesce((${sql}), 0) AS total`, parameters))[0].total;
    const billed = await total("SELECT sum(amountMinor) FROM bills");
    const paid = await total("SELECT sum(amountMinor) FROM payments");
    const credit = (kind, id = "%") =>
        total("SELECT sum(amountMinor) FROM credits WHERE kind = ? AND memberId LIKE ?", kind, id);
    const paidFrom = (source, id = "%") =>
        total(
            "SELECT sum(amountMinor) FROM payments JOIN shares ON shareId = shares.id WHERE coalesce(source, 'money') = ? AND memberId LIKE ?",
            source,
            id
        );
    const unevenSetOffs =
        await driver.query(`SELECT transferId FROM payments JOIN shares ON shareId = shares.id JOIN bills ON billId = bills.id WHERE source = 'setOff'
        GROUP BY transferId HAVING sum(iif(memberId < payerId, 1, -1) * payments.amountMinor) <> 0`);
    expect(unevenSetOffs).toEqual([]);
    expect(await total("SELECT sum(shareMinor) FROM shares")).toBe(billed);
    expect(
        await total(
            "SELECT count(*) FROM shares WHERE shareMinor < (SELECT sum(amountMinor) FROM payments WHERE shareId = shares.id)"
        )
    ).toBe(0);

    const history = (filter) =>
        totalsOf(
            queryHistory(app.selectHistoryIndex(state, flat.id), filter, {
                members,
                subjects: [],
                today: TODAY,
                currencyDecimals: 2,
            })
        );
    expect(arrearsOf(app.selectDues(state, flat.id), TODAY).unpaidMinor).toBe(billed - paid);
    expect(history({})).toMatchObject({
        billedMinor: billed,
        paidMinor: paid,
        paymentsMinor: (await paidFrom("money")) + (await credit("kept")),
        dueMinor: billed - paid,
    });

    for (const { id } of members) {
        const chargedMinor = await total("SELECT sum(shareMinor) FROM shares WHERE memberId = ?", id);
        const paidMinor = await total(
            "SELECT sum(amountMinor) FROM payments JOIN shares ON shareId = shares.id WHERE memberId = ?",
            id
        );
        const dueMinor = chargedMinor - paidMinor;
        const [onShares, paidBackMinor] = [await paidFrom("money", id), await credit("paidBack", id)];
        const paidIn = onShares + (await credit("kept", id));
        const held = app.selectMember(state, id).credit.map(({ amountMinor }) => amountMinor);
        const creditMinor = held.reduce((sum, minor) => sum + minor, 0);
        expect(held.filter((minor) => minor <= 0)).toEqual([]);
        expect(paidIn - paidBackMinor).toBe(onShares + (await paidFrom("credit", id)) + creditMinor);
        expect(statementOf(app.selectBooks(state, flat.id), id)).toMatchObject({
            chargedMinor,
            paidMinor: paidIn,
            paidBackMinor,
            closingMinor: dueMinor - creditMinor,
        });
        expect(history({ memberId: id })).toMatchObject({
            billedMinor: chargedMinor,
            paymentsMinor: paidIn,
            dueMinor,
        });
        expect(
            arrearsOf(
                app.selectDues(state).filter(({ memberId }) => memberId === id),
                TODAY
            ).unpaidMinor
        ).toBe(dueMinor);
    }

    const cells = await driver.query(
        "SELECT substr(periodEnd, 1, 7) || categoryId AS cell, sum(amountMinor) AS spent FROM bills GROUP BY 1"
    );
    const table = [...app.selectSpendingBook(state, flat.id).months].flatMap(([month, { byCategory }]) =>
        [...byCategory].map(([id, { spentMinor }]) => [month + id, spentMinor])
    );
    expect(Object.fromEntries(table)).toEqual(Object.fromEntries(cells.map(({ cell, spent }) => [cell, spent])));
}

it("keeps home, History, the statements, the spending table and the database in agreement", async () => {
    const steps = fc.array(
        fc.tuple(
            fc.constantFrom("add", "add", "add", "pay", "settle", ...Object.keys(STEPS)),
            fc.integer({ min: 1, max: 5000 }),
            fc.nat(9999)
        ),
        { minLength: 30, maxLength: 50 }
    );
    const succeeded = new Set();
    const property = fc.asyncProperty(steps, async (sequence) => {
        const driver = openNodeDriver();
        const repository = await openRepository(driver);
        await repository.replaceAll(snapshotOf());
        const store = await openStore(repository);
        let undo;
        for (const [name, amount, number] of sequence) {
            const { bills, changes, credits, members: holders } = await readSnapshot(repository);
            const held = nth(
                holders.flatMap(({ id, credit }) =>
                    credit.map(({ holderId }) => ({ memberId: id, creditorId: holderId }))
                ),
                number
            );
            const transferId = nth(
                [
                    ...credits.map(({ id }) => id),
                    ...partsWhere(bills, (payment) => payment.transferId).map(({ payment }) => payment.transferId),
                ],
                number
            );
            const transfer = transferId && transferIn({ bills, credits }, transferId);
            const payments = bills.flatMap((bill) =>
                bill.shares.flatMap((share) =>
                    share.payments.map(({ id }) => ({ id, billId: bill.id, shareId: share.id }))
                )
            );
            const write = STEPS[name](
                {
                    bill: nth(bills, number),
                    paid: nth(payments, number),
                    change: nth(changes, number),
                    undo,
                    held,
                    transfer,
                },
                amount,
                number
            );
            const asked = write && (await store.dispatch(write));
            const outcome = asked?.pending ? await store.dispatch(asked.pending.proceed) : asked;
            expect(outcome?.refusal?.code).not.toBe("storageFailed");
            if (outcome?.ok) succeeded.add(name);
            undo = outcome?.undo;
            await expectAgreement(store.getState(), driver);
        }
        expect(await shownBy(store)).toEqual(await shownBy(await openStore(repository)));
        const { settings: _settings, ...records } = await readSnapshot(repository);
        expect(readBackup((await store.dispatch(app.exportBackup())).text)).toMatchObject({
            backup: { snapshot: records },
        });
        await driver.close();
    });
    await fc.assert(property, { seed: 13, endOnFailure: true, numRuns: 80 });
    expect(succeeded).toEqual(new Set(Object.keys(STEPS)));
});
