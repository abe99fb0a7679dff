import { isReceived, noteOf, type PaymentEntry, type StatementLine } from "@splitter/ledger";
import {
    describeBalance,
    describeCreditUse,
    describeEntry,
    describeEntryKind,
    describeWorking,
    joinFacts,
} from "@splitter/locale";
import type { ReactElement } from "react";
import { CategoryBadge, PaymentBadge } from "@/components/bills/Badges";
import { RowNote } from "@/components/bills/RowNote";
import { Row } from "@/components/ui/Row";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useOpenBill } from "@/hooks/useOpenBill";

export function StatementLineRow({
    line,
    onOpen,
}: {
    line: StatementLine;
    onOpen: (entry: PaymentEntry) => void;
}): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const openBill = useOpenBill();
    const names = useNames();
    const { entry, changeMinor, balanceMinor } = line;
    const balance = describeBalance(balanceMinor, locale);
    const figures = {
        amount: locale.signedMoney(changeMinor),
        status: balanceMinor < 0 ? balance : t("statement.balanceOf", { amount: balance }),
    };
    if (entry.kind === "payment") {
        const firstBill = entry.parts[0] && names.bill(entry.parts[0].bill);
        return (
            <Row
                {...figures}
                leading={<PaymentBadge source={entry.source} />}
                title={describeEntryKind(entry, locale)}
                detail={joinFacts(locale.day(entry.day), describeEntry(entry, firstBill, names.member, locale))}
                amountTone={isReceived(entry) ? "paid" : "muted"}
                onPress={() => onOpen(entry)}
            >
                <RowNote text={noteOf(entry)} />
            </Row>
        );
    }
    const { bill, share } = entry;
    const category = names.category(bill.categoryId);
    return (
        <Row
            {...figures}
            leading={<CategoryBadge category={category} />}
            title={locale.categoryName(category)}
            detail={joinFacts(locale.day(entry.day), t("history.shareOf", { amount: locale.money(bill.amountMinor) }))}
            onPress={() => openBill(bill.id)}
        >
            <RowNote
                lines={3}
                text={joinFacts(
                    describeWorking(bill, share.memberId, category?.unit, locale),
                    describeCreditUse(share, locale)
                )}
            />
        </Row>
    );
}
