import * as z from "zod";
import { whenValid } from "../records/fields";
import { findById } from "../core/lists";
import { accept, type Outcome, type Stamp } from "../core/outcome";
import { type Directory, householdSchema, type Member } from "../records";
import { memberInputSchema } from "./members";
import { visibleName } from "./names";

export const householdInputSchema = householdSchema
    .omit({ id: true, dismissals: true, createdAt: true, updatedAt: true })
    .extend({ name: visibleName(householdSchema.shape.name) });
export type HouseholdInput = z.output<typeof householdInputSchema>;

/** What is saved in the same write as a household's own terms. */
export interface HouseholdExtras {
    /** Of members to add, in order. */
    memberNames?: readonly string[];
    /** Ids of dismissed categories whose bills home should ask for again. */
    askAgain?: readonly string[];
}

const memberNamesSchema = z.array(memberInputSchema.shape.name);

export function planHousehold(
    id: string,
    input: HouseholdInput,
    directory: Directory,
    { now, newId }: Stamp,
    { memberNames = [], askAgain = [] }: HouseholdExtras = {}
): Outcome {
    const stored = findById(directory.households, id);
    const createdAt = stored?.createdAt ?? now;
    const dismissals = stored?.dismissals.filter(({ categoryId }) => !askAgain.includes(categoryId)) ?? [];
    const memberNamed = (name: string): Member => ({
        id: newId(),
        householdId: id,
        name,
        note: null,
        defaultWeight: 0,
        movedIn: null,
        movedOut: null,
        credit: [],
        archived: false,
        createdAt: now,
    });
    return whenValid(householdInputSchema, input, (terms) =>
        whenValid(memberNamesSchema, memberNames, (names) =>
            accept({
                households: [{ ...stored, ...terms, id, dismissals, createdAt, updatedAt: now }],
                members: names.map(memberNamed),
            })
        )
    );
}
