import type { Backup } from "@splitter/ledger";
import { currencyLabel } from "@splitter/locale";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { type Contents, contentsOf, ContentsTable } from "./ContentsTable";

const NAMES_SHOWN = 10;

export function BackupPreview({ backup, device }: { backup: Backup; device: Contents | undefined }): ReactElement {
    const { t, instant, count, language } = useLocale();
    const { households, settings } = backup.snapshot;
    const names = households
        .slice(0, NAMES_SHOWN)
        .map(({ name }) => name)
        .join(" · ");
    const others = households.length - NAMES_SHOWN;
    return (
        <>
            <View>
                <Text variant="title">{t("backup.made", { time: instant(backup.createdAt) })}</Text>
                {names ? (
                    <Text>{others > 0 ? t("backup.andMore", { names, others: count(others) }) : names}</Text>
                ) : null}
                <Text variant="detail" tone="muted">
                    {t("backup.currency", { currency: currencyLabel(settings.currencyCode, language) })}
                </Text>
            </View>
            <ContentsTable file={contentsOf(backup.snapshot)} device={device} />
        </>
    );
}
