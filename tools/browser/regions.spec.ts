import { billIn, flat, snapshotOf } from "@splitter/ledger/testing";
import { currencyOf } from "@splitter/locale";
import { expect, test } from "./support/fixtures";

async function openBillForm(keeper, code) {
    const records = snapshotOf();
    const settings = { ...records.settings, ...currencyOf(code) };
    await keeper.startAt(`/households/${flat.id}/bill-form`, { ...records, settings });
}

const REGIONS = [
    {
        locale: "de-DE",
        code: "EUR",
        amount: "2.000",
        readings: ["12.345", "12.620"],
        asks: true,
        due: "2.4.",
        shown: ["€2.000,00", "12.345 → 12.620"],
        startsOnMonday: true,
    },
    {
        locale: "da-DK",
        code: "DKK",
        amount: "kr. 85",
        readings: ["437,588", "441,763"],
        due: "2/4/2025",
        shown: ["kr 85,00", "437,588 → 441,763"],
        startsOnMonday: true,
    },
    {
        locale: "en-US",
        code: "USD",
        amount: "1,250",
        readings: ["12.345", "12.620"],
        due: "4/2",
        shown: ["$1,250.00", "12.345 → 12.62"],
    },
    {
        locale: "en-IN",
        code: "INR",
        amount: "Rs. 1,25,000",
        readings: ["12,345", "12,620"],
        asks: true,
        due: "२/४",
        shown: ["₹125,000.00", "12,345 → 12,620"],
    },
    {
        locale: "fa-IR",
        code: "IRR",
        amount: "۱٬۵۰۰٬۰۰۰",
        readings: ["۱۲٫۵", "۲۰"],
        due: "۲۰۲۵/۴/۲",
        shown: ["IRR 1,500,000", "12.5 → 20"],
    },
];

for (const { locale, code, amount, readings, asks, due, shown, startsOnMonday = false } of REGIONS) {
    test.describe(`on a device in ${locale}`, () => {
        test.use({ locale });

        test("a bill is saved as it was meant, and the calendar follows the region", async ({ keeper, page }) => {
            await openBillForm(keeper, code);
            await keeper.tap("Change dates");
            await keeper.tap("Pick Period end from a calendar");
            const leftOf = async (day) =>
                (await page.getByTestId(`react-native-paper-dates-day-2025-2-${day}`).boundingBox()).x;
            const [sunday, monday] = [await leftOf(9), await leftOf(10)];
            expect(monday < sunday).toBe(startsOnMonday);
            await keeper.tap("Cancel");

            for (const [index, label] of ["Previous reading", "Current reading"].entries()) {
                await keeper.enter({ [label]: readings[index] });
                if (asks) await keeper.tap(readings[index].replace(/\D/, ""));
            }
            await keeper.enter({ Amount: amount, "Due date (optional)": due });
            await expect(keeper.text("= 2 Apr 2025")).toBeVisible();
            await keeper.save();
            await expect(keeper.group("Due date: 2 Apr 2025")).toBeVisible();
            for (const text of shown) await expect(keeper.text(text).first()).toBeVisible();
        });
    });
}

test("a range's end takes its year from the other end", async ({ keeper }) => {
    await keeper.startAt("/history", snapshotOf([billIn("2025-01")]));
    await keeper.tap("Dates");
    await keeper.enter({ From: "20 Dec 2019", To: "5 Jan" });
    await expect(keeper.text("= 5 Jan 2020")).toBeVisible();
    await keeper.tap("Apply");
    await expect(keeper.text("20 Dec 2019 – 5 Jan 2020")).toBeVisible();
});
