import {
    type Bill,
    billUse,
    METER_FIELDS,
    noticesFor,
    openingReading,
    type Period,
    subMeterSeries,
} from "@splitter/ledger";
import { describeNotice } from "@splitter/locale";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Field } from "@/components/form/Field";
import { FormNotice } from "@/components/form/FormNotice";
import { layout } from "@/components/ui/layout";
import { useLocale } from "@/hooks/locale";
import { afterTyping, type TypedField } from "../meterEntry";
import type { BillForm } from "../useBillForm";
import { meteringOf } from "../values";

/** The next bill, and enough of the earlier ones to know a sub-meter's usual use. */
function billsAround(series: readonly Bill[], { periodEnd }: Period): Bill[] {
    const later = series.findLastIndex((bill) => bill.periodEnd > periodEnd);
    return series.slice(Math.max(0, later), later + 13);
}

interface Props {
    billForm: BillForm;
    index: number;
    name: string;
    period: Period | null;
}

export function SubMeterFields({
    billForm: { form, readers, others, unit },
    index,
    name,
    period,
}: Props): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const { memberId, meter } = useWatch({ control: form.control, name: `split.${index}` });
    function follow(field: TypedField): void {
        const typed = form.getValues(`split.${index}.meter`);
        form.setValue(
            `split.${index}.meter`,
            { ...typed, ...afterTyping(typed, field, readers) },
            { shouldDirty: true }
        );
    }
    function cautions(): string[] {
        if (!period) return [];
        const metering = meteringOf(meter, readers);
        const series = subMeterSeries(billsAround(others, period), memberId);
        const texts = noticesFor({ ...period, ...metering, dueDate: null, amountMinor: null }, series)
            .filter(({ code }) => code === "readingJump" || code === "highUse")
            .map((notice) => describeNotice(notice, unit, locale));
        const last = series.find((bill) => bill.periodEnd <= period.periodEnd);
        if (last && billUse(last) !== null && METER_FIELDS.every((field) => !meter[field]))
            texts.push(t("working.blankRoom", { name }));
        const next = series.find((bill) => bill.periodEnd > period.periodEnd)?.readings;
        const isOutOfStep = next && metering.readings && openingReading(next) !== metering.readings.current;
        return isOutOfStep
            ? [...texts, t("working.nextStartsAt", { reading: locale.quantity(openingReading(next)) })]
            : texts;
    }
    function rowWith(boxes: ReactElement[]): ReactElement {
        const field = METER_FIELDS.at(-1 - boxes.length);
        if (!field) return <View style={styles.fields}>{boxes}</View>;
        return (
            <Field
                control={form.control}
                name={`split.${index}.meter.${field}`}
                kind="number"
                label={t(`working.${field}`)}
                fullLabel={t("working.fieldFor", {
                    label: t(field === "use" ? "readings.consumption" : `readings.${field}`),
                    name,
                })}
                reader={readers.reading}
                unfinished={field === "current" && meter.current.length < meter.previous.length}
                onTyped={() => follow(field)}
                inRow={(box) =>
                    rowWith([
                        <View key={field} style={layout.fill}>
                            {box}
                        </View>,
                        ...boxes,
                    ])
                }
            />
        );
    }
    return (
        <>
            <View style={styles.room}>{rowWith([])}</View>
            {cautions().map((text) => (
                <FormNotice key={text} text={text} />
            ))}
        </>
    );
}

const styles = StyleSheet.create({ room: { paddingBottom: 12 }, fields: { flexDirection: "row", gap: 8 } });
