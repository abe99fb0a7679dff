import { cycleOn, type Household, type HouseholdInput, householdInputSchema, startMonthOn } from "@splitter/ledger";
import { textReader, wholeNumberReader } from "@splitter/locale";
import { deleteHousehold, saveHousehold, selectHousehold } from "@splitter/state";
import { type ReactElement, useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { IconAction } from "@/components/ui/Button";
import { Segments } from "@/components/ui/Segments";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedger, useLedgerDispatch } from "@/hooks/store";
import { useToday } from "@/hooks/today";
import { Field } from "@/components/form/Field";
import { FormScreen } from "@/components/form/FormScreen";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { useSaving } from "@/components/form/useSaving";
import { useQuestions } from "@/components/ui/Questions";
import { useWrite } from "@/hooks/useWrite";
import { newId } from "@/device/identity";
import type { ScreenProps } from "@/navigation/routes";

interface Values {
    name: string;
    address: string;
    cycleStartDay: string;
    cycleLength: Household["cycleLength"];
    /** Null until chosen, while it follows the start day. */
    cycleStartMonth: Household["cycleStartMonth"] | null;
}

export function HouseholdFormScreen({ route, navigation }: ScreenProps<"HouseholdForm">): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const today = useToday();
    const dispatch = useLedgerDispatch();
    const { confirm } = useQuestions();
    const { run } = useWrite();
    const edited = useLedger((state) => selectHousehold(state, route.params?.householdId));
    const [id] = useState(() => edited?.id ?? newId());
    const readers = useMemo(() => {
        const { name, address, cycleStartDay } = householdInputSchema.shape;
        return {
            name: textReader(locale, name),
            address: textReader(locale, address),
            day: wholeNumberReader(locale, cycleStartDay),
        };
    }, [locale]);

    const form = useForm<Values>({
        defaultValues: {
            name: edited?.name ?? "",
            address: edited?.address ?? "",
            cycleStartDay: readers.day.write(edited?.cycleStartDay ?? 1),
            cycleLength: edited?.cycleLength ?? "monthly",
            cycleStartMonth: edited?.cycleLength === "bimonthly" ? edited.cycleStartMonth : null,
        },
    });
    const { control, setValue } = form;
    const values = useWatch({ control }) as Values;
    const day = readers.day.read(values.cycleStartDay).value;
    const cycleStartDay = day ?? 1;
    const terms: HouseholdInput = {
        ...values,
        cycleStartDay,
        cycleStartMonth: values.cycleStartMonth ?? startMonthOn(cycleStartDay, today),
    };

    const leave = useLeaveGuard(form.formState.isDirty);
    const saving = useSaving(
        form,
        () => dispatch(saveHousehold(id, terms)),
        () => leave()
    );
    async function remove(): Promise<void> {
        if (!(await confirm(t("household.deleteQuestion", { name: edited?.name }), t("common.delete")))) return;
        leave(navigation.popToTop);
        await run(deleteHousehold(id));
    }

    return (
        <FormScreen
            title={t(edited ? "household.edit" : "household.new")}
            saving={saving}
            actions={
                edited && (
                    <IconAction icon="delete-outline" tone="danger" label={t("household.delete")} onPress={remove} />
                )
            }
        >
            <Field control={control} name="name" label={t("common.name")} reader={readers.name} autoFocus={!edited} />
            <Field
                control={control}
                name="address"
                kind="paragraph"
                label={t("household.address")}
                reader={readers.address}
            />
            <Field
                control={control}
                name="cycleStartDay"
                kind="number"
                label={t("household.cycleStartDay")}
                reader={readers.day}
                required
            />
            <View style={{ gap: 12 }}>
                <Segments
                    label={t("household.cycleLength")}
                    options={(["monthly", "bimonthly"] as const).map((value) => ({
                        value,
                        label: t(`household.${value}`),
                    }))}
                    value={terms.cycleLength}
                    onChange={(length) => setValue("cycleLength", length, { shouldDirty: true })}
                />
                {terms.cycleLength === "bimonthly" && (
                    <>
                        <Text variant="label" tone="accent">
                            {t("household.startMonth")}
                        </Text>
                        <Segments<1 | 2>
                            label={t("household.startMonth")}
                            options={[
                                { value: 1, label: t("household.oddMonths") },
                                { value: 2, label: t("household.evenMonths") },
                            ]}
                            value={terms.cycleStartMonth}
                            onChange={(month) => setValue("cycleStartMonth", month, { shouldDirty: true })}
                        />
                    </>
                )}
                {day !== null && (
                    <Text variant="detail" tone="muted">
                        {t("household.currentCycle", { period: locale.period(cycleOn(terms, today)) })}
                    </Text>
                )}
            </View>
        </FormScreen>
    );
}
