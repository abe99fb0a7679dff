import { ana, billIn, flat, readingsOf, snapshotOf } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";
import { printedPages } from "./support/pdf";
import { january, records, OF_FLAT } from "./support/smallHistory";

test("a statement gives the running balance, a range's opening and closing, and a PDF", async ({ keeper, page }) => {
    await keeper.startAt(`/households/${flat.id}/members`, records);
    await expect(keeper.control(/^Chi Archived.*Owes \$90\.30/)).toBeVisible();
    await keeper.tap(/^Ben .*Owes \$80\.30/);
    await expect(keeper.group("Charged: $150.30")).toBeVisible();
    await expect(keeper.group("Unpaid shares")).toContainText(/Electricity.*\$70\.30 due.*Water/s);
    await expect(keeper.control("Balance over time. Highest $80.30, latest $80.30", "img")).toBeVisible();
    await expect(keeper.control(/^Payment 31 Jan 2025 .*−\$10\.00 Balance \$70\.30/)).toBeAttached();
    await keeper.tap("Dates");
    await keeper.enter({ From: "1 Feb 2025", To: "28 Feb 2025" });
    await keeper.tap("Apply");
    await expect(keeper.group("Opening balance: $70.30")).toBeVisible();
    await expect(keeper.group("Closing balance: $80.30")).toBeVisible();
    const [text] = await printedPages(page, await keeper.printedBy("Send statement as PDF"));
    expect(text).toMatch(/^Ben .*Opening balance \$70\.30.*Closing balance \$10\.00 \$0\.00 \$80\.30/);
    await keeper.tap("Settle");
    await keeper.save();
    await expect(keeper.group("Still due today: $0.00")).toBeVisible();
});

test("money paid before a period ends reads as paid ahead", async ({ keeper }) => {
    await keeper.startAt(`/members/${ana.id}`, snapshotOf([billIn("2025-03", { paid: [{ paidOn: "2025-03-02" }] })]));
    await expect(keeper.control(/^Paid ahead 2 Mar 2025 .*\$40\.00 paid ahead/)).toBeVisible();
});

test("a meter's log marks estimates, meter changes, gaps and jumps", async ({ keeper }) => {
    const april = billIn("2025-04", {
        readings: readingsOf(0, 20, { estimated: true, oldMeter: { previous: 320_000, current: 360_000 } }),
    });
    await keeper.startAt(OF_FLAT, snapshotOf([january, april]));
    await keeper.tap("Meters", "tab");
    await keeper.tap(/^Electricity/);
    await keeper.tap(
        /60\skWh 2\skWh a day \$2\.00 per kWh Estimated · Meter changed · Gap of 59 days before · Doesn't continue from 310$/
    );
    await keeper.tap("Meter log");
    await expect(keeper.control(/^Use per day, last 2 bills\. 31 Jan 2025: 10\skWh/, "img")).toBeVisible();
});
