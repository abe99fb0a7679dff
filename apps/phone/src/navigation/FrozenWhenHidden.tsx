import { useNavigation } from "@react-navigation/native";
import type { LedgerState } from "@splitter/state";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { Provider, useStore } from "react-redux";
import { UnseenWhenHidden } from "./hiding";

type Store = ReturnType<typeof useStore<LedgerState>>;

interface Focus {
    isFocused(): boolean;
    addListener(event: "focus", listener: () => void): () => void;
}

function pausedUnlessFocused(store: Store, focus: Focus): Store {
    let seen = store.getState();
    return {
        ...store,
        getState: () => (focus.isFocused() ? (seen = store.getState()) : seen),
        subscribe(listener) {
            const stops = [store.subscribe(listener), focus.addListener("focus", listener)];
            return () => stops.forEach((stop) => stop());
        },
    };
}

/**
 * A hidden screen keeps the state it last saw and catches up when it is shown, so a payment never recomputes the
 * History behind it. Unlike `freezeOnBlur`, this also holds in a browser and for the screen just below the top.
 */
export function FrozenWhenHidden({ children }: PropsWithChildren): ReactElement {
    const store = useStore<LedgerState>();
    const navigation = useNavigation();
    const [paused] = useState(() => pausedUnlessFocused(store, navigation));
    return (
        <Provider store={paused}>
            <UnseenWhenHidden>{children}</UnseenWhenHidden>
        </Provider>
    );
}
