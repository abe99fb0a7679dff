import { type DayRange, rangeOfYear, yearOf } from "@splitter/ledger";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { layout } from "@/components/ui/layout";
import { useLocale } from "@/hooks/locale";
import { useToday } from "@/hooks/today";
import { DateField } from "./DateField";
import { EnterContext } from "./enterKey";
import { FieldPair } from "./FieldPair";
import { Dialog } from "@/components/ui/Dialog";
import { type RangeForm, useRangeForm, useRangeReaders } from "./rangeForm";

export function RangeFields({ form }: { form: RangeForm }): ReactElement {
    const { t } = useLocale();
    const readers = useRangeReaders(form);
    return (
        <FieldPair>
            <DateField form={form} name="from" reader={readers.from} label={t("common.from")} />
            <DateField form={form} name="to" reader={readers.to} label={t("common.to")} />
        </FieldPair>
    );
}

interface Props {
    range: DayRange;
    onChange: (range: DayRange) => void;
}

function RangeDialog({ range, onChange, onDismiss }: Props & { onDismiss: () => void }): ReactElement {
    const { t } = useLocale();
    const year = yearOf(useToday());
    const form = useRangeForm(range);
    function apply(chosen: DayRange): void {
        onChange(chosen);
        onDismiss();
    }
    const actions = (
        <>
            <Button label={t("common.cancel")} onPress={onDismiss} />
            <Button label={t("common.apply")} onPress={form.handleSubmit(apply)} />
        </>
    );
    return (
        <Dialog title={t("history.dates")} onDismiss={onDismiss} actions={actions}>
            <View style={layout.wrap}>
                <Button look="tonal" label={t("history.thisYear")} onPress={() => apply(rangeOfYear(year))} />
                <Button look="tonal" label={t("history.lastYear")} onPress={() => apply(rangeOfYear(year - 1))} />
                <Button look="tonal" label={t("history.anyTime")} onPress={() => apply({ from: null, to: null })} />
            </View>
            <EnterContext value={form.handleSubmit(apply)}>
                <RangeFields form={form} />
            </EnterContext>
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
