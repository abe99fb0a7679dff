import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";
import { allot, scaleToWhole, spread } from "../bills/split";
import { rangeOfMonths, shiftDay, shiftMonth } from "../calendar/days";
import { scaleRounded } from "../core/arithmetic";
import type { Bill, Category, Member, Month, Payment, Snapshot, SplitMethod } from "../records";
import { seedCategories } from "../directory/categories";
import { ana, flat, plainBill, plainPayment, snapshotOf } from "./builders";

export interface HistoryShape {
    seed: number;
    bills: number;
    members?: number;
    billsPerMonth?: number;
    lastMonth?: Month;
    /** How many of the newest bills are left partly unpaid. */
    openBills?: number;
    neverPaid?: boolean;
    /** How many shares in a hundred are paid in two parts. */
    instalments?: number;
}

const NAMES = ["Maya", "Jonas", "Hương", "Đức", "Priya", "Tomás", "Lena", "Kofi", "Noor"];
const NOTES = ["Heater ran all month", "Tiền điện tháng nóng", "Guests stayed", "New tariff", "Read by the landlord"];
/** By built-in category: a usual month's use in thousandths, and what it costs. */
const USUAL = [
    { use: 620_000, amountMinor: 11_000 },
    { use: 14_000, amountMinor: 4200 },
    { use: 0, amountMinor: 5999 },
    { use: 0, amountMinor: 2500 },
];

/** An invented household's history, the same for the same shape. */
export function seededHistory(shape: HistoryShape): Snapshot {
    const {
        members: memberCount = 6,
        billsPerMonth = 4,
        lastMonth = "2025-12",
        openBills = 8,
        instalments = 5,
    } = shape;
    const generator = xoroshiro128plus(shape.seed);
    const between = (min: number, max: number): number => unsafeUniformIntDistribution(min, max, generator);
    const hex = (digits: number): string =>
        between(0, 16 ** digits - 1)
            .toString(16)
            .padStart(digits, "0");
    const newId = (): string => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(6)}${hex(6)}`;

    const household = { ...flat, id: newId(), name: "Maple Street" };
    const categories = seedCategories(newId);
    const weights = scaleToWhole(Array.from({ length: memberCount }, () => between(2, 5)));
    const members: Member[] = weights.map((defaultWeight, index) => ({
        ...ana,
        id: newId(),
        householdId: household.id,
        name: NAMES[index] ?? `Member ${index + 1}`,
        defaultWeight,
    }));
    const meters = new Map<string, number>();

    function paymentsOf(shareMinor: number, periodEnd: string, open: boolean): Payment[] {
        if (shape.neverPaid || (open && between(0, 1) === 0)) return [];
        const amounts = spread(shareMinor, between(1, 100) <= instalments ? [1, 1] : [1]).filter(Boolean);
        return amounts.map((amountMinor) => ({
            ...plainPayment,
            id: newId(),
            amountMinor,
            paidOn: shiftDay(periodEnd, { days: between(1, 6) }),
            note: between(1, 20) === 1 ? "Bank transfer" : null,
        }));
    }

    function billAt(index: number, { id: categoryId }: Category, usual: (typeof USUAL)[number]): Bill {
        const month = shiftMonth(lastMonth, -Math.floor((shape.bills - 1 - index) / billsPerMonth));
        const { from: periodStart, to: periodEnd } = rangeOfMonths(month, month);
        const level = usual.use ? between(70, 130) : 100;
        const amountMinor = scaleRounded(usual.amountMinor, level, 100) + (usual.use ? between(0, 300) : 0);
        const previous = meters.get(categoryId) ?? 0;
        const current = previous + scaleRounded(usual.use / 1000, level, 100) * 1000;
        meters.set(categoryId, current);
        const splitMethod: SplitMethod = index % 3 === 0 ? "percent" : "equal";
        const parts = members.map(({ id, defaultWeight }) => ({
            memberId: id,
            weight: splitMethod === "percent" ? defaultWeight : 1,
        }));
        const createdAt = `${periodEnd}T12:00:00.000Z`;
        return {
            ...plainBill,
            id: newId(),
            householdId: household.id,
            categoryId,
            periodStart,
            periodEnd,
            dueDate: shiftDay(periodEnd, { days: 20 - (Math.floor((index % billsPerMonth) / 4) % 20) }),
            amountMinor,
            readings: usual.use ? { previous, current, estimated: false, oldMeter: null } : null,
            splitMethod,
            note: NOTES[between(0, NOTES.length * 4)] ?? null,
            createdAt,
            updatedAt: createdAt,
            shares: allot({ amountMinor, splitMethod, parts }).map((allotment) => ({
                id: newId(),
                ...allotment,
                payments: paymentsOf(allotment.shareMinor, periodEnd, index >= shape.bills - openBills),
            })),
        };
    }

    const bills = Array.from({ length: shape.bills }, (_, index) => {
        const kind = index % categories.length;
        return billAt(index, categories[kind]!, USUAL[kind]!);
    });
    return snapshotOf(bills, { households: [household], members, categories });
}
