import { type Category, type MeterLogLine, READING_DECIMALS, SLIGHT_GAP_DAYS } from "@splitter/ledger";
import { DASH, joinFacts } from "@splitter/locale";
import { type ReactElement } from "react";
import { View } from "react-native";
import { Heading, layout } from "@/components/ui/layout";
import { columnCentre } from "@/components/charts/ChartFrame";
import { LineChart } from "@/components/charts/LineChart";
import { useLocale } from "@/hooks/locale";

const CHARTED_BILLS = 24;

export function DailyUseChart({ lines, category }: { lines: MeterLogLine[]; category: Category }): ReactElement {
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
