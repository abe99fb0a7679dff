import { StackActions, useNavigation } from "@react-navigation/native";
import { type BillInput, billInputSchema, NO_ATTACHMENT_EDITS, outOfStepAfter } from "@splitter/ledger";
import { addBill, editBill, type UndoableOutcome } from "@splitter/state";
import { type ReactElement, useCallback, useState } from "react";
import { useAgreedDispatch } from "@/hooks/useAgreedDispatch";
import { useLocale } from "@/hooks/locale";
import { AttachmentsField } from "@/components/attachments/AttachmentsField";
import { Field } from "@/components/form/Field";
import { FormScreen } from "@/components/form/FormScreen";
import { useLeaveGuard } from "@/components/form/useLeaveGuard";
import { useSaving } from "@/components/form/useSaving";

import { useWrite } from "@/hooks/useWrite";
import { newId } from "@/device/identity";
import { CategoryChips } from "./CategoryChips";
import { Notices } from "./Notices";
import { PayerRow } from "./PayerRow";
import { PeriodSection } from "./PeriodSection";
import { ReadingsSection } from "./ReadingsSection";
import { ArchivedResidents } from "./split/ArchivedResidents";
import { SplitEditor } from "./split/SplitEditor";
import { useBillForm } from "./useBillForm";
import { useCorrectionQuestion } from "./useCorrectionQuestion";
import type { BillSetting } from "./values";

export function BillEditor({ setting }: { setting: BillSetting }): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const navigation = useNavigation();
    const dispatch = useAgreedDispatch();

    const { announce } = useWrite();
    const { household, categories, edited } = setting;
    const [id] = useState(() => edited?.id ?? newId());
    const [fileEdits, setFileEdits] = useState(NO_ATTACHMENT_EDITS);
    const billForm = useBillForm(setting);
    const { form, readers, others } = billForm;

    const askToCorrect = useCorrectionQuestion(billForm.unit);
    async function save(terms: BillInput): Promise<UndoableOutcome | undefined> {
        const corrections = await askToCorrect(outOfStepAfter(billInputSchema.parse(terms), edited, others));
        if (!corrections) return undefined;
        return dispatch(
            edited
                ? editBill(id, { terms, seenUpdatedAt: edited.updatedAt }, corrections, fileEdits)
                : addBill({ id, householdId: household.id }, terms, corrections, fileEdits)
        );
    }

    const focusReading = useCallback(() => form.setFocus("current"), [form]);
    const leave = useLeaveGuard(form.formState.isDirty || fileEdits.added.length + fileEdits.removedIds.length > 0);
    const saving = useSaving(form, save, (outcome) => {
        // Back to the bill's page if the form came from one, and otherwise in the form's place.
        leave(() =>
            navigation.dispatch(
                StackActions.popTo("Bill", { billId: id, ...(!edited && { justAdded: "yes" }) }, { merge: true })
            )
        );
        if (outcome.undo) announce(t("bill.edited"), outcome);
    });

    return (
        <FormScreen title={t(edited ? "billForm.edit" : "billForm.new")} saving={saving}>
            <Field
                control={form.control}
                name="amount"
                kind="number"
                label={t("common.amount")}
                affix={locale.sign}
                reader={readers.money}
                large
                autoFocus={!edited}
                onNext={form.getValues("metered") ? focusReading : undefined}
            />
            <Notices billForm={billForm} about="amount" />
            <CategoryChips
                categories={categories}
                chosenId={form.getValues("categoryId")}
                onChoose={billForm.chooseCategory}
            />
            <ReadingsSection billForm={billForm} />
            <Notices billForm={billForm} about="readings" />
            <PeriodSection billForm={billForm} offersToContinue={!edited && !setting.preceding} />
            <Notices billForm={billForm} about="period" />
            <ArchivedResidents billForm={billForm} setting={setting} />
            {(form.getValues("split").length > 1 || setting.members.some(({ credit }) => credit.length > 0)) && (
                <SplitEditor billForm={billForm} setting={setting} />
            )}
            {(form.getValues("split").length > 1 || form.getValues("payerId")) && (
                <PayerRow billForm={billForm} setting={setting} />
            )}
            <Field control={form.control} name="note" kind="paragraph" label={t("common.note")} reader={readers.note} />
            <AttachmentsField stored={edited?.attachments ?? []} edits={fileEdits} onChange={setFileEdits} />
        </FormScreen>
    );
}
