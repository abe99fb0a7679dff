import { billRefusal } from "../bills/billRules";
import type { Bill, Change, Directory } from "../records";
import type { FlatBill, FlatPayment, FlatShare } from "../records/tables";
import { type BackupTable, InvalidBackup } from "./faults";

interface FileTables extends Directory {
    bills: FlatBill[];
    shares: Omit<FlatShare, "status">[];
    payments: FlatPayment[];
    changes: Change[];
}

function idsOf(table: BackupTable, rows: readonly { id: string }[]): Set<string> {
    const ids = new Set<string>();
    rows.forEach(({ id }, index) => {
        if (ids.add(id).size === index) throw new InvalidBackup({ code: "repeatedId", table, row: index + 1 });
    });
    return ids;
}

function checkParents<Field extends string>(
    table: BackupTable,
    rows: readonly Record<NoInfer<Field>, string>[],
    field: Field,
    parents: ReadonlySet<string>
): void {
    const index = rows.findIndex((row) => !parents.has(row[field]));
    if (index >= 0) throw new InvalidBackup({ code: "orphan", table, row: index + 1, field });
}

export function checkReferences(tables: FileTables): void {
    const households = idsOf("households", tables.households);
    idsOf("payments", tables.payments);
    idsOf("changes", tables.changes);
    checkParents("members", tables.members, "householdId", households);
    checkParents("bills", tables.bills, "householdId", households);
    checkParents("bills", tables.bills, "categoryId", idsOf("categories", tables.categories));
    checkParents("shares", tables.shares, "billId", idsOf("bills", tables.bills));
    checkParents("shares", tables.shares, "memberId", idsOf("members", tables.members));
    checkParents("payments", tables.payments, "shareId", idsOf("shares", tables.shares));
    checkParents("changes", tables.changes, "householdId", households);
}

export function checkBills(bills: readonly Bill[], { members, changes }: FileTables): void {
    const homes = new Map(members.map((member) => [member.id, member.householdId]));
    bills.forEach((bill, index) => {
        const foreign = bill.shares.some((share) => homes.get(share.memberId) !== bill.householdId);
        const refusal = foreign ? ({ code: "foreignMember" } as const) : billRefusal(bill);
        if (refusal) throw new InvalidBackup({ code: "badRow", table: "bills", row: index + 1, field: "", refusal });
    });
    changes.forEach(({ billId, householdId, detail }, index) => {
        if (detail.kind !== "billDeleted") return;
        const matches = detail.bill.id === billId && detail.bill.householdId === householdId;
        const refusal = matches ? billRefusal(detail.bill) : ({ code: "malformed" } as const);
        if (refusal) throw new InvalidBackup({ code: "badRow", table: "changes", row: index + 1, field: "", refusal });
    });
}
