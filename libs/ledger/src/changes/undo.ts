import { planHolding } from "../attachments/attaching";
import { planBillDeletion } from "../bills/billPlans";
import { editablePartOf, planStoring, withEdits } from "../bills/editing";
import { isBinding, isMoney, shareOf } from "../bills/standing";
import { findById } from "../core/lists";
import { accept, combineWrites, type Outcome, refuse, type Stamp, type Writes } from "../core/outcome";
import { planKeptCreditReturn } from "../payments/formerPayer";
import { partsWhere, withPayment } from "../payments/parts";
import { fitRefusal, roomFor } from "../payments/paymentPlans";
import { rewriteTransfer, transferIn } from "../payments/transfers";
import type { Bill, Books, Change, ChangeStep, Credit, Directory, MeterReading, Payment } from "../records";
import { billIdOf, idsWithin, returningIds, subjectOf, undoableIds } from "./log";

interface Reversal {
    /** The household's bills, as the steps so far have left them. */
    bills: Map<string, Bill>;
    credits: Credit[];
    /** The reading between bills that the change is about, if it is stored. */
    meterReading: MeterReading | undefined;
    names: Change["names"];
    directory: Directory;
    stamp: Stamp;
}

function planPaymentReturn(
    step: ChangeStep & { kind: `payment${string}` },
    bill: Bill | undefined,
    names: Change["names"]
): Outcome {
    const share = bill && shareOf(bill, step.memberId);
    const edited = step.kind === "paymentEdited" && findById(share?.payments ?? [], step.paymentId);
    const payment: Payment | undefined =
        step.kind === "paymentDeleted" ? step.payment : edited ? { ...edited, ...step.before } : undefined;
    const isSamePayer = step.kind === "paymentEdited" || step.creditorId === bill?.payerId;
    // Credit and set-offs return as far as they still fit. Nothing is lost where they do not.
    if (payment && !isMoney(payment)) {
        const amountMinor = share ? Math.min(payment.amountMinor, roomFor(share, payment.id)) : 0;
        return accept(share && isSamePayer ? { bills: [withPayment(bill, share, { ...payment, amountMinor })] } : {});
    }
    if (!bill) return refuse({ code: "billGone" });
    if (!share) return refuse({ code: "notOnBill", name: names[step.memberId] ?? "" });
    if (!isSamePayer) return refuse({ code: "payerChanged" });
    if (!payment) return refuse({ code: "gone" });
    const refusal = fitRefusal(share, payment);
    return refusal ? refuse(refusal) : accept({ bills: [withPayment(bill, share, payment)] });
}

function planReadingReturn(
    step: Extract<ChangeStep, { readingId: string }>,
    stored: MeterReading | undefined,
    { categories }: Directory
): Outcome {
    if (step.kind === "readingDeleted") {
        if (stored) return refuse({ code: "idTaken" });
        return findById(categories, step.meterReading.categoryId)
            ? accept({ meterReadings: [step.meterReading] })
            : refuse({ code: "categoryGone" });
    }
    if (!stored) return refuse({ code: "readingGone" });
    return step.kind === "readingEdited"
        ? accept({ meterReadings: [{ ...stored, ...step.before }] })
        : planHolding(stored, [...stored.attachments, step.attachment]);
}

function planReversal(step: ChangeStep, { bills, credits, meterReading, names, directory, stamp }: Reversal): Outcome {
    // `planImportUndo` takes an import back.
    if (step.kind === "billsImported") return refuse({ code: "malformed" });
    if ("readingId" in step) return planReadingReturn(step, meterReading, directory);
    if (step.kind === "creditKept") return planKeptCreditReturn(step, credits);
    if (step.kind === "transferDeleted") return accept(step.credit ? { credits: [step.credit] } : {});
    if (step.kind === "transferEdited") {
        const books = { bills: [...bills.values()], credits };
        const transfer = transferIn(books, step.transferId);
        if (!transfer) return refuse({ code: "gone" });
        const isAsEdited = transfer.amountMinor === (step.after.amountMinor ?? transfer.amountMinor);
        const before =
            step.before.amountMinor !== undefined ? { ...step.before, keptMinor: step.keptMinor } : step.before;
        return isAsEdited
            ? accept(rewriteTransfer(transfer, before, books.bills, stamp))
            : refuse({ code: "notLatestEdit" });
    }
    if (step.kind === "billDeleted") return planStoring(step.bill, undefined, directory, names);
    const bill = bills.get(step.billId);
    if (step.kind === "paymentDeleted" || step.kind === "paymentEdited") return planPaymentReturn(step, bill, names);
    if (!bill) return refuse({ code: "billGone" });
    if (step.kind === "attachmentDeleted") return planHolding(bill, [...bill.attachments, step.attachment]);
    if (step.kind === "billEdited") {
        return planStoring(withEdits(bill, { ...editablePartOf(bill), ...step.before }, stamp), bill, directory, names);
    }
    return partsWhere([bill], isBinding).length > 0
        ? refuse({ code: "paidSince" })
        : planBillDeletion(bill, directory, stamp);
}

/** `planUndo` needs every stored bill and credit that holds one of these ids, and the books of an edited transfer. */
export const idsConcerned = ({ steps }: Change): string[] =>
    steps.flatMap((step) => [billIdOf(step) ?? subjectOf(step), returningIds(step)].flat());

/** Takes all of a change's steps back, or none. */
export function planUndo(
    change: Change,
    log: readonly Change[],
    stored: Books & { meterReading?: MeterReading },
    directory: Directory,
    stamp: Stamp
): Outcome {
    if (!undoableIds(log).has(change.id)) return refuse({ code: change.undoneAt ? "alreadyUndone" : "notLatestEdit" });
    const taken = new Set([...stored.bills.flatMap(idsWithin), ...stored.credits.map(({ id }) => id)]);
    if (change.steps.flatMap(returningIds).some((id) => taken.has(id))) return refuse({ code: "idTaken" });

    const bills = new Map(
        stored.bills.filter((bill) => bill.householdId === change.householdId).map((bill) => [bill.id, bill])
    );
    const writtenIds = new Set<string>();
    let rest: Writes = { changes: [{ ...change, undoneAt: stamp.now }] };
    for (const step of change.steps) {
        const meterReading = rest.meterReadings?.[0] ?? stored.meterReading;
        const outcome = planReversal(step, { ...stored, bills, meterReading, names: change.names, directory, stamp });
        if (!outcome.ok) return outcome;
        const { bills: written = [], ...others } = outcome.writes;
        for (const bill of written) {
            bills.set(bill.id, bill);
            writtenIds.add(bill.id);
        }
        rest = combineWrites(rest, others);
    }
    return accept({ ...rest, bills: Array.from(writtenIds, (id) => bills.get(id)!) });
}
