import { dayCount } from "../calendar/days";
import { sumOf } from "../core/arithmetic";
import type { Refusal } from "../core/outcome";
import type { Bill, Period, SplitMethod, Working } from "../records";
import { billUse, type Metering, readingsRefusal } from "./readings";
import { type SplitInput, spread } from "./split";

/** The three methods, and the two ways of working out a fixed split. */
export type SplitMode = SplitMethod | Working["kind"];

export const splitModeOf = ({ working, splitMethod }: Pick<Bill, "working" | "splitMethod">): SplitMode =>
    working?.kind ?? splitMethod;

/** How the bill would be split in a period that everyone lived through. */
export function standingModeOf(bill: Bill): SplitMode {
    if (bill.working?.kind !== "days") return splitModeOf(bill);
    return bill.working.parts.some(({ percent }) => percent !== null) ? "percent" : "equal";
}

export const roomsUse = (parts: readonly Metering[]): number => sumOf(parts, (part) => billUse(part) ?? 0);

function weightsOf(working: Working): number[] {
    if (working.kind === "days") return working.parts.map(({ days, percent }) => days * (percent ?? 1));
    // Own use plus an equal part of the common use, times the number of parts, so that nothing is rounded yet.
    return working.parts.map((part) => (billUse(part) ?? 0) * working.parts.length + working.commonUse);
}

/** Turns a working into the fixed amounts that it gives. Without one, the input is returned as it is. */
export function withWorkedSplit<Input extends SplitInput & Metering & Pick<Bill, "working">>(input: Input): Input {
    const given = input.working;
    if (!given) return input;
    const working =
        given.kind === "days"
            ? given
            : { ...given, commonUse: Math.max(0, (billUse(input) ?? 0) - roomsUse(given.parts)) };
    const amounts = spread(input.amountMinor, weightsOf(working));
    const parts = working.parts.map(({ memberId }, index) => ({ memberId, weight: amounts[index] ?? 0 }));
    return { ...input, working, splitMethod: "fixed", parts };
}

export function workingRefusal(bill: Pick<Bill, "working"> & Period): Refusal | null {
    const { working } = bill;
    if (!working?.parts.length) return null;
    if (!weightsOf(working).some((weight) => weight > 0)) return { code: working.kind === "days" ? "noDays" : "noUse" };
    if (working.kind === "subMeters")
        return working.parts.map(({ readings }) => readingsRefusal(readings)).find(Boolean) ?? null;
    const max = dayCount(bill);
    return working.parts.some(({ days }) => days > max) ? { code: "tooManyDays", max } : null;
}

/** A series as one member's sub-meter saw it, for the same prefill and notices as the main meter's. */
export function subMeterSeries(series: readonly Bill[], memberId: string): Bill[] {
    return series.map((bill) => {
        const part =
            bill.working?.kind === "subMeters"
                ? bill.working.parts.find((other) => other.memberId === memberId)
                : undefined;
        return { ...bill, readings: part?.readings ?? null, statedUse: part?.statedUse ?? null };
    });
}
