import { Picker } from "@react-native-picker/picker";
import { type ReactElement, use, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import type { Option } from "@/components/ui/Segments";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { CoveredContext } from "@/hooks/covered";
import { REGULAR_FONT, useColors } from "@/theme";

interface Props {
    label: string;
    options: readonly Option<string>[];
    value: string;
    onChange: (value: string) => void;
}

/**
 * The platform's picker, dressed as a filled field. On iOS it is a wheel that a tap unfolds; elsewhere it lies
 * unseen over the field and opens its own list.
 */
export function PickerField({ label, options, value, onChange }: Props): ReactElement {
    const colors = useColors();
    const [unfolded, setUnfolded] = useState(false);
    // Android's open list is a window above the lock screen. Unmounting the picker closes it.
    const covered = use(CoveredContext);
    const isWheel = Platform.OS === "ios";
    const chosen = options.find((option) => option.value === value)?.label ?? "";
    const frame = [styles.field, { backgroundColor: colors.surfaceVariant, borderColor: colors.onSurfaceVariant }];

    const face = (
        <>
            <View style={layout.fill}>
                <Text variant="caption" tone="muted">
                    {label}
                </Text>
                <Text>{chosen}</Text>
            </View>
            <Icon name={unfolded ? "menu-up" : "menu-down"} />
        </>
    );
    const picker = !covered && (
        <Picker
            accessibilityLabel={label}
            prompt={label}
            selectedValue={value}
            onValueChange={(picked) => onChange(picked)}
            itemStyle={{ color: colors.onSurface, fontFamily: REGULAR_FONT }}
            style={!isWheel && styles.unseen}
        >
            {options.map((option) => (
                <Picker.Item key={option.value} label={option.label} value={option.value} />
            ))}
        </Picker>
    );
    return (
        <View style={styles.spacing}>
            {isWheel ? (
                <Tappable
                    aria-label={`${label}: ${chosen}`}
                    aria-expanded={unfolded}
                    onPress={() => setUnfolded(!unfolded)}
                    style={frame}
                >
                    {face}
                </Tappable>
            ) : (
                <View aria-hidden style={frame}>
                    {face}
                </View>
            )}
            {(!isWheel || unfolded) && picker}
        </View>
    );
}

const styles = StyleSheet.create({
    spacing: { marginBottom: 12 },
    field: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: 56,
        paddingLeft: 12,
        paddingRight: 12,
        paddingVertical: 6,
        borderTopLeftRadius: 4,
        borderTopRightRadius: 4,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    // Not quite zero, at which Android's screen reader would skip it.
    unseen: {
        position: "absolute",
        top: 0,
        left: 0,
        width: "100%",
        height: "100%",
        opacity: Platform.OS === "android" ? 0.01 : 0,
        fontSize: 16,
    },
});
