import { ana, ben, billIn, directory, flat, INTERNET, snapshotOf } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";

const [BILLS, MEMBERS] = ["bills", "members"].map((tab) => `/households/${flat.id}/${tab}`);
const livingWith = (members, bills = []) => snapshotOf(bills, { ...directory, members });
const months = Array.from({ length: 12 }, (_, index) => `2024-${String(index + 1).padStart(2, "0")}`);

async function addBill(keeper, category, amount, first) {
    await keeper.tap("Add bill");
    await keeper.tap(category, "radio");
    await keeper.enter({ Amount: amount });
    if (first) {
        await keeper.tap("Change dates");
        await keeper.enter({
            [keeper.t("billForm.periodStart")]: first.from,
            [keeper.t("billForm.periodEnd")]: first.to,
        });
        if (first.payer) await keeper.choose(/^Who pays the provider/, first.payer);
    }
}

async function saveBill(keeper) {
    await keeper.save();
    await keeper.control("Edit bill").waitFor();
    await keeper.back();
}

test("a couple who each pay a provider keep a year with one transfer a month", async ({ keeper, page }) => {
    test.slow();
    await keeper.startAt(BILLS, livingWith([ana, ben]));
    for (const month of months) {
        const january = month === months[0] && { from: "2024-01-01", to: "2024-01-31" };
        await addBill(keeper, "Electricity", "120", january && { ...january, payer: "Ana" });
        await expect(keeper.control("Who pays the provider Ana")).toBeVisible();
        await saveBill(keeper);
        await addBill(keeper, "Internet", "50", january && { ...january, payer: "Ben" });
        await saveBill(keeper);
        await keeper.tap("Members", "tab");
        await expect(
            keeper.control(/^Ben .*Owes Ana \$35\.00 \$60\.00 − \$25\.00 that Ana owes in return/)
        ).toBeVisible();
        await keeper.tap("Settle for Ben");
        await expect(keeper.field("Amount")).toHaveValue("35.00");
        await keeper.save();
        await expect(keeper.text("Owes nothing")).toHaveCount(2);
        await keeper.tap("Bills", "tab");
    }
    await keeper.tap("Undo");
    await keeper.back();
    await expect(keeper.control(/Owes Ana/)).toContainText("$35.00");
    await keeper.open("/history");
    await expect(page.getByText(/11 payments \(\$385\.00\)/)).toBeVisible();
    await keeper.open(`/members/${ben.id}`);
    expect(await keeper.printedBy("Send statement as PDF")).toMatch(/To pay now: \$35\.00.*To Ana/);
});

test("a debt to the household is named only beside a debt to a member", async ({ keeper }) => {
    const bills = [
        billIn("2025-01", { between: [ana, ben], amountMinor: 2000 }),
        billIn("2025-02", { between: [ben], amountMinor: 700, payerId: ana.id }),
    ];
    await keeper.startAt(MEMBERS, livingWith([ana, ben], bills));
    await expect(keeper.control(/^Ana .*Owes \$10\.00/)).toBeVisible();
    await expect(keeper.control(/^Ben .*Owes the household \$10\.00/)).toContainText("Owes Ana $7.00");
});

test("a tenant pays ahead all year, the yearly bill takes its share, and the rest is paid back", async ({
    keeper,
    page,
}) => {
    test.slow();
    await keeper.startAt(`/members/${ben.id}`, livingWith([ben]));
    for (const month of months) {
        await keeper.tap("Pay ahead");
        await keeper.save({ Amount: "80", Date: `${month}-01` });
        await expect(page.getByRole("dialog")).toHaveCount(0);
    }
    await expect(keeper.text("$960.00 credit").first()).toBeVisible();

    await keeper.open(BILLS);
    await addBill(keeper, "Electricity", "900", { from: "2024-01-01", to: "2024-12-31" });
    await expect(page.getByText("$900.00 from credit")).toBeVisible();
    await saveBill(keeper);
    await expect(keeper.control(/^Electricity .*\$900\.00 Paid/)).toBeVisible();

    await keeper.open("/history");
    await expect(page.getByText(/12 payments \(\$960\.00\)/)).toBeVisible();
    await keeper.tap(/^Ben paid .*\$80\.00/);
    await keeper.tap("Delete transfer");
    await expect(page.getByText(/\$20\.00 of Ben's share is open again/)).toBeVisible();
    await keeper.tap("Cancel");

    await keeper.open(MEMBERS);
    await expect(keeper.control(/^Ben .*\$60\.00 credit/)).toBeVisible();
    await keeper.tap(keeper.t("common.actions", { name: "Ben" }));
    await keeper.tap("Pay ahead");
    await keeper.tap("Pay credit back");
    await keeper.save();
    await expect(keeper.control(/^Ben .*Owes nothing/)).toBeVisible();
});

test("a rounded-up transfer is found by its amount, and its credit can be kept off a bill", async ({
    keeper,
    page,
}) => {
    await keeper.startAt(MEMBERS, livingWith([ben], [billIn("2025-01", { between: [ben], amountMinor: 48_733 })]));
    await keeper.tap("Settle for Ben");
    await keeper.enter({ Amount: "5000" });
    await expect(page.getByText(/far more than the usual/)).toBeVisible();
    await keeper.save({ Amount: "500" });
    await keeper.tap("Bills", "tab");
    await addBill(keeper, "Electricity", "75");
    await keeper.tap("Use credit", "checkbox");
    await saveBill(keeper);
    await expect(keeper.control(/^Electricity .*\$75\.00 Unpaid/)).toBeVisible();
    await keeper.open("/history");
    await keeper.tap("Search");
    await page.getByRole("searchbox").fill("500");
    await keeper.tap(/^Ben paid .*\$500\.00/);
    await expect(keeper.group("What it paid")).toContainText(/\$487\.33.*Kept as credit\$12\.67/);
});

test("changing who pays the provider says first what it does to the payments", async ({ keeper, page }) => {
    const bill = billIn("2025-01", {
        categoryId: INTERNET,
        between: [ana, ben],
        amountMinor: 5000,
        paid: [1000, 2500],
    });
    await keeper.startAt(`/bills/${bill.id}`, livingWith([ana, ben], [bill]));
    await keeper.tap("Edit bill");
    await keeper.choose(/^Who pays the provider/, "Ana");
    await keeper.save();
    await expect(page.getByText(/\$10\.00 that Ana paid is removed/)).toContainText(
        "$25.00 that Ben paid to the household will count as paid to Ana"
    );
    await keeper.tap("Go ahead");
    await expect(keeper.control(/^Ana .*Own share/)).toBeVisible();
    await keeper.tap("Undo");
    await expect(keeper.control(/^Ana .*\$10\.00/)).toBeVisible();
});
