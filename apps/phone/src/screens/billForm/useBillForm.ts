import {
    type Bill,
    billUse,
    type Day,
    dayField,
    type BillInput,
    findById,
    lastReadingBy,
    seriesOf,
} from "@splitter/ledger";
import { type Locale, readDate } from "@splitter/locale";
import { dequal } from "dequal/lite";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { type SchemaForm, useSchemaForm } from "@/components/form/useSchemaForm";
import { useLocale } from "@/hooks/locale";
import { useToday } from "@/hooks/today";
import { followStored } from "@/components/form/followStored";
import { initialValues, payerAfter } from "./initialValues";
import { hasTypedReadings, withPrefill } from "./meterEntry";
import { billFormSchema } from "./schema";
import { initialSplit } from "./split/initialSplit";
import { type BillSetting, type BillValues, NO_READINGS, type Readers, readersFor } from "./values";

export interface BillForm {
    form: SchemaForm<BillValues, BillInput>;
    readers: Readers;
    unit: string;
    /** The other bills of the chosen category, newest first. */
    others: Bill[];
    change(patch: Partial<BillValues>): void;
    chooseCategory(categoryId: string): void;
}

function dayWithYear(texts: string[], { dateOrder }: Locale): Day | undefined {
    return texts
        .map((text) => readDate(text, { order: dateOrder }))
        .flatMap((reading) => ("day" in reading && dayField.safeParse(reading.day).data) || [])[0];
}

/** The form and what its sections share. Each section watches its own fields, so a key redraws little. */
export function useBillForm(setting: BillSetting): BillForm {
    const { categories, members, bills, edited } = setting;
    const locale = useLocale();
    const today = useToday();
    const [openedOn] = useState(today);
    const defaultValues = useMemo(
        () => initialValues(setting, openedOn, readersFor(locale, "")),
        [setting, openedOn, locale]
    );
    // Also kept outside the form, whose schema needs the category's unit, and a day to take a missing year from.
    const [near, setNear] = useState(() => dayWithYear([defaultValues.periodEnd], locale));
    const [categoryId, setCategoryId] = useState(defaultValues.categoryId);
    const unit = findById(categories, categoryId)?.unit ?? "";
    const readers = useMemo(() => readersFor(locale, unit, near), [locale, unit, near]);
    const schema = useMemo(() => billFormSchema(readers, locale), [readers, locale]);

    const form = useSchemaForm(schema, defaultValues);
    const { control, getValues, setValue } = form;
    const [chosenId, metered, ...dateTexts] = useWatch({
        control,
        name: ["categoryId", "metered", "periodEnd", "periodStart", "dueDate"],
    });
    const nearNow = dayWithYear(dateTexts, locale) ?? near;
    if (nearNow !== near) setNear(nearNow);
    if (chosenId !== categoryId) setCategoryId(chosenId);
    const others = useMemo(
        () => seriesOf(bills, categoryId).filter(({ id }) => id !== edited?.id),
        [bills, categoryId, edited?.id]
    );

    const change: BillForm["change"] = useCallback(
        (patch) => {
            for (const [name, value] of Object.entries(patch) as [keyof BillValues, never][]) {
                if (!dequal(getValues(name), value)) setValue(name, value, { shouldDirty: true });
            }
        },
        [getValues, setValue]
    );

    const periodEnd = readers.day.read(dateTexts[0]).value;
    const takesPrefill = metered && (!edited || billUse(edited) === null);
    useEffect(() => {
        if (periodEnd && takesPrefill) change(withPrefill(getValues(), lastReadingBy(others, periodEnd), readers));
    }, [periodEnd, takesPrefill, others, readers, change, getValues]);

    // Who takes part, for how many days and from which readings all follow the period, where nothing was typed.
    const periodStart = readers.day.read(dateTexts[1]).value;
    const offeredSplit = useRef({
        splitMethod: defaultValues.splitMethod,
        byPercent: defaultValues.byPercent,
        split: defaultValues.split,
    });
    useEffect(() => {
        if (!periodStart || !periodEnd || periodEnd < periodStart) return;
        const was = offeredSplit.current;
        const now = initialSplit(setting, { periodStart, periodEnd }, others, readers);
        if (dequal(was, now)) return;
        offeredSplit.current = now;
        const { split, ...mode } = followStored(getValues(), was, now);
        change({
            ...mode,
            split: split.map((row) => ({
                ...row,
                meter: { ...row.meter, ...withPrefill(row.meter, row.meter.offered.previous, readers) },
            })),
        });
    }, [setting, periodStart, periodEnd, others, readers, change, getValues]);

    return useMemo(() => {
        function chooseCategory(id: string): void {
            if (id === getValues("categoryId")) return;
            const hasUnit = Boolean(findById(categories, id)?.unit);
            const meter = edited || hasTypedReadings(getValues()) ? {} : { ...NO_READINGS, metered: hasUnit };
            const [usual, payerId] = [getValues("categoryId"), id].map((ofId) =>
                payerAfter(
                    bills.find((bill) => bill.categoryId === ofId),
                    members
                )
            );
            const isUsualPayer = !edited && getValues("payerId") === usual;
            change({ ...meter, ...(isUsualPayer && { payerId }), categoryId: id });
        }
        return { form, readers, unit, others, change, chooseCategory };
    }, [form, readers, unit, others, change, categories, members, bills, edited, getValues]);
}

/** Redraws only when one of the named fields changes. */
export function useValues({ form }: BillForm, name: readonly (keyof BillValues)[]): BillValues {
    useWatch({ control: form.control, name });
    return form.getValues();
}
