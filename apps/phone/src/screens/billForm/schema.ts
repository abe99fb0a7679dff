import { type BillInput, billInputSchema, type DuePeriod, periodRefusal } from "@splitter/ledger";
import type { Locale } from "@splitter/locale";
import * as z from "zod";
import { ruleUnder, typed, typedOrBlank } from "@/components/form/schemaParts";
import { meterSchema } from "./meterSchema";
import { splitSchema } from "./split/splitSchema";
import type { BillValues, Readers } from "./values";

/** Reads its own fields of the form, and gives its part of the bill. A field that is out of view is not read. */
type Section<Name extends keyof BillInput> = z.ZodType<Pick<BillInput, Name>>;

function basics(
    readers: Readers,
    locale: Locale
): Section<"categoryId" | "amountMinor" | "payerId" | "sparesCredit" | "note"> {
    return z
        .object({
            categoryId: billInputSchema.shape.categoryId,
            amount: typed(readers.money, locale),
            payerId: billInputSchema.shape.payerId,
            sparesCredit: z.boolean(),
            note: typedOrBlank(readers.note),
        })
        .transform(({ amount, ...fields }) => ({ ...fields, amountMinor: amount }));
}

function period(readers: Readers, locale: Locale): Section<keyof DuePeriod> {
    const day = typed(readers.day, locale);
    return z
        .object({ periodStart: day, periodEnd: day, dueDate: typedOrBlank(readers.day) })
        .check(
            ruleUnder("periodEnd", locale, ({ periodStart, periodEnd }) =>
                periodStart && periodEnd ? periodRefusal({ periodStart, periodEnd }) : null
            )
        );
}

/** Each section is checked whatever is wrong in the others. They are built at first use, so the form opens sooner. */
export function billFormSchema(readers: Readers, locale: Locale): z.ZodType<BillInput, BillValues> {
    const bill: z.ZodType<BillInput> = z.lazy(() =>
        basics(readers, locale)
            .and(period(readers, locale))
            .and(meterSchema(readers, locale))
            .and(splitSchema(readers, locale))
    );
    return bill as z.ZodType<BillInput, BillValues>;
}
