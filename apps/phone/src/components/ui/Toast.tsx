import { useFocusEffect } from "@react-navigation/native";
import { sumOf } from "@splitter/ledger";
import type { Locale } from "@splitter/locale";
import {
    createContext,
    type PropsWithChildren,
    type ReactElement,
    use,
    useCallback,
    useEffect,
    useMemo,
    useState,
} from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "./layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { useLocale } from "@/hooks/locale";
import { useColors } from "@/theme";

const SHOWN_MS = { plain: 4000, withAction: 10_000 };

interface Message {
    /** A function is given the language in use when it is shown, which a restore may just have changed. */
    text: string | ((t: Locale["t"]) => string);
    action?: { label: string; run: () => void };
}

interface Toast {
    show(message: Message): void;
    hide(): void;
    /** Lifts the snackbar by this much, until the returned function is called. */
    keepClear(height: number): () => void;
}

const ToastContext = createContext<Toast | null>(null);

export const useToast = (): Toast => use(ToastContext)!;

/** For a control at the bottom of the screen, which the snackbar must not cover. */
export function useSnackbarClearance(height: number): void {
    const { keepClear } = useToast();
    useFocusEffect(useCallback(() => keepClear(height), [keepClear, height]));
}

/** Paper's snackbar neither restarts its timer for a new message nor gives its action a 48 dp target. */
function Snackbar({ message, lift, onDone }: { message: Message; lift: number; onDone: () => void }): ReactElement {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const { t } = useLocale();
    const { action } = message;
    const text = typeof message.text === "string" ? message.text : message.text(t);
    useEffect(() => {
        // iOS has no live regions.
        if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
        const timer = setTimeout(onDone, message.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
        return () => clearTimeout(timer);
    }, [message, text, onDone]);
    return (
        <View
            role="status"
            aria-live="polite"
            style={[styles.snackbar, { bottom: insets.bottom + lift + 8, backgroundColor: colors.inverseSurface }]}
        >
            <Text variant="detail" style={[layout.fill, styles.text, { color: colors.inverseOnSurface }]}>
                {text}
            </Text>
            {action && (
                <Tappable
                    style={styles.action}
                    onPress={() => {
                        onDone();
                        action.run();
                    }}
                >
                    <Text variant="label" style={{ color: colors.inversePrimary }}>
                        {action.label}
                    </Text>
                </Tappable>
            )}
        </View>
    );
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
    const [message, setMessage] = useState<Message | null>(null);
    const [lifts, setLifts] = useState<{ height: number }[]>([]);
    const toast = useMemo<Toast>(
        () => ({
            show: setMessage,
            hide: () => setMessage(null),
            keepClear(height) {
                const lift = { height };
                setLifts((others) => [...others, lift]);
                return () => setLifts((all) => all.filter((other) => other !== lift));
            },
        }),
        []
    );
    return (
        <ToastContext value={toast}>
            {children}
            {message && <Snackbar message={message} lift={sumOf(lifts, ({ height }) => height)} onDone={toast.hide} />}
        </ToastContext>
    );
}

const styles = StyleSheet.create({
    snackbar: { position: "absolute", left: 8, right: 8, flexDirection: "row", alignItems: "center", borderRadius: 4 },
    text: { paddingHorizontal: 16, paddingVertical: 14 },
    action: { justifyContent: "center", paddingHorizontal: 16 },
});
