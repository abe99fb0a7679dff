import { type Member, openSharesOf, totalDue, transferAmountField } from "@splitter/ledger";
import { moneyReader } from "@splitter/locale";
import { selectUnpaidBills, settle } from "@splitter/state";
import { type ReactElement, useMemo, useState } from "react";
import { Button } from "@/components/ui/Button";
import { newId } from "@/device/identity";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { useToday } from "@/hooks/today";
import { useStatementSharing } from "@/hooks/useStatementSharing";
import { PaymentForm } from "./PaymentForm";
import { TransferSpread } from "./TransferSpread";

/** One transfer, spread over everything that a member owes. */
export function SettleSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
    const locale = useLocale();
    const { t, money } = locale;
    const today = useToday();
    const sharing = useStatementSharing();
    const [transferId] = useState(newId);
    const unpaid = useLedger((state) => selectUnpaidBills(state, member.householdId));
    const open = useMemo(() => openSharesOf(unpaid, member.id), [unpaid, member.id]);
    const amountReader = useMemo(() => moneyReader(locale, transferAmountField), [locale]);
    const owedMinor = totalDue(open);
    return (
        <PaymentForm
            title={t("payment.title", { name: member.name })}
            standing={t("transfer.owes", {
                amount: money(owedMinor),
                bills: t("common.bills", { count: open.length }),
            })}
            initial={{ amountMinor: owedMinor, paidOn: today, note: null }}
            roomMinor={owedMinor}
            amountReader={amountReader}
            write={(terms) => settle({ transferId, memberId: member.id }, terms)}
            doneText={({ amountMinor }) => t("payment.made", { name: member.name, amount: money(amountMinor) })}
            onClose={onClose}
        >
            {(amountMinor) => (
                <>
                    <Button
                        icon="file-send-outline"
                        label={t("request.send")}
                        busy={sharing.busy}
                        onPress={() => sharing.send(member)}
                    />
                    <TransferSpread amountMinor={amountMinor ?? 0} open={open} />
                </>
            )}
        </PaymentForm>
    );
}
