import { LIMITS } from "@splitter/ledger";
import { memo, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { IconAction } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { HardwareBack } from "@/components/ui/Overlay";
import { useLocale } from "@/hooks/locale";
import { REGULAR_FONT, TOUCH_TARGET, useColors } from "@/theme";

interface Props {
    text: string;
    onChange: (text: string) => void;
    onClose: () => void;
}

export const SearchBar = memo(function SearchBar({ text, onChange, onClose }: Props): ReactElement {
    const { t } = useLocale();
    const colors = useColors();
    return (
        <View style={[layout.line, layout.fill]}>
            <HardwareBack onPress={onClose} />
            <IconAction icon="close" label={t("history.closeSearch")} onPress={onClose} />
            <TextInput
                autoFocus
                role="searchbox"
                aria-label={t("history.search")}
                placeholder={t("history.search")}
                placeholderTextColor={colors.onSurfaceVariant}
                value={text}
                onChangeText={onChange}
                maxLength={LIMITS.search}
                autoCorrect={false}
                autoCapitalize="none"
                enterKeyHint="search"
                style={[styles.field, { color: colors.onSurface, backgroundColor: colors.background }]}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    field: {
        flex: 1,
        minWidth: 0,
        height: TOUCH_TARGET,
        marginRight: 12,
        paddingHorizontal: 16,
        borderRadius: 24,
        fontFamily: REGULAR_FONT,
        fontSize: 16,
    },
});
