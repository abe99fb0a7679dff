import { use, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import useLatestCallback from "use-latest-callback";
import { CoveredContext } from "./covered";

/** Reads out each new text, and again on each new occasion, on iOS, which has no live regions. */
export function useAnnouncement(text: string | undefined, occasion = 0): void {
    const covered = use(CoveredContext);
    // Inside a memoised component, `useEffectEvent` would keep its first values.
    const announce = useLatestCallback((words: string, _occasion: number) => {
        if (!covered) AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
    });
    useEffect(() => {
        if (text && Platform.OS === "ios") announce(text, occasion);
    }, [text, occasion, announce]);
}
