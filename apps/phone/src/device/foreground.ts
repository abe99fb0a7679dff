import { AppState } from "react-native";

/** Runs now, and on each return to the foreground. Returns a function that stops it. */
export function nowAndOnForeground(run: () => void): () => void {
    run();
    const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") run();
    });
    return () => subscription.remove();
}

/** Lets the screen draw and take taps in the midst of long work. In the background, Android would never end the wait. */
export function pauseForScreen(): Promise<void> {
    if (AppState.currentState === "background") return Promise.resolve();
    return new Promise((resolve) => {
        const timer = setTimeout(goOn);
        const subscription = AppState.addEventListener("change", goOn);
        function goOn(): void {
            clearTimeout(timer);
            subscription.remove();
            resolve();
        }
    });
}
