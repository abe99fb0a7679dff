import { affixOf } from "../cells/figures";
import { meaningOf } from "../words/meaning";
import { type Unit, UNITS, type Utility } from "../words/vocabulary";
import { type Column, type Role, stepsOf, wholeFiguresOf } from "./columns";

const METER_ROLES = ["use", "reading", "previousReading", "estimated"] as const;

/** A column of amounts with its meter's columns. Each row gives a bill in each lane. */
export interface Lane extends Partial<Record<(typeof METER_ROLES)[number], Column>> {
    amount: Column;
    unit: Unit | undefined;
    /** What its bills are for, where a row does not say. */
    utility: Utility | undefined;
}

const unitOf = (column: Column | undefined): Unit | undefined =>
    column && (column.meaning.unit ?? meaningOf(affixOf(column.sample[0])).unit);

/** By its utility's name, else by its unit, else the amounts that come next. */
function ownerOf(column: Column, amounts: readonly Column[]): Column | undefined {
    const { utility } = column.meaning;
    const amountOf = (sought: Utility): Column | undefined => amounts.find(({ meaning }) => meaning.utility === sought);
    if (amounts.length === 1 && !amounts[0]!.meaning.utility) return amounts[0];
    if (utility) return amountOf(utility);
    const unit = unitOf(column);
    if (unit) return UNITS[unit].of.map(amountOf).find(Boolean) ?? amountOf("utilities");
    return amounts.find(({ at }) => at > column.at) ?? amounts.at(-1);
}

/** Of the same use in several units, the one that the meter counts. */
function countedBy(reading: Column, uses: readonly Column[]): Column | undefined {
    const steps = new Set(stepsOf(reading).map(Math.abs));
    const fits = uses.map((use) => wholeFiguresOf(use).filter((figure) => steps.has(figure)).length);
    return uses[fits.indexOf(Math.max(...fits))];
}

/** The one utility that these texts name. */
function soleUtility(texts: readonly string[]): Utility | undefined {
    const named = new Set(texts.flatMap((text) => meaningOf(text).utility ?? []));
    named.delete("utilities");
    return named.size === 1 ? [...named][0] : undefined;
}

export function lanesOf(columns: readonly Column[], roles: readonly Role[], titles: readonly string[]): Lane[] {
    const amounts = columns.filter(({ at }) => roles[at] === "amount");
    const owners = columns.map((column) => ownerOf(column, amounts));
    return amounts.map((amount) => {
        const meter: Partial<Lane> = {};
        const having = (role: Role): Column[] =>
            columns.filter(({ at }) => roles[at] === role && owners[at] === amount);
        for (const role of METER_ROLES) meter[role] = having(role)[0];
        if (meter.reading) meter.use = countedBy(meter.reading, having("use"));
        const unit = unitOf(meter.use) ?? unitOf(meter.reading);
        const ofSheet =
            amounts.length > 1
                ? undefined
                : (soleUtility(columns.map(({ heading }) => heading)) ?? soleUtility(titles));
        return { ...meter, amount, unit, utility: amount.meaning.utility ?? ofSheet };
    });
}
