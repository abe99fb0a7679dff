import { type Category, findById, type Refusal } from "@splitter/ledger";
import { describeRefusal } from "@splitter/locale";
import { type LedgerDispatch, type LedgerState, selectCategories, selectMembers } from "@splitter/state";
import { useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useLocale } from "./locale";

export const useLedger = useSelector.withTypes<LedgerState>();
export const useLedgerDispatch = useDispatch.withTypes<LedgerDispatch>();

export interface Names {
    member(id: string): string;
    category(id: string): Category | undefined;
    categoryName(id: string): string;
    refusal(refusal: Refusal): string;
}

export function useNames(): Names {
    const locale = useLocale();
    const members = useLedger(selectMembers);
    const categories = useLedger(selectCategories);
    return useMemo(() => {
        const member = (id: string): string => findById(members, id)?.name ?? "";
        return {
            member,
            category: (id) => findById(categories, id),
            categoryName: (id) => locale.categoryName(findById(categories, id)),
            refusal: (refusal) => describeRefusal(refusal, locale, member),
        };
    }, [locale, members, categories]);
}
