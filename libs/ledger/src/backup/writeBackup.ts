import * as z from "zod";
import { consumptionOf } from "../bills/readings";
import { PERCENT_DECIMALS, READING_DECIMALS } from "../core/limits";
import type { Instant, Snapshot } from "../records";
import { type FlatBill, toTables } from "../records/tables";
import { BACKUP_FORMAT, changeRow, memberRow, settingsRow } from "./format";

const inUnits = (thousandths: number): number => thousandths / 10 ** READING_DECIMALS;

function toFileBill({ readings, ...bill }: FlatBill): object {
    return {
        ...bill,
        prevReading: readings && inUnits(readings.previous),
        currReading: readings && inUnits(readings.current),
        consumption: readings && inUnits(consumptionOf(readings)),
        ...(readings?.estimated && { estimated: true }),
        ...(readings?.oldMeter && {
            oldMeterPrevReading: inUnits(readings.oldMeter.previous),
            oldMeterCurrReading: inUnits(readings.oldMeter.current),
        }),
    };
}

export function writeBackup(snapshot: Snapshot, createdAt: Instant): string {
    const { bills, shares, payments } = toTables(snapshot.bills);
    return JSON.stringify({
        format: BACKUP_FORMAT,
        createdAt,
        households: snapshot.households,
        members: snapshot.members.map((member) => z.encode(memberRow, member)),
        categories: snapshot.categories,
        bills: bills.map(toFileBill),
        shares: shares.map((share) =>
            share.percent ? { ...share, percent: share.percent / 10 ** PERCENT_DECIMALS } : share
        ),
        payments,
        changes: snapshot.changes.map((change) => z.encode(changeRow, change)),
        settings: z.encode(settingsRow, { ...snapshot.settings, lastBackupAt: createdAt }),
    });
}
