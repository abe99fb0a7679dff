import { newestFirst } from "../bills/series";
import { dayCount, daysBetween } from "../calendar/days";
import { type DuePeriod, SLIGHT_GAP_DAYS } from "../calendar/periods";
import { stepPeriod } from "../calendar/stepping";
import { findById } from "../core/lists";
import { accept, type Outcome, refuse } from "../core/outcome";
import type { Bill, Category, Day, Directory, Household } from "../records";

/** How many of a series' last bills `billsToEnter` needs. */
export const SERIES_TAIL = 4;
/** Anything shorter is a fee or a repair, and sets no rhythm. */
const SHORTEST_PERIOD_DAYS = 7;
/** A series has stopped once its next bill is this late, or a whole period late if that is longer. */
const PATIENCE_DAYS = 100;

export interface BillToEnter {
    preceding: Bill;
    period: DuePeriod;
}

/** The period after the first of these bills, or the first one after it that ends later than `skipThrough`. */
export function periodAfter(series: readonly [DuePeriod, ...DuePeriod[]], skipThrough: Day = ""): DuePeriod {
    let [latest, ...trail] = series;
    do [latest, trail] = [stepPeriod(latest, 1, trail), [latest, ...trail.slice(0, 12)]];
    while (latest.periodEnd <= skipThrough);
    return latest;
}

const isInternet = ({ builtIn, name, icon }: Category): boolean => name === "Internet" || (builtIn && icon === "wifi");

export const setsRhythm = (bill: Bill): boolean => dayCount(bill) >= SHORTEST_PERIOD_DAYS;

function recurs(category: Category, series: readonly Bill[]): boolean {
    if (category.unit !== "" || isInternet(category)) return true;
    return series.some((later) =>
        series.some(
            (earlier) =>
                earlier.periodEnd < later.periodEnd &&
                Math.abs(daysBetween(earlier.periodEnd, later.periodStart)) <= SLIGHT_GAP_DAYS
        )
    );
}

/** The oldest first, which may be a period that was missed between two bills. */
function nextIn(series: Bill[], { dismissals }: Household, category: Category, today: Day): BillToEnter[] {
    const through = dismissals.find(({ categoryId }) => categoryId === category.id)?.through;
    if (category.archived || through === null || !recurs(category, series)) return [];
    return series
        .flatMap((preceding, at) => {
            const period = periodAfter([preceding, ...series.slice(at + 1)], through);
            const daysLate = daysBetween(period.periodEnd, today);
            const isCovered = series
                .slice(0, at)
                .some((later) => daysBetween(period.periodStart, later.periodStart) < dayCount(period) / 2);
            return !isCovered && daysLate > 0 && daysLate <= Math.max(PATIENCE_DAYS, dayCount(period))
                ? { preceding, period }
                : [];
        })
        .slice(-1);
}

/** For each household and category that recurs, the next period if it has ended with no bill. In list order. */
export function billsToEnter(
    latest: readonly Bill[],
    { households, members, categories }: Directory,
    today: Day
): BillToEnter[] {
    const regular = latest.filter(setsRhythm).sort(newestFirst);
    const livedIn = households.filter(({ id }) =>
        members.some((member) => member.householdId === id && !member.archived)
    );
    return livedIn.flatMap((household) =>
        categories.flatMap((category) => {
            const series = regular.filter(
                (bill) => bill.householdId === household.id && bill.categoryId === category.id
            );
            return nextIn(series, household, category, today);
        })
    );
}

/** `through` is the last day that needs no bill: null for good, and undefined to ask again. */
export function planDismissal(
    { householdId, categoryId }: Pick<Bill, "householdId" | "categoryId">,
    through: Day | null | undefined,
    directory: Directory
): Outcome {
    const household = findById(directory.households, householdId);
    if (!household) return refuse({ code: "gone" });
    const others = household.dismissals.filter((dismissal) => dismissal.categoryId !== categoryId);
    return accept({
        households: [
            { ...household, dismissals: through === undefined ? others : [...others, { categoryId, through }] },
        ],
    });
}
