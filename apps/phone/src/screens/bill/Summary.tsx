import { type Bill, dueOnBill } from "@splitter/ledger";
import { describeDeadline } from "@splitter/locale";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Figures } from "@/components/ui/Figures";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useColors } from "@/theme";
import { useToday } from "@/hooks/today";
import { toneOf } from "@/components/bills/BillRow";

export function Summary({ bill }: { bill: Bill }): ReactElement {
    const locale = useLocale();
    const { t, money } = locale;
    const colors = useColors();
    const today = useToday();
    const dueMinor = dueOnBill(bill);
    const paidMinor = bill.amountMinor - dueMinor;
    const tone = toneOf(bill, dueMinor, today);
    const icon = tone === "paid" ? "check-circle" : tone === "danger" ? "alert-circle" : "clock-outline";
    return (
        <View style={[layout.block, { paddingTop: 0 }]}>
            <View style={layout.spread}>
                <Text variant="display" style={layout.shrink}>
                    {money(bill.amountMinor)}
                </Text>
                <View style={[layout.line, layout.shrink, { gap: 4 }]}>
                    <Icon name={icon} size={18} tone={tone} />
                    <Text variant="label" tone={tone} style={layout.shrink}>
                        {describeDeadline(bill, today, locale)}
                    </Text>
                </View>
            </View>
            <ProgressBar label={t("common.paid")} fraction={paidMinor / bill.amountMinor} color={colors.paid} />
            <Figures
                figures={[
                    { label: t("common.paid"), value: money(paidMinor) },
                    { label: t("common.stillDue"), value: money(dueMinor) },
                    bill.dueDate !== null && { label: t("change.fields.dueDate"), value: locale.day(bill.dueDate) },
                ]}
            />
            {bill.note ? <Text selectable>{bill.note}</Text> : null}
        </View>
    );
}
