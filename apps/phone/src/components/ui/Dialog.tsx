import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, useColors } from "@/theme";
import { Backdrop, Overlay } from "./Overlay";
import { Text } from "./Text";

export interface DialogProps {
    title: string;
    onDismiss: () => void;
    actions: ReactNode;
}

/** Shown while it is mounted. Paper's dialog gives its backdrop an English label that cannot be changed. */
export function Dialog({ title, onDismiss, actions, children }: PropsWithChildren<DialogProps>): ReactElement {
    const colors = useColors();
    const { top, bottom } = useSafeAreaInsets();
    return (
        <Overlay>
            <Backdrop onDismiss={onDismiss} />
            <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
                <View
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    aria-live="polite"
                    onAccessibilityEscape={() => onDismiss()}
                    style={[styles.surface, { backgroundColor: colors.dialog }]}
                >
                    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                        <Text role="heading" aria-level={2} variant="title">
                            {title}
                        </Text>
                        {children}
                    </ScrollView>
                    <View style={styles.actions}>{actions}</View>
                </View>
            </View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    centre: { flex: 1, justifyContent: "center", padding: GUTTER, pointerEvents: "box-none" },
    surface: { flexShrink: 1, paddingTop: 24, borderRadius: 28 },
    body: { paddingHorizontal: 24, paddingBottom: 4, gap: 8 },
    actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 4, padding: 12 },
});
