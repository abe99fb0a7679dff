import { useRoute } from "@react-navigation/native";
import { readingNear } from "@splitter/ledger";
import { selectReadingsOfMeter } from "@splitter/state";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import type { ScreenProps } from "@/navigation/routes";
import { afterTyping } from "./meterEntry";
import { type BillForm, useValues } from "./useBillForm";
import { periodOf } from "./values";

const WATCHED = ["categoryId", "previous", "current", "periodStart", "periodEnd"] as const;

/** Readings from the meter's log that were taken near the period's end, or near a start that has none. */
export function OfferedReadings({ billForm }: { billForm: BillForm }): ReactElement | null {
    const { t, quantity, day } = useLocale();
    const { form, readers, change } = billForm;
    const { householdId } = useRoute<ScreenProps<"BillForm">["route"]>().params;
    const values = useValues(billForm, WATCHED);
    const { categoryId } = values;
    const readings = useLedger((state) => selectReadingsOfMeter(state, householdId, categoryId));
    const period = readings.length > 0 && periodOf(values, readers);
    if (!period) return null;
    const near = {
        previous: values.previous ? undefined : readingNear(readings, period.periodStart),
        current: readingNear(readings, period.periodEnd),
    };
    function take(field: keyof typeof near, reading: number): void {
        change({ [field]: readers.reading.write(reading) });
        change(afterTyping(form.getValues(), field, readers));
    }
    return (
        <>
            {(["previous", "current"] as const).map((field) => {
                const offer = near[field];
                if (!offer || offer.reading === readers.reading.read(values[field]).value) return null;
                return (
                    <View key={field} style={styles.offer}>
                        <Button
                            look="tonal"
                            icon="counter"
                            label={t(`meter.offer.${field}`, {
                                reading: quantity(offer.reading),
                                day: day(offer.takenOn),
                            })}
                            onPress={() => take(field, offer.reading)}
                        />
                    </View>
                );
            })}
        </>
    );
}

const styles = StyleSheet.create({ offer: { alignItems: "flex-start", marginBottom: 12 } });
