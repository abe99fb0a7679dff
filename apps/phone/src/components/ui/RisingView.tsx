import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import Animated, { SlideInDown } from "react-native-reanimated";
import { RISE_MS } from "@/theme";

const SLIDE_UP = SlideInDown.duration(RISE_MS);

/** Slides up from below the screen when it appears. */
export function RisingView(props: ViewProps): ReactElement {
    return <Animated.View {...props} entering={SLIDE_UP} />;
}
