import { joinsBill, shareOf } from "@splitter/ledger";
import { archiveMember } from "@splitter/state";
import type { ReactNode } from "react";
import { FormNotice } from "@/components/form/FormNotice";
import { Button } from "@/components/ui/Button";
import { useLocale } from "@/hooks/locale";
import { useWrite } from "@/hooks/useWrite";
import { type BillForm, useValues } from "../useBillForm";
import { type BillSetting, periodOf } from "../values";

/** Archived members join no bill, though one often arrives after they have left. */
export function ArchivedResidents({
    billForm,
    setting: { members, edited, preceding },
}: {
    billForm: BillForm;
    setting: BillSetting;
}): ReactNode {
    const { t } = useLocale();
    const { run } = useWrite();
    const period = periodOf(useValues(billForm, ["periodStart", "periodEnd"]), billForm.readers);
    return members
        .filter((member) => period && member.archived && member.movedOut && joinsBill(member, period, preceding))
        .filter(({ id }) => !edited || !shareOf(edited, id))
        .map(({ id, name }) => (
            <FormNotice
                key={id}
                text={t("working.archivedLived", { name })}
                action={
                    <Button label={t("working.unarchive", { name })} onPress={() => run(archiveMember(id, false))} />
                }
            />
        ));
}
