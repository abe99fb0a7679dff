import type { ReactElement, ReactNode } from "react";
import type { AccessibilityProps, StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useColors } from "@/theme";

export interface PressSurfaceProps extends AccessibilityProps {
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    disabled?: boolean;
    children: ReactNode;
}

/** Shows a press as the phone does: a ripple on Android and a tint on iOS. */
export function PressSurface({ children, ...props }: PressSurfaceProps): ReactElement {
    const { ripple } = useColors();
    return (
        // Without the colours, Paper works both out on every render of every row.
        <TouchableRipple {...props} borderless rippleColor={ripple} underlayColor={ripple}>
            {/* oxlint-disable-next-line react/jsx-no-useless-fragment -- Paper takes one child, and a fragment adds no view */}
            <>{children}</>
        </TouchableRipple>
    );
}
