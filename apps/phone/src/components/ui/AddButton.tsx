import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GUTTER, useColors } from "@/theme";
import { useSnackbarClearance } from "./Toast";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

const SIZE = 56;

interface Props {
    label: string;
    onPress: () => void;
}

export function AddButton({ label, onPress }: Props): ReactElement {
    const colors = useColors();
    useSnackbarClearance(SIZE + GUTTER);
    return (
        <Tappable
            aria-label={label}
            onPress={onPress}
            style={[styles.button, { backgroundColor: colors.primaryContainer }]}
        >
            <Icon name="plus" color={colors.onPrimaryContainer} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        position: "absolute",
        right: GUTTER,
        bottom: GUTTER,
        width: SIZE,
        height: SIZE,
        borderRadius: 16,
        alignItems: "center",
        justifyContent: "center",
        boxShadow: "0 2px 6px rgba(0, 0, 0, 0.3)",
    },
});
