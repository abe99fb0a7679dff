import { locksOnReturn } from "@splitter/ledger";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";
import { useLocale } from "@/hooks/locale";
import { checkOwner } from "@/device/ownerCheck";

interface Lock {
    locked: boolean;
    /** Also true whenever the app is not in front, so that no frame of data shows before the lock is decided. */
    covered: boolean;
    unlock(): Promise<void>;
}

export function useLock(enabled: boolean): Lock {
    const locale = useLocale();
    const [locked, setLocked] = useState(enabled);
    const [away, setAway] = useState(false);
    const leftAt = useRef<number | null>(null);
    const checking = useRef(false);

    async function unlock(): Promise<void> {
        if (checking.current) return;
        checking.current = true;
        const check = await checkOwner(locale);
        checking.current = false;
        // On a phone with no passcode no check can succeed, and its owner must still reach their records.
        if (check === "failed") return;
        // Android's passcode screen counts as the background. Time spent there must not lock the app again.
        leftAt.current = null;
        setLocked(false);
    }

    useEffect(() => {
        if (!enabled) return undefined;
        const subscription = AppState.addEventListener("change", (state) => {
            // Face ID itself makes the app inactive, so only the background is timed.
            if (state === "background") leftAt.current ??= Date.now();
            if (state === "active") {
                if (leftAt.current !== null && locksOnReturn(leftAt.current, Date.now())) setLocked(true);
                leftAt.current = null;
            }
            setAway(state !== "active");
        });
        return () => subscription.remove();
    }, [enabled]);

    const askOnce = useEffectEvent(unlock);
    useEffect(() => {
        // The state is set only after the check has answered.
        // oxlint-disable-next-line react/set-state-in-effect
        if (locked) void askOnce();
    }, [locked]);

    return { locked, covered: enabled && (locked || away), unlock };
}
