import { memo, type ReactElement, type ReactNode, type Ref, useState } from "react";
import { Platform, TextInput, type TextInputProps, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { REGULAR_FONT, themedStyles, TOUCH_TARGET, useColors } from "@/theme";

interface Props extends TextInputProps {
    ref?: Ref<TextInput>;
    /** Without one, the box is a single line for a row in a list. */
    label?: string;
    /** The currency or unit. */
    affix?: string;
    /** A control inside the right edge. */
    trailing?: ReactNode;
    invalid?: boolean;
    large?: boolean;
}

const LABEL_HEIGHT = 22;
/** A phone grows a multiline field by itself. The box's own underline shows the focus. */
const IN_A_BROWSER = Platform.select<object>({ web: { fieldSizing: "content", outlineStyle: "none" } });

/** Material's filled field. Paper's cuts a label that is longer than the field, where this one wraps. */
export const TextBox = memo(function TextBox({
    label,
    affix,
    trailing,
    invalid,
    large,
    onFocus,
    onBlur,
    ...input
}: Props): ReactElement {
    const colors = useColors();
    const styles = useStyles();
    const [focused, setFocused] = useState(false);
    return (
        <View style={[styles.box, (focused || invalid) && styles.marked, invalid && styles.invalid]}>
            {label ? (
                <Text
                    aria-hidden
                    variant="caption"
                    tone={invalid ? "danger" : focused ? "accent" : "muted"}
                    style={styles.label}
                >
                    {label}
                </Text>
            ) : null}
            {/* The input reaches up under the label, so that the whole box takes a tap. */}
            <View style={[styles.line, label ? styles.underLabel : null]}>
                <TextInput
                    {...input}
                    aria-invalid={invalid}
                    onFocus={(event) => {
                        setFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                    cursorColor={colors.primary}
                    style={[styles.input, label ? styles.belowLabel : null, large && styles.large]}
                />
                {affix ? (
                    <Text
                        aria-hidden
                        variant={large ? "headline" : "detail"}
                        tone="muted"
                        numberOfLines={1}
                        style={[styles.affix, label ? styles.belowLabel : null]}
                    >
                        {affix}
                    </Text>
                ) : null}
                {trailing}
            </View>
        </View>
    );
});

const useStyles = themedStyles((colors) => ({
    box: {
        borderTopLeftRadius: 4,
        borderTopRightRadius: 4,
        borderBottomWidth: 1,
        paddingBottom: 1,
        backgroundColor: colors.surfaceVariant,
        borderColor: colors.onSurfaceVariant,
    },
    marked: { borderBottomWidth: 2, paddingBottom: 0, borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    label: { paddingHorizontal: 12, paddingTop: 6 },
    line: { flexDirection: "row", alignItems: "center" },
    underLabel: { marginTop: -LABEL_HEIGHT },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET,
        paddingLeft: 12,
        paddingRight: 4,
        paddingVertical: 0,
        fontFamily: REGULAR_FONT,
        fontSize: 16,
        color: colors.onSurface,
        ...IN_A_BROWSER,
    },
    belowLabel: { paddingTop: LABEL_HEIGHT + 3, paddingBottom: 9 },
    large: { fontSize: 32, paddingBottom: 4 },
    affix: { maxWidth: "40%", paddingRight: 12 },
}));
