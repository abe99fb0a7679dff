import {
    BUILT_IN_CATEGORIES,
    type Category,
    type Currency,
    type DayRange,
    PERCENT_DECIMALS,
    READING_DECIMALS,
    scaleRounded,
    UNIT_COST_EXTRA_DECIMALS,
} from "@splitter/ledger";
import type { TFunction } from "i18next";
import { type AppConventions, appConventions, type Conventions } from "./conventions";
import { currencySign } from "./currencies";
import { createDateWriter, type DateWriter } from "./dates";
import { isolateText } from "./direction";
import { writeNumber } from "./numbers";
import { sentenceWriter } from "./sentences";
import { type Language, translator } from "./translator";

/** Stands for a figure that cannot be known. */
export const DASH = "—";
const NO_BREAK = "\u00a0";

/** Everything needed to show records in one language, currency and region. */
export interface Locale extends DateWriter, Currency, AppConventions {
    language: Language;
    t: TFunction;
    sign: string;
    money(minor: number): string;
    /** With a plus sign too. */
    signedMoney(minor: number): string;
    /** Money without the currency's sign. */
    figure(minor: number): string;
    unitCost(cost: number | null): string;
    /** A cost per unit to three digits, or to the smallest coin if that is finer. */
    roughCost(cost: number | null): string;
    quantity(thousandths: number, unit?: string): string;
    /** A quantity that was worked out, such as use per day, to the three or so digits that a person reads. */
    rough(thousandths: number, unit?: string): string;
    count(whole: number): string;
    /** With as many decimals as any of the list that it stands `among`. */
    percent(hundredths: number, among?: readonly number[]): string;
    /** A rise or fall, to one decimal. */
    change(hundredths: number | null): string;
    /** A short label for a chart's axis. */
    compact(count: number, decimals: number): string;
    range(range: DayRange): string;
    categoryName(category: Pick<Category, "name" | "builtIn"> | undefined): string;
}

export const joinFacts = (...facts: (string | null | undefined | false)[]): string =>
    facts.flatMap((fact) => (fact ? isolateText(fact) : [])).join(" · ");

const READ_DIGITS = 3;

/** Rounds away the digits after the first three, within the given limits. */
function toReadDigits(count: number, leastDropped: number, mostDropped: number): number {
    const step = 10 ** Math.min(mostDropped, Math.max(leastDropped, String(count).length - READ_DIGITS));
    return scaleRounded(count, 1, step) * step;
}

const decimalsOfPercent = (hundredths: number): number => (hundredths % 10 ? 2 : hundredths % 100 ? 1 : 0);

export function createLocale(
    language: Language,
    currency: Currency,
    lookUp: TFunction = translator.getFixedT(language),
    device?: Conventions
): Locale {
    const { currencyCode, currencyDecimals: decimals } = currency;
    const conventions = appConventions(language, device);
    const { marks } = conventions;
    const sign = currencySign(currencyCode);
    const trimmed = (count: number, places: number): string =>
        writeNumber(count, marks, { decimals: places, leastDecimals: 0 });
    const writeCount = (whole: number): string => trimmed(whole, 0);
    const t = sentenceWriter(lookUp, writeCount);
    const dates = createDateWriter(language, t);
    const figure = (minor: number): string => writeNumber(minor, marks, { decimals });

    function withSign(digits: string): string {
        if (language === "vi" || sign === "₫") return `${digits}${NO_BREAK}${sign}`;
        return /[a-zčł]$/i.test(sign) ? `${sign}${NO_BREAK}${digits}` : `${sign}${digits}`;
    }
    const money = (minor: number): string => `${minor < 0 ? "−" : ""}${withSign(figure(Math.abs(minor)))}`;

    function compact(count: number, places: number): string {
        const size = Math.abs(count) / 10 ** places;
        if (size >= 1e9) return t("compact.billion", { figure: trimmed(count, places + 9) });
        if (size >= 1e6) return t("compact.million", { figure: trimmed(count, places + 6) });
        return size >= 1e4 ? t("compact.thousand", { figure: trimmed(count, places + 3) }) : trimmed(count, places);
    }

    function range({ from, to }: DayRange): string {
        if (from && to) return dates.period({ periodStart: from, periodEnd: to });
        if (from) return t("calendar.since", { day: dates.day(from) });
        return to ? t("calendar.until", { day: dates.day(to) }) : t("history.anyTime");
    }

    const quantity: Locale["quantity"] = (thousandths, unit) =>
        `${trimmed(thousandths, READING_DECIMALS)}${unit ? NO_BREAK + isolateText(unit) : ""}`;
    const costStyle = { decimals: decimals + UNIT_COST_EXTRA_DECIMALS, leastDecimals: decimals };
    const unitCost: Locale["unitCost"] = (cost) =>
        cost === null ? DASH : withSign(writeNumber(cost, marks, costStyle));

    function percent(hundredths: number, among: readonly number[] = []): string {
        const leastDecimals = Math.max(0, ...among.map(decimalsOfPercent));
        return `${writeNumber(hundredths, marks, { decimals: PERCENT_DECIMALS, leastDecimals })}%`;
    }

    return {
        ...dates,
        ...conventions,
        currencyCode,
        currencyDecimals: decimals,
        language,
        t,
        sign,
        money,
        figure,
        compact,
        range,
        signedMoney: (minor) => `${minor > 0 ? "+" : ""}${money(minor)}`,
        unitCost,
        roughCost: (cost) => unitCost(cost === null ? null : toReadDigits(cost, 0, UNIT_COST_EXTRA_DECIMALS)),
        quantity,
        rough: (thousandths, unit) =>
            quantity(toReadDigits(thousandths, thousandths < 100 ? 0 : 1, READING_DECIMALS), unit),
        count: writeCount,
        percent,
        change: (hundredths) => {
            if (hundredths === null) return DASH;
            const tenths = scaleRounded(hundredths, 1, 10);
            return `${tenths > 0 ? "+" : ""}${trimmed(tenths, 1)}%`;
        },
        categoryName: (category) => {
            const builtIn = category?.builtIn && BUILT_IN_CATEGORIES.find(({ name }) => name === category.name);
            return builtIn ? t(`builtIn.${builtIn.name}`) : (category?.name ?? "");
        },
    };
}
