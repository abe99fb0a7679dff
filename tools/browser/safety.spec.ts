import { writeFileSync } from "node:fs";
import { truncate } from "node:fs/promises";
import { writeBackup } from "@splitter/ledger";
import { billIn, CREATED, seededHistory, snapshotOf } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";
import { Keeper } from "./support/Keeper";

const records = snapshotOf([billIn("2025-01")]);
const HOME_CARD = /^Flat 3B 3 members \$120\.00/;

test("a second tab says that the app is open elsewhere, and takes over once the first is closed", async ({
    keeper,
    page,
    context,
}) => {
    await keeper.restore(records);
    const second = new Keeper(await context.newPage());
    await second.page.goto("/");
    await expect(second.text("The app is open elsewhere")).toBeVisible();
    await expect(second.control("Restore")).toHaveCount(0);
    await page.close();
    await second.tap("Try again");
    await expect(second.control(HOME_CARD)).toBeVisible();
});

test("the app asks for persistent storage", async ({ keeper, page }) => {
    await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
    await keeper.open("/");
    await keeper.text("Create your first household").waitFor();
    expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});

test("restoring 12,000 bills shows progress, and closing the page half-way changes nothing", async ({
    keeper,
    page,
}) => {
    test.slow();
    await keeper.startAt("/settings/backup", records);
    const path = test.info().outputPath("large.json");
    writeFileSync(path, writeBackup(seededHistory({ seed: 3, bills: 12_000, billsPerMonth: 40 }), CREATED));
    await keeper.pickFile(path);
    await expect(keeper.group("Bills. In the file: 12,000. On this device: 1")).toBeVisible();
    await keeper.tap("Replace all data");
    await page.waitForFunction(() => document.querySelector("[role=progressbar]")?.ariaValueNow > 0);
    await expect(async () => {
        await keeper.open("/");
        await keeper.text(/^(Households|The app is open elsewhere|Your records couldn't be opened)$/).waitFor();
        expect.soft(await keeper.text("Your records couldn't be opened").count()).toBe(0);
        expect(await keeper.control(HOME_CARD).count()).toBe(1);
    }).toPass({ timeout: 30_000 });

    await keeper.restore(path);
    await keeper.tap("History");
    await expect(keeper.text(/^12,000 bills/)).toBeVisible({ timeout: 60_000 });
});

test("a 200 MB file is refused unread", async ({ keeper, page }) => {
    await page.addInitScript(() => {
        Blob.prototype.arrayBuffer = FileReader.prototype.readAsDataURL = () => console.error("The file was read");
    });
    await keeper.open("/settings/backup");
    const path = test.info().outputPath("huge.json");
    writeFileSync(path, "");
    await truncate(path, 200_000_000);
    await keeper.pickFile(path);
    await expect(keeper.text("It is larger than 100 MB.")).toBeVisible();
});

test("a damaged backup is refused with its cause", async ({ keeper }) => {
    await keeper.open("/settings/backup");
    const text = writeBackup(records, CREATED);
    await keeper.pickFile(Buffer.from(text.replace("2025-01-31", "2025-02-31")));
    await expect(keeper.text("Bills, entry 1 (periodEnd): There is no such date")).toBeVisible();
    await keeper.pickFile(Buffer.from(text, "latin1"));
    await expect(keeper.text(/^It isn't UTF-8 text/)).toBeVisible();
    await keeper.pickFile(Buffer.from(`\ufeff${text}\r\n`));
    await expect(keeper.control("Replace all data")).toBeVisible();
});

test("home mentions the backup after 60 days with changes, until dismissed or made", async ({ keeper, page }) => {
    await keeper.open("/");
    await keeper.createHousehold("Flat 3B", []);
    const line = keeper.text("No backup for 60 days.");
    async function expectOn(day, shown) {
        await page.clock.setSystemTime(new Date(`${day}T20:00:00Z`));
        await keeper.open("/");
        await keeper.control(/^Flat 3B/).waitFor();
        await expect(line).toHaveCount(shown);
    }
    await expectOn("2025-05-07", 0);
    await expectOn("2025-05-10", 1);
    await keeper.tap("Dismiss");
    await expect(line).toHaveCount(0);
    await expectOn("2025-07-10", 1);
    await keeper.tap("Back up");
    await keeper.downloadBackup();
    await keeper.text(/^Last backup/).waitFor();
    await expectOn("2026-07-10", 0);
});

test("an address of something that does not exist offers a way home", async ({ keeper }) => {
    for (const address of [
        "/bills/none",
        "/members/constructor",
        "/households/__proto__/bills",
        "/households/none/bill-form",
    ]) {
        await keeper.open(address);
        await keeper.tap("Go to households");
        await expect(keeper.text("Create your first household")).toBeVisible();
    }
});
