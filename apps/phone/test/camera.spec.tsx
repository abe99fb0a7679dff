import { readdirSync } from "node:fs";
import { join } from "node:path";
import { billIn, snapshotOf } from "@splitter/ledger/testing";
import { screen } from "@testing-library/react-native";
import { File } from "./fakes/fileSystem";
import { phone } from "./fakes/phone";
import { pickerResult } from "./fakes/pictures";
import { control, eventually, find, launch, relaunch, stored, tap } from "./keeper";

const records = snapshotOf([billIn("2025-02")]);
const attached = async () => (await stored()).bills[0].attachments;
const cachedFiles = () =>
    readdirSync(join(phone.root, "cache"), { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());

async function openBill() {
    await tap(/Flat 3B/);
    await tap(/0 of 3 paid/);
}
async function addFrom(source) {
    await tap("Add photo or PDF");
    await tap(source);
}

test("the camera is asked for at first use, and its photo is shrunk, stored and leaves no copy", async () => {
    await launch(records);
    await openBill();
    expect(phone.camera.requests).toBe(0);
    await addFrom("Take a photo");
    await find("Attachment added");
    const [photo] = await attached();
    expect(photo.kind).toBe("photo");
    expect(photo.size).toBeLessThanOrEqual(1_000_000);
    expect(cachedFiles()).toEqual([]);
    await tap("Open Photo");
    await tap("Close");

    phone.pickedText = "%PDF-1.4 %%EOF";
    await addFrom("Choose a file");
    await tap(/^Open picked/);
    await eventually(() =>
        expect(phone.shared).toMatchObject([
            { name: expect.stringMatching(/^[\da-f-]+\.pdf$/), text: phone.pickedText },
        ])
    );
});

test("a cancel says nothing, a damaged picture is refused, and a refused camera leads to the settings", async () => {
    await launch(records);
    await openBill();
    phone.camera.picture = null;
    await addFrom("Take a photo");
    expect(screen.queryByText(/file|camera/i)).toBeNull();

    Object.assign(phone.camera, { picture: "milk", allowed: false });
    await addFrom("Choose a photo");
    await find(/^This file is damaged/);
    await addFrom("Take a photo");
    await tap("Open settings");
    expect(phone.settingsOpened).toBe(1);
    expect([await attached(), cachedFiles()]).toEqual([[], []]);
});

test("a photo taken while the activity was destroyed waits, even over another launch, until it is added", async () => {
    phone.camera.pending.push(pickerResult("4000x3000"));
    await launch(records);
    await find(/Your photo is kept/);
    await relaunch();
    await openBill();
    await tap("Add it here");
    await control("Open Photo");
    expect(await attached()).toHaveLength(1);
    expect(cachedFiles()).toEqual([]);
    expect(screen.queryByText("Add it here")).toBeNull();
});

test("a failed file operation stores nothing, and the next launch clears its leftovers", async () => {
    await launch(records);
    await openBill();
    for (const operation of ["bytes", "write", "delete"]) {
        const failing = jest.spyOn(File.prototype, operation).mockImplementation(() => {
            throw new Error("No space left on device");
        });
        await addFrom("Take a photo");
        await find(/^The file could not be added/);
        failing.mockRestore();
    }
    await relaunch();
    await find("Flat 3B");
    expect([await attached(), cachedFiles()]).toEqual([[], []]);
});
