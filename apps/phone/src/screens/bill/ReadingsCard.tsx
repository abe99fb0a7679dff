import { useNavigation } from "@react-navigation/native";
import { type Bill, dailyUse, unitCost } from "@splitter/ledger";
import { describeReadings, joinFacts } from "@splitter/locale";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Figures } from "@/components/ui/Figures";
import { layout, Section } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";

export function ReadingsCard({ bill, use, unit }: { bill: Bill; use: number; unit: string }): ReactElement {
    const locale = useLocale();
    const { t, quantity } = locale;
    const navigation = useNavigation();
    const { householdId, categoryId, readings } = bill;
    const marks = joinFacts(readings?.oldMeter && t("meter.replaced"), readings?.estimated && t("readings.estimated"));
    return (
        <Section title={t("readings.title")}>
            <View style={[layout.inset, { gap: 4, paddingBottom: 8 }]}>
                <View style={layout.spread}>
                    <Text variant="title" style={layout.shrink}>
                        {readings ? describeReadings(readings, locale) : t("readings.none")}
                    </Text>
                    <Button
                        label={t("meter.title")}
                        onPress={() => navigation.navigate("MeterLog", { householdId, categoryId })}
                    />
                </View>
                {marks ? (
                    <Text variant="detail" tone="caution">
                        {marks}
                    </Text>
                ) : null}
                <Figures
                    figures={[
                        { label: t("readings.consumption"), value: quantity(use, unit) },
                        { label: t("readings.perDay"), value: locale.rough(dailyUse(bill) ?? 0, unit) },
                        {
                            label: t("readings.unitCost", { unit: unit || t("readings.unit") }),
                            value: locale.roughCost(unitCost(bill)),
                        },
                    ]}
                />
            </View>
        </Section>
    );
}
