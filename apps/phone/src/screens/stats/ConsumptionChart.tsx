import { type Category, findById, meteredUseIn, READING_DECIMALS } from "@splitter/ledger";
import { joinFacts } from "@splitter/locale";
import { selectSeries } from "@splitter/state";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { layout, Section } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { ComparedLines, type NamedLine } from "@/components/charts/ComparedLines";
import { useLedger } from "@/hooks/store";
import { useLocale } from "@/hooks/locale";
import { PickerField } from "@/components/form/PickerField";
import type { Column } from "./columns";
import { YearOnYearSentence } from "./YearOnYearSentence";
import { describeUse } from "./yearWords";

interface Props {
    householdId: string;
    year: number;
    columns: Column[];
    /** The same months of the year before. None when the columns are years. */
    earlierColumns: Column[];
    categories: Category[];
}

const consumedIn = (column: Column, { id }: Category): number | null =>
    column.spending?.byCategory.get(id)?.use ?? null;

export function ConsumptionChart({ householdId, year, columns, earlierColumns, categories }: Props): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const [chosenId, setChosenId] = useState<string>();
    const metered = categories.filter((category) => columns.some((column) => consumedIn(column, category) !== null));
    const category = findById(metered, chosenId) ?? metered[0];
    const series = useLedger((state) => selectSeries(state, householdId, category?.id ?? ""));
    const title = t("readings.consumption");
    if (!category) {
        return (
            <Section title={title}>
                <Text tone="muted" style={layout.block}>
                    {t("stats.noReadings")}
                </Text>
            </Section>
        );
    }
    const lineOf = (shown: Column[], ofYear: number): NamedLine => ({
        name: String(ofYear),
        points: shown.map(({ label, fullLabel, range }) => {
            const used = meteredUseIn(series, range);
            return {
                at: label.at,
                value: used && used.use,
                figures: describeUse(fullLabel, used, category.unit, locale),
            };
        }),
    });
    const spoken = columns.flatMap((column) => {
        const use = consumedIn(column, category);
        return use === null ? [] : `${column.fullLabel}: ${locale.quantity(use, category.unit)}`;
    });
    return (
        <Section title={joinFacts(title, category.unit)}>
            <View style={[layout.block, { gap: 0 }]}>
                <PickerField
                    label={t("common.category")}
                    options={metered.map((option) => ({ value: option.id, label: locale.categoryName(option) }))}
                    value={category.id}
                    onChange={setChosenId}
                />
                <View style={{ gap: 8 }}>
                    <YearOnYearSentence series={series} year={year} unit={category.unit} />
                    <ComparedLines
                        key={columns[0]?.key}
                        current={lineOf(columns, year)}
                        earlier={lineOf(earlierColumns, year - 1)}
                        color={category.color}
                        decimals={READING_DECIMALS}
                        labels={columns.map(({ label }) => label)}
                        summary={[title, ...spoken].join(". ")}
                    />
                </View>
            </View>
        </Section>
    );
}
