import { ana, ben, flat, snapshotOf } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";

test("a sum is typed with the keys beside the field, and nothing moves on leaving it", async ({ keeper, page }) => {
    await keeper.startAt(`/households/${flat.id}/bill-form`, snapshotOf([], { members: [ana, ben] }));
    await expect(keeper.field("Amount")).toBeFocused();
    await page.keyboard.type("282");
    await keeper.tap("Keys for a sum");
    await keeper.tap("Minus");
    await page.keyboard.type("42");
    await expect(keeper.text("= $240.00")).toBeVisible();

    const place = await keeper.control("Fixed", "radio").boundingBox();
    await keeper.field("Amount").blur();
    await expect(keeper.control("Keys for a sum")).toHaveCount(0);
    expect(await keeper.control("Fixed", "radio").boundingBox()).toEqual(place);

    await keeper.tap("Divided by");
    await page.keyboard.type("21");
    await keeper.save();
    await expect(keeper.control(/^Ben \$140\.00/)).toBeVisible();
});
