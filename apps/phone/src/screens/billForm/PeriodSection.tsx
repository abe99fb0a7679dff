import { type DuePeriod, monthOf, periodAfter, SERIES_TAIL, setsRhythm, stepPeriod } from "@splitter/ledger";
import { memo, type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DateField } from "@/components/form/DateField";
import { FieldPair } from "@/components/form/FieldPair";
import { Button, IconAction } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { type BillForm, useValues } from "./useBillForm";
import { periodOf, periodTexts } from "./values";

interface DatesProps {
    billForm: BillForm;
    period: DuePeriod | null;
    onChange: (period: DuePeriod) => void;
}

function DateFields({ billForm: { form, readers }, period, onChange }: DatesProps): ReactElement {
    const { t, monthInText } = useLocale();
    const trail = useRef<DuePeriod[]>([]);
    function step(direction: 1 | -1): void {
        if (!period) return;
        onChange(stepPeriod(period, direction, trail.current));
        trail.current.unshift(period);
    }
    return (
        <>
            <View style={layout.line}>
                <IconAction
                    icon="chevron-left"
                    label={t("billForm.previousPeriod")}
                    disabled={!period}
                    onPress={() => step(-1)}
                />
                <Text variant="label" tone="accent" aria-live="polite" style={[layout.fill, layout.centred]}>
                    {period
                        ? t("billForm.countsIn", { month: monthInText(monthOf(period.periodEnd)) })
                        : t("billForm.period")}
                </Text>
                <IconAction
                    icon="chevron-right"
                    label={t("billForm.nextPeriod")}
                    disabled={!period}
                    onPress={() => step(1)}
                />
            </View>
            <FieldPair>
                <DateField form={form} reader={readers.day} name="periodStart" label={t("billForm.periodStart")} />
                <DateField form={form} reader={readers.day} name="periodEnd" label={t("billForm.periodEnd")} />
            </FieldPair>
            <DateField form={form} reader={readers.day} name="dueDate" label={t("billForm.dueDate")} />
        </>
    );
}

export const PeriodSection = memo(function PeriodSection({
    billForm,
    offersToContinue,
}: {
    billForm: BillForm;
    offersToContinue: boolean;
}): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const { readers, others, change } = billForm;
    const values = useValues(billForm, ["periodStart", "periodEnd", "dueDate"]);
    const [last, ...earlier] = others.slice(0, SERIES_TAIL).filter(setsRhythm);
    const [unfolded, setUnfolded] = useState(false);
    const period = periodOf(values, readers);
    const following = offersToContinue && last && periodAfter([last, ...earlier]);

    function show(chosen: DuePeriod): void {
        const { dueDate, ...texts } = periodTexts(chosen, readers);
        // A due date that cannot be read stays as it was typed.
        change({ ...texts, dueDate: dueDate || values.dueDate });
    }

    return (
        <>
            {unfolded || !period ? (
                <DateFields billForm={billForm} period={period} onChange={show} />
            ) : (
                <View style={[layout.line, styles.folded]}>
                    <Icon name="calendar" />
                    <View style={styles.dates}>
                        <Text>{locale.period(period)}</Text>
                        <Text variant="detail" tone="muted">
                            {period.dueDate
                                ? t("bill.dueOn", { day: locale.day(period.dueDate) })
                                : t("transfer.noDueDate")}
                        </Text>
                    </View>
                    <Button label={t("billForm.changeDates")} onPress={() => setUnfolded(true)} />
                </View>
            )}
            {following &&
                (following.periodStart !== period?.periodStart || following.periodEnd !== period.periodEnd) && (
                    <View style={layout.wrap}>
                        <Chip
                            acts
                            active={false}
                            icon={<Icon name="calendar-arrow-right" size={18} tone="plain" />}
                            label={t("billForm.continue", { period: locale.period(following) })}
                            onPress={() => show(following)}
                        />
                    </View>
                )}
        </>
    );
});

const styles = StyleSheet.create({
    folded: { gap: 12, marginRight: -12 },
    dates: { flexGrow: 1, flexShrink: 1 },
});
