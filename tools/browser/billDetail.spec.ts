import {
    ana,
    billIn,
    billOf,
    flat,
    INTERNET,
    inVietnam,
    readingsOf,
    snapshotOf,
    WATER,
} from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";

const lastYear = billIn("2024-02", { amountMinor: 20_000, readings: readingsOf(0, 0) });
const before = billOf({
    periodStart: "2024-12-27",
    periodEnd: "2025-01-28",
    amountMinor: 15_324,
    readings: readingsOf(0, 99),
});
const bill = billOf({
    periodStart: "2025-01-29",
    periodEnd: "2025-02-28",
    dueDate: "2025-03-13",
    amountMinor: 24_090,
    readings: readingsOf(99, 275),
    paid: [{ amountMinor: 3000, note: "cash" }],
});
const records = snapshotOf([lastYear, before, bill]);

test("a bill's page says where it stands, what was used and why it changed", async ({ keeper }) => {
    await keeper.startAt(`/bills/${bill.id}`, records);
    await expect(keeper.text("Due in 3 days")).toBeVisible();
    await expect(keeper.control("Paid", "progressbar")).toHaveAttribute("aria-valuenow", "12");
    await expect(keeper.control(/^Ana .*\$30\.00 · 28 Feb 2025 · cash/)).toBeVisible();
    await expect(keeper.group("Meter readings")).toContainText(/99 → 275.*176\skWh.*5\.68\skWh.*\$1\.37$/);
    const why = keeper.group("Why it changed");
    await expect(why).toContainText(
        /\$87\.66 more.*Fewer days.*−\$9\.29More use per day.*\+\$128\.48Lower cost per unit.*−\$31\.53/
    );
    await keeper.tap("Last year", "radio");
    await expect(why).toContainText(/\$40\.90 more.*only when both bills show some consumption/);
    await expect(why).not.toContainText("cost per unit");
    await keeper.tap("Previous bill");
    await expect(why).toContainText("No bill covers the 301 days before this period.");
});

test("it says the same in Vietnamese", async ({ keeper }) => {
    await keeper.startAt(`/bills/${bill.id}`, inVietnam(records));
    await expect(keeper.text("Còn 3 ngày đến hạn")).toBeVisible();
    await expect(keeper.group("Vì sao thay đổi")).toContainText(
        /Nhiều hơn 8\.766\s₫.*Ít ngày hơn.*−929\s₫Mỗi ngày dùng nhiều hơn.*Giá bình quân thấp hơn/
    );
});

test("it names no price change that the figures do not show", async ({ keeper }) => {
    const bills = [
        billIn("2024-12", { amountMinor: 1240, readings: readingsOf(0, 2) }),
        billIn("2025-01", { amountMinor: 11_880, readings: readingsOf(2, 542) }),
        billIn("2025-02", { amountMinor: 11_882, readings: readingsOf(542, 1082) }),
    ];
    await keeper.startAt(`/bills/${bills[2].id}`, snapshotOf(bills));
    const why = keeper.group("Why it changed");
    await expect(why).toContainText("Rounding$0.22 → $0.22+$0.02");
    await keeper.tap("Previous bill");
    await expect(why).toContainText(/\$106\.40 more.*2\skWh → 540\skWhOne bill's use per day is under a fifth/);
});

test("a flat fee is not blamed on days, and a zero share has nothing due", async ({ keeper }) => {
    const fees = ["2025-01", "2025-02"].map((month) => billIn(month, { categoryId: INTERNET, amountMinor: 2 }));
    await keeper.startAt(`/bills/${fees[1].id}`, snapshotOf(fees));
    await expect(keeper.group("Why it changed")).toHaveText(/The same amount.*31 days → 28 days$/);
    await expect(keeper.control("Chi $0.00 Nothing due")).toBeVisible();
});

test("paying a share, paying everyone, and editing or deleting a payment each offer Undo", async ({ keeper }) => {
    await keeper.startAt(`/bills/${bill.id}`, records);
    async function expectUndoable(paid) {
        await expect(keeper.group(`Paid: ${paid}`)).toBeVisible();
        await keeper.tap("Undo");
        await expect(keeper.group("Paid: $30.00")).toBeVisible();
    }
    await keeper.tap("Pay in full for Ben");
    await expectUndoable("$110.30");
    await keeper.tap("Mark everyone paid");
    await expectUndoable("$240.90");

    await keeper.tap(/^Ana/);
    await keeper.enter({ "Note (optional)": "half typed" });
    await keeper.tap("Edit payment of $30.00");
    await keeper.tap("Discard");
    await keeper.save({ Amount: "80.31" });
    await expect(keeper.text("That is more than the $80.30 still due")).toBeVisible();
    await keeper.save({ Amount: "35" });
    await expectUndoable("$35.00");

    await keeper.tap(/^Ana/);
    await keeper.tap("Delete payment of $30.00");
    await expectUndoable("$0.00");
    await expect(keeper.group("Timeline")).toContainText(
        /Payment from Ana editedAmount \$30\.00 → \$35\.00Undone.*Payment from Ana deleted/
    );
});

test("a double tap on Pay pays once and opens nothing", async ({ keeper, page }) => {
    await keeper.startAt(`/bills/${bill.id}`, records);
    await keeper.control("Pay in full for Ben").dblclick({ delay: 60 });
    await expect(keeper.group("Paid: $110.30")).toBeVisible();
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expect(keeper.control("Undo")).toBeVisible();
});

test("a deleted bill comes back whole through Undo", async ({ keeper }) => {
    await keeper.startAt(`/households/${flat.id}/bills`, snapshotOf([bill]));
    await keeper.tap(/^Electricity .*\$240\.90/);
    await keeper.tap("Delete bill");
    await keeper.tap("Delete");
    await expect(keeper.text("No bills yet")).toBeVisible();
    await keeper.tap("Undo");
    await expect(keeper.control(/^Electricity .*\$240\.90 Partial \$210\.90 due/)).toBeVisible();
});

const owing = (month, amountMinor, categoryId) => billIn(month, { between: [ana], amountMinor, categoryId });

test("one transfer pays several bills, earliest due first, and is undone as one", async ({ keeper }) => {
    const bills = [
        owing("2024-12", 312_500, WATER),
        owing("2025-01", 45_000, INTERNET),
        owing("2025-02", 200_000, WATER),
    ];
    await keeper.startAt(`/households/${flat.id}/members`, inVietnam(snapshotOf(bills)));
    await keeper.tap("Tất toán cho Ana");
    await expect(keeper.field("Số tiền")).toHaveValue("557500");
    await keeper.enter({ "Số tiền": "557.501" });
    await expect(keeper.page.getByRole("dialog")).toContainText(/1\s₫ giữ làm số dư/);
    await keeper.enter({ "Số tiền": "500.000" });
    await expect(keeper.group(/hạn sớm trước/)).toContainText(
        /312\.500\s₫Trả hết.*45\.000\s₫Trả hết.*142\.500\s₫Còn lại 57\.500/
    );
    await keeper.save();
    await expect(keeper.control(/^Ana .*Còn nợ 57\.500/)).toBeVisible();
    await keeper.tap("Hoàn tác");
    await expect(keeper.control(/^Ana .*Còn nợ 557\.500/)).toBeVisible();
});
