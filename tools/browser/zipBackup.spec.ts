import { fileInMemory, openBackup } from "@splitter/ledger";
import { billIn, listing, madeUpFile, snapshotOf, zippedBackup } from "@splitter/ledger/testing";
import { visitPool } from "./support/databasePool";
import { expect, test } from "./support/fixtures";
import { Keeper } from "./support/Keeper";

const files = [madeUpFile("meter.jpg", 900_000), madeUpFile("bill.pdf", 10_000_000)];
const zipOf = (held) => zippedBackup(snapshotOf([listing(billIn("2025-01"), ...held)]), held);
const ROOM = /^Photos and PDFs: 2, taking 11 MB/;

test("a backup's attachments are all there after a restore into an empty app", async ({ keeper, page, browser }) => {
    await keeper.restore(await zipOf(files));
    await keeper.open("/settings/backup");
    // This line moves the button down when it arrives.
    await expect(keeper.text(ROOM)).toBeVisible();
    const { name, contents } = await keeper.downloadBackup();
    expect(name).toMatch(/^bill-splitter-backup-.*\.zip$/);

    const other = new Keeper(await browser.newPage());
    await other.page.goto(page.url());
    await other.pickFile(contents.subarray(0, -100));
    await expect(other.text("The zip has been cut short or is damaged.")).toBeVisible();
    await other.pickFile(contents);
    await expect(other.group("Attachments. In the file: 2. On this device: 0")).toBeVisible();
    await other.tap("Replace all data");
    await other.text("Backup restored").waitFor();
    await other.page.goto(page.url());
    await expect(other.text(ROOM)).toBeVisible();

    const { backup } = await openBackup(fileInMemory((await other.downloadBackup()).contents));
    const found = [];
    await backup.eachFile(async (file) => found.push(file));
    const joined = (list) => Buffer.concat(list.flatMap(({ bytes, thumbnail }) => [bytes, thumbnail ?? Buffer.of()]));
    expect(joined(found).equals(joined(files))).toBe(true);
    await other.page.close();
});

test("a zip rescues a database that will not open", async ({ keeper, page }) => {
    await keeper.restore(snapshotOf([]));
    await visitPool(page, { name: "ledger-1.db", at: 0, text: "broken" });
    await keeper.open("/");
    await keeper.pickFile(await zipOf(files));
    await keeper.tap("Replace all data");
    await keeper.control(/^Flat 3B 3 members/).waitFor();
    await keeper.open("/settings/backup");
    await expect(keeper.text(ROOM)).toBeVisible();
});

test("Cancel stops a restore, and leaves nothing of it", async ({ keeper, page }) => {
    await keeper.open("/settings/backup");
    await keeper.pickFile(await zipOf([1, 2, 3, 4].map((number) => madeUpFile(`${number}.pdf`, 10_000_000))));
    await keeper.tap("Replace all data");
    await page.getByRole("dialog", { name: "Restoring" }).getByRole("button", { name: "Cancel" }).click();
    await expect(keeper.control("Replace all data")).toBeEnabled();
    await expect(keeper.text(/couldn't be restored/)).toBeHidden();
    expect(await visitPool(page)).toEqual({ "ledger.db": "SQLite" });
});
