import { consumptionOf } from "@splitter/ledger";
import { type BillValues, pairOf, type Readers } from "./values";

// How the reading fields follow one another. Each function returns the values to change.

type Patch = Partial<BillValues>;

/** Fills in the current reading from a typed consumption, or else the consumption from the readings. */
export function withDerivedReading(values: BillValues, patch: Patch, readers: Readers): Patch {
    const { previous, current, use, useLeads } = { ...values, ...patch };
    const { read, write } = readers.reading;
    if (!useLeads) {
        const pair = pairOf(previous, current, readers);
        return { ...patch, use: write(pair && consumptionOf(pair) >= 0 ? consumptionOf(pair) : null) };
    }
    const used = read(use).value;
    const from = previous.trim() ? read(previous).value : 0;
    if (used === null || from === null) return { ...patch, current: "" };
    // A previous reading that is being typed is left alone, even while it is blank.
    const start = previous.trim() || "previous" in patch ? previous : write(0);
    return { ...patch, previous: start, current: write(from + used) };
}

export function withPrefill(values: BillValues, lastReading: number | null, readers: Readers): Patch {
    if (!values.metered || !values.openingIsPrefilled) return {};
    if (values.replaced) return { oldPrevious: readers.reading.write(lastReading) };
    const startsAtZero = values.useLeads && values.use.trim() !== "";
    return withDerivedReading(
        values,
        { previous: readers.reading.write(lastReading ?? (startsAtZero ? 0 : null)) },
        readers
    );
}

/** The opening reading moves to the old meter, and the new one starts at zero; or back again. */
export function withMeterChange(values: BillValues, replaced: boolean, readers: Readers): Patch {
    const moved = replaced
        ? { oldPrevious: values.previous, previous: readers.reading.write(0) }
        : { previous: values.oldPrevious };
    return withDerivedReading(values, { replaced, ...moved }, readers);
}

export const NO_READINGS: Patch = {
    metered: false,
    previous: "",
    current: "",
    use: "",
    estimated: false,
    replaced: false,
    oldPrevious: "",
    oldCurrent: "",
    openingIsPrefilled: true,
    useLeads: false,
};

export const hasTypedReadings = (values: BillValues): boolean =>
    values.metered && (!values.openingIsPrefilled || [values.current, values.use, values.oldCurrent].some(Boolean));
