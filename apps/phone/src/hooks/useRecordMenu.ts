import type { Outcome } from "@splitter/ledger";
import { countBills, type Thunk } from "@splitter/state";
import type { BillQuery } from "@splitter/storage";
import { useLocale } from "./locale";
import { useLedgerDispatch } from "./store";
import { useQuestions } from "@/components/ui/Questions";
import { useWrite } from "./useWrite";

interface Managed {
    name: string;
    archived: boolean;
    /** The bills that would block its deletion. */
    usedBy: BillQuery;
    deleteQuestion: string;
    inUseText: string;
    edit: () => void;
    setArchived: (archived: boolean) => Thunk<Outcome>;
    remove: Thunk<Outcome>;
}

/** Edit, archive and delete, for a member or a category. One that bills use is offered archiving instead. */
export function useRecordMenu(): (record: Managed) => Promise<void> {
    const { t } = useLocale();
    const dispatch = useLedgerDispatch();
    const { ask, confirm } = useQuestions();
    const { run } = useWrite();

    async function remove(record: Managed): Promise<void> {
        // If the count cannot be read, the deletion's own check still stands in the way.
        const inUse = await dispatch(countBills(record.usedBy)).then(
            ({ bills }) => bills > 0,
            () => false
        );
        const answers = record.archived ? [] : [{ value: record.setArchived(true), label: t("common.archive") }];
        const write = inUse
            ? (await ask({ title: record.inUseText, answers }))?.value
            : (await confirm(record.deleteQuestion, t("common.delete"))) && record.remove;
        if (write) await run(write);
    }

    return async (record) => {
        const { name, archived, edit, setArchived } = record;
        const answer = await ask<() => unknown>({
            title: name,
            form: "menu",
            answers: [
                { label: t("common.edit"), value: edit },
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
