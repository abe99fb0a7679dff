import type { Outcome, Refusal } from "@splitter/ledger";
import { useEffect, useMemo, useRef, useState } from "react";
import type { FieldValues } from "react-hook-form";
import useLatestCallback from "use-latest-callback";
import type { SchemaForm } from "./useSchemaForm";

export interface Saving {
    submit(): void;
    refusal: Refusal | null;
}

/** `write` gets the parsed values once all are valid. It returns nothing if the keeper backs out of a question. */
export function useSaving<Values extends FieldValues, Parsed, Result extends Outcome>(
    form: SchemaForm<Values, Parsed>,
    write: (input: Parsed) => Promise<Result | undefined>,
    onSaved: (result: Result) => void
): Saving {
    const [refusal, setRefusal] = useState<Refusal | null>(null);
    const busy = useRef(false);

    useEffect(() => {
        // A refusal is about the values that were sent, and goes when they change. Typing mends no storage failure.
        if (!refusal || refusal.code === "storageFailed") return undefined;
        const refused = JSON.stringify(form.getValues());
        function dropIfChanged(): void {
            if (JSON.stringify(form.getValues()) !== refused) setRefusal(null);
        }
        return form.subscribe({ formState: { values: true }, callback: dropIfChanged });
    }, [form, refusal]);

    async function save(input: Parsed): Promise<void> {
        if (busy.current) return;
        busy.current = true;
        const result = await write(input);
        // After a success the form is on its way out, and stays deaf to further taps.
        busy.current = result?.ok ?? false;
        if (result?.ok) onSaved(result);
        else setRefusal(result?.refusal ?? null);
    }
    // One function for the form's life, as every field is handed it.
    const submit = useLatestCallback(() => void form.handleSubmit(save)());
    return useMemo(() => ({ refusal, submit }), [refusal, submit]);
}
