import { ana, ben, billIn, chi, flat, inVietnam, readingsOf, snapshotOf } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";

const FORM = `/households/${flat.id}/bill-form`;
const january = billIn("2025-01", {
    readings: readingsOf(400, 500),
    dueDate: "2025-02-10",
    between: [ana, chi],
    paid: [3000],
});
const february = billIn("2025-02", { readings: readingsOf(500, 600) });

async function countTaps(page, work) {
    await page.evaluate(() => {
        window.taps = 0;
        addEventListener("pointerdown", () => window.taps++, true);
    });
    await work();
    return page.evaluate(() => window.taps);
}

test("the next bill takes three taps and two typed numbers", async ({ keeper, page }) => {
    await keeper.startAt(`/bills/${january.id}`, snapshotOf([january]));
    const taps = await countTaps(page, async () => {
        await keeper.tap("Add next bill");
        await expect(keeper.field("Amount")).toBeFocused();
        await keeper.enter({ Amount: "90,5" });
        await keeper.tap("Current reading", "textbox");
        await keeper.enter({ "Current reading": "640" });
        await keeper.save();
        await expect(keeper.text("1 Feb – 28 Feb 2025 · 28 days")).toBeVisible();
    });
    expect(taps).toBe(3);
    await expect(keeper.group("Due date: 10 Mar 2025")).toBeVisible();
    await expect(keeper.text("500 → 640")).toBeVisible();
    await expect(keeper.group("Shares")).toHaveText(/^SharesEqualAna\$45\.25UnpaidPayChi\$45\.25UnpaidPay$/);
    await keeper.tap("Previous bill");
    await expect(keeper.text("400 → 500")).toBeVisible();
    await expect(keeper.control("Previous bill")).toBeDisabled();
});

test("all that a member owes is settled in two taps", async ({ keeper, page }) => {
    await keeper.startAt(`/households/${flat.id}/members`, snapshotOf([january, february]));
    await expect(keeper.control(/^Ana .*Owes \$70\.00/)).toBeVisible();
    const taps = await countTaps(page, async () => {
        await keeper.tap("Settle for Ana");
        await keeper.save();
        await expect(keeper.control(/^Ana .*Owes nothing/)).toBeVisible();
    });
    expect(taps).toBe(2);
});

test("the period steps in one tap, and the prefilled reading follows it until one is typed", async ({ keeper }) => {
    await keeper.startAt(FORM, snapshotOf([january, billIn("2025-03", { readings: readingsOf(600, 700) })]));
    await expect(keeper.text("1 Mar – 31 Mar 2025")).toBeVisible();
    await expect(keeper.text(/^Another bill of this category already covers exactly this period/)).toBeVisible();
    await keeper.tap("Change dates");
    await keeper.tap("Previous period");
    await expect(keeper.field("Period end")).toHaveValue("28 Feb 2025");
    await expect(keeper.field("Previous reading")).toHaveValue("500");
    await keeper.tap("Water", "radio");
    await expect(keeper.field("Previous reading")).toHaveValue("");
    await keeper.tap("Electricity", "radio");
    await expect(keeper.field("Previous reading")).toHaveValue("500");
    await keeper.enter({ "Previous reading": "510" });
    await keeper.tap("Next period");
    await expect(keeper.field("Previous reading")).toHaveValue("510");

    await keeper.save({ Amount: "5" });
    await expect(keeper.text("Enter both readings, or neither")).toBeVisible();
    await keeper.tap("No readings this time");
    await keeper.save();
    await expect(keeper.group("Timeline")).toBeVisible();
    await expect(keeper.group("Meter readings")).toHaveCount(0);
});

test("dates can be picked or typed, in the device's order and without a year", async ({ keeper, page }) => {
    await keeper.startAt(FORM, snapshotOf());
    await keeper.tap("Change dates");
    await keeper.enter({ "Period end": "2/1/2025" });

    await expect(keeper.text("The end must be on or after the start")).toBeVisible();
    await keeper.enter({ "Period end": "1 Feb 2020", "Period start": "28 Dec" });
    await expect(keeper.text("= 28 Dec 2019")).toBeVisible();
    await keeper.enter({ "Period end": "2/1/2025", "Period start": "2 Jan" });
    await keeper.tap("Pick Due date (optional) from a calendar");
    await page.getByTestId("react-native-paper-dates-day-2025-2-9").click();
    await keeper.save({ Amount: "1" });
    await expect(keeper.text("2 Jan – 1 Feb 2025 · 31 days")).toBeVisible();
    await expect(keeper.text("Overdue by 1 day")).toBeVisible();
});

test("typing the consumption fills in the current reading, or else is stored alone", async ({ keeper }) => {
    await keeper.startAt(FORM, snapshotOf([january]));
    await keeper.enter({ Consumption: "42,5" });
    await expect(keeper.field("Current reading")).toHaveValue("542.5");
    await keeper.tap("Water", "radio");
    await expect(keeper.field("Current reading")).toHaveValue("");
    await keeper.open(FORM);
    await keeper.tap("Water", "radio");
    await keeper.save({ Amount: "9", Consumption: "7" });
    await expect(keeper.group("Meter readings")).toContainText(/No readings.*Consumption7\sm³/);
    await keeper.tap("Add next bill");
    await keeper.save({ Amount: "9", Consumption: "15" });
    await keeper.tap("Previous bill");
    await keeper.tap("Edit bill");
    await keeper.save({ Consumption: "21" });
    await keeper.tap("Next bill");
    await expect(keeper.group(/^Consumption: 15\s/)).toBeVisible();
});

test("a low reading points to the ways out, and a replaced meter counts both stretches", async ({ keeper }) => {
    const old = billIn("2025-02", { readings: readingsOf(9900, 9950) });
    await keeper.startAt(FORM, snapshotOf([old]));
    await keeper.save({ Amount: "70", "Current reading": "30" });
    await expect(keeper.text("Current reading must be at least the previous reading")).toBeVisible();
    await expect(keeper.text(/^If the meter was replaced or rolled over/)).toBeVisible();
    await keeper.tap("The meter was replaced or rolled over", "checkbox");
    await keeper.tap("The current reading is an estimate", "checkbox");
    await keeper.save({ "Old meter to": "9990", Consumption: "70" });
    await expect(keeper.group("Meter readings")).toContainText(
        /9,950 → 9,990; 0 → 30.*Meter changed · Estimated.*70\skWh/
    );
    await keeper.tap("Add next bill");
    await expect(keeper.field("Previous reading")).toHaveValue("30");
});

test("notices warn without blocking", async ({ keeper, page }) => {
    await keeper.startAt(FORM, snapshotOf([january]));
    await keeper.enter({ Amount: "360.01", "Previous reading": "499", "Current reading": "900" });
    await expect(page.getByRole("status")).toContainText([
        "over three times the highest recent bill ($120.00)",

        "doesn't continue from the last bill, which ended at 500.",
        "Use per day is over three times",
        "No bill covers the 28 days before this period.",
    ]);
    await keeper.tap("Change dates");
    await keeper.enter({ "Period start": "30 Jan 2025" });
    await expect(keeper.text("This period overlaps the bill for 1 Jan – 31 Jan 2025.")).toBeVisible();
    await keeper.save();
    await keeper.tap("Only this bill");
    await expect(keeper.group("Still due: $360.01")).toBeVisible();
});

test("the split's aids: scaling to 100, and what is left to assign", async ({ keeper, page }) => {
    await keeper.startAt(
        FORM,
        snapshotOf([], { members: [ana, ben, chi].map((member) => ({ ...member, defaultWeight: 2500 })) })
    );
    await keeper.enter({ Amount: "20.94" });
    await keeper.tap("Percentage", "radio");
    await expect(keeper.text("Total 75%")).toBeVisible();
    await keeper.tap("Scale to 100");
    await expect(keeper.field("Percentage for Ana")).toHaveValue("33.34");
    await expect(keeper.text("Total 100%")).toBeVisible();

    await keeper.enter({ "Percentage for Ben": "half" });
    await keeper.tap("Fixed", "radio");
    await keeper.enter({ "Amount for Ana": "10.08", "Amount for Chi": "lots" });
    await keeper.tap(/^Chi/, "checkbox");
    await expect(keeper.text("$10.86 is left to assign")).toBeVisible();
    await keeper.save({ "Amount for Ben": "10.86" });
    await keeper.tap("Add next bill");
    await expect(keeper.control("Fixed", "radio")).toBeChecked();
    await expect(keeper.field("Amount for Ana")).toHaveValue("");
    for (const name of ["Ana", "Ben"]) await keeper.tap(new RegExp(`^${name}`), "checkbox");
    await expect(page.getByText("Include at least one member")).toBeVisible();
});

test("an edit shows old and new shares, and names whoever has paid too much", async ({ keeper, page }) => {
    await keeper.startAt(
        `/bills/${january.id}`,
        snapshotOf([january], { members: [{ ...ana, archived: true }, ben, chi] })
    );
    await keeper.tap("Edit bill");
    await keeper.save({ Amount: "50" });
    await expect(page.getByRole("checkbox")).toContainText([
        "Ana$60.00 → $25.00",
        "Chi$60.00 → $25.00",
        "BenNot included",
    ]);
    await expect(keeper.text("Ana has paid $30.00, more than their new share of $25.00.")).toHaveCount(2);
    await keeper.save({ Amount: "102" });
    await expect(keeper.group("Timeline")).toContainText(
        /Bill added.*Ana paid \$30\.00.*Bill editedAmount \$120\.00 → \$102\.00/
    );
    await keeper.tap("Undo");
    await expect(keeper.group("Still due: $90.00")).toBeVisible();
    await keeper.tap("Add next bill");
    await expect(page.getByRole("checkbox")).toContainText(["BenNot included", "Chi"]);
});

test("correcting a reading offers to correct the next bill, and Undo takes back both", async ({ keeper }) => {
    await keeper.startAt(`/bills/${january.id}`, snapshotOf([january, february]));
    await keeper.tap("Edit bill");
    await keeper.save({ "Current reading": "510" });
    await keeper.tap("Correct both");
    await keeper.tap("Next bill");
    await expect(keeper.text("510 → 600")).toBeVisible();
    await keeper.tap("Undo");
    await expect(keeper.text("500 → 600")).toBeVisible();
    await keeper.tap("Previous bill");
    await expect(keeper.text("400 → 500")).toBeVisible();
});

test("leaving a changed form asks first, with the app's Back and the browser's", async ({ keeper, page }) => {
    await keeper.startAt(`/households/${flat.id}/bills`, snapshotOf([january]));
    await keeper.tap("Add bill");
    await keeper.back();
    await keeper.tap("Add bill");
    await keeper.enter({ Amount: "12" });
    await page.goBack();
    await keeper.tap("Keep editing");
    await expect(keeper.field("Amount")).toHaveValue("12");
    await keeper.back();
    await keeper.tap("Discard");
    await expect(keeper.control(/^Electricity/)).toBeVisible();
    await expect(page).toHaveURL(/\/bills$/);
});

test("in Vietnamese, errors are translated, typed text stays, and an ambiguous reading takes one tap", async ({
    keeper,
}) => {
    await keeper.startAt(FORM, inVietnam(snapshotOf([february])));
    await keeper.save({ "Số tiền": "12,5", "Chỉ số mới": "1.250" });
    await expect(keeper.text("Hãy nhập số nguyên, không có phần thập phân")).toBeVisible();
    await expect(keeper.field("Số tiền")).toHaveValue("12,5");
    await keeper.tap("1,25");
    await expect(keeper.text("Chỉ số mới không được nhỏ hơn chỉ số cũ")).toBeVisible();
    await keeper.enter({ "Số tiền": "100.000", "Chỉ số mới": "1.250" });
    await keeper.tap("1250");
    await expect(keeper.text(/^Số tiền này cao hơn ba lần/)).toBeVisible();
    await keeper.control("Lưu").dblclick();
    await expect(keeper.group("Phần của từng người")).toContainText(/33\.334\s₫.*33\.333\s₫.*33\.333\s₫/);
    await keeper.open("/history");
    await expect(keeper.text(/^2 hóa đơn/)).toBeVisible();
});
