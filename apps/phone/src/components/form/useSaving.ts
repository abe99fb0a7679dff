import type { Outcome, Refusal } from "@splitter/ledger";
import { useRef, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

export interface Saving {
    submit(): void;
    refusal: Refusal | null;
}

/** `write` gets the values once every field is valid. It returns nothing if the keeper backs out of a question. */
export function useSaving<Values extends FieldValues, Result extends Outcome>(
    form: UseFormReturn<Values>,
    write: (values: Values) => Promise<Result | undefined>,
    onSaved: (result: Result) => void
): Saving {
    const [refusal, setRefusal] = useState<Refusal | null>(null);
    const busy = useRef(false);

    async function save(values: Values): Promise<void> {
        if (busy.current) return;
        busy.current = true;
        const result = await write(values);
        // After a success the form is on its way out, and stays deaf to further taps.
        busy.current = result?.ok ?? false;
        if (result?.ok) onSaved(result);
        else setRefusal(result?.refusal ?? null);
    }
    return { refusal, submit: () => void form.handleSubmit(save)() };
}
