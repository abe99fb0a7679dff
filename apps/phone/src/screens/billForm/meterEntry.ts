import { completeMeterEntry, consumptionOf, METER_FIELDS } from "@splitter/ledger";
import { type BillValues, type MeterValues, pairOf, type Readers } from "./values";

// How the reading fields follow one another. Each function returns the values to change.

type Patch = Partial<MeterValues>;
export type TypedField = keyof MeterValues["typed"];

/** Fills in the fields that hold nothing typed. The one being typed in is left alone, even while it is blank. */
function completed(before: MeterValues, patch: Patch, readers: Readers, inUse?: TypedField): Patch {
    const values = { ...before, ...patch };
    const { read, write } = readers.reading;
    const oldMeter = values.replaced ? pairOf(values.oldPrevious, values.oldCurrent, readers) : null;
    // Until the old meter's stretch is known, the use says nothing about the new one.
    const isKnown = (field: TypedField): boolean => field !== "use" || !values.replaced || oldMeter !== null;
    const typed = METER_FIELDS.filter((field) => values.typed[field] && isKnown(field));
    const figures = completeMeterEntry({
        typed: Object.fromEntries(typed.map((field) => [field, read(values[field]).value])),
        offered: values.offered,
        oldMeterUse: oldMeter ? Math.max(0, consumptionOf(oldMeter)) : 0,
    });
    const following = METER_FIELDS.filter((field) => field !== inUse && !values.typed[field]);
    return {
        ...patch,
        ...Object.fromEntries(following.map((field) => [field, write(isKnown(field) ? figures[field] : null)])),
    };
}

/** An emptied field follows the others again, but does not get its prefill back. */
export function afterTyping(values: MeterValues, field: TypedField, readers: Readers): Patch {
    const isTyped = values[field].trim() !== "";
    const offered = !isTyped && field in values.offered ? { ...values.offered, [field]: null } : values.offered;
    return completed(values, { offered, typed: { ...values.typed, [field]: isTyped } }, readers, field);
}

export function withPrefill(values: MeterValues, lastReading: number | null, readers: Readers): Patch {
    if (!values.replaced) return completed(values, { offered: { ...values.offered, previous: lastReading } }, readers);
    return values.typed.oldPrevious
        ? {}
        : completed(values, { oldPrevious: readers.reading.write(lastReading) }, readers);
}

/** The opening reading moves to the old meter, and the new one starts at zero; or back again. */
export function withMeterChange(values: MeterValues, replaced: boolean, readers: Readers): Patch {
    const { typed, offered } = values;
    const { read, write } = readers.reading;
    const moved: Patch = replaced
        ? {
              oldPrevious: typed.previous ? values.previous : write(offered.previous),
              typed: { ...typed, oldPrevious: typed.previous, previous: false },
              offered: { ...offered, previous: 0 },
          }
        : {
              previous: values.oldPrevious,
              typed: { ...typed, previous: typed.oldPrevious },
              offered: { ...offered, previous: read(values.oldPrevious).value },
          };
    return completed(values, { replaced, ...moved }, readers);
}

export const hasTypedReadings = (values: BillValues): boolean => Object.values(values.typed).includes(true);
