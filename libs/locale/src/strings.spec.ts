import { planBillEdit } from "@splitter/ledger";
import { ana, ben, billOf, CREATED, directory, readingsOf, stamp, inputOf, WATER } from "@splitter/ledger/testing";
import { expect, it } from "vitest";
import { createLocale, currencyOf, describeChange, describeDeadline, deviceConventions, resolveLanguage } from ".";
import { en } from "./strings/en";
import { vi } from "./strings/vi";

const entriesOf = (strings, path = "") =>
    Object.entries(strings).flatMap(([key, value]) =>
        typeof value === "string" ? [[path + key, value]] : entriesOf(value, `${path}${key}.`)
    );
const placeholders = (strings) =>
    Object.fromEntries(
        entriesOf(strings)
            // Vietnamese has no singular form.
            .filter(([key]) => !key.endsWith("_one"))
            .map(([key, text]) => [key, text.trim() ? (text.match(/{{\w+/g) ?? []).sort() : "blank"])
    );
const [english, vietnamese] = ["en", "vi"].map((language) => createLocale(language, currencyOf("USD")));

it("has every string in both languages, with the same placeholders", () => {
    expect(placeholders(vi)).toEqual(placeholders(en));
    expect(Object.values(placeholders(vi))).not.toContain("blank");
});

it("follows the first device language that it speaks", () => {
    expect([
        resolveLanguage("system", ["fr", "vi", "en"]),
        resolveLanguage("system", ["fr", null]),
        resolveLanguage("en", ["vi"]),
    ]).toEqual(["vi", "en", "en"]);
});

it("keeps a name that looks like a placeholder or markup as text", () => {
    const text = english.t("payment.made", { name: "<b>{{amount}} $& $t(common.save)", amount: "$5" });
    expect(text).toBe("<b>{{amount}} $& $t(common.save) paid $5");
});

it("groups a count in a sentence as the region does, and picks its plural each time", () => {
    const device = deviceConventions({
        languageCode: "de",
        regionCode: "DE",
        decimalSeparator: ",",
        digitGroupingSeparator: ".",
        firstWeekday: 2,
    });
    const { t } = createLocale("en", currencyOf("EUR"), undefined, device);
    expect([12_000, 1, 2, 1].map((count) => t("common.bills", { count }))).toEqual([
        "12.000 bills",
        "1 bill",
        "2 bills",
        "1 bill",
    ]);
});

it("has different words for a balance that is owed and for credit", () => {
    for (const { t } of [english, vietnamese])
        expect(t("statement.balanceOf", { amount: "$5" })).not.toBe(t("credit.has", { amount: "$5" }));
});

it("translates a built-in category until it is renamed", () => {
    const names = [
        { name: "Water", builtIn: true },
        { name: "Tap", builtIn: true },
        { name: "Water", builtIn: false },
    ];
    expect(names.map(vietnamese.categoryName)).toEqual(["Nước", "Tap", "Water"]);
});

it("says when a bill is due", () => {
    const bill = billOf({ dueDate: "2025-02-10" });
    const days = ["2025-02-07", "2025-02-09", "2025-02-10", "2025-02-15"];
    expect(days.map((today) => describeDeadline(bill, today, english))).toEqual([
        "Due in 3 days",
        "Due in 1 day",
        "Due today",
        "Overdue by 5 days",
    ]);
    expect(describeDeadline(bill, "2025-02-15", vietnamese)).toBe("Quá hạn 5 ngày");
    expect(describeDeadline(billOf({ dueDate: "2025-02-10", paid: [4000, 4000, 4000] }), "2025-02-15", english)).toBe(
        "Paid"
    );
});

it("puts a change into words, with the names of the time", () => {
    const bill = billOf({ dueDate: "2025-02-10" });
    const parts = [ana, ben].map(({ id }) => ({ memberId: id, weight: 5000 }));
    const terms = inputOf(bill, {
        amountMinor: 10_200,
        categoryId: WATER,
        dueDate: null,
        readings: readingsOf(1, 2.5),
        splitMethod: "percent",
        parts,
    });
    const [change] = planBillEdit(bill, { terms, seenUpdatedAt: CREATED }, undefined, directory, stamp).writes.changes;
    expect(describeChange(change, english)).toEqual({
        title: "Bill edited",
        subject: "Water · January 2025",
        lines: [
            "Amount $120.00 → $102.00",
            "Category Electricity → Water",
            "Due date 10 Feb 2025 → none",
            "Readings none → 1–2.5 m³",
            "Split Equal → Percentage",
            "Ana $40.00 → $51.00 (50%)",
            "Ben $40.00 → $51.00 (50%)",
            "Chi $40.00 → none",
        ],
    });
    expect(describeChange(change, vietnamese).lines[1]).toBe("Danh mục Điện → Nước");
});
