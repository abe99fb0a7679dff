import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/theme";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";

interface Props {
    /** An error stopped something. A caution only asks for a second look. */
    kind: "error" | "caution";
    text: string;
    cause?: string;
    action?: ReactNode;
}

export function Notice({ kind, text, cause, action }: Props): ReactElement {
    const colors = useColors();
    useAnnouncement(cause ? `${text} ${cause}` : text);
    const isError = kind === "error";
    const tone = isError ? "danger" : "caution";
    return (
        <View style={[styles.notice, { backgroundColor: isError ? colors.errorContainer : colors.cautionContainer }]}>
            <View role={isError ? "alert" : "status"} aria-live="polite" style={styles.message}>
                <Icon name={isError ? "alert-circle-outline" : "information-outline"} size={20} tone={tone} />
                <View style={layout.fill}>
                    <Text variant={cause ? "label" : "detail"} tone={tone}>
                        {text}
                    </Text>
                    {cause ? <Text variant="detail">{cause}</Text> : null}
                </View>
            </View>
            {action ? <View style={styles.action}>{action}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { borderRadius: 8 },
    message: { flexDirection: "row", gap: 8, padding: 12 },
    action: { alignItems: "flex-end", marginTop: -12 },
});
