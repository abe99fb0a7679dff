import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLocale } from "@/hooks/locale";
import { GUTTER, useColors } from "@/theme";
import { IconAction } from "./Button";
import type { DialogProps } from "./Dialog";
import { layout } from "./layout";
import { Backdrop, Overlay } from "./Overlay";
import { RisingView } from "./RisingView";
import { Text } from "./Text";

/**
 * A short form that rises from the bottom, with its actions in its own bar. Paper's modal is a live region, in which
 * every figure that a key changes would be read out.
 */
export function Sheet({ title, onDismiss, actions, children }: PropsWithChildren<DialogProps>): ReactElement {
    const { t } = useLocale();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const frame = { marginTop: insets.top + GUTTER, paddingBottom: insets.bottom, backgroundColor: colors.dialog };
    return (
        <Overlay onEscape={onDismiss}>
            <Backdrop onDismiss={onDismiss} />
            <RisingView
                role="dialog"
                aria-modal
                aria-label={title}
                onAccessibilityEscape={onDismiss}
                style={[styles.sheet, frame]}
            >
                <View style={styles.bar}>
                    <IconAction icon="close" label={t("common.close")} onPress={onDismiss} />
                    <Text role="heading" aria-level={2} variant="title" numberOfLines={2} style={layout.fill}>
                        {title}
                    </Text>
                    {actions}
                </View>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                    {children}
                </ScrollView>
            </RisingView>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    sheet: { flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
    bar: {
        flexDirection: "row",
        alignItems: "center",
        gap: 4,
        paddingLeft: 4,
        paddingRight: GUTTER,
        paddingVertical: 12,
    },
    body: { paddingBottom: GUTTER },
});
