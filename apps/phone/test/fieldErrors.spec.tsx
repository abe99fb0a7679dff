import { billIn, readingsOf, snapshotOf } from "@splitter/ledger/testing";
import { fireEvent, screen } from "@testing-library/react-native";
import { useController } from "react-hook-form";
import { field, fill, launch, save, settle, tap } from "./keeper";

// Each field calls this once whenever it is drawn.
jest.mock("react-hook-form", () => {
    const actual = jest.requireActual("react-hook-form");
    return { ...actual, useController: jest.fn(actual.useController) };
});

const LOWER = "Current reading must be at least the previous reading";
const errors = () => screen.queryAllByRole("alert").map((alert) => alert.props.children);

async function openHousehold() {
    await launch(snapshotOf([billIn("2025-02", { readings: readingsOf(400, 500), paid: [4000] })]));
    await tap(/Flat 3B/);
}

async function leave(label) {
    fireEvent(await field(label), "blur");
    await settle();
}

test("half-typed text is no error until its field is left, and a blank field none until Save", async () => {
    await openHousehold();
    await tap("Add bill");
    await tap("Change dates");
    await fill({ "Current reading": "6", "Due date (optional)": "2025-02-30" });
    await leave("Amount");
    expect(errors()).toEqual([]);
    await leave("Current reading");
    expect(errors()).toEqual([LOWER]);
    await save();
    expect(errors()).toEqual(["This is required", LOWER, "There is no such date"]);
    await fill({ Amount: "70", "Due date (optional)": "" });
    await tap("The meter was replaced or rolled over", "checkbox");
    expect(errors()).toEqual([]);
});

test("a conflict shows at once, and goes whichever field mends it", async () => {
    await openHousehold();
    await tap("Add bill");
    await tap("Change dates");
    await fill({ "Current reading": "450", "Period start": "1 May 2025" });
    expect(errors()).toEqual([LOWER, "The end must be on or after the start"]);
    await fill({ "Previous reading": "440 kWh", "Period start": "1 Mar 2025" });
    await leave("Previous reading");
    expect(errors()).toEqual([]);
    await tap("Water", "radio");
    expect(errors()).toEqual(["Enter a number, using digits only"]);
});

test("an error from saving an untouched form goes when another field mends it", async () => {
    await openHousehold();
    await tap("Add bill");
    await save();
    expect(errors()).toEqual(["This is required", "Enter both readings, or neither"]);
    await fill({ "Previous reading": "" });
    expect(errors()).toEqual(["This is required"]);
});

test("a key redraws no field of another section, even when it changes an error", async () => {
    await openHousehold();
    await tap("Add bill");
    await fill({ Amount: "70" });
    useController.mockClear();
    for (const text of ["4", "450", "4500"]) await fill({ "Current reading": text });
    expect(new Set(useController.mock.calls.map(([{ name }]) => name))).toEqual(new Set(["current", "use"]));
});

test("more than is due shows at once, and a paid share says so even for a blank amount", async () => {
    await openHousehold();
    await tap("Electricity");
    await tap(/^Ana/);
    await save();
    expect(errors()).toEqual(["This is already paid in full"]);
    await tap("Close");
    await tap(/^Ben/);
    await fill({ Date: "1 Ma", Amount: "40.01" });
    expect(errors()).toEqual(["That is more than the $40.00 still due"]);
});
