import { billUse } from "../bills/readings";
import {
    dayCount,
    type DayRange,
    inRange,
    monthNumberOf,
    rangeOfMonths,
    rangeOfYear,
    shiftDay,
    toMonth,
} from "../calendar/days";
import { scaleDown, scaleRounded, sumOf } from "../core/arithmetic";
import { WHOLE_PERCENT } from "../core/limits";
import type { Bill, Month } from "../records";

// Each function takes one meter's bills, in any order.

export interface MeteredUse {
    use: number;
    /** Only the days of bills that say their use, so that a missing bill does not read as a saving. */
    days: number;
    dailyUse: number;
}

const meteredIn = (series: readonly Bill[], range: DayRange): Bill[] =>
    series.filter((bill) => inRange(bill.periodEnd, range) && billUse(bill) !== null);

/** Of the bills that end in the range. Null when none says its use. */
export function meteredUseIn(series: readonly Bill[], range: DayRange): MeteredUse | null {
    const bills = meteredIn(series, range);
    if (bills.length === 0) return null;
    const [use, days] = [sumOf(bills, (bill) => billUse(bill) ?? 0), sumOf(bills, dayCount)];
    return { use, days, dailyUse: scaleDown(use, 1, days) };
}

export interface YearOnYear {
    first: Month;
    last: Month;
    now: MeteredUse;
    before: MeteredUse;
    /** In hundredths, rounded to a whole percent. Null when nothing was used the year before. */
    change: number | null;
}

/** Leaves out the bills that fall into a gap of the other year, which lies this many months before theirs. */
function withCounterpart(bills: readonly Bill[], otherYear: readonly Bill[], months: number): Bill[] {
    const covered = otherYear.map(({ periodStart, periodEnd }) => ({
        from: shiftDay(periodStart, { months }),
        to: shiftDay(periodEnd, { months }),
    }));
    return bills.filter((bill) => covered.some(({ from, to }) => bill.periodStart <= to && from <= bill.periodEnd));
}

/** Covers only the run of months that both years' bills span, so that a summer is not held against a winter. */
export function yearOnYear(series: readonly Bill[], year: number): YearOnYear | null {
    const years = [year, year - 1];
    const billed = years.map((each) =>
        meteredIn(series, rangeOfYear(each)).map((bill) => monthNumberOf(bill.periodEnd))
    );
    const first = Math.max(...billed.map((months) => Math.min(...months)));
    const last = Math.min(...billed.map((months) => Math.max(...months)));
    if (first > last) return null;
    const [ofNow = [], ofBefore = []] = years.map((each) =>
        meteredIn(series, rangeOfMonths(toMonth(each, first), toMonth(each, last)))
    );
    const [now, before] = [withCounterpart(ofNow, ofBefore, 12), withCounterpart(ofBefore, ofNow, -12)].map((bills) =>
        meteredUseIn(bills, {})
    );
    if (!now || !before) return null;
    const change =
        before.use === 0 ? null : 100 * scaleRounded(now.use, 100 * before.days, before.use * now.days) - WHOLE_PERCENT;
    return { first: toMonth(year, first), last: toMonth(year, last), now, before, change };
}
