import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconAction } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useColors } from "@/theme";
import { Photo } from "./Photo";
import { nameOf, type ShownFile } from "./shownFile";

interface Props {
    file: ShownFile;
    onOpen: () => void;
    onRemove: () => void;
}

export function AttachmentTile({ file, onOpen, onRemove }: Props): ReactElement {
    const { t } = useLocale();
    const { outlineVariant, surfaceVariant } = useColors();
    const name = nameOf(file, t);
    return (
        <View style={[styles.tile, { borderColor: outlineVariant }]}>
            <Tappable
                aria-label={t("attachments.open", { name })}
                onPress={onOpen}
                style={[styles.picture, { backgroundColor: surfaceVariant }]}
            >
                {file.kind === "photo" ? (
                    <Photo file={file} part="thumbnail" />
                ) : (
                    <Icon name="file-pdf-box" size={48} />
                )}
            </Tappable>
            <View style={styles.caption}>
                <Text variant="caption" numberOfLines={2} style={layout.fill}>
                    {name}
                </Text>
                <IconAction icon="close" label={t("attachments.remove", { name })} onPress={onRemove} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { width: "48%", borderWidth: 1, borderRadius: 8, overflow: "hidden" },
    picture: { height: 96, alignItems: "center", justifyContent: "center" },
    caption: { flexDirection: "row", alignItems: "center", paddingLeft: 12 },
});
