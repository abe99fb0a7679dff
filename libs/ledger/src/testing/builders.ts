import type { BillInput } from "../bills/billRules";
import { allot, partsOf } from "../bills/split";
import { rangeOfMonths } from "../calendar/days";
import type { Stamp } from "../core/outcome";
import {
    type Bill,
    billSchema,
    type Directory,
    householdSchema,
    type Member,
    memberSchema,
    type Month,
    type Payment,
    paymentSchema,
    type Readings,
    type Snapshot,
} from "../records";
import { seedCategories } from "../directory/categories";
import { defaultSettings } from "../preferences/settings";

export const CREATED = "2025-01-01T00:00:00.000Z";

export const idOf = (number: number): string => `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;

let lastId = 1000;
export const nextId = (): string => idOf(++lastId);
export const stamp: Stamp = { now: "2025-06-01T10:00:00.000Z", newId: nextId };

// Parsed, so that each optional field takes its default.
export const flat = householdSchema.parse({
    id: idOf(1),
    name: "Flat 3B",
    cycleStartDay: 1,
    cycleLength: "monthly",
    cycleStartMonth: 1,
    createdAt: CREATED,
    updatedAt: CREATED,
});

const memberNamed = (number: number, name: string, defaultWeight: number): Member =>
    memberSchema.parse({
        id: idOf(number),
        householdId: flat.id,
        name,
        defaultWeight,
        archived: false,
        createdAt: CREATED,
    });
export const ana = memberNamed(11, "Ana", 5000);
export const ben = memberNamed(12, "Ben", 3000);
export const chi = memberNamed(13, "Chi", 2000);

let lastCategory = 20;
const categories = seedCategories(() => idOf(++lastCategory));
export const ELECTRICITY = idOf(21);
export const WATER = idOf(22);
export const INTERNET = idOf(23);

export const directory: Directory = { households: [flat], members: [ana, ben, chi], categories };

/** Takes whole units, as they stand on a meter. */
export function readingsOf(previous: number, current: number, rest: Partial<Readings> = {}): Readings {
    const [from, to] = [Math.round(previous * 1000), Math.round(current * 1000)];
    return { previous: from, current: to, estimated: false, oldMeter: null, ...rest };
}

export const plainBill = billSchema.parse({
    id: idOf(0),
    householdId: flat.id,
    categoryId: ELECTRICITY,
    periodStart: "2025-01-01",
    periodEnd: "2025-01-31",
    amountMinor: 12_000,
    splitMethod: "equal",
    createdAt: CREATED,
    updatedAt: CREATED,
    shares: [],
});
export const plainPayment = paymentSchema.parse({ id: idOf(0), amountMinor: 1, paidOn: "2025-01-31" });

export interface BillRecipe extends Partial<Omit<Bill, "shares">> {
    between?: Member[];
    /** What each member has paid, in their order. */
    paid?: (number | Partial<Payment>)[];
}

/** An equally split bill: January 2025's electricity for the three members, unless told otherwise. */
export function billOf({ between = directory.members, paid = [], ...fields }: BillRecipe = {}): Bill {
    const bill: Bill = { ...plainBill, id: nextId(), ...fields };
    const parts = between.map(({ id }) => ({ memberId: id, weight: 1 }));
    const shares = allot({ ...bill, parts }).map((allotment, index) => {
        const given = paid[index];
        const payment = { ...plainPayment, id: nextId(), amountMinor: allotment.shareMinor, paidOn: bill.periodEnd };
        const overrides = typeof given === "number" ? { amountMinor: given } : given;
        const payments = given ? [{ ...payment, ...overrides }] : [];
        return { id: nextId(), ...allotment, payments };
    });
    return { ...bill, shares };
}

export function snapshotOf(bills: Bill[] = [], rest: Partial<Snapshot> = {}): Snapshot {
    const settings = defaultSettings({ currencyCode: "USD", currencyDecimals: 2 });
    return { ...directory, bills, credits: [], meterReadings: [], changes: [], settings, ...rest };
}

/** A bill for one calendar month. */
export function billIn(month: Month, recipe: BillRecipe = {}): Bill {
    const { from: periodStart, to: periodEnd } = rangeOfMonths(month, month);
    return billOf({ periodStart, periodEnd, ...recipe });
}

/** The terms that would save this bill unchanged, with the given changes. */
export function inputOf(bill: Bill, changes: Partial<BillInput> = {}): BillInput {
    return { ...bill, parts: partsOf(bill), ...changes };
}

export function inVietnam(snapshot: Snapshot): Snapshot {
    return {
        ...snapshot,
        settings: { ...snapshot.settings, language: "vi", currencyCode: "VND", currencyDecimals: 0 },
    };
}
