import { shareOf } from "../bills/standing";
import type { Bill, Credit, Member } from "../records";

/** Whom the member could be paying: those they owe, those who hold their credit, and those who pay the providers. */
export function creditorsOf(member: Member, owed: readonly Bill[], recent: readonly Bill[]): (string | null)[] {
    const payers = [...owed, ...recent].filter((bill) => shareOf(bill, member.id)).map(({ payerId }) => payerId);
    const ids = new Set([...payers, ...member.credit.map(({ holderId }) => holderId)]);
    ids.delete(member.id);
    return ids.size > 0 ? [...ids] : [null];
}

const UNUSUAL_FACTOR = 3;

/** What the member would usually pay, if the amount is so far above it that it may be a slip. */
export function usualBelow(
    amountMinor: number,
    memberId: string,
    { dueMinor, recent, credits }: { dueMinor: number; recent: readonly Bill[]; credits: readonly Credit[] }
): number | null {
    const ahead = credits
        .filter((credit) => credit.memberId === memberId && credit.kind === "kept")
        .slice(-3)
        .map((credit) => credit.amountMinor);
    const paysAhead = ahead.length > 1 && new Set(ahead).size === 1;
    const usual = Math.max(
        dueMinor,
        ...ahead,
        ...(paysAhead ? [] : recent.map((bill) => shareOf(bill, memberId)?.shareMinor ?? 0))
    );
    return usual > 0 && amountMinor > UNUSUAL_FACTOR * usual ? usual : null;
}
