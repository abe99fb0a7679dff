import type { Category } from "@splitter/ledger";
import { joinFacts } from "@splitter/locale";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { layout, Section } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { StackedBars } from "@/components/charts/StackedBars";
import { useLocale } from "@/hooks/locale";
import type { Column } from "./columns";

const spentOn = (category: Category, column?: Column): number | undefined =>
    column?.spending?.byCategory.get(category.id)?.spentMinor;

export function SpendingChart({ columns, categories }: { columns: Column[]; categories: Category[] }): ReactElement {
    const locale = useLocale();
    const { t, money } = locale;
    const [chosenKey, setChosenKey] = useState<string>();
    const chosen = columns.find(({ key, spending }) => key === chosenKey && spending);

    const bars = columns.map((column) => ({
        key: column.key,
        parts: categories
            .map((category) => ({ key: category.id, color: category.color, value: spentOn(category, column) ?? 0 }))
            .filter(({ value }) => value > 0),
    }));
    const totalOf = ({ fullLabel, spending }: Column): string => `${fullLabel}: ${money(spending?.spentMinor ?? 0)}`;
    const title = t("stats.spending");
    return (
        <Section title={joinFacts(title, locale.currencyCode)}>
            <View style={layout.block}>
                <StackedBars
                    bars={bars}
                    chosenKey={chosen?.key}
                    onChoose={setChosenKey}
                    decimals={locale.currencyDecimals}
                    labels={columns.map(({ label }) => label)}
                    summary={[title, ...columns.filter(({ spending }) => spending).map(totalOf)].join(". ")}
                />
                {chosen && <Text variant="label">{totalOf(chosen)}</Text>}
                <View style={[layout.wrap, styles.legend]}>
                    {categories.map((category) => {
                        const minor = spentOn(category, chosen);
                        return (
                            <View key={category.id} style={[layout.line, layout.shrink]}>
                                <View style={[styles.swatch, { backgroundColor: category.color }]} />
                                <Text variant="detail" tone="muted" style={layout.shrink}>
                                    {joinFacts(locale.categoryName(category), minor !== undefined && money(minor))}
                                </Text>
                            </View>
                        );
                    })}
                </View>
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    legend: { columnGap: 16, rowGap: 4 },
    swatch: { width: 12, height: 12, borderRadius: 3 },
});
