import { joinsBill, shareOf } from "@splitter/ledger";
import { archiveMember } from "@splitter/state";
import { memo, type ReactNode, useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { FormNotice } from "@/components/form/FormNotice";
import { Button } from "@/components/ui/Button";
import { useLocale } from "@/hooks/locale";
import { useWrite } from "@/hooks/useWrite";
import { type BillForm, useValues } from "../useBillForm";
import { type BillSetting, periodOf } from "../values";

/** Archived members join no bill, though one often arrives after they have left. */
export const ArchivedResidents = memo(function ArchivedResidents({
    billForm,
    setting: { members, edited, preceding },
}: {
    billForm: BillForm;
    setting: BillSetting;
}): ReactNode {
    const { t } = useLocale();
    const { run } = useWrite();
    const period = periodOf(useValues(billForm, ["periodStart", "periodEnd"]), billForm.readers);
    // An edited bill takes in nobody by itself.
    const { form } = billForm;
    const returning = useRef<string | null>(null);
    const rows = useWatch({ control: form.control, name: "split", disabled: !edited });
    useEffect(() => {
        const index = rows.findIndex(({ memberId }) => memberId === returning.current);
        if (index < 0) return;
        returning.current = null;
        form.setValue(`split.${index}.included`, true, { shouldDirty: true });
    }, [form, rows]);
    function unarchive(id: string): Promise<void> {
        returning.current = id;
        return run(archiveMember(id, false));
    }
    return members
        .filter((member) => period && member.archived && member.movedOut && joinsBill(member, period, preceding))
        .filter(({ id }) => !edited || !shareOf(edited, id))
        .map(({ id, name }) => (
            <FormNotice
                key={id}
                text={t("working.archivedLived", { name })}
                action={<Button label={t("working.unarchive", { name })} onPress={() => unarchive(id)} />}
            />
        ));
});
