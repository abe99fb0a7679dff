import { zodResolver } from "@hookform/resolvers/zod";
import { dequal } from "dequal/lite";
import { useEffect, useLayoutEffect, useRef } from "react";
import { type DefaultValues, type FieldPath, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import type * as z from "zod";
import { followStored } from "./followStored";

const KEEP_STATE = {
    keepErrors: true,
    keepTouched: true,
    keepSubmitCount: true,
    keepIsSubmitted: true,
    keepFieldsRef: true,
};

/** A form that holds what is typed, and hands over what its schema makes of that. */
export type SchemaForm<Values extends FieldValues, Parsed> = UseFormReturn<Values, unknown, Parsed>;

function errorsByField(schema: z.ZodType, values: FieldValues): Record<string, string> {
    const errors: Record<string, string> = {};
    for (const { path, message } of schema.safeParse(values).error?.issues ?? []) errors[path.join(".")] ??= message;
    return errors;
}

/** Every field's error is kept up to date, whichever field caused it. `Field` decides when to show it. */
export function useSchemaForm<Values extends FieldValues, Parsed>(
    schema: z.ZodType<Parsed, Values>,
    defaultValues: NoInfer<Values>
): SchemaForm<Values, Parsed> {
    const form = useForm<Values, unknown, Parsed>({
        defaultValues: defaultValues as DefaultValues<Values>,
        resolver: zodResolver(schema, undefined, { mode: "sync" }),
    });
    // An Undo can change a record while its form is open, and a save must not write the old values back.
    const stored = useRef(defaultValues);
    useLayoutEffect(() => {
        if (dequal(stored.current, defaultValues)) return;
        const values = followStored(form.getValues(), stored.current, defaultValues);
        stored.current = defaultValues;
        form.reset(defaultValues, { ...KEEP_STATE, keepValues: true });
        form.reset(values, { ...KEEP_STATE, keepDefaultValues: true });
    }, [form, defaultValues]);

    const lastErrors = useRef<Record<string, string> | null>(null);
    useEffect(() => {
        // `mode: "onChange"` would update only the field typed in, and a bare `trigger()` would redraw them all.
        function updateChangedErrors(): void {
            const [before, now] = [lastErrors.current ?? {}, errorsByField(schema, form.getValues())];
            lastErrors.current = now;
            for (const name of Object.keys({ ...before, ...now })) {
                if (before[name] !== now[name]) void form.trigger(name as FieldPath<Values>);
            }
        }
        // A form that has only just opened shows no errors, so it need not wait for a check.
        if (lastErrors.current) updateChangedErrors();
        return form.subscribe({ formState: { values: true, isSubmitted: true }, callback: updateChangedErrors });
    }, [form, schema]);
    return form;
}
