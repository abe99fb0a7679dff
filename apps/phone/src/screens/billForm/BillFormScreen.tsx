import { dayField, findById } from "@splitter/ledger";
import { selectBills, selectCategories, selectHistoryIsRead, selectHousehold, selectMembersOf } from "@splitter/state";
import { type ReactElement, useMemo } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { NotFound, WithHistory } from "@/components/bills/Loading";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";
import { NoMembers } from "@/screens/household/NoMembers";
import { BillEditor } from "./BillEditor";

/** Gathers what the form needs, or says what is missing. */
export function BillFormScreen({ route, navigation }: ScreenProps<"BillForm">): ReactElement {
    const { t } = useLocale();
    const { householdId, billId, afterBillId, categoryId } = route.params;
    const skipThrough = dayField.safeParse(route.params.skipThrough).data;
    const household = useLedger((state) => selectHousehold(state, householdId));
    const isRead = useLedger((state) => selectHistoryIsRead(state, householdId));
    const members = useLedger((state) => selectMembersOf(state, householdId));
    const bills = useLedger((state) => selectBills(state, householdId));
    const edited = findById(bills, billId);
    const preceding = findById(bills, afterBillId);
    const allCategories = useLedger(selectCategories);
    const categories = useMemo(
        () => allCategories.filter(({ id, archived }) => !archived || id === edited?.categoryId),
        [allCategories, edited?.categoryId]
    );

    const setting = useMemo(
        () => household && { household, members, categories, bills, edited, preceding, skipThrough, categoryId },
        [household, members, categories, bills, edited, preceding, skipThrough, categoryId]
    );

    if (!setting || (isRead && billId && !edited)) return <NotFound />;
    const hasMembers = Boolean(edited) || members.some((member) => !member.archived);
    if (isRead && hasMembers && categories.length > 0) {
        return <BillEditor setting={setting} />;
    }
    return (
        <Screen title={t(billId ? "billForm.edit" : "billForm.new")}>
            <WithHistory householdId={householdId}>
                {hasMembers ? (
                    <EmptyState icon="shape-outline" title={t("billForm.noCategories")}>
                        <Button
                            look="filled"
                            label={t("category.title")}
                            onPress={() => navigation.navigate("Categories")}
                        />
                    </EmptyState>
                ) : (
                    <NoMembers householdId={householdId} />
                )}
            </WithHistory>
        </Screen>
    );
}
