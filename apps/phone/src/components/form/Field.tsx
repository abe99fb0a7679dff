import type { FieldReader } from "@splitter/locale";
import { type ComponentProps, memo, type ReactElement, type ReactNode, useCallback, useId, useState } from "react";
import { type Control, type FieldPathByValue, type FieldValues, useController } from "react-hook-form";
import { Platform, StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export interface FieldProps<Values extends FieldValues, Parsed> {
    control: Control<Values, unknown, Parsed>;
    name: FieldPathByValue<Values, string>;
    label: string;
    reader: FieldReader<unknown>;
    kind?: "text" | "paragraph" | "number" | "date";
    /** The currency or unit. */
    affix?: string;
    /** The text can be read, but looks like the start of something longer. */
    unfinished?: boolean;
    hint?: string;
    /** For a row in a list, where the label is only read out. */
    compact?: boolean;
    autoFocus?: boolean;
    onTyped?: (text: string) => void;
    /** A control inside the field's right edge. */
    trailing?: ReactNode;
}

/** On a phone a multiline field does this by itself. */
const GROWS_WITH_TEXT = Platform.select<object>({ web: { fieldSizing: "content" } });

// Paper's input is the dearest part of a form, and most changes to a form's state leave it as it was.
const Input = memo(function Input({
    affix,
    ...props
}: ComponentProps<typeof TextInput> & { affix?: string }): ReactElement {
    return <TextInput {...props} right={affix ? <TextInput.Affix text={affix} /> : undefined} />;
});

function LedgerField<Values extends FieldValues, Parsed>(props: FieldProps<Values, Parsed>): ReactElement {
    const { control, name, label, reader, kind = "text", affix, unfinished, hint, compact } = props;
    const helpId = useId();
    const { field, fieldState, formState } = useController({ control, name });
    const { ref, onBlur, onChange } = field;
    const { isTouched, error: problem } = fieldState;
    const [savesBeforeShown] = useState(formState.submitCount);

    const text: string = field.value;
    const { value, echo, choices } = reader.read(text);
    // Half-typed text is not an error yet, and neither is a blank field until Save is pressed.
    const isFinished = (value !== null && !unfinished) || choices || (isTouched && text !== "");
    const error = isFinished || formState.submitCount > savesBeforeShown ? problem?.message : undefined;
    useAnnouncement(error && `${label}: ${error}`, formState.submitCount);
    const help = error ?? [echo && `= ${echo}`, hint].filter(Boolean).join("\n");
    const { onTyped } = props;
    const type = useCallback(
        (typed: string) => {
            onChange(typed);
            onTyped?.(typed);
        },
        [onChange, onTyped]
    );

    return (
        <View>
            <Input
                ref={ref}
                value={text}
                onChangeText={type}
                onBlur={onBlur}
                label={compact ? undefined : label}
                aria-label={label}
                aria-invalid={Boolean(error)}
                aria-describedby={helpId}
                accessibilityHint={help}
                error={Boolean(error)}
                inputMode={kind === "number" ? "decimal" : "text"}
                multiline={kind === "paragraph"}
                selectTextOnFocus={kind === "number" || kind === "date"}
                autoCorrect={kind === "paragraph"}
                autoComplete="off"
                autoFocus={props.autoFocus}
                affix={affix}
                style={compact && styles.compact}
                contentStyle={
                    kind === "paragraph" ? GROWS_WITH_TEXT : props.trailing ? styles.besideControl : undefined
                }
            />
            {props.trailing ? <View style={styles.trailing}>{props.trailing}</View> : null}
            <Text
                nativeID={helpId}
                role={error ? "alert" : undefined}
                variant="caption"
                tone={error ? "danger" : "muted"}
                style={!compact && styles.help}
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
    compact: { height: 48 },
    help: { minHeight: 26, paddingHorizontal: 16, paddingTop: 3, paddingBottom: 7 },
    choices: { paddingBottom: 12 },
    trailing: { position: "absolute", top: 4, right: 0 },
    besideControl: { paddingRight: 40 },
});
