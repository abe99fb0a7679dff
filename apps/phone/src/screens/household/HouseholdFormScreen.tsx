import { cycleOn, startMonthOn } from "@splitter/ledger";
import { deleteHousehold, saveHousehold, selectHousehold } from "@splitter/state";
import { type ReactElement, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { IconAction } from "@/components/ui/Button";
import { Segments } from "@/components/ui/Segments";
import { Text } from "@/components/ui/Text";
import { dropOpenedCopies } from "@/device/scratchFiles";
import { useLocale } from "@/hooks/locale";
import { useLedger, useLedgerDispatch } from "@/hooks/store";
import { useToday } from "@/hooks/today";
import { Field } from "@/components/form/Field";
import { FormScreen } from "@/components/form/FormScreen";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { useSaving } from "@/components/form/useSaving";
import { useSchemaForm } from "@/components/form/useSchemaForm";
import { useQuestions } from "@/components/ui/Questions";
import { useWrite } from "@/hooks/useWrite";
import { newId } from "@/device/identity";
import type { ScreenProps } from "@/navigation/routes";
import { DismissedCategories } from "./DismissedCategories";
import { householdFormSchema, householdReaders } from "./householdFormSchema";
import { MemberNameFields } from "./MemberNameFields";

export function HouseholdFormScreen({ route, navigation }: ScreenProps<"HouseholdForm">): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const today = useToday();
    const dispatch = useLedgerDispatch();
    const { confirm } = useQuestions();
    const { run } = useWrite();
    const edited = useLedger((state) => selectHousehold(state, route.params?.householdId));
    const [id] = useState(() => edited?.id ?? newId());
    const readers = useMemo(() => householdReaders(locale), [locale]);
    const schema = useMemo(() => householdFormSchema(readers, locale, today), [readers, locale, today]);

    const form = useSchemaForm(schema, {
        name: edited?.name ?? "",
        address: edited?.address ?? "",
        cycleStartDay: readers.day.write(edited?.cycleStartDay ?? 1),
        cycleLength: edited?.cycleLength ?? "monthly",
        cycleStartMonth: edited?.cycleLength === "bimonthly" ? edited.cycleStartMonth : null,
        howToPay: edited?.howToPay ?? "",
        members: edited ? [] : [{ name: "" }],
        askAgain: [],
    });
    const { control, setValue } = form;
    const [dayText, cycleLength, chosenMonth] = useWatch({
        control,
        name: ["cycleStartDay", "cycleLength", "cycleStartMonth"],
    });
    const day = readers.day.read(dayText).value;
    const cycleStartDay = day ?? 1;
    const cycle = { cycleStartDay, cycleLength, cycleStartMonth: chosenMonth ?? startMonthOn(cycleStartDay, today) };

    const leave = useLeaveGuard(form.formState.isDirty);
    const saving = useSaving(
        form,
        ({ terms, extras }) => dispatch(saveHousehold(id, terms, extras)),
        () => leave()
    );
    async function remove(): Promise<void> {
        if (!(await confirm(t("household.deleteQuestion", { name: edited?.name }), t("common.delete")))) return;
        leave(navigation.popToTop);
        await run(deleteHousehold(id));
        dropOpenedCopies();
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
            {!edited && (
                <MemberNameFields
                    focus={(index) => form.setFocus(`members.${index}.name`)}
                    control={control}
                    reader={readers.memberName}
                />
            )}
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
            />
            <View style={{ gap: 12, marginBottom: 24 }}>
                <Segments
                    label={t("household.cycleLength")}
                    options={(["monthly", "bimonthly"] as const).map((value) => ({
                        value,
                        label: t(`household.${value}`),
                    }))}
                    value={cycleLength}
                    onChange={(length) => setValue("cycleLength", length, { shouldDirty: true })}
                />
                {cycleLength === "bimonthly" && (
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
                            value={cycle.cycleStartMonth}
                            onChange={(month) => setValue("cycleStartMonth", month, { shouldDirty: true })}
                        />
                    </>
                )}
                {day !== null && (
                    <Text variant="detail" tone="muted">
                        {t("household.currentCycle", { period: locale.period(cycleOn(cycle, today)) })}
                    </Text>
                )}
            </View>
            <Field
                control={control}
                name="howToPay"
                kind="paragraph"
                label={t("household.howToPay")}
                hint={t("household.howToPayHint")}
                reader={readers.howToPay}
            />
            {edited && <DismissedCategories control={control} household={edited} />}
        </FormScreen>
    );
}
