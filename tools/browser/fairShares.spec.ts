import { ana, ben, chi, flat, idOf, snapshotOf } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";

const dee = { ...ana, id: idOf(14), name: "Dee" };
const house = snapshotOf([], { members: [ana, ben, chi, dee] });

/** An independent count: each rounded down, and the cents left over to the first in the list. */
function expectShares(keeper, cents, weights) {
    const total = Object.values(weights).reduce((sum, weight) => sum + weight);
    const floors = Object.values(weights).map((weight) => Math.floor((cents * weight) / total));
    const spare = cents - floors.reduce((sum, floor) => sum + floor);
    const rows = Object.keys(weights).map(
        (name, at) => `${name}[^$]*\\$${((floors[at] + (at < spare)) / 100).toFixed(2)}UnpaidPay`
    );
    return expect(keeper.group("Shares")).toHaveText(new RegExp(`^[^$]*${rows.join("")}$`));
}

test("a student house keeps a year of quarters in which one leaves and another comes", async ({ keeper }) => {
    await keeper.startAt(`/households/${flat.id}/members`, house);
    await keeper.tap("Add member");
    await keeper.save({ Name: "Eli", "Moved in": "20 Dec 2024" });
    await keeper.tap("More for Dee");
    await keeper.tap("Edit");
    await keeper.save({ "Moved out": "12 Dec 2024" });
    await keeper.tap("Archive Dee");
    await expect(keeper.control(/^Dee Archived.*Moved out 12 Dec 2024/)).toBeVisible();

    await keeper.tap("Bills", "tab");
    await keeper.tap("Add bill");
    await keeper.tap("Internet", "radio");
    await keeper.tap("Change dates");
    await keeper.enter({ "Period start": "1 Apr 2024", "Period end": "30 Jun 2024" });
    await keeper.tap("Unarchive Dee");
    await expect(keeper.control(/^Dee/, "checkbox")).toBeChecked();
    const everyone = { Ana: 1, Ben: 1, Chi: 1, Dee: 1 };
    for (const [cents, days] of [
        [19_001, everyone],
        [17_550, everyone],
        [24_000, { Ana: 92, Ben: 92, Chi: 92, Dee: 73, Eli: 12 }],
        [26_003, { Ana: 1, Ben: 1, Chi: 1, Eli: 1 }],
    ]) {
        if (cents !== 19_001) await keeper.tap("Add next bill");
        await keeper.save({ Amount: String(cents / 100) });
        await expectShares(keeper, cents, days);
    }
    await expect(keeper.group("Shares")).toContainText("Equal");
    await keeper.tap("Previous bill");
    await expect(keeper.control(/^Dee 73 of 92 days \$48\.53/)).toBeVisible();
    await keeper.tap("Edit bill");
    await keeper.save({ Amount: "300", "Days for Ana": "62" });
    await expectShares(keeper, 30_000, { Ana: 62, Ben: 92, Chi: 92, Dee: 73, Eli: 12 });
    await expect(keeper.group("Timeline")).toContainText("Ana 92 days → 62 days");
    await keeper.tap("Undo");
    await expect(keeper.control(/^Ana 92 of 92 days \$61\.17/)).toBeVisible();
});

test("a house with a meter in each room keeps a year from the meters alone", async ({ keeper }) => {
    await keeper.startAt(`/households/${flat.id}/bill-form`, house);
    await keeper.tap("More ways to split");
    await keeper.tap("By sub-meter", "radio");
    const meters = { Ana: 1200, Ben: 300, Chi: 0 };
    let main = 9000;
    await keeper.enter({
        "Previous reading": "9000",
        "Previous reading for Ana": "1200",
        "Previous reading for Ben": "300",
        "Previous reading for Chi": "0",
        "Current reading for Ana": "1100",
    });
    const error = await keeper.text("Current reading must be at least the previous reading").boundingBox();
    expect(error.width).toBeGreaterThan(300);
    await keeper.enter({ "Current reading for Ben": "3oo", "Current reading for Ana": "1300" });
    await expect(keeper.page.getByRole("alert")).toHaveText(/^Current: /);
    for (let month = 0; month < 12; month++) {
        const [cents, common] = [18_000 + 733 * month, 140 + month];
        const uses = { Ana: 120 + 7 * month, Ben: 90, Chi: 180 - 9 * month, Dee: 0 };
        if (month > 0) await keeper.tap("Add next bill");
        for (const name of Object.keys(meters))
            await keeper.enter({ [`Current reading for ${name}`]: String((meters[name] += uses[name])) });
        await keeper.save({
            Amount: String(cents / 100),
            "Current reading": String((main += uses.Ana + uses.Ben + uses.Chi + common)),
        });
        await expectShares(
            keeper,
            cents,
            Object.fromEntries(Object.entries(uses).map(([name, use]) => [name, use + common / 4]))
        );
    }
    const working = /1,200 → 1,320: 120\skWh \+ 35 common/;
    await keeper.open(`/members/${ana.id}`);
    expect(await keeper.printedBy("Send statement as PDF")).toMatch(working);
    await keeper.open("/report");
    await keeper.enter({ From: "" });
    expect(await keeper.printedBy("Generate PDF")).toMatch(working);
});
