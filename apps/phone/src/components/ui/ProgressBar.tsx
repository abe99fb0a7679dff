import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme";

interface Props {
    label: string;
    /** From 0 to 1. */
    fraction: number;
    color?: string;
}

/** Paper's measures itself and draws again, even with its animation off. */
export function ProgressBar({ label, fraction, color }: Props): ReactElement {
    const colors = useColors();
    // A part of nothing is 0 / 0.
    const percent = (fraction || 0) * 100;
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.floor(percent)}
            style={[styles.track, { backgroundColor: colors.outlineVariant }]}
        >
            <View style={{ flex: 1, width: `${percent}%`, backgroundColor: color ?? colors.primary }} />
        </View>
    );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: 3, overflow: "hidden" } });
