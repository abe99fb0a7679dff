import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { cancelPress, DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS, endPress, isStrayTap, type Point, startPress } from "./taps";

/** The root is asked first, so a touch that it claims reaches no control. */
function claimStrayTap({ nativeEvent: { pageX, pageY, target, timestamp } }: GestureResponderEvent): boolean {
    const tap = { pageX, pageY, target, startedAt: timestamp };
    if (isStrayTap(tap)) return true;
    startPress(tap);
    return false;
}

/** Asked only if no control took the touch. The next try after a miss is deliberate. */
function ignoreMiss(): boolean {
    cancelPress();
    return false;
}

/** Drops the second tap of a double tap, for everything inside it. */
export function TapGuard({ children }: PropsWithChildren): ReactElement {
    const [shielded, setShielded] = useState<Point | null>(null);
    useEffect(() => {
        if (!shielded) return undefined;
        const timer = setTimeout(() => setShielded(null), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [shielded]);

    function release({ nativeEvent }: GestureResponderEvent): void {
        const press = endPress(nativeEvent, nativeEvent.timestamp);
        if (press) setShielded(press.actsOnce ? press : null);
    }
    return (
        <View
            onStartShouldSetResponderCapture={claimStrayTap}
            onStartShouldSetResponder={ignoreMiss}
            onTouchEnd={release}
            onTouchCancel={cancelPress}
            style={styles.root}
        >
            {children}
            {/* Native text fields and pickers take a touch without asking JavaScript, unless a view covers them. */}
            {shielded && (
                <View
                    aria-hidden
                    collapsable={false}
                    testID="tap-shield"
                    style={[styles.shield, { left: shielded.pageX, top: shielded.pageY }]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
    shield: { position: "absolute", padding: DOUBLE_TAP_RADIUS, margin: -DOUBLE_TAP_RADIUS },
});
