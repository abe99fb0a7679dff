import {
    accept,
    type AttachmentEdits,
    NO_ATTACHMENT_EDITS,
    planAttaching,
    type Bill,
    type BillEdit,
    type BillInput,
    type Correction,
    type Day,
    findById,
    type Directory,
    type Outcome,
    type PaymentInput,
    planBillDeletion,
    planBillEdit,
    planFullPayment,
    planNewBill,
    planPayment,
    planPaymentDeletion,
    refuse,
    type Stamp,
} from "@splitter/ledger";
import type { BillQuery } from "@splitter/storage";
import type { Thunk } from "../store";
import { undoable } from "./undoable";
import { type Turn } from "./write";
import type { UndoableOutcome } from "./writeBooks";

type BillsPlan = (bills: Bill[], turn: Turn) => Outcome | Promise<Outcome>;

const writeBills = (query: BillQuery, plan: BillsPlan): Thunk<UndoableOutcome> =>
    undoable(async (turn) => plan(await turn.repository.readBills(query), turn));

function writeBill(
    id: string,
    plan: (bill: Bill, directory: Directory, stamp: Stamp) => Outcome
): Thunk<UndoableOutcome> {
    return writeBills({ ids: [id] }, ([bill], { directory, stamp }) =>
        bill ? plan(bill, directory, stamp) : refuse({ code: "billGone" })
    );
}

/** The plan gets the corrections on their bills as stored now, unless one has been edited since it was offered. */
function writeCorrecting(
    id: string,
    offered: readonly Correction[],
    attachments: AttachmentEdits,
    plan: (bill: Bill | undefined, corrections: Correction[], turn: Turn) => Outcome
): Thunk<UndoableOutcome> {
    return writeBills({ ids: [id, ...offered.map(({ bill }) => bill.id)] }, (bills, turn) => {
        const corrections = offered.flatMap(({ bill: seen, readings }) => {
            const bill = findById(bills, seen.id);
            return bill?.updatedAt === seen.updatedAt ? { bill, readings } : [];
        });
        if (corrections.length < offered.length) return refuse({ code: "changedMeanwhile" });
        const outcome = plan(findById(bills, id), corrections, turn);
        const saved = outcome.ok && findById([...(outcome.writes.bills ?? []), ...bills], id);
        return saved ? planAttaching(saved, attachments, outcome.writes, turn.directory, turn.stamp) : outcome;
    });
}

// New bills, payments and transfers get their ids when their forms open, so saving twice writes once.

export const addBill = (
    identity: Pick<Bill, "id" | "householdId">,
    input: BillInput,
    offered: readonly Correction[] = [],
    attachments = NO_ATTACHMENT_EDITS
): Thunk<UndoableOutcome> =>
    writeCorrecting(identity.id, offered, attachments, (stored, corrections, { directory, stamp }) =>
        stored ? accept({}) : planNewBill(identity, input, directory, stamp, corrections)
    );

export const editBill = (
    id: string,
    edit: BillEdit,
    offered: readonly Correction[] = [],
    attachments = NO_ATTACHMENT_EDITS
): Thunk<UndoableOutcome> =>
    writeCorrecting(id, offered, attachments, (bill, corrections, { directory, stamp }) =>
        bill ? planBillEdit(bill, edit, corrections, directory, stamp) : refuse({ code: "billGone" })
    );

export const editAttachments = (billId: string, edits: AttachmentEdits): Thunk<UndoableOutcome> =>
    writeBill(billId, (bill, directory, stamp) => planAttaching(bill, edits, {}, directory, stamp));

export const deleteBill = (id: string): Thunk<UndoableOutcome> => writeBill(id, planBillDeletion);

export const savePayment = (
    identity: { id: string; billId: string; shareId: string },
    terms: PaymentInput
): Thunk<UndoableOutcome> =>
    writeBill(identity.billId, (bill, directory, stamp) => planPayment(bill, identity, terms, directory, stamp));

export const payInFull = (billId: string, shareIds: readonly string[], paidOn: Day): Thunk<UndoableOutcome> =>
    writeBill(billId, (bill, _, stamp) => planFullPayment(bill, shareIds, paidOn, stamp));

export const deletePayment = (billId: string, paymentId: string): Thunk<UndoableOutcome> =>
    writeBill(billId, (bill, directory, stamp) => planPaymentDeletion(bill, paymentId, directory, stamp));
