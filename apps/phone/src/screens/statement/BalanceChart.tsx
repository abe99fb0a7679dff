import { type DayRange, daysBetween, shiftDay, type Statement } from "@splitter/ledger";
import { describeBalance } from "@splitter/locale";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { layout, Section } from "@/components/ui/layout";
import { LineChart, type LinePoint } from "@/components/charts/LineChart";
import { useLocale } from "@/hooks/locale";

/** Leaves room to see the last step. */
const LAST_STEP_AT = 0.97;
/** Unless a range says where to start. Many years of steps would merge into a blot. */
const USUAL_MONTHS = 18;

export const BalanceChart = memo(function BalanceChart({
    statement,
    range,
}: {
    statement: Statement;
    range: DayRange;
}): ReactElement | null {
    const locale = useLocale();
    const { t } = locale;
    const { closingMinor } = statement;
    const last = statement.lines.at(-1)?.day;
    if (!last) return null;
    const since = range.from ?? shiftDay(last, { months: -USUAL_MONTHS });
    const lines = statement.lines.filter(({ day }) => day >= since);
    const openingMinor = statement.lines.at(-lines.length - 1)?.balanceMinor ?? statement.openingMinor;
    const first = lines[0]?.day ?? last;
    if (first === last) return null;

    const span = daysBetween(first, last);
    const dayEnds = lines.filter((line, index) => line.day !== lines[index + 1]?.day);
    const points: LinePoint[] = [
        { at: 0, value: openingMinor },
        ...dayEnds.map(({ day, balanceMinor }) => ({
            at: (LAST_STEP_AT * daysBetween(first, day)) / span,
            value: balanceMinor,
        })),
        { at: 1, value: closingMinor },
    ];
    const highest = dayEnds.reduce((most, line) => Math.max(most, line.balanceMinor), openingMinor);
    const figures = { highest: describeBalance(highest, locale), latest: describeBalance(closingMinor, locale) };
    return (
        <Section title={t("statement.chart")}>
            <View style={layout.inset}>
                <LineChart
                    stepped
                    height={130}
                    points={points}
                    decimals={locale.currencyDecimals}
                    labels={[first, last].map((day, at) => ({ at, text: locale.day(day) }))}
                    summary={`${t("statement.chart")}. ${t("statement.chartSummary", figures)}`}
                />
            </View>
        </Section>
    );
});
