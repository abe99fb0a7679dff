import {
    allowScreenCaptureAsync,
    disableAppSwitcherProtectionAsync,
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const FULL_BLUR = 1;

/**
 * Android can hide the app in the switcher only by also blocking screenshots. It does nothing for a tag that is still
 * held, even by an activity that has gone, so each mount needs its own.
 */
export function hideInSwitcher(tag: string): Promise<void> {
    return Platform.OS === "ios" ? enableAppSwitcherProtectionAsync(FULL_BLUR) : preventScreenCaptureAsync(tag);
}

export function showInSwitcher(tag: string): Promise<void> {
    return Platform.OS === "ios" ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync(tag);
}
