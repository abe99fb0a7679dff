import { type DayRange, periodRefusal, rangeOfYear, yearOf } from "@splitter/ledger";
import { dayReader, describeRefusal, type Locale } from "@splitter/locale";
import { type ReactElement, useState } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { layout } from "@/components/ui/layout";
import { useLocale } from "@/hooks/locale";
import { useToday } from "@/hooks/today";
import { DateField } from "./DateField";
import { FieldPair } from "./FieldPair";
import { Dialog } from "@/components/ui/Dialog";

export interface RangeTexts {
    from: string;
    to: string;
}

export function writeRange({ from, to }: DayRange, locale: Locale): RangeTexts {
    return { from: dayReader(locale).write(from), to: dayReader(locale).write(to) };
}

export function readRange({ from, to }: RangeTexts, locale: Locale): DayRange {
    return { from: dayReader(locale).read(from).value, to: dayReader(locale).read(to).value };
}

/** Either end may be left open. */
export function RangeFields({ form }: { form: UseFormReturn<RangeTexts> }): ReactElement {
    const locale = useLocale();
    const { from, to } = readRange(useWatch({ control: form.control }) as RangeTexts, locale);
    const refusal = from && to ? periodRefusal({ periodStart: from, periodEnd: to }) : null;
    return (
        <FieldPair>
            <DateField form={form} name="from" label={locale.t("common.from")} />
            <DateField
                form={form}
                name="to"
                label={locale.t("common.to")}
                conflict={refusal ? describeRefusal(refusal, locale) : undefined}
            />
        </FieldPair>
    );
}

interface Props {
    range: DayRange;
    onChange: (range: DayRange) => void;
}

function RangeDialog({ range, onChange, onDismiss }: Props & { onDismiss: () => void }): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const year = yearOf(useToday());
    const form = useForm({ defaultValues: writeRange(range, locale) });
    function apply(chosen: DayRange): void {
        onChange(chosen);
        onDismiss();
    }
    const actions = (
        <>
            <Button label={t("common.cancel")} onPress={onDismiss} />
            <Button label={t("common.apply")} onPress={form.handleSubmit((texts) => apply(readRange(texts, locale)))} />
        </>
    );
    return (
        <Dialog title={t("history.dates")} onDismiss={onDismiss} actions={actions}>
            <View style={layout.wrap}>
                <Button look="tonal" label={t("history.thisYear")} onPress={() => apply(rangeOfYear(year))} />
                <Button look="tonal" label={t("history.lastYear")} onPress={() => apply(rangeOfYear(year - 1))} />
                <Button look="tonal" label={t("history.anyTime")} onPress={() => apply({ from: null, to: null })} />
            </View>
            <RangeFields form={form} />
        </Dialog>
    );
}

export function DateRangeChip(props: Props): ReactElement {
    const locale = useLocale();
    const [open, setOpen] = useState(false);
    const name = locale.t("history.dates");
    const active = Boolean(props.range.from ?? props.range.to);
    return (
        <>
            <Chip
                chooses={name}
                label={active ? locale.range(props.range) : name}
                active={active}
                onPress={() => setOpen(true)}
            />
            {open && <RangeDialog {...props} onDismiss={() => setOpen(false)} />}
        </>
    );
}
