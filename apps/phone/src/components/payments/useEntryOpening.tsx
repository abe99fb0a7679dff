import { householdIdOf, type PaymentEntry, transferIdOf } from "@splitter/ledger";
import { type ReactNode, useCallback, useState } from "react";
import { useOpenBill } from "@/hooks/useOpenBill";
import { type TransferAddress, TransferSheet } from "./TransferSheet";

/** Opens an entry's transfer, or the bill of a single payment. The sheet stands outside the list's recycled rows. */
export function useEntryOpening(): { open: (entry: PaymentEntry) => void; sheet: ReactNode } {
    const openBill = useOpenBill();
    const [shown, setShown] = useState<TransferAddress>();
    const open = useCallback(
        (entry: PaymentEntry) => {
            const transferId = transferIdOf(entry);
            if (transferId) setShown({ transferId, householdId: householdIdOf(entry) });
            else openBill(entry.parts[0]!.bill.id);
        },
        [openBill]
    );
    return { open, sheet: shown && <TransferSheet {...shown} onClose={() => setShown(undefined)} /> };
}
