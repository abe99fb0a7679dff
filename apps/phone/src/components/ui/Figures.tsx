import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, type Tone } from "./Text";

export interface Figure {
    label: string;
    value: string;
    tone?: Tone;
    note?: string;
}

const LabelledFigure = memo(function LabelledFigure({
    label,
    value,
    tone,
    note,
    large,
}: Figure & { large?: boolean }): ReactElement {
    return (
        <View
            accessible
            role="group"
            aria-label={[label, value, note].filter(Boolean).join(": ")}
            style={styles.figure}
        >
            <Text variant="caption" tone="muted">
                {label}
            </Text>
            <Text variant={large ? "headline" : "title"} tone={tone}>
                {value}
            </Text>
            {note ? (
                <Text variant="caption" tone="muted">
                    {note}
                </Text>
            ) : null}
        </View>
    );
});

/** Labelled figures side by side. They wrap rather than shrink. */
export function Figures({
    figures,
    large,
}: {
    figures: (Figure | false | null | undefined)[];
    large?: boolean;
}): ReactElement {
    return (
        <View style={styles.figures}>
            {figures
                .filter((figure): figure is Figure => Boolean(figure))
                .map((figure) => (
                    <LabelledFigure key={figure.label} {...figure} large={large} />
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    figures: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 16, rowGap: 8 },
    figure: { flexGrow: 1, maxWidth: "100%" },
});
