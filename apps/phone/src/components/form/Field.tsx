import type { FieldReader } from "@splitter/locale";
import { type ComponentProps, memo, type ReactElement, type ReactNode, useCallback, useId } from "react";
import { type Control, type FieldPathByValue, type FieldValues, useController } from "react-hook-form";
import { Platform, StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";

export interface FieldProps<Values extends FieldValues> {
    control: Control<Values>;
    name: FieldPathByValue<Values, string>;
    label: string;
    reader: FieldReader<unknown>;
    kind?: "text" | "paragraph" | "number" | "date";
    /** The currency or unit. */
    affix?: string;
    required?: boolean;
    /** What is wrong with it in view of the other fields. */
    conflict?: string;
    /** Shows the conflict before the field has been left. */
    conflictAtOnce?: boolean;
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

function LedgerField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
    const { control, name, label, reader, kind = "text", affix, required, conflict, hint, compact } = props;
    const { t } = useLocale();
    const helpId = useId();
    const problemWith = (text: string): string | undefined =>
        reader.read(text).error ?? (required && !text.trim() ? t("refusal.required") : conflict);
    const { field, fieldState } = useController({ control, name, rules: { validate: (text) => !problemWith(text) } });
    const { ref, onBlur, onChange } = field;

    const text: string = field.value;
    const { echo, choices } = reader.read(text);
    // Half-typed text is not an error yet, and neither is a blank field until Save is pressed.
    const shown = fieldState.invalid || props.conflictAtOnce || choices || (fieldState.isTouched && text !== "");
    const error = shown ? problemWith(text) : undefined;
    const help = error ?? hint ?? (echo && echo !== text.trim() && !compact ? `= ${echo}` : "");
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

/** A text field that shows how its text was read, or why it could not be. */
export const Field = memo(LedgerField) as typeof LedgerField;

const styles = StyleSheet.create({
    compact: { height: 48 },
    help: { minHeight: 26, paddingHorizontal: 16, paddingTop: 3, paddingBottom: 7 },
    choices: { paddingBottom: 12 },
    trailing: { position: "absolute", top: 4, right: 0 },
    besideControl: { paddingRight: 40 },
});
