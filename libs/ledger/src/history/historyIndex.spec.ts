import * as fc from "fast-check";
import { expect, it } from "vitest";
import {
    balancesByMember,
    compareText,
    groupBy,
    groupByMonth,
    indexHistory,
    indexPiece,
    joinIndex,
    newestFirst,
    partsWhere,
    queryHistory,
    readBackup,
    statementOf,
    sumOf,
    totalOfParts,
    writeBackup,
} from "..";
import {
    ana,
    ben,
    billIn,
    chi,
    CREATED,
    flat,
    idOf,
    nextId,
    paidByTransfers,
    plainPayment,
    seededHistory,
} from "../testing";

const members = [ana, ben, chi];
const context = { today: "2025-04-01", currencyDecimals: 2, members, subjects: [] };
const facts = {
    amountMinor: fc.integer({ min: 1, max: 12 }),
    paidOn: fc.constantFrom("2025-01-31", "2025-02-28", "2025-03-05"),
    note: fc.constantFrom(null, "Cash", "Bank"),
};
const payment = fc.record({
    ...facts,
    transferId: fc.constantFrom(null, idOf(7), idOf(8)),
    source: fc.constantFrom(null, null, "setOff", "own"),
});
const bill = fc
    .tuple(
        fc.constantFrom("2025-01", "2025-02", "2025-03"),
        fc.constantFrom(flat.id, idOf(2)),
        fc.shuffledSubarray(members, { minLength: 1 }),
        fc.array(fc.array(payment, { maxLength: 2 }), { minLength: 3, maxLength: 3 })
    )
    .map(([month, householdId, between, paid]) => {
        const made = billIn(month, { householdId, between });
        for (const [at, share] of made.shares.entries())
            share.payments = paid[at].map((given) => ({ ...plainPayment, id: nextId(), ...given }));
        return made;
    });
const credit = fc
    .record(facts)
    .map((given) => ({ id: idOf(7), householdId: flat.id, memberId: ana.id, holderId: null, kind: "kept", ...given }));
const books = fc.record({
    bills: fc.array(bill, { maxLength: 8 }).map((bills) => bills.sort(newestFirst)),
    credits: fc.array(credit, { maxLength: 1 }),
});
const forAllBooks = (check) => fc.assert(fc.property(books, check), { seed: 18, numRuns: 200 });
const keysOf = (entries) => entries.map(({ key }) => key);

it("makes one row of each single payment, and of each transfer's day, member and source", () => {
    forAllBooks(({ bills }) => {
        const rows = groupBy(
            partsWhere(bills, () => true),
            ({ share, payment: { id, transferId, paidOn, source } }) =>
                transferId ? [transferId, paidOn, share.memberId, source].join() : id
        );
        const index = indexHistory(bills);
        const cash = keysOf(queryHistory(index, { kind: "payment", text: "cash" }, context));
        expect(index.payments).toHaveLength(rows.size);
        for (const parts of rows.values()) {
            const entry = index.payments.find(({ key }) => key === parts[0].payment.id);
            expect(entry.parts.map((part) => part.payment)).toEqual(parts.map((part) => part.payment));
            expect(entry.amountMinor).toBe(totalOfParts(parts));
            expect(cash.includes(entry.key)).toBe(parts.some((part) => part.payment.note === "Cash"));
        }
    });
});

it("joins several households' pieces in order, and leaves them fit to be joined again", () => {
    forAllBooks(({ bills, credits }) => {
        const households = [...groupBy(bills, ({ householdId }) => householdId).values()];
        const piecesOf = () => households.flatMap(groupByMonth).map((month) => indexPiece(month.bills));
        const pieces = piecesOf();
        expect(keysOf(joinIndex(pieces, credits).bills)).toEqual(bills.map(({ id }) => id));
        expect(joinIndex(pieces, credits)).toEqual(joinIndex(piecesOf(), credits));
    });
});

it("keeps a set-off beside its transfer, ahead of the day's single payments", () => {
    const [made, paidOn] = [billIn("2025-01", { between: members }), "2025-02-03"];
    const paid = (id, transferId, source = null) => ({
        ...plainPayment,
        id,
        amountMinor: 1,
        paidOn,
        transferId,
        source,
    });
    made.shares[0].payments = [paid("single", null), paid("first", idOf(7))];
    made.shares[1].payments = [paid("second", idOf(8))];
    made.shares[2].payments = [paid("its set-off", idOf(7), "setOff")];
    expect(keysOf(indexHistory([made]).payments)).toEqual(["first", "its set-off", "second", "single"]);
});

it("orders entries as a plain stable sort does", () => {
    forAllBooks(({ bills, credits }) => {
        const index = indexHistory(bills, credits);
        const sorted = (compare) => keysOf([...index.payments, ...index.bills].sort(compare));
        const inOrder = (order) => keysOf(queryHistory(index, { order }, context));
        const newest = sorted((left, right) => compareText(right.day, left.day));
        expect(inOrder("oldest").reverse()).toEqual(newest);
        expect(inOrder("newest")).toEqual(newest);
        expect(inOrder("largest")).toEqual(sorted((left, right) => right.amountMinor - left.amountMinor));
        expect(inOrder("smallest")).toEqual(sorted((left, right) => left.amountMinor - right.amountMinor));
    });
});

it("finds each member's shares wherever they stand in a bill", () => {
    forAllBooks(({ bills }) => {
        for (const { id } of members) {
            const shares = bills.flatMap((each) => each.shares).filter(({ memberId }) => memberId === id);
            const chargedMinor = sumOf(shares, (share) => share.shareMinor);
            const paidMinor = totalOfParts(partsWhere(bills, (_, share) => share.memberId === id));
            const dueMinor = chargedMinor - paidMinor;
            const listed = queryHistory(indexHistory(bills), { kind: "bill", memberId: id }, context);
            expect(balancesByMember(bills).get(id)).toEqual(shares[0] && { chargedMinor, paidMinor, dueMinor });
            expect(statementOf({ bills, credits: [] }, id)).toMatchObject({ chargedMinor, closingMinor: dueMinor });
            expect(sumOf(listed, (entry) => entry.dueMinor)).toBe(dueMinor);
        }
    });
});

it("agrees with the recount on a history that is paid by transfers to its payers", () => {
    const history = paidByTransfers(seededHistory({ seed: 18, bills: 60 }));
    const bills = [...history.bills].sort(newestFirst);
    expect(readBackup(writeBackup(history, CREATED)).ok).toBe(true);
    expect(indexHistory(bills).payments.some(({ parts }) => parts.length > 1)).toBe(true);
    for (const [memberId, { dueMinor }] of balancesByMember(bills))
        expect(statementOf({ bills, credits: [] }, memberId).closingMinor).toBe(dueMinor);
});
