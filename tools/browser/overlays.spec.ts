import { ana, billOf, snapshotOf } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";

const bill = billOf({ amountMinor: 9000 });
const records = snapshotOf([bill]);

test.use({ viewport: { width: 320, height: 568 } });

test("Escape closes only what is on top, and asks before it loses typed text", async ({ keeper, page }) => {
    await keeper.startAt(`/bills/${bill.id}`, records);
    await keeper.tap(/^Ana/);
    await keeper.enter({ "Note (optional)": "half typed" });
    await page.keyboard.press("Escape");
    await expect(keeper.control("Discard")).toBeVisible();
    await page.keyboard.press("Escape");
    await expect(keeper.control("Discard")).toBeHidden();
    await expect(keeper.field("Note (optional)")).toHaveValue("half typed");
    await keeper.enter({ "Note (optional)": "" });
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("the calendar shows a month of six weeks on a small phone", async ({ keeper, page }) => {
    await keeper.startAt(`/bills/${bill.id}`, records);
    await keeper.tap(/^Ana/);
    await keeper.tap(new RegExp(keeper.t("calendar.pick", { label: ".*" })));
    await expect(page.getByTestId("react-native-paper-dates-day-2025-2-31")).toBeInViewport({ ratio: 0.9 });
});

test("a long name leaves the amount and Undo in the snackbar", async ({ keeper }) => {
    const members = records.members.map((member) => (member.id === ana.id ? { ...ana, name: "W".repeat(40) } : member));
    await keeper.startAt(`/bills/${bill.id}`, { ...records, members });
    await keeper.tap(/^Pay in full for W/);
    await expect(keeper.text(/^W+… paid \$30\.00$/).last()).toBeInViewport({ ratio: 1 });
    await expect(keeper.control("Undo")).toBeInViewport({ ratio: 1 });
});
