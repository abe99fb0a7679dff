import { type Day, type DayRange, periodRefusal } from "@splitter/ledger";
import { dayReader, type FieldReader, type Locale } from "@splitter/locale";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { useLocale } from "@/hooks/locale";
import { ruleUnder, typedOrBlank } from "./schemaParts";
import { type SchemaForm, useSchemaForm } from "./useSchemaForm";

type RangeTexts = Record<keyof DayRange, string>;
export type RangeForm = SchemaForm<RangeTexts, DayRange>;

type RangeReaders = Record<keyof DayRange, FieldReader<Day>>;

/** An end typed without a year is the one nearest to the other end. */
function rangeReaders(locale: Locale, texts: RangeTexts): RangeReaders {
    const from = dayReader(locale, dayReader(locale).read(texts.to).value);
    return { from, to: dayReader(locale, from.read(texts.from).value) };
}

/** Either end may be left open. */
function rangeSchema(locale: Locale): z.ZodType<DayRange, RangeTexts> {
    function inFull(texts: RangeTexts): RangeTexts {
        const { from, to } = rangeReaders(locale, texts);
        return { from: from.read(texts.from).echo ?? texts.from, to: to.read(texts.to).echo ?? texts.to };
    }
    const day = typedOrBlank(dayReader(locale));
    const range = z
        .object({ from: day, to: day })
        .check(
            ruleUnder("to", locale, ({ from, to }) =>
                from && to ? periodRefusal({ periodStart: from, periodEnd: to }) : null
            )
        );
    return z.transform(inFull).pipe(range);
}

export function useRangeForm({ from, to }: DayRange): RangeForm {
    const locale = useLocale();
    const { write } = dayReader(locale);
    const schema = useMemo(() => rangeSchema(locale), [locale]);
    return useSchemaForm(schema, { from: write(from), to: write(to) });
}

function useRangeTexts({ control }: RangeForm): RangeTexts {
    const [from, to] = useWatch({ control, name: ["from", "to"] });
    return { from, to };
}

export const useRangeReaders = (form: RangeForm): RangeReaders => rangeReaders(useLocale(), useRangeTexts(form));

/** The range as far as it can be read, while it is being typed. */
export function useTypedRange(form: RangeForm): DayRange {
    const texts = useRangeTexts(form);
    const { from, to } = rangeReaders(useLocale(), texts);
    return { from: from.read(texts.from).value, to: to.read(texts.to).value };
}
