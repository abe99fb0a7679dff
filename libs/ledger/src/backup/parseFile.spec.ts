import { expect, it } from "vitest";
import { parseFile } from "./parseFile";

const utf16 = Buffer.from('\ufeff {"format":1}', "utf16le");

it.each([
    ["a photo", Buffer.from("ffd8ffe000104a46494600017b", "hex"), "notText"],
    ["a PDF", Buffer.from("%PDF-1.7\n%âãÏÓ", "latin1"), "notText"],
    ["JSON in Latin-1", Buffer.from('{"unit":"m³"}', "latin1"), "notUtf8"],
    ["JSON in UTF-16", utf16, "notUtf8"],
    ["JSON in big-endian UTF-16", Buffer.from(utf16).swap16(), "notUtf8"],
])("blames the encoding only for what looks like JSON: %s", (_, bytes, code) => {
    expect(() => parseFile(bytes.toString())).toThrow(code);
});
