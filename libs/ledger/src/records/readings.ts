import * as z from "zod";
import { optional, readingField } from "./fields";

const readingPairSchema = z.object({ previous: readingField, current: readingField });
export type ReadingPair = z.output<typeof readingPairSchema>;

export const readingsSchema = readingPairSchema.extend({
    estimated: z.boolean(),
    /** The last stretch of a meter that was replaced or rolled over during the period. */
    oldMeter: optional(readingPairSchema),
});
export type Readings = z.output<typeof readingsSchema>;
