import {
    createContext,
    type PropsWithChildren,
    type ReactElement,
    use,
    useEffect,
    useEffectEvent,
    useState,
} from "react";
import { BackHandler, Platform, Pressable, StyleSheet, View, type ViewStyle } from "react-native";
import { Portal } from "react-native-paper";
import { onEscapeKey } from "@/device/escapeKey";
import { KeyboardAvoidingView } from "@/device/keyboard";
import { borrowKeyboardFocus } from "@/device/keyboardFocus";
import { actOnce } from "@/device/taps";
import { useColors } from "@/theme";
import { CoveredContext } from "@/hooks/covered";
import { useIsInFront } from "@/hooks/inFront";
import { layout } from "./layout";

// Dialogs are drawn inside the app's own tree. A native modal would stay on top of the lock screen.

const CountOverlay = createContext<(update: (count: number) => number) => void>(() => undefined);

/** Keeps what it holds from screen readers and the tab key while something else is in front. */
export function Backstage({
    hidden,
    style = layout.fill,
    children,
}: PropsWithChildren<{ hidden: boolean; style?: ViewStyle }>): ReactElement {
    const inert = Platform.OS === "web" && { inert: hidden };
    return (
        <View {...inert} aria-hidden={hidden} collapsable={false} style={style}>
            {children}
        </View>
    );
}

export function OverlayHost({ children }: PropsWithChildren): ReactElement {
    const [count, setCount] = useState(0);
    return (
        <CountOverlay value={setCount}>
            <Portal.Host>
                <Backstage hidden={count > 0}>{children}</Backstage>
            </Portal.Host>
        </CountOverlay>
    );
}

function useEscapeKey(onEscape: () => void): void {
    const isCovered = use(CoveredContext);
    const isInView = useIsInFront() && !isCovered;
    const takeKey = useEffectEvent(() => {
        if (isInView) onEscape();
        return isInView;
    });
    useEffect(() => onEscapeKey(() => takeKey()), []);
}

/** A stage above the keyboard for a dialog or sheet, shown for as long as it is mounted. */
export function Overlay({ onEscape, children }: PropsWithChildren<{ onEscape: () => void }>): ReactElement {
    useEscapeKey(onEscape);
    const [focus] = useState(borrowKeyboardFocus);
    useEffect(() => focus?.giveBack, [focus]);
    const count = use(CountOverlay);
    useEffect(() => {
        count((open) => open + 1);
        return () => count((open) => open - 1);
    }, [count]);
    return (
        <Portal>
            <OverlayHost>
                <KeyboardAvoidingView behavior="padding" style={layout.fill}>
                    {/* The backdrop is placed absolutely, and would ignore the padding of its own parent. */}
                    <View ref={focus?.lendTo} style={styles.stage}>
                        {children}
                    </View>
                </KeyboardAvoidingView>
            </OverlayHost>
        </Portal>
    );
}

/** Takes Android's back button while its screen is in front. Of several, the one mounted last gets it. */
export function HardwareBack({ onPress }: { onPress: () => void }): null {
    const press = useEffectEvent(onPress);
    const isInFront = useIsInFront();
    useEffect(() => {
        if (Platform.OS !== "android" || !isInFront) return undefined;
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            press();
            return true;
        });
        return () => subscription.remove();
    }, [isInFront]);
    return null;
}

/** Dims the screen, and closes on a tap or Android's back button. Screen readers use the overlay's own buttons. */
export function Backdrop({ onDismiss }: { onDismiss: () => void }): ReactElement {
    const { backdrop } = useColors();
    function press(): void {
        actOnce();
        onDismiss();
    }
    return (
        <>
            <HardwareBack onPress={onDismiss} />
            <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={press}
                style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
            />
        </>
    );
}

const styles = StyleSheet.create({
    stage: { flex: 1, justifyContent: "flex-end" },
});
