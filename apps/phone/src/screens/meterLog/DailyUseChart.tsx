import {
    type Category,
    groupBy,
    meteredUseIn,
    type MeterLogLine,
    monthOf,
    READING_DECIMALS,
    shiftMonth,
    SLIGHT_GAP_DAYS,
    yearOf,
} from "@splitter/ledger";
import { DASH, joinFacts } from "@splitter/locale";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Heading, layout } from "@/components/ui/layout";
import { columnCentre } from "@/components/charts/ChartFrame";
import { ComparedLines } from "@/components/charts/ComparedLines";
import { useLocale } from "@/hooks/locale";
import { YearOnYearSentence } from "../stats/YearOnYearSentence";
import { describeUse } from "../stats/yearWords";

const CHARTED_BILLS = 24;

export const DailyUseChart = memo(function DailyUseChart({
    lines,
    category,
}: {
    lines: MeterLogLine[];
    category: Category;
}): ReactElement {
    const locale = useLocale();
    const series = lines.map(({ bill }) => bill);
    const latest = lines.find(({ dailyUse }) => dailyUse !== null)?.bill;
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
        figures: line && describeUse(locale.period(line.bill), meteredUseIn([line.bill], {}), category.unit, locale),
    }));
    const months = groupBy(series, (bill) => monthOf(bill.periodEnd));
    const earlier = columns.map((line, index) => {
        const at = columnCentre(index, columns.length);
        if (!line) return { at, value: null, figures: null };
        const month = shiftMonth(monthOf(line.bill.periodEnd), -12);
        const used = meteredUseIn(months.get(month) ?? [], {});
        return {
            at,
            value: used && used.dailyUse,
            figures: describeUse(locale.month(month), used, category.unit, locale),
        };
    });
    const spoken = recent.map(
        ({ bill, dailyUse }) =>
            `${locale.day(bill.periodEnd)}: ${dailyUse === null ? DASH : locale.rough(dailyUse, category.unit)}`
    );
    return (
        <>
            <Heading title={joinFacts(title, category.unit)} />
            <View style={layout.block}>
                {latest && <YearOnYearSentence series={series} year={yearOf(latest.periodEnd)} unit={category.unit} />}
                <ComparedLines
                    key={columns.length}
                    height={140}
                    current={{ name: locale.t("yearOnYear.recent"), points }}
                    earlier={{ name: locale.t("yearOnYear.earlier"), points: earlier }}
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
});
