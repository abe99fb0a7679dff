import { useNavigation } from "@react-navigation/native";
import { metersOf } from "@splitter/ledger";
import { joinFacts } from "@splitter/locale";
import { selectBills, selectCategories, selectHouseholds, selectMeterReadings } from "@splitter/state";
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

    const households = useLedger(selectHouseholds).filter(({ id }) => id === (shownId ?? id));
    const categories = useLedger(selectCategories);
    const bills = useLedger((state) => selectBills(state, shownId));
    const meterReadings = useLedger((state) => selectMeterReadings(state, shownId));
    const meters = metersOf({ households, categories, bills, meterReadings });
    if (meters.length === 0) return <EmptyState icon="counter" title={t("meter.empty")} text={t("meter.noMeters")} />;
    return (
        <ScrollPage>
            {meters.map(({ householdId, category, billCount, latest }) => (
                <Row
                    key={householdId + category.id}
                    leading={<CategoryBadge category={category} />}
                    title={locale.categoryName(category)}
                    detail={joinFacts(
                        shorten(names.household(householdId)),
                        latest ? t("common.bills", { count: billCount }) : t("meter.empty")
                    )}
                    amount={latest && locale.quantity(latest.figure, category.unit)}
                    status={latest && joinFacts(latest.isUse && t("readings.consumption"), locale.day(latest.day))}
                    onPress={() => navigation.navigate("MeterLog", { householdId, categoryId: category.id })}
                />
            ))}
        </ScrollPage>
    );
}
