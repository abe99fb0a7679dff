import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";
import { actOnce } from "@/device/taps";
import { GUTTER } from "@/theme";
import { useSnackbarClearance } from "./Toast";

const FAB_HEIGHT = 56;
/** Paper would animate it from visible to visible, and draw it again on each frame of that. */
const STILL = { animation: { scale: 0 } };

interface Props {
    label: string;
    onPress: () => void;
}

export function AddButton({ label, onPress }: Props): ReactElement {
    useSnackbarClearance(FAB_HEIGHT + GUTTER);
    function press(): void {
        actOnce();
        onPress();
    }
    return (
        <FAB
            icon="plus"
            animated={false}
            theme={STILL}
            accessibilityLabel={label}
            onPress={press}
            style={styles.corner}
        />
    );
}

const styles = StyleSheet.create({ corner: { position: "absolute", right: GUTTER, bottom: GUTTER } });
