import { backedUpAt, type StorageFailure } from "@splitter/ledger";
import { describeFault, localDay } from "@splitter/locale";
import { changeSettings, exportBackup, type ExportedBackup } from "@splitter/state";
import { failureOf } from "@splitter/storage";
import { type ReactNode, useState } from "react";
import { FailureNotice } from "@/components/form/FailureNotice";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { shareBackup } from "@/device/files";
import { useLocale } from "@/hooks/locale";
import { useLedgerDispatch } from "@/hooks/store";

function share({ createdAt, text }: ExportedBackup): Promise<void> {
    const time = new Date(createdAt);
    const clock = [time.getHours(), time.getMinutes(), time.getSeconds()].map((part) => String(part).padStart(2, "0"));
    return shareBackup(`bill-splitter-backup-${localDay(time)}-${clock.join("")}.json`, text);
}

export function useBackupMaking(): { busy: boolean; create(): Promise<void>; notice: ReactNode } {
    const locale = useLocale();
    const { t } = locale;
    const dispatch = useLedgerDispatch();
    const [busy, setBusy] = useState(false);
    const [failure, setFailure] = useState<StorageFailure>();
    const [unrestorable, setUnrestorable] = useState<ExportedBackup>();
    const fail = (error: unknown): void => setFailure(failureOf(error));

    async function exportAndShare(): Promise<void> {
        const backup = await dispatch(exportBackup());
        if (backup.fault) return setUnrestorable(backup);
        await share(backup);
        await dispatch(changeSettings(backedUpAt(backup.createdAt)));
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
    return { busy, create, notice };
}
