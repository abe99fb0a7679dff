import { useNavigation } from "@react-navigation/native";
import { type Bill, dailyUse, type Readings, totalUse, unitCost } from "@splitter/ledger";
import { describeReadings, joinFacts } from "@splitter/locale";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Figures } from "@/components/ui/Figures";
import { layout, Section } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";

export function ReadingsCard({ bill, readings, unit }: { bill: Bill; readings: Readings; unit: string }): ReactElement {
    const locale = useLocale();
    const { t, quantity } = locale;
    const navigation = useNavigation();
    const { householdId, categoryId } = bill;
    const marks = joinFacts(readings.oldMeter && t("meter.replaced"), readings.estimated && t("readings.estimated"));
    return (
        <Section title={t("readings.title")}>
            <View style={[layout.inset, { gap: 4, paddingBottom: 8 }]}>
                <View style={layout.spread}>
                    <Text variant="title" style={layout.shrink}>
                        {describeReadings(readings, locale)}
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
                        { label: t("readings.consumption"), value: quantity(totalUse(readings), unit) },
                        { label: t("readings.perDay"), value: quantity(dailyUse(readings, bill), unit) },
                        {
                            label: t("readings.unitCost", { unit: unit || t("readings.unit") }),
                            value: locale.unitCost(unitCost(bill)),
                        },
                    ]}
                />
            </View>
        </Section>
    );
}
