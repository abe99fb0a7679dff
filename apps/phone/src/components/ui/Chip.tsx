import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { GUTTER, themedStyles } from "@/theme";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { memoControl } from "./memoControl";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props {
    label: string;
    active: boolean;
    onPress: () => void;
    /** What the chip chooses, if it opens a list. Without this it is one choice among its neighbours. */
    chooses?: string;
    /** Takes the place of the tick. */
    icon?: ReactNode;
    /** It does something, and is no choice. */
    acts?: boolean;
}

export const Chip = memoControl(function Chip({ label, active, onPress, chooses, icon, acts }: Props): ReactElement {
    const looks = useLooks();
    return (
        <Tappable
            role={chooses || acts ? "button" : "radio"}
            aria-checked={chooses || acts ? undefined : active}
            aria-label={chooses && chooses !== label ? `${chooses}: ${label}` : label}
            onPress={onPress}
            style={styles.target}
        >
            <View style={[styles.chip, active ? looks.active : looks.idle]}>
                {icon ?? (active && !chooses ? <Icon name="check" size={18} tone="plain" /> : null)}
                <Text variant="label" tone={active ? "plain" : "muted"} style={layout.shrink}>
                    {label}
                </Text>
                {chooses ? <Icon name="menu-down" size={18} /> : null}
            </View>
        </Tappable>
    );
});

/** Scrolls back to its start whenever `rewindOn` changes. */
export function ChipRow({ rewindOn, children }: PropsWithChildren<{ rewindOn?: number }>): ReactElement {
    const row = useRef<ScrollView>(null);
    useEffect(() => {
        if (rewindOn) row.current?.scrollTo({ x: 0, animated: false });
    }, [rewindOn]);
    return (
        <ScrollView
            ref={row}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.row}
            contentContainerStyle={styles.chips}
        >
            {children}
        </ScrollView>
    );
}

const useLooks = themedStyles(({ outline, secondaryContainer }) => ({
    idle: { borderColor: outline },
    active: { backgroundColor: secondaryContainer, borderColor: secondaryContainer },
}));

const styles = StyleSheet.create({
    target: { flexShrink: 1, justifyContent: "center", borderRadius: 8 },
    chip: {
        flexDirection: "row",
        alignItems: "center",
        gap: 4,
        minHeight: 32,
        paddingHorizontal: 10,
        borderWidth: 1,
        borderRadius: 8,
    },
    row: { flexGrow: 0, flexShrink: 0 },
    chips: { gap: 8, paddingHorizontal: GUTTER },
});
