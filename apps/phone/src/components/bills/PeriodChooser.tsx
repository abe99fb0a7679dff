import { billedYears, type SpendingBook, yearOf } from "@splitter/ledger";
import type { Locale } from "@splitter/locale";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { IconAction } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { layout } from "@/components/ui/layout";
import { Segments } from "@/components/ui/Segments";
import { useLocale } from "@/hooks/locale";
import { useToday } from "@/hooks/today";
import { useQuestions } from "@/components/ui/Questions";

export type SpendingMode = "monthly" | "yearly";

export function yearLabel(year: number, today: string, { t }: Locale): string {
    return year >= yearOf(today) ? t("calendar.soFar", { year }) : String(year);
}

interface PeriodChoice {
    mode: SpendingMode;
    setMode: (mode: SpendingMode) => void;
    /** Those with bills, oldest first. */
    years: number[];
    /** The latest until another is chosen, and 0 when there are no bills. */
    year: number;
    setYear: (year: number) => void;
}

export function usePeriodChoice(book: SpendingBook): PeriodChoice {
    const [mode, setMode] = useState<SpendingMode>("monthly");
    const [chosen, setYear] = useState(0);
    const years = billedYears(book);
    return { mode, setMode, years, year: years.includes(chosen) ? chosen : (years.at(-1) ?? 0), setYear };
}

export function ModeSwitch({ mode, setMode }: PeriodChoice): ReactElement {
    const { t } = useLocale();
    const options = (["monthly", "yearly"] as const).map((value) => ({ value, label: t(`spending.${value}`) }));
    return <Segments label={t("spending.view")} options={options} value={mode} onChange={setMode} />;
}

export function YearSelector({ years, year, setYear }: PeriodChoice): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const today = useToday();
    const { ask } = useQuestions();
    const [earlier, later] = [years[years.indexOf(year) - 1], years[years.indexOf(year) + 1]];
    async function choose(): Promise<void> {
        const answers = years.map((value) => ({ value, label: String(value) })).reverse();
        setYear((await ask({ title: t("calendar.year"), answers, form: { chosen: year } }))?.value ?? year);
    }
    return (
        <View style={[layout.line, { justifyContent: "space-between" }]}>
            <IconAction
                icon="chevron-left"
                label={t("calendar.previousYear")}
                disabled={!earlier}
                onPress={() => setYear(earlier ?? year)}
            />
            <Chip active chooses={t("calendar.year")} label={yearLabel(year, today, locale)} onPress={choose} />
            <IconAction
                icon="chevron-right"
                label={t("calendar.nextYear")}
                disabled={!later}
                onPress={() => setYear(later ?? year)}
            />
        </View>
    );
}
