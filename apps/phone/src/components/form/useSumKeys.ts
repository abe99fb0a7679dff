import { type RefObject, useMemo, useRef, useState } from "react";
import type { TextInput, TextInputProps } from "react-native";

interface SumTyping {
    focused: boolean;
    /** Outlasts the focus: closing then would move whatever is being pressed below. */
    open: boolean;
    inputProps: Pick<TextInputProps, "selection" | "onSelectionChange" | "onFocus" | "onChange">;
    toggle: () => void;
    insert: (sign: string) => void;
    leave: () => void;
}

/** Types an operator at the caret. Selected text is kept, as a field selects its whole amount on focus. */
export function useSumKeys(input: RefObject<TextInput | null>, text: string, type: (text: string) => void): SumTyping {
    const [focused, setFocused] = useState(false);
    const [open, setOpen] = useState(false);
    const [wanted, setWanted] = useState<TextInputProps["selection"]>();
    const selected = useRef<TextInputProps["selection"]>(undefined);
    const inputProps = useMemo(
        (): SumTyping["inputProps"] => ({
            selection: wanted,
            onFocus: () => setFocused(true),
            onChange: () => setWanted(undefined),
            onSelectionChange({ nativeEvent }) {
                selected.current = nativeEvent.selection;
                setWanted(undefined);
            },
        }),
        [wanted]
    );
    return {
        focused,
        open,
        inputProps,
        toggle: () => setOpen(!open),
        insert(sign) {
            const selection = focused ? selected.current : undefined;
            const at = (sign === "(" ? selection?.start : selection?.end) ?? text.length;
            const upToCaret = text.slice(0, at) + sign;
            input.current?.focus();
            type(upToCaret + text.slice(at));
            selected.current = { start: upToCaret.length, end: upToCaret.length };
            setWanted(selected.current);
        },
        leave: () => setFocused(false),
    };
}
