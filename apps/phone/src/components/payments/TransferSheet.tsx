import { type PaymentPart, type Transfer, transferAmountField, transferIn } from "@splitter/ledger";
import { joinFacts, moneyReader } from "@splitter/locale";
import { deleteTransfer, editTransfer, selectBooks, selectHistoryIsRead } from "@splitter/state";
import { type ReactElement, useMemo } from "react";
import { CategoryBadge } from "@/components/bills/Badges";
import { WithHistory } from "@/components/bills/Loading";
import { Sheet } from "@/components/ui/Sheet";
import { Button } from "@/components/ui/Button";
import { GrowingList } from "@/components/ui/GrowingList";
import { Section } from "@/components/ui/layout";
import { Row } from "@/components/ui/Row";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useLedger } from "@/hooks/store";
import { useOpenBill } from "@/hooks/useOpenBill";
import { useWrite } from "@/hooks/useWrite";
import { PaymentForm } from "./PaymentForm";

const FIRST_PARTS = 12;

export type TransferAddress = Pick<Transfer, "transferId" | "householdId">;

function PaidParts({
    transfer: { parts, setOffs, credit, paidOn },
    onOpen,
}: {
    transfer: Transfer;
    onOpen: (billId: string) => void;
}): ReactElement {
    const { t, money, period, day } = useLocale();
    const names = useNames();

    const renderPart = ({ bill, share, payment }: PaymentPart): ReactElement => (
        <Row
            key={payment.id}
            leading={<CategoryBadge category={names.category(bill.categoryId)} />}
            title={names.categoryName(bill.categoryId)}
            detail={period(bill)}
            amount={money(payment.amountMinor)}
            status={
                payment.source === "setOff"
                    ? joinFacts(t("source.setOff"), names.member(share.memberId))
                    : payment.paidOn === paidOn
                      ? undefined
                      : day(payment.paidOn)
            }
            onPress={() => onOpen(bill.id)}
        />
    );
    return (
        <Section title={t("transfer.paid")}>
            <GrowingList items={[...parts, ...setOffs]} first={FIRST_PARTS} renderItem={renderPart} />
            {credit && <Row title={t("credit.kept")} amount={money(credit.amountMinor)} />}
        </Section>
    );
}

/** A whole transfer, to read, edit or delete. It opens once its household's history has been read. */
export function TransferSheet({
    transferId,
    householdId,
    onClose,
}: TransferAddress & { onClose: () => void }): ReactElement | null {
    const locale = useLocale();
    const { t } = locale;
    const names = useNames();
    const openBill = useOpenBill();
    const { run } = useWrite();
    const books = useLedger((state) => selectBooks(state, householdId));
    const transfer = useMemo(() => transferIn(books, transferId), [books, transferId]);
    const amountReader = useMemo(() => moneyReader(locale, transferAmountField), [locale]);
    const isRead = useLedger((state) => selectHistoryIsRead(state, householdId));
    if (!isRead) {
        return (
            <Sheet title={t("common.loading")} onDismiss={onClose} actions={null}>
                <WithHistory householdId={householdId} />
            </Sheet>
        );
    }
    if (!transfer) return null;
    const isPaidBack = transfer.credit?.kind === "paidBack";
    const closeAnd = (go: () => unknown) => (): void => {
        onClose();
        go();
    };
    return (
        <PaymentForm
            title={t(isPaidBack ? "credit.payBackTitle" : "transfer.title", { name: names.member(transfer.memberId) })}
            standing={joinFacts(
                names.household(householdId),
                !isPaidBack && transfer.creditorId && t("transfer.to", { name: names.member(transfer.creditorId) })
            )}
            initial={transfer}
            showsZero
            amountReader={amountReader}
            write={(input) => editTransfer(transfer, input)}
            doneText={() => t("transfer.saved")}
            onClose={onClose}
        >
            {(_, leave) => (
                <>
                    <Button
                        look="danger"
                        icon="delete-outline"
                        label={t("transfer.delete")}
                        onPress={() => leave(closeAnd(() => run(deleteTransfer(transfer), t("transfer.deleted"))))}
                    />
                    {!isPaidBack && (
                        <PaidParts transfer={transfer} onOpen={(billId) => leave(closeAnd(() => openBill(billId)))} />
                    )}
                </>
            )}
        </PaymentForm>
    );
}
