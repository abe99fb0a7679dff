import * as z from "zod";
import { LIMITS } from "../core/limits";
import { creditSchema } from "./credit";
import { dayField, idField, instantField, noteField, optional, percentField, requiredText } from "./fields";

export const memberSchema = z.object({
    id: idField,
    householdId: idField,
    name: requiredText(LIMITS.memberName),
    note: noteField,
    defaultWeight: percentField,
    /** Their first and last day in the household, both included. */
    movedIn: optional(dayField),
    movedOut: optional(dayField),
    /** What is left of their credit with each holder. Every write keeps it true, so a launch reads no history for it. */
    credit: z.array(creditSchema.pick({ holderId: true, amountMinor: true })).default([]),
    archived: z.boolean(),
    createdAt: instantField,
});
export type Member = z.output<typeof memberSchema>;
