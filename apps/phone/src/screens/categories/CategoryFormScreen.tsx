import { type CategoryInput, categoryInputSchema, cleanText, type Outcome, refuse } from "@splitter/ledger";
import { textReader } from "@splitter/locale";
import { countBills, saveCategory, selectCategory } from "@splitter/state";
import { failureOf } from "@splitter/storage";
import { type ReactElement, useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useLocale } from "@/hooks/locale";
import { useLedger, useLedgerDispatch } from "@/hooks/store";
import { Field } from "@/components/form/Field";
import { FormScreen } from "@/components/form/FormScreen";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { useSaving } from "@/components/form/useSaving";
import { useQuestions } from "@/components/ui/Questions";
import { newId } from "@/device/identity";
import type { ScreenProps } from "@/navigation/routes";
import { NEW_CATEGORY_LOOK, Swatches } from "./Swatches";

export function CategoryFormScreen({ route }: ScreenProps<"CategoryForm">): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const dispatch = useLedgerDispatch();
    const { confirm } = useQuestions();
    const edited = useLedger((state) => selectCategory(state, route.params?.categoryId));
    const [id] = useState(() => edited?.id ?? newId());
    const readers = useMemo(() => {
        const { name, unit } = categoryInputSchema.shape;
        return { name: textReader(locale, name), unit: textReader(locale, unit) };
    }, [locale]);

    const shownName = locale.categoryName(edited);
    const { icon, color } = edited ?? NEW_CATEGORY_LOOK;
    const form = useForm({ defaultValues: { name: shownName, unit: edited?.unit ?? "", look: { icon, color } } });
    const { control } = form;
    const look = useWatch({ control, name: "look" });

    async function save(terms: CategoryInput): Promise<Outcome | undefined> {
        if (edited && cleanText(terms.unit) !== edited.unit) {
            const used = await dispatch(countBills({ categoryId: id })).catch(failureOf);
            if ("code" in used) return refuse(used);
            const question = t("category.relabelQuestion", { count: used.bills });
            if (used.bills > 0 && !(await confirm(question, t("category.relabel")))) return undefined;
        }
        // A built-in name that was only shown translated has not been renamed.
        const name = edited && cleanText(terms.name) === shownName ? edited.name : terms.name;
        return dispatch(saveCategory(id, { ...terms, name }));
    }
    const leave = useLeaveGuard(form.formState.isDirty);
    const saving = useSaving(
        form,
        ({ name, unit }) => save({ name, unit, ...look }),
        () => leave()
    );

    return (
        <FormScreen title={t(edited ? "category.edit" : "category.new")} saving={saving}>
            <Field control={control} name="name" label={t("common.name")} reader={readers.name} autoFocus={!edited} />
            <Field
                control={control}
                name="unit"
                label={t("category.unit")}
                hint={t("category.unitHint")}
                reader={readers.unit}
            />
            <Swatches
                look={look}
                onChange={(patch) => form.setValue("look", { ...look, ...patch }, { shouldDirty: true })}
            />
        </FormScreen>
    );
}
