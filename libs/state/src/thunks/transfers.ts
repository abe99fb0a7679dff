import {
    accept,
    type Parties,
    type PaymentInput,
    planCreditUse,
    planPayingBack,
    planTransfer,
    planTransferDeletion,
    planTransferEdit,
    type TransferIdentity,
} from "@splitter/ledger";
import type { Thunk } from "../store";
import { undoable } from "./undoable";
import { type BooksPlan, readTransfer, type UndoableOutcome } from "./writeBooks";

type Known = Pick<TransferIdentity, "transferId" | "memberId">;

/** A transfer gets its id when its sheet opens, so saving twice writes once. */
const once = ({ transferId }: TransferIdentity, plan: BooksPlan): Thunk<UndoableOutcome> =>
    undoable(async (turn) => {
        const [{ bills }, credits] = await Promise.all([
            turn.repository.countBills({ transferId }),
            turn.repository.readCredits({ ids: [transferId] }),
        ]);
        return bills + credits.length > 0 ? accept({}) : plan(turn);
    });

export const settle = (identity: TransferIdentity, input: PaymentInput): Thunk<UndoableOutcome> =>
    once(identity, async ({ repository, stamp }) => {
        const owedBy = [identity.memberId, identity.creditorId ?? []].flat();
        return planTransfer(identity, input, await repository.readBills({ owedBy }), stamp);
    });

export const payBack = (identity: TransferIdentity, input: PaymentInput): Thunk<UndoableOutcome> =>
    once(identity, ({ directory }) => planPayingBack(identity, input, directory));

export const applyCredit = (parties: Parties): Thunk<UndoableOutcome> =>
    undoable(async ({ repository, directory, stamp }) =>
        planCreditUse(parties, await repository.readBills({ owedBy: [parties.memberId] }), directory, stamp)
    );

export const editTransfer = ({ transferId, memberId }: Known, input: PaymentInput): Thunk<UndoableOutcome> =>
    undoable(async ({ repository, directory, stamp }) =>
        planTransferEdit(transferId, input, await readTransfer(repository, transferId, memberId), directory, stamp)
    );

export const deleteTransfer = ({ transferId, memberId }: Known): Thunk<UndoableOutcome> =>
    undoable(async ({ repository, directory, stamp }) =>
        planTransferDeletion(transferId, await readTransfer(repository, transferId, memberId), directory, stamp)
    );
