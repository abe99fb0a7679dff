import { backedUpAt, type StorageFailure } from "@splitter/ledger";
import { describeFault, localDay } from "@splitter/locale";
import { changeSettings, exportBackup, type ExportedBackup, packBackup } from "@splitter/state";
import { failureOf } from "@splitter/storage";
import { type ReactNode, useState } from "react";
import { FailureNotice } from "@/components/form/FailureNotice";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { beginZip, shareBackup } from "@/device/files";
import { useLocale } from "@/hooks/locale";
import { useLedgerDispatch } from "@/hooks/store";
import { useLongJob } from "./useLongJob";

function nameOf({ createdAt }: ExportedBackup): string {
    const time = new Date(createdAt);
    const clock = [time.getHours(), time.getMinutes(), time.getSeconds()].map((part) => String(part).padStart(2, "0"));
    return `bill-splitter-backup-${localDay(time)}-${clock.join("")}`;
}

export function useBackupMaking(): { busy: boolean; create(): Promise<void>; notice: ReactNode } {
    const locale = useLocale();
    const { t } = locale;
    const dispatch = useLedgerDispatch();
    const [busy, setBusy] = useState(false);
    const [failure, setFailure] = useState<StorageFailure>();
    const [unrestorable, setUnrestorable] = useState<ExportedBackup>();
    const packing = useLongJob(t("backup.packing"));
    const fail = (error: unknown): void => setFailure(failureOf(error));

    async function shareZip(backup: ExportedBackup): Promise<boolean> {
        const zip = beginZip(`${nameOf(backup)}.zip`);
        let wanted = false;
        try {
            const fault = await packing.run((onProgress) => dispatch(packBackup(backup, zip.write, onProgress)));
            if (packing.wasCancelled()) return false;
            // A fault that the backup came with is one that the keeper has chosen to save anyway.
            if (fault && !backup.fault) setUnrestorable({ ...backup, fault });
            else wanted = true;
        } finally {
            if (!wanted) zip.discard();
        }
        if (wanted) await zip.share();
        return wanted;
    }

    /** False if nothing was handed over. */
    async function share(backup: ExportedBackup): Promise<boolean> {
        if (backup.attachments.length > 0) return shareZip(backup);
        await shareBackup(`${nameOf(backup)}.json`, backup.text);
        return true;
    }

    async function exportAndShare(): Promise<void> {
        const backup = await dispatch(exportBackup());
        if (backup.fault) return setUnrestorable(backup);
        if (await share(backup)) await dispatch(changeSettings(backedUpAt(backup.createdAt)));
    }

    async function create(): Promise<void> {
        setFailure(undefined);
        setUnrestorable(undefined);
        setBusy(true);
        await exportAndShare().catch(fail);
        setBusy(false);
    }

    const notice = failure ? (
        <FailureNotice text={t("backup.createFailed")} failure={failure} />
    ) : (
        unrestorable?.fault && (
            <Notice
                kind="error"
                text={t("backup.unrestorable")}
                cause={describeFault(unrestorable.fault, locale)}
                // It counts as no backup, but it is the only way to get all the records off the device.
                action={<Button label={t("backup.saveAnyway")} onPress={() => share(unrestorable).catch(fail)} />}
            />
        )
    );
    return {
        busy,
        create,
        notice: (
            <>
                {notice}
                {packing.dialog}
            </>
        ),
    };
}
