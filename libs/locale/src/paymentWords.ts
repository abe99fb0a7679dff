import {
    type Consequence,
    creditorIdOf,
    type Debt,
    isPaidAhead,
    type Member,
    paidFrom,
    type PaymentEntry,
    type Share,
} from "@splitter/ledger";
import { joinFacts, type Locale } from "./locale";

type NameOf = (memberId: string) => string;

export const describeSetOff = (
    { owedMinor, setOffMinor }: Pick<Debt, "owedMinor" | "setOffMinor">,
    name: string,
    { t, money }: Locale
): string => (setOffMinor > 0 ? t("payer.setOff", { owed: money(owedMinor), setOff: money(setOffMinor), name }) : "");

export const describeDebt = ({ creditorId, dueMinor }: Debt, nameOf: NameOf, { t, money }: Locale): string =>
    t("payer.owes", { name: creditorId ? nameOf(creditorId) : t("payer.household"), amount: money(dueMinor) });

export const describeCredit = ({ credit }: Member, nameOf: NameOf, { t, money }: Locale): string[] =>
    credit.map(({ holderId, amountMinor }) =>
        holderId
            ? t("credit.with", { amount: money(amountMinor), name: nameOf(holderId) })
            : t("credit.has", { amount: money(amountMinor) })
    );

export function describeCreditUse(share: Share, { t, money }: Locale): string {
    const usedMinor = paidFrom("credit", share);
    return usedMinor > 0 ? t("credit.from", { amount: money(usedMinor) }) : "";
}

/** What kind of line it is on a statement. */
export function describeEntryKind(entry: PaymentEntry, { t }: Locale): string {
    if (entry.source && entry.source !== "imported") return t(`source.${entry.source}`);
    return t(isPaidAhead(entry) ? "statement.paidAhead" : "statement.payment");
}

/** Who got it, what it paid, and what was kept of it. `firstBill` names the bill of its first part. */
export function describeEntry(
    entry: PaymentEntry,
    firstBill: string | undefined,
    nameOf: NameOf,
    { t, money }: Locale
): string {
    const { parts, credit, source } = entry;
    const creditorId = source !== "own" && source !== "paidBack" && creditorIdOf(entry);
    return joinFacts(
        source === "imported" && t("source.imported"),
        creditorId && t("transfer.to", { name: nameOf(creditorId) }),
        parts.length > 1 ? t("transfer.row", { bills: t("common.bills", { count: parts.length }) }) : firstBill,
        credit?.kind === "kept" && t("credit.keptAmount", { amount: money(credit.amountMinor) })
    );
}

export function describeConsequence(
    consequence: Consequence,
    bill: string,
    nameOf: NameOf,
    { t, money }: Locale
): string {
    if (consequence.kind === "goesWithImport") {
        const { edited, payments, files } = consequence;
        const since = joinFacts(
            edited && t("import.edited"),
            payments > 0 && t("common.payments", { count: payments }),
            files > 0 && t("import.files", { count: files })
        );
        return t("consequence.goesWithImport", { bill, since });
    }
    const partyOf = (id: string | null): string => (id ? nameOf(id) : t("payer.household"));
    const facts = { bill, name: nameOf(consequence.memberId), amount: money(consequence.amountMinor) };
    if (!("fromId" in consequence)) return t(`consequence.${consequence.kind}`, facts);
    return t(`consequence.${consequence.kind}`, {
        ...facts,
        from: partyOf(consequence.fromId),
        to: partyOf(consequence.bill.payerId),
    });
}
