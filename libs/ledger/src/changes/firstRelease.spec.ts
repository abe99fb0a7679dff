import { expect, it } from "vitest";
import { upgradeFirstReleaseChanges } from "..";

const context = { categoryId: "water", periodEnd: "2025-01-31", unit: "m³", names: { water: "Water", power: "Power" } };
const row = (billId, detail, rest = {}) => ({
    id: `of ${billId}`,
    householdId: "flat",
    billId,
    at: "noon",
    undoneAt: null,
    context,
    detail,
    ...rest,
});
const edit = { kind: "billEdited", before: { categoryId: "power" }, after: { categoryId: "water" } };
const deletion = (transferId) => ({ kind: "paymentDeleted", payment: { transferId } });
const upgrade = (rows) =>
    upgradeFirstReleaseChanges(rows, [
        { id: "power", unit: "kWh" },
        { id: "water", unit: "litres" },
    ]);

it.each([
    ["the two edits of Correct both", [row("a", edit), row("b", edit)], [["a", "b"]]],
    ["edits at different times", [row("a", edit), row("b", edit, { at: "later" })], [["a"], ["b"]]],
    ["a correction that was half reverted", [row("a", edit, { undoneAt: "later" }), row("b", edit)], [["a"], ["b"]]],
    [
        "the parts of a deleted transfer",
        [row("a", deletion("t")), row("b", deletion("t")), row("c", edit)],
        [["a", "b"], ["c"]],
    ],
    ["unrelated payments", [row("a", deletion(null)), row("b", deletion(null))], [["a"], ["b"]]],
])("groups %s by action", (_, rows, actions) => {
    expect(upgrade(rows).map(({ steps }) => steps.map(({ billId }) => billId))).toEqual(actions);
});

it("keeps the recorded unit, and takes today's for the category that a bill left", () => {
    expect(upgrade([row("a", edit)])[0].units).toEqual({ water: "m³", power: "kWh" });
});
