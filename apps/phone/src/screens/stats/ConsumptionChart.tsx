import { type Category, findById, READING_DECIMALS } from "@splitter/ledger";
import { joinFacts } from "@splitter/locale";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { layout, Section } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { LineChart } from "@/components/charts/LineChart";
import { useLocale } from "@/hooks/locale";
import { PickerField } from "@/components/form/PickerField";
import type { Column } from "./columns";

const consumedIn = (column: Column, { id }: Category): number | null =>
    column.spending?.byCategory.get(id)?.use ?? null;

export function ConsumptionChart({ columns, categories }: { columns: Column[]; categories: Category[] }): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const [chosenId, setChosenId] = useState<string>();
    const metered = categories.filter((category) => columns.some((column) => consumedIn(column, category) !== null));
    const category = findById(metered, chosenId) ?? metered[0];
    const title = t("readings.consumption");
    if (!category) {
        return (
            <Section title={title}>
                <Text tone="muted" style={layout.block}>
                    {t("stats.noReadings")}
                </Text>
            </Section>
        );
    }
    const spoken = columns.flatMap((column) => {
        const use = consumedIn(column, category);
        return use === null ? [] : `${column.fullLabel}: ${locale.quantity(use, category.unit)}`;
    });
    return (
        <Section title={joinFacts(title, category.unit)}>
            <View style={[layout.block, { gap: 0 }]}>
                <PickerField
                    label={t("common.category")}
                    options={metered.map((option) => ({ value: option.id, label: locale.categoryName(option) }))}
                    value={category.id}
                    onChange={setChosenId}
                />
                <LineChart
                    points={columns.map((column) => ({ at: column.label.at, value: consumedIn(column, category) }))}
                    color={category.color}
                    decimals={READING_DECIMALS}
                    labels={columns.map(({ label }) => label)}
                    summary={[title, ...spoken].join(". ")}
                />
            </View>
        </Section>
    );
}
