import { openSqlite } from "@/device/sqliteDriver";

test("a reused statement takes new values, says why it fails, and runs again afterwards", async () => {
    const driver = await openSqlite("reuse.db");
    const add = (name) => driver.query("INSERT INTO names VALUES (?)", [name]);
    const names = () => driver.query("SELECT name FROM names ORDER BY name");
    await driver.query("CREATE TABLE names (name TEXT PRIMARY KEY)");
    await add("Ann");
    expect(await names()).toEqual([{ name: "Ann" }]);
    await expect(add("Ann")).rejects.toMatchObject({ message: expect.stringContaining("UNIQUE") });
    await add("Ben");
    expect(await names()).toEqual([{ name: "Ann" }, { name: "Ben" }]);
    await driver.close();
});
