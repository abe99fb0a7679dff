import type { ReactElement } from "react";
import { Pressable, type PressableStateCallbackType, StyleSheet } from "react-native";
import { themedStyles } from "@/theme";
import type { PressSurfaceProps } from "./PressSurface";

/** Shows a press as a tint. In a browser, Paper's ripple is drawn on the thread that has to answer the press. */
export function PressSurface({ style, ...props }: PressSurfaceProps): ReactElement {
    const tints = useTints();
    return (
        <Pressable
            {...props}
            style={({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => [
                styles.surface,
                hovered && tints.hovered,
                style,
                pressed && tints.pressed,
            ]}
        />
    );
}

const styles = StyleSheet.create({ surface: { overflow: "hidden" } });

const useTints = themedStyles(({ hover, ripple }) => ({
    hovered: { backgroundColor: hover },
    // An image, so that it lies over a filled control's own colour.
    pressed: { backgroundImage: `linear-gradient(${ripple}, ${ripple})` } as object,
}));
