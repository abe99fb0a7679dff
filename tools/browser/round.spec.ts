import {
    ana,
    ben,
    billIn,
    billOf,
    chi,
    ELECTRICITY,
    flat,
    idOf,
    INTERNET,
    readingsOf,
    snapshotOf,
    WATER,
} from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";

/** Each tap is one action, and so is each field that is typed in. */
async function countActions(page, work) {
    await page.evaluate(() => {
        window.actions = new Set();
        addEventListener("pointerdown", (event) => window.actions.add(event), true);
        addEventListener("input", (event) => window.actions.add(event.target), true);
    });
    await work();
    return page.evaluate(() => window.actions.size);
}

test("three households' bills for the month take 30 actions", async ({ keeper, page }) => {
    const households = ["Elm Street", "Oak Lane", "Pine Court"].map((name, at) => ({
        ...flat,
        id: idOf(1 + at),
        name,
    }));
    const members = households.flatMap(({ id }, at) =>
        [ana, ben].map((member, seat) => ({ ...member, id: idOf(100 + 2 * at + seat), householdId: id }))
    );
    const bills = households.flatMap(({ id: householdId }) => {
        const ours = {
            householdId,
            between: members.filter((member) => member.householdId === householdId),
            paid: [{}, {}],
        };
        return [
            ...[ELECTRICITY, WATER].map((categoryId) =>
                billIn("2025-01", { ...ours, categoryId, readings: readingsOf(400, 500) })
            ),
            ...["2024-12", "2025-01"].map((month) =>
                billIn(month, { ...ours, categoryId: INTERNET, amountMinor: 5999 })
            ),
        ];
    });
    await keeper.startAt("/", snapshotOf(bills, { households, members }));
    await expect(keeper.control("Show all 9")).toBeVisible();
    const actions = await countActions(page, async () => {
        for (const { name } of households) {
            for (const category of ["Electricity", "Water", "Internet"]) {
                await keeper.tap(`${category} · February 2025 ${name}`);
                await expect
                    .poll(() =>
                        keeper
                            .field("Amount")
                            .evaluate((input) => input.value.slice(input.selectionStart, input.selectionEnd))
                    )
                    .toBe(category === "Internet" ? "59.99" : "");
                await keeper.save(category === "Internet" ? {} : { Amount: "70", "Current reading": "610" });
            }
        }
    });
    expect(actions).toBe(30);
    await keeper.group("Timeline").waitFor();
    await keeper.back();
    await expect(keeper.control(/2 members \$199\.99 Unpaid$/)).toHaveCount(3);
    await expect(keeper.group("To enter")).toHaveCount(0);
});

test("a household of three has its first split bill in 9 actions", async ({ keeper, page }) => {
    await keeper.open("/");
    const actions = await countActions(page, async () => {
        await keeper.tap("Create household");
        await keeper.save({ Name: "Flat 3B", "Member 1": "Ana", "Member 2": "Ben", "Member 3": "Chi" });
        await keeper.tap(/^Enter the first bill/);
        await keeper.save({ Amount: "100" });
    });
    await expect(keeper.group("Shares")).toContainText(/Ana\$33\.34.*Ben\$33\.33.*Chi\$33\.33/);
    expect(actions).toBe(9);
});

test("home leads to a request and to settling, and is calm once all is done", async ({ keeper }) => {
    const late = billIn("2025-01", { between: [ben], dueDate: "2025-02-20" });
    const soon = billIn("2025-02", { between: [ana], categoryId: WATER, amountMinor: 50_000, dueDate: "2025-03-14" });
    await keeper.startAt("/", snapshotOf([late, soon]));
    await expect(keeper.group("Who owes")).toContainText(/BenLate since 21 Feb 2025\$120\.00.*Ana\$500\.00/);
    await expect(keeper.group("Due this week")).toContainText("Water");
    expect(await keeper.printedBy("Send a request to Ben")).toContain("$120.00");
    for (const name of [/^Ben/, /^Ana/]) {
        await keeper.tap(name);
        await keeper.save();
    }
    for (const answer of ["Never ask for this bill", "No bill for February 2025"]) {
        await keeper.tap("Dismiss Electricity · Flat 3B");
        await keeper.tap(answer);
        await expect(keeper.text("Nothing to enter, and nobody owes.")).toBeVisible();
        await keeper.tap("Undo");
    }
});

test("the form shows four shares at once, continues a quarter, and keeps its text for a new category", async ({
    keeper,
    page,
}) => {
    const quarter = billOf({ periodStart: "2024-10-01", periodEnd: "2024-12-31", readings: readingsOf(1, 20) });
    await keeper.startAt(
        `/households/${flat.id}/bill-form`,
        snapshotOf([quarter], { members: [ana, ben, chi, { ...ana, id: idOf(14), name: "Dee" }] })
    );
    await expect(keeper.field("Amount")).toBeFocused();
    await keeper.enter({ Amount: "100" });
    await page.keyboard.press("Enter");
    await expect(keeper.field("Current reading")).toBeFocused();
    await keeper.enter({ "Current reading": "45" });
    await expect(keeper.field("Consumption")).toHaveValue("25");
    await keeper.tap("Continue: 1 Jan – 31 Mar 2025");
    await expect(keeper.control("Dee $25.00", "checkbox")).toBeInViewport({ ratio: 1 });

    await keeper.tap("Fixed", "radio");
    await keeper.enter({ "Amount for Ana": "12.34" });
    await keeper.tap("Give Dee what is left");
    await keeper.tap("New category…");
    await keeper.enter({ Name: "Gas" });
    await page.keyboard.press("Enter");
    await expect(keeper.control("Gas", "radio")).toBeChecked();
    await keeper.save({ "Previous reading": "20" });
    await expect(keeper.control(/^Dee \$87\.66/)).toBeVisible();
    await expect(keeper.text(/^1 Jan – 31 Mar 2025 · 90/)).toBeVisible();
});

test("a household of one sees no split editor", async ({ keeper }) => {
    await keeper.startAt(`/households/${flat.id}/bill-form`, snapshotOf([], { members: [ana] }));
    await keeper.enter({ Amount: "9" });
    await expect(keeper.control("Split", "radiogroup")).toHaveCount(0);
    await keeper.save();
    await expect(keeper.control(/^Ana \$9\.00/)).toBeVisible();
});
