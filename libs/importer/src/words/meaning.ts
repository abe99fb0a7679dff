import { foldText, groupBy } from "@splitter/ledger";
import { CURRENCY_CODES, HEADING_WORDS, type Unit, UNITS, type Utility, UTILITY_WORDS } from "./vocabulary";

export type Tag = keyof typeof HEADING_WORDS | Utility | Unit;

const LONGEST_TEXT = 120;
const LONGEST_PHRASE = 3;
const LONGEST_RUN_ON = 24;

const spellings = [
    ...Object.entries({ ...HEADING_WORDS, ...UTILITY_WORDS }),
    ...Object.entries(UNITS).map(([unit, { words }]) => [unit, words]),
    ["money", CURRENCY_CODES.join(", ")],
];
const TAGS = new Map(spellings.flatMap(([tag, words]) => words!.split(", ").map((phrase) => [phrase, tag as Tag])));
const PHRASES_BY_LENGTH = groupBy(TAGS.keys(), (phrase) => String(phrase.length));

/** An old encoding leaves a mark in place of each accented letter, and any letter may stand for it. */
function tagOfPhrase(phrase: string): Tag | undefined {
    if (!phrase.includes("?") || !/[a-z]/.test(phrase)) return TAGS.get(phrase);
    const letters = Array.from(phrase);
    const fits = (known: string): boolean => letters.every((letter, at) => letter === "?" || letter === known[at]);
    return (
        TAGS.get(phrase.replace(/\?$/, "")) ?? TAGS.get(PHRASES_BY_LENGTH.get(String(phrase.length))?.find(fits) ?? "")
    );
}

/** Words that were run together, as in "gasbill". */
function tagsOfRunOn(word: string): Tag[] | undefined {
    if (word === "") return [];
    for (let length = word.length; length >= 3 && word.length <= LONGEST_RUN_ON; length--) {
        const tag = TAGS.get(word.slice(0, length));
        const rest = tag && tagsOfRunOn(word.slice(length));
        if (rest) return [tag, ...rest];
    }
    return undefined;
}

/** "?" stands for a lost letter. */
export const wordsOf = (text: string): string[] =>
    foldText(text.slice(0, LONGEST_TEXT))
        .replace(/³/g, "3")
        .replace(/\ufffd/g, "?")
        .match(/[\p{L}\d?]+/gu) ?? [];

export interface Meaning {
    tags: ReadonlySet<Tag>;
    has(...tags: Tag[]): boolean;
    utility: Utility | undefined;
    unit: Unit | undefined;
    /** Words that are not in the vocabulary, numbers aside. */
    unknown: number;
}

/** "Cost/kWh" and "kWh/day" are rates, while "TV/Phone" is a list. */
const SLASH_FOR_PER = /\/ ?(?=(kwh|m3|m³|ccf|therm|gal|unit|day|d$|person|ngày|người|tag|jour|d[ií]a))/giu;

export function meaningOf(text: string): Meaning {
    const words = wordsOf(
        text
            .slice(0, LONGEST_TEXT)
            .replace(SLASH_FOR_PER, " per ")
            .replace(/%/g, " percent ")
            .replace(/([a-z]{3})([A-Z])/g, "$1 $2")
    );
    const tags = new Set<Tag>();
    let unknown = 0;
    for (let at = 0, length; at < words.length; at += length) {
        const phrase = (count: number): string => words.slice(at, at + count).join(" ");
        length = Math.min(LONGEST_PHRASE, words.length - at);
        while (length > 1 && !tagOfPhrase(phrase(length))) length -= 1;
        const tag = tagOfPhrase(phrase(length));
        const found = tag ? [tag] : tagsOfRunOn(phrase(1));
        for (const each of found ?? []) tags.add(each);
        if (!found && !/^\d+$/.test(phrase(1))) unknown += 1;
    }
    return {
        tags,
        has: (...sought) => sought.some((tag) => tags.has(tag)),
        utility: (Object.keys(UTILITY_WORDS) as Utility[]).find((utility) => tags.has(utility)),
        unit: (Object.keys(UNITS) as Unit[]).find((unit) => tags.has(unit)),
        unknown,
    };
}

/** For a column's cells, most of which repeat. */
export function rememberedMeanings(): typeof meaningOf {
    const known = new Map<string, Meaning>();
    return (text) => known.get(text) ?? known.set(text, meaningOf(text)).get(text)!;
}
