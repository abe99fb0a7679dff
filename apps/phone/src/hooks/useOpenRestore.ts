import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Leaves the open screens first, so that a changed form asks its question now and not after the restore. */
export function useOpenRestore(): () => void {
    const navigation = useNavigation();
    return useCallback(
        () => navigation.reset({ index: 1, routes: [{ name: "Home" }, { name: "Backup" }] }),
        [navigation]
    );
}
