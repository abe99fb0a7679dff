import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { GUTTER } from "@/theme";
import { Text } from "./Text";

export const layout = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    centred: { textAlign: "center" },
    inset: { paddingHorizontal: GUTTER },
    block: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: 8 },
    line: { flexDirection: "row", alignItems: "center", gap: 8 },
    wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
    spread: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: 12,
    },
    /** Lets a list's last row scroll clear of the "+" button and a snackbar. */
    clearOfButton: { paddingBottom: 96 },
});

export function ScrollPage({ children }: PropsWithChildren): ReactElement {
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.clearOfButton} tabIndex={0}>
            {children}
        </ScrollView>
    );
}

export function Heading({ title, aside }: { title: string; aside?: ReactNode }): ReactElement {
    return (
        <View style={[layout.spread, styles.heading]}>
            <Text role="heading" aria-level={2} variant="label" tone="accent" style={layout.shrink}>
                {title}
            </Text>
            {aside}
        </View>
    );
}

export function Section({
    children,
    ...heading
}: PropsWithChildren<{ title: string; aside?: ReactNode }>): ReactElement {
    return (
        <View role="group" aria-label={heading.title} style={styles.section}>
            <Divider />
            <Heading {...heading} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 4 },
    section: { paddingBottom: 8 },
});
