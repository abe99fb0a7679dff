import type * as z from "zod";
import { cleanText } from "../core/text";
import { obeys } from "../records/fields";

// U+2800 is the empty Braille cell.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u0080-\u009f\u2800\ufff9-\ufffc]/gu;

const visiblePart = (name: string): string => cleanText(name.replace(INVISIBLE, "")).replace(/\s+/g, " ");

/** Case and spacing do not tell names apart. Accents do: Hà and Hạ are two people. */
export const isSameName = (left: string, right: string): boolean =>
    visiblePart(left).toLowerCase() === visiblePart(right).toLowerCase();

/** For a name that is being entered. Stored names are not held to this, so that older records still read. */
export const visibleName = (field: z.ZodString): z.ZodString =>
    field.check(obeys((name) => (visiblePart(name) ? null : { code: "required" })));
