import type { FileContents } from "@splitter/ledger";
import { fromByteArray } from "base64-js";
import { Image } from "expo-image";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedgerDispatch } from "@/hooks/store";
import { nameOf, readShown, type ShownFile } from "./shownFile";

/** Fills its parent. Nothing is cached, so that an erased photo leaves no copy. */
export function Photo({ file, part }: { file: ShownFile; part: keyof FileContents }): ReactElement | null {
    const { t } = useLocale();
    const dispatch = useLedgerDispatch();
    const [source, setSource] = useState<{ uri: string } | "loading" | "failed">("loading");
    useEffect(() => {
        dispatch(readShown(file, part)).then(
            (bytes) => setSource(bytes ? { uri: `data:image/jpeg;base64,${fromByteArray(bytes)}` } : "failed"),
            () => setSource("failed")
        );
    }, [dispatch, file, part]);

    if (source === "loading") return null;
    if (source === "failed")
        return (
            <Text variant="caption" tone="muted" style={[layout.inset, layout.centred]}>
                {t("attachments.problems.notOpened")}
            </Text>
        );
    return (
        <Image
            source={source}
            accessibilityLabel={nameOf(file, t)}
            cachePolicy="none"
            contentFit={part === "bytes" ? "contain" : "cover"}
            // Zooming needs every pixel.
            allowDownscaling={part === "thumbnail"}
            draggable={false}
            onError={() => setSource("failed")}
            style={StyleSheet.absoluteFill}
        />
    );
}
