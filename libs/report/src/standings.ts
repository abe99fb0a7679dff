import { type Bill, debtsOf, duesOf, findById, type Member, partsWhere, totalOfParts } from "@splitter/ledger";
import { describeCredit, describeDebt, describeSetOff, joinFacts, type Locale } from "@splitter/locale";
import type { Content } from "./markup";
import { remark, row, table } from "./page";

export const namesOf =
    (members: readonly Member[]) =>
    (id: string | null): string =>
        findById(members, id ?? "")?.name ?? "";

/** What of "Paid" was no money, who owes whom, and who holds credit. Nothing for a household that has none of these. */
export function standings({ bills, members }: { bills: Bill[]; members: Member[] }, locale: Locale): Content {
    const { t, money } = locale;
    const nameOf = namesOf(members);
    const notMoney = (["own", "setOff", "credit"] as const).map((source) => {
        const minor = totalOfParts(partsWhere(bills, (payment) => payment.source === source));
        return minor > 0 && `${t(`source.${source}`)} ${money(minor)}`;
    });
    const debts = debtsOf(duesOf(bills), "")
        .filter(({ creditorId }) => creditorId)
        .map((debt) =>
            row([
                nameOf(debt.memberId),
                [describeDebt(debt, nameOf, locale), remark(describeSetOff(debt, nameOf(debt.creditorId), locale))],
            ])
        );
    const credit = members.flatMap((member) =>
        describeCredit(member, nameOf, locale).map((text) => row([member.name, text]))
    );
    return [
        notMoney.some(Boolean) && remark(t("report.paidIncludes", { parts: joinFacts(...notMoney) })),
        debts.length > 0 && table(t("payer.whoOwesWhom"), [t("common.member"), t("common.stillDue")], debts),
        credit.length > 0 && table(t("credit.heldToday"), [t("common.member"), t("common.amount")], credit),
    ];
}
