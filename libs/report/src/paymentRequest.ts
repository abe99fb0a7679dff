import { isOverdue, type OpenShare, openSharesOf, totalDue } from "@splitter/ledger";
import { DASH, joinFacts, type Locale } from "@splitter/locale";
import { type Content, type Markup, markup } from "./markup";
import { figure, remark, row, table } from "./page";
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

/** Asks for all that the member owes today, whatever dates the ledger below it covers. */
export function paymentRequest(source: StatementSource, locale: Locale): Content {
    const { t, money } = locale;
    const open = openSharesOf(source.bills, source.member.id);
    if (open.length === 0) return markup`<p class="lead">${t("request.nothing")}</p>`;
    const { howToPay } = source.household;
    const amount = money(totalDue(open));
    const headings = [t("bill.title"), figure(t("request.payBy")), figure(t("common.stillDue"))];
    const rows = open.map((share) => shareRow(share, source, locale));
    return [
        markup`<p class="lead">${t("request.toPay", { amount })}</p><p>${deadlines(open, source, locale)}</p>`,
        // Above the bills, so that a long list cannot push it off the first page.
        howToPay && markup`<h2>${t("request.howToPay")}</h2><p class="typed">${howToPay}</p>`,
        table(t("request.bills"), headings, [rows, row([t("common.total"), "", figure(amount)], "strong")]),
    ];
}
