import type { DayRange, Member } from "@splitter/ledger";
import { type PrintableDocument, statementReport } from "@splitter/report";
import { type LedgerState, loadHistories, selectBooks, selectDirectory, selectHousehold } from "@splitter/state";
import { useStore } from "react-redux";
import { useLocale } from "./locale";
import { useLedgerDispatch } from "./store";
import { useToday } from "./today";
import { usePdfSharing } from "./usePdfSharing";

interface StatementSharing {
    busy: boolean;
    send: (member: Member, range?: DayRange) => Promise<void>;
}

/** Shares a member's request and statement as a PDF. It reads the household's history first, so any screen can. */
export function useStatementSharing(): StatementSharing {
    const locale = useLocale();
    const today = useToday();
    const store = useStore<LedgerState>();
    const dispatch = useLedgerDispatch();
    const { busy, share } = usePdfSharing();

    async function compose(member: Member, range: DayRange): Promise<PrintableDocument> {
        await dispatch(loadHistories([member.householdId]));
        const state = store.getState();
        const household = selectHousehold(state, member.householdId);
        if (!household) throw new Error("The member's household has been deleted");
        const books = selectBooks(state, household.id);
        return statementReport({ household, member, ...selectDirectory(state), ...books, range, today }, locale);
    }
    return { busy, send: (member, range = {}) => share(() => compose(member, range)) };
}
