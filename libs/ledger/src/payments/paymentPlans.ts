import { dueOnShare, isMoney } from "../bills/standing";
import { differenceOf, onBill, recordChange } from "../changes/record";
import { dayField, whenValid } from "../records/fields";
import { findById } from "../core/lists";
import { accept, type Outcome, type Refusal, refuse, type Stamp } from "../core/outcome";
import {
    type Bill,
    type Books,
    type ChangeStep,
    type Day,
    type Directory,
    type Payment,
    type PaymentInput,
    paymentInputSchema,
    type Share,
} from "../records";
import { newPayment, partsWhere, type PaymentPart, withoutPayments, withPayment } from "./parts";

/** The most that this payment can be: what is due, and what it already covers if it is being edited. */
export function roomFor(share: Share, paymentId: string): number {
    return dueOnShare(share) + (findById(share.payments, paymentId)?.amountMinor ?? 0);
}

export const moreThanDueRefusal = (amountMinor: number, dueMinor: number): Refusal | null =>
    amountMinor > dueMinor ? { code: "moreThanDue", dueMinor } : null;

export const fitRefusal = (share: Share, payment: Payment): Refusal | null =>
    moreThanDueRefusal(payment.amountMinor, roomFor(share, payment.id));

/** Adds the payment, or edits the one with its id. */
export function planPayment(
    bill: Bill,
    { id, shareId }: { id: string; shareId: string },
    input: PaymentInput,
    directory: Directory,
    stamp: Stamp
): Outcome {
    const share = findById(bill.shares, shareId);
    if (!share) return refuse({ code: "gone" });
    return whenValid(paymentInputSchema, input, (terms) => {
        const stored = findById(share.payments, id);
        if (stored && !isMoney(stored)) return refuse({ code: "notMoney" });
        const payment = stored ? { ...stored, ...terms } : newPayment({ id, ...terms }, stamp);
        const refusal = fitRefusal(share, payment);
        if (refusal) return refuse(refusal);
        const bills = [withPayment(bill, share, payment)];
        if (!stored) return accept({ bills });

        const difference = differenceOf<PaymentInput>(stored, terms);
        if (!difference) return accept({});
        const step: ChangeStep = {
            kind: "paymentEdited",
            ...onBill(bill),
            memberId: share.memberId,
            paymentId: id,
            ...difference,
        };
        return accept({ bills, changes: [recordChange(bill.householdId, [step], directory, stamp)] });
    });
}

/** Pays whatever is still due on the given shares. */
export function planFullPayment(bill: Bill, shareIds: readonly string[], day: Day, stamp: Stamp): Outcome {
    return whenValid(dayField, day, (paidOn) => {
        let paid = bill;
        for (const share of bill.shares) {
            const amountMinor = shareIds.includes(share.id) ? dueOnShare(share) : 0;
            if (amountMinor === 0) continue;
            paid = withPayment(paid, share, newPayment({ amountMinor, paidOn }, stamp));
        }
        return accept(paid === bill ? {} : { bills: [paid] });
    });
}

/** Removes payments and credit without a record: for Undo straight after they were added. */
export function planWithdrawal({ bills, credits }: Books, paymentIds: ReadonlySet<string>): Outcome {
    if (bills.length + credits.length === 0) return refuse({ code: "billGone" });
    return accept({
        bills: bills.map((bill) => withoutPayments(bill, paymentIds)),
        ...(credits[0] && { deleted: { credits: credits.map(({ id }) => id) } }),
    });
}

export const deletionOf = ({ bill, share, payment }: PaymentPart): ChangeStep => ({
    kind: "paymentDeleted",
    ...onBill(bill),
    memberId: share.memberId,
    creditorId: bill.payerId,
    payment,
});

export function planPaymentDeletion(bill: Bill, paymentId: string, directory: Directory, stamp: Stamp): Outcome {
    const [part] = partsWhere([bill], ({ id }) => id === paymentId);
    if (!part || part.payment.source === "own") return refuse({ code: part ? "ownShare" : "gone" });
    return accept({
        bills: [withoutPayments(bill, new Set([paymentId]))],
        changes: [recordChange(bill.householdId, [deletionOf(part)], directory, stamp)],
    });
}
