import { type DuePeriod, monthOf, stepPeriod } from "@splitter/ledger";
import { type ReactElement, useRef } from "react";
import { View } from "react-native";
import { IconAction } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { DateField } from "@/components/form/DateField";
import { FieldPair } from "@/components/form/FieldPair";
import { type BillForm, useValues } from "./useBillForm";
import { periodOf, periodTexts } from "./values";

export function PeriodSection({ billForm }: { billForm: BillForm }): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const { form, readers, change } = billForm;
    const values = useValues(billForm, ["periodStart", "periodEnd", "dueDate"]);
    const period = periodOf(values, readers);

    const trail = useRef<DuePeriod[]>([]);
    function step(direction: 1 | -1): void {
        if (!period) return;
        const { dueDate, ...texts } = periodTexts(stepPeriod(period, direction, trail.current), readers);
        trail.current.unshift(period);
        // A due date that cannot be read stays as it was typed.
        change({ ...texts, dueDate: dueDate || values.dueDate });
    }

    return (
        <>
            <View style={[layout.line, { marginTop: -8, marginBottom: 4 }]}>
                <IconAction
                    icon="chevron-left"
                    label={t("billForm.previousPeriod")}
                    disabled={!period}
                    onPress={() => step(-1)}
                />
                <Text variant="label" tone="accent" aria-live="polite" style={[layout.fill, layout.centred]}>
                    {period
                        ? t("billForm.countsIn", { month: locale.monthInText(monthOf(period.periodEnd)) })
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
