import type { MeteredUse, Month, YearReview } from "@splitter/ledger";
import type { Locale } from "@splitter/locale";

export function describeMonths(months: readonly Month[], locale: Locale): string {
    const ends = new Set([months[0], months.at(-1)]);
    return Array.from(ends, (month = "") => locale.shortMonth(month)).join("–");
}

export function describeUse(
    when: string,
    metered: MeteredUse | null,
    unit: string,
    { t, quantity, rough }: Locale
): string | null {
    return (
        metered &&
        t("yearOnYear.figures", { when, use: quantity(metered.use, unit), daily: rough(metered.dailyUse, unit) })
    );
}

/** Statistics and Spending show this one figure, so that they cannot disagree. */
export function sameMonthsFigure(
    { compared, change, currentMinor, previousMinor }: YearReview,
    year: number,
    locale: Locale
): { label: string; value: string; note?: string } {
    return {
        label: locale.t("spending.against", { months: describeMonths(compared, locale), year: year - 1 }),
        value: locale.change(change),
        note: change === null ? undefined : locale.signedMoney(currentMinor - previousMinor),
    };
}
