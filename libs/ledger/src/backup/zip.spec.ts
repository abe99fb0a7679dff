import * as fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import { describe, expect, it } from "vitest";
import { fileInMemory, LIMITS, openBackup, writeZip } from "..";
import { billIn, flat, listing, madeUpFile, snapshotOf, zippedBackup } from "../testing";

const photo = madeUpFile("meter.jpg", 300_000);
// Bytes that look like the end of an entry, and a whole zip, as a PDF may embed one.
const pdf = madeUpFile("bill.pdf", 2000);
pdf.bytes.set([0x50, 0x4b, 7, 8, ...zipSync({ "backup.json": Uint8Array.of(1) })], 100);
const records = snapshotOf([listing(billIn("2025-01"), photo, pdf)]);
const zip = await zippedBackup(records, [photo, pdf]);
const unpacked = unzipSync(zip);
const [photoPath, thumbnailPath] = ["attachments", "thumbnails"].map((folder) => `${folder}/${photo.id}.jpg`);

const comparable = ({ id, bytes, thumbnail, householdId = flat.id }) => [
    id,
    householdId,
    ...[bytes, thumbnail].map((part) => part && Buffer.from(part).toString("base64")),
];
const WHOLE = { bills: records.bills, files: [photo, pdf].map(comparable) };

async function read(bytes, provider = {}) {
    const { backup, fault } = await openBackup({ ...fileInMemory(bytes), ...provider });
    const files = [];
    await backup?.eachFile(async (file) => files.push(comparable(file)));
    return fault ?? { bills: backup.snapshot.bills, files };
}

const repacked = (changes, rename = (path) => path) =>
    zipSync(
        Object.fromEntries(
            Object.entries({ ...unpacked, ...changes }).flatMap(([path, bytes]) =>
                bytes ? [[rename(path), bytes]] : []
            )
        )
    );

/** Changes a 32-bit field of an entry in the zip's directory. */
function misstated(bytes, path, field, value) {
    const copy = Buffer.from(bytes);
    copy.writeUInt32LE(value, copy.lastIndexOf(path) - 46 + { flags: 8, size: 24 }[field]);
    return copy;
}

it("holds the JSON, and each file under its id", () => {
    expect(Object.keys(unpacked)).toEqual(["backup.json", photoPath, thumbnailPath, `attachments/${pdf.id}.pdf`]);
});

describe("restores", () => {
    const junk = Uint8Array.of(0, 5, 22, 7);
    it.each([
        ["as it was written", zip, {}],
        [
            "from macOS",
            repacked(
                { ".DS_Store": junk, "._backup.json": junk },
                (path) => `${path.startsWith("._") ? "__MACOSX/" : ""}Sao lưu/${path}`
            ),
            {},
        ],
        [
            "from Windows",
            repacked({ "attachments/Thumbs.db": junk }, (path) => `a/b/${path}`.replaceAll("/", "\\")),
            {},
        ],
        ["from a provider that gives no size", zip, { size: 0 }],
        ["from a provider that cannot seek", zip, { readRange: () => Promise.reject(new Error("Illegal seek")) }],
    ])("%s", async (_, bytes, provider) => expect(await read(bytes, provider)).toEqual(WHOLE));

    it("without a thumbnail", async () => {
        const { files } = await read(repacked({ [thumbnailPath]: null }));
        expect(files[0]).toEqual(comparable({ ...photo, thumbnail: null }));
    });
});

const twice = await zippedBackup(snapshotOf(["2025-01", "2025-02"].map((month) => listing(billIn(month), photo))), [
    photo,
]);
const swollen = repacked({ [photoPath]: new Uint8Array(LIMITS.photoBytes + 1) });
const about = (code) => ({ code, name: photo.name });

it.each([
    ["a zip cut short", zip.subarray(0, -30), { code: "zipBroken" }],
    ["a missing file", repacked({ [photoPath]: null }), about("fileMissing")],
    ["a file of another size", repacked({ [photoPath]: pdf.bytes }), about("fileResized")],
    ["changed bytes", Buffer.from(zip).fill(0, 100_000, 100_002), about("fileDamaged")],
    ["a file over its limit", swollen, about("fileTooLarge")],
    ["a thumbnail over its limit", repacked({ [thumbnailPath]: photo.bytes }), about("fileTooLarge")],
    [
        "a file that unpacks past its stated size",
        misstated(swollen, photoPath, "size", photo.size),
        about("fileDamaged"),
    ],
    [
        "JSON over its limit",
        misstated(zip, "backup.json", "size", LIMITS.backupBytes + 1),
        { code: "fileTooLarge", name: "backup.json" },
    ],
    ["over 2 GB in all", misstated(zip, photoPath, "size", LIMITS.unpackedBackupBytes), { code: "zipTooLarge" }],
    ["a password", misstated(zip, "backup.json", "flags", 1), { code: "zipUnsupported" }],
    ["another kind of zip", repacked({ "backup.json": null }), { code: "zipForeign" }],
    ["two backups", repacked({ "old/backup.json": unpacked["backup.json"] }), { code: "zipAmbiguous" }],
    ["a repeated id", twice, about("fileRepeated")],
    ["the JSON without its files", unpacked["backup.json"], { code: "filesLeftBehind" }],
])("refuses %s", async (_, bytes, fault) => expect(await read(bytes)).toEqual(fault));

it("is refused when cut anywhere, and refused or unharmed when any byte changes", async () => {
    const zips = fc.constantFrom(zip, repacked({}));
    await fc.assert(
        fc.asyncProperty(zips, fc.integer({ min: -3000, max: 3000 }), fc.nat(255), async (bytes, place, value) => {
            const at = (bytes.length + place) % bytes.length;
            expect(await read(bytes.subarray(0, at))).toHaveProperty("code");
            const result = await read(Buffer.from(bytes).fill(value, at, at + 1));
            // A thumbnail whose name has changed is one that is absent.
            const withoutThumbnail = { ...WHOLE, files: [{ ...photo, thumbnail: null }, pdf].map(comparable) };
            expect([WHOLE, withoutThumbnail]).toContainEqual(result.code ? WHOLE : result);
        }),
        { seed: 16, numRuns: 300 }
    );
});

it.each([
    [null, "fileMissing"],
    [pdf.bytes, "fileResized"],
])("the writer names a file for which Restore would refuse its zip", async (bytes, code) => {
    expect(await writeZip({ text: "{}", attachments: [photo], readFile: async () => bytes }, () => undefined)).toEqual(
        about(code)
    );
});
