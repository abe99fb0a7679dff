import { type Bill, excerptOf, isOverdue, statusOf, billUse } from "@splitter/ledger";
import { describeDueDate, describePaidCount, joinFacts } from "@splitter/locale";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Paperclip } from "@/components/attachments/Paperclip";
import { Row } from "@/components/ui/Row";
import type { Tone } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useToday } from "@/hooks/today";
import { CategoryBadge } from "./Badges";
import { RowNote } from "./RowNote";
import { useOpenBill } from "@/hooks/useOpenBill";

export function toneOf(bill: Bill, dueMinor: number, today: string): Tone {
    if (dueMinor === 0) return "paid";
    return isOverdue(bill, dueMinor, today) ? "danger" : "muted";
}

interface Props {
    bill: Bill;
    /** The whole bill's figures, or one member's. */
    amountMinor: number;
    dueMinor: number;
    /** Left out where a heading gives the dates. */
    showsPeriod?: boolean;
    householdName?: string;
    /** What is being searched for. */
    sought?: string;
}

/** For a list that mixes bills with other rows, and recycles one for another. */
export function useBillRow(): (props: Props) => ReactElement {
    const locale = useLocale();
    const { t, money } = locale;
    const today = useToday();
    const openBill = useOpenBill();
    const names = useNames();
    return function billRow({
        bill,
        amountMinor,
        dueMinor,
        showsPeriod = true,
        householdName,
        sought = "",
    }: Props): ReactElement {
        const category = names.category(bill.categoryId);
        const tone = toneOf(bill, dueMinor, today);
        const status = statusOf(amountMinor, dueMinor);
        const word = amountMinor === 0 ? t("status.nothingDue") : t(`status.${tone === "danger" ? "overdue" : status}`);
        const isWhole = amountMinor === bill.amountMinor;
        const use = billUse(bill);
        const detail = joinFacts(
            householdName,
            showsPeriod && locale.period(bill),
            isWhole && use !== null && locale.quantity(use, category?.unit)
        );
        const progress = joinFacts(
            bill.dueDate && describeDueDate(bill.dueDate, today, locale),
            isWhole && describePaidCount(bill, locale)
        );
        const note = excerptOf(bill.note, sought) ?? bill.note;
        const remark = joinFacts(!isWhole && t("history.shareOf", { amount: money(bill.amountMinor) }), note);
        const badge = <CategoryBadge category={category} />;
        return (
            <Row
                leading={
                    bill.attachments.length > 0 ? (
                        <View>
                            {badge}
                            <Paperclip />
                        </View>
                    ) : (
                        badge
                    )
                }
                title={locale.categoryName(category)}
                detail={detail}
                amount={money(amountMinor)}
                status={status === "partial" ? `${word}\n${t("status.due", { amount: money(dueMinor) })}` : word}
                statusTone={tone}
                onPress={() => openBill(bill.id)}
            >
                {dueMinor > 0 && <RowNote text={progress} lines={2} />}
                <RowNote text={remark} lines={sought ? 2 : 1} />
            </Row>
        );
    };
}

export const BillRow = memo(function BillRow(props: Props): ReactElement {
    return useBillRow()(props);
});
