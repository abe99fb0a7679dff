import { StackActions, useNavigation } from "@react-navigation/native";
import { type BillInput, billInputSchema, outOfStepAfter } from "@splitter/ledger";
import { addBill, editBill, type UndoableOutcome } from "@splitter/state";
import { type ReactElement, useDeferredValue, useState } from "react";
import { useLocale } from "@/hooks/locale";
import { useLedgerDispatch } from "@/hooks/store";
import { Field } from "@/components/form/Field";
import { FormScreen } from "@/components/form/FormScreen";
import { PickerField } from "@/components/form/PickerField";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { useSaving } from "@/components/form/useSaving";

import { useWrite } from "@/hooks/useWrite";
import { newId } from "@/device/identity";
import { Notices } from "./Notices";
import { PeriodSection } from "./PeriodSection";
import { ReadingsSection } from "./ReadingsSection";
import { SplitEditor } from "./SplitEditor";
import { useBillForm } from "./useBillForm";
import { useCorrectionQuestion } from "./useCorrectionQuestion";
import type { BillSetting } from "./values";

export function BillEditor({ setting }: { setting: BillSetting }): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const navigation = useNavigation();
    const dispatch = useLedgerDispatch();

    const { announce } = useWrite();
    const { household, categories, edited, preceding } = setting;
    const [id] = useState(() => edited?.id ?? newId());
    const billForm = useBillForm(setting);
    const { form, readers, others } = billForm;
    // The lower half is drawn after the upper, so that the form opens sooner.
    const settled = useDeferredValue(true, false);

    const askToCorrect = useCorrectionQuestion(billForm.unit);
    async function save(terms: BillInput): Promise<UndoableOutcome | undefined> {
        const corrections = await askToCorrect(outOfStepAfter(billInputSchema.parse(terms), edited, others));
        if (!corrections) return undefined;
        return dispatch(
            edited
                ? editBill(id, { terms, seenUpdatedAt: edited.updatedAt }, corrections)
                : addBill({ id, householdId: household.id }, terms, corrections)
        );
    }

    const leave = useLeaveGuard(form.formState.isDirty);
    const saving = useSaving(form, save, (outcome) => {
        // Back to the bill's page if the form came from one, and otherwise in the form's place.
        leave(() => navigation.dispatch(StackActions.popTo("Bill", { billId: id })));
        if (outcome.undo) announce(t("bill.edited"), outcome);
    });

    return (
        <FormScreen title={t(edited ? "billForm.edit" : "billForm.new")} saving={saving}>
            <PickerField
                label={t("common.category")}
                options={categories.map((category) => ({ value: category.id, label: locale.categoryName(category) }))}
                value={form.getValues("categoryId")}
                onChange={billForm.chooseCategory}
            />
            <Field
                control={form.control}
                name="amount"
                kind="number"
                label={t("common.amount")}
                affix={locale.sign}
                reader={readers.money}
                autoFocus={Boolean(preceding)}
            />
            <Notices billForm={billForm} about="amount" />
            <PeriodSection billForm={billForm} />
            <Notices billForm={billForm} about="period" />
            <ReadingsSection billForm={billForm} />
            <Notices billForm={billForm} about="readings" />
            {settled && <SplitEditor billForm={billForm} setting={setting} />}
            {settled && (
                <Field
                    control={form.control}
                    name="note"
                    kind="paragraph"
                    label={t("common.note")}
                    reader={readers.note}
                />
            )}
        </FormScreen>
    );
}
