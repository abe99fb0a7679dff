import { use, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { CoveredContext } from "./covered";

/** Reads out each new text on iOS, which has no live regions. Nothing is read out from behind the lock. */
export function useAnnouncement(text: string | undefined): void {
    const covered = use(CoveredContext);
    const announce = useEffectEvent((words: string) => {
        if (!covered) AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
    });
    useEffect(() => {
        if (text && Platform.OS === "ios") announce(text);
    }, [text]);
}
