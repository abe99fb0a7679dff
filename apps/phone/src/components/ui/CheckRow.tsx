import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props {
    label: string;
    checked: boolean;
    onChange: (checked: boolean) => void;
    role?: "checkbox" | "radio";
    /** Under the label. */
    children?: ReactNode;
    /** At the end of the line. */
    aside?: ReactNode;
}

const ICONS = {
    checkbox: ["checkbox-blank-outline", "checkbox-marked"],
    radio: ["radiobox-blank", "radiobox-marked"],
} as const;

export function CheckRow({ label, checked, onChange, role = "checkbox", children, aside }: Props): ReactElement {
    return (
        <Tappable role={role} aria-checked={checked} onPress={() => onChange(!checked)} style={styles.row}>
            <Icon name={ICONS[role][checked ? 1 : 0]} tone={checked ? "accent" : "muted"} />
            <View style={layout.fill}>
                <Text>{label}</Text>
                {children}
            </View>
            {aside}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 4 },
});
