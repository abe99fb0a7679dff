import {
    type Bill,
    billUse,
    dayCount,
    dueOnBill,
    gapBefore,
    monthOf,
    neighboursOf,
    yearEarlierBill,
} from "@splitter/ledger";
import { joinFacts } from "@splitter/locale";
import { deleteBill, payInFull, selectSeries } from "@splitter/state";
import { type ReactElement, type ReactNode, useDeferredValue, useMemo } from "react";
import { View } from "react-native";
import { Button, IconAction } from "@/components/ui/Button";
import { layout, ScrollPage } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useLedger } from "@/hooks/store";
import { useToday } from "@/hooks/today";
import { WithBill } from "@/components/bills/Loading";
import { useQuestions } from "@/components/ui/Questions";
import { Screen } from "@/components/ui/Screen";
import { useWrite } from "@/hooks/useWrite";
import type { ScreenProps } from "@/navigation/routes";
import { BillAttachments } from "./BillAttachments";
import { NextToEnter } from "./NextToEnter";
import { ReadingsCard } from "./ReadingsCard";
import { Shares } from "./Shares";
import { Summary } from "./Summary";
import { Timeline } from "./Timeline";
import { WhyItChanged } from "./WhyItChanged";

type Props = Pick<ScreenProps<"Bill">, "navigation"> & { bill: Bill; justAdded: boolean };

interface BackgroundProps {
    bill: Bill;
    series: Bill[];
}

function Background({ bill, series }: BackgroundProps): ReactElement {
    const unit = useNames().category(bill.categoryId)?.unit ?? "";
    const { previous } = neighboursOf(series, bill);
    return (
        <>
            <BillAttachments bill={bill} />
            {previous && (
                <WhyItChanged
                    bill={bill}
                    previous={previous}
                    uncoveredDays={gapBefore(bill, series)}
                    yearEarlier={yearEarlierBill(series, bill)}
                    unit={unit}
                />
            )}
            <Timeline bill={bill} />
        </>
    );
}

/** What lies below the shares and readings is drawn after them, so that the page answers a tap at once. */
function DeferredBackground({ bill, series }: BackgroundProps): ReactNode {
    return useDeferredValue<ReactNode>(
        useMemo(() => <Background bill={bill} series={series} />, [bill, series]),
        null
    );
}

function BillPage({ bill, justAdded, navigation }: Props): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const today = useToday();
    const { confirm } = useQuestions();
    const { run } = useWrite();
    const { id: billId, householdId } = bill;
    const names = useNames();
    const category = names.category(bill.categoryId);
    const series = useLedger((state) => selectSeries(state, householdId, bill.categoryId));
    const { previous, next } = neighboursOf(series, bill);
    const use = billUse(bill);

    async function remove(): Promise<void> {
        if (!(await confirm(t("bill.deleteQuestion", { amount: locale.money(bill.amountMinor) }), t("common.delete"))))
            return;
        navigation.goBack();
        await run(deleteBill(billId), t("bill.deleted"));
    }
    const payAll = (): unknown =>
        run(
            payInFull(
                billId,
                bill.shares.map(({ id }) => id),
                today
            ),
            t("bill.allPaid")
        );
    const stepTo = (other?: Bill) => (): void => navigation.setParams({ billId: other?.id ?? billId });
    const actions = (
        <>
            <IconAction
                icon="pencil-outline"
                label={t("bill.edit")}
                onPress={() => navigation.navigate("BillForm", { householdId, billId })}
            />
            <IconAction icon="delete-outline" tone="danger" label={t("bill.delete")} onPress={remove} />
        </>
    );

    return (
        <Screen
            title={locale.categoryName(category)}
            subtitle={joinFacts(locale.month(monthOf(bill.periodEnd)), names.household(householdId))}
            actions={actions}
        >
            <ScrollPage>
                <View style={[layout.line, { padding: 4, gap: 0 }]}>
                    <IconAction
                        icon="chevron-left"
                        label={t("bill.previous")}
                        disabled={!previous}
                        onPress={stepTo(previous)}
                    />
                    <Text variant="detail" tone="muted" style={[layout.fill, layout.centred]}>
                        {joinFacts(locale.period(bill), t("common.days", { count: dayCount(bill) }))}
                    </Text>
                    <IconAction icon="chevron-right" label={t("bill.next")} disabled={!next} onPress={stepTo(next)} />
                </View>
                <Summary bill={bill} />
                <View style={[layout.wrap, layout.inset, { paddingBottom: 16 }]}>
                    {dueOnBill(bill) > 0 && <Button grows look="filled" label={t("bill.payAll")} onPress={payAll} />}
                    {!category?.archived && (
                        <Button
                            grows
                            look="tonal"
                            label={t("bill.addNext")}
                            onPress={() => navigation.navigate("BillForm", { householdId, afterBillId: billId })}
                        />
                    )}
                </View>
                {justAdded && <NextToEnter householdId={householdId} />}
                <Shares bill={bill} />
                {use !== null && <ReadingsCard bill={bill} use={use} unit={category?.unit ?? ""} />}
                <DeferredBackground bill={bill} series={series} />
            </ScrollPage>
        </Screen>
    );
}

export function BillScreen({ route, navigation }: ScreenProps<"Bill">): ReactElement {
    return (
        <WithBill billId={route.params.billId}>
            {(bill) => <BillPage bill={bill} justAdded={Boolean(route.params.justAdded)} navigation={navigation} />}
        </WithBill>
    );
}
