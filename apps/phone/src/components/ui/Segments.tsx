import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme";
import { layout } from "./layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export interface Option<Value> {
    value: Value;
    label: string;
}

interface Props<Value> {
    label: string;
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

/** A mode switch. Paper's segmented buttons do not tell a screen reader which one is selected. */
export function Segments<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
    const colors = useColors();
    return (
        <View role="radiogroup" aria-label={label} style={[styles.segments, { borderColor: colors.outline }]}>
            {options.map((option, index) => {
                const chosen = option.value === value;
                return (
                    <Tappable
                        key={option.label}
                        role="radio"
                        aria-checked={chosen}
                        onPress={() => onChange(option.value)}
                        style={[
                            styles.segment,
                            index > 0 && { borderLeftWidth: 1, borderColor: colors.outline },
                            chosen && { backgroundColor: colors.secondaryContainer },
                        ]}
                    >
                        <Text
                            variant={chosen ? "label" : "detail"}
                            tone={chosen ? "plain" : "muted"}
                            style={layout.centred}
                        >
                            {option.label}
                        </Text>
                    </Tappable>
                );
            })}
        </View>
    );
}

/** Material's primary tabs, for the views of one screen. */
export function TabStrip<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
    const colors = useColors();
    return (
        <View role="tablist" aria-label={label} style={[styles.tabs, { backgroundColor: colors.raised }]}>
            {options.map((option) => {
                const chosen = option.value === value;
                return (
                    <Tappable
                        key={option.label}
                        role="tab"
                        aria-selected={chosen}
                        onPress={() => onChange(option.value)}
                        style={[styles.tab, { borderBottomColor: chosen ? colors.primary : "transparent" }]}
                    >
                        <Text variant="label" tone={chosen ? "accent" : "muted"} style={layout.centred}>
                            {option.label}
                        </Text>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    segments: { flexDirection: "row", borderWidth: 1, borderRadius: 24, overflow: "hidden" },
    segment: { flexGrow: 1, flexShrink: 1, justifyContent: "center", paddingHorizontal: 8 },
    tabs: { flexDirection: "row", flexWrap: "wrap" },
    tab: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 6, borderBottomWidth: 3 },
});
