import { expect, test } from "./support/fixtures";

// Two years kept from an empty app, with the slips that people make.

async function startInApril2024(keeper, amount, previous, current) {
    const { t } = keeper;
    await keeper.tap(t("billForm.add"));
    await keeper.tap(t("billForm.changeDates"));
    for (let step = 0; step < 11; step++) await keeper.tap(t("billForm.previousPeriod"));
    await keeper.save({
        [t("common.amount")]: amount,
        [t("billForm.dueDate")]: "15/5/2024",
        [t("readings.previous")]: previous,
        [t("readings.current")]: current,
    });
}

test.describe("a Vietnamese flat", () => {
    test.use({ locale: "vi-VN", timezoneId: "Asia/Ho_Chi_Minh" });

    test("keeps a year in đồng, with a zero too many and a bill entered twice", async ({ keeper, page }) => {
        keeper.language = "vi";
        await keeper.open("/");
        await keeper.createHousehold("Căn hộ 3B", ["Đức", "Hương", "Thảo"]);
        await startInApril2024(keeper, "900.000đ", "8420", "8720");
        for (let month = 1; month < 12; month++) {
            await keeper.tap("Thêm kỳ tiếp");
            await keeper.save({ "Số tiền": month === 4 ? "9.000.000" : "900 000", "Lượng dùng": "300" });
        }
        await expect(keeper.text("11.720 → 12.020")).toBeVisible();
        await keeper.back();
        await keeper.tap("Thêm hóa đơn");
        await expect(keeper.text(/^Đã có một hóa đơn cùng danh mục/)).toBeVisible();
        await keeper.save({ "Số tiền": "900000", "Lượng dùng": "300" });
        await keeper.tap("Xóa hóa đơn");
        await keeper.tap("Xóa");

        await keeper.tap("Lịch sử");
        await keeper.tap("Tìm kiếm");
        await page.keyboard.type("9.000.000");
        await expect(keeper.text(/^1 hóa đơn/)).toBeVisible();
        await keeper.tap(/^Điện .*9\.000\.000/);
        await keeper.tap("Sửa hóa đơn");
        await keeper.save({ "Số tiền": "900.000" });
        await keeper.text("Đã lưu hóa đơn").waitFor();
        await keeper.back();
        await expect(keeper.text("Không có kết quả")).toBeVisible();
        await keeper.tap("Đóng tìm kiếm");
        await keeper.back();
        await keeper.tap("Thành viên", "tab");
        await keeper.tap("Tất toán cho Hương");
        await keeper.save({ "Số tiền": "3.500.000" });
        await expect(page.getByRole("button", { name: /Còn nợ/ })).toContainText([
            /Đức.*3\.600\.000/,
            /Hương.*\s100\.000/,
            /Thảo.*3\.600\.000/,
        ]);
    });
});

test("a US house keeps a year in which someone is taken off the bills and pays up later", async ({ keeper, page }) => {
    await keeper.open("/");
    await keeper.createHousehold("Elm Street", ["Ana", "Ben", "Chi"]);
    await startInApril2024(keeper, "$90", "0", "500");
    for (let month = 1; month < 12; month++) {
        await keeper.tap("Add next bill");
        await keeper.enter({ Amount: "90.00", "Current reading": String(500 * (month + 1)) });
        if (month === 5) {
            await keeper.tap("Percentage", "radio");
            await keeper.enter({ "Percentage for Ana": "30", "Percentage for Ben": "30", "Percentage for Chi": "15" });
            await keeper.tap("Scale to 100");
        }
        if (month === 6) {
            await keeper.tap(/^Chi/, "checkbox");
            await keeper.tap("Equal", "radio");
        }
        await keeper.save();
    }
    await keeper.tap("Pay in full for Ben");
    await keeper.tap("Undo");
    await keeper.tap("Pay in full for Ana");
    await keeper.back();
    await keeper.tap("Members", "tab");
    await keeper.tap("More for Chi");
    await keeper.tap("Archive");
    await expect(page.getByRole("button", { name: /Owes/ })).toContainText([
        "$411.00",
        "$456.00",
        "ArchivedOwes $168.00",
    ]);
    await keeper.tap(/^Chi/);
    await keeper.tap("Settle");
    await keeper.save();
    await expect(keeper.group("Paid: $168.00")).toBeVisible();
    await keeper.open("/");
    await expect(keeper.control(/^Elm Street 2 members \$867\.00/)).toBeVisible();
});
