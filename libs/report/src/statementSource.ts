import { type Bill, type Credit, findById, type Member } from "@splitter/ledger";
import { describeWorking, joinFacts, type Locale } from "@splitter/locale";
import type { ReportSource } from "./householdReport";

export type StatementSource = Omit<ReportSource, "leftOut"> & { member: Member; credits: Credit[] };

export const billSubject = (bill: Bill, { categories }: StatementSource, locale: Locale): string =>
    joinFacts(locale.categoryName(findById(categories, bill.categoryId)), locale.period(bill));

export const shareDetail = (bill: Bill, { categories, member }: StatementSource, locale: Locale): string =>
    joinFacts(
        locale.t("history.shareOf", { amount: locale.money(bill.amountMinor) }),
        describeWorking(bill, member.id, findById(categories, bill.categoryId)?.unit, locale)
    );
