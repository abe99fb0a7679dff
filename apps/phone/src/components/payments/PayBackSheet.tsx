import { transferAmountField, type TransferIdentity } from "@splitter/ledger";
import { moneyReader } from "@splitter/locale";
import { payBack } from "@splitter/state";
import { type ReactElement, useMemo } from "react";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useToday } from "@/hooks/today";
import { PaymentForm } from "./PaymentForm";

interface Props {
    identity: TransferIdentity;
    creditMinor: number;
    onClose: () => void;
}

export function PayBackSheet({ identity, creditMinor, onClose }: Props): ReactElement {
    const locale = useLocale();
    const { t, money } = locale;
    const name = useNames().member(identity.memberId);
    return (
        <PaymentForm
            title={t("credit.payBackTitle", { name })}
            standing={t("credit.has", { amount: money(creditMinor) })}
            initial={{ amountMinor: creditMinor, paidOn: useToday(), note: null }}
            amountReader={useMemo(() => moneyReader(locale, transferAmountField), [locale])}
            write={(input) => payBack(identity, input)}
            doneText={({ amountMinor }) => t("credit.paidBack", { name, amount: money(amountMinor) })}
            onClose={onClose}
        >
            {() => null}
        </PaymentForm>
    );
}
