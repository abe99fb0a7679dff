import { expect, it } from "vitest";
import { fitFileName, inspectFile, LIMITS } from "..";

const pdfOf = (length) => Buffer.from("%PDF-1.7".padEnd(length - 5) + "%%EOF");
const withSmallJpegInside = "ffd8ffe10008ffd8ffdaffd9ffda0002ff0012";

it.each([
    ["the largest PDF", pdfOf(LIMITS.pdfBytes), "pdf"],
    ["a PDF one byte larger", pdfOf(LIMITS.pdfBytes + 1), "tooLarge"],
    ["a cut PDF", pdfOf(2000).subarray(0, 1500), "unreadable"],
    ["an empty file", new Uint8Array(), "unreadable"],
    ["a picture over the limit", new Uint8Array(LIMITS.pickedPictureBytes + 1), "tooLarge"],
    ["a JPEG with a video after it", Buffer.from(`${withSmallJpegInside}ffd90102`, "hex"), "photo"],
    ["a cut JPEG", Buffer.from(withSmallJpegInside, "hex"), "unreadable"],
])("judges %s by its contents", (_name, bytes, verdict) => {
    expect(inspectFile(bytes)).toBe(verdict);
});

it("cuts only an over-long name, between whole letters", () => {
    expect(fitFileName("🧾".repeat(120))).toBe("🧾".repeat(120));
    expect(fitFileName("🧾".repeat(121))).toBe(`${"🧾".repeat(119)}…`);
});
