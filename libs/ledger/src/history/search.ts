import { foldText } from "../core/foldText";
import type { Bill } from "../records";
import type { HistoryEntry } from "./entries";

interface Named {
    id: string;
    name: string;
}

export interface SearchContext {
    members: readonly Named[];
    /** Categories and households, once for each name that they go by. */
    subjects: readonly Named[];
    currencyDecimals: number;
}

type AmountTest = (amountMinor: number) => boolean;

/** Matches amounts whose figures begin with what has been typed so far, with either decimal mark. */
function amountTest(word: string, decimals: number): AmountTest | null {
    const groups = /^\D?(\d[\d.,]*)\D?$/.exec(word)?.[1]?.split(/[.,]/);
    // A letter beside the figures makes it a name such as "3b", except for đồng's "đ".
    if (!groups || /[a-ce-z]/.test(word)) return null;
    const unit = 10 ** decimals;
    const last = groups.at(-1) ?? "";

    const mayBeWhole = groups.length === 1 || decimals === 0 || last.length === 3 || last === "";
    const leading = mayBeWhole ? Number(groups.join("")) : -1;
    const beginsWhole: AmountTest = (amountMinor) => {
        let whole = Math.floor(amountMinor / unit);
        while (whole > leading && whole > 9) whole = Math.floor(whole / 10);
        return whole === leading;
    };
    if (groups.length === 1 || last.length > decimals) return beginsWhole;

    const step = 10 ** (decimals - last.length);
    const lowest = Number(groups.slice(0, -1).join("")) * unit + Number(last) * step;
    return (amountMinor) => (amountMinor >= lowest && amountMinor < lowest + step) || beginsWhole(amountMinor);
}

const hasAmount = (entry: HistoryEntry, test: AmountTest): boolean =>
    test(entry.amountMinor) ||
    (entry.kind === "bill" ? test(entry.bill.amountMinor) : entry.parts.some((part) => test(part.payment.amountMinor)));

function wordTest(word: string, context: SearchContext): (entry: HistoryEntry) => boolean {
    const idsIn = (named: readonly Named[]): Set<string> =>
        new Set(named.filter(({ name }) => foldText(name).includes(word)).map(({ id }) => id));
    const [members, subjects] = [idsIn(context.members), idsIn(context.subjects)];
    const isAmount = amountTest(word, context.currencyDecimals);
    const isSubject = (bill: Bill): boolean => subjects.has(bill.categoryId) || subjects.has(bill.householdId);
    const hasSubject = (entry: HistoryEntry): boolean =>
        entry.kind === "bill" ? isSubject(entry.bill) : entry.parts.some((part) => isSubject(part.bill));
    const hasMember = (entry: HistoryEntry): boolean =>
        entry.kind === "bill"
            ? entry.bill.shares.some((share) => members.has(share.memberId))
            : members.has(entry.memberId);
    return (entry) =>
        (subjects.size > 0 && hasSubject(entry)) ||
        (members.size > 0 && hasMember(entry)) ||
        (isAmount !== null && hasAmount(entry, isAmount)) ||
        entry.words.includes(word);
}

/** Each word must be found in a note, a name, a category or an amount. Null when there is nothing to look for. */
export function searchTest(text: string, context: SearchContext): ((entry: HistoryEntry) => boolean) | null {
    // A currency sign standing alone comes with a pasted amount and means nothing by itself.
    const words = foldText(text)
        .split(/\s+/)
        .filter((word) => !/^[$£¥\u20a0-\u20c0]?$/.test(word));
    const tests = words.map((word) => wordTest(word, context));
    if (tests.length <= 1) return tests[0] ?? null;
    return (entry) => tests.every((test) => test(entry));
}
