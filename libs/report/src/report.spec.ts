import { ana, billIn, directory, ELECTRICITY, flat, readingsOf, WATER } from "@splitter/ledger/testing";
import { createLocale, currencyOf } from "@splitter/locale";
import { expect, it } from "vitest";
import { billsToReport, householdReport, statementReport } from ".";

const MARKUP = `<img src="x" onerror='1'> & </table>`;
const bills = [
    billIn("2025-02", { categoryId: WATER, amountMinor: 3000, note: MARKUP }),
    billIn("2025-01", { readings: readingsOf(450, 500), paid: [4000, { amountMinor: 1500, note: MARKUP }] }),
];
const source = {
    ...directory,
    household: flat,
    bills,
    credits: [],
    range: { from: "2025-01-01", to: "2025-12-31" },
    today: "2025-06-01",
};
const locale = createLocale("en", currencyOf("USD"));
const textOf = ({ html }) => html.replace(/<[^>]+>/g, " ").replace(/\s+/g, " ");

it("chooses bills by the end of their period and their category", () => {
    expect(billsToReport(bills, { from: "2025-02-28" }, [WATER, ELECTRICITY])).toEqual([bills[0]]);
    expect(billsToReport(bills, {}, [ELECTRICITY])).toEqual([bills[1]]);
});

it("lists totals by category and by member, then each bill with its readings, shares and payments", () => {
    const text = textOf(householdReport(source, locale));
    expect(text).toContain("Electricity 50 kWh $120.00 Water — $30.00 Total · 2 bills $150.00");
    expect(text).toContain(
        "Ana $50.00 $40.00 $10.00 Ben $50.00 $15.00 $35.00 Chi $50.00 $0.00 $50.00 Total $150.00 $55.00 $95.00"
    );
    expect(text).toContain(
        "450 → 500 · 50 kWh $120.00 $55.00 $65.00 Partial Ana Paid $40.00 · 31 Jan 2025 $40.00 $40.00 $0.00 Paid"
    );
});

it("says which categories it leaves out", () => {
    const leftOut = directory.categories.filter(({ id }) => id === WATER);
    expect(textOf(householdReport({ ...source, bills: [bills[1]], leftOut }, locale))).toContain(
        "Categories left out: Water"
    );
    expect(textOf(householdReport(source, locale))).not.toContain("left out");
});

it("shows a member their own lines only, from the opening balance to the closing one", () => {
    const text = textOf(statementReport({ ...source, member: ana, range: { from: "2025-02-01" } }, locale));
    expect(text).toContain(
        "Opening balance $0.00 28 Feb 2025 Water · 1 Feb – 28 Feb 2025 Share of $30.00 $10.00 $10.00 Closing balance $10.00 $0.00 $10.00"
    );
    expect(text).not.toContain("Ben");
});

it("keeps all that users typed as text, in the page and in its name", () => {
    const hostile = {
        ...source,
        household: { ...flat, name: `../Căn hộ ${MARKUP}`, address: MARKUP },
        members: directory.members.map((member) => ({ ...member, name: MARKUP })),
        categories: directory.categories.map((category) => ({ ...category, name: MARKUP, unit: "<img>" })),
    };
    for (const { html, fileName } of [
        householdReport(hostile, locale),
        statementReport({ ...hostile, member: hostile.members[1] }, locale),
    ]) {
        expect(html).not.toContain("<img");
        expect(html).toContain("&lt;img src=&quot;x&quot;");
        expect(html).toContain("default-src 'none'");
        expect(fileName).toMatch(/^[a-z\d-]+$/);
    }
    expect(householdReport(source, locale).fileName).toBe("report-flat-3b-2025-01-01-2025-12-31");
});

it.each(["كهرباء", "Gas\u202e"])("keeps the category %j from reordering the period beside it", (name) => {
    const odd = { ...source, member: ana, categories: directory.categories.map((category) => ({ ...category, name })) };
    for (const report of [householdReport, statementReport]) {
        expect(textOf(report(odd, locale))).toContain(`\u200e\u2068${name}\u2069 · 1 Feb – 28 Feb 2025`);
    }
});
