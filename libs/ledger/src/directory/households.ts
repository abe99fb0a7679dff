import type * as z from "zod";
import { whenValid } from "../records/fields";

import { findById } from "../core/lists";
import { accept, type Outcome, type Stamp } from "../core/outcome";
import { type Directory, householdSchema } from "../records";
import { visibleName } from "./names";

export const householdInputSchema = householdSchema
    .omit({ id: true, dismissals: true, createdAt: true, updatedAt: true })
    .extend({ name: visibleName(householdSchema.shape.name) });
export type HouseholdInput = z.output<typeof householdInputSchema>;

export function planHousehold(id: string, input: HouseholdInput, directory: Directory, { now }: Stamp): Outcome {
    const stored = findById(directory.households, id) ?? { id, dismissals: [], createdAt: now };
    return whenValid(householdInputSchema, input, (terms) =>
        accept({ households: [{ ...stored, ...terms, updatedAt: now }] })
    );
}
