import { type Bill, yearOnYear } from "@splitter/ledger";
import type { ReactElement } from "react";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { describeMonths } from "./yearWords";

export function YearOnYearSentence({
    series,
    year,
    unit,
}: {
    series: readonly Bill[];
    year: number;
    unit: string;
}): ReactElement | null {
    const locale = useLocale();
    const compared = yearOnYear(series, year);
    if (!compared) return null;
    const { first, last, now, before, change } = compared;
    return (
        <Text>
            {locale.t(change === null ? "yearOnYear.sentence" : "yearOnYear.withChange", {
                months: describeMonths([first, last], locale),
                year,
                yearBefore: year - 1,
                now: locale.rough(now.dailyUse, unit),
                before: locale.rough(before.dailyUse, unit),
                change: locale.change(change),
            })}
        </Text>
    );
}
