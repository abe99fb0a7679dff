import { type Bill, dueOnShare, findById, isMoney, type Payment, roomFor, type Share } from "@splitter/ledger";
import { joinFacts, moneyReader } from "@splitter/locale";
import { deletePayment, savePayment } from "@splitter/state";
import { type ReactElement, useMemo, useState } from "react";
import { IconAction } from "@/components/ui/Button";
import { Section } from "@/components/ui/layout";
import { Row } from "@/components/ui/Row";
import { shorten } from "@/components/ui/shorten";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useToday } from "@/hooks/today";
import { PaymentForm } from "@/components/payments/PaymentForm";
import { TransferSheet } from "@/components/payments/TransferSheet";
import { useWrite } from "@/hooks/useWrite";
import { newId } from "@/device/identity";
import { usePaymentWords } from "./usePaymentWords";

interface Props {
    bill: Bill;
    share: Share;
    onClose: () => void;
}

export function PaymentSheet({ bill, share, onClose }: Props): ReactElement {
    const locale = useLocale();
    const { t, money } = locale;
    const today = useToday();
    const name = shorten(useNames().member(share.memberId));
    const { run } = useWrite();
    const [newPaymentId] = useState(newId);
    const [editedId, setEditedId] = useState<string>();
    const edited = findById(share.payments, editedId);
    const amountReader = useMemo(() => moneyReader(locale), [locale]);
    const id = edited?.id ?? newPaymentId;
    const dueMinor = dueOnShare(share);
    const roomMinor = roomFor(share, id);
    const figures = { share: money(share.shareMinor), due: money(roomMinor) };
    const whyNoRoom = t(share.payments.length > 0 ? "payment.sharePaid" : "payment.shareEmpty");

    const words = usePaymentWords(share, bill.householdId);
    const [transferId, setTransferId] = useState<string | null>(null);
    if (transferId) return <TransferSheet transferId={transferId} householdId={bill.householdId} onClose={onClose} />;

    function rowOf(payment: Payment, leave: (go: () => void) => unknown): ReactElement {
        const amount = money(payment.amountMinor);
        function remove(): void {
            onClose();
            void run(deletePayment(bill.id, payment.id), t("payment.deleted"));
        }
        const actions = (
            <>
                {payment.transferId && (
                    <IconAction
                        icon="bank-transfer"
                        label={t("transfer.open")}
                        onPress={() => leave(() => setTransferId(payment.transferId))}
                    />
                )}
                {payment.id !== id && isMoney(payment) && (
                    <IconAction
                        icon="pencil-outline"
                        label={t("payment.edit", { amount })}
                        onPress={() => leave(() => setEditedId(payment.id))}
                    />
                )}
                <IconAction
                    icon="delete-outline"
                    tone="danger"
                    label={t("payment.delete", { amount })}
                    onPress={() => leave(remove)}
                />
            </>
        );
        const detail = joinFacts(payment.id === id && t("payment.beingEdited"), words[share.payments.indexOf(payment)]);
        return <Row key={payment.id} title={amount} detail={detail} actions={payment.source !== "own" && actions} />;
    }

    return (
        <PaymentForm
            key={id}
            title={t(edited ? "payment.editTitle" : "payment.title", { name })}
            standing={t(edited ? "payment.standingWithout" : "payment.standing", figures)}
            notice={roomMinor === 0 ? whyNoRoom : undefined}
            initial={edited ?? { amountMinor: dueMinor, paidOn: today, note: null }}
            roomMinor={roomMinor}
            amountReader={amountReader}
            write={(terms) => savePayment({ id, billId: bill.id, shareId: share.id }, terms)}
            doneText={({ amountMinor }) =>
                edited ? t("payment.edited") : t("payment.made", { name, amount: money(amountMinor) })
            }
            onClose={onClose}
        >
            {(_, leave) =>
                share.payments.length > 0 && (
                    <Section title={t("payment.earlier")}>
                        {share.payments.map((payment) => rowOf(payment, leave))}
                    </Section>
                )
            }
        </PaymentForm>
    );
}
