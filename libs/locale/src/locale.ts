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
    quantity(thousandths: number, unit?: string): string;
    /** A quantity that was worked out, such as use per day, to the three or so digits that a person reads. */
    rough(thousandths: number, unit?: string): string;
    count(whole: number): string;
    percent(hundredths: number): string;
    /** A rise or fall, to one decimal. */
    change(hundredths: number | null): string;
    /** A short label for a chart's axis. */
    compact(count: number, decimals: number): string;
    range(range: DayRange): string;
    categoryName(category: Pick<Category, "name" | "builtIn"> | undefined): string;
}

export const joinFacts = (...facts: (string | null | undefined | false)[]): string =>
    facts.flatMap((fact) => (fact ? isolateText(fact) : [])).join(" · ");

export function createLocale(
    language: Language,
    currency: Currency,
    t: TFunction = translator.getFixedT(language),
    device?: Conventions
): Locale {
    const { currencyCode, currencyDecimals: decimals } = currency;
    const conventions = appConventions(language, device);
    const { marks } = conventions;
    const dates = createDateWriter(language);
    const sign = currencySign(currencyCode);
    const trimmed = (count: number, places: number): string =>
        writeNumber(count, marks, { decimals: places, leastDecimals: 0 });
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
        unitCost: (cost) => (cost === null ? DASH : withSign(writeNumber(cost, marks, costStyle))),
        quantity,
        rough: (thousandths, unit) => {
            const step =
                10 ** Math.min(READING_DECIMALS, Math.max(thousandths < 100 ? 0 : 1, String(thousandths).length - 3));
            return quantity(scaleRounded(thousandths, 1, step) * step, unit);
        },
        count: (whole) => trimmed(whole, 0),
        percent: (hundredths) => `${trimmed(hundredths, PERCENT_DECIMALS)}%`,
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
