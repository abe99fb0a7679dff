import { ana, ben, billIn, billOf, chi, flat, idOf, readingsOf, snapshotOf } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";

const dee = { ...ana, id: idOf(14), name: "Dee", createdAt: "2025-02-01T00:00:00.000Z" };

test("a real reading below an estimate stays as typed, and the estimate is corrected", async ({ keeper, page }) => {
    const estimate = billIn("2025-02", { readings: readingsOf(600, 700, { estimated: true }) });
    await keeper.startAt(`/households/${flat.id}/bill-form`, snapshotOf([estimate]));
    for (const text of ["7", ""]) await keeper.enter({ "Current reading": text });
    for (const text of ["4", "40"]) await keeper.enter({ Consumption: text });
    await expect(keeper.field("Current reading")).toHaveValue("740");
    await keeper.enter({ Amount: "40", "Current reading": "690", Consumption: "40" });
    await expect(keeper.field("Previous reading")).toHaveValue("650");
    await keeper.enter({ "Previous reading": "640" });
    await expect(keeper.text(/^The readings give 50\./)).toBeVisible();
    await keeper.save({ "Previous reading": "" });
    await expect(page.getByRole("dialog")).toContainText(/Correct the estimate too\?.*600–650\. Its use: 100 → 50/);
    await keeper.tap("Correct both");
    await expect(keeper.text("650 → 690")).toBeVisible();
});

test("a missed bill corrects the next one, and a reading past it names it", async ({ keeper, page }) => {
    const january = billIn("2025-01", { readings: readingsOf(450, 500) });
    await keeper.startAt(
        `/bills/${january.id}`,
        snapshotOf([january, billIn("2025-03", { readings: readingsOf(500, 610) })])
    );
    await keeper.tap("Add next bill");
    await keeper.save({ Amount: "40", "Current reading": "560" });
    await expect(page.getByRole("dialog")).toContainText(/1 Mar – 31 Mar 2025.*110 → 50/);
    await keeper.tap("Correct both");
    await keeper.tap("Edit bill");
    await keeper.save({ "Current reading": "620" });
    await expect(page.getByRole("dialog")).toContainText("1 Mar – 31 Mar 2025 reads 560 → 610");
});

test("an open form follows an Undo, and keeps what was typed", async ({ keeper }) => {
    const bill = billOf({ amountMinor: 17_050 });
    await keeper.startAt(`/bills/${bill.id}`, snapshotOf([bill]));
    await keeper.tap("Edit bill");
    await keeper.tap(/^Chi/, "checkbox");
    await keeper.save({ Amount: "999" });
    await keeper.tap("Edit bill");
    await keeper.enter({ "Note (optional)": "Checked" });
    await keeper.tap("Undo");
    await expect(keeper.field("Amount")).toHaveValue("170.50");
    await keeper.save();
    await expect(keeper.control(/^Chi \$56\.83/)).toBeVisible();
    await expect(keeper.text("Checked")).toBeVisible();
});

test("the next bill keeps its days and takes in a newcomer, and any weights scale", async ({ keeper, page }) => {
    const bill = billOf({
        periodStart: "2024-12-25",
        periodEnd: "2025-01-25",
        dueDate: "2025-02-01",
        between: [ana, ben],
    });
    await keeper.startAt(`/bills/${bill.id}`, snapshotOf([bill], { members: [ana, ben, chi, dee] }));
    await keeper.tap("Add next bill");
    await keeper.enter({ Amount: "480" });
    await expect(page.getByRole("checkbox")).toContainText([
        "$160.00",
        "$160.00",
        "ChiNot included",
        "DeeNew since the last bill$160.00",
    ]);
    await keeper.tap(/^Chi/, "checkbox");
    await keeper.tap("Percentage", "radio");
    await keeper.enter({
        "Percentage for Ana": "120",
        "Percentage for Ben": "90",
        "Percentage for Chi": "180",
        "Percentage for Dee": "9o",
    });
    await expect(keeper.control("Scale to 100")).toHaveCount(0);
    await keeper.enter({ "Percentage for Dee": "90" });
    await expect(keeper.text("Total 480%")).toBeVisible();
    await keeper.tap("Scale to 100");
    await keeper.save();
    await expect(keeper.group("Shares")).toContainText(/25\.00%.*18\.75%.*37\.50%.*18\.75%/);
    await expect(keeper.text("26 Jan – 25 Feb 2025 · 31 days")).toBeVisible();
    await expect(keeper.group("Due date: 1 Mar 2025")).toBeVisible();
});
