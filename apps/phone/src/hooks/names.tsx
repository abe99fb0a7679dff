import { type Bill, type Category, findById, monthOf, type Refusal } from "@splitter/ledger";
import { describeRefusal, isolateText } from "@splitter/locale";
import { selectCategories, selectHouseholds, selectMembers } from "@splitter/state";
import { createContext, type PropsWithChildren, type ReactElement, use, useMemo } from "react";
import { useLocale } from "./locale";
import { useLedger } from "./store";

export interface Names {
    household(id: string | undefined): string;
    member(id: string): string;
    category(id: string): Category | undefined;
    categoryName(id: string): string;
    /** Its category and month. */
    bill(bill: Bill): string;
    refusal(refusal: Refusal): string;
}

const NamesContext = createContext<Names | null>(null);

/** One subscription to the store for all the rows that show a name. */
export function NamesProvider({ children }: PropsWithChildren): ReactElement {
    const locale = useLocale();
    const households = useLedger(selectHouseholds);
    const members = useLedger(selectMembers);
    const categories = useLedger(selectCategories);
    const names = useMemo<Names>(() => {
        const member = (id: string): string => findById(members, id)?.name ?? "";
        const categoryName = (id: string): string => locale.categoryName(findById(categories, id));
        return {
            household: (id) => findById(households, id)?.name ?? "",
            member,
            category: (id) => findById(categories, id),
            categoryName,
            bill: ({ categoryId, periodEnd }) =>
                `${isolateText(categoryName(categoryId))}, ${locale.monthInText(monthOf(periodEnd))}`,
            refusal: (refusal) => describeRefusal(refusal, locale, member),
        };
    }, [locale, households, members, categories]);
    return <NamesContext value={names}>{children}</NamesContext>;
}

export const useNames = (): Names => use(NamesContext)!;
