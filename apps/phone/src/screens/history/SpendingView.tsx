import { StackActions, useNavigation } from "@react-navigation/native";
import {
    type DayRange,
    monthsOfYear,
    rangeOfMonths,
    rangeOfYear,
    reviewYear,
    type SpendingBook,
    yearlyTrend,
} from "@splitter/ledger";
import { selectBilledCategories, selectSpendingBook } from "@splitter/state";
import type { ReactElement } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { Figures } from "@/components/ui/Figures";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { useToday } from "@/hooks/today";
import {
    ModeSwitch,
    periodChoiceIn,
    type PickedPeriod,
    yearLabel,
    YearSelector,
} from "@/components/bills/PeriodChooser";
import { sameMonthsFigure } from "../stats/yearWords";
import { type SpendingLine, SpendingTable } from "./SpendingTable";

function YearFigures({ book, year }: { book: SpendingBook; year: number }): ReactElement {
    const locale = useLocale();
    const { t, money } = locale;
    const review = reviewYear(book, year);
    const { change } = yearlyTrend(book, year);
    return (
        <>
            <Figures large figures={[{ label: t("common.total"), value: money(review.currentMinor) }]} />
            <Figures
                figures={[
                    {
                        label: t("spending.average"),
                        value: money(review.averageMinor),
                        note: t("spending.averageOver", { count: review.months.length }),
                    },
                    sameMonthsFigure(review, year, locale),
                ]}
            />
            {review.stopsIn && change !== null && (
                <Text variant="caption" tone="muted">
                    {t("spending.stopsEarly", { month: locale.monthInText(review.stopsIn) })}{" "}
                    {t("spending.againstWholeYear", { year: year - 1, change: locale.change(change) })}
                </Text>
            )}
            {review.change !== null && review.billedNow !== review.billedBefore && (
                <Text variant="caption" tone="caution">
                    {t("spending.uneven", { now: review.billedNow, before: review.billedBefore })}
                </Text>
            )}
        </>
    );
}

export function SpendingView({
    householdId,
    period,
}: {
    householdId: string | undefined;
    period: PickedPeriod;
}): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const today = useToday();
    const navigation = useNavigation();
    const book = useLedger((state) => selectSpendingBook(state, householdId));
    const categories = useLedger((state) => selectBilledCategories(state, householdId));
    const choice = periodChoiceIn(book, period);
    const { mode, year, years } = choice;
    if (years.length === 0)
        return <EmptyState icon="table" title={t("household.noBills")} text={t("history.emptyText")} />;

    const yearLine = (shown: number): SpendingLine => ({
        label: String(shown),
        fullLabel: yearLabel(shown, today, locale),
        range: rangeOfYear(shown),
        spending: book.years.get(shown),
    });
    const monthLines = monthsOfYear(year).map((month) => ({
        label: locale.shortMonth(month),
        fullLabel: locale.month(month),
        range: rangeOfMonths(month, month),
        spending: book.months.get(month),
    }));
    const monthly = mode === "monthly";
    const lines = monthly ? [...monthLines, { ...yearLine(year), isTotal: true }] : years.map(yearLine).reverse();
    // Pushed as a screen of its own, so that Back returns to this table.
    const open = (range: DayRange, categoryId?: string): void =>
        navigation.dispatch(
            StackActions.push("History", {
                kind: "bill",
                ...range,
                ...(householdId && { householdId }),
                ...(categoryId && { categoryId }),
            })
        );

    return (
        <SpendingTable
            lines={lines}
            categories={categories.filter(({ id }) => !monthly || book.years.get(year)?.byCategory.has(id))}
            onOpen={open}
        >
            <View style={layout.block}>
                <ModeSwitch {...choice} />
                {monthly && <YearSelector {...choice} />}
                {monthly && <YearFigures book={book} year={year} />}
                <Text variant="caption" tone="muted">
                    {t("spending.inCurrency", { code: locale.currencyCode })}
                </Text>
            </View>
        </SpendingTable>
    );
}
