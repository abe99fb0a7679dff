import type { Backup, StorageFailure } from "@splitter/ledger";
import { describeFault } from "@splitter/locale";
import type { RestoreOptions, RestoreOutcome } from "@splitter/state";
import { failureOf } from "@splitter/storage";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { FailureNotice } from "@/components/form/FailureNotice";
import { Button } from "@/components/ui/Button";
import { layout, Section } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { checkOwner, hasBiometrics } from "@/device/ownerCheck";
import { BackupPreview } from "./BackupPreview";
import type { Contents } from "./ContentsTable";
import { useLongJob } from "./useLongJob";
import { usePickedBackup } from "./usePickedBackup";

export type Restore = (backup: Backup, options: RestoreOptions) => Promise<RestoreOutcome>;

interface Props {
    restore: Restore;
    /** Unknown when the database cannot be opened. */
    device?: Contents;
    backUpFirst?: ReactNode;
}

export function RestoreSection({ restore, device, backUpFirst }: Props): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const picked = usePickedBackup((error) => fail(t("backup.pickFailed"), failureOf(error)));
    const { reading, checking } = picked;
    const restoring = useLongJob(t("backup.restoring"));
    const [failure, setFailure] = useState<{ text: string; failure: StorageFailure } | null>(null);

    function fail(text: string, { cause, ...rest }: StorageFailure): void {
        // A damaged database never stops a restore, so that is never the cause to give.
        setFailure({ text, failure: { ...rest, cause: cause === "full" ? cause : "unexpected" } });
    }

    function pick(): void {
        setFailure(null);
        picked.pick();
    }

    const confirmLock = async (): Promise<boolean> =>
        (await hasBiometrics()) && (await checkOwner(locale)) === "passed";

    async function replace(backup: Backup): Promise<void> {
        setFailure(null);
        const outcome = await restoring.run(async (onProgress) => {
            await onProgress(0);
            return restore(backup, { confirmLock, onProgress });
        });
        if (outcome?.ok === false && !restoring.wasCancelled()) fail(t("backup.restoreFailed"), outcome.refusal);
    }

    return (
        <Section title={t("backup.restore")}>
            <View style={layout.block}>
                {reading?.ok ? (
                    <>
                        <BackupPreview backup={reading.backup} device={device} />
                        <Notice kind="caution" text={t("backup.warning")} />
                        {backUpFirst}
                        <Button
                            look="destructive"
                            label={t("backup.replace")}
                            disabled={Boolean(restoring.dialog)}
                            onPress={() => replace(reading.backup)}
                        />
                        <Button label={t("common.cancel")} onPress={picked.putAway} />
                    </>
                ) : (
                    <>
                        <Text tone="muted">{t("backup.restoreText")}</Text>
                        <Button
                            look="tonal"
                            icon="backup-restore"
                            label={t(checking ? "backup.checking" : "backup.restore")}
                            busy={checking}
                            onPress={pick}
                        />
                    </>
                )}
                {reading?.ok === false && (
                    <Notice kind="error" text={t("backup.invalid")} cause={describeFault(reading.fault, locale)} />
                )}
                {failure && <FailureNotice {...failure} />}
            </View>
            {picked.dialog}
            {restoring.dialog}
        </Section>
    );
}
