import { expect, it } from "vitest";
import { createLocale, currencyOf, isolateText } from ".";

const isolated = (text) => `\u200e\u2068${text}\u2069`;

it.each(["", "Ana", "Nguyễn Thị Hà", "李雷 👩\u200d🔧", "$5.00\n"])("adds nothing to %j", (text) => {
    expect(isolateText(text)).toBe(text);
});

it.each(["דנה", "سارة", "Ana\u202e", "Ana\u200f"])("isolates %j in a sentence", (name) => {
    expect(createLocale("en", currencyOf("USD")).t("payment.made", { name, amount: "$12.50" })).toBe(
        `${isolated(name)} paid $12.50`
    );
});

it("lets no stray isolate or line break carry a direction out", () => {
    expect(isolateText("A\u2069\u202e")).toBe(isolated("A\u202e"));
    expect(isolateText("A\u2067")).toBe(isolated("A\u2067\u2069"));
    expect(isolateText("A\nB\u202e")).toBe(`A\n${isolated("B\u202e")}`);
});
