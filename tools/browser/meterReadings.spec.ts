import { billIn, readingsOf, snapshotOf } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";

const january = billIn("2025-01", { readings: readingsOf(26_200, 26_500) });

test("a reading between bills shows its use and an estimate, and the next bill offers it", async ({ keeper, page }) => {
    await keeper.startAt(`/bills/${january.id}`, snapshotOf([january]));
    await keeper.tap("Meter log");
    await keeper.tap("Record a reading");
    await keeper.enter({ Date: "2025-02-07", Reading: "26400" });
    await expect(page.getByText(/^Lower than 26,500/)).toBeVisible();
    await keeper.save({ Reading: "26580" });
    await expect(keeper.control(/^Read on 7 Feb 2025/)).toContainText(/80\skWh in 7 days, 11\.4\skWh a day/);
    await expect(page.getByText(/^Heading for about 320\skWh, or \$128\.00/)).toBeVisible();

    await keeper.tap(/^Read on 7 Feb 2025/);
    await keeper.save({ Date: "2025-03-02", Reading: "26810" });
    await keeper.tap(/^Read on 2 Mar 2025/);
    await keeper.tap("Delete reading");
    await expect(keeper.control(/^Read on/)).toHaveCount(0);
    await keeper.tap("Undo");
    await keeper.back();
    await keeper.tap("Add next bill");
    await keeper.tap("Use 26,810, read on 2 Mar 2025");
    await expect(keeper.field("Consumption")).toHaveValue("310");
});

test("a meter starts with a reading before it has any bill", async ({ keeper }) => {
    await keeper.startAt("/history", snapshotOf([january]));
    await keeper.tap("Meters", "tab");
    await keeper.tap(/^Water/);
    await keeper.tap("Record a reading");
    await keeper.save({ Reading: "412.5", Date: "2025-03-01" });
    await expect(keeper.control(/^Read on 1 Mar 2025/)).toBeVisible();
    await keeper.open(`/households/${january.householdId}/bill-form`);
    await keeper.tap("Water", "radio");
    await keeper.tap("Start at 412.5, read on 1 Mar 2025");
    await expect(keeper.field("Previous reading")).toHaveValue("412.5");
});
