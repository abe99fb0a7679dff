import type { PrintableDocument } from "@splitter/report";
import { useState } from "react";
import { sharePdf } from "../../device/files";
import { useLocale } from "../context/locale";
import { useToast } from "../overlay/Toast";

export function usePdfSharing(): { busy: boolean; share(document: PrintableDocument): Promise<void> } {
    const { t } = useLocale();
    const toast = useToast();
    const [busy, setBusy] = useState(false);
    return {
        busy,
        async share(document) {
            setBusy(true);
            await sharePdf(document).catch(() => toast.show({ text: t("report.failed") }));
            setBusy(false);
        },
    };
}
