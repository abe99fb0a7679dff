import { fillShares, type Member, openSharesOf, totalDue, transferAmountField } from "@splitter/ledger";
import { moneyReader } from "@splitter/locale";
import { selectUnpaidBills, settle } from "@splitter/state";
import { type ReactElement, useMemo, useState } from "react";
import { newId } from "@/device/identity";
import { layout, Section } from "@/components/ui/layout";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useLedger } from "@/hooks/store";
import { useToday } from "@/hooks/today";
import { CategoryBadge } from "@/components/bills/Badges";
import { PaymentForm } from "./PaymentForm";

const MOST_ROWS = 24;

/** One transfer, spread over everything that a member owes. */
export function SettleSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
    const locale = useLocale();
    const { t, money } = locale;
    const today = useToday();
    const names = useNames();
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
                <Section title={t("transfer.spread")}>
                    {fillShares(amountMinor ?? 0, open.slice(0, MOST_ROWS)).map(({ bill, dueMinor, paysMinor }) => (
                        <Row
                            key={bill.id}
                            leading={<CategoryBadge category={names.category(bill.categoryId)} />}
                            title={names.categoryName(bill.categoryId)}
                            detail={locale.period(bill)}
                            amount={money(paysMinor)}
                            status={
                                paysMinor === dueMinor
                                    ? t("transfer.clears")
                                    : t("transfer.leaves", { amount: money(dueMinor - paysMinor) })
                            }
                            statusTone={paysMinor === dueMinor ? "paid" : "muted"}
                        />
                    ))}
                    {open.length > MOST_ROWS && (
                        <Text variant="detail" tone="muted" style={layout.inset}>
                            {t("common.more", { count: open.length - MOST_ROWS })}
                        </Text>
                    )}
                </Section>
            )}
        </PaymentForm>
    );
}
