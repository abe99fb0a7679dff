import { type FileProblem, LIMITS } from "@splitter/ledger";
import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";

export type Problem = FileProblem | "tooManyFiles" | "cameraRefused" | "notAdded" | "notOpened";

const MEGABYTES = { pdf: LIMITS.pdfBytes / 1e6, picture: LIMITS.pickedPictureBytes / 1e6 };

export function ProblemNotice({ problem }: { problem: Problem }): ReactElement {
    const { t } = useLocale();
    const names = useNames();
    const text =
        problem === "tooManyFiles"
            ? names.refusal({ code: problem, max: LIMITS.attachments })
            : t(`attachments.problems.${problem}`, MEGABYTES);
    const action = problem === "cameraRefused" && (
        <Button label={t("attachments.openSettings")} onPress={() => openSettings()} />
    );
    return <Notice kind="error" text={text} action={action} />;
}
