import {
    type Bill,
    type Category,
    billUse,
    isNewcomer,
    joinsNextBill,
    type MeterFigures,
    type Metering,
    cycleOn,
    type Day,
    type DuePeriod,
    findById,
    type Household,
    lastReadingBy,
    type Member,
    noteField,
    periodRefusal,
    type ReadingPair,
    readingPair,
    readingsRefusal,
    seriesOf,
    setsRhythm,
    shareField,
    shareOf,
    type SplitMethod,
    periodAfter,
} from "@splitter/ledger";
import {
    dayReader,
    type FieldReader,
    type Locale,
    moneyReader,
    percentReader,
    readingReader,
    textReader,
} from "@splitter/locale";
import type { SplitDraft } from "@splitter/state";

export interface MeterValues {
    metered: boolean;
    previous: string;
    current: string;
    use: string;
    estimated: boolean;
    replaced: boolean;
    oldPrevious: string;
    oldCurrent: string;
    /** The fields that the keeper has typed in, which are never overwritten. */
    typed: Record<keyof MeterFigures | "oldPrevious" | "oldCurrent", boolean>;
    offered: Pick<MeterFigures, "previous" | "current">;
}

export const NO_READINGS: MeterValues = {
    metered: false,
    previous: "",
    current: "",
    use: "",
    estimated: false,
    replaced: false,
    oldPrevious: "",
    oldCurrent: "",
    typed: { previous: false, current: false, use: false, oldPrevious: false, oldCurrent: false },
    offered: { previous: null, current: null },
};

/** What is typed into the bill form. */
export interface BillValues extends MeterValues {
    categoryId: string;
    amount: string;
    periodStart: string;
    periodEnd: string;
    dueDate: string;
    splitMethod: SplitMethod;
    split: { memberId: string; included: boolean; percent: string; fixed: string }[];
    note: string;
}

export interface Readers {
    money: FieldReader<number>;
    share: FieldReader<number>;
    percent: FieldReader<number>;
    /** A percentage that may be over 100, for the running total and for scaling. */
    weight: FieldReader<number>;
    reading: FieldReader<number>;
    day: FieldReader<Day>;
    note: FieldReader<string>;
}

export function readersFor(locale: Locale, unit: string, near?: Day): Readers {
    return {
        money: moneyReader(locale),
        share: moneyReader(locale, shareField),
        percent: percentReader(locale),
        weight: percentReader(locale, shareField),
        reading: readingReader(locale, unit),
        day: dayReader(locale, near),
        note: textReader(locale, noteField),
    };
}

export interface BillSetting {
    household: Household;
    members: Member[];
    /** Those that this bill may have. There is at least one. */
    categories: Category[];
    /** The household's, newest first. */
    bills: Bill[];
    edited?: Bill;
    /** The bill that "Add next bill" continues from. */
    preceding?: Bill;
    /** The last day of the periods after it that have no bill. */
    skipThrough?: Day;
    categoryId?: string;
}

export function periodTexts(
    { periodStart, periodEnd, dueDate }: DuePeriod,
    { day }: Readers
): Pick<BillValues, keyof DuePeriod> {
    return { periodStart: day.write(periodStart), periodEnd: day.write(periodEnd), dueDate: day.write(dueDate) };
}

/** An edited bill keeps its own order and its archived members. Anyone else comes after them, in list order. */
function initialSplit(
    { members, edited, preceding }: BillSetting,
    sameAmountAs: Bill | undefined,
    readers: Readers
): BillValues["split"] {
    const model = edited ?? preceding;
    const kept = edited?.shares.flatMap(({ memberId }) => findById(members, memberId) ?? []) ?? [];
    return [...kept, ...members.filter((member) => !member.archived && !kept.includes(member))].map((member) => {
        const share = model && shareOf(model, member.id);
        const fixedMinor = sameAmountAs?.splitMethod === "fixed" ? (share?.fixedMinor ?? share?.shareMinor) : null;
        return {
            memberId: member.id,
            included: edited ? share !== undefined : !preceding || joinsNextBill(member, preceding),
            // A newcomer with no weight must be given one, or would join for nothing.
            percent:
                preceding && isNewcomer(member, preceding) && member.defaultWeight === 0
                    ? ""
                    : readers.percent.write(share?.percent ?? member.defaultWeight),
            fixed: readers.share.write(fixedMinor),
        };
    });
}

function initialMeter(edited: Bill | undefined, prefill: number | null, { reading: { write } }: Readers): MeterValues {
    const readings = edited?.readings;
    const use = edited ? billUse(edited) : null;
    const offered = { previous: readings?.previous ?? prefill, current: readings?.current ?? null };
    return {
        metered: use !== null || prefill !== null,
        previous: write(offered.previous),
        current: write(offered.current),
        use: write(use),
        estimated: readings?.estimated ?? false,
        replaced: Boolean(readings?.oldMeter),
        oldPrevious: write(readings?.oldMeter?.previous),
        oldCurrent: write(readings?.oldMeter?.current),
        typed: { ...NO_READINGS.typed, use: use !== null && !readings },
        offered,
    };
}

export function initialValues(setting: BillSetting, today: Day, readers: Readers): BillValues {
    const { household, categories, bills, edited, preceding } = setting;
    const model = edited ?? preceding;
    const category = findById(categories, model?.categoryId ?? setting.categoryId) ?? categories[0]!;
    const series = seriesOf(bills, category.id);
    const earlier = preceding ? series.slice(series.indexOf(preceding) + 1).filter(setsRhythm) : [];
    const next = preceding && periodAfter([preceding, ...earlier], setting.skipThrough);
    // A flat fee repeats.
    const sameAmountAs = edited ?? (preceding?.amountMinor === earlier[0]?.amountMinor ? preceding : undefined);
    const split = initialSplit(setting, sameAmountAs, readers);
    const period = edited ?? next ?? { ...cycleOn(household, today), dueDate: null };
    const meter = initialMeter(edited, edited ? null : lastReadingBy(series, period.periodEnd), readers);
    return {
        categoryId: category.id,
        amount: readers.money.write(sameAmountAs?.amountMinor),
        ...periodTexts(period, readers),
        ...meter,
        metered: meter.metered || (!edited && category.unit !== ""),
        // A household of one has no split editor.
        splitMethod: (split.length > 1 && model?.splitMethod) || "equal",
        split: split.length > 1 ? split : split.map((row) => ({ ...row, included: true })),
        note: edited?.note ?? "",
    };
}

/** Null until both dates can be read and are in order. */
export function periodOf(values: BillValues, { day }: Readers): DuePeriod | null {
    const [periodStart, periodEnd] = [day.read(values.periodStart).value, day.read(values.periodEnd).value];
    if (!periodStart || !periodEnd || periodRefusal({ periodStart, periodEnd })) return null;
    return { periodStart, periodEnd, dueDate: day.read(values.dueDate).value };
}

export function pairOf(previousText: string, currentText: string, { reading }: Readers): ReadingPair | null {
    return readingPair(reading.read(previousText).value, reading.read(currentText).value);
}

/** As far as it is complete and in order. */
export function meteringOf(values: BillValues, readers: Readers): Metering {
    const pair = pairOf(values.previous, values.current, readers);
    const oldMeter = values.replaced ? pairOf(values.oldPrevious, values.oldCurrent, readers) : null;
    const readings = pair && (oldMeter || !values.replaced) ? { ...pair, estimated: values.estimated, oldMeter } : null;
    return {
        readings: readingsRefusal(readings) ? null : readings,
        statedUse: pair ? null : readers.reading.read(values.use).value,
    };
}

/** Null while a part cannot be read, as it must not count as 0. */
export function splitOf(
    { amount, splitMethod, split }: Pick<BillValues, "amount" | "splitMethod" | "split">,
    readers: Readers
): SplitDraft | null {
    const parts: SplitDraft["parts"] = [];
    for (const { memberId, percent, fixed } of split.filter(({ included }) => included)) {
        const { value, error } = splitMethod === "percent" ? readers.weight.read(percent) : readers.share.read(fixed);
        if (error && splitMethod !== "equal") return null;
        parts.push({ memberId, weight: splitMethod === "equal" ? 1 : (value ?? 0) });
    }
    return { amountMinor: readers.money.read(amount).value, splitMethod, parts };
}
