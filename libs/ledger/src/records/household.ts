import * as z from "zod";
import { LIMITS } from "../core/limits";
import { idField, instantField, optionalText, requiredText, wholeNumber } from "./fields";

export const householdSchema = z.object({
    id: idField,
    name: requiredText(LIMITS.householdName),
    address: optionalText(LIMITS.address),
    cycleStartDay: wholeNumber(1, LIMITS.cycleStartDay),
    cycleLength: z.enum(["monthly", "bimonthly"]),
    /** Bi-monthly cycles start in this month (January or February) and every second one after it. */
    cycleStartMonth: z.literal([1, 2]),
    createdAt: instantField,
    updatedAt: instantField,
});
export type Household = z.output<typeof householdSchema>;
