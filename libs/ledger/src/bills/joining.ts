import { daysLivedIn } from "../directory/stays";
import type { Bill, Member, Period } from "../records";
import { shareOf } from "./standing";

/** Not yet added or not living there at the time of that bill, and so not left out of it on purpose. */
export const isNewcomer = (member: Member, preceding: Bill): boolean =>
    !shareOf(preceding, member.id) && (member.createdAt > preceding.createdAt || daysLivedIn(member, preceding) === 0);

/** Whether a new bill for the period takes the member in, archived or not. */
export const joinsBill = (member: Member, period: Period, preceding?: Bill): boolean =>
    daysLivedIn(member, period) > 0 &&
    (!preceding || shareOf(preceding, member.id) !== undefined || isNewcomer(member, preceding));
