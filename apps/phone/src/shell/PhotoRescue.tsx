import { useEffect, useEffectEvent } from "react";
import { useQuestions } from "@/components/ui/Questions";
import { rescuePhoto } from "@/device/pickers";
import { useLocale } from "@/hooks/locale";

/** Says where to find a photo that was taken while Android restarted the app. */
export function PhotoRescue(): null {
    const { t } = useLocale();
    const { ask } = useQuestions();
    const tell = useEffectEvent(() =>
        ask({
            title: t("attachments.photo"),
            text: t("attachments.interrupted"),
            answers: [],
            cancelLabel: t("common.close"),
        })
    );
    useEffect(() => {
        // A cache that cannot be cleared is left for the next launch.
        rescuePhoto().then(
            (rescued) => (rescued ? tell() : undefined),
            () => undefined
        );
    }, []);
    return null;
}
