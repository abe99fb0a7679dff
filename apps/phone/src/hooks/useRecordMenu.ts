import type { Outcome } from "@splitter/ledger";
import { checkDeletion, type Deletable, deleteRecord, type Thunk } from "@splitter/state";
import { useNames } from "./names";
import { useLocale } from "./locale";
import { useLedgerDispatch } from "./store";
import { type Answer, useQuestions } from "@/components/ui/Questions";
import { useWrite } from "./useWrite";

interface Managed {
    name: string;
    archived: boolean;
    identity: Deletable;
    deleteQuestion: string;

    edit: () => void;
    extra?: Answer<() => unknown>;
    setArchived: (archived: boolean) => Thunk<Outcome>;
}

/** Edit, archive and delete, for a member or a category. One that bills use is offered archiving instead. */
export function useRecordMenu(): (record: Managed) => Promise<void> {
    const { t } = useLocale();
    const dispatch = useLedgerDispatch();
    const { ask, confirm } = useQuestions();
    const names = useNames();
    const { run } = useWrite();

    async function remove(record: Managed): Promise<void> {
        const check = await dispatch(checkDeletion(record.identity));
        // If the check cannot be made, the deletion makes it again and reports the failure.
        const inUse = !check.ok && check.refusal.code !== "storageFailed" && check.refusal;
        const answers = record.archived ? [] : [{ value: record.setArchived(true), label: t("common.archive") }];
        const write = inUse
            ? (await ask({ title: names.refusal(inUse), answers }))?.value
            : (await confirm(record.deleteQuestion, t("common.delete"))) && deleteRecord(record.identity);
        if (write) await run(write);
    }

    return async (record) => {
        const { name, archived, edit, setArchived } = record;
        const answer = await ask<() => unknown>({
            title: name,
            form: "menu",
            answers: [
                { label: t("common.edit"), value: edit },
                ...(record.extra ? [record.extra] : []),
                {
                    label: t(archived ? "common.unarchive" : "common.archive"),
                    value: () => run(setArchived(!archived)),
                },
                { label: t("common.delete"), danger: true, value: () => remove(record) },
            ],
        });
        answer?.value();
    };
}
