import { ana, ben, billIn, billOf, flat, snapshotOf } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";
import { touchInTurn } from "./support/touch";

test.use({ hasTouch: true, isMobile: true, realClock: true });

const bill = billOf({ amountMinor: 24_090, paid: [{ amountMinor: 3000 }] });
const GAPS = [80, 400, 160, 280];

/** Taps twice, with each of the gaps in turn, and checks what is then in view. */
function doubleTapper(keeper) {
    let turn = 0;
    return async (name, result, dialogs = 0) => {
        const control = keeper.control(name).last();
        await touchInTurn([control, control], GAPS[turn++ % GAPS.length]);
        await expect(result.first()).toBeVisible();
        await expect(keeper.page.getByRole("dialog")).toHaveCount(dialogs);
    };
}

test("a double tap pays, saves or deletes once on a bill", async ({ keeper }) => {
    const twice = doubleTapper(keeper);
    const paid = (amount) => keeper.group(`Paid: ${amount}`);
    await keeper.startAt(`/bills/${bill.id}`, snapshotOf([bill]));
    await twice("Pay in full for Ben", paid("$110.30"));
    await twice("Undo", paid("$30.00"));
    await twice("Mark everyone paid", paid("$240.90"));
    await keeper.tap("Undo");
    await twice(/^Ben/, keeper.field("Amount"), 1);
    await keeper.enter({ Amount: "10" });
    await twice("Save", paid("$40.00"));
    await keeper.tap(/^Chi/);
    await keeper.enter({ Amount: "5" });
    await twice("Close", keeper.control("Discard"), 1);
    await twice("Discard", paid("$40.00"));
    await keeper.tap(/^Ana/);
    await twice("Delete payment of $30.00", paid("$10.00"));
    await keeper.tap("Edit bill");
    await keeper.enter({ Amount: "300" });
    await twice("Save", keeper.group("Still due: $290.00"));
    await twice("Delete bill", keeper.control("Delete"), 1);
    await twice("Delete", keeper.text("Bill deleted"));

    await keeper.open("/history");
    await keeper.tap("Changes", "tab");
    await twice(/^Erase for good/, keeper.control("Cancel"), 1);
    await twice(/^Erase for good/, keeper.group(/^Bill deleted/));
    await expect(keeper.group(/^Payment from Ana deleted/)).toHaveCount(0);
    await twice(/^Bring back/, keeper.control(/^Bill deleted .*Undone/));
    await twice(/^Revert/, keeper.control(/^Bill edited .*Undone/));
});

const shared = snapshotOf(
    ["2025-01", "2025-02"].map((month) => billIn(month, { amountMinor: 10_000, between: [ana, ben] }))
);

test("a double tap settles, saves or deletes once in a household", async ({ keeper }) => {
    const twice = doubleTapper(keeper);
    await keeper.startAt(`/households/${flat.id}/members`, shared);
    await twice("Settle for Ana", keeper.field("Amount"), 1);
    await twice("Save", keeper.control(/^Ana .*Owes nothing/));
    await twice("Add member", keeper.field("Name"));
    await keeper.enter({ Name: "Dee" });
    await twice("Save", keeper.control("More for Dee"));
    await keeper.tap("More for Dee");
    await twice("Delete", keeper.text("Delete Dee from this household?"), 1);
    await twice("Delete", keeper.control(/^Ben .*Owes \$100\.00/));
    await expect(keeper.control("More for Dee")).toHaveCount(0);

    await keeper.open("/history");
    await keeper.tap(/^Ana paid .*Transfer/);
    await twice("Delete transfer", keeper.text("Transfer deleted"));
    await keeper.open(`/households/${flat.id}/bills`);
    await keeper.tap("Add bill");
    await keeper.enter({ Amount: "90" });
    await twice("Save", keeper.group("Still due: $90.00"));
    await keeper.back();
    await keeper.tap(/^More for/);
    await keeper.tap("Edit household");
    await keeper.enter({ Name: "Loft" });
    await twice("Save", keeper.control("Loft", "heading"));
    await keeper.tap(/^More for/);
    await keeper.tap("Edit household");
    await twice("Delete household", keeper.control("Delete"), 1);
    await twice("Delete", keeper.control("Restore a backup"));
});

test("a double tap answers no question in Settings", async ({ keeper, page }) => {
    const twice = doubleTapper(keeper);
    await keeper.startAt("/settings", shared);
    await twice(/^Decimal places/, page.getByRole("radio", { name: /^\$100\.00/, checked: true }), 1);

    await twice("Cancel", keeper.control("Decimal places 2"));
    await keeper.tap(/^Currency/);
    await keeper.enter({ "Find a currency": "vnd" });
    await twice("Apply", keeper.control(/^Keep the figures/, "radio"), 1);
    await keeper.tap("Cancel");
    await keeper.tap(/^Categories/);
    await keeper.tap("Add category");
    await keeper.enter({ Name: "Heating" });
    await twice("Save", keeper.control("More for Heating"));
    await keeper.tap("More for Heating");
    await twice("Delete", keeper.text("Delete the category Heating?"), 1);
    await twice("Delete", keeper.control("Add category"));
    await expect(keeper.control("More for Heating")).toHaveCount(0);
    await keeper.open("/settings/backup");
    await keeper.pickFile((await keeper.downloadBackup()).contents);
    await twice("Replace all data", keeper.control("History"));
});

test("quick taps elsewhere, on arrows and on checkboxes all count", async ({ keeper }) => {
    await keeper.startAt(`/bills/${shared.bills[0].id}`, shared);
    await touchInTurn([keeper.control("Pay in full for Ben"), keeper.control("Pay in full for Ana")], 200);
    await expect(keeper.group("Paid: $100.00")).toBeVisible();
    await keeper.tap("Edit bill");
    await keeper.tap("Change dates");
    const arrow = keeper.control("Next period");
    await touchInTurn([arrow, arrow, arrow], 80);
    await expect(keeper.field("Period start")).toHaveValue("1 Apr 2025");
    const box = keeper.control(/^Chi/, "checkbox");
    await touchInTurn([box, box], 80);
    await expect(box).not.toBeChecked();
});
