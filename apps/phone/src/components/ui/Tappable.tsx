import { type ReactElement, useRef } from "react";
import { StyleSheet } from "react-native";
import { actOnce } from "@/device/taps";
import { TOUCH_TARGET } from "@/theme";
import { PressSurface, type PressSurfaceProps } from "./PressSurface";

interface Props extends PressSurfaceProps {
    /** While a promise that it returns is pending, further presses are ignored. */
    onPress: () => unknown;
    /** For a disabled control whose own text explains why. */
    staysOpaque?: boolean;
    /** People tap it several times in a row, so a quick second tap counts. Checkboxes do by default. */
    repeats?: boolean;
}

/** The base of every control: it has a role, is large enough for a thumb, and shows that it is pressed. */
export function Tappable({
    style,
    role = "button",
    onPress,
    staysOpaque,
    repeats = role === "checkbox",
    ...props
}: Props): ReactElement {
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
        <PressSurface
            {...props}
            role={role}
            onPress={press}
            style={[styles.target, repeats && styles.whole, style, props.disabled && !staysOpaque && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
    // Its icon and its words are then one target for both taps.
    whole: { pointerEvents: "box-only" },
    disabled: { opacity: 0.45 },
});
