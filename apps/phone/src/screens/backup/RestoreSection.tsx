import { type Backup, type BackupReading, type Outcome, readBackup } from "@splitter/ledger";
import { describeFault, describeRefusal } from "@splitter/locale";
import type { RestoreOptions } from "@splitter/state";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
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
import { type Contents, contentsOf, ContentsTable } from "./ContentsTable";

export type Restore = (backup: Backup, options: RestoreOptions) => Promise<Outcome>;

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
    const [failure, setFailure] = useState("");

    async function pick(): Promise<void> {
        setFailure("");
        setReading(null);
        const file = await pickTextFile().catch(() => setFailure(t("backup.pickFailed")));
        if (file === "tooLarge") setReading({ ok: false, fault: { code: "tooLarge" } });
        if (typeof file !== "object") return;
        setChecking(true);
        await nextPaint();
        setReading(readBackup(file.text));
        setChecking(false);
    }

    async function replace(backup: Backup): Promise<void> {
        setFailure("");
        setProgress(0);
        const confirmLock = async (): Promise<boolean> =>
            (await hasBiometrics()) && (await checkOwner(locale)) === "passed";
        const outcome = await restore(backup, { confirmLock, onProgress: setProgress });
        setProgress(null);
        if (!outcome.ok) setFailure(describeRefusal(outcome.refusal, locale));
    }

    return (
        <Section title={t("backup.restore")}>
            <View style={layout.block}>
                {reading?.ok ? (
                    <>
                        <Text variant="title">
                            {t("backup.made", { time: locale.instant(reading.backup.createdAt) })}
                        </Text>
                        <ContentsTable file={contentsOf(reading.backup.snapshot)} device={device} />
                        <Notice kind="caution" text={t("backup.warning")} />
                        {backUpFirst}
                        <Button
                            look="filled"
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
                {failure ? <Notice kind="error" text={failure} /> : null}
            </View>
            {progress !== null && (
                <Dialog title={t("backup.restoring")} onDismiss={() => undefined} actions={null}>
                    <ProgressBar label={t("backup.restoring")} fraction={progress} />
                </Dialog>
            )}
        </Section>
    );
}
