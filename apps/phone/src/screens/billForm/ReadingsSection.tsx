import { billUse, dailyUse, pairRefusal } from "@splitter/ledger";
import { memo, type ReactElement, useMemo, useState } from "react";
import { useFormState } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { CheckRow } from "@/components/ui/CheckRow";
import { layout } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { useLocale } from "@/hooks/locale";
import { Field } from "@/components/form/Field";
import { FieldPair } from "@/components/form/FieldPair";
import { FormHeading } from "@/components/form/FormScreen";
import { afterTyping, type TypedField, withMeterChange } from "./meterEntry";
import { OfferedReadings } from "./OfferedReadings";
import { type BillForm, useValues } from "./useBillForm";
import { type BillValues, meteringOf, NO_READINGS, pairOf, periodOf } from "./values";

const WATCHED = [
    "metered",
    "previous",
    "current",
    "use",
    "estimated",
    "replaced",
    "oldPrevious",
    "oldCurrent",
    "periodStart",
    "periodEnd",
] as const;

interface PairProps {
    billForm: BillForm;
    values: BillValues;
    names: readonly ["previous", "current"] | readonly ["oldPrevious", "oldCurrent"];
    onTyped: Partial<Record<keyof BillValues, (text: string) => void>>;
}

/** A reading that is lower only because it has fewer digits so far is still being typed. */
const isUnfinished = (previous: string, current: string): boolean => current.length < previous.length;

function ReadingPairFields({ billForm, values, names, onTyped }: PairProps): ReactElement {
    const { t } = useLocale();
    return (
        <FieldPair of="numbers">
            {names.map((name) => (
                <Field
                    key={name}
                    control={billForm.form.control}
                    name={name}
                    kind="number"
                    label={t(`readings.${name}`)}
                    affix={billForm.unit}
                    reader={billForm.readers.reading}
                    unfinished={isUnfinished(values[names[0]], values[name])}
                    onTyped={onTyped[name]}
                />
            ))}
        </FieldPair>
    );
}

export const ReadingsSection = memo(function ReadingsSection({ billForm }: { billForm: BillForm }): ReactElement {
    const { t, quantity, rough } = useLocale();
    const { form, readers, unit, change } = billForm;
    const values = useValues(billForm, WATCHED);
    const [unfolded, setUnfolded] = useState(values.estimated || values.replaced);
    const currentWasLeft = useFormState({ control: form.control, name: "current" }).touchedFields.current;
    const onTyped = useMemo(() => {
        const follow = (field: TypedField) => (): void => change(afterTyping(form.getValues(), field, readers));
        return Object.fromEntries(
            (Object.keys(NO_READINGS.typed) as TypedField[]).map((field) => [field, follow(field)])
        );
    }, [form, readers, change]);

    if (!values.metered) {
        return (
            <View style={[layout.wrap, { marginLeft: -12 }]}>
                <Button icon="counter" label={t("readings.add")} onPress={() => change({ metered: true })} />
            </View>
        );
    }

    const newMeter = { billForm, values, names: ["previous", "current"] as const, onTyped };
    const pair = pairOf(values.previous, values.current, readers);
    const isLower = pair !== null && pairRefusal(pair) !== null;
    const stuck = !values.replaced && isLower && (currentWasLeft || !isUnfinished(values.previous, values.current));
    const metering = meteringOf(values, readers);
    const period = periodOf(values, readers);
    const used = billUse(metering);
    const use = used === null ? null : quantity(used, unit);
    const summary =
        use &&
        period &&
        t("readings.summary", {
            use: metering.readings?.oldMeter ? t("readings.bothMeters", { use }) : use,
            daily: rough(dailyUse({ ...period, ...metering }) ?? 0, unit),
        });
    const showsOptions = unfolded || stuck || values.replaced;

    return (
        <>
            {values.replaced && <FormHeading title={t("readings.oldMeter")} />}
            {values.replaced && <ReadingPairFields {...newMeter} names={["oldPrevious", "oldCurrent"]} />}
            {values.replaced && <FormHeading title={t("readings.newMeter")} />}
            <ReadingPairFields {...newMeter} />
            <OfferedReadings billForm={billForm} />
            <Field
                control={form.control}
                name="use"
                kind="number"
                label={t("readings.consumption")}
                affix={unit}
                reader={readers.reading}
                hint={summary ?? use ?? t("readings.consumptionHint")}
                onTyped={onTyped.use}
            />
            {stuck && <Notice kind="caution" text={t("readings.waysOut")} />}
            {showsOptions && (
                <>
                    <CheckRow
                        label={t("readings.isReplaced")}
                        checked={values.replaced}
                        onChange={(replaced) => change(withMeterChange(form.getValues(), replaced, readers))}
                    />
                    {metering.statedUse === null && (
                        <CheckRow
                            label={t("readings.isEstimated")}
                            checked={values.estimated}
                            onChange={(estimated) => change({ estimated })}
                        />
                    )}
                </>
            )}
            <View
                style={[layout.line, { gap: 0, marginLeft: -12, marginBottom: -4, marginTop: showsOptions ? 0 : -8 }]}
            >
                {!showsOptions && <Button label={t("readings.options")} onPress={() => setUnfolded(true)} />}
                <Button label={t("readings.skip")} onPress={() => change(NO_READINGS)} />
            </View>
        </>
    );
});
