import type { Bill, Instant, RecordLists, Settings, StoredFile } from "../records";
import type { StorageFailure } from "./storageFailure";

export interface Overpayment {
    memberId: string;
    paidMinor: number;
    shareMinor: number;
}

export type Refusal =
    | {
          code:
              | "required"
              | "malformed"
              | "notPositive"
              | "amountTooLarge"
              | "readingTooLarge"
              | "percentTooLarge"
              | "dateShape"
              | "impossibleDate"
              | "yearOutOfRange"
              | "periodOrder"
              | "bothReadings"
              | "readingOrder"
              | "noMembers"
              | "memberTwice"
              | "sharesMissAmount"
              | "foreignMember"
              | "archivedMember"
              | "archivedCategory"
              | "memberInUse"
              | "categoryInUse"
              | "categoryNameTaken"
              | "memberOnDeletedBill"
              | "categoryOnDeletedBill"
              | "idTaken"
              | "transferTooLarge"
              | "notMoney"
              | "ownShare"
              | "payerChanged"
              | "creditPaidBack"
              | "memberHasCredit"
              | "creditMiscounted"
              | "setOffUneven"
              | "stayOrder"
              | "noDays"
              | "noUse"
              | "paidSince"
              | "gone"
              | "billGone"
              | "categoryGone"
              | "readingGone"
              | "categoryHasReadings"
              | "changedMeanwhile"
              | "notLatestEdit"
              | "alreadyUndone";
      }
    | StorageFailure
    | { code: "useDiffers"; use: number }
    | { code: "tooLong" | "tooManyFiles" | "tooManyDays"; max: number }
    | { code: "outOfRange"; min: number; max: number }
    | { code: "percentTotal"; total: number }
    | { code: "fixedTotal"; leftMinor: number }
    | { code: "moreThanDue" | "moreThanCredit"; dueMinor: number }
    | { code: "overpaid"; members: Overpayment[] }
    | { code: "memberGone" | "notOnBill"; name: string };

/** What one transaction stores. Deleting a household also deletes all that belongs to it. */
export interface Writes extends Partial<RecordLists> {
    settings?: Settings;
    files?: StoredFile[];
    /** The bills that are rewritten or deleted, as read in the same turn. Only what differs from them is stored and summed. */
    replacedBills?: Bill[];
    deleted?: Partial<Record<keyof RecordLists | "files", string[]>>;
}

export type Outcome = { ok: true; writes: Writes } | { ok: false; refusal: Refusal };

/** The clock and the id source, which the rules are handed so that they stay pure. */
export interface Stamp {
    now: Instant;
    newId: () => string;
}

export const accept = (writes: Writes): Outcome => ({ ok: true, writes });
export const refuse = (refusal: Refusal): Outcome => ({ ok: false, refusal });

/** Both sets of writes as one. Where both store a record, the second wins. */
export function combineWrites(first: Writes, second: Writes): Writes {
    const { settings: _settings, deleted, ...lists } = second;
    const combined: Writes = { ...first, ...second };
    for (const name of Object.keys(lists) as (keyof RecordLists)[]) {
        const records = [...(first[name] ?? []), ...(second[name] ?? [])];
        combined[name] = [...new Map(records.map((record) => [record.id, record])).values()] as never;
    }
    if (deleted) combined.deleted = { ...first.deleted };
    for (const [name, ids] of Object.entries(deleted ?? {}) as [keyof RecordLists, string[]][]) {
        combined.deleted = { ...combined.deleted, [name]: [...(first.deleted?.[name] ?? []), ...ids] };
    }
    return combined;
}
