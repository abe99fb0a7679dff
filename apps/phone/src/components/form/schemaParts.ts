import type { Refusal } from "@splitter/ledger";
import { describeRefusal, type FieldReader, type Locale } from "@splitter/locale";
import * as z from "zod";

// What a form's schema is made of. A reader turns text into a value and checks it with the ledger's field schema.

/** Leaves the field undefined, and lets the rules across fields run all the same. */
function fail(context: z.core.ParsePayload, message: string): never {
    context.issues.push({ code: "custom", input: context.value, message, continue: true });
    return undefined as never;
}

/** A field whose text must give a value. */
export function typed<Value>(
    reader: FieldReader<Value>,
    locale: Locale,
    ifBlank: Refusal = { code: "required" }
): z.ZodType<Value, string> {
    return z.transform((text: string, context) => {
        const { value, error } = reader.read(text);
        return value ?? fail(context, error ?? describeRefusal(ifBlank, locale));
    });
}

/** A field that gives null when it is left blank. */
export function typedOrBlank<Value>(reader: FieldReader<Value>): z.ZodType<Value | null, string> {
    return z.transform((text: string, context) => {
        const { value, error } = reader.read(text);
        return error ? fail(context, error) : value;
    });
}

/** A rule across fields, whose refusal stands under the named one. A field that could not be read is undefined. */
export function ruleUnder<Values>(
    name: NoInfer<keyof Values>,
    locale: Locale,
    rule: (values: NoInfer<Partial<Values>>) => Refusal | null
): z.core.CheckFn<Values> {
    return ({ value, issues }) => {
        const refusal = rule(value);
        if (!refusal) return;
        const message = describeRefusal(refusal, locale);
        issues.push({ code: "custom", input: value, path: [name], message, continue: true });
    };
}
