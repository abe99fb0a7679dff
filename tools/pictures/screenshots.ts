import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { serveSite } from "@splitter/launcher";
import { dueOnBill } from "@splitter/ledger";
import { seededHistory } from "@splitter/ledger/testing";
import { chromiumOptions, PHONE_SIZE, SITE_FOLDER } from "../browser/support/chromium";
import { Keeper } from "../browser/support/Keeper";

// The README's screenshots, of an invented household.

const TODAY = new Date("2026-01-14T12:00:00");
const DRAWN_MS = 800;

const history = seededHistory({ seed: 14, bills: 96, members: 3, openBills: 4, instalments: 0 });
// December's internet bill is still to be entered.
const records = { ...history, bills: history.bills.toSpliced(-2, 1).map((bill) => ({ ...bill, note: null })) };
const household = `/households/${records.households[0]!.id}`;
const open = records.bills.find((candidate) => candidate.readings && dueOnBill(candidate) > 0)!;

const SHOTS = [
    { name: "home", address: "/", colorScheme: "light" },
    { name: "bills", address: `${household}/bills`, colorScheme: "light" },
    { name: "bill", address: `/bills/${open.id}`, colorScheme: "light" },
    { name: "history", address: "/history", colorScheme: "dark" },
    { name: "statistics", address: `${household}/stats`, colorScheme: "dark" },
] as const;

const server = await serveSite(SITE_FOLDER, 0);
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({
    baseURL: `http://localhost:${(server.address() as AddressInfo).port}`,
    viewport: PHONE_SIZE,
    deviceScaleFactor: 2,
    locale: "en-US",
});
await page.clock.setSystemTime(TODAY);
await new Keeper(page).restore(records);
for (const { name, address, colorScheme } of SHOTS) {
    await page.emulateMedia({ colorScheme });
    await page.goto(address);
    await page.getByText("$").filter({ visible: true }).first().waitFor();
    await page.waitForTimeout(DRAWN_MS);
    await page.screenshot({ path: fileURLToPath(new URL(`../../docs/screenshots/${name}.png`, import.meta.url)) });
}
await browser.close();
server.close();
