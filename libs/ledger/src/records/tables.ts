import { shareStatus } from "../bills/standing";
import { groupBy } from "../core/lists";
import type { Bill, Payment, PaymentStatus, Share } from ".";

export type FlatBill = Omit<Bill, "shares">;
export type FlatShare = Omit<Share, "payments"> & { billId: string; status: PaymentStatus };
export type FlatPayment = Payment & { shareId: string };

/** Whole bills as the flat tables of the database and the backup file. Row order is list order. */
export interface BillTables {
    bills: FlatBill[];
    shares: FlatShare[];
    payments: FlatPayment[];
}

export function toTables(bills: readonly Bill[]): BillTables {
    const tables: BillTables = { bills: [], shares: [], payments: [] };
    for (const { shares, ...bill } of bills) {
        tables.bills.push(bill);
        for (const share of shares) {
            const { id, memberId, shareMinor, percent, fixedMinor } = share;
            const status = shareStatus(share);
            tables.shares.push({ id, billId: bill.id, memberId, shareMinor, percent, fixedMinor, status });
            for (const payment of share.payments) tables.payments.push({ ...payment, shareId: id });
        }
    }
    return tables;
}

export function fromTables(
    bills: readonly FlatBill[],
    shares: readonly Omit<FlatShare, "status">[],
    payments: readonly FlatPayment[]
): Bill[] {
    const sharesOf = groupBy(shares, (share) => share.billId);
    const paymentsOf = groupBy(payments, (payment) => payment.shareId);
    const toPayment = ({ id, amountMinor, paidOn, note, transferId }: FlatPayment): Payment => ({
        id,
        amountMinor,
        paidOn,
        note,
        transferId,
    });
    return bills.map((bill) => ({
        ...bill,
        shares: (sharesOf.get(bill.id) ?? []).map(({ id, memberId, shareMinor, percent, fixedMinor }) => ({
            id,
            memberId,
            shareMinor,
            percent,
            fixedMinor,
            payments: (paymentsOf.get(id) ?? []).map(toPayment),
        })),
    }));
}
