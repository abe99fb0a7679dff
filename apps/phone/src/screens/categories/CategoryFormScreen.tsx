import { categoryHoldingName, type CategoryInput, categoryInputSchema, type Outcome, refuse } from "@splitter/ledger";
import { joinFacts, textReader } from "@splitter/locale";
import { archiveCategory, countCategoryUses, saveCategory, selectCategories, selectCategory } from "@splitter/state";
import { failureOf } from "@splitter/storage";
import { type ReactElement, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { useLocale } from "@/hooks/locale";
import { useLedger, useLedgerDispatch } from "@/hooks/store";
import { Field } from "@/components/form/Field";
import { FormNotice } from "@/components/form/FormNotice";
import { FormScreen } from "@/components/form/FormScreen";
import { ruleUnder, typed } from "@/components/form/schemaParts";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { useSaving } from "@/components/form/useSaving";
import { useSchemaForm } from "@/components/form/useSchemaForm";
import { useWrite } from "@/hooks/useWrite";
import { Button } from "@/components/ui/Button";
import { useQuestions } from "@/components/ui/Questions";
import { newId } from "@/device/identity";
import type { ScreenProps } from "@/navigation/routes";
import { NEW_CATEGORY_LOOK, Swatches } from "./Swatches";

export function CategoryFormScreen({ route }: ScreenProps<"CategoryForm">): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const dispatch = useLedgerDispatch();
    const { confirm } = useQuestions();
    const { run } = useWrite();
    const categories = useLedger(selectCategories);
    const edited = useLedger((state) => selectCategory(state, route.params?.categoryId));
    const [id] = useState(() => edited?.id ?? newId());
    const readers = useMemo(() => {
        const { name, unit } = categoryInputSchema.shape;
        return { name: textReader(locale, name), unit: textReader(locale, unit) };
    }, [locale]);
    const schema = useMemo(
        () =>
            categoryInputSchema
                .extend({ name: typed(readers.name, locale), unit: typed(readers.unit, locale) })
                .check(
                    ruleUnder("name", locale, ({ name }) =>
                        name && categoryHoldingName({ id, name }, categories, locale.categoryName)
                            ? { code: "categoryNameTaken" }
                            : null
                    )
                ),
        [readers, locale, id, categories]
    );

    const shownName = locale.categoryName(edited);
    const look = edited ?? NEW_CATEGORY_LOOK;
    const form = useSchemaForm(schema, {
        name: shownName,
        unit: edited?.unit ?? "",
        icon: look.icon,
        color: look.color,
    });
    const { control } = form;
    const [typedName, icon, color] = useWatch({ control, name: ["name", "icon", "color"] });
    const wanted = readers.name.read(typedName).value;
    const holder = wanted ? categoryHoldingName({ id, name: wanted }, categories, locale.categoryName) : undefined;

    async function save(input: CategoryInput): Promise<Outcome | undefined> {
        if (edited && input.unit !== edited.unit) {
            const used = await dispatch(countCategoryUses(id)).catch(failureOf);
            if ("code" in used) return refuse(used);
            const question =
                used.bills > 0 ? t("category.relabelQuestion", { count: used.bills }) : t("category.relabelReadings");
            if (used.bills + used.readings > 0 && !(await confirm(question, t("category.relabel")))) return undefined;
        }
        // A built-in name that was only shown translated has not been renamed.
        const name = edited && input.name === shownName ? edited.name : input.name;
        return dispatch(saveCategory(id, { ...input, name }));
    }
    const leave = useLeaveGuard(form.formState.isDirty);
    const saving = useSaving(form, save, () => leave());
    function unarchive(holderId: string): void {
        leave();
        void run(archiveCategory(holderId, false));
    }

    return (
        <FormScreen title={t(edited ? "category.edit" : "category.new")} saving={saving}>
            <Field control={control} name="name" label={t("common.name")} reader={readers.name} autoFocus={!edited} />
            {!edited && holder?.archived && (
                <FormNotice
                    text={joinFacts(locale.categoryName(holder), t("common.archived"))}
                    action={<Button label={t("common.unarchive")} onPress={() => unarchive(holder.id)} />}
                />
            )}
            <Field
                control={control}
                name="unit"
                label={t("category.unit")}
                hint={t("category.unitHint")}
                reader={readers.unit}
            />
            <Swatches look={{ icon, color }} onChange={(patch) => form.setValues(patch, { shouldDirty: true })} />
        </FormScreen>
    );
}
