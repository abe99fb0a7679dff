import type { BillInput } from "../bills/billRules";
import { spread } from "../bills/split";
import { shareOf } from "../bills/standing";
import { standingModeOf } from "../bills/working";
import { dayCount } from "../calendar/days";
import { WHOLE_PERCENT } from "../core/limits";
import { daysLivedIn } from "../directory/stays";
import type { Bill, Member, Period } from "../records";

export interface ImportSplit {
    members: readonly Member[];
    /** By member. Without them, the split is equal. */
    percents: Record<string, number> | null;
}

/** The percentages of the household's latest bill. Anyone else has their own weight, or else an average one. */
export function usualPercents(members: readonly Member[], latest: Bill | undefined): Record<string, number> {
    const stays = latest?.working?.kind === "days" ? latest.working.parts : [];
    const average = Math.floor(WHOLE_PERCENT / (latest?.shares ?? members).length);
    const percentOf = ({ id, defaultWeight }: Member): number =>
        (latest && shareOf(latest, id)?.percent) ??
        stays.find(({ memberId }) => memberId === id)?.percent ??
        (defaultWeight || average);
    return Object.fromEntries(members.map((member) => [member.id, percentOf(member)]));
}

/** An archived member takes part only if their dates say when they left. */
export function usualSplit(members: readonly Member[], latest: Bill | undefined): ImportSplit {
    return {
        members: members.filter(({ archived, movedOut }) => !archived || movedOut),
        percents: latest && standingModeOf(latest) === "percent" ? usualPercents(members, latest) : null,
    };
}

export const residentsIn = (period: Period, { members, percents }: ImportSplit): Member[] =>
    members.filter((member) => daysLivedIn(member, period) > 0 && percents?.[member.id] !== 0);

/** Among those who lived there, and by days if someone had only part of the period. */
export function importedSplit(
    period: Period,
    split: ImportSplit
): Pick<BillInput, "splitMethod" | "parts" | "working"> {
    const residents = residentsIn(period, split);
    const percents =
        split.percents &&
        spread(
            WHOLE_PERCENT,
            residents.map(({ id }) => split.percents?.[id] ?? 0)
        );
    const stays = residents.map((member, at) => ({
        memberId: member.id,
        days: daysLivedIn(member, period),
        percent: percents?.[at] ?? null,
    }));
    return {
        splitMethod: percents ? "percent" : "equal",
        parts: stays.map(({ memberId, percent }) => ({ memberId, weight: percent ?? 1 })),
        working: stays.some(({ days }) => days < dayCount(period)) ? { kind: "days", parts: stays } : null,
    };
}
