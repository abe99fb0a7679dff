import type { FocusLoan } from "./keyboardFocus";

// Remembered, because a question blurs the field in use before its dialog is drawn.
let keyboardsPlace: HTMLElement | null = null;
function notePlace({ target }: FocusEvent): void {
    keyboardsPlace = target instanceof HTMLElement && target.matches(":focus-visible") ? target : null;
}
// Captured, so that it is known before React's own handlers run.
addEventListener("focusin", notePlace, { capture: true });

export const keyboardHasFocus = (): boolean => keyboardsPlace !== null;

const openers = new WeakMap<Element, HTMLElement>();

/** A menu's button that led to a question is gone with its menu, so the menu's own opener stands in. */
function stillOnPage(opener: HTMLElement | undefined): HTMLElement | undefined {
    if (!opener || opener.isConnected) return opener;
    const dialog = opener.closest("[role=dialog]");
    return dialog ? stillOnPage(openers.get(dialog)) : undefined;
}

export function borrowKeyboardFocus(): FocusLoan | undefined {
    const opener = keyboardsPlace;
    if (!opener) return undefined;
    return {
        lendTo(stage) {
            const dialog = (stage as unknown as HTMLElement | null)?.querySelector<HTMLElement>("[role=dialog]");
            if (!dialog) return;
            openers.set(dialog, opener);
            if (dialog.contains(document.activeElement)) return;
            dialog.tabIndex = -1;
            dialog.style.outline = "none";
            dialog.focus({ preventScroll: true });
        },
        giveBack() {
            // The opener is inert until the page has been drawn without the dialog.
            requestAnimationFrame(
                () => document.activeElement === document.body && stillOnPage(opener)?.focus({ preventScroll: true })
            );
        },
    };
}
