import {
    balancesByMember,
    type Bill,
    type Category,
    type Day,
    type DayRange,
    type Directory,
    dueOnBill,
    dueOnShare,
    findById,
    type Household,
    inRange,
    type Share,
    spendingOf,
    statusOf,
    sumOf,
    billUse,
} from "@splitter/ledger";
import { DASH, describeReadings, describeShareStatus, describeWorking, joinFacts, type Locale } from "@splitter/locale";
import { type Markup, markup } from "./markup";
import { figure, page, type PrintableDocument, remark, row, table } from "./page";
import { standings } from "./standings";

export interface ReportSource extends Pick<Directory, "members" | "categories"> {
    household: Household;
    /** Newest first. */
    bills: Bill[];
    /** Categories whose bills were kept out of `bills`. */
    leftOut?: readonly Category[];
    range: DayRange;
    today: Day;
}

export function billsToReport(bills: readonly Bill[], range: DayRange, categoryIds: readonly string[]): Bill[] {
    return bills.filter((bill) => inRange(bill.periodEnd, range) && categoryIds.includes(bill.categoryId));
}

function categoryTotals({ bills, categories }: ReportSource, locale: Locale): Markup {
    const { t, money } = locale;
    const { spentMinor, byCategory } = spendingOf(bills);
    const rows = categories.flatMap((category) => {
        const sum = byCategory.get(category.id);
        if (!sum) return [];
        const use = sum.use === null ? DASH : locale.quantity(sum.use, category.unit);
        return row([locale.categoryName(category), figure(use), figure(money(sum.spentMinor))]);
    });
    const headings = [t("common.category"), figure(t("readings.consumption")), figure(t("common.amount"))];
    const total = joinFacts(t("common.total"), t("common.bills", { count: bills.length }));
    return table(t("report.byCategory"), headings, [rows, row([total, "", figure(money(spentMinor))], "strong")]);
}

/** Owed, paid and still due. */
const standing = (owedMinor: number, dueMinor: number, { money }: Locale): ReturnType<typeof figure>[] =>
    [owedMinor, owedMinor - dueMinor, dueMinor].map((minor) => figure(money(minor)));

function memberTotals({ bills, members }: ReportSource, locale: Locale): Markup {
    const { t } = locale;
    const balances = balancesByMember(bills);
    const rows = members.flatMap(({ id, name }) => {
        const balance = balances.get(id);
        return balance ? row([name, ...standing(balance.chargedMinor, balance.dueMinor, locale)]) : [];
    });
    const billedMinor = sumOf(bills, (bill) => bill.amountMinor);
    const total = row([t("common.total"), ...standing(billedMinor, sumOf(bills, dueOnBill), locale)], "strong");
    const headings = [t("statement.charged"), t("common.paid"), t("common.stillDue")].map(figure);
    return table(t("report.byMember"), [t("common.member"), ...headings], [rows, total]);
}

function shareRow(share: Share, bill: Bill, { members, categories }: ReportSource, locale: Locale): Markup {
    const name = joinFacts(
        findById(members, share.memberId)?.name,
        share.percent !== null &&
            locale.percent(
                share.percent,
                bill.shares.flatMap(({ percent }) => percent ?? [])
            )
    );
    const payments = share.payments.map(({ paidOn, amountMinor, note, source }) =>
        joinFacts(
            source && locale.t(`source.${source}`),
            locale.t("bill.sharePaid", { paid: locale.money(amountMinor) }),
            locale.day(paidOn),
            note
        )
    );
    const working = describeWorking(bill, share.memberId, findById(categories, bill.categoryId)?.unit, locale);
    const amounts = standing(share.shareMinor, dueOnShare(share), locale);
    return row([
        markup`<span class="typed">${name}</span>${remark(working)}${payments.map(remark)}`,
        ...amounts,
        figure(describeShareStatus(share, locale)),
    ]);
}

function billRows(bill: Bill, source: ReportSource, locale: Locale): Markup {
    const { t } = locale;
    const { readings, dueDate, amountMinor } = bill;
    const category = findById(source.categories, bill.categoryId);
    const use = billUse(bill);
    const metered =
        use !== null &&
        joinFacts(
            readings && describeReadings(readings, locale),
            locale.quantity(use, category?.unit),
            readings?.estimated && t("readings.estimated")
        );
    const facts = joinFacts(
        dueDate && t("bill.dueOn", { day: locale.day(dueDate) }),
        bill.payerId && t("payer.paysProvider", { name: findById(source.members, bill.payerId)?.name }),
        metered
    );
    const title = [joinFacts(locale.categoryName(category), locale.period(bill)), remark(facts), remark(bill.note)];
    const dueMinor = dueOnBill(bill);
    const status = figure(t(`status.${statusOf(amountMinor, dueMinor)}`));
    const heading = row([title, ...standing(amountMinor, dueMinor, locale), status], "strong");
    return markup`<tbody class="together">${heading}${bill.shares.map((share) => shareRow(share, bill, source, locale))}</tbody>`;
}

export function householdReport(source: ReportSource, locale: Locale): PrintableDocument {
    const { t } = locale;
    const { household, range, today, leftOut = [] } = source;
    const names = leftOut.map(locale.categoryName).join(", ");
    const headings = [t("common.amount"), t("common.paid"), t("common.stillDue"), t("history.status")].map(figure);
    const rows = [...source.bills].reverse().map((bill) => billRows(bill, source, locale));
    return page(
        {
            title: household.name,
            subtitles: [
                household.address,
                joinFacts(t("report.heading"), locale.range(range)),
                names && t("report.leftOut", { names }),
            ],
            nameParts: [t("report.title"), household.name, range.from, range.to],
            today,
        },
        [
            categoryTotals(source, locale),
            memberTotals(source, locale),
            standings(source, locale),
            table(t("household.bills"), [t("report.entry"), ...headings], rows),
        ],
        locale
    );
}
