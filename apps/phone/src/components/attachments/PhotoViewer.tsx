import { type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";
import { IconAction } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { HardwareBack, Overlay } from "@/components/ui/Overlay";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/Toast";
import { useLocale } from "@/hooks/locale";
import { useColors } from "@/theme";
import { Photo } from "./Photo";
import { nameOf, type ShownFile } from "./shownFile";

interface Props {
    photos: ShownFile[];
    first: number;
    onClose: () => void;
}

function Pages({ photos, first, onClose }: Props): ReactElement {
    const { t } = useLocale();
    const { background } = useColors();
    const { top, bottom } = useSafeAreaInsets();
    const gallery = useRef<GalleryRefType>(null);
    const [index, setIndex] = useState(first);
    const [{ width, height }, setStage] = useState({ width: 0, height: 0 });
    const shown = photos[index];
    const name = shown && nameOf(shown, t);
    return (
        <View
            role="dialog"
            aria-modal
            aria-label={name}
            onAccessibilityEscape={onClose}
            style={[StyleSheet.absoluteFill, { backgroundColor: background, paddingTop: top, paddingBottom: bottom }]}
        >
            <View style={[layout.line, styles.bar]}>
                <IconAction icon="close" label={t("common.close")} onPress={onClose} />
                <Text variant="title" numberOfLines={1} style={layout.fill}>
                    {name}
                </Text>
            </View>
            <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
                <Gallery
                    ref={gallery}
                    data={photos}
                    initialIndex={first}
                    windowSize={3}
                    keyExtractor={({ id }) => id}
                    onIndexChange={setIndex}
                    renderItem={(photo) => (
                        <View style={[styles.page, { width, height }]}>
                            <Photo file={photo} part="bytes" />
                        </View>
                    )}
                />
            </View>
            {photos.length > 1 && (
                <View style={[layout.line, styles.bar]}>
                    <IconAction
                        icon="chevron-left"
                        label={t("attachments.previous")}
                        disabled={index === 0}
                        onPress={() => gallery.current?.setIndex(index - 1)}
                    />
                    <Text variant="detail" tone="muted" aria-live="polite" style={[layout.fill, layout.centred]}>
                        {t("attachments.position", { number: index + 1, total: photos.length })}
                    </Text>
                    <IconAction
                        icon="chevron-right"
                        label={t("attachments.next")}
                        disabled={index === photos.length - 1}
                        onPress={() => gallery.current?.setIndex(index + 1)}
                    />
                </View>
            )}
        </View>
    );
}

export function PhotoViewer(props: Props): ReactElement {
    const { hide } = useToast();
    // A snackbar would lie over the arrows.
    useEffect(() => hide(), [hide]);
    return (
        <Overlay onEscape={props.onClose}>
            <HardwareBack onPress={props.onClose} />
            <Pages {...props} />
        </Overlay>
    );
}

const styles = StyleSheet.create({
    bar: { padding: 4 },
    stage: { flex: 1, overflow: "hidden" },
    page: { justifyContent: "center" },
});
