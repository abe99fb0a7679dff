import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useColors } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { memoControl } from "./memoControl";
import { Tappable } from "./Tappable";
import { Text, type Tone } from "./Text";

interface Props {
    label: string;
    onPress: () => void;
    /** A screen has one filled button. "danger" is red text, and "destructive" is the same on a tinted ground. */
    look?: keyof typeof TONES;
    icon?: IconName;
    /** For screen readers, where the label alone does not say what it acts on. */
    fullLabel?: string;
    disabled?: boolean;
    busy?: boolean;
    /** Shares the width of its row. */
    grows?: boolean;
}

const TONES = { text: "accent", tonal: "plain", filled: "onAccent", danger: "danger", destructive: "danger" } as const;

/** Unlike Paper's button, its label wraps, so large text and long translations are never cut off. */
export const Button = memoControl(function Button({
    label,
    onPress,
    look = "text",
    icon,
    fullLabel,
    disabled,
    busy,
    grows,
}: Props): ReactElement {
    const colors = useColors();
    const tone = TONES[look];

    const fill = {
        filled: colors.primary,
        tonal: colors.secondaryContainer,
        destructive: colors.errorContainer,
        text: null,
        danger: null,
    }[look];
    return (
        <Tappable
            onPress={onPress}
            aria-label={fullLabel ?? label}
            aria-busy={busy}
            disabled={disabled || busy}
            style={[
                styles.button,
                grows && styles.grows,
                fill !== null && { backgroundColor: fill, paddingHorizontal: 20 },
            ]}
        >
            {busy ? (
                <ActivityIndicator aria-hidden color={look === "filled" ? colors.onPrimary : colors.primary} />
            ) : (
                icon && <Icon name={icon} size={18} tone={tone} />
            )}
            <Text variant="label" tone={tone} style={styles.label}>
                {label}
            </Text>
        </Tappable>
    );
});

interface IconActionProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    tone?: Tone;
    disabled?: boolean;
}

/** These step through periods or bills, often several at a time. */
const ARROWS: ReadonlySet<IconName> = new Set(["chevron-left", "chevron-right"]);

export const IconAction = memoControl(function IconAction({
    icon,
    label,
    tone,
    ...props
}: IconActionProps): ReactElement {
    return (
        <Tappable {...props} aria-label={label} repeats={ARROWS.has(icon)} style={styles.round}>
            <Icon name={icon} tone={tone} />
        </Tappable>
    );
});

const styles = StyleSheet.create({
    button: {
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 8,
        maxWidth: "100%",
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderRadius: 24,
    },
    grows: { flexGrow: 1 },
    label: { flexShrink: 1, textAlign: "center" },
    round: { alignItems: "center", justifyContent: "center", borderRadius: 24 },
});
