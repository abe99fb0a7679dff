import { daysBetween, type Statement } from "@splitter/ledger";
import { describeBalance } from "@splitter/locale";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { layout, Section } from "../../components/basics/layout";
import { LineChart, type LinePoint } from "../../components/charts/LineChart";
import { useLocale } from "../../components/context/locale";

/** Leaves room to see the last step. */
const LAST_STEP_AT = 0.97;

export const BalanceChart = memo(function BalanceChart({ statement }: { statement: Statement }): ReactElement | null {
    const locale = useLocale();
    const { t } = locale;
    const { lines, openingMinor, closingMinor } = statement;
    const [first, last] = [lines[0]?.day, lines.at(-1)?.day];
    if (!first || !last || first === last) return null;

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
