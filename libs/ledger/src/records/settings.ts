import * as z from "zod";
import { LIMITS } from "../core/limits";
import { instantField, optional, wholeNumber } from "./fields";

export const settingsSchema = z.object({
    theme: z.enum(["system", "light", "dark"]),
    language: z.enum(["system", "en", "vi"]),
    currencyCode: z.string().regex(/^[A-Z]{3}$/),
    currencyDecimals: wholeNumber(0, LIMITS.currencyDecimals),
    faceLock: z.boolean(),
    remindersOn: z.boolean(),
    remindDaysBefore: wholeNumber(0, LIMITS.remindDaysBefore),
    /** When reminders were last turned on, or given another notice. */
    remindersSetAt: optional(instantField),
    lastBackupAt: optional(instantField),
    /** When the first change that no backup holds was made. */
    unbackedSince: optional(instantField),
    backupNudgeDismissedAt: optional(instantField),
});
export type Settings = z.output<typeof settingsSchema>;
