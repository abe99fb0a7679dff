// Hermes has no Intl.PluralRules, which i18next needs.
// oxlint-disable-next-line import/no-unassigned-import
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";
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
    // Nothing here is HTML.
    interpolation: { escapeValue: false },
});

/** The first of the device's languages that the app speaks, unless one is chosen. */
export function resolveLanguage(choice: Language | "system", deviceLanguages: readonly (string | null)[]): Language {
    if (choice !== "system") return choice;
    return deviceLanguages.find((code): code is Language => code === "en" || code === "vi") ?? "en";
}
