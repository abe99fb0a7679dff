import type { ReactElement } from "react";
import { Chip } from "./Chip";
import { useLocale } from "@/hooks/locale";
import { type Answer, useQuestions } from "./Questions";

interface Props<Value> {
    name: string;
    options: readonly Answer<Value>[];
    /** Undefined is "All", or whatever `defaultLabel` calls it. */
    value: Value | undefined;
    defaultLabel?: string;
    onChange: (value: Value | undefined) => void;
}

/** A filter chip that opens its choices. */
export function ChoiceChip<Value>({ name, options, value, defaultLabel, onChange }: Props<Value>): ReactElement {
    const { t } = useLocale();
    const { ask } = useQuestions();
    const chosen = options.find((option) => option.value === value);
    async function choose(): Promise<void> {
        const answers = [{ value: undefined, label: defaultLabel ?? t("common.all") }, ...options];
        const answer = await ask<Value | undefined>({ title: name, answers, form: { chosen: value } });
        if (answer) onChange(answer.value);
    }
    return <Chip chooses={name} label={chosen?.label ?? name} active={value !== undefined} onPress={choose} />;
}
