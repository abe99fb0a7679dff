import { billUse, type Correction, type OutOfStep, totalUse } from "@splitter/ledger";
import { describeReadings } from "@splitter/locale";
import { useQuestions } from "@/components/ui/Questions";
import { useLocale } from "@/hooks/locale";

/** Says what a save does to the neighbouring bills. Gives the corrections agreed to, or nothing if it is cancelled. */
export function useCorrectionQuestion(unit: string): (outOfStep: OutOfStep) => Promise<Correction[] | undefined> {
    const locale = useLocale();
    const { t, quantity } = locale;
    const { ask } = useQuestions();
    return async ({ corrections, uncorrectable }) => {
        const lines = [
            ...corrections.map(({ bill, readings }) =>
                t("readings.correction", {
                    period: locale.period(bill),
                    readings: describeReadings(readings, locale, "–"),
                    use: `${quantity(billUse(bill) ?? 0)} → ${quantity(totalUse(readings), unit)}`,
                })
            ),
            ...uncorrectable.map((bill) =>
                t("readings.uncorrectable", {
                    period: locale.period(bill),
                    readings: bill.readings && describeReadings(bill.readings, locale),
                })
            ),
        ];
        if (lines.length === 0) return [];
        const answers =
            corrections.length > 0
                ? [
                      { value: [], label: t("readings.onlyThis") },
                      {
                          value: corrections,
                          label: t(corrections.length > 1 ? "readings.correctAll" : "readings.correctBoth"),
                      },
                  ]
                : [{ value: [], label: t("readings.saveAnyway") }];
        const mendsEstimate = corrections.some(
            ({ bill, readings }) => readings.estimated && readings.current !== bill.readings?.current
        );
        const title = t(mendsEstimate ? "readings.correctEstimate" : "readings.outOfStep");
        return (await ask({ title, text: lines.join("\n\n"), answers }))?.value;
    };
}
