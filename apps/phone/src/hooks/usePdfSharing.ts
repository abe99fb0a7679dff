import type { PrintableDocument } from "@splitter/report";
import { failureOf } from "@splitter/storage";
import { useState } from "react";
import { sharePdf } from "@/device/files";
import { nextPaint } from "@/device/nextPaint";
import { useLocale } from "./locale";
import { useFailureToast } from "./useFailureToast";

export function usePdfSharing(): { busy: boolean; share(compose: () => PrintableDocument): Promise<void> } {
    const { t } = useLocale();
    const showFailure = useFailureToast();
    const [busy, setBusy] = useState(false);
    async function share(compose: () => PrintableDocument): Promise<void> {
        setBusy(true);
        await nextPaint()
            .then(compose)
            .then(sharePdf)
            .catch((error: unknown) => showFailure(t("failure.noPdf"), failureOf(error), () => share(compose)));
        setBusy(false);
    }
    return { busy, share };
}
