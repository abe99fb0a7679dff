import { type PropsWithChildren, type ReactElement, useEffect, useId } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { layout } from "@/components/ui/layout";
import { CoveredContext } from "@/hooks/covered";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { useColors } from "@/theme";
import { Backstage, HardwareBack } from "@/components/ui/Overlay";
import { hideInSwitcher, showInSwitcher } from "@/device/switcherPrivacy";
import { useLock } from "./useLock";

/** The app stays mounted behind the lock, so that unlocking returns to a half-filled form just as it was. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
    const { t } = useLocale();
    const colors = useColors();
    const enabled = useLedger((state) => state.settings.faceLock);
    const { locked, covered, unlock } = useLock(enabled);
    const tag = useId();
    useEffect(() => {
        if (!enabled) return undefined;
        // If the system refuses, the cover below still hides the app when it leaves the front.
        hideInSwitcher(tag).catch(() => undefined);
        // This rejects once Android's activity has gone, but still lets go of the tag.
        return () => void showInSwitcher(tag).catch(() => undefined);
    }, [enabled, tag]);
    useEffect(() => {
        if (locked) Keyboard.dismiss();
    }, [locked]);

    return (
        <CoveredContext value={covered}>
            <Backstage hidden={covered} style={covered ? styles.unseen : layout.fill}>
                {children}
            </Backstage>
            {covered && (
                <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.background }]}>
                    {locked && (
                        <EmptyState icon="lock-outline" title={t("lock.title")}>
                            <Button look="filled" icon="face-recognition" label={t("lock.unlock")} onPress={unlock} />
                            <HardwareBack onPress={BackHandler.exitApp} />
                        </EmptyState>
                    )}
                </View>
            )}
        </CoveredContext>
    );
}

const styles = StyleSheet.create({
    unseen: { flex: 1, opacity: 0, pointerEvents: "none" },
    cover: { justifyContent: "center" },
});
