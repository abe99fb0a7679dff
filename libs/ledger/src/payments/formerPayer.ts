import { isMoney } from "../bills/standing";
import { findById, withItem } from "../core/lists";
import { accept, type Outcome, refuse, type Stamp, type Writes } from "../core/outcome";
import type { Books, ChangeStep, Credit } from "../records";
import { partsWhere, type PaymentPart } from "./parts";

// A bill's new payer owes nothing on it. What they had paid to the former payer did change hands, so it becomes credit.

type KeptStep = Extract<ChangeStep, { kind: "creditKept" }>;

export function paidToFormerPayers({ bills = [] }: Writes, stored: Books): PaymentPart[] {
    const payers = new Map(bills.map(({ id, payerId }) => [id, payerId]));
    return partsWhere(
        stored.bills.filter(({ id, payerId }) => payerId && payers.has(id)),
        (payment, share, bill) => isMoney(payment) && share.memberId === payers.get(bill.id)
    );
}

export function keptAsCredit(
    parts: readonly PaymentPart[],
    stored: readonly Credit[],
    { newId }: Stamp
): { credits: Credit[]; steps: KeptStep[] } {
    let credits: Credit[] = [];
    const steps = parts.map(({ bill, share: { memberId }, payment }): KeptStep => {
        const { amountMinor, paidOn, note } = payment;
        const id = payment.transferId ?? newId();
        const credit = findById([...credits, ...stored], id) ?? {
            id,
            householdId: bill.householdId,
            memberId,
            holderId: bill.payerId,
            kind: "kept",
            amountMinor: 0,
            paidOn,
            note,
        };
        credits = withItem(credits, { ...credit, amountMinor: credit.amountMinor + amountMinor });
        return { kind: "creditKept", transferId: id, memberId, amountMinor };
    });
    return { credits, steps };
}

export function planKeptCreditReturn({ transferId, amountMinor }: KeptStep, stored: readonly Credit[]): Outcome {
    const credit = findById(stored, transferId);
    if (!credit || credit.amountMinor < amountMinor) return refuse({ code: "notLatestEdit" });
    return credit.amountMinor === amountMinor
        ? accept({ deleted: { credits: [transferId] } })
        : accept({ credits: [{ ...credit, amountMinor: credit.amountMinor - amountMinor }] });
}
