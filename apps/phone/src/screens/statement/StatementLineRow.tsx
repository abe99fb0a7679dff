import { isPaidAhead, type StatementLine } from "@splitter/ledger";
import { describeBalance, describeWorking, joinFacts } from "@splitter/locale";
import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { CategoryBadge, PaymentBadge } from "@/components/bills/Badges";
import { RowNote } from "@/components/bills/RowNote";
import { useOpenBill } from "@/hooks/useOpenBill";

export function StatementLineRow({ line }: { line: StatementLine }): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const openBill = useOpenBill();
    const { bill, payment, amountMinor, balanceMinor } = line;
    const names = useNames();
    const category = names.category(bill.categoryId);
    const balance = describeBalance(balanceMinor, locale);
    return (
        <Row
            leading={payment ? <PaymentBadge /> : <CategoryBadge category={category} />}
            title={
                payment
                    ? t(isPaidAhead(line) ? "statement.paidAhead" : "statement.payment")
                    : locale.categoryName(category)
            }
            detail={joinFacts(
                locale.day(line.day),
                payment ? names.bill(bill) : t("history.shareOf", { amount: locale.money(bill.amountMinor) })
            )}
            amount={locale.signedMoney(payment ? -amountMinor : amountMinor)}
            amountTone={payment ? "paid" : "plain"}
            status={balanceMinor < 0 ? balance : t("statement.balanceOf", { amount: balance })}
            onPress={() => openBill(bill.id)}
        >
            {payment ? (
                <RowNote text={payment.note} />
            ) : (
                <RowNote lines={3} text={describeWorking(bill, line.memberId, category?.unit, locale)} />
            )}
        </Row>
    );
}
