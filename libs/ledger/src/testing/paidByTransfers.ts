import { keyOfParties } from "../payments/credit";
import type { Bill, Payment, Share, Snapshot } from "../records";
import { nextId, plainPayment } from "./builders";

/** The same history, but members pay most providers, and each is repaid for a month in one transfer from everyone. */
export function paidByTransfers(history: Snapshot): Snapshot {
    const [first, second] = history.members;
    const payers = new Map(history.categories.map(({ id }, at) => [id, [first, first, second][at]?.id]));
    const transfers = new Map<string, Pick<Payment, "transferId" | "paidOn" | "note">>();

    function paymentsOf({ id, memberId, shareMinor, payments: [paid] }: Share, bill: Bill): Payment[] {
        const whole = {
            ...plainPayment,
            id: paid?.id ?? nextId(),
            amountMinor: shareMinor,
            recordedAt: bill.createdAt,
        };
        if (memberId === bill.payerId) return [{ ...whole, paidOn: bill.periodEnd, source: "own" }];
        if (!paid) return [];
        const key = bill.periodEnd + keyOfParties(memberId, bill.payerId);
        if (!transfers.has(key)) transfers.set(key, { transferId: id, paidOn: paid.paidOn, note: paid.note });
        return [{ ...whole, ...transfers.get(key) }];
    }

    const bills = history.bills
        .map((bill) => ({ ...bill, payerId: payers.get(bill.categoryId) ?? null }))
        .map((bill) => ({
            ...bill,
            shares: bill.shares.map((share) => ({ ...share, payments: paymentsOf(share, bill) })),
        }));
    return { ...history, bills };
}
