import { type Books, type Outcome, partsWhere, planWithdrawal } from "@splitter/ledger";
import type { Thunk } from "../store";
import { undoChange } from "./changes";
import { type BooksPlan, type UndoableOutcome, writeBooks } from "./writeBooks";

/** A recorded change is taken back. New payments and credit are withdrawn, and leave no record. */
function undoOf(stored: Books, outcome: Outcome): UndoableOutcome["undo"] {
    if (!outcome.ok) return undefined;
    const { bills = [], credits = [], changes } = outcome.writes;
    if (changes?.[0]) return undoChange(changes[0]);
    const known = new Set(
        [...stored.bills, ...partsWhere(stored.bills, () => true).map(({ payment }) => payment)].map(({ id }) => id)
    );
    // What a new bill starts with goes only with that bill.
    const added = partsWhere(bills, ({ id }, _, bill) => known.has(bill.id) && !known.has(id));
    if (added.length + credits.length === 0) return undefined;
    return writeBooks(async ({ repository }) => {
        const books = {
            bills: await repository.readBills({ ids: bills.map(({ id }) => id) }),
            credits: credits.length > 0 ? await repository.readCredits({ ids: credits.map(({ id }) => id) }) : [],
        };
        return planWithdrawal(books, new Set(added.map(({ payment }) => payment.id)));
    });
}

export const undoable = (plan: BooksPlan): Thunk<UndoableOutcome> => writeBooks(plan, undoOf);
