import { noteOf, type StatementLine, statementOf } from "@splitter/ledger";
import {
    describeBalance,
    describeCreditUse,
    describeEntry,
    describeEntryKind,
    joinFacts,
    type Locale,
} from "@splitter/locale";
import { type Content, type Markup, markup } from "./markup";
import { figure, page, type PrintableDocument, remark, row, table } from "./page";
import { paymentRequest } from "./paymentRequest";
import { namesOf } from "./standings";
import { billSubject, shareDetail, type StatementSource } from "./statementSource";

function entryCell({ entry }: StatementLine, source: StatementSource, locale: Locale): Content {
    if (entry.kind === "charge")
        return [
            billSubject(entry.bill, source, locale),
            remark(joinFacts(shareDetail(entry.bill, source, locale), describeCreditUse(entry.share, locale))),
        ];
    const firstBill = entry.parts[0] && billSubject(entry.parts[0].bill, source, locale);
    return [
        describeEntry(entry, firstBill, namesOf(source.members), locale),
        remark(joinFacts(describeEntryKind(entry, locale), noteOf(entry))),
    ];
}

/** Charged, paid in money, or settled otherwise. */
const columnOf = ({ entry }: StatementLine): number =>
    entry.kind === "charge" ? 0 : entry.source === "own" || entry.source === "setOff" ? 2 : 1;

function lineRow(line: StatementLine, columns: number, source: StatementSource, locale: Locale): Markup {
    const amount = figure(locale.money(line.entry.kind === "charge" ? line.changeMinor : -line.changeMinor));
    const amounts = Array.from({ length: columns }, (_, column) => (column === columnOf(line) ? amount : ""));
    return row([
        figure(locale.day(line.day)),
        entryCell(line, source, locale),
        ...amounts,
        figure(describeBalance(line.balanceMinor, locale)),
    ]);
}

/** A request to pay and one member's own shares and payments, and nothing of the others'. A range comes first. */
export function statementReport(source: StatementSource, locale: Locale): PrintableDocument {
    const { t, money } = locale;
    const { household, member, range, today } = source;
    const statement = statementOf(source, member.id, range);
    const totals = [
        statement.chargedMinor,
        statement.paidMinor - statement.paidBackMinor,
        statement.ownMinor + statement.setOffMinor,
    ];
    const columns = totals[2] ? 3 : 2;
    const headings = [
        ...[t("statement.charged"), t("common.paid"), t("statement.otherwise")].slice(0, columns),
        t("statement.balance"),
    ].map(figure);
    const [opening, closing] = [statement.openingMinor, statement.closingMinor].map((minor) =>
        figure(describeBalance(minor, locale))
    );
    const sums = totals.slice(0, columns).map((minor) => figure(money(minor)));
    const rows = [
        range.from && row(["", t("statement.opening"), ...sums.map(() => ""), opening], "strong"),
        statement.lines.map((line) => lineRow(line, columns, source, locale)),
        row(["", t("statement.closing"), ...sums, closing], "strong"),
    ];
    const lines = table(
        joinFacts(t("statement.lines"), locale.range(range)),
        [figure(t("common.date")), t("report.entry"), ...headings],
        rows
    );
    const request = paymentRequest(source, locale);
    const body =
        (range.from ?? range.to)
            ? [
                  markup`<p class="lead">${locale.range(range)}</p>`,
                  markup`<p>${t("statement.closing")}: ${describeBalance(statement.closingMinor, locale)}</p>`,
                  lines,
                  markup`<h2>${t("statement.asOfToday", { day: locale.day(today) })}</h2>`,
                  request,
              ]
            : [request, lines];
    return page(
        {
            title: member.name,
            subtitles: [joinFacts(t("statement.title"), household.name)],
            nameParts: [t("statement.title"), member.name, range.from, range.to ?? today],
            today,
        },
        body,
        locale
    );
}
