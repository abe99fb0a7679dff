import { use, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { CoveredContext } from "./covered";

/** Reads out each new text, and again on each new occasion, on iOS, which has no live regions.  */
export function useAnnouncement(text: string | undefined, occasion = 0): void {
    const covered = use(CoveredContext);
    const announce = useEffectEvent((words: string, _occasion: number) => {
        if (!covered) AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
    });
    useEffect(() => {
        if (text && Platform.OS === "ios") announce(text, occasion);
    }, [text, occasion]);
}
