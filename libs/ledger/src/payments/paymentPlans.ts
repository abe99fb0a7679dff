import { dueOnShare } from "../bills/standing";
import { differenceOf, onBill, recordChange } from "../changes/record";
import { dayField, whenValid } from "../records/fields";
import { findById, withItem } from "../core/lists";
import { accept, type Outcome, type Refusal, refuse, type Stamp } from "../core/outcome";
import {
    type Bill,
    type ChangeStep,
    type Day,
    type Directory,
    type Payment,
    type PaymentInput,
    paymentInputSchema,
    type Share,
} from "../records";

/** The most that this payment can be: what is due, and what it already covers if it is being edited. */
export function roomFor(share: Share, paymentId: string): number {
    return dueOnShare(share) + (findById(share.payments, paymentId)?.amountMinor ?? 0);
}

export const moreThanDueRefusal = (amountMinor: number, dueMinor: number): Refusal | null =>
    amountMinor > dueMinor ? { code: "moreThanDue", dueMinor } : null;

export const fitRefusal = (share: Share, payment: Payment): Refusal | null =>
    moreThanDueRefusal(payment.amountMinor, roomFor(share, payment.id));

export function newPayment(
    given: Pick<Payment, "amountMinor" | "paidOn"> & Partial<Payment>,
    { now, newId }: Stamp
): Payment {
    return { id: given.id ?? newId(), note: null, transferId: null, recordedAt: now, ...given };
}

export function withPayment(bill: Bill, share: Share, payment: Payment): Bill {
    return { ...bill, shares: withItem(bill.shares, { ...share, payments: withItem(share.payments, payment) }) };
}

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

export function withoutPayments(bill: Bill, paymentIds: ReadonlySet<string>): Bill {
    const kept = (payment: Payment): boolean => !paymentIds.has(payment.id);
    return { ...bill, shares: bill.shares.map((share) => ({ ...share, payments: share.payments.filter(kept) })) };
}

/** Removes payments without a record: for Undo straight after they were added. */
export function planPaymentWithdrawal(bills: readonly Bill[], paymentIds: ReadonlySet<string>): Outcome {
    return bills.length > 0
        ? accept({ bills: bills.map((bill) => withoutPayments(bill, paymentIds)) })
        : refuse({ code: "billGone" });
}

export function planPaymentDeletion(
    bills: readonly Bill[],
    paymentIds: ReadonlySet<string>,
    directory: Directory,
    stamp: Stamp
): Outcome {
    const steps = bills.flatMap((bill) =>
        bill.shares.flatMap(({ memberId, payments }) =>
            payments
                .filter(({ id }) => paymentIds.has(id))
                .map((payment): ChangeStep => ({ kind: "paymentDeleted", ...onBill(bill), memberId, payment }))
        )
    );
    if (!bills[0] || steps.length === 0) return refuse({ code: "gone" });
    return accept({
        bills: bills.map((bill) => withoutPayments(bill, paymentIds)),
        changes: [recordChange(bills[0].householdId, steps, directory, stamp)],
    });
}
