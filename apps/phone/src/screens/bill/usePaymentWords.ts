import type { Payment, Share } from "@splitter/ledger";
import { joinFacts, type Locale } from "@splitter/locale";
import { selectHistoryIsRead, selectTransferTotals } from "@splitter/state";
import { shallowEqual } from "react-redux";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";

/** `transferMinor` is what arrived in all, if the payment came with a transfer. */
function describePayment(
    { paidOn, note, source, amountMinor }: Payment,
    transferMinor: number | undefined,
    { t, day, money }: Locale
): string {
    if (source === "own" || source === "credit") return t(`source.${source}`);
    const isPart = !source && transferMinor !== undefined && transferMinor !== amountMinor;
    return joinFacts(
        source && t(`source.${source}`),
        day(paidOn),
        isPart && t("transfer.partOf", { amount: money(transferMinor) }),
        note
    );
}

/** What to say of each of the share's payments, beside its amount. */
export function usePaymentWords({ payments }: Share, householdId: string): string[] {
    const locale = useLocale();
    const totals = useLedger(
        (state) =>
            payments.map(({ transferId }) =>
                transferId && selectHistoryIsRead(state, householdId)
                    ? selectTransferTotals(state, householdId).get(transferId)
                    : undefined
            ),
        shallowEqual
    );
    return payments.map((payment, index) => describePayment(payment, totals[index], locale));
}
