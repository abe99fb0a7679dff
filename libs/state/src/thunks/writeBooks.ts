import {
    accept,
    type Bill,
    type Books,
    type Consequence,
    type Credit,
    furtherBooksNeeded,
    type Outcome,
    reconcile,
} from "@splitter/ledger";
import type { Repository } from "@splitter/storage";
import type { Thunk } from "../store";
import { type Turn, write } from "./write";

export type UndoableOutcome = Outcome & {
    /** Takes back what was just written, if anything was. */
    undo?: Thunk<UndoableOutcome>;
    /** Nothing has been written yet: the keeper must first agree to what would follow. */
    pending?: { consequences: Consequence[]; proceed: Thunk<UndoableOutcome> };
};

type Planned = Outcome & { consequences?: Consequence[] };
export type BooksPlan = (turn: Turn) => Planned | Promise<Planned>;

/** Remembers the bills and credits that are read through it. */
function remembering(source: Repository): { repository: Repository; read(): Books } {
    const [bills, credits] = [new Map<string, Bill>(), new Map<string, Credit>()];
    return {
        repository: {
            ...source,
            readBills: async (query) => keep(bills, await source.readBills(query)),
            readCredits: async (query) => keep(credits, await source.readCredits(query)),
        },
        read: () => ({ bills: [...bills.values()], credits: [...credits.values()] }),
    };
}

function keep<Item extends { id: string }>(seen: Map<string, Item>, items: Item[]): Item[] {
    for (const item of items) seen.set(item.id, item);
    return items;
}

/** Undoing what was just agreed to would only ask the same question backwards. */
const withoutAsking =
    (undo: Thunk<UndoableOutcome>): Thunk<UndoableOutcome> =>
    async (dispatch) => {
        const outcome = await dispatch(undo);
        return outcome.pending ? dispatch(outcome.pending.proceed) : outcome;
    };

/** A write of bills, payments or credit. The plan must read whatever it replaces, which `undoOf` is then given. */
export function writeBooks(
    plan: BooksPlan,
    undoOf?: (stored: Books, outcome: Outcome) => UndoableOutcome["undo"],
    agreed = false
): Thunk<UndoableOutcome> {
    return async (dispatch) => {
        let stored: Books = { bills: [], credits: [] };
        let consequences: Consequence[] = [];
        const outcome = await dispatch(
            write(async (turn) => {
                const { repository, read } = remembering(turn.repository);
                const planned = await plan({ ...turn, repository });
                if (!planned.ok) return planned;
                const { transferIds, memberIds, creditIds } = furtherBooksNeeded(
                    planned.writes,
                    read(),
                    turn.directory
                );
                for (const transferId of transferIds) await repository.readBills({ transferId });
                for (const memberId of memberIds) await repository.readBills({ paidFromCreditOf: memberId });
                if (creditIds.length > 0) await repository.readCredits({ ids: creditIds });
                stored = read();
                const { consequences: found = [], ...reconciled } = reconcile(
                    planned.writes,
                    stored,
                    turn.directory,
                    turn.stamp
                );
                if (!agreed) consequences = [...(planned.consequences ?? []), ...found];
                return consequences.length > 0 ? accept({}) : reconciled;
            })
        );
        if (consequences.length > 0)
            return { ...outcome, pending: { consequences, proceed: writeBooks(plan, undoOf, true) } };
        const undo = outcome.ok ? undoOf?.(stored, outcome) : undefined;
        return undo ? { ...outcome, undo: agreed ? withoutAsking(undo) : undo } : outcome;
    };
}

/** A transfer's bills and credit, and the unpaid bills that a larger amount could pay. */
export async function readTransfer(repository: Repository, transferId: string, memberId: string): Promise<Books> {
    const [paid, unpaid, credits] = await Promise.all([
        repository.readBills({ transferId }),
        repository.readBills({ owedBy: [memberId] }),
        repository.readCredits({ ids: [transferId] }),
    ]);
    return { bills: [...new Map([...paid, ...unpaid].map((bill) => [bill.id, bill])).values()], credits };
}
