import { billIn, flat, idOf, readingsOf, snapshotOf } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";

const latest = billIn("2025-01", { amountMinor: 31_000, readings: readingsOf(124, 279) });
const records = snapshotOf([billIn("2024-01", { readings: readingsOf(0, 124) }), latest]);
const SENTENCE = /^Jan 2025: 5\skWh a day, against 4\skWh in the same months of 2024 \(\+25%\)/;

async function rightEdgeOf(locator) {
    const { x, width } = await locator.boundingBox();
    return Math.round(x + width);
}

test("Statistics compares use with the year before, and a dot shows its figures", async ({ keeper, page }) => {
    await keeper.startAt(`/households/${flat.id}/stats`, records);
    await expect(keeper.text(SENTENCE)).toBeVisible();
    await expect(page.getByTestId("earlier-line")).toHaveAttribute("d", /^M/);
    await page.getByTestId("dot").click();
    await expect(keeper.text(/^January 2025: 155\skWh, 5\skWh a day/)).toBeVisible();
    await expect(keeper.text(/^January 2024: 124\skWh, 4\skWh a day/)).toBeVisible();
});

test("a meter's log compares too, and puts each figure under its heading", async ({ keeper }) => {
    await keeper.startAt(`/bills/${latest.id}`, records);
    await keeper.tap("Meter log");
    await expect(keeper.text(SENTENCE)).toBeVisible();
    const row = keeper.control(/5\skWh a day \$2\.00 per kWh/);
    for (const [heading, figure] of [
        ["Use", "155"],
        ["Per day", "5"],
        ["Price", "$2.00"],
    ])
        expect(await rightEdgeOf(row.getByText(figure, { exact: true }))).toBe(await rightEdgeOf(keeper.text(heading)));
});

test("seven categories turn by whole columns, under headings that stay", async ({ keeper, page }) => {
    const added = [1, 2, 3, 4, 5, 6, 7].map((at) => ({
        ...records.categories[0],
        builtIn: false,
        id: idOf(900 + at),
        name: `Fuel ${at}`,
    }));
    const bills = added.map(({ id }) => billIn("2024-12", { categoryId: id, amountMinor: 124_000 }));
    await page.setViewportSize({ width: 390, height: 600 });
    await keeper.startAt("/history", { ...snapshotOf(bills), categories: [...records.categories, ...added] });
    await keeper.tap("Spending", "tab");
    await keeper.control(/^Total, December 2024/).scrollIntoViewIfNeeded();
    for (const [shown, next] of [
        [[1, 2, 3], "More columns (4)"],
        [[4, 5, 6], "More columns (1)"],
        [[7], "Previous columns"],
    ] as const) {
        await expect(keeper.control(/^Fuel \d, December/)).toHaveCount(shown.length);
        await expect(keeper.text("Dec")).toBeInViewport();
        for (const at of shown) {
            await expect(keeper.text(`Fuel ${at}`)).toBeInViewport();
            await expect(keeper.control(`Fuel ${at}, December 2024: $1,240.00`).getByText("1,240.00")).toBeInViewport({
                ratio: 0.99,
            });
        }
        await keeper.tap(next);
    }
    await expect(keeper.text("Fuel 4")).toBeVisible();
});
