import type { Bill, Member } from "../records";
import { shareOf } from "./standing";

/** Added since that bill was entered, and so not left out of it on purpose. */
export const isNewcomer = (member: Member, preceding: Bill): boolean =>
    member.createdAt > preceding.createdAt && !shareOf(preceding, member.id);

export const joinsNextBill = (member: Member, preceding: Bill): boolean =>
    shareOf(preceding, member.id) !== undefined || isNewcomer(member, preceding);
