import * as z from "zod";
import { LIMITS } from "../core/limits";
import {
    dayField,
    idField,
    instantField,
    noteField,
    optional,
    optionalText,
    requiredText,
    wholeNumber,
} from "./fields";

export const householdSchema = z.object({
    id: idField,
    name: requiredText(LIMITS.householdName),
    address: optionalText(LIMITS.address),
    cycleStartDay: wholeNumber(1, LIMITS.cycleStartDay),
    cycleLength: z.enum(["monthly", "bimonthly"]),
    /** Bi-monthly cycles start in this month (January or February) and every second one after it. */
    cycleStartMonth: z.literal([1, 2]),
    /** Printed on each member's request to pay. */
    howToPay: noteField,
    /** The bills that home should not ask for: those of a category up to a day, or for good. */
    dismissals: z.array(z.object({ categoryId: idField, through: optional(dayField) })).default([]),
    createdAt: instantField,
    updatedAt: instantField,
});
export type Household = z.output<typeof householdSchema>;
