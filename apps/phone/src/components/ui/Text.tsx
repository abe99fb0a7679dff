import { memo, type ReactElement } from "react";
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from "react-native";
import { MEDIUM_FONT, REGULAR_FONT, themedStyles } from "@/theme";

const TONES = {
    plain: "onSurface",
    muted: "onSurfaceVariant",
    accent: "primary",
    onAccent: "onPrimary",
    paid: "paid",
    danger: "error",
    caution: "caution",
} as const;
export type Tone = keyof typeof TONES;

const useToneStyles = themedStyles((colors) =>
    Object.fromEntries(Object.entries(TONES).map(([tone, key]) => [tone, { color: colors[key] }]))
);

export const useToneStyle = (tone: Tone): TextStyle | undefined => useToneStyles()[tone];

const variants = StyleSheet.create({
    display: { fontFamily: REGULAR_FONT, fontSize: 32, lineHeight: 40 },
    headline: { fontFamily: REGULAR_FONT, fontSize: 22, lineHeight: 28 },
    title: { fontFamily: MEDIUM_FONT, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: REGULAR_FONT, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: MEDIUM_FONT, fontSize: 14, lineHeight: 20 },
    detail: { fontFamily: REGULAR_FONT, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: REGULAR_FONT, fontSize: 12, lineHeight: 16 },
});

interface Props extends TextProps {
    variant?: keyof typeof variants;
    tone?: Tone;
}

export const Text = memo(function Text({ variant = "body", tone = "plain", style, ...props }: Props): ReactElement {
    return <NativeText {...props} style={[variants[variant], useToneStyle(tone), style]} />;
});
