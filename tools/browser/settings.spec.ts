import {
    ana,
    ben,
    billIn,
    chi,
    flat,
    inVietnam,
    readingsOf,
    seededHistory,
    snapshotOf,
    WATER,
} from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";
import { printedPages } from "./support/pdf";

const records = snapshotOf([
    billIn("2025-01", { amountMinor: 10_000, between: [ana, ben], readings: readingsOf(0, 50) }),
]);

async function chooseCurrency(keeper, text) {
    await keeper.tap(/^Currency/);
    await keeper.enter({ "Find a currency": text });
    await keeper.tap("Apply");
}

async function manage(keeper, name, ...taps) {
    await keeper.tap(`More for ${name}`);
    for (const label of taps) await keeper.tap(label);
}

test("appearance and language apply at once and persist", async ({ keeper, page }) => {
    await keeper.open("/settings");
    await keeper.choose(/^Appearance/, "Dark");
    await keeper.choose(/^Language/, "Tiếng Việt");
    await expect(keeper.control("Giao diện Tối")).toBeVisible();
    await keeper.reload();
    await expect(keeper.control(/^Khóa bằng khuôn mặt Cần điện thoại/, "switch")).toBeDisabled();
    await expect(page.locator("html")).toHaveAttribute("lang", "vi");
    await expect(page.locator("body")).toHaveCSS("background-color", "rgb(20, 22, 25)");
});

test.describe("in a Vietnamese browser", () => {
    test.use({ locale: "vi-VN", timezoneId: "Asia/Ho_Chi_Minh" });

    test("the first launch is in Vietnamese and in đồng", async ({ keeper }) => {
        await keeper.open("/settings");
        await expect(keeper.control("Tiền tệ VND – Đồng Việt Nam")).toBeVisible();
    });
});

test("a currency brings its decimals, and with bills it asks", async ({ keeper }) => {
    await keeper.open("/settings");
    await chooseCurrency(keeper, "kuwait");
    await expect(keeper.control("Decimal places 3")).toBeVisible();

    await keeper.startAt("/settings", records);
    await chooseCurrency(keeper, "vnd");
    await expect(keeper.control(/^Use the currency's decimals: 10,000\s₫/, "radio")).toBeVisible();
    await keeper.tap(/^Keep the figures: 100\.00\s₫ A bill can be at most 1,000,000\.00\s₫/, "radio");
    await keeper.tap("Apply");
    await expect(keeper.control(/^Currency VND/)).toBeVisible();
    await expect(keeper.control("Decimal places 2")).toBeVisible();
    await keeper.choose(/^Decimal places/, /^10,000\s₫/);
    await keeper.tap("Apply");
    await keeper.back();
    await expect(keeper.control(/^Flat 3B .*10,000\s₫/)).toBeVisible();
});

test("currency search lists its matches, likeliest first", async ({ keeper, page }) => {
    await keeper.open("/settings");
    await keeper.tap(/^Currency/);
    for (const [text, code] of Object.entries({ yen: "JPY", dollar: "USD", pound: "GBP" })) {
        await keeper.enter({ "Find a currency": text });
        await expect(page.getByRole("radio").first()).toContainText(code);
        await expect(page.getByRole("radio").first()).toBeChecked();
    }
    await keeper.tap(/^EGP/, "radio");
    await keeper.tap("Apply");
    await expect(keeper.control(/^Currency EGP/)).toBeVisible();
});

test("other decimals wait for Apply, and can be undone", async ({ keeper }) => {
    await keeper.startAt("/settings", records);
    await keeper.choose(/^Decimal places/, /^\$10,000/);
    await keeper.tap("Cancel");
    await keeper.choose("Decimal places 2", /^\$10,000/);
    await keeper.tap("Apply");
    await expect(keeper.text("$100.00 now reads $10,000")).toBeVisible();
    await expect(keeper.control("Decimal places 0")).toBeVisible();
    await keeper.tap("Undo");
    await expect(keeper.control("Decimal places 2")).toBeVisible();
});

test("members are edited, archived, unarchived and deleted, unless they have shares", async ({ keeper, page }) => {
    await keeper.startAt(`/households/${flat.id}/members`, records);
    await manage(keeper, "Ana", "Edit");
    await keeper.save({ Name: "x".repeat(41), "Default weight": "101" });
    await expect(page.getByRole("alert")).toHaveText(["Use at most 40 characters", "Enter a percentage from 0 to 100"]);
    await keeper.save({ Name: " Anh ", "Default weight": "12,5" });
    await manage(keeper, "Anh", "Delete", "Archive");
    await expect(keeper.control("Anh Archived · 12.5% Owes $50.00")).toBeVisible();
    await manage(keeper, "Anh", "Unarchive");
    await manage(keeper, chi.name, "Delete", "Delete");
    await expect(page.getByRole("button", { name: /Owes/ })).toContainText(["Anh12.5%", "Ben30%"]);
});

test("a bi-monthly household chooses the months in which its cycles start", async ({ keeper }) => {
    await keeper.startAt(`/households/${flat.id}/bills`, records);
    await keeper.tap(/^More for/);
    await keeper.tap("Edit household");
    await keeper.save({ "Cycle start day": "29" });
    await expect(keeper.text("Enter a whole number from 1 to 28")).toBeVisible();
    await keeper.enter({ "Cycle start day": "5" });
    await keeper.tap("Bi-monthly", "radio");
    await expect(keeper.text("Current cycle: 5 Mar – 4 May 2025")).toBeVisible();
    await keeper.tap("Feb, Apr, Jun…", "radio");
    await keeper.save();
    await keeper.tap("Add bill");
    await keeper.tap("Change dates");
    await expect(keeper.field("Period start")).toHaveValue("5 Feb 2025");
    await expect(keeper.text("Counts in April 2025")).toBeVisible();
});

test("categories are added, relabelled after a question, and archived when in use", async ({ keeper }) => {
    await keeper.startAt("/settings/categories", records);
    await keeper.tap("Add category");
    await keeper.tap("Radiator", "radio");
    await keeper.tap("Purple", "radio");
    await keeper.save({ Name: "Heating", "Unit (optional)": "MJ" });
    await keeper.tap("Heating MJ");
    await expect(keeper.control("Purple", "radio")).toBeChecked();
    await keeper.back();
    await keeper.tap("Electricity kWh");
    await keeper.save({ "Unit (optional)": "MWh" });
    await expect(keeper.text(/^This relabels the readings of 1 bill\./)).toBeVisible();
    await keeper.tap("Change unit");
    await manage(keeper, "Electricity", "Delete", "Archive");
    await manage(keeper, "Other", "Delete", "Delete");
    await expect(keeper.control("Electricity Archived · MWh")).toBeVisible();
    await expect(keeper.control(/^Other/)).toHaveCount(0);
    await keeper.open(`/households/${flat.id}/bill-form`);
    await expect(keeper.control("Category", "radiogroup").getByRole("radio")).toHaveText([
        /Water$/,
        /Internet$/,
        /Heating$/,
    ]);
});

test("a built-in category edited in Vietnamese is still translated in English", async ({ keeper }) => {
    await keeper.startAt("/settings/categories", inVietnam(records));
    await keeper.tap("Nước m³");
    await keeper.save({ "Đơn vị (không bắt buộc)": "khối" });
    await expect(keeper.control("Nước khối")).toBeVisible();
    await keeper.open("/settings");
    await keeper.choose(/^Ngôn ngữ/, "English");
    await keeper.tap(/^Categories/);
    await expect(keeper.control("Water khối")).toBeVisible();
});

test("statistics cover years, compare categories and chart a chosen one's consumption", async ({ keeper, page }) => {
    await keeper.startAt(`/households/${flat.id}/stats`, snapshotOf());
    await expect(keeper.text("No bills yet")).toBeVisible();
    const bills = [
        billIn("2024-06", { amountMinor: 8000 }),
        ...records.bills,
        billIn("2025-03", { categoryId: WATER, amountMinor: 2500, readings: readingsOf(0, 4.5) }),
    ];
    await keeper.startAt(`/households/${flat.id}/stats`, snapshotOf(bills));
    await expect(keeper.group(/^Trend: —: March 2025/)).toBeVisible();
    await expect(keeper.group("Categories in 2025 so far")).toContainText(
        /\$125\.00.*Electricity\$100\.0080%.*Water\$25\.0020%/
    );
    await keeper.pick("Category", "Water");
    await expect(keeper.control(/^Consumption\. March 2025: 4\.5\sm³$/, "img")).toBeVisible();
    await page.getByTestId("bar").first().click();
    await expect(keeper.text("January 2025: $100.00")).toBeVisible();
    await keeper.tap("Yearly", "radio");
    await expect(keeper.group("Trend: +56.3%: 2025 so far ($125.00) against 2024 ($80.00)")).toBeVisible();
    await keeper.tap("Previous year");
    await expect(keeper.group("Categories in 2024")).toContainText("100%");
});

test("a long report repeats its headings, keeps Vietnamese whole and markup as text", async ({ keeper, page }) => {
    const history = inVietnam(seededHistory({ seed: 1, bills: 24, lastMonth: "2025-06" }));
    const note = '<img src="/x.png"> <b>Tiền điện</b> & máy lạnh';
    history.bills[0].note = note;
    await keeper.startAt("/report", history);
    await keeper.enter({ "Từ ngày": "1/7/2025" });
    await expect(keeper.text(/^Không có hóa đơn trong khoảng này/)).toBeVisible();
    await keeper.enter({ "Từ ngày": "" });
    await keeper.tap("Internet", "checkbox");
    const pages = await printedPages(page, await keeper.printedBy("Tạo PDF"));
    expect(pages.length).toBeGreaterThan(2);
    expect(pages.filter((text) => !text.includes("Nội dung Số tiền Đã trả Còn nợ Trạng thái"))).toEqual([]);
    expect(pages.join(" ")).toContain(note);
    expect(pages[0]).toContain("Tổng · 18 hóa đơn");
    expect(pages.join(" ").match(/\S+ Internet/g)).toEqual(["mục: Internet"]);
});
