import type { FocusLoan } from "./keyboardFocus";

// Remembered, because a question blurs the field in use before its dialog is drawn.
let keyboardsPlace: HTMLElement | null = null;
addEventListener("focusin", ({ target }) => {
    keyboardsPlace = target instanceof HTMLElement && target.matches(":focus-visible") ? target : null;
});

export function borrowKeyboardFocus(): FocusLoan | undefined {
    const opener = keyboardsPlace;
    if (!opener) return undefined;
    return {
        lendTo(stage) {
            const dialog = (stage as unknown as HTMLElement | null)?.querySelector<HTMLElement>("[role=dialog]");
            if (!dialog || dialog.contains(document.activeElement)) return;
            dialog.tabIndex = -1;
            dialog.style.outline = "none";
            dialog.focus({ preventScroll: true });
        },
        giveBack() {
            // The opener is inert until the page has been drawn without the dialog.
            requestAnimationFrame(
                () => document.activeElement === document.body && opener.focus({ preventScroll: true })
            );
        },
    };
}
