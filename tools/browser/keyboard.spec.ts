import { billOf, seededHistory, snapshotOf } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";

const history = seededHistory({ seed: 5, bills: 60 });
const rowsOf = (page) => page.getByRole("button", { name: /\$/ });

test("a list is read in the order that it is shown, after filters and scrolling", async ({ keeper, page }) => {
    async function expectTopToBottom() {
        const isInOrder = (rows) =>
            rows.length > 5 &&
            rows.slice(1).every((row, at) => row.getBoundingClientRect().y > rows[at].getBoundingClientRect().y);
        await expect.poll(() => rowsOf(page).evaluateAll(isInOrder)).toBe(true);
    }
    await keeper.startAt("/history", history);
    await keeper.choose("Kind", "Bills");
    await keeper.choose("Sort", "Smallest first");
    await expectTopToBottom();
    const topRow = await rowsOf(page).first().textContent();
    await rowsOf(page).nth(2).hover();
    await page.mouse.wheel(0, 1500);
    await expect(rowsOf(page).first()).not.toHaveText(topRow);
    await expectTopToBottom();
});

test("Tab goes on past a list's first screenful", async ({ keeper, page }) => {
    await keeper.startAt("/history", history);
    await rowsOf(page).first().focus();
    for (let row = 0; row < 20; row++) {
        await expect(rowsOf(page).last()).not.toBeFocused();
        await page.keyboard.press("Tab");
    }
    await expect(rowsOf(page).and(page.locator(":focus"))).toBeInViewport();
});

test("a press on a row draws no more rows", async ({ keeper, page }) => {
    await keeper.startAt("/history", history);
    await rowsOf(page).nth(2).hover();
    await page.waitForTimeout(500);
    const drawn = await rowsOf(page).count();
    await page.mouse.down();
    await expect(rowsOf(page).nth(2)).toBeFocused();
    await page.waitForTimeout(500);
    await expect(rowsOf(page)).toHaveCount(drawn);
});

test("the focus returns to a menu's button from the question that the menu led to", async ({ keeper, page }) => {
    const records = snapshotOf([]);
    await keeper.startAt(`/households/${records.households[0].id}/members`, records);
    for (const label of ["More for Ana", "Delete", "Cancel"]) {
        await keeper.control(label).focus();
        await page.keyboard.press("Enter");
        if (label === "Delete") await expect(page.getByRole("dialog").filter({ hasText: "Delete Ana" })).toBeFocused();
    }
    await expect(keeper.control("More for Ana")).toBeFocused();
});

test("a sheet or dialog that a key opened takes the focus, and gives it back", async ({ keeper, page }) => {
    const bill = billOf({ amountMinor: 9000 });
    await keeper.startAt(`/bills/${bill.id}`, snapshotOf([bill]));
    await keeper.control(/^Ana/).focus();
    await page.keyboard.press("Enter");
    await expect(keeper.control("Payment from Ana", "dialog")).toBeFocused();
    await keeper.enter({ "Note (optional)": "half typed" });
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog").filter({ has: keeper.control("Discard") })).toBeFocused();
    await page.keyboard.press("Escape");
    await expect(keeper.field("Note (optional)")).toBeFocused();
    await keeper.enter({ "Note (optional)": "" });
    await page.keyboard.press("Escape");
    await expect(keeper.control(/^Ana/)).toBeFocused();
});
