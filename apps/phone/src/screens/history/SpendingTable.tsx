import type { Category, DayRange, Spending } from "@splitter/ledger";
import { DASH } from "@splitter/locale";
import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { layout } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { APP_WIDTH, GUTTER, TOUCH_TARGET, useColors } from "@/theme";
import { columnPages } from "./columnPages";
import { SpendingPager } from "./SpendingPager";

/** A digit of the table's type. Its marks are narrower, which leaves some slack. */
const CHARACTER_WIDTH = 8.2;
const HEADING_CHARACTERS = 7;
const COLUMN_GAP = 8;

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
    /** Above the table, and scrolls with it. */
    children: ReactNode;
}

interface Column {
    /** Absent for the total. */
    category?: Category;
    key: string;
    title: string;
    width: number;
}

const spentIn = ({ spending }: SpendingLine, category?: Category): number | undefined =>
    (category ? spending?.byCategory.get(category.id) : spending)?.spentMinor;

/** Columns turn by the page: scrolled sideways, 1,240.00 could stop half hidden and read as 40.00. */
export function SpendingTable({ lines, categories, onOpen, children }: Props): ReactElement {
    const locale = useLocale();
    const colors = useColors();
    const screen = useWindowDimensions();
    const [wantedPage, setWantedPage] = useState(0);

    const widthOf = (lengths: number[]): number =>
        Math.max(...lengths) * CHARACTER_WIDTH * screen.fontScale + COLUMN_GAP;
    const columnOf = (category?: Category): Column => ({
        category,
        key: category?.id ?? "total",
        title: category ? locale.categoryName(category) : locale.t("common.total"),
        width: widthOf([
            HEADING_CHARACTERS,
            ...lines.map((line) => locale.figure(spentIn(line, category) ?? 0).length),
        ]),
    });
    const [total, others] = [columnOf(), categories.map(columnOf)];
    const labels = { width: widthOf(lines.map(({ label }) => label.length)) };
    const room = Math.min(screen.width, APP_WIDTH) - 2 * GUTTER - labels.width;
    // The total stays on every page, unless large text leaves no room beside it.
    const totalStays = others.every(({ width }) => total.width + width <= room);
    const pages = totalStays ? columnPages(others, room - total.width) : columnPages([total, ...others], room);
    const page = Math.min(wantedPage, pages.length - 1);
    const shown = [...(totalStays ? [total] : []), ...(pages[page] ?? [])];
    const row = [styles.row, { borderColor: colors.outlineVariant }];

    function cell(line: SpendingLine, { category, key, title, width }: Column): ReactElement {
        const minor = spentIn(line, category);
        const style = [styles.cell, { width }];
        return minor === undefined ? (
            <View key={key} aria-hidden style={style}>
                <Text variant="detail" tone="muted">
                    {DASH}
                </Text>
            </View>
        ) : (
            <Tappable
                key={key}
                aria-label={`${title}, ${line.fullLabel}: ${locale.money(minor)}`}
                style={style}
                onPress={() => onOpen(line.range, category?.id)}
            >
                <Text variant={line.isTotal || !category ? "label" : "detail"}>{locale.figure(minor)}</Text>
            </Tappable>
        );
    }

    return (
        <ScrollView stickyHeaderIndices={[1]} contentContainerStyle={layout.clearOfButton} tabIndex={0}>
            <View>{children}</View>
            <View style={[layout.inset, { backgroundColor: colors.background }]}>
                <SpendingPager page={page} columnsAfter={pages.slice(page + 1).flat().length} onTurn={setWantedPage} />
                <View style={row}>
                    <View style={labels} />
                    {shown.map(({ category, key, title, width }) => (
                        <View
                            key={key}
                            style={[
                                styles.cell,
                                styles.heading,
                                { width, borderColor: category?.color ?? "transparent" },
                            ]}
                        >
                            <Text variant="caption" tone="muted" numberOfLines={2} style={styles.title}>
                                {title}
                            </Text>
                        </View>
                    ))}
                </View>
            </View>
            <View style={layout.inset}>
                {lines.map((line) => (
                    <View key={line.label} style={row}>
                        <Text variant={line.isTotal ? "label" : "detail"} tone="muted" style={[labels, styles.label]}>
                            {line.label}
                        </Text>
                        {shown.map((column) => cell(line, column))}
                    </View>
                ))}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", minHeight: TOUCH_TARGET, borderBottomWidth: StyleSheet.hairlineWidth },
    label: { alignSelf: "center" },
    cell: { flexGrow: 1, flexShrink: 1, justifyContent: "center", alignItems: "flex-end", paddingLeft: COLUMN_GAP },
    heading: { borderBottomWidth: 3 },
    title: { maxWidth: "100%", textAlign: "right" },
});
