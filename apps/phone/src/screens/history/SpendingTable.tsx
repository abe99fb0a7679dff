import type { Category, DayRange, Spending } from "@splitter/ledger";
import { DASH } from "@splitter/locale";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { GUTTER, TOUCH_TARGET, useColors } from "@/theme";

export interface SpendingLine {
    label: string;
    /** For screen readers, with the year. */
    fullLabel: string;
    range: DayRange;
    spending: Spending | undefined;
    isTotal?: boolean;
}

interface Props {
    lines: SpendingLine[];
    categories: Category[];
    onOpen: (range: DayRange, categoryId?: string) => void;
}

/** The labels and totals stay in place, and the categories scroll sideways if they do not fit. */
export function SpendingTable({ lines, categories, onOpen }: Props): ReactElement {
    const locale = useLocale();
    const colors = useColors();
    const { fontScale } = useWindowDimensions();
    // Columns are separate views, so every cell has the same fixed height to keep the rows level.
    const frame = [styles.cell, { height: Math.max(TOUCH_TARGET, 28 * fontScale), borderColor: colors.outlineVariant }];
    const cell = (text: string, strong?: boolean): ReactElement => (
        <View key={text} style={frame}>
            <Text variant={strong ? "label" : "detail"} tone="muted" numberOfLines={1}>
                {text}
            </Text>
        </View>
    );

    function column(category?: Category): ReactElement {
        const title = category ? locale.categoryName(category) : locale.t("common.total");
        return (
            <View key={category?.id} style={category && styles.growing}>
                <View style={[frame, styles.figure, category && { borderBottomWidth: 3, borderColor: category.color }]}>
                    <Text variant="caption" tone="muted" numberOfLines={2} style={styles.title}>
                        {title}
                    </Text>
                </View>
                {lines.map(({ label, fullLabel, range, spending, isTotal }) => {
                    const minor = (category ? spending?.byCategory.get(category.id) : spending)?.spentMinor;
                    if (minor === undefined) {
                        return (
                            <View key={label} aria-hidden style={[frame, styles.figure]}>
                                <Text variant="detail" tone="muted">
                                    {DASH}
                                </Text>
                            </View>
                        );
                    }
                    return (
                        <Tappable
                            key={label}
                            aria-label={`${title}, ${fullLabel}: ${locale.money(minor)}`}
                            style={[frame, styles.figure]}
                            onPress={() => onOpen(range, category?.id)}
                        >
                            <Text variant={isTotal || !category ? "label" : "detail"}>{locale.figure(minor)}</Text>
                        </Tappable>
                    );
                })}
            </View>
        );
    }

    return (
        <View style={styles.table}>
            <View>
                {cell("")}
                {lines.map(({ label, isTotal }) => cell(label, isTotal))}
            </View>
            {column()}
            <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.growing}>
                {categories.map(column)}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    table: { flexDirection: "row", paddingHorizontal: GUTTER },
    growing: { flexGrow: 1 },
    cell: { justifyContent: "center", borderBottomWidth: StyleSheet.hairlineWidth },
    figure: { alignItems: "flex-end", paddingLeft: 10 },
    title: { maxWidth: 96, textAlign: "right" },
});
