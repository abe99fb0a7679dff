import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog as PaperDialog } from "react-native-paper";
import { GUTTER, useColors } from "@/theme";
import { actOnce } from "@/device/taps";
import { layout } from "./layout";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

export interface DialogProps {
    title: string;
    onDismiss: () => void;
    actions: ReactNode;
}

/** Mounted already visible and closed by unmounting, so nothing waits for Paper's fade. */
export function Dialog({ title, onDismiss, actions, children }: PropsWithChildren<DialogProps>): ReactElement {
    const colors = useColors();
    return (
        <Overlay>
            <PaperDialog
                visible
                onDismiss={() => {
                    actOnce();
                    onDismiss();
                }}
                style={[styles.surface, { backgroundColor: colors.dialog }]}
            >
                <View role="dialog" aria-modal aria-label={title} style={layout.shrink}>
                    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                        <Text role="heading" aria-level={2} variant="title">
                            {title}
                        </Text>
                        {children}
                    </ScrollView>
                    <View style={styles.actions}>{actions}</View>
                </View>
            </PaperDialog>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    // On iOS the surface is two views: the outer takes `flexShrink`, and the inner `maxHeight`.
    surface: { flexShrink: 1, maxHeight: "100%", marginHorizontal: GUTTER, marginVertical: GUTTER },
    body: { paddingHorizontal: 24, paddingBottom: 4, gap: 8 },
    actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 4, padding: 12 },
});
