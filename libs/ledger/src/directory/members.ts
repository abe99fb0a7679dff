import type * as z from "zod";
import { whenValid } from "../records/fields";
import { shareOf } from "../bills/standing";
import { deletedBillsIn } from "../changes/log";
import { findById } from "../core/lists";
import { accept, type Outcome, refuse, type Stamp } from "../core/outcome";
import { type Change, type Credit, type Directory, type Member, memberSchema } from "../records";
import { isSameName, visibleName } from "./names";
import { stayRefusal } from "./stays";

export const memberInputSchema = memberSchema
    .omit({ id: true, householdId: true, credit: true, archived: true, createdAt: true })
    .extend({ name: visibleName(memberSchema.shape.name) });
export type MemberInput = z.input<typeof memberInputSchema>;

/** Another member of the household with this name. That is allowed, but worth a notice. */
export function namesakeOf(
    { id, householdId, name }: Pick<Member, "id" | "householdId" | "name">,
    members: readonly Member[]
): Member | undefined {
    return members.find(
        (other) => other.id !== id && other.householdId === householdId && isSameName(other.name, name)
    );
}

export const firstRepeatedName = (names: readonly string[]): string | undefined =>
    names.find((name, index) => names.slice(index + 1).some((other) => isSameName(other, name)));

export function planMember(
    { id, householdId }: Pick<Member, "id" | "householdId">,
    input: MemberInput,
    directory: Directory,
    { now }: Stamp
): Outcome {
    if (!findById(directory.households, householdId)) return refuse({ code: "gone" });
    const member = findById(directory.members, id) ?? { id, householdId, credit: [], archived: false, createdAt: now };
    return whenValid(memberInputSchema, input, (terms) => {
        const refusal = stayRefusal(terms);
        return refusal ? refuse(refusal) : accept({ members: [{ ...member, ...terms }] });
    });
}

export function planMemberArchiving(id: string, archived: boolean, directory: Directory): Outcome {
    const member = findById(directory.members, id);
    return member ? accept({ members: [{ ...member, archived }] }) : refuse({ code: "gone" });
}

export function planMemberDeletion(
    id: string,
    billCount: number,
    credits: readonly Credit[],
    log: readonly Change[]
): Outcome {
    const deletedCredits = log.flatMap(
        ({ undoneAt, steps }) => (!undoneAt && steps[0]?.kind === "transferDeleted" && steps[0].credit) || []
    );
    if ([...credits, ...deletedCredits].some(({ memberId, holderId }) => memberId === id || holderId === id))
        return refuse({ code: "memberHasCredit" });
    if (billCount > 0) return refuse({ code: "memberInUse" });
    if (deletedBillsIn(log).some((bill) => bill.payerId === id || shareOf(bill, id)))
        return refuse({ code: "memberOnDeletedBill" });
    return accept({ deleted: { members: [id] } });
}
