import type { YearReview } from "@splitter/ledger";
import type { Locale } from "@splitter/locale";

/** Statistics and Spending show this one figure, so that they cannot disagree. */
export function sameMonthsFigure(
    { compared, change, currentMinor, previousMinor }: YearReview,
    year: number,
    locale: Locale
): { label: string; value: string; note?: string } {
    const ends = new Set([compared[0], compared.at(-1)]);
    const months = Array.from(ends, (month = "") => locale.shortMonth(month)).join("–");
    return {
        label: locale.t("spending.against", { months, year: year - 1 }),
        value: locale.change(change),
        note: change === null ? undefined : locale.signedMoney(currentMinor - previousMinor),
    };
}
