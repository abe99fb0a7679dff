import { foldText } from "../core/foldText";
import type { HistoryEntry, PaymentEntry, Subject } from "./entries";
import { type AmountSpan, type SoughtTerm, termsOf } from "./soughtAmounts";
import { dayTest, splitDatePhrases } from "./soughtDates";

interface Named {
    id: string;
    name: string;
}

export interface SearchContext {
    members: readonly Named[];
    /** Categories and households, once for each name that they go by. */
    subjects: readonly Named[];
    currencyDecimals: number;
    /** The currency's code and sign, which may be typed beside an amount. */
    currencySigns?: readonly string[];
}

type AmountTest = (amountMinor: number) => boolean;

type EntryTest = (entry: HistoryEntry) => boolean;

function amountTest(spans: readonly AmountSpan[]): AmountTest | null {
    if (spans.length === 0) return null;
    const rising = [...spans].sort(([left], [right]) => left - right);
    // This runs for every entry on every key, so it allocates nothing and stops early.
    return (amountMinor) => {
        for (let at = 0; at < rising.length && rising[at]![0] <= amountMinor; at++) {
            if (amountMinor < rising[at]![1]) return true;
        }
        return false;
    };
}

const hasAmount = (entry: HistoryEntry, test: AmountTest): boolean =>
    test(entry.amountMinor) ||
    (entry.kind === "bill"
        ? test(entry.bill.amountMinor)
        : !entry.bill && entry.parts.some((part) => test(part.payment.amountMinor)));

/** For a text that is usually the same in entry after entry. */
function rememberingLast(test: (text: string) => boolean): (text: string) => boolean {
    let last: string | undefined;
    let answer = false;
    return (text) => {
        if (text !== last) answer = test(text);
        last = text;
        return answer;
    };
}

function termTest({ text: word, spans }: SoughtTerm, context: SearchContext): EntryTest {
    const idsIn = (named: readonly Named[]): Set<string> =>
        new Set(named.filter(({ name }) => foldText(name).includes(word)).map(({ id }) => id));
    const [members, subjects] = [idsIn(context.members), idsIn(context.subjects)];
    const isAmount = amountTest(spans);
    const isDay = dayTest(word);
    const isHousehold = rememberingLast((id) => subjects.has(id));
    const isSubject = (bill: Subject): boolean => isHousehold(bill.householdId) || subjects.has(bill.categoryId);
    const inTransfer = ({ parts, credit }: PaymentEntry): boolean =>
        parts.some((part) => isSubject(part.bill)) || (credit !== undefined && isHousehold(credit.householdId));
    const hasSubject = (entry: HistoryEntry): boolean =>
        entry.kind === "bill" ? isSubject(entry) : entry.bill ? isSubject(entry.bill) : inTransfer(entry);
    const hasMember = (entry: HistoryEntry): boolean =>
        entry.kind === "bill"
            ? entry.bill.shares.some((share) => members.has(share.memberId))
            : members.has(entry.memberId);
    return (entry) =>
        (isDay !== null && isDay(entry.day)) ||
        (subjects.size > 0 && hasSubject(entry)) ||
        (members.size > 0 && hasMember(entry)) ||
        (isAmount !== null && hasAmount(entry, isAmount)) ||
        (entry.words !== "" && entry.words.includes(word));
}

const allOf = (tests: EntryTest[]): EntryTest => tests.reduce((left, right) => (entry) => left(entry) && right(entry));

/** Without their accents, "tháng" and "năm" are also the names Thắng and Nam. */
function datePhraseTest(phrase: string, typed: string, context: SearchContext): EntryTest {
    const isDay = dayTest(phrase)!;
    const written = new RegExp(`${phrase}\\b`);
    const asDate: EntryTest = (entry) => isDay(entry.day) || (entry.words !== "" && written.test(entry.words));
    const [first = "", ...others] = phrase.split(" ");
    const isName =
        !typed
            .normalize()
            .toLowerCase()
            .includes(first === "nam" ? "năm" : "tháng") &&
        context.members.some(({ name }) => foldText(name).split(" ").includes(first));
    if (!isName) return asDate;
    const asName = allOf([termTest({ text: first, spans: [] }, context), ...wordTests(others.join(" "), context)]);
    // The whole year would swallow Nam's part of it, and the figures alone ask for that.
    return first === "nam" ? asName : (entry) => asDate(entry) || asName(entry);
}

function wordTests(foldedText: string, context: SearchContext): EntryTest[] {
    const signs = (context.currencySigns ?? []).map(foldText);
    const termsIn = (folded: string): SoughtTerm[] => termsOf(folded, context.currencyDecimals, signs);
    return termsIn(foldedText).map((term): EntryTest => {
        const asOne = termTest(term, context);
        if (!term.text.includes(" ")) return asOne;
        // "12 120" may also be flat 12's bill of 120.
        const words = term.text.split(" ").flatMap(termsIn);
        const apart = allOf(words.map((word) => termTest(word, context)));
        return (entry) => asOne(entry) || apart(entry);
    });
}

/** Each word must be found in a note, a name, a category, an amount or the date. Null with nothing to look for. */
export function searchTest(text: string, context: SearchContext): EntryTest | null {
    if (!text) return null;
    const { phrases, rest } = splitDatePhrases(foldText(text));
    const tests = [...phrases.map((phrase) => datePhraseTest(phrase, text, context)), ...wordTests(rest, context)];
    return tests.length > 0 ? allOf(tests) : null;
}
