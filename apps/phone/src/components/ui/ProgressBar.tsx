import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar as PaperProgressBar } from "react-native-paper";
import { UNANIMATED, useColors } from "@/theme";

interface Props {
    label: string;
    /** From 0 to 1. */
    fraction: number;
    color?: string;
}

export function ProgressBar({ label, fraction, color }: Props): ReactElement {
    const colors = useColors();
    return (
        // In a browser Paper's bar takes its parent's whole height.
        <View style={styles.track}>
            <PaperProgressBar
                progress={fraction}
                color={color}
                theme={UNANIMATED}
                aria-label={label}
                aria-busy={false}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={Math.floor(fraction * 100)}
                style={[styles.track, { backgroundColor: colors.outlineVariant }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: 3 } });
