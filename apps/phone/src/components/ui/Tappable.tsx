import { type ReactElement, type ReactNode, useRef } from "react";
import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { actOnce } from "@/device/taps";
import { TOUCH_TARGET, useColors } from "@/theme";

interface Props extends AccessibilityProps {
    /** While a promise that it returns is pending, further presses are ignored. */
    onPress: () => unknown;
    style?: StyleProp<ViewStyle>;
    disabled?: boolean;
    /** For a disabled control whose own text explains why. */
    staysOpaque?: boolean;
    /** People tap it several times in a row, so a quick second tap counts. Checkboxes do by default. */
    repeats?: boolean;
    children: ReactNode;
}

/** The base of every control: it has a role, is large enough for a thumb, and shows that it is pressed. */
export function Tappable({
    style,
    role = "button",
    onPress,
    staysOpaque,
    repeats = role === "checkbox",
    children,
    ...props
}: Props): ReactElement {
    const { ripple } = useColors();
    const busy = useRef(false);
    function press(): void {
        if (!repeats) actOnce();
        if (busy.current) return;
        const result = onPress();
        if (!(result instanceof Promise)) return;
        busy.current = true;
        void result.finally(() => (busy.current = false));
    }
    return (
        <TouchableRipple
            {...props}
            role={role}
            onPress={press}
            borderless
            // Without these, Paper works both colours out on every render of every row.
            rippleColor={ripple}
            underlayColor={ripple}
            style={[styles.target, repeats && styles.whole, style, props.disabled && !staysOpaque && styles.disabled]}
        >
            {/* oxlint-disable-next-line react/jsx-no-useless-fragment -- Paper takes one child, and a fragment adds no view */}
            <>{children}</>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
    // Its icon and its words are then one target for both taps.
    whole: { pointerEvents: "box-only" },
    disabled: { opacity: 0.45 },
});
