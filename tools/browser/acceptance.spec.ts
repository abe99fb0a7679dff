import { ana, ben, billIn, directory, readingsOf, snapshotOf } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";
import { printedPages } from "./support/pdf";

// The product's acceptance checks. Check 12, the face lock, and the share sheet of check 9 are in apps/phone/test.

async function openNewBill(keeper, snapshot = snapshotOf()) {
    await keeper.restore(snapshot);
    await keeper.tap(/^Flat 3B/);
    await keeper.tap("Add bill");
}

test("1. Empty start", async ({ keeper }) => {
    await keeper.open("/");
    await expect(keeper.text("Create your first household")).toBeVisible();
    await keeper.tap("History");
    await expect(keeper.text("0 bills · 0 payments ($0.00)")).toBeVisible();
});

test("2. Create a household", async ({ keeper }) => {
    await keeper.open("/");
    await keeper.tap("Create household");
    await keeper.save({ Name: "Flat 3B", "Cycle start day": "5" });
    await expect(keeper.control(/^Flat 3B 0 members/)).toBeVisible();
    await keeper.reload();
    await keeper.tap(/^Flat 3B 0 members/);
    await keeper.tap(/^More for/);
    await keeper.tap("Edit household");
    await expect(keeper.text("Current cycle: 5 Mar – 4 Apr 2025")).toBeVisible();
});

test("3. Equal split", async ({ keeper, page }) => {
    await keeper.open("/");
    await keeper.createHousehold("Flat 3B", ["Ana", "Ben", "Chi"]);
    await keeper.tap("Add bill");
    await keeper.enter({ Amount: "100.00" });
    await expect(page.getByRole("checkbox")).toContainText(["Ana$33.34", "Ben$33.33", "Chi$33.33"]);
    await keeper.save();
    await expect(page).toHaveURL(/\/bills\/[\da-f-]+$/);
    await keeper.reload();
    await expect(keeper.group("Shares")).toContainText(/Ana\$33\.34Unpaid.*Ben\$33\.33Unpaid.*Chi\$33\.33Unpaid/);
});

test("4. Percentage split", async ({ keeper }) => {
    await openNewBill(keeper, snapshotOf([], { members: [ana, ben] }));
    await keeper.tap("Percentage", "radio");
    await keeper.save({ Amount: "100", "Percentage for Ana": "50", "Percentage for Ben": "40" });
    await expect(keeper.text("Total 90%")).toBeVisible();
    await expect(keeper.text("The percentages add up to 90%. They must add up to 100%.")).toBeVisible();
    await keeper.enter({ "Percentage for Ben": "50" });
    await expect(keeper.text("Total 100%")).toBeVisible();
    await expect(keeper.text(/^The percentages add up/)).toHaveCount(0);
    await keeper.save();
    await expect(keeper.control(/^Ben · 50% \$50\.00/)).toBeVisible();
});

test("5. Reading check", async ({ keeper }) => {
    await openNewBill(keeper);
    await keeper.enter({ "Previous reading": "500", "Current reading": "450" });
    await expect(keeper.text("Current reading must be at least the previous reading")).toBeVisible();
    await keeper.save({ Amount: "10" });
    await keeper.enter({ "Previous reading": "450", "Current reading": "500" });
    await expect(keeper.text(/^50\skWh/)).toBeVisible();
    await keeper.save();
    await expect(keeper.group(/^Consumption: 50\skWh/)).toBeVisible();
});

test("6. Partial payment", async ({ keeper }) => {
    const bill = billIn("2025-02");
    await keeper.startAt(`/bills/${bill.id}`, snapshotOf([bill]));
    await keeper.tap(/^Ana/);
    await keeper.save({ Amount: "15.00" });
    await keeper.tap(/^Ana Paid \$15\.00 · \$25\.00 due .* Partial$/);
    await expect(keeper.field("Amount")).toHaveValue("25.00");
    await keeper.save();
    await expect(keeper.control(/^Ana .* \$40\.00 Paid$/)).toBeVisible();
    await keeper.reload();
    await expect(keeper.control(/^Ana .* \$40\.00 Paid$/)).toBeVisible();
});

test("7. Overpayment", async ({ keeper }) => {
    const bill = billIn("2025-02", { paid: [4000] });
    await keeper.startAt(`/bills/${bill.id}`, snapshotOf([bill]));
    await keeper.tap(/^Ana/);
    await keeper.save({ Amount: "0.01" });
    await expect(keeper.text("This is already paid in full")).toBeVisible();
    await keeper.tap("Close");
    await keeper.tap("Discard");
    await expect(keeper.group("Paid: $40.00")).toBeVisible();
});

test("8. Statistics", async ({ keeper, page }) => {
    await keeper.restore(snapshotOf([billIn("2025-01", { amountMinor: 10_000 }), billIn("2025-02")]));
    await keeper.tap(/^Flat 3B/);
    await keeper.tap("Stats", "tab");
    await expect(keeper.control("Monthly", "radio")).toBeChecked();
    await expect(page.getByTestId("bar")).toHaveCount(2);
    await expect(keeper.group("Trend: +20%: February 2025 ($120.00) against January 2025 ($100.00)")).toBeVisible();
});

test("9. PDF report", async ({ keeper, page }) => {
    await keeper.restore(
        snapshotOf([billIn("2025-01", { amountMinor: 10_000, readings: readingsOf(450, 500), paid: [1500] })])
    );
    await keeper.tap(/^Flat 3B/);
    await keeper.tap("Report");
    const [text] = await printedPages(page, await keeper.printedBy("Generate PDF"));
    expect(text).toContain("Total $100.00 $15.00 $85.00");
    expect(text).toMatch(
        /Electricity · 1 Jan – 31 Jan 2025 450 → 500 · 50 kWh.*Ana.*\$33\.34 \$15\.00 \$18\.34 Partial Ben \$33\.33/
    );
});

test("10. Backup round trip", async ({ keeper }) => {
    await keeper.restore(snapshotOf([billIn("2025-01", { readings: readingsOf(1.5, 2), paid: [1500] })]));
    await keeper.open("/settings/backup");
    const backup = await keeper.downloadBackup();
    expect(backup.name).toMatch(/^bill-splitter-backup-2025-03-10-05\d{4}\.json$/);
    await keeper.back();
    await keeper.tap(/^Flat 3B/);
    await keeper.tap(/^More for/);
    await keeper.tap("Edit household");
    await keeper.tap("Delete household");
    await keeper.tap("Delete");

    await keeper.tap("Restore a backup");
    await keeper.pickFile(backup.contents);
    await expect(keeper.group("Bills. In the file: 1. On this device: 0")).toBeVisible();
    await keeper.tap("Replace all data");
    await expect(keeper.control(/^Flat 3B 3 members \$105\.00/)).toBeVisible();
    await keeper.open("/settings/backup");
    const [before, after] = [backup, await keeper.downloadBackup()].map(({ contents }) => ({
        ...JSON.parse(contents),
        createdAt: null,
        settings: null,
    }));
    expect(after).toEqual(before);
    expect(after.members).toHaveLength(directory.members.length);
});

test("11. Bad restore", async ({ keeper }) => {
    await keeper.restore(snapshotOf([billIn("2025-01")]));
    await keeper.open("/settings/backup");
    await keeper.pickFile(Buffer.from("milk\neggs\n"));
    await expect(keeper.text("This file is not a valid backup")).toBeVisible();
    await expect(keeper.text("It isn't JSON, or it has been cut short.")).toBeVisible();
    await keeper.open("/");
    await expect(keeper.control(/^Flat 3B 3 members \$120\.00/)).toBeVisible();
});
