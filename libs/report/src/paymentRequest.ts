import {
    type Debt,
    debtsOf,
    duesOf,
    earliestDueFirst,
    isOverdue,
    leftAfterSetOff,
    owedBetween,
    owedInReturn,
    type OpenShare,
    totalDue,
} from "@splitter/ledger";
import { DASH, describeCredit, describeSetOff, joinFacts, type Locale } from "@splitter/locale";
import { type Content, type Markup, markup } from "./markup";
import { figure, remark, row, table } from "./page";
import { namesOf } from "./standings";
import { billSubject, shareDetail, type StatementSource } from "./statementSource";

function shareRow({ bill, share, dueMinor }: OpenShare, source: StatementSource, locale: Locale): Markup {
    const { t, money } = locale;
    const paidMinor = share.shareMinor - dueMinor;
    const detail = joinFacts(
        shareDetail(bill, source, locale),
        paidMinor > 0 && t("bill.sharePaid", { paid: money(paidMinor) })
    );
    const deadline = joinFacts(
        isOverdue(bill, dueMinor, source.today) && t("status.overdue"),
        bill.dueDate ? locale.day(bill.dueDate) : DASH
    );
    return row([[billSubject(bill, source, locale), remark(detail)], figure(deadline), figure(money(dueMinor))]);
}

/** What is already late, and what falls due next. `open` has the earliest due date first. */
function deadlines(open: readonly OpenShare[], { today }: StatementSource, { t, money, day }: Locale): string {
    const late = open.filter(({ bill, dueMinor }) => isOverdue(bill, dueMinor, today));
    const nextDay = open.find(({ bill }) => bill.dueDate && bill.dueDate >= today)?.bill.dueDate;
    const next = open.filter(({ bill }) => bill.dueDate === nextDay);
    return joinFacts(
        late.length > 0 && t("request.late", { amount: money(totalDue(late)) }),
        nextDay && t("request.next", { amount: money(totalDue(next)), day: day(nextDay) })
    );
}

/** The shares owed to one creditor, less what that creditor owes in return. */
function debtTable(debt: Debt, source: StatementSource, locale: Locale): Markup {
    const { t, money } = locale;
    const name = namesOf(source.members)(debt.creditorId);
    const headings = [t("bill.title"), figure(t("request.payBy")), figure(t("common.stillDue"))];
    const inReturn = owedInReturn(source.bills, debt).map(({ bill, dueMinor }) =>
        row([
            [billSubject(bill, source, locale), remark(t("payer.setOffBills", { name }))],
            "",
            figure(money(-dueMinor)),
        ])
    );
    return table(debt.creditorId ? t("transfer.to", { name }) : t("request.bills"), headings, [
        owedBetween(source.bills, debt).map((share) => shareRow(share, source, locale)),
        inReturn,
        row([t("common.total"), "", figure(money(debt.dueMinor))], "strong"),
    ]);
}

/** Asks for all that the member owes today, whatever dates the ledger below it covers. */
export function paymentRequest(source: StatementSource, locale: Locale): Content {
    const { t, money } = locale;
    const {
        member,
        bills,
        household: { howToPay },
    } = source;
    const nameOf = namesOf(source.members);
    const all = debtsOf(duesOf(bills), source.today).filter(({ dueMinor }) => dueMinor > 0);
    const debts = all.filter(({ memberId }) => memberId === member.id);
    const inFavour = [
        ...all
            .filter(({ creditorId }) => creditorId === member.id)
            .map((debt) =>
                joinFacts(
                    t("payer.isOwed", { name: nameOf(debt.memberId), amount: money(debt.dueMinor) }),
                    describeSetOff(debt, member.name, locale)
                )
            ),
        ...describeCredit(member, nameOf, locale),
    ].map(remark);
    if (debts.length === 0) return [markup`<p class="lead">${t("request.nothing")}</p>`, inFavour];
    const open = debts
        .flatMap((debt) => leftAfterSetOff(owedBetween(bills, debt), debt.setOffMinor))
        .sort(earliestDueFirst);
    const amount = money(totalDue(open));
    return [
        markup`<p class="lead">${t("request.toPay", { amount })}</p><p>${deadlines(open, source, locale)}</p>`,
        inFavour,
        // Above the bills, so that a long list cannot push it off the first page.
        howToPay && markup`<h2>${t("request.howToPay")}</h2><p class="typed">${howToPay}</p>`,
        debts.map((debt) => debtTable(debt, source, locale)),
    ];
}
