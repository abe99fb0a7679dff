import { dayCount } from "../calendar/days";
import type { Refusal } from "../core/outcome";
import type { Day, Member, Period } from "../records";

type Stay = Partial<Pick<Member, "movedIn" | "movedOut">>;

export const stayRefusal = ({ movedIn, movedOut }: Stay): Refusal | null =>
    movedIn && movedOut && movedOut < movedIn ? { code: "stayOrder" } : null;

export function daysLivedIn({ movedIn, movedOut }: Stay, period: Period): number {
    const periodStart = movedIn && movedIn > period.periodStart ? movedIn : period.periodStart;
    const periodEnd = movedOut && movedOut < period.periodEnd ? movedOut : period.periodEnd;
    return Math.max(0, dayCount({ periodStart, periodEnd }));
}

export const hasLeft = ({ movedOut }: Stay, today: Day): boolean => Boolean(movedOut && movedOut < today);
