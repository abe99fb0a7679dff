import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { layout } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { GUTTER } from "@/theme";
import { Backstage } from "@/components/ui/Overlay";

interface Props {
    title: string;
    detail: string;
    value: boolean;
    disabled: boolean;
    onChange: (value: boolean) => void;
}

/** The whole row is the switch. When it is disabled, the detail says why and stays readable. */
export function ToggleRow({ title, detail, value, disabled, onChange }: Props): ReactElement {
    return (
        <Tappable
            role="switch"
            aria-checked={value}
            disabled={disabled}
            staysOpaque
            onPress={() => onChange(!value)}
            style={styles.row}
        >
            <View style={layout.fill}>
                <Text tone={disabled ? "muted" : "plain"}>{title}</Text>
                <Text variant="detail" tone="muted">
                    {detail}
                </Text>
            </View>
            <Backstage hidden style={styles.picture}>
                <Switch value={value} style={disabled && styles.faint} />
            </Backstage>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: GUTTER, paddingVertical: 10 },
    faint: { opacity: 0.4 },
    picture: { pointerEvents: "none" },
});
