import { type BackupReading, openBackup } from "@splitter/ledger";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { pickFile } from "@/device/files";
import { nextPaint } from "@/device/nextPaint";
import type { PickedFile } from "@/device/pickedFile";
import { useLocale } from "@/hooks/locale";
import { useLongJob } from "./useLongJob";

interface PickedBackup {
    reading: BackupReading | undefined;
    checking: boolean;
    dialog: ReactNode;
    pick(): void;
    putAway(): void;
}

export function usePickedBackup(onError: (error: unknown) => void): PickedBackup {
    const { t } = useLocale();
    const { run, dialog } = useLongJob(t("backup.checking"));
    const [reading, setReading] = useState<BackupReading>();
    const [checking, setChecking] = useState(false);
    const release = useRef<() => void>(undefined);
    useEffect(() => () => release.current?.(), []);

    async function checkAndHold(file: PickedFile): Promise<void> {
        setChecking(true);
        const checked = await run(async (onProgress) => {
            await nextPaint();
            return openBackup(file, onProgress);
        }).finally(() => setChecking(false));
        setReading(checked);
        // The restore reads the attachments from the file, and the app's copy of it goes once this returns.
        if (checked?.ok && checked.backup.eachFile) await new Promise<void>((resolve) => (release.current = resolve));
    }

    function putAway(): void {
        release.current?.();
        setReading(undefined);
    }

    function pick(): void {
        putAway();
        pickFile(checkAndHold).catch(onError);
    }

    return { reading, checking, dialog, pick, putAway };
}
