import type { PropsWithChildren, ReactElement } from "react";
import { PixelRatio, StyleSheet, type TextStyle, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { GUTTER, useColors } from "@/theme";

type Cell = [text: string, note?: string];

/** One grid for the headings and the bills. Large text moves the figures to a line of their own. */
export function LogColumns({
    cells,
    children,
}: PropsWithChildren<{ cells: [use: Cell, daily: Cell, price: Cell] }>): ReactElement {
    const cell = ([text, note]: Cell, width: TextStyle): ReactElement =>
        note ? (
            <View style={width}>
                <Text variant="label" style={styles.figure}>
                    {text}
                </Text>
                <Text variant="caption" tone="muted" style={styles.figure}>
                    {note}
                </Text>
            </View>
        ) : (
            <Text variant="label" style={[styles.figure, width]}>
                {text}
            </Text>
        );
    return (
        <View style={styles.line}>
            <View style={styles.words}>{children}</View>
            <View style={styles.figures}>
                {cell(cells[0], styles.wide)}
                {cell(cells[1], styles.narrow)}
                {cell(cells[2], styles.narrow)}
            </View>
        </View>
    );
}

export function LogHeadings({ unit }: { unit: string }): ReactElement {
    const { t, currencyCode } = useLocale();
    const colors = useColors();
    return (
        <View style={[logRow, { backgroundColor: colors.background, borderColor: colors.outline }]}>
            <LogColumns
                cells={[
                    [t("logColumns.use"), unit],
                    [t("logColumns.daily"), unit],
                    [t("logColumns.price"), `${currencyCode}/${unit || t("readings.unit")}`],
                ]}
            >
                <Text variant="label">{t("logColumns.period")}</Text>
            </LogColumns>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: GUTTER, paddingVertical: 10, borderBottomWidth: StyleSheet.hairlineWidth },
    line: { flexDirection: "row", flexWrap: "wrap" },
    words: { flexGrow: 3, flexShrink: 1, flexBasis: 92 * PixelRatio.getFontScale() },
    figures: { flexDirection: "row", gap: 4, flexGrow: 1, flexShrink: 1, flexBasis: 192 * PixelRatio.getFontScale() },
    wide: { flex: 4 },
    narrow: { flex: 3, minWidth: 0 },
    figure: { textAlign: "right", fontVariant: ["tabular-nums"] },
});

export const logRow = styles.row;
