import type { View } from "react-native";

export interface FocusLoan {
    /** Moves the focus to the dialog on this stage, unless one of its fields has taken it. */
    lendTo(stage: View | null): void;
    giveBack(): void;
}

/** A phone's screen reader follows a dialog by itself. In a browser, whoever uses the keyboard must keep their place. */
export const borrowKeyboardFocus = (): FocusLoan | undefined => undefined;

/** Whether a key, and not a press, moved the focus last. */
export const keyboardHasFocus = (): boolean => false;
