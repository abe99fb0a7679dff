import {
    type Category,
    meterLogOf,
    type MeterLogLine,
    READING_DECIMALS,
    SLIGHT_GAP_DAYS,
    billUse,
    unitCost,
} from "@splitter/ledger";
import { DASH, describeReadings, joinFacts } from "@splitter/locale";
import { selectCategory, selectHousehold, selectSeries } from "@splitter/state";
import { type ReactElement, useCallback, useMemo } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { Heading, layout } from "@/components/ui/layout";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { columnCentre } from "@/components/charts/ChartFrame";
import { LineChart } from "@/components/charts/LineChart";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { useOpenBill } from "@/hooks/useOpenBill";
import { NotFound, WithHistory } from "@/components/bills/Loading";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";

const CHARTED_BILLS = 24;

function DailyUseChart({ lines, category }: { lines: MeterLogLine[]; category: Category }): ReactElement {
    const locale = useLocale();
    const recent = lines.slice(0, CHARTED_BILLS).reverse();
    const title = locale.t("meter.chart", { count: recent.length });
    // Days that no bill covers take a column of their own, which breaks the line.
    const columns = recent.flatMap((line, index) =>
        index > 0 && line.gapDays > SLIGHT_GAP_DAYS ? [null, line] : [line]
    );
    const points = columns.map((line, index) => ({
        at: columnCentre(index, columns.length),
        value: line?.dailyUse ?? null,
        hollow: line?.bill.readings?.estimated,
    }));
    const spoken = recent.map(
        ({ bill, dailyUse }) =>
            `${locale.day(bill.periodEnd)}: ${dailyUse === null ? DASH : locale.rough(dailyUse, category.unit)}`
    );
    return (
        <>
            <Heading title={joinFacts(title, category.unit)} />
            <View style={layout.block}>
                <LineChart
                    height={140}
                    points={points}
                    color={category.color}
                    decimals={READING_DECIMALS}
                    labels={[recent[0], recent.at(-1)].map((line, at) => ({
                        at,
                        text: line ? locale.day(line.bill.periodEnd) : "",
                    }))}
                    summary={[title, ...spoken].join(". ")}
                />
            </View>
        </>
    );
}

function LogRow({
    line: { bill, dailyUse, gapDays, jumpedFrom },
    unit,
}: {
    line: MeterLogLine;
    unit: string;
}): ReactElement {
    const locale = useLocale();
    const { t, quantity } = locale;
    const openBill = useOpenBill();
    const { readings } = bill;
    const use = billUse(bill);
    const rates = t("meter.rates", {
        daily: locale.rough(dailyUse ?? 0, unit),
        cost: locale.roughCost(unitCost(bill)),
        unit: unit || t("readings.unit"),
    });
    const marks = joinFacts(
        readings?.estimated && t("readings.estimated"),
        readings?.oldMeter && t("meter.replaced"),
        gapDays > 0 && t("meter.gap", { count: gapDays }),
        jumpedFrom !== null && t("meter.jump", { reading: quantity(jumpedFrom) })
    );
    return (
        <Row
            title={locale.period(bill)}
            detail={[readings ? describeReadings(readings, locale) : t("readings.none"), use !== null && rates]
                .filter(Boolean)
                .join("\n")}
            amount={use === null ? DASH : quantity(use, unit)}
            status={locale.money(bill.amountMinor)}
            onPress={() => openBill(bill.id)}
        >
            {marks ? (
                <Text variant="detail" tone="caution">
                    {marks}
                </Text>
            ) : null}
        </Row>
    );
}

export function MeterLogScreen({ route }: ScreenProps<"MeterLog">): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const { householdId, categoryId } = route.params;
    const household = useLedger((state) => selectHousehold(state, householdId));
    const category = useLedger((state) => selectCategory(state, categoryId));
    const series = useLedger((state) => selectSeries(state, householdId, categoryId));
    const lines = useMemo(() => meterLogOf(series).map((line) => ({ ...line, key: line.bill.id })), [series]);
    const unit = category?.unit ?? "";
    const renderItem = useCallback(({ item }: { item: MeterLogLine }) => <LogRow line={item} unit={unit} />, [unit]);
    if (!household || !category) return <NotFound />;
    return (
        <Screen title={t("meter.title")} subtitle={joinFacts(locale.categoryName(category), household.name)}>
            <WithHistory householdId={householdId}>
                {lines.some(({ dailyUse }) => dailyUse !== null) ? (
                    <List
                        data={lines}
                        renderItem={renderItem}
                        ListHeaderComponent={
                            lines.length > 1 ? <DailyUseChart lines={lines} category={category} /> : null
                        }
                    />
                ) : (
                    <EmptyState icon="counter" title={t("meter.empty")} text={t("meter.emptyText")} />
                )}
            </WithHistory>
        </Screen>
    );
}
