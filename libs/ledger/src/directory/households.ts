import * as z from "zod";
import { optionalText, requiredText, whenValid, wholeNumber } from "../records/fields";
import { LIMITS } from "../core/limits";
import { findById } from "../core/lists";
import { accept, type Outcome, type Stamp } from "../core/outcome";
import type { Directory } from "../records";

export const householdInputSchema = z.object({
    name: requiredText(LIMITS.householdName),
    address: optionalText(LIMITS.address),
    cycleStartDay: wholeNumber(1, LIMITS.cycleStartDay),
    cycleLength: z.enum(["monthly", "bimonthly"]),
    cycleStartMonth: z.literal([1, 2]),
});
export type HouseholdInput = z.output<typeof householdInputSchema>;

export function planHousehold(id: string, input: HouseholdInput, directory: Directory, { now }: Stamp): Outcome {
    const createdAt = findById(directory.households, id)?.createdAt ?? now;
    return whenValid(householdInputSchema, input, (terms) =>
        accept({ households: [{ id, ...terms, createdAt, updatedAt: now }] })
    );
}
