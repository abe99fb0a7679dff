import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { useLocale } from "@/hooks/locale";
import { useColors } from "@/theme";

/** Sits on the corner of a row's badge. */
export function Paperclip(): ReactElement {
    const { t } = useLocale();
    const { background } = useColors();
    return (
        <View role="img" aria-label={t("attachments.marker")} style={[styles.clip, { backgroundColor: background }]}>
            <Icon name="paperclip" size={16} />
        </View>
    );
}

const styles = StyleSheet.create({
    clip: { position: "absolute", right: -6, bottom: -6, padding: 2, borderRadius: 12 },
});
