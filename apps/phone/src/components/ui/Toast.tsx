import { useFocusEffect } from "@react-navigation/native";
import { sumOf } from "@splitter/ledger";
import type { Locale } from "@splitter/locale";
import {
    createContext,
    type PropsWithChildren,
    type ReactElement,
    use,
    useCallback,
    useMemo,
    useState,
    useSyncExternalStore,
} from "react";
import { useLocale } from "@/hooks/locale";
import { Snackbar, type SnackbarAction } from "./Snackbar";

interface Message {
    /** A function is given the language in use when it is shown, which a restore may just have changed. */
    text: string | ((t: Locale["t"]) => string);
    action?: SnackbarAction;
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

type Shown = { message: Message; serial: number } | null;

interface ShownStore {
    get: () => Shown;
    set: (shown: Shown) => void;
    subscribe: (notify: () => void) => () => void;
}

/** React draws a store's change at once, so a message shares a frame with the write that it tells of. */
function createShownStore(): ShownStore {
    let current: Shown = null;
    let listener: (() => void) | undefined;
    return {
        get: () => current,
        set(shown) {
            current = shown;
            listener?.();
        },
        subscribe(notify) {
            listener = notify;
            return () => (listener = undefined);
        },
    };
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
    const { t } = useLocale();
    const [store] = useState(createShownStore);
    const shown = useSyncExternalStore(store.subscribe, store.get);
    const [lifts, setLifts] = useState<{ height: number }[]>([]);
    const toast = useMemo<Toast>(() => {
        let serial = 0;
        return {
            show: (message) => store.set({ message, serial: serial++ }),
            hide: () => store.set(null),
            keepClear(height) {
                const lift = { height };
                setLifts((others) => [...others, lift]);
                return () => setLifts((all) => all.filter((other) => other !== lift));
            },
        };
    }, [store]);
    return (
        <ToastContext value={toast}>
            {children}
            {shown && (
                <Snackbar
                    // Each message gets its full time.
                    key={shown.serial}
                    text={typeof shown.message.text === "string" ? shown.message.text : shown.message.text(t)}
                    action={shown.message.action}
                    lift={sumOf(lifts, ({ height }) => height)}
                    // The action may already have shown the next message.
                    onDone={() => store.get() === shown && toast.hide()}
                />
            )}
        </ToastContext>
    );
}
