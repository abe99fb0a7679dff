import { ana, ben, billIn, chi, directory, flat, idOf, inVietnam, snapshotOf } from "@splitter/ledger/testing";
import { drawnOrder } from "./support/drawnOrder";
import { expect, test } from "./support/fixtures";

const [electricity, water] = directory.categories;

test("an invisible name is refused, and a second Ana is saved after a notice", async ({ keeper }) => {
    await keeper.startAt(`/households/${flat.id}/members`, snapshotOf());
    await keeper.tap("Add member");
    await keeper.save({ Name: "\u200b\u200e" });
    await expect(keeper.text(keeper.t("refusal.required"))).toBeVisible();
    await keeper.enter({ Name: "ana" });
    await expect(keeper.text(/already has a member named Ana/)).toBeVisible();
    await keeper.save();
    await expect(keeper.control(/^ana /i)).toHaveCount(2);
});

test("a category's translated name is taken too, and an archived one is offered back", async ({ keeper }) => {
    const categories = [electricity, { ...water, archived: true }];
    await keeper.startAt("/settings/categories", inVietnam(snapshotOf([], { categories })));
    await keeper.tap(keeper.t("category.add"));
    await keeper.save({ [keeper.t("common.name")]: "nước" });
    await expect(keeper.text(keeper.t("refusal.categoryNameTaken"))).toBeVisible();
    await keeper.tap(keeper.t("common.unarchive"));
    await expect(keeper.control("Nước m³")).toBeVisible();
});

test("odd names from an older backup restore, reorder no figures, and back up unchanged", async ({ keeper }) => {
    const members = [
        { ...ana, name: "\u200b" },
        { ...ben, name: "\u2069\u202e" },
        { ...chi, name: "سارة" },
    ];
    const categories = [electricity, water, { ...water, id: idOf(99), builtIn: false }];
    const bill = billIn("2025-02", { paid: [1234, 1234, 1234] });
    await keeper.startAt(`/bills/${bill.id}`, snapshotOf([bill], { members, categories }));
    const lines = keeper.group("Timeline").getByText(/paid/);
    await expect(lines).toHaveCount(3);
    for (const line of await lines.all()) expect(await drawnOrder(line)).toBe("paid$12.34");

    await keeper.open("/settings/backup");
    const backup = JSON.parse((await keeper.downloadBackup()).contents);
    expect([...backup.members, ...backup.categories].map(({ name }) => name)).toEqual(
        [...members, ...categories].map(({ name }) => name)
    );
});
