import { billIn, directory, flat, snapshotOf, WATER } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";
import { printedPages } from "./support/pdf";

test("a new household takes its members' names and skips blank ones", async ({ keeper }) => {
    await keeper.open("/");
    await keeper.tap(keeper.t("home.add"));
    await keeper.enter({ Name: "Loft", "Member 1": "Zoe", "Member 2": "zoe", "Member 3": "Abe" });
    await expect(keeper.text(/already has a member named Zoe/)).toBeVisible();
    await expect(keeper.field("Member 4")).toHaveValue("");
    await keeper.save({ "Member 2": " " });
    await keeper.tap(/^Loft/);
    await keeper.tap("Members", "tab");
    await expect(keeper.control(/Owes nothing/)).toHaveText([/Zoe/, /Abe/]);
});

test("a request says what to pay, how and by when, before the ledger", async ({ keeper, page }) => {
    const bills = [
        billIn("2025-01", { dueDate: "2025-02-20", paid: [4000, 1500, 4000] }),
        billIn("2025-02", { dueDate: "2025-03-20" }),
    ];
    await keeper.restore(snapshotOf(bills, { households: [{ ...flat, howToPay: "Bank <b>123</b>" }] }));
    await keeper.tap(/^Flat 3B/);
    await expect(keeper.text("Due 20 Feb · 2 of 3 paid")).toBeVisible();
    await keeper.tap("Members", "tab");
    await keeper.tap("Settle for Ben");
    const [text] = await printedPages(page, await keeper.printedBy("Send request"));
    expect(text).toContain(
        "To pay now: $65.00 $25.00 is overdue · $40.00 is due by 20 Mar 2025 How to pay Bank <b>123</b>"
    );
    expect(text).toMatch(/Overdue · 20 Feb 2025 \$25\.00 .*20 Mar 2025 \$40\.00 Total \$65\.00 Shares and payments/);
});

test("a category dismissed for good can be asked for again", async ({ keeper }) => {
    await keeper.restore(
        snapshotOf([], { households: [{ ...flat, dismissals: [{ categoryId: WATER, through: null }] }] })
    );
    await keeper.tap(/^Flat 3B/);
    await keeper.tap(/^More for/);
    await keeper.tap("Edit household");
    await keeper.tap("Ask for Water again", "checkbox");
    await keeper.save({ "How to pay (optional)": "Cash" });
    await keeper.tap(/^More for/);
    await keeper.tap("Edit household");
    await expect(keeper.field("How to pay (optional)")).toHaveValue("Cash");
    await expect(keeper.control("Ask for Water again", "checkbox")).toBeHidden();
});

test("with every member archived, a new bill leads to the members", async ({ keeper }) => {
    await keeper.restore(
        snapshotOf([], { members: directory.members.map((member) => ({ ...member, archived: true })) })
    );
    await keeper.tap(/^Flat 3B/);
    await keeper.tap(keeper.t("billForm.add"));
    await expect(keeper.text("Every member is archived")).toBeVisible();
    await keeper.tap("Show members");
    await expect(keeper.control(/Archived .*Owes nothing/)).toHaveCount(3);
});
