import { useFocusEffect } from "@react-navigation/native";
import { sumOf } from "@splitter/ledger";
import type { Locale } from "@splitter/locale";
import { createContext, type PropsWithChildren, type ReactElement, use, useCallback, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useLocale } from "@/hooks/locale";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { actOnce } from "@/device/taps";
import { TOUCH_TARGET, UNANIMATED, useColors } from "@/theme";
import { Text } from "./Text";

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

interface ShownProps {
    message: Message;
    lift: number;
    onDone: () => void;
}

function ShownMessage({ message, lift, onDone }: ShownProps): ReactElement {
    const { t } = useLocale();
    const { inverseOnSurface } = useColors();
    const { action } = message;
    const text = typeof message.text === "string" ? message.text : message.text(t);
    useAnnouncement(text);
    function press(): void {
        actOnce();
        action?.run();
    }
    return (
        <Snackbar
            visible
            role="status"
            theme={UNANIMATED}
            elevation={0}
            duration={action ? SHOWN_MS.withAction : SHOWN_MS.plain}
            action={action && { label: action.label, onPress: press, contentStyle: styles.action }}
            onDismiss={onDone}
            wrapperStyle={{ bottom: lift }}
            // Paper would let a tap through to whatever the snackbar hides.
            pointerEvents="auto"
        >
            {/* Paper's own text would grow with a long word, and push the action off the screen. */}
            <Text variant="detail" style={{ color: inverseOnSurface }}>
                {text}
            </Text>
        </Snackbar>
    );
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
    const [shown, setShown] = useState<{ message: Message; serial: number } | null>(null);
    const [lifts, setLifts] = useState<{ height: number }[]>([]);
    const toast = useMemo<Toast>(() => {
        let serial = 0;
        return {
            show: (message) => setShown({ message, serial: serial++ }),
            hide: () => setShown(null),
            keepClear(height) {
                const lift = { height };
                setLifts((others) => [...others, lift]);
                return () => setLifts((all) => all.filter((other) => other !== lift));
            },
        };
    }, []);
    return (
        <ToastContext value={toast}>
            {children}
            {shown && (
                <ShownMessage
                    // Paper starts its timer once, so each message gets a snackbar of its own.
                    key={shown.serial}
                    message={shown.message}
                    lift={sumOf(lifts, ({ height }) => height)}
                    // Paper dismisses after the action, which may already have shown the next message.
                    onDone={() => setShown((latest) => (latest === shown ? null : latest))}
                />
            )}
        </ToastContext>
    );
}

const styles = StyleSheet.create({ action: { minHeight: TOUCH_TARGET } });
