import type { PrintableDocument } from "@splitter/report";
import { useState } from "react";
import { sharePdf } from "@/device/files";
import { useLocale } from "./locale";
import { nextPaint } from "@/device/nextPaint";
import { useToast } from "@/components/ui/Toast";

export function usePdfSharing(): { busy: boolean; share(compose: () => PrintableDocument): Promise<void> } {
    const { t } = useLocale();
    const toast = useToast();
    const [busy, setBusy] = useState(false);
    return {
        busy,
        async share(compose) {
            setBusy(true);
            await nextPaint()
                .then(compose)
                .then(sharePdf)
                .catch(() => toast.show({ text: t("report.failed") }));
            setBusy(false);
        },
    };
}
