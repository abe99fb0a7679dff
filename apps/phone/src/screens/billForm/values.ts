import {
    type Bill,
    type Category,
    billUse,
    type MeterFigures,
    type Metering,
    type Day,
    type DuePeriod,
    type Household,
    type Member,
    noteField,
    periodRefusal,
    type ReadingPair,
    readingPair,
    readingsRefusal,
    seriesOf,
    setsRhythm,
    shareField,
    type SplitMode,
    daysField,
} from "@splitter/ledger";
import {
    dayReader,
    type FieldReader,
    type Locale,
    moneyReader,
    percentReader,
    readingReader,
    textReader,
    wholeNumberReader,
} from "@splitter/locale";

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

export interface SplitRowValues {
    memberId: string;
    included: boolean;
    percent: string;
    fixed: string;
    days: string;
    meter: MeterValues;
}

export interface SplitValues {
    splitMethod: SplitMode;
    /** Whether a split by days also goes by the percentages. */
    byPercent: boolean;
    split: SplitRowValues[];
}

/** What is typed into the bill form. */
export interface BillValues extends MeterValues, SplitValues {
    categoryId: string;
    amount: string;
    periodStart: string;
    periodEnd: string;
    dueDate: string;

    payerId: string | null;
    sparesCredit: boolean;
    note: string;
}

export interface Readers {
    money: FieldReader<number>;
    share: FieldReader<number>;
    percent: FieldReader<number>;
    /** A percentage that may be over 100, for the running total and for scaling. */
    weight: FieldReader<number>;
    reading: FieldReader<number>;
    days: FieldReader<number>;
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
        days: wholeNumberReader(locale, daysField),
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

export function initialMeter(
    edited: Metering | undefined,
    prefill: number | null,
    { reading: { write } }: Readers
): MeterValues {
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
export function meteringOf(values: MeterValues, readers: Readers): Metering {
    const pair = pairOf(values.previous, values.current, readers);
    const oldMeter = values.replaced ? pairOf(values.oldPrevious, values.oldCurrent, readers) : null;
    const readings = pair && (oldMeter || !values.replaced) ? { ...pair, estimated: values.estimated, oldMeter } : null;
    return {
        readings: readingsRefusal(readings) ? null : readings,
        statedUse: pair ? null : readers.reading.read(values.use).value,
    };
}

/** Those of its series before the preceding bill, without one-off fees. */
export function billsBefore({ bills, preceding }: BillSetting): Bill[] {
    const series = preceding ? seriesOf(bills, preceding.categoryId) : [];
    return series.slice(series.findIndex(({ id }) => id === preceding?.id) + 1).filter(setsRhythm);
}

/** The bill whose amount the form starts with: the edited one, or a flat fee that repeats. */
export function sameAmountAs(setting: BillSetting): Bill | undefined {
    const { edited, preceding } = setting;
    return edited ?? (preceding?.amountMinor === billsBefore(setting)[0]?.amountMinor ? preceding : undefined);
}
