import type { Settings } from "@splitter/ledger";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

export interface SystemLook {
    theme: Settings["theme"];
    dark: boolean;
    background: string;
    language: string;
}

/** Makes keyboards, pickers and the window behind the screens follow the app. */
export function applySystemLook({ theme, background }: SystemLook): void {
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
    void setBackgroundColorAsync(background);
}
