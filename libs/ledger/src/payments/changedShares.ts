import { dequal } from "dequal/lite";
import type { Bill, Share } from "../records";

const termsOf = (bill: Bill): Bill => ({ ...bill, shares: bill.shares.map((share) => ({ ...share, payments: [] })) });

/** The shares whose payments are not as before. Null if anything else about the bill differs too. */
export function sharesWithOtherPayments(before: Bill, bill: Bill): Share[] | null {
    if (!dequal(termsOf(before), termsOf(bill))) return null;
    return bill.shares.filter(({ payments }, at) => !dequal(payments, before.shares[at]!.payments));
}
