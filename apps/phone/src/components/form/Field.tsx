import type { FieldReader } from "@splitter/locale";
import { memo, type ReactElement, type ReactNode, use, useId, useImperativeHandle, useRef, useState } from "react";
import { type Control, type FieldPathByValue, type FieldValues, useController } from "react-hook-form";
import { Platform, StyleSheet, type TextInput, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { EnterContext } from "./enterKey";
import { SumKeys, SumKeysToggle } from "./SumKeys";
import { TextBox } from "./TextBox";
import { useSumKeys } from "./useSumKeys";

export interface FieldProps<Values extends FieldValues, Parsed> {
    control: Control<Values, unknown, Parsed>;
    name: FieldPathByValue<Values, string>;
    label: string;
    /** For screen readers, where the label alone does not say whose it is. */
    fullLabel?: string;
    reader: FieldReader<unknown>;
    kind?: "text" | "paragraph" | "number" | "date";
    /** The currency or unit. */
    affix?: string;
    /** The text can be read, but looks like the start of something longer. */
    unfinished?: boolean;
    hint?: string;
    /** For a row in a list, where the label is only read out. */
    compact?: boolean;
    large?: boolean;
    autoFocus?: boolean;
    /** Makes the keyboard's return key "Next". */
    onNext?: () => void;
    onTyped?: (text: string) => void;
    /** A control inside the right edge of a field that takes no sums. */
    trailing?: ReactNode;
    /** Places a box that is too narrow for a sentence. Its help then runs under the whole row. */
    inRow?: (box: ReactElement) => ReactElement;
}

function LedgerField<Values extends FieldValues, Parsed>(props: FieldProps<Values, Parsed>): ReactElement {
    const { control, name, label, reader, kind = "text", affix, unfinished, hint, compact, inRow } = props;
    const onEnter = use(EnterContext);
    const helpId = useId();
    const { field, fieldState, formState } = useController({ control, name });
    const { ref, onBlur, onChange } = field;
    const { isTouched, error: problem } = fieldState;
    const [savesBeforeShown] = useState(formState.submitCount);

    const text: string = field.value;
    const { value, echo, choices, isSum, error: unreadable } = reader.read(text);
    // Half-typed text is not an error yet, and neither is a blank field until Save is pressed.
    const isFinished = (value !== null && !unfinished) || choices || (isTouched && text !== "");
    const error = isFinished || formState.submitCount > savesBeforeShown ? problem?.message : undefined;
    useAnnouncement(error && `${label}: ${error}`, formState.submitCount);
    const result = echo && (inRow ? `${label} = ${echo}` : `= ${echo}`);
    // What a sum lacks is said while it is typed, so that leaving the field changes only the line's colour.
    const fault = isSum ? (error ?? unreadable) : error;
    const namedFault = fault && inRow && fault === unreadable ? `${label}: ${fault}` : fault;
    const lines = error && !isSum ? [namedFault] : [result, namedFault ?? hint];
    const help = lines.filter(Boolean).join("\n");
    const type = useLatestCallback((typed: string) => {
        onChange(typed);
        props.onTyped?.(typed);
    });
    const input = useRef<TextInput>(null);
    useImperativeHandle(ref, () => input.current, []);
    const sum = useSumKeys(input, text, type);
    const leave = useLatestCallback(() => {
        sum.leave();
        onBlur();
    });
    const offersSum = reader.takesSums && sum.focused;
    const box = (
        <TextBox
            {...(reader.takesSums && sum.inputProps)}
            ref={input}
            value={text}
            onChangeText={type}
            onBlur={leave}
            label={compact ? undefined : label}
            aria-label={props.fullLabel ?? label}
            aria-describedby={helpId}
            accessibilityHint={help}
            invalid={Boolean(error)}
            inputMode={kind === "number" ? "decimal" : "text"}
            multiline={kind === "paragraph"}
            selectTextOnFocus={(kind === "number" && !sum.open) || kind === "date"}
            autoCorrect={kind === "paragraph"}
            autoComplete="off"
            autoFocus={props.autoFocus}
            affix={compact && offersSum ? undefined : affix}
            large={props.large}
            trailing={offersSum ? <SumKeysToggle open={sum.open} onPress={sum.toggle} /> : props.trailing}
            enterKeyHint={props.onNext && "next"}
            submitBehavior={props.onNext && "submit"}
            onSubmitEditing={props.onNext ?? (Platform.OS === "web" && kind !== "paragraph" ? onEnter : undefined)}
        />
    );

    return (
        <View>
            {inRow ? inRow(box) : box}
            {sum.open && <SumKeys onKey={sum.insert} />}
            <Text
                nativeID={helpId}
                role={error ? "alert" : undefined}
                variant="caption"
                tone={error ? "danger" : "muted"}
                style={help ? styles.help : !compact && !inRow && styles.space}
            >
                {help}
            </Text>
            {choices && (
                <View style={[layout.wrap, styles.choices]}>
                    {choices.map((choice) => (
                        <Button key={choice} look="tonal" label={choice} onPress={() => type(choice)} />
                    ))}
                </View>
            )}
        </View>
    );
}

/** A text field that shows how its text was read, or what the form's schema has against it. */
export const Field = memo(LedgerField) as typeof LedgerField;

const styles = StyleSheet.create({
    help: { paddingHorizontal: 12, paddingTop: 3, paddingBottom: 7 },
    space: { height: 12 },
    choices: { paddingBottom: 12 },
});
