import {
    allowScreenCaptureAsync,
    disableAppSwitcherProtectionAsync,
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const FULL_BLUR = 1;

/** Android can hide the app in the switcher only by also blocking screenshots. */
export function hideInSwitcher(hidden: boolean): Promise<void> {
    if (Platform.OS === "ios")
        return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
    return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}
