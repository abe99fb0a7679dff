import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { RISE_MS } from "@/theme";

const reducedMotion = matchMedia("(prefers-reduced-motion: reduce)");

/** A CSS animation, which needs no script to set it up. */
export function RisingView({ style, ...props }: ViewProps): ReactElement {
    return <View {...props} style={[!reducedMotion.matches && styles.rising, style]} />;
}

const styles = StyleSheet.create({
    rising: {
        animationKeyframes: [{ from: { transform: "translateY(100vh)" }, to: { transform: "translateY(0)" } }],
        animationDuration: `${RISE_MS}ms`,
        animationTimingFunction: "linear",
    } as object,
});
