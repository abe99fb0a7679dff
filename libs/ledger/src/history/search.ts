import { foldText } from "../core/text";
import type { Bill } from "../core/records";
import type { HistoryEntry } from "./entries";

export interface SearchContext {
    /** Every name that a household, member or category goes by, with its id. */
    names: readonly { id: string; name: string }[];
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

function wordTest(word: string, { names, currencyDecimals }: SearchContext): (entry: HistoryEntry) => boolean {
    const named = new Set(names.filter(({ name }) => foldText(name).includes(word)).map(({ id }) => id));
    const isAmount = amountTest(word, currencyDecimals);
    const namesBill = (bill: Bill): boolean => named.has(bill.categoryId) || named.has(bill.householdId);
    const hasName = (entry: HistoryEntry): boolean =>
        entry.kind === "bill"
            ? namesBill(entry.bill) || entry.bill.shares.some((share) => named.has(share.memberId))
            : named.has(entry.memberId) || entry.parts.some((part) => namesBill(part.bill));

    return (entry) =>
        entry.words.includes(word) ||
        (isAmount !== null && hasAmount(entry, isAmount)) ||
        (named.size > 0 && hasName(entry));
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
