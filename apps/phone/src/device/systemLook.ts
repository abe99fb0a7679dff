import type { Settings } from "@splitter/ledger";
import { NavigationBar } from "expo-navigation-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, Platform } from "react-native";

export interface SystemLook {
    theme: Settings["theme"];
    dark: boolean;
    background: string;
    language: string;
}

/** Makes keyboards, pickers, Android's navigation bar and the window behind the screens follow the app. */
export function applySystemLook({ theme, dark, background }: SystemLook): void {
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
    void setBackgroundColorAsync(background);
    // React Native styles the bar only when the activity starts. The style names the colour of its buttons.
    if (Platform.OS === "android") NavigationBar.setStyle(dark ? "light" : "dark");
}
