import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useColors } from "@/theme";

const KEYS = [
    ["+", "plus"],
    ["−", "minus"],
    ["×", "times"],
    ["÷", "dividedBy"],
    ["(", "openBracket"],
    [")", "closeBracket"],
] as const;

/** A browser moves the focus to whatever is pressed, which a phone does not. */
const LEAVES_FOCUS = Platform.select<object>({ web: { onMouseDown: (event: Event) => event.preventDefault() } });
/** A keyboard that has a Tab key has the operators too. */
const NO_TAB_STOP = Platform.select<object>({ web: { tabIndex: -1 } });

export function SumKeysToggle({ open, onPress }: { open: boolean; onPress: () => void }): ReactElement {
    const { t } = useLocale();
    return (
        <View {...LEAVES_FOCUS}>
            <Tappable
                {...NO_TAB_STOP}
                repeats
                aria-label={t("typing.sumKeys")}
                aria-expanded={open}
                onPress={onPress}
                style={styles.centred}
            >
                <Text variant="title" tone="accent" maxFontSizeMultiplier={1} style={styles.signs}>
                    {"+ −\n× ÷"}
                </Text>
            </Tappable>
        </View>
    );
}

/** The operators that a decimal keypad lacks. */
export function SumKeys({ onKey }: { onKey: (sign: string) => void }): ReactElement {
    const { t } = useLocale();
    const colors = useColors();
    return (
        <View {...LEAVES_FOCUS} style={[styles.keys, { backgroundColor: colors.secondaryContainer }]}>
            {KEYS.map(([sign, name]) => (
                <Tappable
                    key={name}
                    {...NO_TAB_STOP}
                    repeats
                    aria-label={t(`typing.${name}`)}
                    onPress={() => onKey(sign)}
                    style={[styles.centred, styles.key]}
                >
                    <Text variant="headline">{sign}</Text>
                </Tappable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    centred: { alignItems: "center", justifyContent: "center" },
    signs: { lineHeight: 15 },
    keys: { flexDirection: "row", flexWrap: "wrap", borderBottomLeftRadius: 4, borderBottomRightRadius: 4 },
    // Three fit under a member's share.
    key: { flexGrow: 1, minWidth: 44 },
});
