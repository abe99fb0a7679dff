import {
    billedYears,
    type DayRange,
    monthsOfYear,
    rangeOfMonths,
    rangeOfYear,
    type Spending,
    type SpendingBook,
} from "@splitter/ledger";
import type { Locale } from "@splitter/locale";
import { type AxisLabel, columnCentre } from "@/components/charts/ChartFrame";
import { type SpendingMode, yearLabel } from "@/components/bills/PeriodChooser";

const MOST_YEARS = 12;

/** One month or year of a chart. */
export interface Column {
    key: string;
    label: AxisLabel;
    fullLabel: string;
    range: DayRange;
    spending: Spending | undefined;
}

/** The year's months, or a run of years that holds it and is as recent as it can be. */
export function columnsOf(
    book: SpendingBook,
    mode: SpendingMode,
    year: number,
    today: string,
    locale: Locale
): Column[] {
    if (mode === "monthly") {
        return monthsOfYear(year).map((month, index) => ({
            key: month,
            label: { at: columnCentre(index, 12), text: locale.shortMonth(month) },
            fullLabel: locale.month(month),
            range: rangeOfMonths(month, month),
            spending: book.months.get(month),
        }));
    }
    const years = billedYears(book);
    const last = Math.min(years.at(-1) ?? year, year + MOST_YEARS - 1);
    const first = Math.max(years[0] ?? year, last - MOST_YEARS + 1);
    const count = last - first + 1;
    return Array.from({ length: count }, (_, index) => ({
        key: String(first + index),
        label: { at: columnCentre(index, count), text: String(first + index) },
        fullLabel: yearLabel(first + index, today, locale),
        range: rangeOfYear(first + index),
        spending: book.years.get(first + index),
    }));
}
