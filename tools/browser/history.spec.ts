import { billIn, flat, inVietnam, seededHistory, snapshotOf, WATER } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";
import { printedPages } from "./support/pdf";
import { cottage, dee, inTransfer, january, february, records, OF_FLAT } from "./support/smallHistory";

const totals = (keeper) => keeper.group(keeper.t("history.totals"));
const rowsInView = (page) =>
    page
        .getByRole("button", { name: /\$/ })
        .evaluateAll((rows) => rows.map((row) => /\$[\d.]+/.exec(row.textContent)[0]));

test("filters narrow the rows and their totals", async ({ keeper, page }) => {
    await keeper.startAt("/history", records);
    await expect(totals(keeper)).toHaveText("Billed$455.90Paid$280.30Still due$175.604 bills · 5 payments ($280.30)");
    await keeper.choose("Household", "Flat 3B");
    await expect(keeper.text("Billed $240.90 · Payments $10.00")).toBeVisible();
    await keeper.choose("Member", "Ben");
    await expect(totals(keeper)).toContainText("Billed$150.30Paid$70.00Still due$80.303 bills · 2 payments ($70.00)");
    await keeper.choose("Status", "Overdue");
    await expect(totals(keeper)).toContainText("Billed$80.30Paid$10.00Still due$70.301 bill");
    await keeper.tap("Clear");

    await keeper.choose("Kind", "Bills");
    await keeper.choose("Sort", "Smallest first");
    await expect.poll(() => rowsInView(page)).toEqual(["$30.00", "$180.00", "$240.90"]);
    await keeper.tap("Dates");
    await keeper.enter({ From: "1 Jan 2025" });
    await keeper.tap("Apply");
    await keeper.choose("Category", "Electricity");
    await expect.poll(() => rowsInView(page)).toEqual(["$240.90"]);
});

test("a transfer is one row that opens to its parts, and can be deleted as one", async ({ keeper }) => {
    await keeper.startAt(OF_FLAT, records);
    await keeper.tap(/^Ana paid Transfer for 2 bills \$90\.30/);
    await keeper.tap(/^Water .*\$10\.00$/);
    await expect(keeper.control(/^Ana .*Part of a transfer/)).toBeVisible();
    await keeper.back();
    await keeper.tap(/^Ana paid Transfer for 2 bills/);
    await keeper.tap("Delete transfer");
    await expect(totals(keeper)).toContainText("4 payments ($190.00)");
    await keeper.tap("Undo");
    await expect(totals(keeper)).toContainText("5 payments ($280.30)");
});

test("a filtered transfer shows its other parts, and is deleted whole", async ({ keeper }) => {
    const march = billIn("2025-03", { paid: [inTransfer] });
    await keeper.startAt(OF_FLAT, snapshotOf([january, february, march]));
    await keeper.choose("Category", "Electricity");
    await keeper.tap(/^Ana paid Transfer for 2 bills/);
    await expect(keeper.control(/^Water .*\$10\.00$/)).toBeVisible();
    await keeper.tap("Delete transfer");
    await keeper.tap("Clear");
    await expect(totals(keeper)).toContainText("1 payment ($10.00)");
    await keeper.choose("Status", "Overdue");
    await expect(totals(keeper)).toHaveText(/1 billClear$/);
});

test("a category's filter stays in sight after its only bill is deleted", async ({ keeper }) => {
    await keeper.startAt(OF_FLAT, records);
    await keeper.choose("Category", "Water");
    await keeper.tap(/^Water .*\$30\.00/);
    await keeper.tap("Delete bill");
    await keeper.tap("Delete");
    await expect(keeper.text("Nothing matches")).toBeVisible();
    await expect(keeper.control("Category: Water")).toBeVisible();
});

test("Statistics and Spending give the same two changes for a year that stops early", async ({ keeper }) => {
    const amounts = Object.entries({ "2021-06": 20_000, "2021-12": 20_000, "2022-06": 22_489 });
    await keeper.startAt(OF_FLAT, snapshotOf(amounts.map(([month, amountMinor]) => billIn(month, { amountMinor }))));
    const sameMonths = keeper.group("Against Jan–Jun 2021: +12.4%: +$24.89");
    await keeper.tap("Spending", "tab");
    await expect(sameMonths).toBeVisible();
    await expect(keeper.text("The year's bills stop in June 2022. Against all of 2021: −43.8%.")).toBeVisible();
    await keeper.open(`/households/${flat.id}/stats`);
    await keeper.tap("Yearly", "radio");
    await expect(keeper.group(/^Trend: −43\.8%/)).toBeVisible();
    await expect(keeper.text("The year's bills stop in June 2022.")).toBeVisible();
    await expect(sameMonths).toBeVisible();
});

test("Spending and Report keep their choices across households, and a PDF names what it leaves out", async ({
    keeper,
    page,
}) => {
    const water = billIn("2025-03", { householdId: cottage.id, between: [dee], categoryId: WATER });
    await keeper.startAt(OF_FLAT, { ...records, bills: [...records.bills, water] });
    await keeper.tap("Spending", "tab");
    await keeper.tap("Yearly", "radio");
    await keeper.choose("Household: Flat 3B", "Cottage");
    await expect(keeper.control("Total, 2025 so far: $125.00")).toBeVisible();
    await expect(keeper.control("Yearly", "radio")).toBeChecked();

    await keeper.open(OF_FLAT);
    await keeper.tap("Report");
    await keeper.enter({ From: "1 Feb 2025" });
    await keeper.tap("Water", "checkbox");
    await keeper.pick("Household", "Cottage");
    const [text] = await printedPages(page, await keeper.printedBy("Generate PDF"));
    expect(text).toMatch(/^Cottage .*1 Feb – 31 Dec 2025 Categories left out: Water .*1 bill \$5\.00/);
});

test("a row shows the part of a long note that matched", async ({ keeper }) => {
    const note = `${"Read at the door. ".repeat(9)}Ask the plumber Michał`;
    await keeper.startAt(OF_FLAT, snapshotOf([billIn("2025-01", { note, paid: [{ note }] })]));
    await keeper.tap("Search");
    await keeper.control("Search", "searchbox").fill("michal");
    await expect(keeper.control(/^Electricity .*…plumber Michał/)).toBeVisible();
    await expect(keeper.control(/^Ana paid .*…plumber Michał/)).toBeVisible();
});

test("search finds notes, names, categories and amounts, whatever the case or accents", async ({ keeper, page }) => {
    await keeper.startAt(`${OF_FLAT}&kind=bill`, records);
    await keeper.tap("Search");
    const field = keeper.control("Search", "searchbox");
    await expect(field).toBeFocused();
    for (const [text, found] of [
        ["dien", ["$240.90"]],
        ["water", ["$30.00"]],
        ["ĐIỆN", ["$240.90"]],
        ["dee", []],
        ["240,90", ["$240.90"]],
        ["180.00", ["$180.00"]],
    ]) {
        await field.fill(text);
        await expect.poll(() => rowsInView(page)).toEqual(found);
    }
});

test("search knows a built-in category by its Vietnamese name", async ({ keeper }) => {
    await keeper.startAt(OF_FLAT, inVietnam(records));
    await keeper.tap("Tìm kiếm");
    await keeper.control("Tìm kiếm", "searchbox").fill("nuoc");
    await expect(totals(keeper)).toContainText(/Tổng hóa đơn3\.000\s₫.*1 hóa đơn · 1 lần trả/);
});

test("a long history draws few rows, and Back returns to the same place and filters", async ({ keeper, page }) => {
    await keeper.startAt("/history", seededHistory({ seed: 1, bills: 400, lastMonth: "2025-02" }));
    await keeper.choose("Category", "Water");
    await page.mouse.move(200, 600);
    const row = keeper.control(/^Water 1 Apr – 30 Apr 2024/);
    await expect(async () => {
        await page.mouse.wheel(0, 300);
        await expect(row).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
    await row.scrollIntoViewIfNeeded();
    expect((await rowsInView(page)).length).toBeLessThan(60);
    const place = await row.boundingBox();
    await row.click();
    await expect(keeper.text("1 Apr – 30 Apr 2024 · 30 days")).toBeVisible();
    await page.goBack();
    await expect(keeper.control("Category: Water")).toBeVisible();
    await expect.poll(() => row.boundingBox()).toEqual(place);
});

test("a long list scrolls to its oldest bill, and keeps its header's filter", async ({ keeper, page }) => {
    const history = seededHistory({ seed: 1, bills: 1000, lastMonth: "2025-02" });
    await keeper.startAt(`/households/${history.households[0].id}/bills`, history);
    await keeper.tap("Water", "radio");
    await page.mouse.move(200, 600);
    for (const [distance, goal] of [
        [20_000, keeper.control("May 2004", "heading")],
        [-20_000, keeper.control("Water", "radio")],
    ]) {
        await expect(async () => {
            await page.mouse.wheel(0, distance);
            await expect(goal).toBeInViewport({ timeout: 200 });
        }).toPass({ intervals: [0] });
    }
    await expect(keeper.control("Water", "radio")).toBeChecked();
});

test("spending shows a year by month and category, and all years, and each figure opens its bills", async ({
    keeper,
}) => {
    await keeper.startAt(OF_FLAT, records);
    await keeper.tap("Spending", "tab");
    await expect(keeper.group("Monthly average: $135.45: Over 2 months")).toBeVisible();
    await expect(keeper.group("Against Jan–Feb 2024: +50.5%: +$90.90")).toBeVisible();
    await keeper.tap("Water, February 2025: $30.00");
    await expect(totals(keeper)).toContainText("Billed$30.00Paid$10.00Still due$20.001 bill");
    await keeper.back();
    await keeper.tap("Yearly", "radio");
    await expect(keeper.control("Total, 2025 so far: $270.90")).toBeVisible();
    await keeper.tap("Electricity, 2024: $180.00");
    await expect(totals(keeper)).toContainText("Billed$180.00");
});

test("the Bills tab heads its months, filters by category and says what is unpaid and overdue", async ({
    keeper,
    page,
}) => {
    await keeper.startAt(`/households/${flat.id}/bills`, records);
    await expect(keeper.group("Unpaid: $170.60")).toBeVisible();
    await expect(keeper.text("1 Feb – 28 Feb 2025")).toBeVisible();
    await keeper.tap("Water", "radio");
    await expect(page.getByRole("heading", { level: 2 })).toHaveText(["February 2025"]);
    await keeper.tap(/^Overdue: \$150\.60/);
    await expect(totals(keeper)).toContainText("Still due$150.601 bill");
});

test("changes can be reverted, brought back or erased, and say why when they cannot", async ({ keeper, page }) => {
    await keeper.startAt(`/bills/${february.id}`, records);
    await keeper.tap("Edit bill");
    await keeper.save({ Amount: "45" });
    await keeper.tap(/^Ana/);
    await keeper.tap("Delete payment of $10.00");
    await keeper.tap("Delete bill");
    await keeper.tap("Delete");
    await expect(keeper.control(/^Flat 3B .*\$150\.60 Unpaid/)).toBeVisible();

    await keeper.open("/settings/backup");
    await keeper.pickFile((await keeper.downloadBackup()).contents);
    await keeper.tap("Replace all data");
    await keeper.tap("History");
    await keeper.tap("Changes", "tab");
    const act = (change, action) =>
        keeper
            .group(new RegExp(`^${change} ·`))
            .getByRole("button", { name: action })
            .click();
    await expect(keeper.group(/^Bill edited/)).toContainText("Amount $30.00 → $45.00");
    await act("Payment from Ana deleted", "Bring back");
    await expect(keeper.text("Its bill has been deleted. Bring the bill back first.")).toBeVisible();
    await keeper.tap("Close");
    await act("Bill deleted", "Bring back");
    await act("Bill edited", "Revert");
    await act("Payment from Ana deleted", "Erase for good");
    await page.getByRole("dialog").getByRole("button", { name: "Erase for good" }).click();
    await expect(keeper.group(/^Payment from Ana deleted/)).toHaveCount(0);
    await keeper.tap(/^Bill edited .*Undone/);
    await expect(keeper.group("Still due: $30.00")).toBeVisible();
});
