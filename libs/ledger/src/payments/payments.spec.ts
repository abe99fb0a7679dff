import { describe, expect, it } from "vitest";
import { dueOnBill, dueOnShare, planFullPayment, planPayment, planTransfer, shareStatus } from "..";
import { ana, billOf, directory, idOf, nextId, stamp } from "../testing";

const terms = (amountMinor) => ({ amountMinor, paidOn: "2025-02-03", note: null });
const pay = (bill, amountMinor, id = nextId()) =>
    planPayment(bill, { id, shareId: bill.shares[0].id }, terms(amountMinor), directory, stamp);
const standingOf = ({ shares: [share] }) => [shareStatus(share), dueOnShare(share)];

describe("payments", () => {
    it("move a share from unpaid through partial to paid, and no further", () => {
        const unpaid = billOf();
        const [partial] = pay(unpaid, 1500).writes.bills;
        const [paid] = pay(partial, 2500).writes.bills;
        expect([unpaid, partial, paid].map(standingOf)).toEqual([
            ["unpaid", 4000],
            ["partial", 2500],
            ["paid", 0],
        ]);
        expect(pay(partial, 2501).refusal).toEqual({ code: "moreThanDue", dueMinor: 2500 });
        expect(pay(paid, 1).refusal).toEqual({ code: "moreThanDue", dueMinor: 0 });
        expect(pay(unpaid, 0).refusal).toEqual({ code: "notPositive" });
    });

    it("can be edited up to the share, which is recorded and keeps their transfer", () => {
        const bill = billOf({ paid: [{ id: idOf(7), amountMinor: 1500, paidOn: "2025-02-03", transferId: idOf(8) }] });
        const { bills, changes } = pay(bill, 4000, idOf(7)).writes;
        expect(bills[0].shares[0].payments).toMatchObject([{ id: idOf(7), ...terms(4000), transferId: idOf(8) }]);
        expect([changes[0].steps[0].before, changes[0].steps[0].after]).toEqual([
            { amountMinor: 1500 },
            { amountMinor: 4000 },
        ]);
        expect(pay(bill, 4001, idOf(7)).refusal).toEqual({ code: "moreThanDue", dueMinor: 4000 });
    });

    it("pay everyone in full, skipping a zero share, which counts as paid", () => {
        const bill = billOf({ amountMinor: 2, paid: [1] });
        expect(shareStatus(bill.shares[2])).toBe("paid");
        const [paid] = planFullPayment(
            bill,
            bill.shares.map(({ id }) => id),
            "2025-02-03",
            stamp
        ).writes.bills;
        expect(paid.shares.map((share) => share.payments.length)).toEqual([1, 1, 0]);
        expect(dueOnBill(paid)).toBe(0);
    });
});

const owing = (amountMinor, dueDate) => billOf({ between: [ana], amountMinor, dueDate });
const transfer = (bills, amountMinor) =>
    planTransfer({ transferId: idOf(8), memberId: ana.id, creditorId: null }, terms(amountMinor), bills, stamp);
const amountsPaid = ({ writes }) => writes.bills.map((bill) => bill.shares[0].payments[0].amountMinor);

describe("a transfer", () => {
    const bills = [owing(200_000, "2025-03-01"), owing(312_500, null), owing(45_000, "2025-02-15")];

    it("pays the earliest due first, and touches no bill that it does not reach", () => {
        expect(amountsPaid(transfer(bills, 500_000))).toEqual([312_500, 45_000, 142_500]);
        expect(amountsPaid(transfer(bills, 100))).toEqual([100]);
    });

    it("keeps what exceeds the debt as credit", () => {
        expect(transfer(bills, 557_501).writes.credits).toMatchObject([{ kind: "kept", amountMinor: 1 }]);
    });

    it("may pass the limit for one bill", () => {
        expect(amountsPaid(transfer([owing(1e8, null), owing(1e8, null)], 2e8))).toEqual([1e8, 1e8]);
    });
});
