import { type Currency, foldText } from "@splitter/ledger";
import currencyData from "cldr-core/supplemental/currencyData.json" with { type: "json" };
import english from "cldr-numbers-full/main/en/currencies.json" with { type: "json" };
import vietnamese from "cldr-numbers-full/main/vi/currencies.json" with { type: "json" };
import byRegion from "country-to-currency";
import { codes as iso4217 } from "currency-codes";
import type { Language } from "./translator";

type CurrencyTexts = Record<string, { displayName?: string; "symbol-alt-narrow"?: string } | undefined>;

const TEXTS: Record<Language, CurrencyTexts> = {
    en: english.main.en.numbers.currencies,
    vi: vietnamese.main.vi.numbers.currencies,
};

// The package holds ISO 4217 as of June 2024, with codes in which nobody is billed.
const FUNDS_AND_METALS = "BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX";
const WITHDRAWN = "ANG BGN CUC";
const ADDED = ["XCG"];

/** CLDR has the decimals that people write. ISO's differ: it gives the rupiah two. */
const FRACTIONS: Record<string, { _digits: string } | undefined> = currencyData.supplemental.currencyData.fractions;

const DECIMALS = new Map(
    [...iso4217(), ...ADDED]
        .filter((code) => !FUNDS_AND_METALS.includes(code) && !WITHDRAWN.includes(code))
        .map((code) => [code, Number((FRACTIONS[code] ?? FRACTIONS.DEFAULT)?.["_digits"])])
);

/** With its own decimals. US dollars stand in for a code that is missing or unknown. */
export function currencyOf(code: string | null | undefined): Currency {
    const currencyDecimals = DECIMALS.get(code ?? "");
    return code && currencyDecimals !== undefined ? { currencyCode: code, currencyDecimals } : currencyOf("USD");
}

/** A phone names its region's currency. A browser names only the region. */
export function deviceCurrency(device: { currencyCode: string | null; regionCode: string | null }): Currency {
    return currencyOf(device.currencyCode ?? byRegion[device.regionCode as keyof typeof byRegion]);
}

export const hasOwnDecimals = ({ currencyCode, currencyDecimals }: Currency): boolean =>
    (DECIMALS.get(currencyCode) ?? currencyDecimals) === currencyDecimals;

/** The code stands in for a sign that the bundled font lacks or that reads from right to left. */
export function currencySign(code: string): string {
    const sign = TEXTS.en[code]?.["symbol-alt-narrow"] ?? "";
    return /^[$£¥€₫₹₱₺₽₩₪₦A-Za-zčł]+$/.test(sign) ? sign : code;
}

/** Abbreviations that bills print, most of which CLDR's English signs leave out. */
const ABBREVIATIONS = ["kr", "Rs", "Fr", "SFr", "Rp", "RM", "TL", "Ksh"];

/** What may stand beside an amount of this currency. */
export const currencySpellings = (code: string): string[] => [
    code,
    currencySign(code),
    ...(code === "VND" ? ["VNĐ", "đồng", "đ"] : [`${code.slice(0, 2)}$`]),
    ...ABBREVIATIONS,
];

export const currencyLabel = (code: string, language: Language): string =>
    [code, TEXTS[language][code]?.displayName].filter(Boolean).join(" – ");

/** Of the currencies that share a name, the ones that people most often mean, in that order. */
const WIDELY_USED = "USD EUR VND JPY GBP CNY AUD CAD CHF HKD SGD INR KRW SEK NOK NZD MXN TWD ZAR BRL DKK".split(" ");
const CODES = Array.from(new Set([...WIDELY_USED, ...Array.from(DECIMALS.keys()).sort()]));

const wordsOf = (code: string, language: Language): string =>
    ` ${foldText(`${currencyLabel(code, language)} ${currencySign(code)}`)} `;

/** Codes with a word that starts with the text, in their code, sign or name in either language. Likeliest first. */
export function findCurrencies(text: string): string[] {
    const sought = foldText(text.trim());
    const having = (part: string, language: Language): string[] =>
        CODES.filter((code) => wordsOf(code, language).includes(part));
    return Array.from(
        new Set([
            ...CODES.filter((code) => code.toLowerCase() === sought),
            ...having(` ${sought} `, "en"),
            ...having(` ${sought} `, "vi"),
            ...having(` ${sought}`, "en"),
            ...having(` ${sought}`, "vi"),
        ])
    );
}
