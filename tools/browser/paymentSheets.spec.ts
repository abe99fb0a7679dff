import { shiftDay } from "@splitter/ledger";
import { ana, billIn, billOf, flat, snapshotOf } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";

test("a payment's sheet notes a future date and a paid share, and an edit shows the other payments", async ({
    keeper,
}) => {
    const bill = billIn("2025-02", { paid: [2500] });
    await keeper.startAt(`/bills/${bill.id}`, snapshotOf([bill]));
    await keeper.tap(/^Ana/);
    await expect(keeper.text("Share $40.00 · Still due $15.00")).toBeVisible();
    await expect(keeper.text(/in the future|is paid in full/)).toHaveCount(0);
    await keeper.enter({ Date: "11 Mar 2025" });
    await expect(keeper.text(/^This date is in the future/)).toBeVisible();
    await keeper.save();

    await keeper.tap(/^Ana .* Paid$/);
    await expect(keeper.text(/^This share is paid in full/)).toBeVisible();
    await keeper.tap("Edit payment of $15.00");
    await keeper.enter({ Amount: "16" });
    await expect(keeper.text("Share $40.00 · Still due without this payment $15.00")).toBeVisible();
    await expect(keeper.text("That is more than the $15.00 still due")).toBeVisible();
    await expect(keeper.group("Payments so far")).toContainText(/\$25\.00.*\$15\.00Being edited/);
});

test("with 30 open bills, Settle shows due dates and where the money stops", async ({ keeper }) => {
    const bills = Array.from({ length: 30 }, (_, days) =>
        billOf({ between: [ana], amountMinor: 1000, dueDate: shiftDay("2025-03-01", { days }) })
    );
    await keeper.startAt(`/households/${flat.id}/members`, snapshotOf(bills));
    await keeper.tap("Settle for Ana");
    await keeper.enter({ Amount: "264" });
    const spread = keeper.group(/earliest due first/);
    await expect(spread).toContainText(/25 earlier bills\$250\.00Clears them.*2 later bills\$0\.00Leaves \$20\.00/);
    await expect(spread).toContainText("Due 27 Mar 2025The money stops here$4.00Leaves $6.00");
    await keeper.tap(/^25 earlier bills/);
    await expect(spread).toContainText("Due 1 Mar 2025$10.00Clears it");
});
