import { type Backup, type BackupReading, readBackup, type StorageFailure } from "@splitter/ledger";
import { describeFault } from "@splitter/locale";
import type { RestoreOptions, RestoreOutcome } from "@splitter/state";
import { failureOf } from "@splitter/storage";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { FailureNotice } from "@/components/form/FailureNotice";
import { Button } from "@/components/ui/Button";
import { layout, Section } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { nextPaint } from "@/device/nextPaint";
import { Dialog } from "@/components/ui/Dialog";
import { pickTextFile } from "@/device/files";
import { checkOwner, hasBiometrics } from "@/device/ownerCheck";
import { BackupPreview } from "./BackupPreview";
import type { Contents } from "./ContentsTable";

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
    const [reading, setReading] = useState<BackupReading | null>(null);
    const [checking, setChecking] = useState(false);
    const [progress, setProgress] = useState<number | null>(null);
    const [failure, setFailure] = useState<{ text: string; failure: StorageFailure } | null>(null);

    function fail(text: string, { cause, ...rest }: StorageFailure): void {
        // A damaged database never stops a restore, so that is never the cause to give.
        setFailure({ text, failure: { ...rest, cause: cause === "full" ? cause : "unexpected" } });
    }

    async function pick(): Promise<void> {
        setFailure(null);
        setReading(null);
        const file = await pickTextFile().catch((error: unknown) => fail(t("backup.pickFailed"), failureOf(error)));
        if (file === "tooLarge") setReading({ ok: false, fault: { code: "tooLarge" } });
        if (typeof file !== "object") return;
        setChecking(true);
        await nextPaint();
        setReading(readBackup(file.text));
        setChecking(false);
    }

    const confirmLock = async (): Promise<boolean> =>
        (await hasBiometrics()) && (await checkOwner(locale)) === "passed";

    async function replace(backup: Backup): Promise<void> {
        setFailure(null);
        setProgress(0);
        const outcome = await restore(backup, { confirmLock, onProgress: setProgress });
        setProgress(null);
        if (!outcome.ok) fail(t("backup.restoreFailed"), outcome.refusal);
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
                            disabled={progress !== null}
                            onPress={() => replace(reading.backup)}
                        />
                        <Button label={t("common.cancel")} onPress={() => setReading(null)} />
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
            {progress !== null && (
                <Dialog title={t("backup.restoring")} onDismiss={() => undefined} actions={null}>
                    <ProgressBar label={t("backup.restoring")} fraction={progress} />
                </Dialog>
            )}
        </Section>
    );
}
