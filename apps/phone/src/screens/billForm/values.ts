import {
    type Bill,
    type Category,
    consumptionOf,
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
    type Readings,
    readingsRefusal,
    seriesOf,
    shareField,
    shareOf,
    type SplitMethod,
    stepPeriod,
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

/** What is typed into the bill form. */
export interface BillValues {
    categoryId: string;
    amount: string;
    periodStart: string;
    periodEnd: string;
    dueDate: string;
    metered: boolean;
    previous: string;
    current: string;
    use: string;
    estimated: boolean;
    replaced: boolean;
    oldPrevious: string;
    oldCurrent: string;
    /** True until the keeper types the opening reading: only a prefilled one is ever overwritten. */
    openingIsPrefilled: boolean;
    /** Whether the consumption or the current reading was typed last. The other one follows. */
    useLeads: boolean;
    splitMethod: SplitMethod;
    split: { memberId: string; included: boolean; percent: string; fixed: string }[];
    note: string;
}

export interface Readers {
    money: FieldReader<number>;
    share: FieldReader<number>;
    percent: FieldReader<number>;
    reading: FieldReader<number>;
    day: FieldReader<Day>;
    note: FieldReader<string>;
}

export function readersFor(locale: Locale, unit: string): Readers {
    return {
        money: moneyReader(locale),
        share: moneyReader(locale, shareField),
        percent: percentReader(locale),
        reading: readingReader(locale, unit),
        day: dayReader(locale),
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
    categoryId?: string;
}

export function periodTexts(
    { periodStart, periodEnd, dueDate }: DuePeriod,
    { day }: Readers
): Pick<BillValues, keyof DuePeriod> {
    return { periodStart: day.write(periodStart), periodEnd: day.write(periodEnd), dueDate: day.write(dueDate) };
}

/** An edited bill keeps its own order and its archived members. Anyone else comes after them, in list order. */
function initialSplit({ members, edited, preceding }: BillSetting, readers: Readers): BillValues["split"] {
    const model = edited ?? preceding;
    const kept = edited?.shares.flatMap(({ memberId }) => findById(members, memberId) ?? []) ?? [];
    return [...kept, ...members.filter((member) => !member.archived && !kept.includes(member))].map((member) => {
        const share = model && shareOf(model, member.id);
        const fixedMinor = edited?.splitMethod === "fixed" ? (share?.fixedMinor ?? share?.shareMinor) : null;
        return {
            memberId: member.id,
            included: !model || share !== undefined,
            percent: readers.percent.write(share?.percent ?? member.defaultWeight),
            fixed: readers.share.write(fixedMinor),
        };
    });
}

export function initialValues(setting: BillSetting, today: Day, readers: Readers): BillValues {
    const { household, categories, bills, edited, preceding } = setting;
    const model = edited ?? preceding;
    const category = findById(categories, model?.categoryId ?? setting.categoryId) ?? categories[0]!;
    const period = edited ?? (preceding ? stepPeriod(preceding, 1) : { ...cycleOn(household, today), dueDate: null });
    const readings = edited?.readings;
    const prefill = edited ? null : lastReadingBy(seriesOf(bills, category.id), period.periodEnd);
    const { write } = readers.reading;
    return {
        categoryId: category.id,
        amount: readers.money.write(edited?.amountMinor),
        ...periodTexts(period, readers),
        metered: edited ? Boolean(readings) : category.unit !== "" || prefill !== null,
        previous: write(readings?.previous ?? prefill),
        current: write(readings?.current),
        use: write(readings && consumptionOf(readings)),
        estimated: readings?.estimated ?? false,
        replaced: Boolean(readings?.oldMeter),
        oldPrevious: write(readings?.oldMeter?.previous),
        oldCurrent: write(readings?.oldMeter?.current),
        openingIsPrefilled: !readings,
        useLeads: false,
        splitMethod: model?.splitMethod ?? "equal",
        split: initialSplit(setting, readers),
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

/** Null when there are none, or while they are incomplete or out of order. */
export function readingsOf(values: BillValues, readers: Readers): Readings | null {
    const pair = values.metered ? pairOf(values.previous, values.current, readers) : null;
    const oldMeter = values.replaced ? pairOf(values.oldPrevious, values.oldCurrent, readers) : null;
    if (!pair || (values.replaced && !oldMeter)) return null;
    const readings = { ...pair, estimated: values.estimated, oldMeter };
    return readingsRefusal(readings) ? null : readings;
}

export function splitOf(
    { amount, splitMethod, split }: Pick<BillValues, "amount" | "splitMethod" | "split">,
    readers: Readers
): SplitDraft {
    const weightOf = ({ percent, fixed }: BillValues["split"][number]): number => {
        if (splitMethod === "equal") return 1;
        return (splitMethod === "percent" ? readers.percent.read(percent) : readers.share.read(fixed)).value ?? 0;
    };
    const parts = split
        .filter(({ included }) => included)
        .map((row) => ({ memberId: row.memberId, weight: weightOf(row) }));
    return { amountMinor: readers.money.read(amount).value, splitMethod, parts };
}
