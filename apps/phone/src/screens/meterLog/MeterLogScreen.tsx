import {
    compareText,
    type MeterReading,
    outlookOf,
    type ReadingLine,
    readingLinesOf,
    meterLogOf,
    type MeterLogLine,
} from "@splitter/ledger";
import { joinFacts } from "@splitter/locale";
import { selectCategory, selectHousehold, selectReadingsOfMeter, selectSeries } from "@splitter/state";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { Heading, layout } from "@/components/ui/layout";
import { List } from "@/components/ui/List";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { NotFound, WithHistory } from "@/components/bills/Loading";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";
import { AddButton } from "@/components/ui/AddButton";
import { DailyUseChart } from "./DailyUseChart";
import { LogHeadings } from "./LogColumns";
import { BillLogRow, ReadingLogRow } from "./LogRows";
import { ReadingSheet } from "./ReadingSheet";

interface Item {
    key: string;
    day: string;
    line: MeterLogLine | ReadingLine;
}

export function MeterLogScreen({ route }: ScreenProps<"MeterLog">): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const { householdId, categoryId } = route.params;
    const household = useLedger((state) => selectHousehold(state, householdId));
    const category = useLedger((state) => selectCategory(state, categoryId));
    const series = useLedger((state) => selectSeries(state, householdId, categoryId));
    const readings = useLedger((state) => selectReadingsOfMeter(state, householdId, categoryId));
    const [sheet, setSheet] = useState<{ edited?: MeterReading } | null>(null);
    const lines = useMemo(() => meterLogOf(series), [series]);
    const items = useMemo(
        (): Item[] =>
            [
                ...readingLinesOf(series, readings).map((line) => ({
                    key: line.meterReading.id,
                    day: line.meterReading.takenOn,
                    line,
                })),
                ...lines.map((line) => ({ key: line.bill.id, day: line.bill.periodEnd, line })),
            ].sort((left, right) => compareText(right.day, left.day)),
        [series, readings, lines]
    );
    const unit = category?.unit ?? "";
    const renderRow = useCallback(
        ({ line }: Item) =>
            "bill" in line ? (
                <BillLogRow line={line} unit={unit} />
            ) : (
                <ReadingLogRow line={line} unit={unit} onOpen={(edited) => setSheet({ edited })} />
            ),
        [unit]
    );
    if (!household || !category) return <NotFound />;
    const outlook = outlookOf(series, readings);
    const header = (
        <>
            {lines.length > 1 && lines.some(({ dailyUse }) => dailyUse !== null) && (
                <DailyUseChart lines={lines} category={category} />
            )}
            {outlook && (
                <>
                    <Heading title={t("meter.outlookTitle", { period: locale.period(outlook) })} />
                    <Text style={[layout.inset, { paddingBottom: 12 }]}>
                        {t("meter.outlook", {
                            use: locale.rough(outlook.use, unit),
                            amount: locale.money(outlook.amountMinor),
                        })}
                    </Text>
                </>
            )}
            {lines.length > 0 && <LogHeadings unit={unit} />}
        </>
    );
    return (
        <Screen title={t("meter.title")} subtitle={joinFacts(locale.categoryName(category), household.name)}>
            <WithHistory householdId={householdId}>
                {readings.length > 0 || lines.some(({ dailyUse }) => dailyUse !== null) ? (
                    <List rows={items} renderRow={renderRow} header={header} />
                ) : (
                    <EmptyState icon="counter" title={t("meter.empty")} text={t("meter.emptyText")} />
                )}
                <AddButton label={t("meter.add")} onPress={() => setSheet({})} />
                {sheet && (
                    <ReadingSheet {...route.params} unit={unit} edited={sheet.edited} onClose={() => setSheet(null)} />
                )}
            </WithHistory>
        </Screen>
    );
}
