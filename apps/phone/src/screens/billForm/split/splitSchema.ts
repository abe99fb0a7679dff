import type { SplitInput, Working } from "@splitter/ledger";
import type { Locale } from "@splitter/locale";
import * as z from "zod";
import { typed, typedOrBlank } from "@/components/form/schemaParts";
import { meterSchema } from "../meterSchema";
import type { Readers } from "../values";

/** With a working, the ledger works the parts out. */
export type TypedSplit = Omit<SplitInput, "amountMinor"> & { working: Working | null };

/** Reads the given fields of the members who are included. Only the chosen split's schema is ever built. */
function rows<Shape extends z.ZodRawShape>(
    shape: () => Shape
): z.ZodType<({ memberId: string } & z.output<z.ZodObject<Shape>>)[]> {
    return z.lazy(() => {
        const row = z.discriminatedUnion("included", [
            z.object({ included: z.literal(false) }),
            z.object({ ...(shape() as z.ZodRawShape), included: z.literal(true), memberId: z.string() }),
        ]);
        return z.array(row).transform((all) => all.flatMap(({ included, ...fields }) => (included ? fields : [])));
    }) as never;
}

const worked = (working: Working): TypedSplit => ({ splitMethod: "fixed", parts: [], working });

/** Whether the parts add up belongs to no field: the editor shows it as it goes, and the ledger refuses the save. */
export function splitSchema(readers: Readers, locale: Locale): z.ZodType<TypedSplit> {
    const [percent, days] = [typed(readers.percent, locale), typed(readers.days, locale)];
    const byDays = z.discriminatedUnion("byPercent", [
        z.object({
            splitMethod: z.literal("days"),
            byPercent: z.literal(true),
            split: rows(() => ({ days, percent })),
        }),
        z.object({ splitMethod: z.literal("days"), byPercent: z.literal(false), split: rows(() => ({ days })) }),
    ]);
    return z
        .discriminatedUnion("splitMethod", [
            z.object({ splitMethod: z.literal("equal"), split: rows(() => ({ memberId: z.string() })) }),
            z.object({ splitMethod: z.literal("percent"), split: rows(() => ({ percent })) }),
            z.object({ splitMethod: z.literal("fixed"), split: rows(() => ({ fixed: typedOrBlank(readers.share) })) }),
            z.object({
                splitMethod: z.literal("subMeters"),
                split: rows(() => ({ meter: meterSchema(readers, locale) })),
            }),
            byDays,
        ])
        .transform(({ splitMethod, split }): TypedSplit => {
            if (splitMethod === "days")
                return worked({ kind: "days", parts: split.map((part) => ({ percent: null, ...part })) });
            if (splitMethod === "subMeters") {
                return worked({
                    kind: "subMeters",
                    commonUse: 0,
                    parts: split.map(({ memberId, meter }) => ({ memberId, ...meter })),
                });
            }
            const parts = split.map((row) => ({
                memberId: row.memberId,
                weight: "percent" in row ? row.percent : "fixed" in row ? (row.fixed ?? 0) : 1,
            }));
            return { splitMethod, parts, working: null };
        });
}
