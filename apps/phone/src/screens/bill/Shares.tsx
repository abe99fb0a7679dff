import { type Bill, dueOnShare, findById, type Share, shareStatus } from "@splitter/ledger";
import { describeShareStatus, joinFacts } from "@splitter/locale";
import { payInFull } from "@splitter/state";
import { dequal } from "dequal/lite";
import { memo, type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/basics/Button";
import { Icon } from "../../components/basics/Icon";
import { Section } from "../../components/basics/layout";
import { Row } from "../../components/basics/Row";
import { Text } from "../../components/basics/Text";
import { useLocale } from "../../components/context/locale";
import { useNames } from "../../components/context/names";
import { TOUCH_TARGET } from "../../components/context/theme";
import { useToday } from "../../components/context/today";
import { useWrite } from "../../components/useWrite";
import { describePayment } from "./describePayment";
import { PaymentSheet } from "./PaymentSheet";

interface RowProps {
    billId: string;
    share: Share;
    onOpen: (shareId: string) => void;
}

const ShareRow = memo(function ShareRow({ billId, share, onOpen }: RowProps): ReactElement {
    const locale = useLocale();
    const { t, money } = locale;
    const today = useToday();
    const name = useNames().member(share.memberId);
    const { run } = useWrite();
    const dueMinor = dueOnShare(share);
    const pay = (): unknown =>
        run(payInFull(billId, [share.id], today), t("payment.made", { name, amount: money(dueMinor) }));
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
            title={joinFacts(name, share.percent !== null && locale.percent(share.percent))}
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
            {share.payments.map((payment) => (
                <Text key={payment.id} variant="caption" tone="muted">
                    {joinFacts(money(payment.amountMinor), describePayment(payment, locale))}
                </Text>
            ))}
        </Row>
    );
    // A write replaces the whole bill, so the rows that it left alone are told apart by value.
}, dequal);

export function Shares({ bill }: { bill: Bill }): ReactElement {
    const { t } = useLocale();
    const [openId, setOpenId] = useState<string>();
    const open = findById(bill.shares, openId);
    const method = (
        <Text variant="detail" tone="muted">
            {t(`split.${bill.splitMethod}`)}
        </Text>
    );
    return (
        <Section title={t("bill.shares")} aside={method}>
            {bill.shares.map((share) => (
                <ShareRow key={share.id} billId={bill.id} share={share} onOpen={setOpenId} />
            ))}
            {open && <PaymentSheet bill={bill} share={open} onClose={() => setOpenId(undefined)} />}
        </Section>
    );
}
