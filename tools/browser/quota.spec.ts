import { writeBackup } from "@splitter/ledger";
import { billIn, CREATED, seededHistory, snapshotOf } from "@splitter/ledger/testing";
import { chromiumOptions } from "./support/chromium";
import { visitPool } from "./support/databasePool";
import { expect, test as base } from "./support/fixtures";

// A profile on disk, as a keeper has. Playwright's usual one keeps files in memory, and counts their size differently.
const test = base.extend({
    context: async ({ playwright }, provide, { outputDir }) => {
        const context = await playwright.chromium.launchPersistentContext(outputDir, chromiumOptions());
        await provide(context);
        await context.close();
    },
});

/** Each takes a page of its own. The stored ones use up any free pages, so the next makes the database grow. */
const LONG_NOTE = "🙂".repeat(500);
const records = snapshotOf(
    Array.from({ length: 20 }, () => billIn("2025-01", { paid: [{ amountMinor: 2000, note: LONG_NOTE }] }))
);
const [bill] = records.bills;
const FULL = /The device is out of space/;

/** Lets the site store this many more bytes, until the returned function is called. Leaves the app. */
async function leaveRoom(page, origin, bytes) {
    // An open file has room reserved beyond its size, which is given back when the app closes.
    await visitPool(page, { name: "ledger-1.db", at: 0, text: "" });
    const session = await page.context().newCDPSession(page);
    const { usage } = await session.send("Storage.getUsageAndQuota", { origin });
    await session.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: usage + bytes });
    return () => session.send("Storage.overrideQuotaForOrigin", { origin });
}

// Chromium gives a file room a megabyte at a time.
for (const [what, room] of [
    ["the journal", 0],
    ["the database to grow at the commit", 1_200_000],
]) {
    test(`with no room for ${what}, the screen says that nothing changed, and nothing does`, async ({
        keeper,
        page,
        origin,
    }) => {
        await keeper.restore(records);
        const freeSpace = await leaveRoom(page, origin, room);
        await keeper.open(`/bills/${bill.id}`);
        await keeper.tap(/^Ben/);
        await keeper.save({ Amount: "5", "Note (optional)": LONG_NOTE });
        await expect(keeper.text(FULL)).toBeVisible();

        await freeSpace();
        await keeper.tap("Close");
        await keeper.tap("Discard");
        await keeper.tap(/^Chi/);
        await keeper.save({ Amount: "10" });
        await keeper.text("Paid $10.00 · $30.00 due").waitFor();
        await keeper.open("/");
        await expect(keeper.control(/^Flat 3B/)).toContainText("$1,990.00");
    });
}

test("a restore that runs out of room keeps the old records, and works once there is room", async ({
    keeper,
    page,
    origin,
}) => {
    await keeper.restore(records);
    const freeSpace = await leaveRoom(page, origin, 3_000_000);
    await keeper.open("/settings/backup");
    await keeper.pickFile(Buffer.from(writeBackup(seededHistory({ seed: 3, bills: 2000 }), CREATED)));
    await keeper.tap("Replace all data");
    await expect(keeper.text(FULL)).toBeVisible();
    expect(JSON.parse((await keeper.downloadBackup()).contents).bills).toMatchObject(
        records.bills.map(({ id }) => ({ id }))
    );

    await freeSpace();
    await keeper.tap("Replace all data");
    await keeper.text("Backup restored").waitFor();
    await keeper.open("/history");
    await expect(keeper.text(/^2,000 bills/)).toBeVisible();
    expect(await visitPool(page)).toEqual({ "ledger-2.db": "SQLite" });
});
