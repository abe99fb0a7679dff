import * as z from "zod";
import { LIMITS } from "../core/limits";
import { idField, optional, percentField, readingField, wholeNumber } from "./fields";
import { readingsSchema } from "./readings";

export const daysField = wholeNumber(0, 366 * (LIMITS.lastYear - LIMITS.firstYear + 1));

/** How a fixed split was worked out, so that it can be explained and done again. It has a part for each share. */
export const workingSchema = z.discriminatedUnion("kind", [
    z.object({
        kind: z.literal("days"),
        parts: z.array(z.object({ memberId: idField, days: daysField, percent: optional(percentField) })),
    }),
    z.object({
        kind: z.literal("subMeters"),
        parts: z.array(
            z.object({ memberId: idField, readings: optional(readingsSchema), statedUse: optional(readingField) })
        ),
        /** What the main meter counted beyond the parts, when the bill was split. */
        commonUse: readingField.default(0),
    }),
]);
export type Working = z.output<typeof workingSchema>;
