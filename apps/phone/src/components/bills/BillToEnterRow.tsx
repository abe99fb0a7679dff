import { useNavigation } from "@react-navigation/native";
import { type BillToEnter, monthOf, shiftDay } from "@splitter/ledger";
import { joinFacts } from "@splitter/locale";
import type { ReactElement, ReactNode } from "react";
import { Row } from "@/components/ui/Row";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { CategoryBadge } from "./Badges";

export function BillToEnterRow({ preceding, period, actions }: BillToEnter & { actions?: ReactNode }): ReactElement {
    const locale = useLocale();
    const names = useNames();
    const navigation = useNavigation();
    const { id: afterBillId, householdId, categoryId } = preceding;
    const open = (): void =>
        navigation.navigate("BillForm", {
            householdId,
            afterBillId,
            skipThrough: shiftDay(period.periodStart, { days: -1 }),
        });
    return (
        <Row
            leading={<CategoryBadge category={names.category(categoryId)} />}
            title={joinFacts(names.categoryName(categoryId), locale.month(monthOf(period.periodEnd)))}
            detail={names.household(householdId)}
            actions={actions}
            onPress={open}
        />
    );
}
