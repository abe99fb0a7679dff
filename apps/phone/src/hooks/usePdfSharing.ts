import type { PrintableDocument } from "@splitter/report";
import { failureOf } from "@splitter/storage";
import { useState } from "react";
import { sharePdf } from "@/device/files";
import { nextPaint } from "@/device/nextPaint";
import { useLocale } from "./locale";
import { useFailureToast } from "./useFailureToast";

type Compose = () => PrintableDocument | Promise<PrintableDocument>;

export function usePdfSharing(): { busy: boolean; share(compose: Compose): Promise<void> } {
    const { t } = useLocale();
    const showFailure = useFailureToast();
    const [busy, setBusy] = useState(false);
    async function share(compose: Compose): Promise<void> {
        setBusy(true);
        await nextPaint()
            .then(compose)
            .then(sharePdf)
            .catch((error: unknown) => showFailure(t("failure.noPdf"), failureOf(error), () => share(compose)));
        setBusy(false);
    }
    return { busy, share };
}
