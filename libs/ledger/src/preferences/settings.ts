import * as z from "zod";
import { whenValid, wholeNumber } from "../records/fields";
import { LIMITS } from "../core/limits";
import { accept, type Outcome } from "../core/outcome";
import type { Instant, Settings } from "../records";

const NUDGE_AFTER_MS = 60 * 86_400_000;

export type Currency = Pick<Settings, "currencyCode" | "currencyDecimals">;

export const preferencesSchema = z.object({
    theme: z.enum(["system", "light", "dark"]),
    language: z.enum(["system", "en", "vi"]),
    currencyCode: z.string().regex(/^[A-Z]{3}$/),
    currencyDecimals: wholeNumber(0, LIMITS.currencyDecimals),
    faceLock: z.boolean(),
    remindersOn: z.boolean(),
    remindDaysBefore: wholeNumber(0, LIMITS.remindDaysBefore),
});

export function defaultSettings(currency: Currency): Settings {
    return {
        theme: "system",
        language: "system",
        ...currency,
        faceLock: false,
        remindersOn: false,
        remindDaysBefore: 3,
        lastBackupAt: null,
        unbackedSince: null,
        backupNudgeDismissedAt: null,
    };
}

export function planSettings(settings: Settings, patch: Partial<Settings>): Outcome {
    const changed = { ...settings, ...patch };
    return whenValid(preferencesSchema, changed, () => accept({ settings: changed }));
}

export function backedUpAt(at: Instant): Pick<Settings, "lastBackupAt" | "unbackedSince" | "backupNudgeDismissedAt"> {
    return { lastBackupAt: at, unbackedSince: null, backupNudgeDismissedAt: null };
}

/** True when there are changes and 60 days have passed with no backup, and as many since the line was dismissed. */
export function needsBackupNudge(settings: Settings, now: Instant): boolean {
    const { unbackedSince, lastBackupAt, backupNudgeDismissedAt } = settings;
    if (!unbackedSince) return false;
    return Date.parse(now) - Date.parse(backupNudgeDismissedAt ?? lastBackupAt ?? unbackedSince) >= NUDGE_AFTER_MS;
}
