import { type ReactElement, type ReactNode, useRef } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { TOUCH_TARGET } from "@/theme";

interface Props extends Omit<PressableProps, "style" | "children" | "onPress"> {
    /** While a promise that it returns is pending, further presses are ignored: a double tap acts once. */
    onPress: () => unknown;
    style?: StyleProp<ViewStyle>;
    /** For a disabled control whose own text explains why. */
    staysOpaque?: boolean;
    children: ReactNode;
}

/** The base of every control: it has a role, is large enough for a thumb, and shows that it is pressed. */
export function Tappable({ style, role = "button", onPress, staysOpaque, ...props }: Props): ReactElement {
    const busy = useRef(false);
    function press(): void {
        if (busy.current) return;
        const result = onPress();
        if (!(result instanceof Promise)) return;
        busy.current = true;
        void result.finally(() => (busy.current = false));
    }
    return (
        <Pressable
            {...props}
            role={role}
            onPress={press}
            style={({ pressed }) => [
                styles.target,
                pressed && styles.tinted,
                style,
                pressed && styles.pressed,
                props.disabled && !staysOpaque && styles.disabled,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
    tinted: { backgroundColor: "rgba(120, 140, 170, 0.2)" },
    pressed: { opacity: 0.8 },
    disabled: { opacity: 0.45 },
});
