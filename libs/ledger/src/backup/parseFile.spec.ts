import { expect, it } from "vitest";
import { decodeText } from "../core/decodeText";
import { parseFile } from "./parseFile";

const utf16 = Buffer.from('\ufeff {"format":1}', "utf16le");

it.each([
    ["a photo", Buffer.from("ffd8ffe000104a46494600017b", "hex"), "notText"],
    ["a PDF", Buffer.from("%PDF-1.7\n%âãÏÓ", "latin1"), "notText"],
    ["JSON in Latin-1", Buffer.from('{"unit":"m³"}', "latin1"), "notUtf8"],
])("blames the encoding only for what looks like JSON: %s", (_, bytes, code) => {
    expect(() => parseFile(decodeText(bytes))).toThrow(code);
});

it("reads UTF-16 in either byte order", () => {
    expect([utf16, Buffer.from(utf16).swap16()].map(decodeText).map(parseFile)).toEqual([{ format: 1 }, { format: 1 }]);
});

it("counts the brackets outside strings only, however a string ends", () => {
    const deep = "[".repeat(40);
    for (const note of ["", "\\", '"', '\\"', '"\\'].flatMap((marks) => [marks + deep, deep + marks])) {
        expect(parseFile(JSON.stringify({ note, format: 1, more: deep }))).toMatchObject({ note });
        expect(() => parseFile(`[${JSON.stringify(note)},${deep}`)).toThrow("tooDeep");
    }
    expect(() => parseFile(`{"note":"${deep}`)).toThrow("notJson");
});
