import { ana, billIn, snapshotOf, WATER } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";
import { printedPages } from "./support/pdf";

const records = snapshotOf([
    billIn("2010-03", { categoryId: WATER, amountMinor: 3000, paid: [400] }),
    billIn("2010-04", { amountMinor: 6000 }),
    billIn("2022-03", { categoryId: WATER, amountMinor: 9000 }),
]);

test("a search by date and its filters survive a reload, and so does clearing them", async ({ keeper, page }) => {
    await keeper.startAt("/history", records);
    await keeper.choose("Kind", "Bills");
    await keeper.tap("Search");
    const field = keeper.control("Search", "searchbox");
    await field.fill("tháng 3/2010");
    await expect(page).toHaveURL(/text=.*2010/);
    await keeper.reload();
    await expect(field).toHaveValue("tháng 3/2010");
    await expect(keeper.control("Kind: Bills")).toBeVisible();
    await expect(keeper.group("Totals")).toContainText("Billed$30.00");
    await keeper.tap("Clear");
    await expect(page).toHaveURL(/\/history$/);
});

test("nonsense in the address is dropped", async ({ keeper }) => {
    await keeper.startAt("/history?from=soon&to=2010-12-31&status=lost&text=a&text=b", records);
    await expect(keeper.group("Totals")).toContainText("Billed$90.00");
});

test("a statement and its PDF lead with the range, and call today's figure today's", async ({ keeper, page }) => {
    await keeper.startAt(`/members/${ana.id}`, records);
    await keeper.tap("Dates");
    await keeper.enter({ From: "1 Jan 2010", To: "31 Dec 2010" });
    await keeper.tap("Apply");
    await expect(page.getByRole("group", { name: /^(Closing balance|Still due)/ })).toHaveText([
        "Closing balance$26.00",
        "Still due today$56.00",
    ]);
    await expect(keeper.group("Unpaid shares")).toHaveCount(0);
    const [text] = await printedPages(page, await keeper.printedBy("Send statement as PDF"));
    expect(text).toMatch(/31 Dec 2010 Closing balance: \$26\.00 .*As of today, .* To pay now: \$56\.00/);
});
