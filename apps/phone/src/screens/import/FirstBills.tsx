import { billUse, type Category, findById } from "@splitter/ledger";
import type { Proposal } from "@splitter/importer";
import { describeReadings, joinFacts } from "@splitter/locale";
import { type ReactElement } from "react";
import { CategoryBadge } from "@/components/bills/Badges";
import { RowNote } from "@/components/bills/RowNote";
import { Section } from "@/components/ui/layout";
import { Row } from "@/components/ui/Row";
import { useLocale } from "@/hooks/locale";

const SHOWN_BILLS = 3;

export function FirstBills({
    bills,
    categories,
}: {
    bills: Proposal["bills"];
    categories: Category[];
}): ReactElement | null {
    const locale = useLocale();
    if (bills.length === 0) return null;
    return (
        <Section title={locale.t("import.firstBills")}>
            {bills.slice(0, SHOWN_BILLS).map((bill) => {
                const { readings } = bill;
                const [category, use] = [findById(categories, bill.categoryId), billUse(bill)];
                return (
                    <Row
                        key={bill.line + bill.groupKey + bill.periodEnd}
                        leading={<CategoryBadge category={category} />}
                        title={locale.categoryName(category)}
                        detail={locale.period(bill)}
                        amount={locale.money(bill.amountMinor)}
                    >
                        <RowNote
                            lines={2}
                            text={joinFacts(
                                readings && describeReadings(readings, locale),
                                use !== null && locale.quantity(use, category?.unit),
                                readings?.estimated && locale.t("readings.estimated")
                            )}
                        />
                        <RowNote text={bill.note} />
                    </Row>
                );
            })}
        </Section>
    );
}
