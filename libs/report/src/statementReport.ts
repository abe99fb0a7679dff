import { isPaidAhead, type StatementLine, statementOf } from "@splitter/ledger";
import { describeBalance, joinFacts, type Locale } from "@splitter/locale";
import type { Markup } from "./markup";
import { figure, page, type PrintableDocument, remark, row, table } from "./page";
import { paymentRequest } from "./paymentRequest";
import { billSubject, shareDetail, type StatementSource } from "./statementSource";

function lineRow(line: StatementLine, source: StatementSource, locale: Locale): Markup {
    const { t, money } = locale;
    const { bill, payment } = line;
    const subject = billSubject(bill, source, locale);
    const detail = payment
        ? joinFacts(t(isPaidAhead(line) ? "statement.paidAhead" : "statement.payment"), payment.note)
        : shareDetail(bill, source, locale);
    const amount = figure(money(line.amountMinor));
    const amounts = payment ? ["", amount] : [amount, ""];
    const balance = figure(describeBalance(line.balanceMinor, locale));
    return row([figure(locale.day(line.day)), [subject, remark(detail)], ...amounts, balance]);
}

/** A request to pay, then one member's own shares and payments, and nothing of the others'. */
export function statementReport(source: StatementSource, locale: Locale): PrintableDocument {
    const { t, money } = locale;
    const { household, member, range, today } = source;
    const statement = statementOf(source.bills, member.id, range);
    const headings = [t("statement.charged"), t("common.paid"), t("statement.balance")].map(figure);
    const [opening, closing] = [statement.openingMinor, statement.closingMinor].map((minor) =>
        figure(describeBalance(minor, locale))
    );
    const sums = [statement.chargedMinor, statement.paidMinor].map((minor) => figure(money(minor)));
    const rows = [
        range.from && row(["", t("statement.opening"), "", "", opening], "strong"),
        statement.lines.map((line) => lineRow(line, source, locale)),
        row(["", t("statement.closing"), ...sums, closing], "strong"),
    ];
    return page(
        {
            title: member.name,
            subtitles: [joinFacts(t("statement.title"), household.name)],
            nameParts: [t("statement.title"), member.name, range.from, range.to ?? today],
            today,
        },
        [
            paymentRequest(source, locale),
            table(
                joinFacts(t("statement.lines"), locale.range(range)),
                [figure(t("common.date")), t("report.entry"), ...headings],
                rows
            ),
        ],
        locale
    );
}
