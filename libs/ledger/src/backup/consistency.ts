import { attachmentsIn } from "../attachments/inventory";
import { billRefusal } from "../bills/billRules";
import { billIdOf, idsWithin, returningIds } from "../changes/log";
import { findById } from "../core/lists";
import { countCredit, creditWith } from "../payments/credit";
import { evenedSetOffs } from "../payments/setOffs";
import type { Refusal } from "../core/outcome";
import type { Snapshot } from "../records";
import { REFERENCES, TABLE_NAMES, type TableName, type Tables } from "../records/tables";
import { InvalidBackup } from "./faults";

/** No id stands twice in a table, and each reference leads to a row. */
export function checkReferences(tables: Tables): void {
    const known = new Map<TableName, Set<unknown>>();
    for (const table of TABLE_NAMES) {
        const ids = new Set<unknown>();
        const references = Object.entries(REFERENCES[table]).map(([field, parent]) => ({
            field,
            parentIds: known.get(parent)!,
            /** Neighbouring rows mostly have the same parent. */
            lastId: null as unknown,
        }));
        tables[table].forEach((row: Record<string, unknown>, index) => {
            ids.add(row["id"]);
            if (ids.size === index) throw new InvalidBackup({ code: "repeatedId", table, row: index + 1 });
            for (const reference of references) {
                const { field, parentIds, lastId } = reference;
                const id = row[field];
                reference.lastId = id;
                if (id === null || id === lastId || parentIds.has(id)) continue;
                throw new InvalidBackup({ code: "orphan", table, row: index + 1, field });
            }
        });
        known.set(table, ids);
    }
}

function checkRow(table: TableName, index: number, refusal: Refusal | null): void {
    if (refusal) throw new InvalidBackup({ code: "badRow", table, row: index + 1, field: "", refusal });
}

function checkBills({ bills, members }: Snapshot): void {
    const homes = new Map(members.map((member) => [member.id, member.householdId]));
    bills.forEach((bill, index) => {
        const foreign =
            (bill.payerId && homes.get(bill.payerId) !== bill.householdId) ||
            bill.shares.some((share) => homes.get(share.memberId) !== bill.householdId);
        checkRow("bills", index, foreign ? { code: "foreignMember" } : billRefusal(bill));
    });
}

/** Each member's credit is what was kept, less what was used and paid back, and each set-off has two equal sides. */
function checkCredit(snapshot: Snapshot): void {
    const { members, credits, bills } = snapshot;
    credits.forEach(({ householdId, memberId, holderId }, index) => {
        const foreign = [memberId, holderId ?? memberId].some(
            (id) => findById(members, id)?.householdId !== householdId
        );
        checkRow("credits", index, foreign || holderId === memberId ? { code: "foreignMember" } : null);
    });
    const counted = [...countCredit(snapshot).values()].filter(({ amountMinor }) => amountMinor !== 0);
    members.forEach((member, index) => {
        const theirs = counted.filter(({ memberId }) => memberId === member.id);
        const addsUp =
            theirs.length === member.credit.length &&
            theirs.every(({ creditorId, amountMinor }) => creditWith(member, creditorId) === amountMinor);
        checkRow("members", index, addsUp ? null : { code: "creditMiscounted" });
    });
    const [uneven] = evenedSetOffs(bills);
    if (uneven) checkRow("bills", bills.indexOf(uneven.bill), { code: "setOffUneven" });
}

/** A deleted bill must be as sound as a live one, and nothing that can come back may share an id with anything else. */
function checkChanges({ bills, changes }: Snapshot): void {
    const returning = new Map<string, number>();
    function checkFree(id: string): void {
        const row = returning.get(id);
        if (row) throw new InvalidBackup({ code: "repeatedId", table: "changes", row });
    }
    changes.forEach(({ householdId, undoneAt, steps }, index) => {
        for (const { bill, billId } of steps.filter((step) => step.kind === "billDeleted")) {
            const matches = bill.id === billId && bill.householdId === householdId;
            checkRow("changes", index, matches ? billRefusal(bill) : { code: "malformed" });
        }
        for (const { meterReading, readingId } of steps.filter((step) => step.kind === "readingDeleted")) {
            const matches = meterReading.id === readingId && meterReading.householdId === householdId;
            checkRow("changes", index, matches ? null : { code: "malformed" });
        }
        for (const id of undoneAt ? [] : steps.filter(billIdOf).flatMap(returningIds)) {
            checkFree(id);
            returning.set(id, index + 1);
        }
    });
    if (returning.size > 0) for (const bill of bills) idsWithin(bill).forEach(checkFree);
}

/** Two attachments with one id would share their bytes, and erasing one would empty the other. */
function checkAttachments(snapshot: Snapshot): void {
    const ids = new Set<string>();
    attachmentsIn(snapshot).forEach(({ id, name }, index) => {
        if (ids.add(id).size === index) throw new InvalidBackup({ code: "fileRepeated", name });
    });
}

/** What must hold between rows that are each well formed. The tables and the snapshot hold the same records. */
export function checkConsistency(tables: Tables, snapshot: Snapshot): void {
    checkReferences(tables);
    checkBills(snapshot);
    checkCredit(snapshot);
    checkChanges(snapshot);
    checkAttachments(snapshot);
}
