import { useRecyclingState } from "@shopify/flash-list";
import { excerptOf, type PaymentEntry, type PaymentPart } from "@splitter/ledger";
import { joinFacts } from "@splitter/locale";
import { deletePayments } from "@splitter/state";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Row } from "@/components/ui/Row";
import { shorten } from "@/components/ui/shorten";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { PaymentBadge } from "@/components/bills/Badges";
import { useOpenBill } from "@/hooks/useOpenBill";
import { useWrite } from "@/hooks/useWrite";

/** Lines a transfer's parts up with the text of its row. */
const INDENT = 52;

/** A transfer is deleted whole, so the parts that its row does not count are shown too. */
function TransferParts({ entry: { parts, allParts } }: { entry: PaymentEntry }): ReactElement {
    const { t, money, period } = useLocale();
    const names = useNames();
    const openBill = useOpenBill();
    const { run } = useWrite();
    const remove = deletePayments(
        allParts.map(({ bill }) => bill.id),
        allParts.map(({ payment }) => payment.id)
    );
    const others = allParts.filter((part) => !parts.includes(part));
    const partRow = ({ bill, payment }: PaymentPart): ReactElement => (
        <Row
            key={payment.id}
            title={names.categoryName(bill.categoryId)}
            detail={period(bill)}
            amount={money(payment.amountMinor)}
            onPress={() => openBill(bill.id)}
        />
    );
    return (
        <View style={{ paddingLeft: INDENT }}>
            {parts.map(partRow)}
            {others.length > 0 && (
                <Text variant="caption" tone="muted" style={layout.inset}>
                    {t("history.restOfTransfer")}
                </Text>
            )}
            {others.map(partRow)}
            <View style={[layout.wrap, { paddingLeft: 4 }]}>
                <Button look="danger" label={t("transfer.delete")} onPress={() => run(remove, t("transfer.deleted"))} />
            </View>
        </View>
    );
}

export function PaymentEntryRow({
    entry,
    householdName,
    sought,
}: {
    entry: PaymentEntry;
    householdName?: string;
    sought: string;
}): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const names = useNames();
    const openBill = useOpenBill();
    const [unfolded, setUnfolded] = useRecyclingState(false, [entry.key]);
    const { parts } = entry;
    const { bill, payment } = parts[0]!;
    const excerpt = parts.map((part) => excerptOf(part.payment.note, sought)).find(Boolean);
    const several = parts.length > 1;
    const subject = several
        ? t("transfer.row", { bills: t("common.bills", { count: parts.length }) })
        : names.bill(bill);
    return (
        <>
            <Row
                leading={<PaymentBadge />}
                title={t("payment.by", { name: shorten(names.member(entry.memberId)) })}
                detail={joinFacts(householdName && shorten(householdName), subject)}
                amount={locale.money(entry.amountMinor)}
                amountTone="paid"
                status={locale.day(entry.day)}
                expanded={several ? unfolded : undefined}
                onPress={() => (several ? setUnfolded(!unfolded) : openBill(bill.id))}
            >
                {excerpt || payment.note ? (
                    <Text variant="detail" tone="muted" numberOfLines={excerpt ? 2 : 1}>
                        {excerpt || payment.note}
                    </Text>
                ) : null}
            </Row>
            {several && unfolded && <TransferParts entry={entry} />}
        </>
    );
}
