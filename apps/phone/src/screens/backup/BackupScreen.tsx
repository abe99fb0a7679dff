import {
    countBills,
    measureAttachments,
    restoreBackup,
    selectHouseholds,
    selectMembers,
    selectSettings,
} from "@splitter/state";
import type { BillCount, FileRoom } from "@splitter/storage";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { layout, ScrollPage } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedger, useLedgerDispatch } from "@/hooks/store";
import { useToast } from "@/components/ui/Toast";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";
import { describeLastBackup } from "./lastBackup";
import { type Restore, RestoreSection } from "./RestoreSection";
import { useBackupMaking } from "./useBackupMaking";

export function BackupScreen({ navigation }: ScreenProps<"Backup">): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const dispatch = useLedgerDispatch();
    const toast = useToast();
    const settings = useLedger(selectSettings);
    const households = useLedger(selectHouseholds).length;
    const members = useLedger(selectMembers).length;
    const [stored, setStored] = useState<BillCount>();
    const [room, setRoom] = useState<FileRoom>();
    const { busy, create, notice } = useBackupMaking();
    // Its own, so that a failure shows beside the button that was tapped.
    const first = useBackupMaking();
    useEffect(() => {
        // Without the count, the table shows dashes for this device.
        dispatch(countBills({})).then(setStored, () => undefined);
        dispatch(measureAttachments()).then(setRoom, () => undefined);
    }, [dispatch]);

    const restore: Restore = async (backup, options) => {
        const outcome = await dispatch(restoreBackup(backup, options));
        if (!outcome.ok) return outcome;
        navigation.popToTop();
        toast.show({ text: (current) => current("backup.restored") });
        return outcome;
    };

    return (
        <Screen title={t("backup.title")}>
            <ScrollPage>
                <View style={[layout.block, { paddingVertical: 16 }]}>
                    <Text variant="title">{describeLastBackup(settings, locale)}</Text>
                    <Text tone="muted">{t("backup.createText")}</Text>
                    {room && room.count > 0 && (
                        <Text tone="muted">
                            {t("backup.room", {
                                files: locale.count(room.count),
                                megabytes: locale.quantity(Math.ceil(room.bytes / 100_000) * 100),
                            })}
                        </Text>
                    )}
                    <Button
                        look="filled"
                        icon="export-variant"
                        label={t("backup.create")}
                        busy={busy}
                        onPress={create}
                    />
                    {notice}
                </View>
                <RestoreSection
                    restore={restore}
                    device={stored && room && { households, members, ...stored, attachments: room.count }}
                    backUpFirst={
                        households > 0 && (
                            <>
                                <Button
                                    look="tonal"
                                    label={t("backup.backUpFirst")}
                                    busy={first.busy}
                                    onPress={first.create}
                                />
                                {first.notice}
                            </>
                        )
                    }
                />
            </ScrollPage>
        </Screen>
    );
}
