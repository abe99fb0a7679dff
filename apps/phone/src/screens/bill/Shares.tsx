import { type Bill, dueOnShare, findById, type Share, shareStatus, splitModeOf } from "@splitter/ledger";
import { describeShareStatus, describeWorking, joinFacts } from "@splitter/locale";
import { payInFull } from "@splitter/state";
import { dequal } from "dequal/lite";
import { memo, type ReactElement, useState } from "react";
import { View } from "react-native";
import { RowNote } from "@/components/bills/RowNote";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { layout, Section } from "@/components/ui/layout";
import { Row } from "@/components/ui/Row";
import { shorten } from "@/components/ui/shorten";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { TOUCH_TARGET } from "@/theme";
import { useToday } from "@/hooks/today";
import { useWrite } from "@/hooks/useWrite";
import { usePaymentWords } from "./usePaymentWords";
import { PaymentSheet } from "./PaymentSheet";

interface RowProps {
    billId: string;
    householdId: string;
    share: Share;
    percent: string | null;
    working: string | null;
    onOpen: (shareId: string) => void;
}

const ShareRow = memo(function ShareRow({
    billId,
    householdId,
    share,
    percent,
    working,
    onOpen,
}: RowProps): ReactElement {
    const locale = useLocale();
    const { t, money } = locale;
    const today = useToday();
    const name = useNames().member(share.memberId);
    const { run } = useWrite();
    const words = usePaymentWords(share, householdId);
    const dueMinor = dueOnShare(share);
    const pay = (): unknown =>
        run(payInFull(billId, [share.id], today), t("payment.made", { name: shorten(name), amount: money(dueMinor) }));
    const action =
        dueMinor > 0 ? (
            <Button label={t("bill.pay")} fullLabel={t("bill.payInFullFor", { name })} onPress={pay} />
        ) : (
            <View style={{ width: TOUCH_TARGET, alignItems: "center" }}>
                <Icon name="check-circle" tone="paid" />
            </View>
        );
    const partial = shareStatus(share) === "partial";
    return (
        <Row
            title={percent ? joinFacts(shorten(name), percent) : name}
            detail={
                partial
                    ? joinFacts(
                          t("bill.sharePaid", { paid: money(share.shareMinor - dueMinor) }),
                          t("status.due", { amount: money(dueMinor) })
                      )
                    : null
            }
            amount={money(share.shareMinor)}
            status={describeShareStatus(share, locale)}
            statusTone={dueMinor === 0 ? "paid" : "muted"}
            actions={action}
            onPress={() => onOpen(share.id)}
        >
            <RowNote text={working} lines={3} />
            {share.payments.map((payment, index) => (
                <Text key={payment.id} variant="caption" tone="muted" numberOfLines={2}>
                    {payment.source === "credit"
                        ? t("credit.from", { amount: money(payment.amountMinor) })
                        : joinFacts(money(payment.amountMinor), words[index])}
                </Text>
            ))}
        </Row>
    );
    // A write replaces the whole bill, so the rows that it left alone are told apart by value.
}, dequal);

export function Shares({ bill }: { bill: Bill }): ReactElement {
    const locale = useLocale();
    const { t, percent } = locale;
    const names = useNames();
    const unit = names.category(bill.categoryId)?.unit;
    const percents = bill.shares.flatMap((share) => share.percent ?? []);
    const [openId, setOpenId] = useState<string>();
    const open = findById(bill.shares, openId);
    const method = (
        <Text variant="detail" tone="muted" style={layout.shrink}>
            {joinFacts(
                t(`split.${splitModeOf(bill)}`),
                bill.payerId && t("payer.paysProvider", { name: shorten(names.member(bill.payerId)) })
            )}
        </Text>
    );
    return (
        <Section title={t("bill.shares")} aside={method}>
            {bill.shares.map((share) => (
                <ShareRow
                    key={share.id}
                    billId={bill.id}
                    householdId={bill.householdId}
                    share={share}
                    percent={share.percent === null ? null : percent(share.percent, percents)}
                    working={describeWorking(bill, share.memberId, unit, locale)}
                    onOpen={setOpenId}
                />
            ))}
            {open && <PaymentSheet bill={bill} share={open} onClose={() => setOpenId(undefined)} />}
        </Section>
    );
}
