import {
    type Category,
    monthlyTrend,
    percentOf,
    reviewYear,
    type Spending,
    type SpendingBook,
    yearlyTrend,
} from "@splitter/ledger";
import { selectBilledCategories, selectSpendingBook } from "@splitter/state";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { Figures } from "@/components/ui/Figures";
import { layout, ScrollPage, Section } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { useToday } from "@/hooks/today";
import { CategoryBadge } from "@/components/bills/Badges";
import {
    ModeSwitch,
    type SpendingMode,
    periodChoiceIn,
    usePickedPeriod,
    yearLabel,
    YearSelector,
} from "@/components/bills/PeriodChooser";
import { columnsOf } from "./columns";
import { ConsumptionChart } from "./ConsumptionChart";
import { SpendingChart } from "./SpendingChart";
import { sameMonthsFigure } from "./yearWords";

function TrendFigure({ book, mode, year }: { book: SpendingBook; mode: SpendingMode; year: number }): ReactElement {
    const locale = useLocale();
    const { t, money } = locale;
    const today = useToday();
    const ofMonth = mode === "monthly" ? monthlyTrend(book, year) : null;
    const trend = ofMonth ?? yearlyTrend(book, year);
    const [now, before] = ofMonth
        ? [locale.month(ofMonth.month), locale.monthInText(ofMonth.before)]
        : [year, year - 1].map((shown) => yearLabel(shown, today, locale));
    const note = t("stats.versus", {
        current: `${now} (${money(trend.currentMinor)})`,
        previous: `${before} (${money(trend.previousMinor)})`,
    });
    return <Figures large figures={[{ label: t("stats.trend"), value: locale.change(trend.change), note }]} />;
}

/** Part of a year against the whole of the last would mislead on its own. */
function EarlyStop({ book, year }: { book: SpendingBook; year: number }): ReactElement | null {
    const locale = useLocale();
    const review = reviewYear(book, year);
    if (!review.stopsIn) return null;
    return (
        <>
            <Text variant="caption" tone="caution">
                {locale.t("spending.stopsEarly", { month: locale.monthInText(review.stopsIn) })}
            </Text>
            {review.change !== null && <Figures figures={[sameMonthsFigure(review, year, locale)]} />}
        </>
    );
}

function Comparison({
    title,
    spending,
    categories,
}: {
    title: string;
    spending: Spending;
    categories: Category[];
}): ReactElement {
    const locale = useLocale();
    const rows = categories
        .map((category) => ({ category, minor: spending.byCategory.get(category.id)?.spentMinor ?? 0 }))
        .filter(({ minor }) => minor > 0)
        .sort((left, right) => right.minor - left.minor);
    const percents = rows.map(({ minor }) => percentOf(minor, spending.spentMinor) ?? 0);
    return (
        <Section
            title={title}
            aside={
                <Text variant="label" style={layout.shrink}>
                    {locale.money(spending.spentMinor)}
                </Text>
            }
        >
            {rows.map(({ category, minor }, index) => (
                <Row
                    key={category.id}
                    leading={<CategoryBadge category={category} />}
                    title={locale.categoryName(category)}
                    amount={locale.money(minor)}
                    status={locale.percent(percents[index]!, percents)}
                >
                    <View style={{ width: 96, marginTop: 4 }}>
                        <ProgressBar
                            label={locale.categoryName(category)}
                            fraction={minor / spending.spentMinor}
                            color={category.color}
                        />
                    </View>
                </Row>
            ))}
        </Section>
    );
}

export const StatsTab = memo(function StatsTab({ householdId }: { householdId: string }): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const today = useToday();
    const book = useLedger((state) => selectSpendingBook(state, householdId));
    const billed = useLedger((state) => selectBilledCategories(state, householdId));
    const choice = periodChoiceIn(book, usePickedPeriod());
    const { mode, year } = choice;
    const spending = book.years.get(year);
    if (!spending) return <EmptyState icon="chart-bar" title={t("household.noBills")} text={t("stats.emptyText")} />;

    const columns = columnsOf(book, mode, year, today, locale);
    const categories = billed.filter(({ id }) => columns.some((column) => column.spending?.byCategory.has(id)));
    return (
        <ScrollPage>
            <View style={layout.block}>
                <ModeSwitch {...choice} />
                <YearSelector {...choice} />
                <TrendFigure book={book} mode={mode} year={year} />
                {mode === "yearly" && <EarlyStop book={book} year={year} />}
            </View>
            <SpendingChart columns={columns} categories={categories} />
            <Comparison
                title={t("stats.comparison", { year: yearLabel(year, today, locale) })}
                spending={spending}
                categories={categories}
            />
            <ConsumptionChart
                householdId={householdId}
                year={year}
                columns={columns}
                earlierColumns={mode === "monthly" ? columnsOf(book, mode, year - 1, today, locale) : []}
                categories={categories}
            />
        </ScrollPage>
    );
});
