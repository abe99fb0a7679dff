import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
    icon: IconName;
    title: string;
    text?: string;
    /** What to do next. */
    children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props): ReactElement {
    const colors = useColors();
    return (
        <View style={styles.state}>
            <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
                <Icon name={icon} size={40} color={colors.onPrimaryContainer} />
            </View>
            <Text role="heading" aria-level={2} variant="headline" style={styles.words}>
                {title}
            </Text>
            {text ? (
                <Text tone="muted" style={styles.words}>
                    {text}
                </Text>
            ) : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    state: { alignItems: "center", gap: 12, paddingHorizontal: 24, paddingTop: 56, paddingBottom: 24 },
    disc: { width: 80, height: 80, borderRadius: 40, alignItems: "center", justifyContent: "center" },
    words: { textAlign: "center", maxWidth: "100%" },
});
