import { type DayRange, periodRefusal } from "@splitter/ledger";
import { dayReader, type Locale } from "@splitter/locale";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { useLocale } from "@/hooks/locale";
import { ruleUnder, typedOrBlank } from "./schemaParts";
import { type SchemaForm, useSchemaForm } from "./useSchemaForm";

type RangeTexts = Record<keyof DayRange, string>;
export type RangeForm = SchemaForm<RangeTexts, DayRange>;

/** Either end may be left open. */
function rangeSchema(locale: Locale): z.ZodType<DayRange, RangeTexts> {
    const day = typedOrBlank(dayReader(locale));
    return z
        .object({ from: day, to: day })
        .check(
            ruleUnder("to", locale, ({ from, to }) =>
                from && to ? periodRefusal({ periodStart: from, periodEnd: to }) : null
            )
        );
}

export function useRangeForm({ from, to }: DayRange): RangeForm {
    const locale = useLocale();
    const { write } = dayReader(locale);
    const schema = useMemo(() => rangeSchema(locale), [locale]);
    return useSchemaForm(schema, { from: write(from), to: write(to) });
}

/** The range as far as it can be read, while it is being typed. */
export function useTypedRange({ control }: RangeForm): DayRange {
    const { read } = dayReader(useLocale());
    const [from, to] = useWatch({ control, name: ["from", "to"] });
    return { from: read(from).value, to: read(to).value };
}
