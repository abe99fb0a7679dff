import { useNavigation } from "@react-navigation/native";
import { billUse, groupBy } from "@splitter/ledger";
import { joinFacts } from "@splitter/locale";
import { selectBills } from "@splitter/state";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollPage } from "@/components/ui/layout";
import { Row } from "@/components/ui/Row";
import { shorten } from "@/components/ui/shorten";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useLedger } from "@/hooks/store";
import { CategoryBadge } from "@/components/bills/Badges";

export function MetersView({ householdId: shownId }: { householdId: string | undefined }): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const navigation = useNavigation();
    const names = useNames();

    const metered = useLedger((state) => selectBills(state, shownId)).filter((bill) => billUse(bill) !== null);
    const meters = Array.from(groupBy(metered, (bill) => bill.householdId + bill.categoryId));
    if (meters.length === 0) return <EmptyState icon="counter" title={t("meter.empty")} text={t("meter.emptyText")} />;
    return (
        <ScrollPage>
            {meters.map(([key, bills]) => {
                const { householdId, categoryId, readings, periodEnd } = bills[0]!;
                const category = names.category(categoryId);
                return (
                    <Row
                        key={key}
                        leading={<CategoryBadge category={category} />}
                        title={locale.categoryName(category)}
                        detail={joinFacts(
                            shorten(names.household(householdId)),
                            t("common.bills", { count: bills.length })
                        )}
                        amount={locale.quantity(readings?.current ?? billUse(bills[0]!) ?? 0, category?.unit)}
                        status={joinFacts(!readings && t("readings.consumption"), locale.day(periodEnd))}
                        onPress={() => navigation.navigate("MeterLog", { householdId, categoryId })}
                    />
                );
            })}
        </ScrollPage>
    );
}
