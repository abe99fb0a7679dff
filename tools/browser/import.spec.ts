import { workbookOf } from "@splitter/importer/testing";
import { flat, snapshotOf } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";

const IMPORT = `/households/${flat.id}/import`;
const DOWNLOAD = [
    "Account,4711",
    "",
    "Type,From,To,Usage,Units,Cost,Notes",
    "Gas service,11/14/24,12/13/24,70,therms,$80.00,<b>cold</b>",
    "Gas service,12/14/24,1/15/25,88,therms,$91.20,",
    "Parking,1/1/25,1/31/25,,,$15.00,",
].join("\n");

async function choose(keeper, contents, button = "Choose file") {
    const chooser = keeper.page.waitForEvent("filechooser");
    await keeper.tap(button);
    await (
        await chooser
    ).setFiles({ name: "bills", mimeType: "application/octet-stream", buffer: Buffer.from(contents) });
}

test("a download is previewed, imported as paid, and next month adds only what is new", async ({ keeper, page }) => {
    await keeper.startAt(`/households/${flat.id}/bills`, snapshotOf());
    await keeper.tap("Import bills");
    await choose(keeper, DOWNLOAD);
    await expect(keeper.control(/^Gas /, "checkbox")).toContainText(
        /2 bills · \$171\.20.*14 Nov 2024 – 15 Jan 2025.*New category · therms/
    );
    await expect(keeper.group("The first bills")).toContainText("<b>cold</b>");
    await expect(keeper.text("Line 6: its category is not ticked")).toBeVisible();
    await keeper.control("Import 2 bills").dblclick();
    await expect(keeper.control(/^Gas .* Paid$/)).toHaveCount(2);

    await keeper.tap("More for Flat 3B");
    await keeper.tap("Import bills");
    await choose(keeper, `${DOWNLOAD}\nGas service,1/16/25,2/13/25,60,therms,$70.00,`);
    await expect(keeper.text("2 bills are already here, and are skipped.")).toBeVisible();
    await keeper.tap(/^Parking/, "checkbox");
    await keeper.tap(/^Count them as paid/, "checkbox");
    await keeper.tap("Import 2 bills");
    await expect(keeper.group("Unpaid: $85.00")).toBeVisible();
    await keeper.tap(/^Parking .*\$15\.00/);
    await keeper.tap("Mark everyone paid");
    await keeper.group("Still due: $0.00").waitFor();

    await keeper.open("/history");
    await keeper.tap("Changes", "tab");
    await keeper.tap(/^Revert/);
    await expect(
        page.getByText(/Parking, January 2025 goes too, with what was recorded since: 3 payments/)
    ).toBeVisible();
    await keeper.tap("Go ahead");
    await expect(keeper.control(/^Bring back/)).toBeVisible();
});

test("unclear dates are asked about, a column's meaning can be changed, and Undo takes it all back", async ({
    keeper,
    page,
}) => {
    await keeper.startAt(IMPORT, snapshotOf());
    await choose(keeper, "Date,Water,Tank\n02/05/2024,30.10,7\n02/08/2024,31.90,8");
    await expect(page.getByRole("radio")).toHaveText([/5 Feb 2024/, /2 May 2024/]);
    await expect(keeper.control(/^Import \d/)).toHaveCount(0);
    await keeper.tap("2 May 2024", "radio");
    await keeper.choose(/^Tank/, "Consumption");
    await keeper.tap("Import 2 bills");
    await expect(keeper.control(/^Water .*8\sm³ \$31\.90/)).toBeVisible();
    await keeper.tap("Undo");
    await expect(keeper.text("No bills yet")).toBeVisible();
});

test("a workbook opens at its first sheet with bills, and a file without any says why", async ({ keeper, page }) => {
    const month = new Date("2024-06-01");
    await keeper.startAt(IMPORT, snapshotOf());
    await choose(
        keeper,
        await workbookOf({
            About: [["Our flat"]],
            Water: [
                ["Month", "Cost"],
                [month, 20],
            ],
            Power: [
                ["Month", "Cost"],
                [month, 61.5],
            ],
        })
    );
    await expect(keeper.control(/^Water 1 bill · \$20\.00/, "checkbox")).toBeChecked();
    await keeper.choose(/^Sheet: Water/, "Power");
    await expect(keeper.control(/^Electricity 1 bill · \$61\.50/, "checkbox")).toBeChecked();
    await choose(keeper, Uint8Array.of(0xd0, 0xcf, 0, 0), "Another file");
    await expect(page.getByRole("alert")).toContainText("is not CSV, TSV or xlsx");
    await choose(keeper, "Start,kWh\n2024-01-01 00:30,0.4", "Another file");
    await expect(page.getByRole("alert")).toContainText("No column holds amounts of money");
});
