import type { Locale } from "@splitter/locale";
import { authenticateAsync, getEnrolledLevelAsync, isEnrolledAsync, SecurityLevel } from "expo-local-authentication";

/** "impossible": the phone has no passcode at all, so no check can ever succeed. */
export type OwnerCheck = "passed" | "failed" | "impossible";

export const hasBiometrics = (): Promise<boolean> => isEnrolledAsync().catch(() => false);

/** The system falls back to the passcode by itself. Anything but a success, a rejection too, is a failure. */
export async function checkOwner({ t }: Locale): Promise<OwnerCheck> {
    try {
        if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "impossible";
        const { success } = await authenticateAsync({
            promptMessage: t("lock.prompt"),
            cancelLabel: t("common.cancel"),
            fallbackLabel: t("lock.usePasscode"),
        });
        return success ? "passed" : "failed";
    } catch {
        return "failed";
    }
}
