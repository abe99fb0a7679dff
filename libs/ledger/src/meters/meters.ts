import { billUse } from "../bills/readings";
import { groupBy } from "../core/lists";
import type { Bill, Category, Day, MeterReading, RecordLists } from "../records";

export interface Meter {
    householdId: string;
    category: Category;
    billCount: number;
    /** Its last reading, or the use of a last bill that shows none. */
    latest: { day: Day; figure: number; isUse: boolean } | undefined;
}

function latestOf(bill: Bill | undefined, readings: readonly MeterReading[]): Meter["latest"] {
    let latest = bill && {
        day: bill.periodEnd,
        figure: bill.readings?.current ?? bill.statedUse ?? 0,
        isUse: !bill.readings,
    };
    for (const { takenOn, reading } of readings) {
        if (!latest || takenOn >= latest.day) latest = { day: takenOn, figure: reading, isUse: false };
    }
    return latest;
}

const keyOf = ({ householdId, categoryId }: Bill | MeterReading): string => householdId + categoryId;

/** The meters in use, then those that a category with a unit could start. Bills are newest first. */
export function metersOf({
    households,
    categories,
    bills,
    meterReadings,
}: Pick<RecordLists, "households" | "categories" | "bills" | "meterReadings">): Meter[] {
    const metered = groupBy(
        bills.filter((bill) => billUse(bill) !== null),
        keyOf
    );
    const taken = groupBy(meterReadings, keyOf);
    const meters = households.flatMap(({ id: householdId }) =>
        categories.map((category): Meter => {
            const series = metered.get(householdId + category.id) ?? [];
            return {
                householdId,
                category,
                billCount: series.length,
                latest: latestOf(series[0], taken.get(householdId + category.id) ?? []),
            };
        })
    );
    return [
        ...meters.filter(({ latest }) => latest),
        ...meters.filter(({ latest, category }) => !latest && category.unit && !category.archived),
    ];
}
