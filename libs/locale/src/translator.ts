// Hermes has no Intl.PluralRules, which i18next needs.
// oxlint-disable-next-line import/no-unassigned-import
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";
import { isolateText } from "./direction";
import { en } from "./strings/en";
import { vi } from "./strings/vi";

declare module "i18next" {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

export type Language = "en" | "vi";

export const translator: i18n = createInstance();

void translator.init({
    resources: { en: { translation: en }, vi: { translation: vi } },
    lng: "en",
    initAsync: false,
    // Nothing here is HTML. A word joiner keeps braces in a user's text from being taken for a placeholder.
    interpolation: { escape: (text) => isolateText(text).replaceAll("{{", "{\u2060{") },
});

/** The first of the device's languages that the app speaks, unless one is chosen. */
export function resolveLanguage(choice: Language | "system", deviceLanguages: readonly (string | null)[]): Language {
    if (choice !== "system") return choice;
    return deviceLanguages.find((code): code is Language => code === "en" || code === "vi") ?? "en";
}
