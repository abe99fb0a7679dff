import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { SlideInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconAction } from "./Button";
import { layout } from "./layout";
import { Text } from "./Text";
import { useLocale } from "@/hooks/locale";
import { GUTTER, useColors } from "@/theme";
import { Overlay } from "./Overlay";

interface Props {
    title: string;
    onDismiss: () => void;
    actions: ReactNode;
}

export function Dialog({ title, onDismiss, actions, children }: PropsWithChildren<Props>): ReactElement {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const margins = { marginTop: insets.top + GUTTER, marginBottom: insets.bottom + GUTTER };
    return (
        <Overlay placement="center" onDismiss={onDismiss}>
            <View
                role="dialog"
                aria-modal
                aria-label={title}
                style={[styles.dialog, margins, { backgroundColor: colors.dialog }]}
            >
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.dialogBody}>
                    <Text role="heading" aria-level={2} variant="title">
                        {title}
                    </Text>
                    {children}
                </ScrollView>
                <View style={styles.actions}>{actions}</View>
            </View>
        </Overlay>
    );
}

const SLIDE_UP = SlideInDown.duration(150);

/** A short form that rises from the bottom, with its actions in its own bar. */
export function Sheet({ title, onDismiss, actions, children }: PropsWithChildren<Props>): ReactElement {
    const { t } = useLocale();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const frame = { marginTop: insets.top + GUTTER, paddingBottom: insets.bottom, backgroundColor: colors.dialog };
    return (
        <Overlay placement="flex-end" onDismiss={onDismiss}>
            <Animated.View
                entering={SLIDE_UP}
                role="dialog"
                aria-modal
                aria-label={title}
                style={[styles.sheet, frame]}
            >
                <View style={styles.sheetBar}>
                    <IconAction icon="close" label={t("common.close")} onPress={onDismiss} />
                    <Text role="heading" aria-level={2} variant="title" numberOfLines={2} style={layout.fill}>
                        {title}
                    </Text>
                    {actions}
                </View>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.sheetBody}>
                    {children}
                </ScrollView>
            </Animated.View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    dialog: { flexShrink: 1, marginHorizontal: GUTTER, borderRadius: 28 },
    dialogBody: { padding: 24, paddingBottom: 4, gap: 8 },
    actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 4, padding: 12 },
    sheet: { flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
    sheetBar: {
        flexDirection: "row",
        alignItems: "center",
        gap: 4,
        paddingLeft: 4,
        paddingRight: GUTTER,
        paddingVertical: 12,
    },
    sheetBody: { paddingBottom: GUTTER },
});
