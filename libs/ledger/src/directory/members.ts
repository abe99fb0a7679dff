import * as z from "zod";
import { noteField, percentField, requiredText, whenValid } from "../records/fields";
import { LIMITS } from "../core/limits";
import { findById } from "../core/lists";
import { accept, type Outcome, refuse, type Stamp } from "../core/outcome";
import type { Directory, Member } from "../records";

export const memberInputSchema = z.object({
    name: requiredText(LIMITS.memberName),
    note: noteField,
    defaultWeight: percentField,
});
export type MemberInput = z.output<typeof memberInputSchema>;

export function planMember(
    { id, householdId }: Pick<Member, "id" | "householdId">,
    input: MemberInput,
    directory: Directory,
    { now }: Stamp
): Outcome {
    if (!findById(directory.households, householdId)) return refuse({ code: "gone" });
    const member = findById(directory.members, id) ?? { id, householdId, archived: false, createdAt: now };
    return whenValid(memberInputSchema, input, (terms) => accept({ members: [{ ...member, ...terms }] }));
}

export function planMemberArchiving(id: string, archived: boolean, directory: Directory): Outcome {
    const member = findById(directory.members, id);
    return member ? accept({ members: [{ ...member, archived }] }) : refuse({ code: "gone" });
}

export function planMemberDeletion(id: string, billCount: number): Outcome {
    return billCount > 0 ? refuse({ code: "memberInUse" }) : accept({ deleted: { members: [id] } });
}
