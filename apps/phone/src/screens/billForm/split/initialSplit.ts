import {
    type Bill,
    dayCount,
    daysLivedIn,
    findById,
    isNewcomer,
    joinsBill,
    lastReadingBy,
    type Member,
    type Period,
    setsRhythm,
    shareOf,
    type SplitMode,
    splitModeOf,
    standingModeOf,
    subMeterSeries,
} from "@splitter/ledger";
import {
    type BillSetting,
    initialMeter,
    type Readers,
    sameAmountAs,
    type SplitRowValues,
    type SplitValues,
} from "../values";

/** An edited bill keeps the days that were taken off or added by hand, whatever its period becomes. */
function daysFor(member: Member, period: Period, edited: Bill | undefined, storedDays: number | undefined): number {
    const byHand = edited && storedDays !== undefined ? storedDays - daysLivedIn(member, edited) : 0;
    return Math.max(0, Math.min(dayCount(period), daysLivedIn(member, period) + byHand));
}

/** The split that the form offers for a period. `series` is the chosen category's bills. */
export function initialSplit(
    setting: BillSetting,
    period: Period,
    series: readonly Bill[],
    readers: Readers
): SplitValues {
    const { members, edited, preceding } = setting;
    const model = edited ?? preceding;
    const keepsAmounts = sameAmountAs(setting)?.splitMethod === "fixed" && (edited || !preceding?.working);
    // From the last bill alone: an older reading would count use that has already been split another way.
    const last = series.filter((bill) => bill.id !== edited?.id && bill.periodEnd <= period.periodEnd).find(setsRhythm);
    // An edited bill keeps its own order and its archived members. Anyone else comes after them, in list order.
    const kept = edited?.shares.flatMap(({ memberId }) => findById(members, memberId) ?? []) ?? [];
    const listed = [...kept, ...members.filter((member) => !member.archived && !kept.includes(member))];
    const isIncluded = (member: Member): boolean =>
        listed.length === 1 || (edited ? kept.includes(member) : joinsBill(member, period, preceding));

    const split = listed.map((member): SplitRowValues => {
        const share = model && shareOf(model, member.id);
        const part = model?.working?.parts.find(({ memberId }) => memberId === member.id);
        const stay = part && "days" in part ? part : undefined;
        const subMeter = edited && part && "readings" in part ? part : undefined;
        // A newcomer with no weight must be given one, or would join for nothing.
        const needsWeight = preceding && isNewcomer(member, preceding) && member.defaultWeight === 0;
        const lastReading = subMeter
            ? null
            : lastReadingBy(subMeterSeries(last ? [last] : [], member.id), period.periodEnd);
        return {
            memberId: member.id,
            included: isIncluded(member),
            percent: needsWeight ? "" : readers.percent.write(share?.percent ?? stay?.percent ?? member.defaultWeight),
            fixed: readers.share.write(keepsAmounts ? (share?.fixedMinor ?? share?.shareMinor) : null),
            days: readers.days.write(daysFor(member, period, edited, stay?.days)),
            meter: { ...initialMeter(subMeter, lastReading, readers), metered: true },
        };
    });

    const standing: SplitMode = model
        ? standingModeOf(model)
        : series[0]?.working?.kind === "subMeters"
          ? "subMeters"
          : "equal";
    const someoneMoved = listed.filter(isIncluded).some((member) => daysLivedIn(member, period) < dayCount(period));
    const goesByDays = someoneMoved && (standing === "equal" || standing === "percent");
    const mode = edited ? splitModeOf(edited) : goesByDays ? "days" : standing;
    // A household of one has no split editor.
    return { splitMethod: split.length > 1 ? mode : "equal", byPercent: standing === "percent", split };
}
