import { isMoney } from "../bills/standing";
import { differenceOf, recordChange } from "../changes/record";
import { findById } from "../core/lists";
import { compareText } from "../core/text";
import { accept, type Outcome, refuse, type Stamp, type Writes } from "../core/outcome";
import {
    type Bill,
    type Books,
    type ChangeStep,
    type Credit,
    type Directory,
    type Payment,
    type PaymentInput,
    transferInputSchema,
} from "../records";
import { whenValid } from "../records/fields";
import { creditWith, type Parties } from "./credit";
import { earliestDueFirst, fillShares, type OpenShare, owedBetween, owedInReturn, totalDue } from "./debts";
import { billsWith, lowered, newPayment, partsWhere, type PaymentPart, totalOfParts } from "./parts";
import { deletionOf } from "./paymentPlans";

/** Money that moved once: its payments and whatever of it was kept as credit, or else credit that was paid back. */
export interface Transfer extends Parties, PaymentInput {
    transferId: string;
    householdId: string;
    parts: PaymentPart[];
    /** Both sides of the set-off that was made with it. */
    setOffs: PaymentPart[];
    credit: Credit | undefined;
}

export type TransferIdentity = Parties & Pick<Transfer, "transferId" | "householdId">;

export function transferIn({ bills, credits }: Books, transferId: string): Transfer | undefined {
    const all = partsWhere(bills, (payment) => payment.transferId === transferId).sort(earliestDueFirst);
    const parts = all.filter(({ payment }) => isMoney(payment));
    const [credit, first] = [findById(credits, transferId), parts[0] ?? all[0]];
    const about =
        credit ??
        (first && {
            ...first.payment,
            householdId: first.bill.householdId,
            memberId: first.share.memberId,
            holderId: first.bill.payerId,
        });
    if (!about) return undefined;
    const { householdId, memberId, holderId: creditorId, paidOn, note } = about;
    const amountMinor = totalOfParts(parts) + (credit?.amountMinor ?? 0);
    return {
        transferId,
        householdId,
        memberId,
        creditorId,
        amountMinor,
        paidOn,
        note,
        parts,
        credit,
        setOffs: all.filter(({ payment }) => !isMoney(payment)),
    };
}

/** Fills the open shares in order. Where the transfer already has a part on one, that part grows. */
function paying(open: readonly OpenShare[], given: PaymentInput & Partial<Payment>, stamp: Stamp): PaymentPart[] {
    return fillShares(given.amountMinor, open)
        .filter(({ paysMinor }) => paysMinor > 0)
        .map(({ bill, share, paysMinor }) => {
            const part = share.payments.find((payment) => payment.transferId === given.transferId && isMoney(payment));
            return {
                bill,
                share,
                payment: newPayment({ ...part, ...given, amountMinor: paysMinor + (part?.amountMinor ?? 0) }, stamp),
            };
        });
}

const creditOf = (
    { transferId, householdId, memberId, creditorId }: TransferIdentity,
    kind: Credit["kind"],
    input: PaymentInput
): Credit => ({
    id: transferId,
    householdId,
    memberId,
    holderId: creditorId,
    kind,
    ...input,
});

/** What a set-off leaves open of the member's shares, for money to pay. */
export function leftAfterSetOff(owed: readonly OpenShare[], setOffMinor: number): OpenShare[] {
    return fillShares(setOffMinor, owed)
        .map(({ paysMinor, ...open }) => ({ ...open, dueMinor: open.dueMinor - paysMinor }))
        .filter(({ dueMinor }) => dueMinor > 0);
}

/** Sets off what the two owe each other, pays the member's other shares, and keeps the rest as credit. */
export function planTransfer(
    identity: TransferIdentity,
    given: PaymentInput,
    unpaid: readonly Bill[],
    stamp: Stamp
): Outcome {
    return whenValid(transferInputSchema, given, (input) => {
        const { transferId } = identity;
        const [owed, inReturn] = [owedBetween(unpaid, identity), owedInReturn(unpaid, identity)];
        const setOff = {
            ...input,
            transferId,
            source: "setOff",
            amountMinor: Math.min(totalDue(owed), totalDue(inReturn)),
        } as const;
        if (input.amountMinor + setOff.amountMinor === 0) return refuse({ code: "notPositive" });
        const parts = paying(leftAfterSetOff(owed, setOff.amountMinor), { ...input, transferId }, stamp);
        const amountMinor = input.amountMinor - totalOfParts(parts);
        return accept({
            bills: billsWith([...paying(owed, setOff, stamp), ...paying(inReturn, setOff, stamp), ...parts]),
            ...(amountMinor > 0 && { credits: [creditOf(identity, "kept", { ...input, amountMinor })] }),
        });
    });
}

export function planPayingBack(identity: TransferIdentity, given: PaymentInput, { members }: Directory): Outcome {
    return whenValid(transferInputSchema, given, (input) => {
        const dueMinor = creditWith(findById(members, identity.memberId), identity.creditorId);
        if (input.amountMinor === 0) return refuse({ code: "notPositive" });
        return input.amountMinor > dueMinor
            ? refuse({ code: "moreThanCredit", dueMinor })
            : accept({ credits: [creditOf(identity, "paidBack", input)] });
    });
}

/** For shares that were already open when the credit came back, or from which it was taken. */
export function planCreditUse(
    parties: Parties,
    unpaid: readonly Bill[],
    { members }: Directory,
    stamp: Stamp
): Outcome {
    const parts = fillShares(
        creditWith(findById(members, parties.memberId), parties.creditorId),
        owedBetween(unpaid, parties)
    )
        .filter(({ paysMinor }) => paysMinor > 0)
        .map(({ bill, share, paysMinor }) => ({
            bill,
            share,
            payment: newPayment({ source: "credit", amountMinor: paysMinor, paidOn: bill.periodEnd }, stamp),
        }));
    return accept(parts.length > 0 ? { bills: billsWith(parts) } : {});
}

/**
 * A lower amount comes off the credit first, then off the last shares paid. A higher one pays open shares first.
 * An undo names the credit to go back to.
 */
export function rewriteTransfer(
    transfer: Transfer,
    changed: Partial<PaymentInput & { keptMinor: number }>,
    stored: readonly Bill[],
    stamp: Stamp
): Writes {
    const { transferId, credit, paidOn, note } = transfer;
    const { amountMinor = transfer.amountMinor, keptMinor: wantedMinor, ...words } = changed;
    const creditMinor =
        wantedMinor ?? Math.max(0, (credit?.amountMinor ?? 0) + Math.min(0, amountMinor - transfer.amountMinor));
    const moreOnShares = amountMinor - creditMinor - totalOfParts(transfer.parts);
    const reword = (part: PaymentPart): PaymentPart => ({ ...part, payment: { ...part.payment, ...words } });
    const reworded = transfer.parts.map(reword);
    // Parts that an edit added were paid last, whenever they are due.
    reworded.sort((left, right) => compareText(left.payment.recordedAt ?? "", right.payment.recordedAt ?? ""));
    const cut = lowered([...reworded].reverse(), -moreOnShares);
    const open = credit?.kind === "paidBack" ? [] : owedBetween(stored, transfer);
    const addedMinor = Math.max(0, Math.min(moreOnShares, totalDue(open)));
    const added = paying(open, { paidOn, note, ...words, transferId, amountMinor: addedMinor }, stamp);
    const keptMinor = creditMinor + Math.max(0, moreOnShares - addedMinor);
    const bills = billsWith([...transfer.setOffs.map(reword), ...reworded, ...cut, ...added]);
    if (keptMinor <= 0) return { bills, ...(credit && { deleted: { credits: [transferId] } }) };
    return {
        bills,
        credits: [creditOf(transfer, credit?.kind ?? "kept", { paidOn, note, ...words, amountMinor: keptMinor })],
    };
}

/** `stored` holds the transfer's bills and credit, and the member's unpaid bills. */
export function planTransferEdit(
    transferId: string,
    given: PaymentInput,
    stored: Books,
    directory: Directory,
    stamp: Stamp
): Outcome {
    const transfer = transferIn(stored, transferId);
    if (!transfer) return refuse({ code: "gone" });
    return whenValid(transferInputSchema, given, (input) => {
        if (input.amountMinor === 0 && transfer.setOffs.length === 0) return refuse({ code: "notPositive" });
        const difference = differenceOf<PaymentInput>(transfer, input);
        if (!difference) return accept({});
        const step: ChangeStep = {
            kind: "transferEdited",
            transferId,
            memberId: transfer.memberId,
            keptMinor: transfer.credit?.amountMinor ?? 0,
            ...difference,
        };
        return accept({
            ...rewriteTransfer(transfer, difference.after, stored.bills, stamp),
            changes: [recordChange(transfer.householdId, [step], directory, stamp)],
        });
    });
}

export function planTransferDeletion(transferId: string, stored: Books, directory: Directory, stamp: Stamp): Outcome {
    const transfer = transferIn(stored, transferId);
    if (!transfer) return refuse({ code: "gone" });
    const { memberId, amountMinor, paidOn, note, credit = null } = transfer;
    const parts = [...transfer.parts, ...transfer.setOffs];
    const steps: ChangeStep[] = [
        { kind: "transferDeleted", transferId, memberId, amountMinor, paidOn, note, credit },
        ...parts.map(deletionOf),
    ];
    return accept({
        bills: billsWith(lowered(parts, Infinity)),
        deleted: { credits: [transferId] },
        changes: [recordChange(transfer.householdId, steps, directory, stamp)],
    });
}

/** What arrived with each transfer, by its id. */
export function transferTotals({ bills, credits }: Books): Map<string, number> {
    const totals = new Map(credits.map(({ id, amountMinor }) => [id, amountMinor]));
    for (const { payment } of partsWhere(bills, (paid) => paid.transferId !== null && isMoney(paid))) {
        totals.set(payment.transferId!, (totals.get(payment.transferId!) ?? 0) + payment.amountMinor);
    }
    return totals;
}
