import { type Bill, findById, type Member } from "@splitter/ledger";
import { joinFacts, type Locale } from "@splitter/locale";
import type { ReportSource } from "./householdReport";

export type StatementSource = Omit<ReportSource, "members" | "leftOut"> & { member: Member };

export const billSubject = (bill: Bill, { categories }: StatementSource, locale: Locale): string =>
    joinFacts(locale.categoryName(findById(categories, bill.categoryId)), locale.period(bill));
