import { type BillToEnter, type Day, monthOf } from "@splitter/ledger";
import { joinFacts } from "@splitter/locale";
import { dismissSeries } from "@splitter/state";
import type { ReactElement } from "react";
import { IconAction } from "@/components/ui/Button";
import { useQuestions } from "@/components/ui/Questions";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useWrite } from "@/hooks/useWrite";

export function DismissButton({ preceding, period }: BillToEnter): ReactElement {
    const { t, monthInText } = useLocale();
    const names = useNames();
    const { ask } = useQuestions();
    const { run } = useWrite();
    const name = joinFacts(names.categoryName(preceding.categoryId), names.household(preceding.householdId));
    async function dismiss(): Promise<void> {
        const answer = await ask<Day | null>({
            title: name,
            form: "menu",
            answers: [
                {
                    value: period.periodEnd,
                    label: t("home.skipPeriod", { month: monthInText(monthOf(period.periodEnd)) }),
                },
                { value: null, label: t("home.stopAsking") },
            ],
        });
        if (answer) await run(dismissSeries(preceding, answer.value), t("home.dismissed"));
    }
    return <IconAction icon="close" label={t("home.dismissRow", { name })} onPress={dismiss} />;
}
