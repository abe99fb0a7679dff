import { writeBackup } from "@splitter/ledger";
import { billIn, CREATED, snapshotOf } from "@splitter/ledger/testing";
import { visitPool } from "./support/databasePool";
import { expect, test } from "./support/fixtures";

const records = snapshotOf([billIn("2025-01")]);
const backup = Buffer.from(writeBackup(records, CREATED));
const HOME_CARD = /^Flat 3B 3 members \$120\.00/;

test("a database that will not open is rescued eight times over, and the last one is kept aside", async ({
    keeper,
    page,
}) => {
    await keeper.restore(records);
    for (let number = 1; number <= 8; number++) {
        await visitPool(page, { name: `ledger-${number}.db`, at: 0, text: "broken" });
        await keeper.open("/");
        await expect(keeper.text(/^The file that holds them is damaged/)).toBeVisible();
        await keeper.pickFile(backup);
        await keeper.tap("Replace all data");
        await expect(keeper.control(HOME_CARD)).toBeVisible();
    }
    await keeper.reload();
    await expect(keeper.control(HOME_CARD)).toBeVisible();
    expect(await visitPool(page)).toEqual({ "ledger-8.db": "broken", "ledger-9.db": "SQLite" });
});

test("a restore leaves no copy of a sound database", async ({ keeper, page }) => {
    await keeper.restore(records);
    await keeper.restore(records);
    expect(await visitPool(page)).toEqual({ "ledger-2.db": "SQLite" });
});

test("the database that release 1.0.0 named in localStorage is the one in use, until a restore", async ({
    keeper,
    page,
}) => {
    await page.addInitScript(() => localStorage.setItem("databaseName", "ledger-1700000000000.db"));
    await keeper.open("/");
    await keeper.text("Create your first household").waitFor();
    expect(await visitPool(page)).toEqual({ "ledger-1700000000000.db": "SQLite" });
    await keeper.startAt("/", records);
    await expect(keeper.control(HOME_CARD)).toBeVisible();
    expect(await visitPool(page)).toEqual({ "ledger-1700000000001.db": "SQLite" });
});

test("a photo is refused as another kind of file, and a backup shows its households and currency", async ({
    keeper,
    page,
}) => {
    await keeper.open("/settings/backup");
    await keeper.pickFile(await page.screenshot({ type: "jpeg" }));
    await expect(keeper.text(/^It is another kind of file/)).toBeVisible();
    await keeper.pickFile(backup);
    await expect(keeper.text("Flat 3B")).toBeVisible();
    await expect(keeper.text("Currency: USD – US Dollar")).toBeVisible();
});
