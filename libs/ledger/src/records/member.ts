import * as z from "zod";
import { LIMITS } from "../core/limits";
import { idField, instantField, noteField, percentField, requiredText } from "./fields";

export const memberSchema = z.object({
    id: idField,
    householdId: idField,
    name: requiredText(LIMITS.memberName),
    note: noteField,
    defaultWeight: percentField,
    archived: z.boolean(),
    createdAt: instantField,
});
export type Member = z.output<typeof memberSchema>;
