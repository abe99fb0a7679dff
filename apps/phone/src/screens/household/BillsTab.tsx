import { useNavigation } from "@react-navigation/native";
import { arrearsOf, dueOnBill, findById } from "@splitter/ledger";
import { selectBilledCategories, selectMembersOf, selectMonths, selectDues } from "@splitter/state";
import { memo, type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { AddButton } from "@/components/ui/AddButton";
import { Button } from "@/components/ui/Button";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { Figures } from "@/components/ui/Figures";
import { layout, ScrollPage } from "@/components/ui/layout";
import { List } from "@/components/ui/List";
import { Tappable } from "@/components/ui/Tappable";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { useToday } from "@/hooks/today";
import { BillRow } from "@/components/bills/BillRow";
import { MonthHeading } from "@/components/bills/MonthHeading";
import { type BillListItem, billListItems } from "./billListItems";
import { NoMembers } from "./NoMembers";

function ItemRow({ item }: { item: BillListItem }): ReactElement {
    const { money, period } = useLocale();
    if (item.kind === "month") {
        return (
            <MonthHeading
                month={item.key}
                totals={money(item.totalMinor)}
                dates={item.sharedPeriod ? period(item.sharedPeriod) : undefined}
            />
        );
    }
    const { bill, showsPeriod } = item;
    return <BillRow bill={bill} amountMinor={bill.amountMinor} dueMinor={dueOnBill(bill)} showsPeriod={showsPeriod} />;
}

const renderRow = (item: BillListItem): ReactElement => <ItemRow item={item} />;

function Arrears({ householdId }: { householdId: string }): ReactElement {
    const { t, money } = useLocale();
    const navigation = useNavigation();
    const dues = useLedger((state) => selectDues(state, householdId));
    const { unpaidMinor, overdueMinor } = arrearsOf(dues, useToday());
    const figures = [
        { label: t("status.unpaid"), value: unpaidMinor, status: "open", tone: "plain" },
        {
            label: t("status.overdue"),
            value: overdueMinor,
            status: "overdue",
            tone: overdueMinor > 0 ? "danger" : "plain",
        },
    ] as const;
    return (
        <View style={[layout.wrap, { gap: 0 }]}>
            {figures.map(({ label, value, status, tone }) => (
                <Tappable
                    key={status}
                    style={[layout.block, { flexGrow: 1, flexShrink: 1 }]}
                    onPress={() => navigation.navigate("History", { householdId, kind: "bill", status })}
                >
                    <Figures large figures={[{ label, value: money(value), tone }]} />
                </Tappable>
            ))}
        </View>
    );
}

export const BillsTab = memo(function BillsTab({ householdId }: { householdId: string }): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const navigation = useNavigation();
    const months = useLedger((state) => selectMonths(state, householdId));
    const categories = useLedger((state) => selectBilledCategories(state, householdId));
    const hasMembers = useLedger((state) => selectMembersOf(state, householdId).length > 0);
    const [chosenId, setChosenId] = useState<string>();
    // The chosen category's last bill may have been deleted since.
    const categoryId = findById(categories, chosenId)?.id;
    const items = useMemo(() => billListItems(months, categoryId), [months, categoryId]);
    const add = (): void => navigation.navigate("BillForm", { householdId, ...(categoryId && { categoryId }) });

    const header = (
        <>
            <Arrears householdId={householdId} />
            <View role="radiogroup" aria-label={t("common.category")}>
                <ChipRow>
                    <Chip label={t("common.all")} active={!categoryId} onPress={() => setChosenId(undefined)} />
                    {categories.map((category) => (
                        <Chip
                            key={category.id}
                            label={locale.categoryName(category)}
                            active={category.id === categoryId}
                            onPress={() => setChosenId(category.id)}
                        />
                    ))}
                </ChipRow>
            </View>
        </>
    );
    const noBills = (
        <EmptyState icon="receipt-text-plus-outline" title={t("household.noBills")} text={t("household.noBillsText")}>
            <Button look="filled" label={t("billForm.addFirst")} onPress={add} />
            <Button label={t("member.addAnother")} onPress={() => navigation.navigate("MemberForm", { householdId })} />
            <Button label={t("import.title")} onPress={() => navigation.navigate("Import", { householdId })} />
        </EmptyState>
    );
    return (
        <>
            {months.length > 0 ? (
                <List rows={items} renderRow={renderRow} header={header} />
            ) : (
                <ScrollPage>{hasMembers ? noBills : <NoMembers householdId={householdId} />}</ScrollPage>
            )}
            <AddButton label={t("billForm.add")} onPress={add} />
        </>
    );
});
