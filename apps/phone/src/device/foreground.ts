import { AppState } from "react-native";

/** Runs now, and on each return to the foreground. Returns a function that stops it. */
export function nowAndOnForeground(run: () => void): () => void {
    run();
    const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") run();
    });
    return () => subscription.remove();
}
