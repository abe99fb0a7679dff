import { whenValid } from "../records/fields";
import { accept, type Outcome } from "../core/outcome";
import { type Instant, type Settings, settingsSchema } from "../records";

const NUDGE_AFTER_MS = 60 * 86_400_000;

export type Currency = Pick<Settings, "currencyCode" | "currencyDecimals">;

export function defaultSettings(currency: Currency): Settings {
    return {
        theme: "system",
        language: "system",
        ...currency,
        faceLock: false,
        remindersOn: false,
        remindDaysBefore: 3,
        remindersSetAt: null,
        lastBackupAt: null,
        unbackedSince: null,
        backupNudgeDismissedAt: null,
    };
}

export function planSettings(settings: Settings, patch: Partial<Settings>, now: Instant): Outcome {
    const changed = { ...settings, ...patch };
    if (patch.remindersOn || changed.remindDaysBefore !== settings.remindDaysBefore) changed.remindersSetAt = now;
    return whenValid(settingsSchema, changed, () => accept({ settings: changed }));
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
