import { LIMITS } from "@splitter/ledger";
import { billIn, flat, snapshotOf } from "@splitter/ledger/testing";
import { attach, drawnPicture, withCameraData } from "./support/attachments";
import { expect, test } from "./support/fixtures";

const bill = billIn("2025-02");
const records = snapshotOf([billIn("2025-01"), bill]);

/** The picture's own bytes and size, and the colours of its top left and top right corners. */
async function examine(image) {
    const { uri, ...facts } = await image.evaluate(async (element) => {
        await element.decode();
        const { naturalWidth: width, naturalHeight: height } = element;
        const pen = new OffscreenCanvas(width, height).getContext("2d");
        pen.drawImage(element, 0, 0);
        const corners = [10, width - 10].map((x) => {
            const [red, green] = pen.getImageData(x, 10, 1, 1).data;
            if (red < 128) return "black";
            return green < 128 ? "red" : "white";
        });
        return { uri: element.src, width, height, corners };
    });
    return { ...facts, bytes: Buffer.from(uri.split(",")[1], "base64") };
}
const viewed = (page, name) => page.getByRole("dialog").getByRole("img", { name });

test("a turned JPEG with a location, a PNG and a PDF are stored upright, small and without camera data", async ({
    keeper,
    page,
}) => {
    test.slow();
    await keeper.startAt(`/bills/${bill.id}`, records);
    const files = {
        "meter.jpg": withCameraData(await drawnPicture(page, "image/jpeg", 3200, 2400)),
        "scan.png": await drawnPicture(page, "image/png", 600, 800),
        "paper.pdf": await page.pdf(),
    };
    expect(files["meter.jpg"].length).toBeGreaterThan(LIMITS.photoBytes);
    for (const [name, contents] of Object.entries(files)) {
        await attach(keeper, name, contents);
        await keeper.control(`Open ${name}`).waitFor();
    }
    await keeper.open("/settings/backup");
    await keeper.text(/^Photos and PDFs: /).waitFor();
    const backup = await keeper.downloadBackup();
    await keeper.restore(snapshotOf([], { households: [], members: [] }));
    await keeper.restore(backup.contents);
    await keeper.open(`/bills/${bill.id}`);

    const thumbnail = await examine(keeper.control("Open meter.jpg").locator("img"));
    expect(thumbnail.bytes.length).toBeLessThanOrEqual(LIMITS.thumbnailBytes / 2);
    await keeper.tap("Open meter.jpg");
    const photo = await examine(viewed(page, "meter.jpg"));
    expect(photo).toMatchObject({ width: 1937, height: 2582, corners: ["white", "red"] });
    await keeper.tap("Next photo");
    await expect(keeper.text("2 of 2")).toBeVisible();
    const scan = await examine(viewed(page, "scan.png"));
    expect(scan).toMatchObject({ width: 600, height: 800, corners: ["red", "white"] });
    for (const { bytes } of [photo, scan, thumbnail]) {
        expect(bytes.toString("hex", 0, 3)).toBe("ffd8ff");
        expect(bytes.length).toBeLessThanOrEqual(LIMITS.photoBytes);
        expect(bytes.includes("Exif")).toBe(false);
    }
    await keeper.tap("Close");

    await page.evaluate(() => {
        window.opened = new Promise((resolve) => (window.open = resolve));
    });
    await keeper.tap("Open paper.pdf");
    const opened = await page.evaluate(async () => [...(await (await fetch(await window.opened)).bytes())]);
    expect(Buffer.from(opened).equals(files["paper.pdf"])).toBe(true);
});

test("a form refuses bad files, keeps what was typed, and asks before losing a file", async ({ keeper, page }) => {
    await keeper.startAt(`/bills/${bill.id}`, records);
    const jpeg = await drawnPicture(page, "image/jpeg", 600, 800);
    await keeper.tap(keeper.t("bill.edit"));
    await attach(keeper, `<b>${"n".repeat(200)}.jpg`, jpeg);
    await keeper.control(/^Open <b>n+…$/).waitFor();
    await keeper.back();
    await keeper.tap(keeper.t("common.keepEditing"));
    await keeper.enter({ [keeper.t("common.note")]: "Second notice" });
    for (const [contents, refusal] of [
        [Buffer.from("milk"), /not a picture or a PDF/],
        [Buffer.from("%PDF-".padEnd(LIMITS.pdfBytes) + "%%EOF"), /up to 10 MB/],
        [jpeg.subarray(0, jpeg.length / 2), /damaged/],
    ]) {
        await attach(keeper, "bad.jpg", contents);
        await expect(keeper.text(refusal)).toBeVisible();
    }
    await expect(keeper.field(keeper.t("common.note"))).toHaveValue("Second notice");
    await keeper.save();
    await expect(keeper.group("Attachments").getByRole("button", { name: /^Open/ })).toHaveCount(1);
});

test("rows show a paperclip, History filters by it, and a removed file comes back or is erased", async ({
    keeper,
    page,
}) => {
    await keeper.startAt("/history", records);
    await expect(keeper.control(/^Category/)).toBeVisible();
    await expect(keeper.control(/^Attachments/)).toBeHidden();
    await keeper.open(`/bills/${bill.id}`);
    await attach(keeper, "paper.pdf", await page.pdf());
    await keeper.tap("Remove paper.pdf");
    await keeper.tap("Undo");
    await keeper.control("Open paper.pdf").waitFor();
    await keeper.open(`/households/${flat.id}/bills`);
    await expect(keeper.control(/Has attachments/)).toHaveCount(1);

    await keeper.open("/history");
    await expect(keeper.control(/Electricity/)).toHaveCount(2);
    await keeper.choose(/^Attachments/, "With attachments");
    await expect(keeper.control(/Electricity/)).toHaveCount(1);
    await keeper.tap(/Has attachments/);
    await keeper.tap(keeper.t("bill.edit"));
    await keeper.tap("Remove paper.pdf");
    await keeper.save({ [keeper.t("common.note")]: "Wrong paper" });
    await keeper.control("Undo").waitFor();
    await keeper.open("/history");
    await keeper.tap(keeper.t("history.changes"), "tab");
    await keeper.tap("Erase for good");
    await page.getByRole("dialog").getByRole("button", { name: "Erase for good" }).click();
    await expect(keeper.control("Revert")).toBeVisible();
    await expect(keeper.control("Erase for good")).toBeHidden();
});
