import { type Currency, foldText } from "@splitter/ledger";
import english from "cldr-numbers-full/main/en/currencies.json" with { type: "json" };
import vietnamese from "cldr-numbers-full/main/vi/currencies.json" with { type: "json" };
import byRegion from "country-to-currency";
import { data as iso4217 } from "currency-codes";
import type { Language } from "./translator";

type CurrencyTexts = Record<string, { displayName?: string; "symbol-alt-narrow"?: string } | undefined>;

const TEXTS: Record<Language, CurrencyTexts> = {
    en: english.main.en.numbers.currencies,
    vi: vietnamese.main.vi.numbers.currencies,
};

// The package holds ISO 4217 as of June 2024, with codes in which nobody is billed.
const FUNDS_AND_METALS = "BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX";
const WITHDRAWN = "ANG BGN CUC";
const ADDED = [{ code: "XCG", digits: 2 }];

const DECIMALS = new Map(
    [...iso4217, ...ADDED]
        .filter(({ code }) => !FUNDS_AND_METALS.includes(code) && !WITHDRAWN.includes(code))
        .map(({ code, digits }) => [code, digits])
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

export const currencyLabel = (code: string, language: Language): string =>
    [code, TEXTS[language][code]?.displayName].filter(Boolean).join(" – ");

/** Codes whose code, sign or name in either language contains the text, with matches on the code first. */
export function findCurrencies(text: string): string[] {
    const sought = foldText(text.trim());
    const codes = Array.from(DECIMALS.keys()).sort();
    const byCode = codes.filter((code) => code.toLowerCase().startsWith(sought));
    const byName = codes.filter((code) =>
        foldText(`${currencyLabel(code, "en")} ${currencyLabel(code, "vi")} ${currencySign(code)}`).includes(sought)
    );
    return Array.from(new Set([...byCode, ...byName]));
}
