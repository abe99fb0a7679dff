import { memberInputSchema, namesakeOf, stayRefusal } from "@splitter/ledger";
import { dayReader, percentReader, textReader } from "@splitter/locale";
import { saveMember, selectMember, selectMembers } from "@splitter/state";
import { type ReactElement, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { useLocale } from "@/hooks/locale";
import { useLedger, useLedgerDispatch } from "@/hooks/store";
import { DateField } from "@/components/form/DateField";
import { Field } from "@/components/form/Field";
import { FieldPair } from "@/components/form/FieldPair";
import { Text } from "@/components/ui/Text";
import { FormNotice } from "@/components/form/FormNotice";
import { FormScreen } from "@/components/form/FormScreen";
import { ruleUnder, typed, typedOrBlank } from "@/components/form/schemaParts";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { useSaving } from "@/components/form/useSaving";
import { useSchemaForm } from "@/components/form/useSchemaForm";
import { newId } from "@/device/identity";
import type { ScreenProps } from "@/navigation/routes";

export function MemberFormScreen({ route }: ScreenProps<"MemberForm">): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const dispatch = useLedgerDispatch();
    const { householdId, memberId } = route.params;
    const edited = useLedger((state) => selectMember(state, memberId));
    const [id] = useState(() => edited?.id ?? newId());
    const readers = useMemo(() => {
        const { name, note } = memberInputSchema.shape;
        return { name: textReader(locale, name), note: textReader(locale, note), weight: percentReader(locale) };
    }, [locale]);
    const schema = useMemo(
        () =>
            memberInputSchema
                .extend({
                    name: typed(readers.name, locale),
                    note: typedOrBlank(readers.note),
                    defaultWeight: typedOrBlank(readers.weight).transform((weight) => weight ?? 0),
                    movedIn: typedOrBlank(dayReader(locale)),
                    movedOut: typedOrBlank(dayReader(locale)),
                })
                .check(ruleUnder("movedOut", locale, stayRefusal)),
        [readers, locale]
    );

    const form = useSchemaForm(schema, {
        name: edited?.name ?? "",
        note: edited?.note ?? "",
        defaultWeight: readers.weight.write(edited?.defaultWeight),
        movedIn: dayReader(locale).write(edited?.movedIn),
        movedOut: dayReader(locale).write(edited?.movedOut),
    });
    const { control } = form;
    const typedName = useWatch({ control, name: "name" });
    const namesake = namesakeOf({ id, householdId, name: typedName }, useLedger(selectMembers));
    const leave = useLeaveGuard(form.formState.isDirty);
    const saving = useSaving(
        form,
        (input) => dispatch(saveMember({ id, householdId }, input)),
        () => leave()
    );

    return (
        <FormScreen title={t(edited ? "member.edit" : "member.new")} saving={saving}>
            <Field control={control} name="name" label={t("common.name")} reader={readers.name} autoFocus={!edited} />
            {namesake && (
                <FormNotice
                    text={t(namesake.archived ? "member.archivedNamesake" : "member.namesake", { name: namesake.name })}
                />
            )}
            <Field control={control} name="note" kind="paragraph" label={t("common.note")} reader={readers.note} />
            <Field
                control={control}
                name="defaultWeight"
                kind="number"
                label={t("member.weight")}
                affix="%"
                hint={t("member.weightHint")}
                reader={readers.weight}
            />
            <FieldPair>
                <DateField form={form} name="movedIn" label={t("member.movedIn")} />
                <DateField form={form} name="movedOut" label={t("member.movedOut")} />
            </FieldPair>
            <Text variant="caption" tone="muted">
                {t("member.stayHint")}
            </Text>
        </FormScreen>
    );
}
