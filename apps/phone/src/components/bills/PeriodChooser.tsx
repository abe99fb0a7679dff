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

/** What the user picked, whichever household is in view. The year is 0 until one is picked. */
export interface PickedPeriod {
    mode: SpendingMode;
    setMode: (mode: SpendingMode) => void;
    year: number;
    setYear: (year: number) => void;
}

interface PeriodChoice extends PickedPeriod {
    /** Those with bills, oldest first. */
    years: number[];
}

export function usePickedPeriod(): PickedPeriod {
    const [mode, setMode] = useState<SpendingMode>("monthly");
    const [year, setYear] = useState(0);
    return { mode, setMode, year, setYear };
}

/** The year is the picked one if it has bills, else the latest that has, and 0 when there are no bills. */
export function periodChoiceIn(book: SpendingBook, picked: PickedPeriod): PeriodChoice {
    const years = billedYears(book);
    return { ...picked, years, year: years.includes(picked.year) ? picked.year : (years.at(-1) ?? 0) };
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
