import * as z from "zod";
import { LIMITS } from "../core/limits";
import { idField, requiredText, textUpTo } from "./fields";

export const categorySchema = z.object({
    id: idField,
    name: requiredText(LIMITS.categoryName),
    unit: textUpTo(LIMITS.unit),
    icon: textUpTo(LIMITS.icon),
    color: z.string().regex(/^#([\da-f]{3}){1,2}$/i),
    builtIn: z.boolean(),
    archived: z.boolean(),
});
export type Category = z.output<typeof categorySchema>;
