import { isMoney, shareOf } from "../bills/standing";
import { subjectOf } from "../changes/log";
import { onBill, recordChange } from "../changes/record";
import { findById } from "../core/lists";
import { accept, combineWrites, type Outcome, refuse, type Stamp, type Writes } from "../core/outcome";
import type { Bill, Books, ChangeStep, Directory, Member } from "../records";
import { countCredit, type CreditCount, creditWith, type Parties } from "./credit";
import { type Consequence, ofAnotherPayer, opensAgain } from "./consequences";
import { keptAsCredit, paidToFormerPayers } from "./formerPayer";
import { earliestDueFirst } from "./debts";
import { billsWith, lowered, partsWhere, type PaymentPart } from "./parts";
import { deletionOf } from "./paymentPlans";
import { evenedSetOffs, setOffsIn } from "./setOffs";

// A plan changes the records that it is about. What must follow elsewhere is worked out here, once for all plans:
// both sides of a set-off stay equal, no credit falls below zero, and each member's credit is counted.

/** The stored versions of what the writes replace or delete. */
function replacedBy({ bills = [], credits = [], deleted }: Writes, stored: Books): Books {
    const ids = new Set([
        ...[...bills, ...credits].map(({ id }) => id),
        ...(deleted?.bills ?? []),
        ...(deleted?.credits ?? []),
    ]);
    return {
        bills: stored.bills.filter(({ id }) => ids.has(id)),
        credits: stored.credits.filter(({ id }) => ids.has(id)),
    };
}

/** The credit that the writes would leave, where they change it. */
function creditAfter(writes: Writes, stored: Books, members: readonly Member[]): (Parties & { amountMinor: number })[] {
    const { bills = [], credits = [] } = writes;
    const change: CreditCount = countCredit(replacedBy(writes, stored), -1, countCredit({ bills, credits }));
    return [...change.values()]
        .filter(({ amountMinor }) => amountMinor !== 0)
        .map((count) => ({
            ...count,
            amountMinor: count.amountMinor + creditWith(findById(members, count.memberId), count.creditorId),
        }));
}

/** `reconcile` also needs the bills of these set-offs, those on which these members have used credit, and these credits. */
export function furtherBooksNeeded(
    writes: Writes,
    stored: Books,
    { members }: { members: readonly Member[] }
): Record<"transferIds" | "memberIds" | "creditIds", string[]> {
    const setOffs = setOffsIn([...replacedBy(writes, stored).bills, ...(writes.bills ?? [])]);
    return {
        creditIds: paidToFormerPayers(writes, stored).flatMap(({ payment }) => payment.transferId ?? []),
        transferIds: [...new Set(setOffs.flatMap(({ payment }) => payment.transferId ?? []))],
        memberIds: creditAfter(writes, stored, members).flatMap(({ memberId, amountMinor }) =>
            amountMinor < 0 ? memberId : []
        ),
    };
}

const applying = (parts: PaymentPart[], writes: Writes): Writes =>
    parts.length > 0 ? combineWrites(writes, { bills: billsWith(parts) }) : writes;

function balanced(planned: Writes, stored: Books, members: readonly Member[]): Writes {
    const deletedIds = new Set(planned.deleted?.bills);
    const billsAfter = (writes: Writes): Bill[] =>
        combineWrites({ bills: stored.bills }, { bills: writes.bills }).bills!.filter(({ id }) => !deletedIds.has(id));
    // Other set-offs on the same bills have not been read whole.
    const { transferIds } = furtherBooksNeeded(planned, stored, { members });
    const evened = evenedSetOffs(billsAfter(planned)).filter(({ payment }) =>
        transferIds.includes(payment.transferId ?? "")
    );
    let writes = applying(evened, planned);
    for (const { memberId, creditorId, amountMinor } of creditAfter(writes, stored, members)) {
        if (amountMinor >= 0) continue;
        const isPlanned = ({ bill }: PaymentPart): number =>
            Number(findById(planned.bills ?? [], bill.id) !== undefined);
        const uses = partsWhere(
            billsAfter(writes),
            ({ source }, share, bill) =>
                source === "credit" && share.memberId === memberId && bill.payerId === creditorId
        );
        // A bill that comes back gets what credit is left. Otherwise the last shares paid open again.
        uses.sort((left, right) => isPlanned(right) - isPlanned(left) || earliestDueFirst(right, left));
        writes = applying(lowered(uses, -amountMinor), writes);
    }
    return writes;
}

/** The payments that were lowered or removed along the way, and that no step records yet. */
function sideSteps(before: Bill, after: Bill, recorded: ReadonlySet<string>): ChangeStep[] {
    const isSideEffect = ({ payment, share }: PaymentPart): boolean =>
        !recorded.has(payment.id) &&
        payment.source !== "own" &&
        (!isMoney(payment) || share.memberId === after.payerId);
    return partsWhere([before], (payment, share, bill) => isSideEffect({ bill, share, payment })).flatMap(
        (part): ChangeStep[] => {
            const {
                share: { memberId },
                payment: { id, amountMinor },
            } = part;
            const now = findById(shareOf(after, memberId)?.payments ?? [], id);
            if (!now) return [deletionOf({ ...part, bill: { ...after, payerId: before.payerId } })];
            if (now.amountMinor >= amountMinor) return [];
            return [
                {
                    kind: "paymentEdited",
                    ...onBill(after),
                    memberId,
                    paymentId: id,
                    before: { amountMinor },
                    after: { amountMinor: now.amountMinor },
                },
            ];
        }
    );
}

function withCredit(members: readonly Member[], counts: ReturnType<typeof creditAfter>): Member[] {
    return members.flatMap((member) => {
        const changed = counts
            .filter(({ memberId }) => memberId === member.id)
            .map(({ creditorId, amountMinor }) => ({ holderId: creditorId, amountMinor }));
        const others = member.credit.filter(({ holderId }) => !changed.some((credit) => credit.holderId === holderId));
        return changed.length > 0
            ? { ...member, credit: [...others, ...changed].filter(({ amountMinor }) => amountMinor > 0) }
            : [];
    });
}

/** `stored` holds what the plan read, and what `furtherBooksNeeded` asks for. */
export function reconcile(
    planned: Writes,
    stored: Books,
    directory: Directory,
    stamp: Stamp
): Outcome & { consequences?: Consequence[] } {
    const kept = keptAsCredit(paidToFormerPayers(planned, stored), stored.credits, stamp);
    const withKept = kept.credits.length > 0 ? combineWrites(planned, { credits: kept.credits }) : planned;
    const writes = { ...balanced(withKept, stored, directory.members) };
    const credit = creditAfter(writes, stored, directory.members);
    if (credit.some(({ amountMinor }) => amountMinor < 0)) return refuse({ code: "creditPaidBack" });
    if (credit.length > 0) writes.members = withCredit(directory.members, credit);

    const action = writes.changes?.find(({ undoneAt }) => !undoneAt);
    const recorded = new Set(action?.steps.map(subjectOf));
    const [storedBills, plannedBills] = [stored.bills, planned.bills ?? []].map(
        (bills) => new Map(bills.map((bill) => [bill.id, bill]))
    );
    const steps: ChangeStep[] = [];
    const consequences: Consequence[] = [];
    for (const bill of writes.bills ?? []) {
        const before = storedBills!.get(bill.id);
        const intended = plannedBills!.get(bill.id) ?? before!;
        if (before) steps.push(...sideSteps(before, bill, recorded));
        if (before) consequences.push(...ofAnotherPayer(before, intended));
        if (intended !== bill) consequences.push(...opensAgain(intended, bill));
    }

    // Taking something back leaves no record of its own, unless money would vanish with it.
    steps.push(...kept.steps);
    const lostMoney = steps.filter(
        (step) => step.kind === "creditKept" || (step.kind === "paymentDeleted" && isMoney(step.payment))
    );
    const householdId = writes.bills?.[0]?.householdId;
    if (householdId && (action ? steps : lostMoney).length > 0) {
        const change = recordChange(householdId, action ? [...action.steps, ...steps] : lostMoney, directory, stamp);
        writes.changes = [...(writes.changes ?? []).filter((other) => other !== action), change];
    }
    const replacedBills = replacedBy(writes, stored).bills;
    return { ...accept(replacedBills.length > 0 ? { ...writes, replacedBills } : writes), consequences };
}
