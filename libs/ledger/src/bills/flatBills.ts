import { groupBy } from "../core/lists";
import type { Bill, Payment, PaymentStatus, Share } from "../records";
import type { FlatRecord, Tables } from "../records/tables";
import { readingPair } from "./readings";
import { shareStatus } from "./standing";

type BillTables = Pick<Tables, "bills" | "shares" | "payments">;

/** A status is written beside each share, and never read back: it follows from the payments. */
export type ShareWithStatus = FlatRecord<"shares"> & { status: PaymentStatus };

export function flattenBills(whole: readonly Bill[]): BillTables & { shares: ShareWithStatus[] } {
    const bills: Tables["bills"] = [];
    const shares: ShareWithStatus[] = [];
    const payments: Tables["payments"] = [];
    for (const { id, shares: billShares, readings, ...bill } of whole) {
        bills.push({
            id,
            ...bill,
            prevReading: readings?.previous ?? null,
            currReading: readings?.current ?? null,
            estimated: readings?.estimated ?? false,
            oldMeterPrevReading: readings?.oldMeter?.previous ?? null,
            oldMeterCurrReading: readings?.oldMeter?.current ?? null,
        });
        for (const share of billShares) {
            const { payments: sharePayments, ...fields } = share;
            shares.push(Object.assign(fields, { billId: id, status: shareStatus(share) }));
            for (const payment of sharePayments) payments.push({ shareId: share.id, ...payment });
        }
    }
    return { bills, shares, payments };
}

export function wholeBill(flat: FlatRecord<"bills">, shares: Share[]): Bill {
    const { prevReading, currReading, estimated, oldMeterPrevReading, oldMeterCurrReading, ...fields } = flat;
    const pair = readingPair(prevReading, currReading);
    const oldMeter = readingPair(oldMeterPrevReading, oldMeterCurrReading);
    return { readings: pair && { estimated: estimated ?? false, oldMeter, ...pair }, shares, ...fields };
}

const withoutShareId = ({ shareId: _shareId, ...payment }: FlatRecord<"payments">): Payment => payment;

export function wholeBills({ bills, shares, payments }: BillTables): Bill[] {
    const sharesOf = groupBy(shares, (share) => share.billId);
    const paymentsOf = groupBy(payments, (payment) => payment.shareId);
    const wholeShare = ({
        billId: _billId,
        status: _status,
        ...share
    }: FlatRecord<"shares"> & Partial<ShareWithStatus>): Share =>
        Object.assign(share, { payments: paymentsOf.get(share.id)?.map(withoutShareId) ?? [] });
    return bills.map((bill) => wholeBill(bill, (sharesOf.get(bill.id) ?? []).map(wholeShare)));
}
