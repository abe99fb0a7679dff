import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog as PaperDialog } from "react-native-paper";
import { GUTTER, useColors } from "@/theme";
import { actOnce } from "@/device/taps";
import { useIsInFront } from "@/hooks/inFront";
import { layout } from "./layout";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

export interface DialogProps {
    title: string;
    onDismiss: () => void;
    actions: ReactNode;
}

interface Props extends DialogProps {
    /** For content with a virtual list, which must not sit in a ScrollView. */
    scrollsItself?: boolean;
}

/** Mounted already visible and closed by unmounting, so nothing waits for Paper's fade. */
export function Dialog({ title, onDismiss, actions, scrollsItself, children }: PropsWithChildren<Props>): ReactElement {
    // A visible dialog takes Android's back button, even from a screen that lies over its own.
    const isInFront = useIsInFront();
    const body = (
        <>
            <Text role="heading" aria-level={2} variant="title">
                {title}
            </Text>
            {children}
        </>
    );
    const colors = useColors();
    return (
        <Overlay onEscape={onDismiss}>
            <PaperDialog
                visible={isInFront}
                onDismiss={() => {
                    actOnce();
                    onDismiss();
                }}
                style={[styles.surface, { backgroundColor: colors.dialog }]}
            >
                <View role="dialog" aria-modal aria-label={title} style={layout.shrink}>
                    {scrollsItself ? (
                        <View style={[styles.body, styles.closeBody]}>{body}</View>
                    ) : (
                        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                            {body}
                        </ScrollView>
                    )}
                    <View style={[styles.actions, scrollsItself && styles.closeActions]}>{actions}</View>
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
    // What cannot scroll with the dialog needs all the height of a small phone.
    closeBody: { flexShrink: 1, paddingBottom: 0, gap: 0 },
    closeActions: { paddingTop: 0, paddingBottom: 8 },
});
