import {
    type BillInput,
    billInputSchema,
    type DuePeriod,
    periodRefusal,
    type SplitMethod,
    type SplitPart,
} from "@splitter/ledger";
import type { Locale } from "@splitter/locale";
import * as z from "zod";
import { ruleUnder, typed, typedOrBlank } from "@/components/form/schemaParts";
import { meterSchema } from "./meterSchema";
import type { BillValues, Readers } from "./values";

/** Reads its own fields of the form, and gives its part of the bill. A field that is out of view is not read. */
type Section<Name extends keyof BillInput> = z.ZodType<Pick<BillInput, Name>>;

function basics(readers: Readers, locale: Locale): Section<"categoryId" | "amountMinor" | "note"> {
    return z
        .object({
            categoryId: billInputSchema.shape.categoryId,
            amount: typed(readers.money, locale),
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

type SplitBy = z.ZodObject<{ splitMethod: z.ZodLiteral<SplitMethod>; split: z.ZodType<(SplitPart | null)[]> }>;

/** Whether the parts add up belongs to no field: the editor shows it as it goes, and the ledger refuses the save. */
function split(readers: Readers, locale: Locale): Section<"splitMethod" | "parts"> {
    const member = { included: z.literal(true), memberId: z.string() };
    const leftOut = z.object({ included: z.literal(false) }).transform(() => null);
    const rows = {
        equal: z.object(member).transform(({ memberId }) => ({ memberId, weight: 1 })),
        percent: z
            .object({ ...member, percent: typed(readers.percent, locale) })
            .transform(({ memberId, percent }) => ({ memberId, weight: percent })),
        fixed: z
            .object({ ...member, fixed: typedOrBlank(readers.share) })
            .transform(({ memberId, fixed }) => ({ memberId, weight: fixed ?? 0 })),
    };
    const by = (method: SplitMethod): SplitBy =>
        z.object({
            splitMethod: z.literal(method),
            split: z.array(z.discriminatedUnion("included", [leftOut, rows[method]])),
        });
    return z.discriminatedUnion("splitMethod", [by("equal"), by("percent"), by("fixed")]).transform((values) => ({
        splitMethod: values.splitMethod,
        parts: values.split.filter((part) => part !== null),
    }));
}

/** Each section is checked whatever is wrong in the others. They are built at first use, so the form opens sooner. */
export function billFormSchema(readers: Readers, locale: Locale): z.ZodType<BillInput, BillValues> {
    const bill: z.ZodType<BillInput> = z.lazy(() =>
        basics(readers, locale)
            .and(period(readers, locale))
            .and(meterSchema(readers, locale))
            .and(split(readers, locale))
    );
    return bill as z.ZodType<BillInput, BillValues>;
}
