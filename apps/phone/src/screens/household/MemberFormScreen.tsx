import { memberInputSchema } from "@splitter/ledger";
import { percentReader, textReader } from "@splitter/locale";
import { saveMember, selectMember } from "@splitter/state";
import { type ReactElement, useMemo, useState } from "react";
import { useForm } from "react-hook-form";
import { useLocale } from "@/hooks/locale";
import { useLedger, useLedgerDispatch } from "@/hooks/store";
import { Field } from "@/components/form/Field";
import { FormScreen } from "@/components/form/FormScreen";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { useSaving } from "@/components/form/useSaving";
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

    const form = useForm({
        defaultValues: {
            name: edited?.name ?? "",
            note: edited?.note ?? "",
            weight: readers.weight.write(edited?.defaultWeight),
        },
    });
    const { control } = form;
    const leave = useLeaveGuard(form.formState.isDirty);
    const saving = useSaving(
        form,
        ({ name, note, weight }) =>
            dispatch(
                saveMember({ id, householdId }, { name, note, defaultWeight: readers.weight.read(weight).value ?? 0 })
            ),
        () => leave()
    );

    return (
        <FormScreen title={t(edited ? "member.edit" : "member.new")} saving={saving}>
            <Field control={control} name="name" label={t("common.name")} reader={readers.name} autoFocus={!edited} />
            <Field control={control} name="note" kind="paragraph" label={t("common.note")} reader={readers.note} />
            <Field
                control={control}
                name="weight"
                kind="number"
                label={t("member.weight")}
                affix="%"
                hint={t("member.weightHint")}
                reader={readers.weight}
            />
        </FormScreen>
    );
}
