import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";

/** False while another screen lies over this one. What is outside every screen is always in front. */
export function useIsInFront(): boolean {
    const navigation = use(NavigationContext);
    const subscribe = useCallback(
        (notify: () => void) => {
            const stops = [navigation?.addListener("focus", notify), navigation?.addListener("blur", notify)];
            return () => stops.forEach((stop) => stop?.());
        },
        [navigation]
    );
    return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
